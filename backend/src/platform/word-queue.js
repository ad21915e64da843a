import pLimit from 'p-limit';
import { prepared } from '../db/prepared.js';
import { chunksOf, groupBy } from '../db/rows.js';
import { insertTerms, termRowsOf } from './search.js';

// On PostgreSQL a search may come to another process, which does not know what this one has queued.
const EVERY_MS = { sqlite: 3000, postgres: 1000 };
const TEXTS_PER_BATCH = 5000;
const TERMS_PER_WRITE = 2000;

const queued = (q) => q.selectFrom('searchTexts').where('queueId', 'is not', null);
const oldestQueued = prepared((q) => queued(q).selectAll().orderBy('queueId').limit(TEXTS_PER_BATCH));
const heldUpTo = prepared((tx, last) =>
  queued(tx)
    .select('queueId')
    .where('queueId', '<=', last)
    .$if(tx.engine === 'postgres', (rows) => rows.forShare()),
);

/** The texts' rows with each term's together, so that a write changes few pages. */
function byTerm(texts) {
  const entries = texts.flatMap((text) => termRowsOf(text).map((row) => ({ row, term: row.term, text })));
  const groups = groupBy(entries, 'term');
  return [...groups.keys()].sort().flatMap((term) => groups.get(term));
}

/** Says whether there may be more. */
async function indexBatch(db) {
  const texts = await oldestQueued(db.read);
  for (const entries of chunksOf(byTerm(texts), TERMS_PER_WRITE)) {
    await db.write(async (tx) => {
      // A text can be edited or deleted between two of these writes.
      const held = new Set((await heldUpTo(tx, texts.at(-1).queueId)).map(({ queueId }) => queueId));
      await insertTerms(
        tx,
        entries.filter(({ text }) => held.has(text.queueId)).map(({ row }) => row),
      );
    });
  }
  const queueIds = texts.map(({ queueId }) => queueId);
  const unqueue = (tx) =>
    tx.updateTable('searchTexts').set({ queueId: null }).where('queueId', 'in', queueIds).execute();
  if (texts.length) await db.write(unqueue);
  return texts.length === TEXTS_PER_BATCH;
}

/** Indexes what `queueWords` stored, every few seconds and before a search. */
export function createWordQueue({ db, events, log }) {
  const inTurn = pLimit(1);
  let [writes, indexedWrites] = [1, 0];
  let next;
  events.on('wordsQueued', () => writes++);

  async function indexAll() {
    next = undefined;
    const writesBefore = writes;
    while (await indexBatch(db));
    indexedWrites = writesBefore;
  }
  // What fails stays queued, and must not stop a search of the rest.
  const indexSoon = () =>
    (next ??= inTurn(indexAll).catch((err) => log.warn({ err }, 'Could not index new words')));

  return {
    /** Resolves once all that this process has queued can be found. */
    catchUp: () => (indexedWrites < writes ? indexSoon() : undefined),
    /** Gives the function that stops it. */
    start() {
      const timer = setInterval(indexSoon, EVERY_MS[db.engine]);
      return () => {
        clearInterval(timer);
        return inTurn(() => {});
      };
    },
  };
}

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { forgetSomeOf, forgetWords, queueWords, reindexWords } from '../src/platform/search.js';
import { createWordQueue } from '../src/platform/word-queue.js';
import { eventually } from './support/ports.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);
const { ctx } = server;
const { db } = ctx;

// Enough for a batch to take several writes.
const WORDS = 1500;
const LONG_TEXT = Array.from({ length: WORDS }, (_, number) => `word${number}`).join(' ');

const queue = (scope, ...ids) =>
  db.write(async (tx) => {
    for (const id of ids) await queueWords(tx, scope, [id, LONG_TEXT]);
  });

async function termCounts(scope) {
  const rows = await db.read
    .selectFrom('searchTerms')
    .select((eb) => ['subjectId', eb.fn.countAll().as('count')])
    .where('scope', '=', scope)
    .groupBy('subjectId')
    .execute();
  return Object.fromEntries(rows.map(({ subjectId, count }) => [subjectId, count]));
}

/** Indexes the queue, and runs `interrupt` after its first write. */
function indexInterruptedBy(interrupt) {
  let writes = 0;
  const write = (work) => db.write(work).then(() => writes++ === 0 && interrupt());
  return createWordQueue({ ...ctx, db: { ...db, write }, log: { warn() {} } }).catchUp();
}

test('words that are taken back while they are being indexed do not return', async () => {
  await queue('edits', 'kept', 'edited', 'deleted');
  await indexInterruptedBy(() =>
    db.write(async (tx) => {
      await reindexWords(tx, 'edits', [['edited', 'two words']]);
      await forgetWords(tx, 'edits', ['deleted']);
    }),
  );
  assert.deepEqual(await termCounts('edits'), { kept: WORDS, edited: 2 });
});

test('indexing that fails midway is finished without anyone searching', async () => {
  await queue('crash', 'first', 'second');
  await indexInterruptedBy(() => Promise.reject(new Error('The disk is full')));
  await eventually('the index', async () => (await termCounts('crash')).second === WORDS);
  assert.deepEqual(await termCounts('crash'), { first: WORDS, second: WORDS });
});

test("a deleted team's queued words are never indexed", async () => {
  await queue('gone', 'report');
  while (await db.write((tx) => forgetSomeOf(tx, 'gone')));
  await ctx.wordQueue.catchUp();
  assert.deepEqual(await termCounts('gone'), {});
});

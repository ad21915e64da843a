import { sql } from 'kysely';
import { termsOf, wordsOf } from '@election-platform/contract/text';
import { prepared, preparedRow } from '../db/prepared.js';
import { chunksOf, insertRows, newId, skipExisting } from '../db/rows.js';

const MOST_QUERY_WORDS = 8;
const COMMON = 3000;
const MOST_COMPLETIONS = 64;
const TERMS_PER_STATEMENT = 100;
const FORGOTTEN_PER_STEP = 100;
const AFTER_EVERY_LETTER = '\u{10FFFF}';

export { wordsOf };

// `searchTexts` leads from a subject to its terms, and `searchTerms` from a term to its subjects.
function textRowOf(scope, [subjectId, text, subjectTime = 0]) {
  return { subjectId, scope, subjectTime, terms: ['', ...termsOf(text)].join(' ') };
}

const termsOfRow = ({ terms }) => terms.split(' ').slice(1);

export function termRowsOf(text) {
  const { scope, subjectTime, subjectId } = text;
  return termsOfRow(text).map((term) => ({ scope, term, subjectTime, subjectId }));
}

const insertSomeTerms = prepared((tx, rows) => skipExisting(tx.insertInto('searchTerms').values(rows)));

export async function insertTerms(tx, rows) {
  for (const some of chunksOf(rows, TERMS_PER_STATEMENT)) await insertSomeTerms(tx, some);
}

/** Makes new subjects findable. `entries` are `[subjectId, text]`, then its time if `newestHolders` is to find it. */
export async function indexWords(tx, scope, entries) {
  const texts = entries.map((entry) => textRowOf(scope, entry)).filter(({ terms }) => terms);
  await insertRows(tx, 'searchTexts', texts);
  await insertTerms(tx, texts.flatMap(termRowsOf));
}

/**
 * The same for what crowds write. Each term is on a page of its own, so they go in later, many subjects' at a time.
 * A search of such a scope first awaits `ctx.wordQueue.catchUp()`.
 */
export async function queueWords(tx, scope, entry) {
  const text = textRowOf(scope, entry);
  if (!text.terms) return;
  await insertRows(tx, 'searchTexts', [{ queueId: newId(), ...text }]);
  tx.signal('wordsQueued');
}

const deleteTerms = prepared((tx, { holder, terms }) =>
  tx
    .deleteFrom('searchTerms')
    .where((eb) => eb.and(holder))
    .where('term', 'in', terms),
);

export async function forgetWords(tx, scope, subjectIds) {
  for (const ids of chunksOf(subjectIds)) {
    const texts = tx.deleteFrom('searchTexts').where('subjectId', 'in', ids).where('scope', '=', scope);
    for (const text of await texts.returningAll().execute()) {
      const holder = { scope, subjectTime: text.subjectTime, subjectId: text.subjectId };
      await deleteTerms(tx, { holder, terms: termsOfRow(text) });
    }
  }
}

/** Forgets some subjects of a scope, and says whether there may be more. */
export async function forgetSomeOf(tx, scope) {
  const someIn = (table) =>
    tx.selectFrom(table).select('subjectId').where('scope', '=', scope).limit(FORGOTTEN_PER_STEP);
  const rows = [
    ...(await someIn('searchTexts').where('queueId', 'is not', null).execute()),
    ...(await someIn('searchTerms').execute()),
  ];
  await forgetWords(
    tx,
    scope,
    rows.map(({ subjectId }) => subjectId),
  );
  return rows.length >= FORGOTTEN_PER_STEP;
}

export async function reindexWords(tx, scope, entries) {
  await forgetWords(
    tx,
    scope,
    entries.map(([subjectId]) => subjectId),
  );
  await indexWords(tx, scope, entries);
}

/** For each word of a query, the range of terms that it starts. */
export const rangesOf = (text) =>
  wordsOf(text)
    .slice(0, MOST_QUERY_WORDS)
    .map((word) => ({ from: word, until: word + AFTER_EVERY_LETTER }));

const termsIn = (q, scope, { from, until }) =>
  q.selectFrom('searchTerms').where('scope', '=', scope).where('term', '>=', from).where('term', '<', until);

const holdersOf = (q, scope, range) => termsIn(q, scope, range).select('subjectId');

/** Narrows a query to the subjects in which every word of `q` starts a word. Without `q`, changes nothing. */
export function matchingWords(query, scope, idColumn, q) {
  if (!q) return query;
  const listed = rangesOf(q);
  return whereMatching(query, idColumn, { scope, listed, tested: [], matchesNothing: !listed.length });
}

/** The scope of names' spellings in other scripts. A subject is the folded name, as tables keep it in `sortName`. */
export const SPELLINGS = 'spelling';

/** The ids of a table's rows whose name is spelt, in another script, with a word in each of these ranges. */
export const idsSpelt = (q, table, ranges) =>
  whereMatching(q.selectFrom(`${table} as spelt`).select('spelt.id'), 'spelt.sortName', {
    scope: SPELLINGS,
    listed: ranges,
    tested: [],
  });

/** As `matchingWords`, for a table of official names, which are also found by their spellings. */
export function matchingNames(query, scope, table, q) {
  const ranges = rangesOf(q ?? '');
  if (!ranges.length) return matchingWords(query, scope, `${table}.id`, q);
  const [first, ...listed] = ranges;
  const named = (eb) =>
    whereMatching(holdersOf(eb, scope, first), 'subjectId', { scope, listed, tested: [] });
  return query.where(`${table}.id`, 'in', (eb) => named(eb).union(idsSpelt(eb, table, ranges)));
}

const countHolders = preparedRow((q, { scope, range }) =>
  q
    .selectFrom(holdersOf(q, scope, range).limit(COMMON).as('holders'))
    .select((eb) => eb.fn.countAll().as('count')),
);

async function rarestFirst(q, scope, ranges) {
  const counted = await Promise.all(
    ranges.map(async (range) => ({ range, ...(await countHolders(q, { scope, range })) })),
  );
  return counted.sort((a, b) => a.count - b.count);
}

/**
 * How to search a very large table, for `whereMatching`; undefined without `text`. Listing the holders of a common word
 * would take longer than testing the rows in their order until a page is full, so only a rare word's are listed.
 */
export async function planSearch(q, scope, text) {
  if (!text) return undefined;
  const counted = await rarestFirst(q, scope, rangesOf(text));
  const tested = counted.map(({ range }) => range);
  const listed = tested.splice(0, Number(counted[0]?.count < COMMON));
  return { scope, listed, tested, matchesNothing: !counted[0]?.count };
}

// A word has no character that LIKE treats specially.
const textsWith = (q, scope, { from }) =>
  q
    .selectFrom('searchTexts')
    .select('searchTexts.subjectId')
    .where('searchTexts.scope', '=', scope)
    .where('terms', 'like', sql`'% ' || ${from} || '%'`);

/** Narrows a query to what a planned search finds. */
export function whereMatching(query, idColumn, search) {
  if (!search) return query;
  const { scope, listed, tested, matchesNothing } = search;
  if (matchesNothing) return query.where((eb) => eb.lit(false));
  return query.where((eb) =>
    eb.and([
      ...listed.map((range) => eb(idColumn, 'in', holdersOf(eb, scope, range))),
      // The limit keeps either engine from turning this test of one row back into a list.
      ...tested.map((range) =>
        eb(
          textsWith(eb, scope, range).whereRef('searchTexts.subjectId', '=', idColumn).limit(1),
          'is not',
          null,
        ),
      ),
    ]),
  );
}

// Hops from each term to the next, and so never reads their holders.
const completionsOf = prepared((q, { scope, range }) => {
  const first = termsIn(q, scope, range).select('term').orderBy('term').limit(1);
  const next = q
    .selectFrom('searchTerms')
    .select('term')
    .where('scope', '=', scope)
    .whereRef('term', '>', 'found.word')
    .where('term', '<', range.until)
    .orderBy('term')
    .limit(1);
  return q
    .withRecursive(
      'found(word)',
      () => sql`(select ${first} union all select ${next} from found where word is not null)`,
    )
    .selectFrom('found')
    .select('word')
    .where('word', 'is not', null)
    .limit(MOST_COMPLETIONS + 1);
});

/**
 * How to search newest first, for `newestHolders`. Each term's holders are stored in that order, so a page costs the
 * same however many there are. Undefined when the rarest word starts no term, or too many.
 */
export async function planNewestSearch(q, scope, text) {
  const ranges = rangesOf(text);
  const [range, ...tested] =
    ranges.length > 1 ? (await rarestFirst(q, scope, ranges)).map((word) => word.range) : ranges;
  const terms = range ? (await completionsOf(q, { scope, range })).map(({ word }) => word) : [];
  return terms.length && terms.length <= MOST_COMPLETIONS ? { scope, terms, listed: [], tested } : undefined;
}

export const NEWEST_HOLDERS = { by: ['holders.subjectTime', 'holders.subjectId'] };

/** A query to page by NEWEST_HOLDERS. `subjects` holds the rows that may be found, and `idColumn` is its id. */
export function newestHolders(q, subjects, idColumn, search) {
  const holders = q
    .selectFrom('searchTerms as holders')
    .select(NEWEST_HOLDERS.by)
    .distinct()
    .where('holders.scope', '=', search.scope)
    .where('holders.term', 'in', search.terms);
  const subject = subjects.select(idColumn).whereRef(idColumn, '=', 'holders.subjectId').limit(1);
  return whereMatching(holders, 'holders.subjectId', search).where(subject, 'is not', null);
}

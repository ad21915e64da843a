import { fold } from '@election-platform/contract/text';
import { chunksOf, insertRows } from '../db/rows.js';

const LONGEST_TERM = 24;
const MOST_QUERY_WORDS = 8;
const COMMON = 3000;
const AFTER_EVERY_LETTER = '\u{10FFFF}';
const UNSPACED_RUN =
  /([\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+)/u;

// Scripts without spaces have no word starts, so every pair of neighbouring characters is a term.
const pairsOf = (letters) => letters.map((letter, index) => letter + (letters[index + 1] ?? ''));

/** The distinct folded words of a text. */
export function wordsOf(text) {
  const words = (fold(text).match(/[\p{L}\p{N}\p{M}]+|[\p{Sc}\p{So}]/gu) ?? []).flatMap((word) =>
    word
      .split(UNSPACED_RUN)
      .flatMap((part, index) => (index % 2 ? pairsOf([...part]) : [...part].slice(0, LONGEST_TERM).join(''))),
  );
  return [...new Set(words)].filter(Boolean);
}

/** Makes new subjects findable. `entries` are `[subjectId, text]` pairs. */
export function indexWords(tx, scope, entries) {
  const rows = entries.flatMap(([subjectId, text]) =>
    wordsOf(text).map((term) => ({ scope, term, subjectId })),
  );
  return insertRows(tx, 'searchTerms', rows);
}

export async function forgetWords(tx, scope, subjectIds) {
  for (const ids of chunksOf(subjectIds)) {
    await tx.deleteFrom('searchTerms').where('subjectId', 'in', ids).where('scope', '=', scope).execute();
  }
}

export async function reindexWords(tx, scope, entries) {
  await forgetWords(
    tx,
    scope,
    entries.map(([subjectId]) => subjectId),
  );
  await indexWords(tx, scope, entries);
}

const queryWordsOf = (text) => wordsOf(text).slice(0, MOST_QUERY_WORDS);

function holdersOf(q, scope, word) {
  return q
    .selectFrom('searchTerms')
    .select('subjectId')
    .where('scope', '=', scope)
    .where('term', '>=', word)
    .where('term', '<', word + AFTER_EVERY_LETTER);
}

/** Narrows a query to the subjects in which every word of `q` starts a word. Without `q`, changes nothing. */
export function matchingWords(query, scope, idColumn, q) {
  if (!q) return query;
  const words = queryWordsOf(q);
  if (!words.length) return query.where((eb) => eb.lit(false));
  return words.reduce(
    (narrowed, word) => narrowed.where(idColumn, 'in', (eb) => holdersOf(eb, scope, word)),
    query,
  );
}

async function frequencyOf(q, scope, word) {
  const { count } = await q
    .selectFrom(holdersOf(q, scope, word).limit(COMMON).as('holders'))
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirst();
  return count;
}

/**
 * The same for a page of a very large table, where listing the holders of a common word would take longer than
 * walking the rows in their order until the page is full. Only a rare word's holders are listed.
 */
export async function matchingWordsOfMany(q, query, { scope, idColumn, text }) {
  if (!text) return query;
  const words = queryWordsOf(text);
  const counts = await Promise.all(words.map((word) => frequencyOf(q, scope, word)));
  if (!words.length || counts.includes(0)) return query.where((eb) => eb.lit(false));
  const rarest = counts.indexOf(Math.min(...counts));
  return words.reduce((narrowed, word, index) => {
    const holders = holdersOf(q, scope, word);
    if (index === rarest && counts[index] < COMMON) return narrowed.where(idColumn, 'in', holders);
    // The limit keeps either engine from turning this test of one row back into a list.
    return narrowed.where(holders.whereRef('subjectId', '=', idColumn).limit(1), 'is not', null);
  }, query);
}

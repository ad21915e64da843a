import { sql } from 'kysely';
import { showing } from '@election-platform/contract/cache-tags';
import { DAY } from '@election-platform/contract/limits';
import { fold } from '@election-platform/contract/text';

const MOST_WORDS = 8;

/** Keeps what is costly to work out, and does not depend on the date, until what its `tags` name changes. */
export const keep = ({ cache }, key, size, load, tags = ['elections', 'parties']) =>
  cache.get(key, { tag: showing(...tags), lifetime: 30 * DAY, size }, load);

/** Narrows a query, already limited to one election or constituency, to rows whose name or `other` column holds every word, in any script. */
export function containingWords(query, q, other) {
  if (!q) return query;
  const holds = (column, text) => sql`${column} like ${`%${text.replace(/[%_!]/g, '!$&')}%`} escape '!'`;
  const isSpelt = (eb, column, word) =>
    eb.exists(
      eb
        .selectFrom('spellings')
        .select('script')
        .whereRef('original', '=', column)
        .where(holds(sql.ref('foldedSpelling'), fold(word))),
    );
  const hasWord = (word) => (eb) =>
    eb.or([
      holds(eb.ref('sortName'), fold(word)),
      holds(eb.fn('lower', [other]), word.toLowerCase()),
      isSpelt(eb, 'name', word),
      isSpelt(eb, other, word),
    ]);
  return q.split(/\s+/, MOST_WORDS).reduce((narrowed, word) => narrowed.where(hasWord(word)), query);
}

export const constituenciesOf = (q, electionId) =>
  q.selectFrom('constituencies').where('constituencies.electionId', '=', electionId);

export const boundariesOf = (q, electionId) =>
  constituenciesOf(q, electionId).innerJoin('boundaries', 'boundaries.constituencyId', 'constituencies.id');

export const resultsOf = (q, electionId) =>
  constituenciesOf(q, electionId).innerJoin('results', 'results.constituencyId', 'constituencies.id');

export const anyRow = async (query) =>
  Boolean(await query.select(sql.lit(1).as('one')).limit(1).executeTakeFirst());

export async function countRows(query) {
  return (await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;
}

/** The sum of the votes in races that were not cancelled. */
export const standingVotes = (eb) =>
  eb.fn.sum('votes').filterWhere('constituencies.schedule', '!=', 'cancelled');

export const isDecided = (eb) => eb.or([eb('results.votes', '>', 0), eb('results.isWinner', '=', 1)]);

import { fold } from '@election-platform/contract/text';
import { partyColours } from './summary.js';

/** The names on these ballots, all of one election, in alphabetical order. */
export async function candidatesIn(ctx, constituencies, { winnersOnly = false } = {}) {
  if (!constituencies.length) return [];
  const colourOf = await partyColours(ctx, constituencies[0].electionId);
  const rows = await ctx.db.read
    .selectFrom('results')
    .leftJoin('parties', 'parties.id', 'results.partyId')
    .select([
      'results.id',
      'constituencyId',
      'candidateProfileId',
      'results.name',
      'partyId',
      'votes',
      'stationVotes',
      'isWinner',
    ])
    .select(['parties.name as party', 'shortName as partyShort'])
    .where(
      'constituencyId',
      'in',
      constituencies.map(({ id }) => id),
    )
    .$if(winnersOnly, (query) => query.where('isWinner', '=', 1))
    .execute();
  return rows
    .map((row) => [fold(row.name) + row.id, row])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, row]) => ({ ...row, isWinner: row.isWinner === 1, colour: colourOf(row.partyId) }));
}

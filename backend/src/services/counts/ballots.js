import { placeIdOf } from '@election-platform/contract/election-rules';
import { prepared } from '../../db/prepared.js';
import { groupBy } from '../../db/rows.js';
import { candidatesIn } from '../elections/candidates.js';
import { racesBeside } from '../elections/station-results.js';
import { constituencyRow } from '../elections/views.js';

const ballotOf = (race, candidates) => ({
  id: race.id,
  placeId: placeIdOf(race),
  name: race.name,
  seats: race.seats ?? 1,
  registeredVoters: race.registeredVoters,
  candidates,
});

async function ballotsWith(q, placeId, candidatesOf) {
  const races = await racesBeside(q, await constituencyRow(q, placeId));
  const byRace = groupBy(await candidatesOf(races), 'constituencyId');
  const named = ({ constituencyId, ...candidate }) => candidate;
  return races
    .filter(({ id }) => byRace.has(id))
    .map((race) => ballotOf(race, byRace.get(race.id).map(named)));
}

const resultsIn = (q, races) =>
  q.selectFrom('results').where(
    'constituencyId',
    'in',
    races.map(({ id }) => id),
  );

const bareResultsIn = prepared((q, races) => resultsIn(q, races).select(['id', 'constituencyId']));

/** The races at a constituency's stations that have candidates, each candidate with an id alone. */
export const bareBallotsAt = (q, placeId) =>
  ballotsWith(q, placeId, (races) =>
    bareResultsIn(
      q,
      races.map(({ id }) => ({ id })),
    ),
  );

/** The same with all that a form shows of each candidate. */
export const ballotsAt = (ctx, placeId) =>
  ballotsWith(ctx.db.read, placeId, async (races) => {
    const symbols = await resultsIn(ctx.db.read, races)
      .innerJoin('parties', 'parties.id', 'partyId')
      .select(['results.id', 'parties.symbolUrl'])
      .execute();
    return (await candidatesIn(ctx, races)).map(({ id, constituencyId, name, party, colour }) => {
      const symbolUrl = symbols.find((row) => row.id === id)?.symbolUrl ?? null;
      return { id, constituencyId, name, party, colour, symbolUrl };
    });
  });

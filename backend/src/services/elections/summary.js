import { electionTag } from '@election-platform/contract/cache-tags';
import { ballotsOf } from '@election-platform/contract/election-rules';
import { lendColours, NO_PARTY_COLOUR } from './party-colours.js';
import { constituenciesOf, countRows, keep, resultsOf, standingVotes } from './queries.js';

const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);
const total = (column, name) => (eb) => eb.fn.coalesce(eb.fn.sum(column), eb.lit(0)).as(name);
const has = (table, name) => (eb) =>
  eb
    .exists(
      eb.selectFrom(table).select('constituencyId').whereRef('constituencyId', '=', 'constituencies.id'),
    )
    .as(name);

async function partyTotals(q, electionId, { totalVotes, arrivedWhole }) {
  const rows = await resultsOf(q, electionId)
    .leftJoin('parties', 'parties.id', 'results.partyId')
    .select(['parties.id', 'parties.name', 'shortName', 'colour', total('isWinner', 'seats')])
    .select((eb) => [
      eb.fn.coalesce(standingVotes(eb), eb.lit(0)).as('votes'),
      eb.fn.countAll().as('candidates'),
    ])
    .groupBy('parties.id')
    .orderBy((eb) => eb.fn.coalesce('parties.sortName', eb.val('')))
    .execute();
  const ranked = rows.toSorted((a, b) => b.seats - a.seats || b.votes - a.votes);
  // Colours that followed the lead would swap in front of whoever watches a count.
  const colours = lendColours(arrivedWhole ? ranked : rows.toSorted((a, b) => b.candidates - a.candidates));
  return ranked.map(({ candidates, ...party }) => ({
    ...party,
    name: party.name ?? 'No party',
    colour: colours.get(party.id),
    share: totalVotes ? party.votes / totalVotes : null,
  }));
}

/** The races that will declare. A boundary file also lists things that are no seat, such as "No usual address". */
async function racesHeld(q, electionId) {
  const races = await constituenciesOf(q, electionId)
    .leftJoin('results', 'results.constituencyId', 'constituencies.id')
    .select([
      'constituencies.id',
      'areaId',
      'registeredVoters',
      'ballotsCast',
      'seats',
      'schedule',
      'stage',
      'stationsCounted',
      'otherVotes',
    ])
    .select([total('votes', 'votes'), total('isWinner', 'winnerCount')])
    .select([has('boundaries', 'isDrawn'), has('stations', 'hasStations'), has('countSteps', 'hasSteps')])
    .select((eb) => eb.fn.count('results.id').as('candidateCount'))
    .groupBy('constituencies.id')
    .execute();
  const canTell = races.some((race) => race.isDrawn && race.candidateCount);
  const isSeat = (race) => race.isDrawn || race.candidateCount || race.registeredVoters || race.hasStations;
  return races
    .filter((race) => !canTell || isSeat(race))
    .map((race) => ({ ...race, totalVotes: race.votes + race.otherVotes }));
}

/** A station that has counted any of its area's races counts once. */
function stationsCountedIn(races) {
  const byArea = new Map();
  for (const { areaId, stationsCounted } of races)
    byArea.set(areaId, Math.max(stationsCounted, byArea.get(areaId) ?? 0));
  return [...byArea.values()].reduce((sum, count) => sum + count, 0);
}

/** The stations of an election, less those where every race was cancelled. */
async function stationsInUse(q, electionId, races, standing) {
  const voting = new Set(standing.map(({ areaId }) => areaId));
  const closed = races.filter(({ areaId }) => !voting.has(areaId)).map(({ id }) => id);
  const stations = q.selectFrom('stations');
  const unused = closed.length && (await countRows(stations.where('constituencyId', 'in', closed)));
  return (await countRows(stations.where('electionId', '=', electionId))) - unused;
}

async function summarise(q, electionId) {
  const races = await racesHeld(q, electionId);
  const standing = races.filter(({ schedule }) => schedule !== 'cancelled');
  const reported = standing
    .map((race) => ({ ...race, ballots: ballotsOf(race, race) }))
    .filter(({ ballots }) => ballots !== null);
  const count = (test) => standing.filter(test).length;
  const totalVotes = sumOf(standing, 'totalVotes');
  const arrivedWhole = races.every((race) => race.stage === 'final' && !race.hasSteps);
  return {
    totalVotes,
    otherVotes: sumOf(standing, 'otherVotes'),
    turnout: reported.length ? sumOf(reported, 'ballots') / sumOf(reported, 'registeredVoters') : null,
    turnoutCount: reported.length,
    constituencyCount: races.length,
    areaCount: new Set(races.map(({ areaId }) => areaId)).size,
    cancelledCount: races.length - standing.length,
    declaredCount: count(({ winnerCount }) => winnerCount > 0),
    provisionalCount: count(({ stage }) => stage === 'provisional'),
    candidateCount: sumOf(races, 'candidateCount'),
    stationCount: await stationsInUse(q, electionId, races, standing),
    stationsCounted: stationsCountedIn(standing),
    hasBoundaries: races.some(({ isDrawn }) => isDrawn),
    parties: await partyTotals(q, electionId, { totalVotes, arrivedWhole }),
  };
}

export function summaryOf(ctx, electionId) {
  const size = ({ parties }) => 500 + parties.length * 300;
  return keep(ctx, `summary:${electionId}`, size, () => summarise(ctx.db.aside, electionId), [
    electionTag(electionId),
    'parties',
  ]);
}

/** A function from a party's id to its colour, which is the same on every screen of one election. */
export async function partyColours(ctx, electionId) {
  const { parties } = await summaryOf(ctx, electionId);
  const colours = new Map(parties.map(({ id, colour }) => [id, colour]));
  return (partyId) => colours.get(partyId) ?? NO_PARTY_COLOUR;
}

import { ballotsOf } from '@election-platform/contract/election-rules';
import { anyRow, boundariesOf, constituenciesOf, countRows, keep, resultsOf } from './queries.js';

// For parties without a colour of their own, largest first. The first seven stay apart with colour blindness.
const SPARE_COLOURS = '#0072b2 #e69f00 #009e73 #cc79a7 #56b4e9 #d55e00 #b8a800 #7a5cc7 #8c564b #17a2a8'.split(
  ' ',
);
const GREY = '#8a938e';

const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);
const total = (column, name) => (eb) => eb.fn.coalesce(eb.fn.sum(column), eb.lit(0)).as(name);

async function partyTotals(q, electionId) {
  const rows = await resultsOf(q, electionId)
    .leftJoin('parties', 'parties.id', 'results.partyId')
    .select([
      'parties.id',
      'parties.name',
      'shortName',
      'colour',
      total('isWinner', 'seats'),
      total('votes', 'votes'),
    ])
    .groupBy('parties.id')
    .orderBy((eb) => eb.fn.coalesce('parties.sortName', eb.val('')))
    .execute();
  const totalVotes = sumOf(rows, 'votes');
  const spare = SPARE_COLOURS.filter((colour) => !rows.some((party) => party.colour === colour));
  return rows
    .sort((a, b) => b.seats - a.seats || b.votes - a.votes)
    .map((party) => ({
      ...party,
      name: party.name ?? 'No party',
      colour: party.colour ?? ((party.id && spare.shift()) || GREY),
      share: totalVotes ? party.votes / totalVotes : null,
    }));
}

function raceTotals(q, electionId) {
  return constituenciesOf(q, electionId)
    .leftJoin('results', 'results.constituencyId', 'constituencies.id')
    .select([
      'registeredVoters',
      'ballotsCast',
      'seats',
      total('votes', 'totalVotes'),
      total('isWinner', 'winnerCount'),
    ])
    .select((eb) => eb.fn.count('results.id').as('candidateCount'))
    .groupBy('constituencies.id')
    .execute();
}

async function summarise(q, electionId) {
  const races = await raceTotals(q, electionId);
  const reported = races
    .map((race) => ({ ...race, ballots: ballotsOf(race, race) }))
    .filter(({ ballots }) => ballots !== null);
  return {
    totalVotes: sumOf(races, 'totalVotes'),
    turnout: reported.length ? sumOf(reported, 'ballots') / sumOf(reported, 'registeredVoters') : null,
    turnoutCount: reported.length,
    constituencyCount: races.length,
    declaredCount: races.filter((race) => race.winnerCount > 0).length,
    candidateCount: sumOf(races, 'candidateCount'),
    stationCount: await countRows(q.selectFrom('stations').where('electionId', '=', electionId)),
    hasBoundaries: await anyRow(boundariesOf(q, electionId)),
    parties: await partyTotals(q, electionId),
  };
}

export function summaryOf(ctx, electionId) {
  const size = ({ parties }) => 500 + parties.length * 300;
  return keep(ctx, `summary:${electionId}`, size, () => summarise(ctx.db.aside, electionId));
}

/** A function from a party's id to its colour, which is the same on every screen of one election. */
export async function partyColours(ctx, electionId) {
  const { parties } = await summaryOf(ctx, electionId);
  const colours = new Map(parties.map(({ id, colour }) => [id, colour]));
  return (partyId) => colours.get(partyId) ?? GREY;
}

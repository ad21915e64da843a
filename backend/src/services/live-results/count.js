import { countRace, dayIn, placeIdOf } from '@election-platform/contract/election-rules';
import { DAY } from '@election-platform/contract/limits';
import { briefOf, COUNT_DAYS, leadersOf } from '@election-platform/contract/live-rules';
import { groupBy, isoTime } from '../../db/rows.js';
import { leadingParty } from '../elections/overview.js';
import { constituenciesOf, countRows, resultsOf } from '../elections/queries.js';
import { partyColours, summaryOf } from '../elections/summary.js';
import { electionRow, viewOfElection } from '../elections/views.js';

const RACES_SHOWN = 6;

const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

async function racesWithFigures(q, electionId, constituencies) {
  const rows = await resultsOf(q, electionId)
    .select(['results.id', 'constituencyId', 'results.name', 'partyId', 'votes', 'isWinner'])
    .where('stage', 'is not', null)
    .orderBy('results.name')
    .execute();
  const ballots = groupBy(rows, 'constituencyId');
  return constituencies
    .filter(({ id }) => ballots.has(id))
    .map((constituency) => {
      const race = countRace(constituency, ballots.get(constituency.id), false);
      return { constituency, ...race, ...leadersOf(race) };
    });
}

const newestFirst = (a, b) =>
  b.constituency.figuresAt - a.constituency.figuresAt ||
  (a.constituency.sortName < b.constituency.sortName ? -1 : 1);

// A race that can still turn matters more than one that was close.
const closestFirst = (a, b) => a.declared - b.declared || a.margin / a.totalVotes - b.margin / b.totalVotes;

async function briefsOf(ctx, electionId, races) {
  const { parties } = await summaryOf(ctx, electionId);
  const colourOf = await partyColours(ctx, electionId);
  const named = (result) => ({
    ...result,
    isWinner: Boolean(result.isWinner),
    colour: colourOf(result.partyId),
    party: parties.find(({ id }) => id && id === result.partyId)?.name ?? null,
  });
  const stationsIn = (race) =>
    ctx.db.read.selectFrom('stations').where('constituencyId', '=', placeIdOf(race));
  const brief = async (race) =>
    briefOf({
      ...race,
      results: race.results.map(named),
      figuresAt: isoTime(race.constituency.figuresAt),
      stationCount: await countRows(stationsIn(race.constituency)),
    });
  return Promise.all(races.slice(0, RACES_SHOWN).map(brief));
}

function partiesAhead(parties, races) {
  const [winners, leaders] = [true, false].map((declared) =>
    groupBy(
      races.flatMap((race) => (race.declared === declared ? race.ahead : [])),
      'partyId',
    ),
  );
  return parties
    .map((party) => ({
      ...party,
      seats: winners.get(party.id)?.length ?? 0,
      leading: leaders.get(party.id)?.length ?? 0,
    }))
    .sort((a, b) => b.seats + b.leading - a.seats - a.leading || b.votes - a.votes);
}

const placesOf = (races) =>
  races
    .filter(({ constituency, ahead }) => !constituency.firstRaceId && ahead.length)
    .map(({ constituency: { id }, ahead, declared }) => ({ id, wonBy: leadingParty(ahead), declared }));

export async function getLiveResults(ctx, _visitor, { electionId }) {
  const q = ctx.db.aside;
  const election = viewOfElection(await electionRow(ctx.db.read, electionId), ctx.clock.now());
  const summary = await summaryOf(ctx, electionId);
  const listed = await constituenciesOf(q, electionId).selectAll().execute();
  const held = listed.filter(({ schedule }) => ![schedule, election.schedule].includes('cancelled'));
  const notSeats = listed.length - summary.constituencyCount;
  const races = await racesWithFigures(q, electionId, held);
  const parties = partiesAhead(summary.parties, races);
  const latest = await briefsOf(ctx, electionId, races.toSorted(newestFirst));
  return {
    election,
    figuresAt: latest[0]?.figuresAt ?? null,
    provisional: held.some(({ stage }) => stage === 'provisional'),
    seats: {
      total: Math.max(0, sumOf(held, ({ seats }) => seats ?? 1) - notSeats),
      declared: sumOf(parties, ({ seats }) => seats),
      leading: sumOf(parties, ({ leading }) => leading),
    },
    stations: { total: summary.stationCount, counted: summary.stationsCounted },
    totalVotes: summary.totalVotes,
    parties,
    latest,
    closest: await briefsOf(
      ctx,
      electionId,
      races.filter(({ margin }) => margin !== null).sort(closestFirst),
    ),
    places: summary.hasBoundaries ? placesOf(races) : null,
  };
}

/** Recent elections whose count is under way, or ended in the last two days. */
export async function countingElections({ db, clock }) {
  const now = clock.now();
  const moving = (eb) =>
    constituenciesOf(eb, eb.ref('elections.id'))
      .select('constituencies.id')
      .where('constituencies.schedule', '!=', 'cancelled')
      .where((race) => race('stage', '=', 'provisional').or('figuresAt', '>', now - 2 * DAY));
  const rows = await db.read
    .selectFrom('elections')
    .selectAll()
    .where('schedule', '=', 'scheduled')
    .where((eb) => eb.between('date', dayIn('UTC', now - COUNT_DAYS * DAY), dayIn('UTC', now + DAY)))
    .where((eb) => eb.exists(moving(eb)))
    .orderBy('date', 'desc')
    .orderBy('id')
    .limit(3)
    .execute();
  return rows.map((row) => viewOfElection(row, now));
}

import { STATION_STATES } from '@election-platform/contract/polling-records';
import { prepared, preparedRow } from '../../db/prepared.js';
import { holdingWords } from '../polling/directory.js';
import { postedRanks } from '../polling/postings.js';
import { sampledIds } from '../polling/samples.js';
import { amongSeats, JOINED_IDS, keysOfScope, ranksOf, splitIds, stationsOfSeats } from '../polling/scope.js';
import { summariseSlices } from '../polling/slices.js';

const withRanks = (directory, groups) =>
  groups.map((group) => ({ state: group.state ?? 'awaited', ranks: ranksOf(directory, splitIds(group)) }));

const alarmedStations = preparedRow((q, { deployment, seats }) => {
  const untaken = q
    .selectFrom('reports')
    .select(JOINED_IDS)
    .where('reports.teamId', '=', deployment.teamId)
    .where('untakenSince', 'is not', null);
  return seats
    ? untaken.innerJoin('teamMembers', 'teamMembers.id', 'senderMemberId').where(amongSeats(seats))
    : untaken;
});

/** The stations named by emergencies that nobody has taken. A rehearsal has none. */
export const alarmedIds = async (q, scope) =>
  scope.roundId === scope.deployment.id ? splitIds(await alarmedStations(q, keysOfScope(scope))) : [];

export const withAlarm = (state) => (state === 'disputed' ? state : 'problem');

// The next two give `states`, by rank, and the `stations` that have one, largest first.

async function statesOfTeam(ctx, scope, alarmed) {
  const { directory } = scope;
  const [manned, work] = await Promise.all([
    postedRanks(ctx, scope),
    summariseSlices(ctx, scope, 'stationWork', async (rows) =>
      withRanks(directory, await rows.select(['state', JOINED_IDS]).groupBy('state').execute()),
    ),
  ]);
  const states = new Array(directory.stations.length).fill(null);
  for (const placeId of scope.placeIds)
    for (const { rank } of directory.byPlace.get(placeId) ?? []) states[rank] = 'empty';
  for (const rank of manned) states[rank] = 'awaited';
  markWork(states, work, alarmed);
  return { states, stations: directory.stations.filter((_station, rank) => states[rank]) };
}

const workOfSeats = prepared((q, scope) => {
  const state = q
    .selectFrom('stationWork')
    .select('state')
    .where('roundId', '=', scope.roundId)
    .whereRef('stationWork.stationId', '=', 'own.stationId');
  const own = q.selectFrom(stationsOfSeats(q, scope).as('own'));
  return own.select([state.as('state'), JOINED_IDS]).groupBy('state');
});

/** A branch has no empty stations: those are nobody's. */
async function statesOfSeats({ db }, scope, alarmed) {
  const { directory } = scope;
  const states = {};
  markWork(states, withRanks(directory, await workOfSeats(db.aside, keysOfScope(scope))), alarmed);
  // Keys that are whole numbers come in rising order.
  return { states, stations: Object.keys(states).map((rank) => directory.stations[rank]) };
}

function markWork(states, work, alarmed) {
  for (const { state, ranks } of work) for (const rank of ranks) states[rank] = state;
  for (const rank of alarmed) states[rank] = withAlarm(states[rank]);
}

/** The scope's `stations`, largest first, with `stateOf(station)` and the ids of the `sample`. */
export async function boardOf(ctx, scope, { sampled, q }) {
  const { directory, placeId, deployment, seats } = scope;
  const [alarmed, sample] = await Promise.all([
    alarmedIds(ctx.db.read, scope),
    sampledIds(ctx.db.read, deployment),
  ]);
  const { states, stations } = await (seats ? statesOfSeats : statesOfTeam)(
    ctx,
    scope,
    ranksOf(directory, alarmed),
  );
  const tests = [
    placeId && (({ constituencyId }) => constituencyId === placeId),
    sampled && (({ id }) => sample.has(id)),
    q && holdingWords(q),
  ];
  return {
    stations: tests.filter(Boolean).reduce((rest, test) => rest.filter(test), stations),
    sample,
    stateOf: (station) => states[station.rank],
  };
}

/** The board's stations in one state, or all. A lead who asks for the empty ones gets the team's, to fill them. */
export async function narrowBoard(ctx, scope, board, input) {
  const source =
    input.state === 'empty' && scope.seats ? await boardOf(ctx, { ...scope, seats: null }, input) : board;
  return {
    ...source,
    stations: input.state
      ? source.stations.filter((station) => source.stateOf(station) === input.state)
      : source.stations,
  };
}

export function tallyOf({ stations, stateOf }) {
  const counts = STATION_STATES.map(() => 0);
  for (const station of stations) counts[STATION_STATES.indexOf(stateOf(station))] += 1;
  return Object.fromEntries(STATION_STATES.map((state, index) => [state, counts[index]]));
}

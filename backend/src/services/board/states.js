import { STATION_STATES } from '@election-platform/contract/polling-records';
import { preparedRow } from '../../db/prepared.js';
import { holdingWords } from '../polling/directory.js';
import { postedRanks } from '../polling/postings.js';
import { sampledIds } from '../polling/samples.js';
import { amongSeats, JOINED_IDS, keysOfScope, ranksOf, splitIds, stationsOfSeats } from '../polling/scope.js';
import { summariseSlice } from '../polling/slices.js';

const alarmedStations = preparedRow((q, { deployment, seats }) => {
  const untaken = q
    .selectFrom('reports')
    .select(JOINED_IDS)
    .where('reports.teamId', '=', deployment.teamId)
    .where('untakenSince', 'is not', null);
  // Given a join, SQLite would read every report of the branch.
  const sender = q.selectFrom('teamMembers').select('path').whereRef('teamMembers.id', '=', 'senderMemberId');
  return seats ? untaken.where((eb) => eb.exists(sender.where(amongSeats(seats)).limit(1))) : untaken;
});

/** The stations named by emergencies that nobody has taken. A rehearsal has none. */
export const alarmedIds = async (q, scope) =>
  scope.roundId === scope.deployment.id ? splitIds(await alarmedStations(q, keysOfScope(scope))) : [];

export const withAlarm = (state) => (state === 'disputed' ? state : 'problem');

/** Gives a function from each of these stations to its state, if somebody has reported from it. */
async function reportedStates(ctx, scope, stations) {
  async function bySlot(rows) {
    const states = [];
    for (const group of await rows.select(['state', JOINED_IDS]).groupBy('state').execute())
      for (const rank of ranksOf(scope.directory, splitIds(group)))
        states[scope.directory.stations[rank].slot] = group.state;
    return [...states];
  }
  const slices = [];
  for (const { slice } of stations)
    slices[slice] ??= summariseSlice(ctx, scope, { table: 'stationWork', slice }, bySlot);
  const bySlice = [];
  await Promise.all(Object.entries(slices).map(async ([slice, states]) => (bySlice[slice] = await states)));
  return ({ slice, slot }) => bySlice[slice][slot];
}

// The next two give a board's `stations`, largest first, and `stateOf(station)` apart from any emergency.

const SILENT_STATES = [undefined, 'empty', 'awaited'];
const [, EMPTY, AWAITED] = SILENT_STATES.keys();

async function boardOfTeam(ctx, scope, alarmed) {
  const { directory } = scope;
  const reported = await reportedStates(ctx, scope, directory.stations);
  const silent = new Uint8Array(directory.stations.length);
  for (const placeId of scope.placeIds)
    for (const { rank } of directory.byPlace.get(placeId) ?? []) silent[rank] = EMPTY;
  for (const rank of alarmed) silent[rank] = EMPTY;
  for (const rank of await postedRanks(ctx, scope)) silent[rank] = AWAITED;
  const stateOf = (station) => reported(station) ?? SILENT_STATES[silent[station.rank]];
  return { stations: directory.stations.filter(stateOf), stateOf };
}

/** A branch has no empty stations: those are nobody's. */
async function boardOfSeats(ctx, scope, alarmed) {
  const own = await stationsOfSeats(ctx, scope);
  const others = [...alarmed]
    .map((rank) => scope.directory.stations[rank])
    .filter((each) => !own.includes(each));
  const stations = others.length ? [...own, ...others].sort((a, b) => a.rank - b.rank) : own;
  const reported = await reportedStates(ctx, scope, stations);
  return { stations, stateOf: (station) => reported(station) ?? 'awaited' };
}

/** Gives a function from some `seats` to their board, so that many boards share what is read for the round. */
export async function boardMaker(ctx, scope, { sampled, q }) {
  const { directory, placeId, deployment } = scope;
  const sample = await sampledIds(ctx.db.read, deployment);
  const tests = [
    placeId && (({ constituencyId }) => constituencyId === placeId),
    sampled && (({ id }) => sample.has(id)),
    q && holdingWords(q),
  ].filter(Boolean);
  return async (seats) => {
    const narrowed = { ...scope, seats };
    const alarmed = new Set(ranksOf(directory, await alarmedIds(ctx.db.read, narrowed)));
    const { stations, stateOf } = await (seats ? boardOfSeats : boardOfTeam)(ctx, narrowed, alarmed);
    return {
      stations: tests.reduce((rest, test) => rest.filter(test), stations),
      sample,
      stateOf: (station) => (alarmed.has(station.rank) ? withAlarm(stateOf(station)) : stateOf(station)),
    };
  };
}

/** The scope's `stations`, largest first, with `stateOf(station)` and the ids of the `sample`. */
export const boardOf = async (ctx, scope, input) => (await boardMaker(ctx, scope, input))(scope.seats);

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

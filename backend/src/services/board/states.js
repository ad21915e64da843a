import { STATION_STATES } from '@election-platform/contract/polling-records';
import { preparedRow } from '../../db/prepared.js';
import { holdingWords } from '../polling/directory.js';
import { postedRanks } from '../polling/postings.js';
import { sampledIds } from '../polling/samples.js';
import { amongSeats, JOINED_IDS, keysOfScope, ranksOf, splitIds, stationsOfSeats } from '../polling/scope.js';
import { summariseSlices } from '../polling/slices.js';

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

/** The state of each station that somebody has reported from, by rank. */
async function reportedStates(ctx, scope) {
  const { directory } = scope;
  const groups = await summariseSlices(ctx, scope, 'stationWork', async (rows) =>
    (await rows.select(['state', JOINED_IDS]).groupBy('state').execute()).map((group) => ({
      state: group.state,
      ranks: ranksOf(directory, splitIds(group)),
    })),
  );
  const states = new Array(directory.stations.length).fill(null);
  for (const { state, ranks } of groups) for (const rank of ranks) states[rank] = state;
  return states;
}

// The next two give a board's `stations`, largest first, and `silentState(rank)` for one that has not reported.

async function groundOfTeam(ctx, scope, reported, alarmed) {
  const { directory } = scope;
  const states = new Array(directory.stations.length).fill(null);
  for (const placeId of scope.placeIds)
    for (const { rank } of directory.byPlace.get(placeId) ?? []) states[rank] = 'empty';
  for (const rank of alarmed) states[rank] = 'empty';
  for (const rank of await postedRanks(ctx, scope)) states[rank] = 'awaited';
  return {
    stations: directory.stations.filter((_station, rank) => states[rank] ?? reported[rank]),
    silentState: (rank) => states[rank],
  };
}

/** A branch has no empty stations: those are nobody's. */
async function groundOfSeats(ctx, scope, _reported, alarmed) {
  const own = await stationsOfSeats(ctx, scope);
  const others = [...alarmed]
    .map((rank) => scope.directory.stations[rank])
    .filter((each) => !own.includes(each));
  return {
    stations: others.length ? [...own, ...others].sort((a, b) => a.rank - b.rank) : own,
    silentState: () => 'awaited',
  };
}

/** Gives a function from some `seats` to their board, so that many boards share what is read for the round. */
export async function boardMaker(ctx, scope, { sampled, q }) {
  const { directory, placeId, deployment } = scope;
  const [reported, sample] = await Promise.all([
    reportedStates(ctx, scope),
    sampledIds(ctx.db.read, deployment),
  ]);
  const tests = [
    placeId && (({ constituencyId }) => constituencyId === placeId),
    sampled && (({ id }) => sample.has(id)),
    q && holdingWords(q),
  ].filter(Boolean);
  return async (seats) => {
    const narrowed = { ...scope, seats };
    const alarmed = new Set(ranksOf(directory, await alarmedIds(ctx.db.read, narrowed)));
    const groundOf = seats ? groundOfSeats : groundOfTeam;
    const { stations, silentState } = await groundOf(ctx, narrowed, reported, alarmed);
    return {
      stations: tests.reduce((rest, test) => rest.filter(test), stations),
      sample,
      stateOf: ({ rank }) =>
        alarmed.has(rank) ? withAlarm(reported[rank]) : (reported[rank] ?? silentState(rank)),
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

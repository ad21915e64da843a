import { STATION_STATES } from '@election-platform/contract/polling-records';
import { holdingWords } from '../polling/directory.js';
import { postedRanks } from '../polling/postings.js';
import { sampledIds } from '../polling/samples.js';
import { JOINED_IDS, ranksOf, splitIds, stationIdsOfSeats } from '../polling/scope.js';
import { summariseSlices } from '../polling/slices.js';

const ranksByState = (ctx, scope) =>
  summariseSlices(ctx, scope, 'stationWork', async (rows) => {
    const groups = await rows.select(['state', JOINED_IDS]).groupBy('state').execute();
    return groups.map((group) => ({ state: group.state, ranks: ranksOf(scope.directory, splitIds(group)) }));
  });

/** The stations named by emergencies that nobody has taken. A rehearsal has none. */
export async function alarmedIds(q, { deployment, roundId, seats }) {
  if (roundId !== deployment.id) return [];
  const untaken = q
    .selectFrom('reports')
    .select(JOINED_IDS)
    .where('reports.teamId', '=', deployment.teamId)
    .where('untakenSince', 'is not', null);
  const own = seats
    ? untaken.innerJoin('teamMembers', 'teamMembers.id', 'senderMemberId').where(seats)
    : untaken;
  return splitIds(await own.executeTakeFirst());
}

export const withAlarm = (state) => (state === 'disputed' ? state : 'problem');

/** The state of each of the scope's stations, at its `rank`. A branch has no empty stations: those are nobody's. */
async function statesOf(ctx, scope) {
  const { directory, seats } = scope;
  const [manned, work, alarmed] = await Promise.all([
    seats ? stationIdsOfSeats(ctx, scope).then((ids) => ranksOf(directory, ids)) : postedRanks(ctx, scope),
    ranksByState(ctx, scope),
    alarmedIds(ctx.db.read, scope),
  ]);
  const states = new Array(directory.stations.length).fill(null);
  for (const placeId of seats ? [] : scope.placeIds)
    for (const { rank } of directory.byPlace.get(placeId) ?? []) states[rank] = 'empty';
  for (const rank of manned) states[rank] = 'awaited';
  for (const { state, ranks } of work)
    for (const rank of ranks) if (!seats || states[rank]) states[rank] = state;
  for (const rank of ranksOf(directory, alarmed)) states[rank] = withAlarm(states[rank]);
  return states;
}

/** The scope's `stations`, largest first, with `stateOf(station)` and the ids of the `sample`. */
export async function boardOf(ctx, scope, { sampled, q }) {
  const { directory, placeId, deployment } = scope;
  const [states, sample] = await Promise.all([statesOf(ctx, scope), sampledIds(ctx.db.read, deployment)]);
  const holdsWords = holdingWords(q);
  const stations = (placeId ? (directory.byPlace.get(placeId) ?? []) : directory.stations).filter(
    (station) => states[station.rank] && (!sampled || sample.has(station.id)) && (!q || holdsWords(station)),
  );
  return { stations, sample, stateOf: (station) => states[station.rank] };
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

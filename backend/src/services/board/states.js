import { STATION_STATES } from '@election-platform/contract/polling-records';
import { holdingWords } from '../polling/directory.js';
import { sampledIds } from '../polling/samples.js';
import { JOINED_IDS, rowsInScope, splitIds, stationsOfSeats } from '../polling/scope.js';

const postedIds = async (q, { deployment }) =>
  splitIds(
    await q
      .selectFrom('postings')
      .select(JOINED_IDS)
      .where('deploymentId', '=', deployment.id)
      .executeTakeFirst(),
  );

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
export async function statesOf({ db }, scope) {
  const { directory, seats } = scope;
  const q = db.aside;
  const [posted, work, alarmed] = await Promise.all([
    seats
      ? q.selectFrom(stationsOfSeats(q, scope).as('own')).select(JOINED_IDS).executeTakeFirst().then(splitIds)
      : postedIds(q, scope),
    rowsInScope(q, 'stationWork', scope).select(['state', JOINED_IDS]).groupBy('state').execute(),
    alarmedIds(db.read, scope),
  ]);
  const states = new Array(directory.stations.length).fill(null);
  function mark(ids, stateAfter) {
    for (const id of ids) {
      const station = directory.byId.get(id);
      if (station) states[station.rank] = stateAfter(states[station.rank]);
    }
  }
  for (const placeId of seats ? [] : scope.placeIds)
    for (const { rank } of directory.byPlace.get(placeId) ?? []) states[rank] = 'empty';
  mark(posted, () => 'awaited');
  for (const group of work) mark(splitIds(group), () => group.state);
  mark(alarmed, withAlarm);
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
  const tally = Object.fromEntries(STATION_STATES.map((state) => [state, 0]));
  for (const station of stations) tally[stateOf(station)] += 1;
  return tally;
}

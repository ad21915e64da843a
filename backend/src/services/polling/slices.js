import { MINUTE } from '@election-platform/contract/limits';
import { chunksOf, groupBy } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';
import { branchesTag } from '../teams/branch-tag.js';

// A board reads every station many times a minute while few of them change. So a round's work is kept in
// slices, each a range of ids, and a write outdates only its own.
const STATIONS_PER_SLICE = 1000;
const BYTES_PER_SLICE = 8 * STATIONS_PER_SLICE;
const AFTER_EVERY_ID = '~';

/** Gives each station its `slice` and its `slot` there, and gives the ranges, which leave out no id. */
export function sliceStations(byId) {
  const chunks = [...chunksOf([...byId.keys()].sort(), STATIONS_PER_SLICE)];
  chunks.forEach((ids, slice) => ids.forEach((id, slot) => Object.assign(byId.get(id), { slice, slot })));
  const starts = ['', ...chunks.slice(1).map(([first]) => first)];
  return starts.map((from, slice) => ({ from, until: starts[slice + 1] ?? AFTER_EVERY_ID }));
}

const tagOf = (roundId, slice) => `station work:${roundId}:${slice}`;

export const outdateSlice = (tx, roundId, station) => invalidate(tx, tagOf(roundId, station.slice));

/** The list that `summarise(rows)` gives for one slice of a table with a `roundId` and a `stationId`. */
export function summariseSlice({ db, cache }, { roundId, directory }, { table, slice }, summarise) {
  const { from, until } = directory.slices[slice];
  const tag = tagOf(roundId, slice);
  const rows = () =>
    db.aside
      .selectFrom(table)
      .where('roundId', '=', roundId)
      .where('stationId', '>=', from)
      .where('stationId', '<', until);
  const kept = { tag, lifetime: 10 * MINUTE, size: ({ length }) => (length ? BYTES_PER_SLICE : 100) };
  return cache.get(`${table} ${tag} ${directory.id}`, kept, () => summarise(rows()));
}

/** The lists of every slice, joined. */
export async function summariseSlices(ctx, scope, table, summarise) {
  const lists = scope.directory.slices.map((_, slice) =>
    summariseSlice(ctx, scope, { table, slice }, summarise),
  );
  return (await Promise.all(lists)).flat();
}

/** Gives `summarise(some)` for parts of a branch's stations. Those of a large branch are kept, under `key`. */
export function summariseBranch({ cache }, { roundId, seats }, key, stations, summarise) {
  if (stations.length <= STATIONS_PER_SLICE) return Promise.all([summarise(stations)]);
  const summaries = [...groupBy(stations, 'slice')].map(([slice, some]) => {
    const tag = [tagOf(roundId, slice), branchesTag(seats.teamId)];
    const kept = { tag, lifetime: 10 * MINUTE, size: () => BYTES_PER_SLICE };
    return cache.get(`${key} ${slice}`, kept, () => summarise(some));
  });
  return Promise.all(summaries);
}

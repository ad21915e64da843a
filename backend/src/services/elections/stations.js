import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY } from '@election-platform/contract/limits';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { prepared } from '../../db/prepared.js';
import { chunksOf } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';
import { pageOf } from '../../platform/paging.js';
import { versionOf } from '../../platform/versions.js';
import { constituenciesOf, containingWords } from './queries.js';
import { constituencyRow, electionRow, stationRow, viewOfStation } from './views.js';

const CONSTITUENCIES_PER_READ = 20;
const BYTES_PER_STATION = 100;
const MOST_PINS = 12_000;
const MERGE_GRID = 80;

async function buildIndex(q, electionId) {
  await electionRow(q, electionId);
  const chunks = [];
  for (const rows of chunksOf(
    await constituenciesOf(q, electionId).select('id').execute(),
    CONSTITUENCIES_PER_READ,
  )) {
    const located = q.selectFrom('stations').select(['id', 'lng', 'lat']).where('lat', 'is not', null);
    chunks.push(
      await located
        .where(
          'constituencyId',
          'in',
          rows.map(({ id }) => id),
        )
        .execute(),
    );
    await nextTurn();
  }
  const stations = chunks.flat();
  const tree = new KDBush(stations.length);
  for (const { lng, lat } of stations) tree.add(lng, lat);
  return {
    tree: tree.finish(),
    ids: stations.map(({ id }) => id),
    lngs: Float64Array.from(stations, ({ lng }) => lng),
    lats: Float64Array.from(stations, ({ lat }) => lat),
  };
}

/** Call in any write that adds, moves or removes a station. A new result then need not rebuild the index. */
export const stationsChanged = (tx) => invalidate(tx, 'stations');

function indexOf({ db, cache }, electionId) {
  const size = ({ ids }) => 500 + ids.length * BYTES_PER_STATION;
  return cache.get(`stations:${electionId}`, { tag: 'stations', lifetime: 30 * DAY, size }, () =>
    buildIndex(db.read, electionId),
  );
}

export async function listStations({ db }, _visitor, { constituencyId, q, ...paging }) {
  await constituencyRow(db.read, constituencyId);
  const stations = db.read.selectFrom('stations').selectAll().where('constituencyId', '=', constituencyId);
  const order = { by: ['sortName', 'id'], direction: 'asc' };
  return pageOf(containingWords(stations, q, 'address'), paging, order, (rows) => rows.map(viewOfStation));
}

export function versionedStation(row) {
  const view = viewOfStation(row);
  return { ...view, version: versionOf(view) };
}

export async function getStation({ db }, _visitor, { stationId }) {
  return versionedStation(await stationRow(db.read, stationId));
}

const stationsNamed = prepared((q, ids) =>
  q
    .selectFrom('stations')
    .innerJoin('constituencies', 'constituencies.id', 'stations.constituencyId')
    .selectAll('stations')
    .select('constituencies.name as constituencyName')
    .where('stations.id', 'in', ids),
);

export async function listNearestStations(ctx, _visitor, { electionId, lat, lng, limit }) {
  const { tree, ids } = await indexOf(ctx, electionId);
  if (!ids.length) return { items: [] };
  const rows = await stationsNamed(
    ctx.db.read,
    around(tree, lng, lat, limit).map((index) => ids[index]),
  );
  const items = rows.map((row) =>
    Object.assign(viewOfStation(row), {
      constituencyName: row.constituencyName,
      metres: Math.round(distance(lng, lat, row.lng, row.lat) * 1000),
    }),
  );
  return { items: items.sort((a, b) => a.metres - b.metres) };
}

function spanOf(values, indexes) {
  const least = indexes.reduce((low, index) => Math.min(low, values[index]), Infinity);
  return indexes.reduce((high, index) => Math.max(high, values[index] - least), 0);
}

/** Stations at one spot are one pin. Too many spots are merged on a grid, at the first station of each cell. */
export async function getStationPins(ctx, _visitor, { electionId, west, south, east, north }) {
  const { tree, ids, lngs, lats } = await indexOf(ctx, electionId);
  const inside = ids.length ? tree.range(west, south, east, north) : [];
  const merged = inside.length > MOST_PINS;
  const cell = (merged && Math.max(spanOf(lngs, inside), spanOf(lats, inside)) / MERGE_GRID) || 1e-5;
  const pins = new Map();
  for (const index of inside) {
    const key = Math.round(lngs[index] / cell) * 2 ** 25 + Math.round(lats[index] / cell);
    if (!pins.has(key)) pins.set(key, [Number(lngs[index].toFixed(5)), Number(lats[index].toFixed(5)), 0]);
    pins.get(key)[2] += 1;
  }
  return { merged, pins: [...pins.values()] };
}

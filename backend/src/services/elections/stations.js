import { setImmediate as nextTurn } from 'node:timers/promises';
import { electionTag, showing } from '@election-platform/contract/cache-tags';
import { Station } from '@election-platform/contract/election-records';
import { DAY } from '@election-platform/contract/limits';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { rowsAfter } from '../../db/steps.js';
import { invalidate } from '../../platform/cache.js';
import { pageOf } from '../../platform/paging.js';
import { versionOf } from '../../platform/versions.js';
import { constituenciesOf, containingWords } from './queries.js';
import { constituencyRow, electionRow, stationRow, viewOfStation } from './views.js';

const STATIONS_PER_TURN = 1000;
const BYTES_PER_STATION = 250;
const FIELDS = Object.keys(Station.shape);
const MOST_PINS = 12_000;
const MERGE_GRID = 80;

async function* locatedStations(db, electionId) {
  const places = await constituenciesOf(db.read, electionId).select('id').execute();
  const located = db.read.selectFrom('stations').select(FIELDS).where('lat', 'is not', null);
  for (const { id } of places) {
    const own = located.select('sortName').where('constituencyId', '=', id);
    for (let rows = []; (rows = await rowsAfter(own, ['sortName', 'id'], rows.at(-1))).length;) yield rows;
  }
}

// A station is kept as the JSON of its values, which takes a third of an object's memory.
const pack = (row) => JSON.stringify(FIELDS.map((field) => row[field]));

function unpack(packed) {
  const station = {};
  JSON.parse(packed).forEach((value, index) => (station[FIELDS[index]] = value));
  return station;
}

async function buildIndex(db, electionId) {
  await electionRow(db.read, electionId);
  const [packed, lngs, lats] = [[], [], []];
  for await (const rows of locatedStations(db, electionId)) {
    for (const row of rows) {
      lngs.push(row.lng);
      lats.push(row.lat);
      if (packed.push(pack(row)) % STATIONS_PER_TURN === 0) await nextTurn();
    }
  }
  const tree = new KDBush(packed.length);
  lngs.forEach((lng, index) => tree.add(lng, lats[index]));
  return { tree: tree.finish(), packed, lngs, lats };
}

/** Call in any write that adds, changes or removes a station. A new result then need not rebuild the index. */
export const stationsChanged = (tx) => invalidate(tx, 'stations');

function indexOf({ db, cache }, electionId) {
  const size = ({ packed }) => 500 + packed.length * BYTES_PER_STATION;
  return cache.get(`stations:${electionId}`, { tag: 'stations', lifetime: 30 * DAY, size }, () =>
    buildIndex(db, electionId),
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

function placeNamesOf({ db, cache }, electionId) {
  const kept = { tag: showing(electionTag(electionId)), size: ({ size }) => 100 * (size + 1) };
  return cache.get(`place names:${electionId}`, kept, async () => {
    const places = await constituenciesOf(db.read, electionId).select(['id', 'name']).execute();
    return new Map(places.map(({ id, name }) => [id, name]));
  });
}

export async function listNearestStations(ctx, _visitor, { electionId, lat, lng, limit }) {
  const { tree, packed } = await indexOf(ctx, electionId);
  if (!packed.length) return { items: [] };
  const names = await placeNamesOf(ctx, electionId);
  const items = around(tree, lng, lat, limit).map((index) => unpack(packed[index]));
  for (const station of items) {
    station.constituencyName = names.get(station.constituencyId);
    station.metres = Math.round(distance(lng, lat, station.lng, station.lat) * 1000);
  }
  return { items };
}

function spanOf(values, indexes) {
  const least = indexes.reduce((low, index) => Math.min(low, values[index]), Infinity);
  return indexes.reduce((high, index) => Math.max(high, values[index] - least), 0);
}

/** Stations at one spot are one pin. Too many spots are merged on a grid, at the first station of each cell. */
export async function getStationPins(ctx, _visitor, { electionId, west, south, east, north }) {
  const { tree, lngs, lats } = await indexOf(ctx, electionId);
  const inside = lngs.length ? tree.range(west, south, east, north) : [];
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

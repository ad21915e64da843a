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

const BYTES_PER_STATION = 50;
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

// Stations are kept as the JSON of their values, end to end, which takes a third of the memory of objects.
const pack = (row) => JSON.stringify(FIELDS.map((field) => row[field]));

function stationAt({ bytes, starts }, place) {
  const station = {};
  const values = JSON.parse(bytes.toString('utf8', starts[place], starts[place + 1]));
  values.forEach((value, index) => (station[FIELDS[index]] = value));
  return station;
}

async function buildIndex(db, electionId) {
  await electionRow(db.read, electionId);
  const [parts, starts, lngs, lats] = [[], [0], [], []];
  for await (const rows of locatedStations(db, electionId)) {
    const packed = rows.map(pack);
    parts.push(Buffer.from(packed.join('')));
    for (const text of packed) starts.push(starts.at(-1) + Buffer.byteLength(text));
    lngs.push(...rows.map(({ lng }) => lng));
    lats.push(...rows.map(({ lat }) => lat));
    await nextTurn();
  }
  const tree = new KDBush(lngs.length);
  lngs.forEach((lng, place) => tree.add(lng, lats[place]));
  return { tree: tree.finish(), bytes: Buffer.concat(parts), starts, lngs, lats };
}

/** Call in any write that adds, changes or removes a station. A new result then need not rebuild the index. */
export const stationsChanged = (tx) => invalidate(tx, 'stations');

function indexOf({ db, cache }, electionId) {
  const size = ({ bytes, lngs }) => 500 + bytes.length + lngs.length * BYTES_PER_STATION;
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
  const index = await indexOf(ctx, electionId);
  if (!index.lngs.length) return { items: [] };
  const names = await placeNamesOf(ctx, electionId);
  const items = around(index.tree, lng, lat, limit).map((place) => stationAt(index, place));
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

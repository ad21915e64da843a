import { deflateSync, inflateSync } from 'node:zlib';
import { placeIdOf } from '@election-platform/contract/election-rules';
import { fold } from '@election-platform/contract/text';
import { newId } from '../../../db/rows.js';
import { BLANK_STATION, doubtsAbout, identityOf, STATION_FIELDS } from '../../official-data/station-rules.js';
import { putConstituency } from '../../official-data/workspace.js';
import { CHUNK_ROWS } from './chunks.js';
import { withoutBlanks } from './lookup.js';
import { boundaryMap, stationPlacer } from './placing.js';
import { fingerprint, stationMatcher } from './station-matching.js';
import { strayFinder } from './strays.js';

const COMPARED = [...STATION_FIELDS, 'constituencyId'];

/** The file's good rows, each station once, in chunks. `places` gathers their constituencies. */
async function* placedRows(job, map, places) {
  const { table, report, t } = job;
  const place = stationPlacer(job, map);
  const firstRows = new Map();
  const detailsByRow = [];
  let rows = [];
  let read = 0;

  function take(record) {
    const { constituency, lat, lng, byBoundary, problems } = place(record);
    if (problems.length) return report.reject(record.row, problems);
    const values = withoutBlanks({
      ...record.values,
      constituency: null,
      lat,
      lng,
      constituencyId: constituency.id,
    });
    const identity = fingerprint(identityOf(values));
    const details = fingerprint(Object.values(values).join('\n'));
    const first = firstRows.get(identity);
    if (first && detailsByRow[first] === details)
      return report.warn(t('stations:import.repeated'), record.row);
    if (first) return report.reject(record.row, [t('stations:import.stationRepeated', { row: first })]);
    firstRows.set(identity, record.row);
    detailsByRow[record.row] = details;
    places.set(constituency.id, constituency);
    return rows.push({ identity, values, byBoundary });
  }

  for await (const record of table.records) {
    take(record);
    if (++read % CHUNK_ROWS) continue;
    yield rows;
    rows = [];
  }
  yield rows;
}

/** Gives `chunkOf(rows)`, which lays each `{ id, values }` over its stored station and keeps those that change. */
function stationWriter(q, { workspace, table, report, t }, { map, places, strays }) {
  const races = [...workspace.constituencies.values()];
  const counting = new Set(races.filter(({ stationsReported }) => stationsReported).map(placeIdOf));
  let done = 0;
  return async (matched) => {
    const ids = matched.flatMap(({ id }) => id ?? []);
    const found = ids.length
      ? await q.selectFrom('stations').selectAll().where('id', 'in', ids).execute()
      : [];
    const storedById = new Map(found.map((station) => [station.id, station]));
    const chunk = {
      table: 'stations',
      rows: [],
      replaced: [],
      progress: (done += matched.length) / table.total,
    };
    for (const { id, values } of matched) {
      const stored = storedById.get(id);
      const start = stored ?? { id: newId(), electionId: workspace.election.id, ...BLANK_STATION };
      const station = { ...start, ...values, sortName: fold(values.name) };
      // Its votes are part of a constituency's totals, so a mended position does not carry it into another.
      if (stored && counting.has(stored.constituencyId)) station.constituencyId = stored.constituencyId;
      const box = map.boxOf(places.get(values.constituencyId));
      for (const doubt of doubtsAbout(station, box))
        report.warn(t(`stations:doubts.${doubt}.inFile`), station.name);
      if (station.lat === null) strays.unlocated++;
      else if (!box) strays.add(station);
      report.count(station.name, stored, station, COMPARED);
      if (stored && COMPARED.every((field) => stored[field] === station[field])) continue;
      if (stored) chunk.replaced.push(id);
      chunk.rows.push(station);
    }
    return chunk;
  };
}

const pack = (rows) => deflateSync(JSON.stringify(rows), { level: 1 });
const unpack = (packed) => JSON.parse(inflateSync(packed));

async function* looselyMatched({ report, t }, matcher, waiting, places) {
  function* everyRow() {
    for (const packed of waiting) yield* unpack(packed);
  }
  const { ids, remarks } = await matcher.matchLoosely(everyRow(), places);
  let at = 0;
  for (const packed of waiting) {
    yield unpack(packed).map(({ byBoundary, ...values }) => {
      if (remarks[at]) report.warn(t(`stations:import.${remarks[at]}`), values.name);
      return { id: ids[at++], values };
    });
  }
}

/** Yields its rows as it reads, since a country's stations are too many to hold. */
export async function* planStations(q, job) {
  const { workspace, report, t } = job;
  const map = await boundaryMap(q, workspace);
  const matcher = await stationMatcher(q, workspace);
  const places = new Map();
  const strays = { ...strayFinder(), unlocated: 0 };
  const chunkOf = stationWriter(q, job, { map, places, strays });

  // A row that only resembles a stored station waits, packed, since a later row may be that station exactly.
  const waiting = [];
  for await (const rows of placedRows(job, map, places)) {
    const [sure, unsure] = [[], []];
    for (const row of rows) {
      row.id = matcher.claim(row.identity);
      (row.id || !matcher.mayBeStored(row.values) ? sure : unsure).push(row);
    }
    if (unsure.length)
      waiting.push(pack(unsure.map(({ values, byBoundary }) => ({ ...values, byBoundary }))));
    yield await chunkOf(sure);
  }

  for await (const rows of looselyMatched(job, matcher, waiting, places)) yield await chunkOf(rows);

  for (const [id, constituency] of places)
    if (!workspace.constituencies.has(id)) putConstituency(workspace, constituency);
  for (const name of strays.names()) report.warn(t('stations:doubts.far.inFile'), name);
  if (strays.unlocated) report.warn(t('stations:import.unlocated', { count: strays.unlocated }));
}

import { fold } from '@election-platform/contract/text';
import { newId } from '../../../db/rows.js';
import { putConstituency } from '../../official-data/workspace.js';
import { BLANK_STATION } from '../../official-data/stations.js';
import { withoutBlanks } from './lookup.js';
import { stationPlacer } from './placing.js';

const CHUNK_ROWS = 400;
const COMPARED = [...Object.keys(BLANK_STATION), 'constituencyId'];

// Many countries number stations from 1 in each constituency. A station without a code is its name and place.
function identityOf({ constituencyId, code, name, address, lat, lng }) {
  if (code) return `${constituencyId} ${code}`;
  return `${constituencyId}\n${fold(name)}\n${lat == null ? fold(address ?? '') : [lat.toFixed(5), lng.toFixed(5)]}`;
}

async function storedStations(q, election) {
  const rows = await q.selectFrom('stations').selectAll().where('electionId', '=', election.id).execute();
  const byCode = new Map();
  for (const row of rows) if (row.code) byCode.set(row.code, byCode.has(row.code) ? null : row);
  return { byIdentity: new Map(rows.map((row) => [identityOf(row), row])), byCode };
}

/** Yields its rows as it reads, since a country's stations are too many to hold. */
export async function* planStations(q, job) {
  const { workspace, table, report } = job;
  const place = await stationPlacer(q, job);
  const { byIdentity, byCode } = await storedStations(q, workspace.election);
  const seen = new Map();
  const matched = new Set();
  let unlocated = 0;
  let read = 0;
  let chunk = { rows: [], replaced: [] };

  // A corrected position can carry a station over a boundary.
  function storedFor(identity, { code, name }, byBoundary) {
    const moved = byBoundary && byCode.get(code);
    const stored = byIdentity.get(identity) ?? (moved?.name === name ? moved : undefined);
    if (!stored || matched.has(stored)) return undefined;
    matched.add(stored);
    return stored;
  }

  function plan(record) {
    const { constituency, lat = null, lng = null, byBoundary, problems } = place(record);
    if (problems.length) return report.reject(record.row, problems);
    const { constituency: named, ...given } = record.values;
    const values = withoutBlanks({ ...given, lat, lng, constituencyId: constituency.id });
    const identity = identityOf(values);
    const details = Object.values(values).join('\n');
    const first = seen.get(identity);
    if (first?.details === details)
      return report.warn('These rows repeat a station, and count once', record.row);
    if (first)
      return report.reject(record.row, [`Row ${first.row} has the same station with other details.`]);
    seen.set(identity, { row: record.row, details });

    const stored = storedFor(identity, values, byBoundary);
    const fresh = { id: newId(), electionId: workspace.election.id, ...BLANK_STATION };
    const station = { ...(stored ?? fresh), ...values, sortName: fold(values.name) };
    if (station.lat === null) unlocated++;
    if (!workspace.constituencies.has(constituency.id)) putConstituency(workspace, constituency);
    report.count(station.name, stored, station, COMPARED);
    if (stored && COMPARED.every((field) => stored[field] === station[field])) return undefined;
    if (stored) chunk.replaced.push(stored.id);
    return chunk.rows.push(station);
  }

  for await (const record of table.records) {
    plan(record);
    if (++read % CHUNK_ROWS) continue;
    yield { table: 'stations', ...chunk, progress: read / table.total };
    chunk = { rows: [], replaced: [] };
  }
  yield { table: 'stations', ...chunk, progress: 1 };
  if (unlocated)
    report.warn(`${unlocated} of the stations have no position. They are listed, but not on the map.`);
}

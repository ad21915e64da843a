import { fold } from '@election-platform/contract/text';
import { chunksOf, newId } from '../../../db/rows.js';
import { codeKey, keyRowsOf } from '../../districts/keys.js';
import { publishedDistricts } from '../../districts/published.js';
import { putConstituency } from '../../official-data/workspace.js';
import { chunksBySize } from './chunks.js';
import { gatherDistricts } from './district-rows.js';
import { boundaryOf } from './geometry.js';

const COMPARED = ['name', 'registeredVoters', 'station', 'boundary'];

/** A constituency's stations: `find(text)` gives those with that code, or else that name. */
async function stationsOf(q, constituencyId) {
  const rows = await q
    .selectFrom('stations')
    .select(['id', 'code', 'name'])
    .where('constituencyId', '=', constituencyId)
    .execute();
  const [byCode, byName] = ['code', 'name'].map((field) => {
    const index = new Map();
    for (const { id, [field]: text } of rows)
      if (text) index.set(fold(text), index.has(fold(text)) ? null : id);
    return index;
  });
  const labels = new Map(rows.map(({ id, code, name }) => [id, code ?? name]));
  return {
    /** An id; null where several share the name; undefined for none. */
    find: (text) => byCode.get(fold(text)) ?? byName.get(fold(text)),
    labelOf: (id) => labels.get(id),
  };
}

/** Rejects the rows that name no known station, and gives the others' stations, or null if no row is left. */
function servingStations({ report, t }, { mentions }, stations, constituency) {
  const ids = new Set();
  for (let at = 0; at < mentions.length; at += 2) {
    const [row, station] = mentions.slice(at, at + 2);
    const id = stations.find(station);
    const key = id === null ? 'stations:import.severalStations' : 'stations:import.unknownStation';
    if (id) ids.add(id);
    else report.reject(row, [t(key, { station, constituency: constituency.name })]);
  }
  return mentions.length && !ids.size ? null : [...ids].sort();
}

async function changedIn(q, job, constituency, gathered) {
  const stations = await stationsOf(q, constituency.id);
  const rows = await publishedDistricts(q)
    .selectAll()
    .where('constituencyId', '=', constituency.id)
    .execute();
  const storedByCode = new Map(rows.map(({ addedIn, replacedIn, ...row }) => [codeKey(row.code), row]));
  const blank = { registeredVoters: null, stationIds: '[]', geometry: null };
  const shown = (district, stored) => ({
    ...district,
    station: JSON.parse(district.stationIds).map(stations.labelOf).filter(Boolean).sort().join(' + ') || null,
    boundary:
      district.geometry &&
      job.t(district.geometry === stored?.geometry ? 'stations:import.drawn' : 'stations:import.redrawn'),
  });

  return [...gathered].flatMap(([key, district]) => {
    const stationIds = servingStations(job, district, stations, constituency);
    if (!stationIds) return [];
    const stored = storedByCode.get(key);
    const start = stored ?? { ...blank, code: district.code, name: district.code };
    const name = district.name ?? start.name;
    const row = {
      id: newId(),
      electionId: constituency.electionId,
      constituencyId: constituency.id,
      code: start.code,
      name,
      sortName: fold(name),
      registeredVoters: district.registeredVoters ?? start.registeredVoters,
      stationIds: stationIds.length ? JSON.stringify(stationIds) : start.stationIds,
      geometry: district.polygons ? boundaryOf(district.polygons).geometry : start.geometry,
    };
    job.report.count(row.code, stored && shown(stored, stored), shown(row, stored), COMPARED);
    const isSame =
      stored && Object.keys(row).every((field) => field === 'id' || row[field] === stored[field]);
    return isSame ? [] : { ...row, replaces: stored?.id };
  });
}

/** A district's rows may lie anywhere in the file, so it is read whole, and then planned a constituency at a time. */
export async function* planDistricts(q, job) {
  const { workspace, report, t } = job;
  const byConstituency = await gatherDistricts(q, job);
  const { size } = byConstituency;
  for (const [constituency, gathered] of byConstituency) {
    const changed = await changedIn(q, job, constituency, gathered);
    byConstituency.delete(constituency);
    const progress = 1 - byConstituency.size / size;
    if (changed.length && !workspace.constituencies.has(constituency.id))
      putConstituency(workspace, constituency);
    for (const { code, stationIds } of changed)
      if (stationIds === '[]') report.warn(t('stations:import.unserved'), code);
    for (const chunk of chunksBySize(changed)) {
      const rows = chunk.map(({ replaces, ...row }) => row);
      yield { table: 'districts', rows, replaced: chunk.flatMap(({ replaces }) => replaces ?? []), progress };
      for (const keys of chunksOf(rows.flatMap(keyRowsOf), 1000))
        yield { table: 'districtKeys', rows: keys, progress };
    }
  }
}

import { fold } from '@election-platform/contract/text';
import { codeKey } from '../../districts/keys.js';
import { publishedDistricts } from '../../districts/published.js';
import { readPolygons } from './geometry.js';
import { constituencyLookup } from './lookup.js';
import { boundaryMap } from './placing.js';

/** A point inside a polygon of any shape: the middle of its widest stretch at half its height. */
function pointInside(rings) {
  const lats = rings[0].map(([, lat]) => lat);
  const lat = (lats.reduce((a, b) => Math.min(a, b)) + lats.reduce((a, b) => Math.max(a, b))) / 2;
  const crossing = ([x1, y1], [x2, y2]) =>
    y1 > lat === y2 > lat ? [] : x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1);
  const edges = rings
    .flatMap((ring) => ring.slice(1).flatMap((point, at) => crossing(ring[at], point)))
    .sort((a, b) => a - b);
  let widest = 0;
  for (let at = 2; at < edges.length; at += 2)
    if (edges[at + 1] - edges[at] > edges[widest + 1] - edges[widest]) widest = at;
  return { lat, lng: (edges[widest] + edges[widest + 1]) / 2 };
}

/** Gives `ownerOf(code)`: the one constituency that has such a row. The rows are read when it is first asked. */
function ownersIn(rows, constituencies, keyOf) {
  let owners;
  async function read() {
    owners = new Map();
    for (const constituency of constituencies.values()) {
      for (const row of await rows.where('constituencyId', '=', constituency.id).execute()) {
        const key = keyOf(row.code ?? row.name);
        owners.set(key, owners.has(key) && owners.get(key) !== constituency ? null : constituency);
      }
    }
  }
  return async (code) => {
    if (!owners) await read();
    return owners.get(keyOf(code));
  };
}

/** Gives `place(values, polygons)`: the constituency that a row names, or its station's, its stored one, or the one around it. */
function districtPlacer(q, { workspace, options, t }, map) {
  const lookUp = constituencyLookup(workspace, options.matchBy, t);
  const ofStation = ownersIn(
    q.selectFrom('stations').select(['code', 'name']),
    workspace.constituencies,
    fold,
  );
  const ofStored = ownersIn(publishedDistricts(q).select('code'), workspace.constituencies, codeKey);
  const largest = (polygons) => polygons.reduce((a, b) => (b[0].length > a[0].length ? b : a));
  const only = workspace.constituencies.size === 1 && [...workspace.constituencies.values()][0];
  return async (values, polygons) => {
    if (values.constituency) return lookUp(values.constituency);
    const constituency =
      (values.station && (await ofStation(values.station))) ||
      (await ofStored(values.code)) ||
      (polygons && map.constituencyAt(pointInside(largest(polygons)))) ||
      only;
    return constituency ? { constituency } : { problem: t('stations:import.districtNowhere') };
  };
}

const clashes = (district, values) =>
  ['name', 'registeredVoters'].some(
    (field) => district[field] != null && values[field] != null && district[field] !== values[field],
  );

/** The file's districts, by constituency and then by code. `mentions` alternates a row and the station that it names. */
export async function gatherDistricts(q, job) {
  const { table, report, t } = job;
  const map = await boundaryMap(q, job.workspace);
  const place = districtPlacer(q, job, map);
  const gathered = new Map();

  function add(constituency, { row, values }, polygons) {
    if (!gathered.has(constituency)) gathered.set(constituency, new Map());
    const key = codeKey(values.code);
    const fresh = {
      row,
      code: values.code,
      name: null,
      registeredVoters: null,
      polygons: null,
      mentions: [],
    };
    const district = gathered.get(constituency).get(key) ?? fresh;
    if (clashes(district, values)) return t('stations:import.districtRepeated', { row: district.row });
    district.name ??= values.name;
    district.registeredVoters ??= values.registeredVoters;
    if (values.station) district.mentions = district.mentions.concat(row, values.station);
    // A district with two stations has its boundary twice; one in two pieces has two boundaries.
    const known = new Set(district.polygons?.map(String));
    if (polygons)
      district.polygons = [
        ...(district.polygons ?? []),
        ...polygons.filter((piece) => !known.size || !known.has(String(piece))),
      ];
    gathered.get(constituency).set(key, district);
    return null;
  }

  for await (const record of table.records) {
    const drawn = record.geometry ? readPolygons(record.geometry, map.extent, t) : {};
    const problems = [...record.problems, drawn.problem].filter(Boolean);
    const isPlaceable = !problems.length || record.values.constituency;
    const found = isPlaceable ? await place(record.values, drawn.polygons) : {};
    const last = found.problem ?? (problems.length ? null : add(found.constituency, record, drawn.polygons));
    if (last) problems.push(last);
    if (problems.length) report.reject(record.row, problems);
  }
  return gathered;
}

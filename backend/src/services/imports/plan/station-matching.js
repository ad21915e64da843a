import { hash } from 'node:crypto';
import { metresBetween } from '@election-platform/contract/geo';
import { plainSpelling } from '@election-platform/contract/text';
import { identityOf, spotOf } from '../../official-data/station-rules.js';

const NEAR_METRES = 2000;

/** Twelve characters that stand for a text, since a million whole ones do not fit in memory. */
export const fingerprint = (text) => hash('sha1', text, 'base64').slice(0, 12);

/** An election's stored stations, a constituency at a time. */
async function* storedStations(q, { constituencies }) {
  const stations = q
    .selectFrom('stations')
    .select(['id', 'constituencyId', 'code', 'name', 'address', 'lat', 'lng']);
  for (const id of constituencies.keys()) yield await stations.where('constituencyId', '=', id).execute();
}

/** What a station is compared by when its identity has changed, as one small text that sorts by `group`. */
const outline = (group, { address, constituencyId, code, lat, lng, id, byBoundary, at }) =>
  JSON.stringify([group, address, constituencyId, code, lat, lng, id, byBoundary, at]);

const printOf = (text) => (text ? fingerprint(plainSpelling(text)) : null);
const outlineByName = (station, at) =>
  outline(printOf(station.name), { ...station, address: printOf(station.address), at });

/** Empties a list of outlines, giving each group's `rows` of the file and its `stored` stations. */
function* groupsIn(outlines) {
  let current;
  outlines.sort();
  while (outlines.length) {
    const [group, address, constituencyId, code, lat, lng, id, byBoundary, at] = JSON.parse(outlines.pop());
    if (current?.group !== group) {
      if (current) yield current;
      current = { group, rows: new Set(), stored: new Set() };
    }
    current[id ? 'stored' : 'rows'].add({ address, constituencyId, code, lat, lng, id, byBoundary, at });
  }
  if (current) yield current;
}

const areLocated = (a, b) => a.lat !== null && b.lat !== null;
const areNear = (a, b) => areLocated(a, b) && metresBetween(a, b) < NEAR_METRES;
const shareAddress = (a, b) => a.address !== null && a.address === b.address;
const areApart = (a, b) =>
  areLocated(a, b) && !areNear(a, b) && a.address && b.address && !shareAddress(a, b);

// Surest first. Each pairs a row with a stored station, where only those two share the key.
const SAME_SPOT = { keyOf: (each) => each.lat !== null && each.constituencyId + spotOf(each) };
const SAME_ADDRESS = { keyOf: (each) => each.address && each.constituencyId + each.address };
const UNDER_ANOTHER_NAME = [
  SAME_SPOT,
  { ...SAME_ADDRESS, fits: (row, stored) => !areLocated(row, stored) || areNear(row, stored) },
];
const UNDER_ONE_NAME = [
  SAME_SPOT,
  SAME_ADDRESS,
  { keyOf: (each) => each.constituencyId, fits: (row, stored) => !areApart(row, stored) },
  // A corrected position can carry a station over a boundary.
  { keyOf: (each) => each.code, fits: (row) => row.byBoundary },
  {
    keyOf: () => true,
    fits: (row, stored) => row.byBoundary && (areNear(row, stored) || shareAddress(row, stored)),
  },
];

function soleByKey(outlines, keyOf) {
  const sole = new Map();
  for (const outline of outlines) {
    const key = keyOf(outline);
    if (key) sole.set(key, sole.has(key) ? null : outline);
  }
  return sole;
}

/** Takes the pairs out of a group, and gives each as the row's place and the station's id. */
function* pairsIn({ rows, stored }, likenesses) {
  for (const { keyOf, fits = () => true } of likenesses) {
    const candidates = soleByKey(stored, keyOf);
    for (const [key, row] of soleByKey(rows, keyOf)) {
      const match = candidates.get(key);
      if (!row || !match || (row.code && match.code && row.code !== match.code) || !fits(row, match))
        continue;
      rows.delete(row);
      stored.delete(match);
      yield [row.at, match.id];
    }
  }
}

/** The rows that no code tells apart from a stored station of their group and constituency. */
function inDoubt({ rows, stored }) {
  const placesOf = (outlines) => new Set(outlines.map(({ constituencyId }) => constituencyId));
  const [any, uncoded] = [placesOf([...stored]), placesOf([...stored].filter(({ code }) => !code))];
  return [...rows].filter((row) => (row.code ? uncoded : any).has(row.constituencyId));
}

/** Pairs namesakes, and gives the outlines of what is left in the file's `places`, grouped by constituency. */
function pairByName(outlines, places, { ids, remarks }) {
  const left = { rows: [], stored: [] };
  for (const namesakes of groupsIn(outlines)) {
    for (const [at, id] of pairsIn(namesakes, UNDER_ONE_NAME)) ids[at] = id;
    for (const { at } of inDoubt(namesakes)) remarks[at] = 'namesakes';
    for (const side of Object.keys(left))
      for (const each of namesakes[side])
        if (places.has(each.constituencyId)) left[side].push(outline(each.constituencyId, each));
  }
  return left;
}

/** One building may hold several stations, so only a file that lists most of them again can rename one. */
function pairByPlace({ rows, stored }, storedCount, { ids, remarks }) {
  const likenesses = stored.length <= storedCount / 2 ? UNDER_ANOTHER_NAME : [];
  for (const neighbours of groupsIn(rows.concat(stored))) {
    for (const [at, id] of pairsIn(neighbours, likenesses)) [ids[at], remarks[at]] = [id, 'renamed'];
    for (const { at } of inDoubt(neighbours)) remarks[at] ??= 'besideUnlisted';
  }
}

/** Finds the stored station that each row of a file means, and gives each to one row at most. */
export async function stationMatcher(q, workspace) {
  const unclaimed = new Map();
  const names = new Set();
  const storedIn = new Map();
  for await (const stations of storedStations(q, workspace)) {
    for (const station of stations) {
      unclaimed.set(fingerprint(identityOf(station)), station.id);
      names.add(printOf(station.name));
    }
    const lacksCodes = stations.some(({ code }) => !code);
    if (stations.length) storedIn.set(stations[0].constituencyId, { count: stations.length, lacksCodes });
  }

  return {
    /** The id of the station with this fingerprint of an identity. */
    claim(identity) {
      const id = unclaimed.get(identity);
      unclaimed.delete(identity);
      return id;
    },
    /** Whether a row that claimed nothing could still mean a stored station. */
    mayBeStored({ name, code, constituencyId }) {
      const here = storedIn.get(constituencyId);
      return (here && (!code || here.lacksCodes)) || (names.size > 0 && names.has(printOf(name)));
    },
    /**
     * Once every row has claimed what it can: the `ids` of the others in their order, and `remarks` on them as keys
     * under `stations:import`. `places` are the file's constituencies, by id.
     */
    async matchLoosely(rows, places) {
      names.clear();
      const outlines = Array.from(rows, outlineByName);
      const found = { ids: outlines.map(() => null), remarks: outlines.map(() => null) };
      for await (const stations of outlines.length ? storedStations(q, workspace) : []) {
        for (const station of stations)
          if (unclaimed.delete(fingerprint(identityOf(station)))) outlines.push(outlineByName(station));
      }
      const storedCount = [...places.keys()].reduce((sum, id) => sum + (storedIn.get(id)?.count ?? 0), 0);
      const left = pairByName(outlines, places, found);
      if (left.rows.length) pairByPlace(left, storedCount, found);
      return found;
    },
  };
}

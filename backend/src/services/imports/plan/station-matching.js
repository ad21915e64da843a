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

/** What a station is compared by when its identity has changed, as one small text that sorts by name. */
const outlineOf = ({ name, address, constituencyId, code, lat, lng, id, byBoundary }, at) =>
  JSON.stringify([
    fingerprint(plainSpelling(name)),
    address ? fingerprint(plainSpelling(address)) : null,
    constituencyId,
    code,
    lat,
    lng,
    id,
    byBoundary,
    at,
  ]);

function* namesakesIn(outlines) {
  let namesakes = [];
  outlines.sort();
  while (outlines.length) {
    const [name, address, constituencyId, code, lat, lng, id, byBoundary, at] = JSON.parse(outlines.pop());
    if (namesakes.length && namesakes[0].name !== name) {
      yield namesakes;
      namesakes = [];
    }
    namesakes.push({ name, address, constituencyId, code, lat, lng, id, byBoundary, at });
  }
  yield namesakes;
}

const areLocated = (a, b) => a.lat !== null && b.lat !== null;
const areNear = (a, b) => areLocated(a, b) && metresBetween(a, b) < NEAR_METRES;
const shareAddress = (a, b) => a.address !== null && a.address === b.address;
const areApart = (a, b) =>
  areLocated(a, b) && !areNear(a, b) && a.address && b.address && !shareAddress(a, b);

// Surest first. Each pairs a row with a stored station of its name, where only those two share the key.
const LIKENESSES = [
  { keyOf: (each) => each.lat !== null && each.constituencyId + spotOf(each) },
  { keyOf: (each) => each.address && each.constituencyId + each.address },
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

function pairNamesakes(rows, stored) {
  for (const { keyOf, fits = () => true } of LIKENESSES) {
    const candidates = soleByKey(stored, keyOf);
    for (const [key, row] of soleByKey(rows, keyOf)) {
      const match = candidates.get(key);
      if (!row || !match || (row.code && match.code && row.code !== match.code) || !fits(row, match))
        continue;
      row.id = match.id;
      rows.delete(row);
      stored.delete(match);
    }
  }
  const placesOf = (outlines) => new Set(outlines.map(({ constituencyId }) => constituencyId));
  const [any, uncoded] = [placesOf([...stored]), placesOf([...stored].filter(({ code }) => !code))];
  for (const row of rows) row.hasNamesake = (row.code ? uncoded : any).has(row.constituencyId);
}

/** Finds the stored station that each row of a file means, and gives each to one row at most. */
export async function stationMatcher(q, workspace) {
  const unclaimed = new Map();
  const names = new Set();
  for await (const stations of storedStations(q, workspace)) {
    for (const station of stations) {
      unclaimed.set(fingerprint(identityOf(station)), station.id);
      names.add(fingerprint(plainSpelling(station.name)));
    }
  }

  return {
    /** The id of the station with this fingerprint of an identity. */
    claim(identity) {
      const id = unclaimed.get(identity);
      unclaimed.delete(identity);
      return id;
    },
    knowsName: (name) => names.size > 0 && names.has(fingerprint(plainSpelling(name))),
    /** Once every row has claimed what it can: the `ids` of the others in their order, and the places of those left beside a namesake. */
    async matchLoosely(rows) {
      names.clear();
      const outlines = Array.from(rows, outlineOf);
      const found = { ids: Array.from(outlines, () => null), besideNamesake: new Set() };
      for await (const stations of outlines.length ? storedStations(q, workspace) : []) {
        for (const station of stations)
          if (unclaimed.delete(fingerprint(identityOf(station)))) outlines.push(outlineOf(station));
      }
      for (const namesakes of namesakesIn(outlines)) {
        const inFile = namesakes.filter(({ id }) => !id);
        pairNamesakes(new Set(inFile), new Set(namesakes.filter(({ id }) => id)));
        for (const { at, id, hasNamesake } of inFile) {
          found.ids[at] = id;
          if (hasNamesake) found.besideNamesake.add(at);
        }
      }
      return found;
    },
  };
}

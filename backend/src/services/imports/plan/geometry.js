import { bbox } from '@turf/bbox';
import { errors } from '@election-platform/contract/errors';
import { extentOf, isOnEarth, positionFault } from '@election-platform/contract/geo';

const NOT_A_BOUNDARY = 'stations:import.notABoundary';
const UNCUT = 'stations:import.uncut';

const isPoint = (point) => Array.isArray(point) && Number.isFinite(point[0]) && Number.isFinite(point[1]);
const isListOf = (test, least) => (list) => Array.isArray(list) && list.length >= least && list.every(test);
const arePolygons = isListOf(isListOf(isListOf(isPoint, 3), 1), 1);

// An edge along the map's border, as round a pole, may run the whole way.
const leaps = ([lng], at, ring) => at > 0 && Math.abs(lng - ring[at - 1][0]) % 360 > 180;

function positionProblem(lng, lat, extent) {
  const fault = positionFault(lng, lat, extent);
  return fault && errors[fault].key;
}

function polygonsIn(geometry) {
  if (geometry?.type === 'GeometryCollection') return [geometry.geometries].flat().flatMap(polygonsIn);
  if (geometry?.type === 'Polygon') return [geometry.coordinates];
  return geometry?.type === 'MultiPolygon' ? geometry.coordinates : [];
}

function closedRing(ring) {
  const flat = ring.map((point) => (point.length > 2 ? point.slice(0, 2) : point));
  return String(flat[0]) === String(flat.at(-1)) ? flat : [...flat, flat[0]];
}

function checkedPolygons(geometry, extent) {
  const found = polygonsIn(geometry);
  if (!arePolygons(found)) return { problem: NOT_A_BOUNDARY };
  const polygons = found.map((rings) => rings.map(closedRing));
  if (polygons.flat().some((ring) => ring.length < 4)) return { problem: NOT_A_BOUNDARY };
  const [west, south, east, north] = bbox({ type: 'MultiPolygon', coordinates: polygons });
  const runsPast = isOnEarth(west, south) && !isOnEarth(east, 0) && isOnEarth(east - 360, north);
  if (runsPast) return { problem: UNCUT };
  const problem = positionProblem(west, south, extent) ?? positionProblem(east, north, extent);
  return { polygons, problem: problem ?? (polygons.flat().some((ring) => ring.some(leaps)) ? UNCUT : null) };
}

// A country's polygons fit in memory as text, but not as lists of points. `key` recognises a repeated one.
export function packPolygon(rings) {
  const [west, south, east, north] = bbox({ type: 'Polygon', coordinates: rings });
  const key = `${rings[0].length} ${rings[0].slice(0, 4)}`;
  return { key, text: JSON.stringify(rings), box: { west, south, east, north } };
}

/** A feature's geometry as `{ polygons }` for `boundaryOf`, with closed, flat rings, or its `problem`. */
export function readPolygons(geometry, extent, t) {
  const { polygons, problem } = checkedPolygons(geometry, extent);
  return { polygons, problem: problem && t(problem) };
}

export const boundaryOf = (polygons) => boundaryOfPacked(polygons.map(packPolygon));

export function boundaryOfPacked(polygons) {
  const texts = polygons.map(({ text }) => text).join();
  const [type, coordinates] = polygons.length === 1 ? ['Polygon', texts] : ['MultiPolygon', `[${texts}]`];
  return {
    geometry: `{"type":"${type}","coordinates":${coordinates}}`,
    ...extentOf(polygons.map(({ box }) => box)),
  };
}

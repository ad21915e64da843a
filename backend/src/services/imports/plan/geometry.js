import { bbox } from '@turf/bbox';

export const SWAPPED = 'Latitude and longitude seem to be swapped.';
const PROJECTED =
  'These are projected coordinates, such as metres. Export the file as WGS 84 (EPSG:4326) degrees.';
const NOT_A_BOUNDARY =
  'A boundary must be a Polygon or MultiPolygon, with at least three corners in each ring and numbers for each corner.';
const UNCUT =
  'This boundary crosses the 180th meridian. Export it cut in two there, as GeoJSON (RFC 7946) asks, with longitudes from −180 to 180.';
const MARGIN_DEGREES = 0.5;

const isPoint = (point) => Array.isArray(point) && Number.isFinite(point[0]) && Number.isFinite(point[1]);
const isListOf = (test, least) => (list) => Array.isArray(list) && list.length >= least && list.every(test);
const arePolygons = isListOf(isListOf(isListOf(isPoint, 3), 1), 1);
const isOnEarth = (lng, lat) => Math.abs(lng) <= 180.001 && Math.abs(lat) <= 90;

// An edge along the map's border, as round a pole, may run the whole way.
const leaps = ([lng], at, ring) => at > 0 && Math.abs(lng - ring[at - 1][0]) % 360 > 180;

export function holds({ west, south, east, north }, lng, lat, margin = 0) {
  return lng >= west - margin && lng <= east + margin && lat >= south - margin && lat <= north + margin;
}

/** The box around some boundaries, or undefined for none. */
export function extentOf([first, ...boundaries]) {
  const widen = (box, { west, south, east, north }) => ({
    west: Math.min(box.west, west),
    south: Math.min(box.south, south),
    east: Math.max(box.east, east),
    north: Math.max(box.north, north),
  });
  return boundaries.reduce(widen, first);
}

/** What is wrong with a position, if anything. `extent` is where the election is known to be. */
export function positionProblem(lng, lat, extent) {
  if (!isOnEarth(lng, lat)) return isOnEarth(lat, lng) ? SWAPPED : PROJECTED;
  return extent && !holds(extent, lng, lat, MARGIN_DEGREES) && holds(extent, lat, lng, MARGIN_DEGREES)
    ? SWAPPED
    : null;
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

/** A feature's geometry as `{ polygons }` with closed, flat rings, or its `problem`. */
export function readPolygons(geometry, extent) {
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

export function boundaryOf(polygons) {
  const shape =
    polygons.length === 1
      ? { type: 'Polygon', coordinates: polygons[0] }
      : { type: 'MultiPolygon', coordinates: polygons };
  const [west, south, east, north] = bbox(shape);
  return { geometry: JSON.stringify(shape), west, south, east, north };
}

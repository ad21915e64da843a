import { originalOf } from './translation-rules.js';
const EARTH_RADIUS_METRES = 6_371_009;
const MARGIN_DEGREES = 0.5;
const radians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two `{ lat, lng }` positions. */
export function metresBetween(from, to) {
  const half = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const chord =
    half(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * half(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(chord)));
}

const boxAround = (points) =>
  points.reduce(
    ([west, south, east, north], [lng, lat]) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

/**
 * The narrowest `[west, south, east, north]` around `[lng, lat]` points, or null for none. As in GeoJSON, a box that
 * crosses the 180th meridian has its west greater than its east.
 */
export function boundsAround(points) {
  if (!points.length) return null;
  const box = boxAround(points);
  if (box[2] - box[0] <= 180) return box;
  const [west, south, east, north] = boxAround(points.map(([lng, lat]) => [lng < 0 ? lng + 360 : lng, lat]));
  return east - west < box[2] - box[0] ? [west, south, east - 360, north] : box;
}

export const isOnEarth = (lng, lat) => Math.abs(lng) <= 180.001 && Math.abs(lat) <= 90;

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

/** The code of what is wrong with a position, if anything. `extent` is where the election is known to be. */
export function positionFault(lng, lat, extent) {
  if (!isOnEarth(lng, lat)) return isOnEarth(lat, lng) ? 'position_swapped' : 'position_projected';
  const isSwapped =
    extent && !holds(extent, lng, lat, MARGIN_DEGREES) && holds(extent, lat, lng, MARGIN_DEGREES);
  return isSwapped ? 'position_swapped' : null;
}

/** A page that shows a place by its position, or else its address. It is null for a place with neither. */
export function webMapUrl(place) {
  const { lat, lng, address } = originalOf(place);
  if (lat != null) return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
  return address ? `https://www.openstreetmap.org/search?query=${encodeURIComponent(address)}` : null;
}

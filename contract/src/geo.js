const EARTH_RADIUS_METRES = 6_371_009;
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

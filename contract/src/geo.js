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

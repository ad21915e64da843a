// The world is a Web Mercator square from 0 to 1. A view is its centre and how many points wide that square is drawn.
const TILE = 256;
const MARGIN = 24;
const FARTHEST = TILE;
const CLOSEST = TILE * 2 ** 19;
const CLOSEST_FIT = TILE * 2 ** 15;
const WORLD = [-180, -60, 180, 75];

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

export const worldX = (lng) => lng / 360 + 0.5;
export const worldY = (lat) =>
  0.5 - Math.atanh(Math.sin((clamp(lat, -85, 85) * Math.PI) / 180)) / (2 * Math.PI);
const lngOf = (x) => (x - 0.5) * 360;
const latOf = (y) => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;

/** The world repeats sideways. This is how many times round to move `x`, to be nearest to `centre`. */
export const turnsTo = (centre, x) => Math.round(centre - x);

export const zoomOf = ({ scale }) => Math.log2(scale / TILE);
export const viewAt = ({ lng, lat }, zoom) => ({ x: worldX(lng), y: worldY(lat), scale: TILE * 2 ** zoom });

export const positionOf = ({ x, y }) => ({ lat: latOf(y), lng: lngOf(x + turnsTo(0.5, x)) });

export function boundsOfPoints(points) {
  if (!points.length) return null;
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    if (x < box[0]) box[0] = x;
    if (y < box[1]) box[1] = y;
    if (x > box[2]) box[2] = x;
    if (y > box[3]) box[3] = y;
  }
  return box;
}

export function fitView(bounds, size) {
  const [west, south, east, north] = bounds ?? WORLD;
  const [left, right, top, bottom] = [
    worldX(west),
    worldX(east < west ? east + 360 : east),
    worldY(north),
    worldY(south),
  ];
  const scale = Math.min(
    (size.width - 2 * MARGIN) / (right - left),
    (size.height - 2 * MARGIN) / (bottom - top),
  );
  return { x: (left + right) / 2, y: (top + bottom) / 2, scale: clamp(scale, FARTHEST, CLOSEST_FIT) };
}

export const toWorld = (view, size, point) => ({
  x: view.x + (point.x - size.width / 2) / view.scale,
  y: view.y + (point.y - size.height / 2) / view.scale,
});

export const toScreen = (view, size, { lng, lat }) => ({
  x: (worldX(lng) + turnsTo(view.x, worldX(lng)) - view.x) * view.scale + size.width / 2,
  y: (worldY(lat) - view.y) * view.scale + size.height / 2,
});

export function boundsOfView(view, size) {
  const topLeft = toWorld(view, size, { x: 0, y: 0 });
  const bottomRight = toWorld(view, size, { x: size.width, y: size.height });
  return [lngOf(topLeft.x), latOf(bottomRight.y), lngOf(bottomRight.x), latOf(topLeft.y)];
}

export const panned = ({ x, y, scale }, dx, dy) => ({
  x: clamp(x - dx / scale, -0.5, 1.5),
  y: clamp(y - dy / scale, 0, 1),
  scale,
});

/** Zooms so that the ground under `focus`, a point on the screen, stays under it. */
export function zoomed(view, size, factor, focus = { x: size.width / 2, y: size.height / 2 }) {
  const scale = clamp(view.scale * factor, FARTHEST, CLOSEST);
  const ground = toWorld(view, size, focus);
  const shrink = view.scale / scale;
  return { x: ground.x + (view.x - ground.x) * shrink, y: ground.y + (view.y - ground.y) * shrink, scale };
}

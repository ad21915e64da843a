import { boundsOfPoints, toWorld, turnsTo, worldX, worldY } from './camera';

const LABEL = { characterWidth: 6.4, height: 18, most: 30, levels: [0.5, 0.65, 0.35, 0.8, 0.2] };
const PIN_ROOM = 30;
const projected = new WeakMap();

const boxSize = ([left, top, right, bottom]) => (right - left) * (bottom - top);

/** A geometry's rings in world coordinates, largest first. They are filled even-odd, so their winding is of no matter. */
function ringsOf(geometry) {
  if (!projected.has(geometry)) {
    const rings = (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()).map(
      (ring) => {
        const points = ring.map(([lng, lat]) => [worldX(lng), worldY(lat)]);
        return { points, box: boundsOfPoints(points) };
      },
    );
    projected.set(
      geometry,
      rings.sort((a, b) => boxSize(b.box) - boxSize(a.box)),
    );
  }
  return projected.get(geometry);
}

/** Where a level line at `y` crosses a ring. */
function crossings({ points, box }, y) {
  const xs = [];
  if (y < box[1] || y > box[3]) return xs;
  for (let index = 1; index < points.length; index++) {
    const [[x1, y1], [x2, y2]] = [points[index - 1], points[index]];
    if (y1 > y !== y2 > y) xs.push(x1 + ((y - y1) / (y2 - y1)) * (x2 - x1));
  }
  return xs;
}

export function holds(geometry, { x: anywhere, y }) {
  const x = anywhere + turnsTo(0.5, anywhere);
  return (
    ringsOf(geometry)
      .flatMap((ring) => crossings(ring, y))
      .filter((crossing) => crossing < x).length %
      2 ===
    1
  );
}

/** The topmost area at a point of the world. */
export const areaAt = ({ selectedArea, areas }, point) =>
  [selectedArea, ...areas].find((area) => area && holds(area.geometry, point));

export function frameOf(view, size) {
  const { x: left, y: top } = toWorld(view, size, { x: 0, y: 0 });
  return {
    left,
    top,
    right: left + size.width / view.scale,
    bottom: top + size.height / view.scale,
    scale: view.scale,
  };
}

/** The frame moved round the world to a ring, which may lie across the 180th meridian from it. */
function frameAt({ box }, frame) {
  const turns = turnsTo((box[0] + box[2]) / 2, (frame.left + frame.right) / 2);
  return turns ? { ...frame, left: frame.left + turns, right: frame.right + turns } : frame;
}

const isSeen = ({ box }, frame) =>
  box[2] > frame.left && box[0] < frame.right && box[3] > frame.top && box[1] < frame.bottom;

/** Paths are in whole steps of this many points, since whole numbers are much quicker to write and to parse. */
export const PATH_STEP = 0.5;

/** SVG path data for the rings in the frame, without the points that fall within a step of the one before. */
export function pathOf(geometry, shown) {
  const scale = shown.scale / PATH_STEP;
  let path = '';
  for (const ring of ringsOf(geometry)) {
    const frame = frameAt(ring, shown);
    if (!isSeen(ring, frame)) continue;
    const moves = [];
    let [lastX, lastY] = [0, 0];
    for (const point of ring.points) {
      const x = Math.round((point[0] - frame.left) * scale);
      const y = Math.round((point[1] - frame.top) * scale);
      if (moves.length && Math.abs(x - lastX) <= 1 && Math.abs(y - lastY) <= 1) continue;
      moves.push(x - lastX, y - lastY);
      lastX = x;
      lastY = y;
    }
    const [x, y, ...rest] = moves;
    if (rest.length) path += `M${x} ${y}l${rest.join(' ')}z`;
  }
  return path;
}

/** The middle of the widest stretch across an area, at a `level` from 0 to 1 down what is seen of it, if its label fits. */
function placeLabel({ id, geometry, label }, shown, level) {
  const rings = ringsOf(geometry);
  const width = label.length * LABEL.characterWidth;
  const frame = rings.length && frameAt(rings[0], shown);
  if (!frame || !isSeen(rings[0], frame)) return null;
  const [left, top, right, bottom] = rings[0].box;
  if ((right - left) * frame.scale < width) return null;

  const y = Math.max(top, frame.top) * (1 - level) + Math.min(bottom, frame.bottom) * level;
  const xs = rings.flatMap((ring) => crossings(ring, y)).sort((a, b) => a - b);
  let widest = { span: 0 };
  for (let index = 0; index < xs.length; index += 2) {
    const [from, to] = [Math.max(xs[index], frame.left), Math.min(xs[index + 1], frame.right)];
    if (to - from > widest.span) widest = { span: to - from, x: (from + to) / 2 };
  }
  if (widest.span * frame.scale < width * 0.8) return null;
  return {
    id,
    label,
    width,
    height: LABEL.height,
    x: (widest.x - frame.left) * frame.scale,
    y: (y - frame.top) * frame.scale,
  };
}

const overlap = (a, b) =>
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 && Math.abs(a.x - b.x) < (a.width + b.width) / 2;

/** Labels that are clear of each other and of `pins`, which are points on the screen. */
export function labelsOf(areas, frame, pins) {
  const placed = [];
  const taken = pins.map((pin) => ({ ...pin, width: PIN_ROOM, height: PIN_ROOM }));
  for (const area of areas) {
    if (!area.label || placed.length === LABEL.most || placed.some(({ id }) => id === area.id)) continue;
    for (const level of LABEL.levels) {
      const label = placeLabel(area, frame, level);
      if (!label || taken.some((other) => overlap(other, label))) continue;
      placed.push(label);
      taken.push(label);
      break;
    }
  }
  return placed;
}

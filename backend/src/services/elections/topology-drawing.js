import { bbox } from '@turf/bbox';
import { quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { filter, filterWeight, presimplify, simplify } from 'topojson-simplify';
import { openReader } from '../../db/database.js';
import { eachBoundary } from './each-boundary.js';

const MOST_INNER_POINTS = 18_000;
const GRID = 40_000;
// Finding shared borders takes a few hundred bytes a point.
const MOST_POINTS_HELD = 700_000;
const FINEST_STEP_DEGREES = 2 ** -16;

/**
 * One threshold for a whole country would flatten its city seats to spare its deserts. So a point's weight is
 * taken relative to the smallest constituency that its border touches.
 */
function weighByNeighbours({ arcs, objects }, geometries) {
  const smallest = arcs.map(() => Infinity);
  objects.areas.geometries.forEach((shape, index) => {
    const [west, south, east, north] = bbox(geometries[index]);
    for (const signed of shape.arcs.flat(2)) {
      const arc = signed < 0 ? ~signed : signed;
      smallest[arc] = Math.min(smallest[arc], (east - west) * (north - south) || 1);
    }
  });
  arcs.forEach((points, arc) => points.forEach((point) => (point[2] /= smallest[arc] ** 0.75)));
}

/** The polygons of a boundary, with each ring as a flat run of numbers, which takes a fifth of the room. */
function packed(text) {
  const { type, coordinates } = JSON.parse(text);
  const packRing = (ring) => new Float64Array(ring.length * 2).map((_, at) => ring[at >> 1][at & 1]);
  return (type === 'Polygon' ? [coordinates] : coordinates).map((rings) => rings.map(packRing));
}

/** Visits a ring's points once they are moved to a grid, less repeats. Neighbours keep one border that way. */
function onGrid(ring, step, visit) {
  const snap = (degrees) => (step ? Math.round(degrees / step) * step : degrees);
  for (let at = 0, x, y; at < ring.length; at += 2) {
    if (snap(ring[at]) !== x || snap(ring[at + 1]) !== y)
      visit((x = snap(ring[at])), (y = snap(ring[at + 1])));
  }
}

function finestStep(rings) {
  for (let step = 0; ; step = step * 2 || FINEST_STEP_DEGREES) {
    let points = -rings.length;
    for (const ring of rings) onGrid(ring, step, () => points++);
    if (points <= MOST_POINTS_HELD) return step;
  }
}

function unpacked(polygons, step) {
  function pointsOf(ring) {
    const points = [];
    onGrid(ring, step, (x, y) => points.push([x, y]));
    return points;
  }
  const isRing = ({ length }) => length > 3;
  const coordinates = polygons
    .map((rings) => rings.map(pointsOf))
    .filter(([outer]) => isRing(outer))
    .map((rings) => rings.filter(isRing));
  // A constituency smaller than the grid gets a finer one.
  const isLost = !coordinates.length && step > FINEST_STEP_DEGREES;
  return isLost ? unpacked(polygons, step / 4) : { type: 'MultiPolygon', coordinates };
}

async function loadGeometries(config, ids) {
  const boundaries = [];
  const db = await openReader(config);
  try {
    for await (const text of eachBoundary(db.read, ids)) boundaries.push(packed(text));
  } finally {
    await db.close();
  }
  const step = finestStep(boundaries.flat(2));
  return boundaries.map((polygons) => unpacked(polygons, step));
}

/** Runs in a worker, and yields these constituencies' boundaries as the text of one small TopoJSON map. */
export async function* drawTopology({ config, ids }) {
  const geometries = await loadGeometries(config, ids);
  const weighed = presimplify(topology({ areas: { type: 'GeometryCollection', geometries } }));
  weighByNeighbours(weighed, geometries);

  // The library's own quantile takes several times as long as a typed array's sort.
  const weights = new Float64Array(
    weighed.arcs.flatMap((points) => points.slice(1, -1).map((point) => point[2])),
  );
  const simplified = simplify(weighed, weights.sort().at(-MOST_INNER_POINTS) ?? 0);
  yield JSON.stringify(quantize(filter(simplified, filterWeight(simplified)), GRID));
}

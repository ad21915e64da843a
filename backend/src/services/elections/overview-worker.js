import { parentPort, workerData } from 'node:worker_threads';
import { bbox } from '@turf/bbox';
import { quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { filter, filterWeight, presimplify, simplify } from 'topojson-simplify';

const MOST_INNER_POINTS = 18_000;
const GRID = 40_000;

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

const geometries = workerData.map((text) => JSON.parse(text));
const weighed = presimplify(topology({ areas: { type: 'GeometryCollection', geometries } }));
weighByNeighbours(weighed, geometries);

// The library's own quantile takes several times as long as a typed array's sort.
const weights = new Float64Array(
  weighed.arcs.flatMap((points) => points.slice(1, -1).map((point) => point[2])),
);
const simplified = simplify(weighed, weights.sort().at(-MOST_INNER_POINTS) ?? 0);
parentPort.postMessage(JSON.stringify(quantize(filter(simplified, filterWeight(simplified)), GRID)));

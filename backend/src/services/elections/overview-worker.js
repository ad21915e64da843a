import { parentPort, workerData } from 'node:worker_threads';
import { bbox } from '@turf/bbox';
import { quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { filter, filterWeight, presimplify, quantile, simplify } from 'topojson-simplify';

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

const innerPoints = weighed.arcs.reduce((count, points) => count + points.length - 2, 0);
const threshold = innerPoints > MOST_INNER_POINTS ? quantile(weighed, MOST_INNER_POINTS / innerPoints) : 0;
const simplified = simplify(weighed, threshold);
parentPort.postMessage(quantize(filter(simplified, filterWeight(simplified)), GRID));

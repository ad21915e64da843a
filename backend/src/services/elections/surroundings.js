import { locateConstituency } from './boundaries.js';
import { listNearestStations } from './stations.js';

const NEAREST = 20;

export async function lookAround(ctx, visitor, point) {
  const { constituency } = await locateConstituency(ctx, visitor, point);
  const { items } = await listNearestStations(ctx, visitor, { ...point, limit: NEAREST });
  return { constituency, stations: items };
}

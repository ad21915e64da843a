import { boundsAround } from '@election-platform/contract/geo';
import { openScope } from '../polling/scope.js';
import { boardOf, narrowBoard } from './states.js';

const MOST_PINS = 1500;
const GRID = 36;
const MOST_PRESSING = ['disputed', 'problem', 'empty', 'awaited', 'arrived', 'counted'];

/** One pin a cell, which stands at its most pressing station. */
function mergeOnGrid(pins) {
  const [west, south, east, north] = boundsAround(pins.map(({ lng, lat }) => [lng, lat]));
  const cell = Math.max((east - west + 360) % 360, north - south) / GRID || 1;
  const cells = new Map();
  for (const pin of pins) {
    const key = Math.round((pin.lng - west) / cell) * 1000 + Math.round((pin.lat - south) / cell);
    const other = cells.get(key);
    const shown =
      other && MOST_PRESSING.indexOf(other.state) <= MOST_PRESSING.indexOf(pin.state) ? other : pin;
    shown.count = (other?.count ?? 0) + 1;
    cells.set(key, shown);
  }
  return [...cells.values()];
}

export async function getBoardPins(ctx, user, { west, south, east, north, ...input }) {
  const scope = await openScope(ctx, user, input);
  const { stations, stateOf } = await narrowBoard(ctx, scope, await boardOf(ctx, scope, input), input);
  const pins = stations
    .filter(({ lat, lng }) => lat !== null && lat >= south && lat <= north && lng >= west && lng <= east)
    .map((station) => ({
      id: station.id,
      name: station.name,
      lat: station.lat,
      lng: station.lng,
      state: stateOf(station),
      count: 1,
    }));
  const merged = pins.length > MOST_PINS;
  return { merged, pins: merged ? mergeOnGrid(pins) : pins };
}

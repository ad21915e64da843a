import { DAY } from '@election-platform/contract/limits';
import { STATION_FIELDS, WorkStation } from '@election-platform/contract/polling-records';
import { fold } from '@election-platform/contract/text';
import { chunksOf, findRow, groupBy, newId } from '../../db/rows.js';
import { found } from '../../platform/refusal.js';
import { publishedDistricts } from '../districts/published.js';
import { constituenciesOf } from '../elections/queries.js';
import { sliceStations } from './slices.js';

const COLUMNS = [...STATION_FIELDS, 'sortName'];
const SHOWN = Object.keys(WorkStation.shape);
const CONSTITUENCIES_PER_READ = 50;
const BYTES_PER_STATION = 250;

/** A district's voters may use any of its stations, so those that share one know only the most that could come. */
function addVoters(stations, districts) {
  const served = districts.flatMap(({ registeredVoters, stationIds }) =>
    JSON.parse(stationIds).map((id, _, all) => ({ id, registeredVoters, sharedBy: all.length })),
  );
  const districtsOf = groupBy(served, 'id');
  for (const station of stations) {
    const own = districtsOf.get(station.id) ?? [];
    const isKnown = own.length > 0 && own.every(({ registeredVoters }) => registeredVoters !== null);
    station.mostVoters = isKnown ? own.reduce((sum, each) => sum + each.registeredVoters, 0) : null;
    station.registeredVoters = own.every(({ sharedBy }) => sharedBy === 1) ? station.mostVoters : null;
    station.size = own.reduce((sum, each) => sum + each.registeredVoters / each.sharedBy, 0);
  }
  return stations;
}

const largestFirst = (a, b) =>
  b.size - a.size ||
  b.booths - a.booths ||
  ((a.sortName === b.sortName ? a.id < b.id : a.sortName < b.sortName) ? -1 : 1);

async function buildDirectory(q, electionId) {
  const places = await constituenciesOf(q, electionId).select('id').execute();
  const parts = [];
  for (const ids of chunksOf(
    places.map(({ id }) => id),
    CONSTITUENCIES_PER_READ,
  )) {
    const within = (query) => query.where('constituencyId', 'in', ids).execute();
    const districts = await within(publishedDistricts(q).select(['registeredVoters', 'stationIds']));
    parts.push(addVoters(await within(q.selectFrom('stations').select(COLUMNS)), districts));
  }
  // Copied in their new order, a board walks through them far faster than through the driver's rows.
  const stations = parts
    .flat()
    .sort(largestFirst)
    .map((station, rank) => ({ rank, slice: 0, slot: 0, electionId, ...station }));
  const byId = new Map(stations.map((station) => [station.id, station]));
  return {
    id: newId(),
    stations,
    byId,
    slices: sliceStations(byId),
    byPlace: groupBy(stations, 'constituencyId'),
  };
}

/** An election's `stations`, largest first and each with its `rank`, also `byId` and `byPlace` (their constituency). */
export function directoryOf({ db, cache }, electionId) {
  const size = ({ stations }) => 500 + stations.length * BYTES_PER_STATION;
  const kept = { tag: ['official', 'stations'], lifetime: 30 * DAY, size };
  return cache.get(`station directory:${electionId}`, kept, () => buildDirectory(db.aside, electionId));
}

export async function requireStation(ctx, stationId) {
  const { electionId } = found(await findRow(ctx.db.read, 'stations', stationId));
  return found((await directoryOf(ctx, electionId)).byId.get(stationId));
}

export const viewOfWorkStation = (station) => Object.fromEntries(SHOWN.map((name) => [name, station[name]]));

/** Gives a test of whether a station's name, code or address holds every word of `text`. */
export function holdingWords(text) {
  const words = (text ?? '')
    .split(/\s+/, 8)
    .filter(Boolean)
    .map((word) => [fold(word), word.toLowerCase()]);
  return ({ sortName, code, address }) =>
    words.every(
      ([folded, lower]) =>
        sortName.includes(folded) || `${code ?? ''} ${address ?? ''}`.toLowerCase().includes(lower),
    );
}

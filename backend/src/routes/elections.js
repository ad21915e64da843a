export { getBoundary, locateConstituency } from '../services/elections/boundaries.js';
export { downloadBoundaries, downloadResults, downloadStations } from '../services/elections/downloads.js';
export { getElection, listConstituencies, listElections } from '../services/elections/elections.js';
export { getMapStart } from '../services/elections/map-start.js';
export { getOverview } from '../services/elections/overview.js';
export { getResults } from '../services/elections/results.js';
export {
  getStation,
  getStationPins,
  listNearestStations,
  listStations,
} from '../services/elections/stations.js';
export { lookAround } from '../services/elections/surroundings.js';

export { getStationResults } from '../services/elections/station-results.js';

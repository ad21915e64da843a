export { getElectionSetup } from '../services/admin/election-setup.js';
export { saveBallot } from '../services/official-data/ballot-editing.js';
export { getContest } from '../services/official-data/contest-view.js';
export {
  addConstituency,
  copyConstituencies,
  updateConstituency,
} from '../services/official-data/contests.js';
export { deleteDistrict, deleteDistricts } from '../services/official-data/districts.js';
export { createElection, updateElection } from '../services/official-data/elections.js';
export { linkElections, redrawAreas } from '../services/official-data/linking.js';
export { deleteConstituency, deleteElection } from '../services/official-data/removal.js';
export { addStation, deleteStation, updateStation } from '../services/official-data/stations.js';

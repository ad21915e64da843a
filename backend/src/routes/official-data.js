export { getElectionSetup } from '../services/admin/election-setup.js';
export {
  addConstituency,
  copyConstituencies,
  getContest,
  saveBallot,
  updateConstituency,
} from '../services/official-data/contests.js';
export { createElection, updateElection } from '../services/official-data/elections.js';
export { linkElections, redrawAreas } from '../services/official-data/linking.js';
export { deleteConstituency, deleteElection } from '../services/official-data/removal.js';
export { addStation, deleteStation, updateStation } from '../services/official-data/stations.js';

export { createElection } from '../services/official-data/elections.js';

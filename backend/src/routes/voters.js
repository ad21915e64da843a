export { addVoter, deleteVoter, listVoters, updateVoter } from '../services/voters/entries.js';
export { importVoters } from '../services/voters/import.js';

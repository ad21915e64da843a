export { deleteVoters, updateVoters } from '../services/voters/bulk.js';
export { addVoter, deleteVoter, updateVoter } from '../services/voters/entries.js';
export { importVoters } from '../services/voters/import.js';
export { exportVoters, listVoters } from '../services/voters/lists.js';
export { listVoterAccess, setVoterAccess } from '../services/voters/sharing.js';
export { countVoters, listVoterGroups } from '../services/voters/totals.js';

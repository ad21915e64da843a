export {
  addCandidacy,
  createProfile,
  endCandidacy,
  saveMyProfile,
  updateProfile,
} from '../services/profiles/editing.js';
export { createParty, getParty, listParties, updateParty } from '../services/profiles/parties.js';
export { compareCandidates, getMyProfile, getProfile, listProfiles } from '../services/profiles/reading.js';
export { deleteParty, deleteProfile } from '../services/profiles/removal.js';

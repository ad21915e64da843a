export { mergeParty, previewPartyMerge } from '../services/merges/parties.js';
export { mergeProfile, previewProfileMerge } from '../services/merges/profiles.js';

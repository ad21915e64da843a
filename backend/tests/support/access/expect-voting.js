import { onNew, REASON } from './makers.js';
import { ACTIVE, ADMIN, EVERYONE, SIGNED_IN } from './readers.js';

export const expected = {
  getMyStation: [EVERYONE, { district: 'AA' }],
  locateMyStation: [EVERYONE, { lat: 0.5, lng: 0.5 }],
  getLiveResults: [EVERYONE],
  downloadStationResults: [EVERYONE],
  listFollowedRaces: [SIGNED_IN],
  followRace: [ACTIVE, onNew('constituency')],
  unfollowRace: [SIGNED_IN],
  listDistricts: [EVERYONE, { q: 'Mill' }],
  deleteDistrict: [ADMIN, onNew('constituency', { code: 'AA' })],
  deleteDistricts: [ADMIN, onNew('election', REASON)],
};

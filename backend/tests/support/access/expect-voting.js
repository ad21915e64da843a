import { EVERYONE } from './readers.js';

export const expected = {
  getMyStation: [EVERYONE, { district: 'AA' }],
  locateMyStation: [EVERYONE, { lat: 0.5, lng: 0.5 }],
  listDistricts: [EVERYONE, { q: 'Mill' }],
};

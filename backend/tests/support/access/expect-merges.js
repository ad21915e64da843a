import { REASON, unique } from './makers.js';
import { ADMIN } from './readers.js';

async function twoParties({ cast }) {
  const party = async () => (await cast.admin.createParty({ name: `Party ${unique()}` })).id;
  return { partyId: await party(), intoId: await party(), ...REASON };
}

const twoProfiles = async ({ make }) => ({
  ...(await make.profile()),
  intoId: (await make.profile()).profileId,
  ...REASON,
});

export const expected = {
  previewPartyMerge: [ADMIN, twoParties],
  mergeParty: [ADMIN, twoParties],
  previewProfileMerge: [ADMIN, twoProfiles],
  mergeProfile: [ADMIN, twoProfiles],
};

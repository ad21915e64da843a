import { pageOf } from '../../platform/paging.js';
import { found } from '../../platform/refusal.js';
import { matchingNames } from '../../platform/search.js';
import { findOrSuccessor } from '../../platform/successors.js';
import { constituencyRow } from '../elections/views.js';
import { profileRows, summaryOf, viewOfProfile, viewsOfProfiles } from './views.js';

export function listProfiles({ db }, _visitor, { q, partyId, ...input }) {
  const listed = profileRows(db.read)
    .where('hiddenAt', 'is', null)
    .$if(Boolean(partyId), (query) => query.where('partyId', '=', partyId));
  return pageOf(
    matchingNames(listed, 'profile', 'profiles', q),
    input,
    { by: ['profiles.sortName', 'profiles.id'], direction: 'asc' },
    (rows) => rows.map(summaryOf),
  );
}

export const getProfile = async ({ db }, user, { profileId }) =>
  found(await findOrSuccessor(db.read, profileId, (id) => viewOfProfile(db.read, 'id', id, user)));

export const getMyProfile = async ({ db }, user) => ({
  profile: (await viewOfProfile(db.read, 'userId', user.id, user)) ?? null,
});

export async function compareCandidates({ db }, _user, { constituencyId }) {
  const { name } = await constituencyRow(db.read, constituencyId);
  const onBallot = db.read
    .selectFrom('results')
    .select('candidateProfileId')
    .where('constituencyId', '=', constituencyId);
  const rows = await profileRows(db.read)
    .where('profiles.id', 'in', onBallot)
    .orderBy('profiles.sortName')
    .execute();
  return { constituencyName: name, items: await viewsOfProfiles(db.read, rows, null) };
}

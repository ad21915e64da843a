import { lockRow } from '../../db/rows.js';
import { found, refuse } from '../../platform/refusal.js';

/** Refuses a claim that could not be approved. It locks the profile, so that only one of two claims can be. */
export async function checkClaim(tx, userId, profileId) {
  const profile = found(await lockRow(tx, 'profiles', profileId));
  if (profile.userId) refuse('profile_already_claimed');
  const own = await tx.selectFrom('profiles').select('id').where('userId', '=', userId).executeTakeFirst();
  if (own) refuse('second_profile');
}

export async function claimProfile(tx, userId, profileId) {
  await checkClaim(tx, userId, profileId);
  await tx.updateTable('profiles').set({ userId }).where('id', '=', profileId).execute();
}

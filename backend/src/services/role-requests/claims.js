import { lockRow } from '../../db/rows.js';
import { found, refuse } from '../../platform/refusal.js';
import { absorbProfile } from '../profiles/joining.js';

/** Refuses a claim that could not be approved. It locks the profile, so that only one of two claims can be. */
export async function checkClaim(tx, profileId) {
  const profile = found(await lockRow(tx, 'profiles', profileId));
  return profile.userId ? refuse('profile_already_claimed') : profile;
}

export async function claimProfile(tx, userId, profileId) {
  const claimed = await checkClaim(tx, profileId);
  const own = await tx.selectFrom('profiles').select('id').where('userId', '=', userId).executeTakeFirst();
  if (own) await absorbProfile(tx, claimed, own.id);
  else await tx.updateTable('profiles').set({ userId }).where('id', '=', profileId).execute();
}

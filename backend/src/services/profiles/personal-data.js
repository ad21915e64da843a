import { stripToBallot } from './ballot-profiles.js';
import { dropProfile } from './removal.js';

export { getMyProfile as exportData } from './reading.js';

export async function erase(tx, user) {
  // Pictures that an administrator put on parties and others' profiles are the platform's, so they stay.
  await tx
    .updateTable('media')
    .set({ ownerId: null })
    .where((eb) => eb.and({ ownerId: user.id, purpose: 'profile' }))
    .where('subjectId', 'is not', null)
    .execute();
  const profile = await tx
    .selectFrom('profiles')
    .select('id')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  if (profile && !(await stripToBallot(tx, profile.id))) await dropProfile(tx, profile.id);
}

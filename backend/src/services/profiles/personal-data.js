import { invalidate } from '../../platform/cache.js';
import { forgetWords } from '../../platform/search.js';
import { deleteMedia } from '../media/attachments.js';
import { viewOfProfile } from './views.js';

export const exportData = async ({ db }, user) => ({
  profile: (await viewOfProfile(db.read, 'userId', user.id, user)) ?? null,
});

/** Results keep their own copy of the name on the ballot. */
export async function erase(tx, user) {
  // Pictures that an administrator put on parties and others' profiles are the platform's, so they stay.
  await tx
    .updateTable('media')
    .set({ ownerId: null })
    .where((eb) => eb.and({ ownerId: user.id, purpose: 'profile' }))
    .where('subjectId', 'is not', null)
    .execute();
  const profile = await tx
    .deleteFrom('profiles')
    .where('userId', '=', user.id)
    .returning('id')
    .executeTakeFirst();
  if (!profile) return;
  await deleteMedia(tx, (media) => media.where('subjectId', '=', profile.id));
  await forgetWords(tx, 'profile', [profile.id]);
  invalidate(tx, 'official');
}

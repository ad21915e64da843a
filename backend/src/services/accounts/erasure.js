import { lockRow } from '../../db/rows.js';
import { featureModules } from '../../platform/modules.js';
import { found } from '../../platform/refusal.js';
import { forgetWords } from '../../platform/search.js';
import { deleteMedia } from '../media/attachments.js';
import { confirmPassword } from './passwords.js';
import { refuseLastAdmin } from './roles.js';
import { loadUser, userChanged } from './users.js';

// What an administrator uploaded for a party, or for somebody else's profile, is the service's and stays.
function ownUploads(media, userId) {
  const belongsTo = (eb, table) =>
    eb.exists(eb.selectFrom(table).select('id').whereRef(`${table}.id`, '=', 'media.subjectId'));
  return media
    .where('ownerId', '=', userId)
    .where((eb) => eb.not(eb.or([belongsTo(eb, 'parties'), belongsTo(eb, 'profiles')])));
}

async function lockErasable(tx, userId) {
  found(await lockRow(tx, 'users', userId));
  const user = await loadUser(tx, userId);
  if (user.roles.includes('admin')) await refuseLastAdmin(tx, userId);
  return user;
}

export async function eraseAccount({ db }, userId) {
  const features = await featureModules('personal-data.js');
  // What is too large for one write goes first. An erasure that is interrupted there is finished by asking again.
  const leaving = await db.write((tx) => lockErasable(tx, userId));
  for (const feature of features) await feature.eraseBulk?.(db, leaving);

  await db.write(async (tx) => {
    const user = await lockErasable(tx, userId);
    const ownProfile = tx.selectFrom('profiles').select('id').where('userId', '=', userId);
    await deleteMedia(tx, (media) => media.where('subjectId', 'in', ownProfile));
    for (const feature of features) await feature.erase?.(tx, user);
    await deleteMedia(tx, (media) => ownUploads(media, userId));
    await forgetWords(tx, 'user', [userId]);
    // An administrator's reason can name the person or their contact.
    await tx.updateTable('auditEntries').set({ reason: null }).where('subjectId', '=', userId).execute();
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    userChanged(tx, userId);
  });
}

export async function deleteMe(ctx, user, { password }) {
  await confirmPassword(ctx, user, password);
  await eraseAccount(ctx, user.id);
}

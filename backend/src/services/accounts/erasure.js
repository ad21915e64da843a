import { setTimeout as sleep } from 'node:timers/promises';
import { findRow, lockRow } from '../../db/rows.js';
import { scheduleJob } from '../../platform/jobs.js';
import { featureModules } from '../../platform/modules.js';
import { found } from '../../platform/refusal.js';
import { forgetWords } from '../../platform/search.js';
import { deleteMedia } from '../media/attachments.js';
import { confirmPassword, setPassword } from './passwords.js';
import { removeRole } from './roles.js';
import { loadUser, updateUser, userChanged } from './users.js';

const LONGEST_WAIT_MS = 3000;

// What an administrator uploaded for a party, or for somebody else's profile, is the service's and stays.
function ownUploads(media, userId) {
  const belongsTo = (eb, table) =>
    eb.exists(eb.selectFrom(table).select('id').whereRef(`${table}.id`, '=', 'media.subjectId'));
  return media
    .where('ownerId', '=', userId)
    .where((eb) => eb.not(eb.or([belongsTo(eb, 'parties'), belongsTo(eb, 'profiles')])));
}

/** The job that empties a closed account. Each step can be repeated, so it picks up after a crash. */
export async function eraseAccount({ db }, { userId }) {
  const features = await featureModules('personal-data.js');
  const user = await loadUser(db.read, userId);
  if (!user) return;
  // What is too large for one write goes first.
  for (const feature of features) await feature.eraseBulk?.(db, user);

  await db.write(async (tx) => {
    if (!(await lockRow(tx, 'users', userId))) return;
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

/** Shuts an account in one write, and leaves the rest to a job. */
export async function closeAccount({ db }, userId) {
  await db.write(async (tx) => {
    found(await lockRow(tx, 'users', userId));
    if ((await loadUser(tx, userId)).roles.includes('admin')) await removeRole(tx, userId, 'admin');
    await updateUser(tx, userId, { closedAt: tx.now });
    await setPassword(tx, userId, '');
    await scheduleJob(tx, 'eraseAccount', { userId });
  });
  // Most accounts go in a moment, and the next screen should not still show their name.
  const deadline = Date.now() + LONGEST_WAIT_MS;
  while (Date.now() < deadline && (await findRow(db.read, 'users', userId))) await sleep(20);
}

export async function deleteMe(ctx, user, { password }) {
  await confirmPassword(ctx, user, password);
  await closeAccount(ctx, user.id);
}

/** Goes by what the person owns, since that outlasts the role that let them make it. */
export async function previewDeletion({ db: { read: q } }, user) {
  const own = (table, column = 'ownerId') => q.selectFrom(table).select('id').where(column, '=', user.id);
  const count = async (rows) => (await rows.execute()).length;
  return {
    surveys: await count(own('surveys')),
    gigs: await count(own('gigs', 'posterId')),
    teams: await count(own('teams')),
    hasVoters: (await count(own('voters').limit(1))) > 0,
    hasProfile: (await count(own('profiles', 'userId'))) > 0,
  };
}

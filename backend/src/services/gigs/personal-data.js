import { groupBy, lockRow, withIsoTimes } from '../../db/rows.js';
import { notify } from '../notifications/notify.js';
import { giveUpSlot } from './slots.js';

export async function exportData({ db }, user) {
  const rowsOf = (table, column) =>
    db.read.selectFrom(table).selectAll().where(column, '=', user.id).execute().then(withIsoTimes);
  return {
    gigs: await rowsOf('gigs', 'posterId'),
    gigApplications: await rowsOf('gigApplications', 'userId'),
  };
}

async function tellApplicants(tx, poster) {
  const current = await tx
    .selectFrom('gigApplications')
    .select(['gigId', 'userId'])
    .where('gigId', 'in', tx.selectFrom('gigs').select('id').where('posterId', '=', poster.id))
    .where('status', 'in', ['applied', 'accepted'])
    .execute();
  for (const [subjectId, applicants] of groupBy(current, 'gigId')) {
    const userIds = applicants.map(({ userId }) => userId);
    await notify(tx, userIds, { kind: 'gig.removed', subjectId });
  }
}

/** The user's gigs and applications go with their row. */
export async function erase(tx, user) {
  await tellApplicants(tx, user);
  const theirs = (query) => query.where((eb) => eb.and({ userId: user.id, status: 'accepted' }));
  for (const { gigId } of await theirs(tx.selectFrom('gigApplications').select('gigId'))
    .orderBy('gigId')
    .execute()) {
    const gig = await lockRow(tx, 'gigs', gigId);
    // The poster may have released them while this waited for the lock.
    const held = theirs(tx.deleteFrom('gigApplications')).where('gigId', '=', gigId).returning('gigId');
    if (await held.executeTakeFirst()) await giveUpSlot(tx, gig);
  }
}

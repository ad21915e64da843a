import { groupBy, withIsoTimes } from '../../db/rows.js';
import { notify } from '../notifications/notify.js';

export async function exportData({ db }, user) {
  const rowsOf = (table, column) =>
    db.read.selectFrom(table).selectAll().where(column, '=', user.id).execute().then(withIsoTimes);
  return {
    gigs: await rowsOf('gigs', 'posterId'),
    gigApplications: await rowsOf('gigApplications', 'userId'),
  };
}

async function tellWorkers(tx, poster) {
  const accepted = await tx
    .selectFrom('gigApplications')
    .select(['gigId', 'userId'])
    .where('gigId', 'in', tx.selectFrom('gigs').select('id').where('posterId', '=', poster.id))
    .where('status', '=', 'accepted')
    .execute();
  for (const [subjectId, workers] of groupBy(accepted, 'gigId')) {
    const userIds = workers.map(({ userId }) => userId);
    await notify(tx, userIds, { kind: 'gig.removed', subjectId });
  }
}

/** The user's gigs and applications go with their row. A gig that they helped to fill stays filled. */
export async function erase(tx, user) {
  await tellWorkers(tx, user);
  const worked = tx
    .selectFrom('gigApplications')
    .select('gigId')
    .where((eb) => eb.and({ userId: user.id, status: 'accepted' }));
  await tx
    .updateTable('gigs')
    .set((eb) => ({ acceptedCount: eb('acceptedCount', '-', 1) }))
    .where('id', 'in', worked)
    .execute();
}

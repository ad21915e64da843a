import { withIsoTimes } from '../../db/rows.js';

export async function exportData({ db }, user) {
  const rowsOf = (table, column) =>
    db.read.selectFrom(table).selectAll().where(column, '=', user.id).execute().then(withIsoTimes);
  return {
    gigs: await rowsOf('gigs', 'posterId'),
    gigApplications: await rowsOf('gigApplications', 'userId'),
  };
}

/** The user's gigs and applications go with their row. A gig that they helped to fill stays filled. */
export async function erase(tx, user) {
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

import { withIsoTimes } from '../../db/rows.js';
import { deleteSomeReports } from './removal.js';

export async function exportData({ db }, user) {
  const reports = await db.read
    .selectFrom('reports')
    .select(['id', 'teamId', 'gigId', 'type', 'text', 'lat', 'lng', 'createdAt'])
    .where('senderId', '=', user.id)
    .execute();
  const comments = await db.read
    .selectFrom('reportEvents')
    .select(['reportId', 'text', 'createdAt'])
    .where('actorId', '=', user.id)
    .where('kind', '=', 'comment')
    .execute();
  return { reports: withIsoTimes(reports), reportComments: withIsoTimes(comments) };
}

/** What the user sent stays with its readers, without a name or a position. Their gigs' reports go. */
export async function erase(tx, user) {
  const gigs = await tx.selectFrom('gigs').select('id as gigId').where('posterId', '=', user.id).execute();
  for (const gig of gigs) while (await deleteSomeReports(tx, gig));
  await tx.updateTable('reports').set({ lat: null, lng: null }).where('senderId', '=', user.id).execute();
}

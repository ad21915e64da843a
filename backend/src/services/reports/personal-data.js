import { isoTime } from '../../db/rows.js';
import { deleteReportsOf } from './removal.js';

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
  const dated = (row) => ({ ...row, createdAt: isoTime(row.createdAt) });
  return { reports: reports.map(dated), reportComments: comments.map(dated) };
}

/** What the user sent stays with its readers, without a name or a position. What their teams and gigs hold goes. */
export async function erase(tx, user) {
  const teams = await tx.selectFrom('teams').select('id as teamId').where('ownerId', '=', user.id).execute();
  const gigs = await tx.selectFrom('gigs').select('id as gigId').where('posterId', '=', user.id).execute();
  for (const holder of [...teams, ...gigs]) await deleteReportsOf(tx, holder);
  await tx.updateTable('reports').set({ lat: null, lng: null }).where('senderId', '=', user.id).execute();
}

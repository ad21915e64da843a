import { chunksOf, isoTime } from '../../db/rows.js';
import { tellViewers } from './announce.js';
import { reindexComplaint } from './search.js';
import { viewsOfComplaints } from './views.js';
import { removeSupportsOf } from './withdrawal.js';

const withTime = (row) => ({ ...row, createdAt: isoTime(row.createdAt) });

export async function exportData({ db: { read: q } }, user) {
  const own = (table, column = 'userId') => q.selectFrom(table).where(column, '=', user.id);
  const complaints = [];
  for (const rows of chunksOf(await own('complaints', 'authorId').selectAll().execute()))
    complaints.push(...(await viewsOfComplaints(q, rows, user)));
  const supports = await own('supports').select(['complaintId', 'createdAt']).execute();
  const responses = await own('responses', 'authorId')
    .select(['complaintId', 'action', 'text', 'createdAt'])
    .execute();
  const votes = await own('fixVotes').select(['complaintId', 'isFixed']).execute();
  return {
    complaints,
    supports: supports.map(withTime),
    complaintResponses: responses.map(withTime),
    fixVotes: votes.map((vote) => ({ ...vote, isFixed: Boolean(vote.isFixed) })),
  };
}

/** Complaints stay, as a former user's, without their place. */
export async function erase(tx, user) {
  await removeSupportsOf(tx, user.id);
  const complaints = await tx
    .updateTable('complaints')
    .set({ authorId: null, hideName: 0, place: null, lat: null, lng: null })
    .where('authorId', '=', user.id)
    .returning(['id', 'title', 'body', 'createdAt'])
    .execute();
  for (const complaint of complaints) {
    await reindexComplaint(tx, complaint);
    tellViewers(tx, complaint.id);
  }
}

import { chunksOf, withIsoTimes } from '../../db/rows.js';
import { disown } from './taking-back.js';
import { removeTestimonies } from './testimonies.js';
import { LINKED_COLUMNS, viewsOfComplaints } from './views.js';
import { removeSupportsOf } from './withdrawal.js';

export async function exportData({ db: { read: q } }, user) {
  const own = (table, column = 'userId') => q.selectFrom(table).where(column, '=', user.id);
  const complaints = [];
  for (const rows of chunksOf(
    await own('complaints', 'authorId').selectAll().select(LINKED_COLUMNS).execute(),
  ))
    complaints.push(...(await viewsOfComplaints(q, rows, user)));
  const supports = await own('supports').select(['complaintId', 'createdAt']).execute();
  const responses = await own('responses', 'authorId')
    .select(['complaintId', 'action', 'text', 'createdAt'])
    .execute();
  const waiting = await own('waitingSupports').select(['complaintId', 'createdAt']).execute();
  const testimonies = await own('testimonies', 'authorId')
    .select(['complaintId', 'text', 'createdAt'])
    .execute();
  const votes = await own('fixVotes').select(['complaintId', 'isFixed']).execute();
  return {
    complaints,
    supports: withIsoTimes(supports),
    waitingSupports: withIsoTimes(waiting),
    testimonies: withIsoTimes(testimonies),
    complaintResponses: withIsoTimes(responses),
    fixVotes: votes.map((vote) => ({ ...vote, isFixed: Boolean(vote.isFixed) })),
  };
}

export async function erase(tx, user) {
  await removeSupportsOf(tx, user.id);
  const own = (table) => tx.selectFrom(table).selectAll().where('authorId', '=', user.id).execute();
  for (const { complaintId } of await own('testimonies')) await removeTestimonies(tx, complaintId, [user.id]);
  for (const complaint of await own('complaints')) await disown(tx, complaint);
}

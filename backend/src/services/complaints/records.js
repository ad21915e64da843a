import { isAuthor } from '@election-platform/contract/complaint-rules';
import { changeRow, findRow, lockRow } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';

export const isOpenTo = (complaint, user) =>
  !complaint.hiddenAt || isAuthor(complaint, user) || user?.roles.includes('admin');

/** A hidden complaint exists only for its author and administrators. */
export function visible(complaint, user) {
  return complaint && isOpenTo(complaint, user) ? complaint : refuse('not_found');
}

export const findComplaint = (q, complaintId) => findRow(q, 'complaints', complaintId);

/** Gives the row, hidden or not, or undefined. The column is one that no index holds, which keeps the lock cheap. */
export const lockAnyComplaint = (tx, complaintId) => lockRow(tx, 'complaints', complaintId, 'hideName');

/** Every write to a complaint starts here, so that its rules see the row that they will change. */
export async function lockComplaint(tx, complaintId, user) {
  return visible(await lockAnyComplaint(tx, complaintId), user);
}

export const changeComplaint = (tx, complaintId, changes) =>
  changeRow(tx, 'complaints', complaintId, changes);

export async function hasSupported(q, complaintId, user) {
  const own = (eb) => eb.and({ complaintId, userId: user.id });
  return Boolean(await q.selectFrom('supports').select('userId').where(own).executeTakeFirst());
}

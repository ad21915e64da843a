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

/** Every write to a complaint starts here, so that its rules see the row that they will change. */
export async function lockComplaint(tx, complaintId, user) {
  return visible(await lockRow(tx, 'complaints', complaintId), user);
}

export const changeComplaint = (tx, complaintId, changes) =>
  changeRow(tx, 'complaints', complaintId, changes);

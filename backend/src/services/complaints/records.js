import { isAuthor } from '@election-platform/contract/complaint-rules';
import { lockRow } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';

export const isOpenTo = (complaint, user) =>
  !complaint.hiddenAt || isAuthor(complaint, user) || user?.roles.includes('admin');

/** A hidden complaint exists only for its author and administrators. */
export function visible(complaint, user) {
  return complaint && isOpenTo(complaint, user) ? complaint : refuse('not_found');
}

export function findComplaint(q, complaintId) {
  return q.selectFrom('complaints').selectAll().where('id', '=', complaintId).executeTakeFirst();
}

/** Every write to a complaint starts here, so that its rules see the row that they will change. */
export async function lockComplaint(tx, complaintId, user) {
  return visible(await lockRow(tx, 'complaints', complaintId), user);
}

export function changeComplaint(tx, complaintId, changes) {
  return tx.updateTable('complaints').set(changes).where('id', '=', complaintId).execute();
}

import { loadUser } from '../accounts/users.js';
import { tellFigures } from './announce.js';
import { changeComplaint, lockAnyComplaint } from './records.js';
import { countSupports } from './support-counts.js';

async function countOne(tx, user, complaintId) {
  const complaint = await lockAnyComplaint(tx, complaintId);
  const own = (eb) => eb.and({ complaintId, userId: user.id });
  const waited = await tx.deleteFrom('waitingSupports').where(own).returning('createdAt').executeTakeFirst();
  if (waited) return countSupports(tx, complaint, [{ ...user, confirmed: true }], waited.createdAt);

  const { numUpdatedRows } = await tx
    .updateTable('supports')
    .set({ isConfirmed: 1 })
    .where(own)
    .where('isConfirmed', '=', 0)
    .executeTakeFirst();
  if (!numUpdatedRows) return undefined;
  const figures = { confirmedCount: complaint.confirmedCount + 1 };
  await changeComplaint(tx, complaintId, figures);
  return tellFigures(tx, { ...complaint, ...figures });
}

/** Call when a locked user confirms a contact: their waiting supports count, and their earlier ones become confirmed. */
export async function countWaitingSupports(tx, userId) {
  const own = (table) => tx.selectFrom(table).select('complaintId').where('userId', '=', userId);
  const rows = await own('waitingSupports')
    .union(own('supports').where('isConfirmed', '=', 0))
    .orderBy('complaintId')
    .execute();
  const user = await loadUser(tx, userId);
  for (const { complaintId } of rows) await countOne(tx, user, complaintId);
}

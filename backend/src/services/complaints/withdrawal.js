import { chunksOf, groupBy } from '../../db/rows.js';
import { once } from '../../platform/once.js';
import { found } from '../../platform/refusal.js';
import { tellFigures, tellViewers } from './announce.js';
import { findComplaint, visible, lockAnyComplaint } from './records.js';
import { dayOf, recountTrend } from './support-days.js';
import { removeTestimonies } from './testimonies.js';

const countOf = (rows, flag) => rows.filter((row) => row[flag]).length;
const less = (amounts) => (eb) =>
  Object.fromEntries(Object.entries(amounts).map(([column, amount]) => [column, eb(column, '-', amount)]));

async function removeSome(tx, complaintId, userIds) {
  const remove = (table) =>
    tx
      .deleteFrom(table)
      .where('complaintId', '=', complaintId)
      .where('userId', 'in', userIds)
      .returningAll()
      .execute();
  const supports = (await remove('supports')).map((row) => ({ ...row, day: dayOf(row.createdAt) }));
  const votes = await remove('fixVotes');
  const tally = (rows) => ({ supportCount: rows.length, residentCount: countOf(rows, 'isResident') });

  for (const [day, rows] of groupBy(supports, 'day')) {
    await tx
      .updateTable('supportDays')
      .set(less(tally(rows)))
      .where((eb) => eb.and({ complaintId, day }))
      .execute();
  }
  const lost = {
    ...tally(supports),
    confirmedCount: countOf(supports, 'isConfirmed'),
    newAccountCount: countOf(supports, 'isNew'),
    fixedCount: countOf(votes, 'isFixed'),
    notFixedCount: votes.length - countOf(votes, 'isFixed'),
  };
  await tx.updateTable('complaints').set(less(lost)).where('id', '=', complaintId).execute();
  if (votes.length) tellViewers(tx, complaintId);
  return supports.length;
}

/**
 * Removes these users' supports of a locked complaint, and their answers to "Is it fixed?". Counts fall, but no
 * status moves. Gives how many went.
 */
export async function removeSupports(tx, complaintId, userIds) {
  let removed = 0;
  for (const some of chunksOf(userIds)) removed += await removeSome(tx, complaintId, some);
  await recountTrend(tx, [complaintId]);
  tellFigures(tx, await findComplaint(tx, complaintId));
  return removed;
}

export async function removeSupportsOf(tx, userId) {
  await tx.deleteFrom('waitingSupports').where('userId', '=', userId).execute();
  const rows = await tx
    .selectFrom('supports')
    .select('complaintId')
    .where('userId', '=', userId)
    .orderBy('complaintId')
    .execute();
  let removed = 0;
  for (const { complaintId } of rows) {
    if (await lockAnyComplaint(tx, complaintId)) removed += await removeSupports(tx, complaintId, [userId]);
  }
  return removed;
}

/** Having no support to withdraw is no error, so that one which may never have arrived can be taken back. */
export function withdrawSupport({ db }, user, { id, complaintId }) {
  return db.write((tx) =>
    once(tx, user, id, `withdraw ${complaintId}`, async () => {
      const complaint = found(await lockAnyComplaint(tx, complaintId));
      await tx
        .deleteFrom('waitingSupports')
        .where((eb) => eb.and({ complaintId, userId: user.id }))
        .execute();
      await removeTestimonies(tx, complaintId, [user.id]);
      const removed = await removeSupports(tx, complaintId, [user.id]);
      // A supporter can leave even a hidden complaint, which exists for nobody else.
      if (!removed) visible(complaint, user);
      return { supportCount: complaint.supportCount - removed, status: complaint.status };
    }),
  );
}

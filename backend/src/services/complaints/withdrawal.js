import { chunksOf, groupBy } from '../../db/rows.js';
import { tellViewers } from './announce.js';
import { dayOf, lockComplaints, recountTrend } from './support-days.js';

const idsOf = (rows) => rows.map(({ complaintId }) => complaintId);

async function lower(tx, table, column, rows, day) {
  if (!rows.length) return;
  await tx
    .updateTable(table)
    .set((eb) => ({ [column]: eb(column, '-', 1) }))
    .where(table === 'complaints' ? 'id' : 'complaintId', 'in', idsOf(rows))
    .$if(day !== undefined, (update) => update.where('day', '=', day))
    .execute();
}

async function lowerSupport(tx, table, supports, day) {
  await lower(tx, table, 'supportCount', supports, day);
  await lower(
    tx,
    table,
    'residentCount',
    supports.filter(({ isResident }) => isResident),
    day,
  );
}

async function withdrawFrom(tx, userId, complaintIds) {
  const remove = (table) =>
    tx
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where('complaintId', 'in', complaintIds)
      .returningAll()
      .execute();
  await lockComplaints(tx, complaintIds);
  const supports = (await remove('supports')).map((row) => ({ ...row, day: dayOf(row.createdAt) }));
  const votes = await remove('fixVotes');

  await lowerSupport(tx, 'complaints', supports);
  for (const [day, rows] of groupBy(supports, 'day')) await lowerSupport(tx, 'supportDays', rows, day);
  await recountTrend(tx, complaintIds);
  await lower(
    tx,
    'complaints',
    'fixedCount',
    votes.filter(({ isFixed }) => isFixed),
  );
  await lower(
    tx,
    'complaints',
    'notFixedCount',
    votes.filter(({ isFixed }) => !isFixed),
  );
  for (const complaintId of complaintIds) tellViewers(tx, complaintId);
  return supports.length;
}

/** Removes a user's supports and answers to "Is it fixed?". Counts fall, but no status moves. Gives how many. */
export async function removeSupportsOf(tx, userId) {
  const rows = await tx.selectFrom('supports').select('complaintId').where('userId', '=', userId).execute();
  let removed = 0;
  for (const ids of chunksOf(idsOf(rows).sort())) removed += await withdrawFrom(tx, userId, ids);
  return removed;
}

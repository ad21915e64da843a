import { DAY } from '@election-platform/contract/limits';
import { preparedRow } from '../../db/prepared.js';

const TREND_DAYS = 7;
const COMPLAINTS_PER_STEP = 300;

export const dayOf = (time) => Math.floor(time / DAY);

const addToDay = preparedRow((tx, row) => {
  const added = (eb, column) => eb(`supportDays.${column}`, '+', eb.ref(`excluded.${column}`));
  return tx
    .insertInto('supportDays')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['complaintId', 'day']).doUpdateSet((eb) => ({
        supportCount: added(eb, 'supportCount'),
        residentCount: added(eb, 'residentCount'),
      })),
    )
    .returning('supportCount');
});

/** Adds to today's counts of a locked complaint, and gives today's supports. */
export async function countDay(tx, { id, areaId, category }, counts) {
  const row = { complaintId: id, day: dayOf(tx.now), areaId, category, ...counts, trending: 1 };
  return (await addToDay(tx, row)).supportCount;
}

function lockComplaints(tx, complaintIds) {
  return tx
    .updateTable('complaints')
    .set((eb) => ({ hideName: eb.ref('hideName') }))
    .where('id', 'in', complaintIds)
    .execute();
}

/** Sets `trendCount` from the days, for complaints that are locked. */
export function recountTrend(tx, complaintIds) {
  const recent = (eb) =>
    eb
      .selectFrom('supportDays')
      .select(({ fn, lit }) => fn.coalesce(fn.sum('supportDays.residentCount'), lit(0)).as('count'))
      .whereRef('complaintId', '=', 'complaints.id')
      .where('trending', '=', 1);
  return tx.updateTable('complaints').set({ trendCount: recent }).where('id', 'in', complaintIds).execute();
}

async function expireStep(tx) {
  const isOld = (eb) => eb('trending', '=', eb.lit(1)).and('day', '<=', dayOf(tx.now) - TREND_DAYS);
  const rows = await tx
    .selectFrom('supportDays')
    .select('complaintId')
    .where(isOld)
    .limit(COMPLAINTS_PER_STEP)
    .execute();
  if (!rows.length) return false;
  const ids = rows.map(({ complaintId }) => complaintId);
  await lockComplaints(tx, ids);
  await tx
    .updateTable('supportDays')
    .set({ trending: 0 })
    .where('complaintId', 'in', ids)
    .where(isOld)
    .execute();
  await recountTrend(tx, ids);
  return true;
}

/** Takes the days that have grown old out of each complaint's trend. */
export async function expireTrends({ db }) {
  while (await db.write(expireStep));
}

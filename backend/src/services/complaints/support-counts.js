import { PETITION_THRESHOLD } from '@election-platform/contract/complaint-rules';
import { DAY } from '@election-platform/contract/limits';
import { insertRows } from '../../db/rows.js';
import { announce, tellFigures } from './announce.js';
import { watchForBurst } from './bursts.js';
import { changeComplaint } from './records.js';
import { countDay } from './support-days.js';

export function figuresAfter({ status, supportCount }, added) {
  const count = supportCount + added;
  return {
    supportCount: count,
    status: status === 'open' && count >= PETITION_THRESHOLD ? 'petition' : status,
  };
}

/** Counts these users' supports for a locked complaint, and promotes it at the 50th. */
export async function countSupports(tx, complaint, users, givenAt = tx.now) {
  const rows = users.map((user) => ({
    complaintId: complaint.id,
    userId: user.id,
    isResident: Number(user.areaIds.includes(complaint.areaId)),
    isConfirmed: Number(user.confirmed),
    isNew: Number(givenAt - user.createdAt < DAY),
    createdAt: tx.now,
  }));
  const countOf = (flag) => rows.filter((row) => row[flag]).length;
  const residents = countOf('isResident');
  const { status, ...figures } = {
    ...figuresAfter(complaint, rows.length),
    residentCount: complaint.residentCount + residents,
    confirmedCount: complaint.confirmedCount + countOf('isConfirmed'),
    newAccountCount: complaint.newAccountCount + countOf('isNew'),
    trendCount: complaint.trendCount + residents,
  };
  const promoted = status !== complaint.status;

  await insertRows(tx, 'supports', rows);
  const today = await countDay(tx, complaint, { supportCount: rows.length, residentCount: residents });
  await changeComplaint(tx, complaint.id, {
    ...figures,
    firstSupportAt: complaint.firstSupportAt ?? tx.now,
    // Naming a column rewrites every index that holds it, even when its value stays the same.
    ...(promoted && { status, promotedAt: tx.now }),
  });
  await watchForBurst(tx, complaint.id, today - rows.length, today);
  if (promoted) await announce(tx, { ...complaint, ...figures }, { event: 'petition' });
  else tellFigures(tx, { ...complaint, ...figures });
}

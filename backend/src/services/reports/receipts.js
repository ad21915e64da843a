import { skipExisting } from '../../db/rows.js';
import { tellUsers } from '../../platform/live.js';
import { found } from '../../platform/refusal.js';
import { markNotificationsRead } from '../notifications/feed.js';
import { requireMembership } from '../teams/membership.js';
import { findReport } from './readers.js';

export async function leaveReceipt(tx, user, report) {
  if (report.senderId === user.id) return;
  const receipt = { reportId: report.id, userId: user.id, readAt: tx.now };
  await skipExisting(tx.insertInto('reportReads').values(receipt)).execute();
}

export async function markReportRead(ctx, user, { reportId }) {
  await ctx.db.write(async (tx) => {
    const report = found(await findReport(tx, user, reportId));
    await leaveReceipt(tx, user, report);
    const senderStillReads = report.senderMemberId || report.gigId;
    if (senderStillReads && report.senderId && report.senderId !== user.id)
      tellUsers(tx, [report.senderId], { type: 'report.updated', subjectId: reportId });
  });
  await markNotificationsRead(ctx, user, { subjectIds: [reportId] });
}

export async function clearUnreadReports({ db }, user, { teamId, upTo }) {
  await db.write(async (tx) => {
    await requireMembership(tx, teamId, user);
    const seenUpTo = Math.min(Date.parse(upTo), tx.now);
    await tx
      .insertInto('reportMarks')
      .values({ userId: user.id, teamId, seenUpTo })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'teamId'])
          .doUpdateSet({ seenUpTo })
          .where('reportMarks.seenUpTo', '<', seenUpTo),
      )
      .execute();
  });
}

import { once } from '../../platform/once.js';
import { refuse, refuseIf } from '../../platform/refusal.js';
import { notify } from '../notifications/notify.js';
import { detailOfReport, escalationFor, eventsOf, takeBlocker } from './detail.js';
import { announceChange, lockReport } from './readers.js';
import { leaveReceipt } from './receipts.js';
import { raiseAgain, untakenAgain } from './rerouting.js';

const MOST_COMMENTS = 500;

/**
 * Makes a call by which a reader answers a report. `decide` refuses, or gives the report's `changes`, the `event`
 * for its history and the users to `tell`.
 */
const answer =
  (noticeKind, decide) =>
  ({ db }, user, { id, reportId, text }) =>
    db.write(async (tx) => {
      await once(tx, user, id, noticeKind, async (eventId) => {
        const report = await lockReport(tx, user, reportId);
        const readers = await announceChange(tx, report);
        const events = await eventsOf(tx, reportId);
        const { changes, event, tell } = decide({ user, report, readers, events, text, now: tx.now });

        await tx.updateTable('reports').set(changes).where('id', '=', reportId).execute();
        await tx
          .insertInto('reportEvents')
          .values({ ...event, id: eventId, reportId, actorId: user.id, createdAt: tx.now })
          .execute();
        await leaveReceipt(tx, user, report);
        const recipients = readers.all.filter((userId) => userId !== user.id && tell.includes(userId));
        await notify(tx, recipients, { kind: noticeKind, subjectId: reportId });
        if (changes.untakenSince) await raiseAgain(tx, { ...report, ...changes }, user.id);
      });
      return detailOfReport(tx, user, reportId);
    });

export const commentOnReport = answer('report.commented', ({ report, readers, events, text }) => {
  if (report.commentCount >= MOST_COMMENTS)
    refuse('too_many_comments', { values: { maximum: MOST_COMMENTS } });
  const involved = events.flatMap(({ actorId, targetId }) => [actorId, targetId]);
  return {
    changes: { commentCount: report.commentCount + 1 },
    event: { kind: 'comment', text },
    tell: [report.senderId, readers.chain[0], ...involved],
  };
});

export const escalateReport = answer('report.escalated', ({ user, report, readers, events, now }) => {
  const { blocker, targetId } = escalationFor(user, report, readers, events);
  refuseIf(blocker);
  return { changes: { escalatedAt: now }, event: { kind: 'escalated', targetId }, tell: [targetId] };
});

export const takeEmergency = answer('report.taken', ({ user, report, now }) => {
  refuseIf(takeBlocker(report, user));
  return {
    changes: { untakenSince: null, takenAt: now, takenById: user.id },
    event: { kind: 'taken' },
    tell: [report.senderId],
  };
});

export const handBackEmergency = answer('report.reopened', ({ user, report, now }) => {
  if (report.takenById !== user.id) refuse('not_the_taker');
  return { changes: untakenAgain(now), event: { kind: 'handedBack' }, tell: [report.senderId] };
});

import { isoTime, namesIn } from '../../db/rows.js';
import { found } from '../../platform/refusal.js';
import { findReport, readersOf } from './readers.js';
import { viewsOfReports } from './views.js';

export function eventsOf(q, reportId) {
  return q
    .selectFrom('reportEvents')
    .selectAll()
    .where('reportId', '=', reportId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function takeBlocker(report, user) {
  if (report.type !== 'emergency') return 'not_an_emergency';
  if (report.takenAt) return 'already_taken';
  return report.senderId === user.id ? 'own_emergency' : null;
}

/** `{ targetId }` of the next reader up from this user, or the `blocker` that says why there is none. */
export function escalationFor(user, report, { chain }, events) {
  if (report.senderId === user.id) return { blocker: 'not_allowed' };
  if (events.some(({ kind, actorId }) => kind === 'escalated' && actorId === user.id))
    return { blocker: 'already_escalated' };
  // A manager outside the chain has only the owner above them.
  const targetId = chain.includes(user.id) ? chain[chain.indexOf(user.id) + 1] : chain.at(-1);
  return targetId ? { targetId } : { blocker: 'nobody_above' };
}

async function fieldOf(q, table, column, id) {
  const row = id && (await q.selectFrom(table).select(column).where('id', '=', id).executeTakeFirst());
  return row?.[column] ?? null;
}

export async function detailOfReport(q, user, reportId) {
  const report = found(await findReport(q, user, reportId));
  const [[view], readers, events, reads] = await Promise.all([
    viewsOfReports(q, user, [report]),
    readersOf(q, report),
    eventsOf(q, reportId),
    q
      .selectFrom('reportReads')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'name', 'readAt'])
      .where('reportId', '=', reportId)
      .orderBy('readAt')
      .execute(),
  ]);
  const escalation = escalationFor(user, report, readers, events);
  const nameOf = await namesIn(q, 'users', [
    escalation.targetId,
    ...events.flatMap(({ actorId, targetId }) => [actorId, targetId]),
  ]);
  return {
    ...view,
    senderPhone: await fieldOf(q, 'teamMembers', 'phone', report.senderMemberId),
    taskTitle: await fieldOf(q, 'tasks', 'title', report.taskId),
    receipts: reads.map((read) => ({ ...read, readAt: isoTime(read.readAt) })),
    events: events.map(({ id, kind, text, actorId, targetId, createdAt }) => ({
      id,
      kind,
      text,
      actorName: nameOf(actorId),
      targetName: nameOf(targetId),
      createdAt: isoTime(createdAt),
    })),
    viewer: {
      isSender: report.senderId === user.id,
      mayTake: !takeBlocker(report, user),
      mayHandBack: report.takenById === user.id,
      escalatesTo: nameOf(escalation.targetId),
    },
  };
}

export const getReport = ({ db }, user, { reportId }) => detailOfReport(db.read, user, reportId);

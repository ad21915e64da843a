import { groupBy, isoTime } from '../../db/rows.js';
import { repliesAt, viewOfReply } from '../checklists/replies.js';
import { mayDecide } from '../counts/decisions.js';
import { isConfirmed } from '../counts/reconcile.js';
import { countsAt, viewOfCount } from '../counts/records.js';
import { readingsOf, viewOfReading } from '../polling/attendance.js';
import { isWithin, senderOf, withVisitor } from '../polling/visits.js';

/** Gives a function from a user's id to their name, for those in the reader's own chain or branch. */
async function namesKnownTo(q, membership, userIds) {
  const { team, member } = membership;
  const ids = [...new Set(userIds)].filter(Boolean);
  if (!ids.length) return () => null;
  const people = await q
    .selectFrom('users')
    .leftJoin('teamMembers', (join) => join.onRef('userId', '=', 'users.id').on('teamId', '=', team.id))
    .select(['users.id', 'users.name', 'path'])
    .where('users.id', 'in', ids)
    .execute();
  const isKnown = (person) =>
    isWithin(membership, person) ||
    person.id === team.ownerId ||
    (person.path && member.path.startsWith(person.path));
  const names = new Map(people.filter(isKnown).map(({ id, name }) => [id, name]));
  return (userId) => names.get(userId) ?? null;
}

// Anyone can become a lead by inviting somebody, and can report from any station. So a lead learns that another
// branch has counted, and nothing that they could copy.
const SEALED = {
  votes: {},
  spoiltBallots: null,
  ballotsCast: null,
  checks: {},
  photos: [],
  note: null,
  decisions: [],
};

// Each of these gives a lead's view of one kind of record at some stations, as `{ workId, view }`.

export async function countsFor(q, membership, workIds) {
  const counts = await countsAt(q, workIds);
  if (!counts.length) return [];
  const decisions = await q
    .selectFrom('countDecisions')
    .innerJoin('counts', 'counts.id', 'countId')
    .innerJoin('visits', 'visits.id', 'visitId')
    .selectAll('countDecisions')
    .where('workId', 'in', workIds)
    .orderBy('countDecisions.createdAt')
    .execute();
  const enteredBy = (count) => (count.isEntered ? count.authorId : null);
  const nameOf = await namesKnownTo(q, membership, [
    ...counts.map(enteredBy),
    ...decisions.map(({ actorId }) => actorId),
  ]);
  const [byCount, byStation] = [groupBy(decisions, 'countId'), groupBy(counts, 'workId')];
  return counts.map((count) => ({
    workId: count.workId,
    view: {
      ...viewOfCount(count),
      ...senderOf(membership, count),
      enteredByName: nameOf(enteredBy(count)),
      isConfirmed: isConfirmed(count, byStation.get(count.workId)),
      canDecide: count.standing !== 'replaced' && mayDecide(membership, count, byStation.get(count.workId)),
      decisions: (byCount.get(count.id) ?? []).map(({ action, reason, actorId, createdAt }) => ({
        action,
        reason,
        actorName: nameOf(actorId),
        createdAt: isoTime(createdAt),
      })),
      ...(!isWithin(membership, count) && SEALED),
    },
  }));
}

export async function repliesFor(q, membership, workIds) {
  return (await repliesAt(q, workIds)).map((reply) => ({
    workId: reply.workId,
    view: {
      id: reply.id,
      isLatest: reply.isLatest === 1,
      checklist: reply.checklist,
      ...viewOfReply(reply),
      ...senderOf(membership, reply),
    },
  }));
}

export async function turnoutFor(q, membership, workIds) {
  const readings = workIds.length
    ? await withVisitor(readingsOf(q)).select('workId').where('workId', 'in', workIds).execute()
    : [];
  return readings.map((reading) => ({
    workId: reading.workId,
    view: { id: reading.id, ...viewOfReading(reading), ...senderOf(membership, reading) },
  }));
}

import { LONGEST_HOLD } from '@election-platform/contract/inbox-rules';
import { prepared } from '../../db/prepared.js';
import { groupBy } from '../../db/rows.js';
import { representatives } from '../profiles/candidacies.js';

const linkedTo = prepared((q, areaIds) => representatives(q).where('candidacies.areaId', 'in', areaIds));

const entriesOn = prepared((q, complaintIds) =>
  q
    .selectFrom('responses')
    .leftJoin('tasks', 'tasks.id', 'responses.taskId')
    .leftJoin('teamMembers', 'teamMembers.id', 'tasks.assigneeId')
    .select(['responses.complaintId', 'profileId', 'action', 'responses.createdAt', 'taskId'])
    .select(['tasks.status', 'teamMembers.name as memberName'])
    .where('responses.complaintId', 'in', complaintIds)
    .where('profileId', 'is not', null)
    .orderBy('responses.createdAt'),
);

// Counted from a rival's first assignment, so that assigning again cannot prolong it.
function holdOf(rival, entries) {
  const assignments = entries.filter((entry) => entry.profileId === rival.profileId && entry.taskId);
  const unfinished = assignments.some(({ status }) => status && status !== 'done');
  return unfinished ? assignments[0].createdAt + LONGEST_HOLD : 0;
}

function involvementOn(complaint, profileId, linked, entries, now) {
  const rivals = linked.filter((link) => link.profileId !== profileId);
  const own = entries.filter((entry) => entry.profileId === profileId);
  const isCurrent = ({ createdAt }) => createdAt >= (complaint.reopenedAt ?? 0);
  const heldUntil = Math.max(0, ...rivals.map((rival) => holdOf(rival, entries.filter(isCurrent))));
  const waitingSince = Math.max(complaint.reopenedAt ?? 0, complaint.promotedAt ?? 0);
  return {
    profileId,
    holdsOffice: linked.some((link) => link.profileId === profileId && link.holdsOffice),
    hasRivals: rivals.length > 0,
    heldUntil: heldUntil > now ? heldUntil : null,
    entryCount: own.length,
    tookUp: own.some(
      ({ action, createdAt }) => ['acknowledge', 'assign'].includes(action) && createdAt >= waitingSince,
    ),
    assignments: own
      .filter(({ status }) => status)
      .map(({ taskId, memberName, status }) => ({ taskId, memberName, status })),
  };
}

/** Gives a function from each of these complaints to the `involvement` that the contract's `actionBlocker` takes. */
export async function involvementOf(q, profileId, complaints, now) {
  const areaIds = [...new Set(complaints.map(({ areaId }) => areaId))];
  const links = groupBy(await linkedTo(q, areaIds), 'areaId');
  const complaintIds = complaints.map(({ id }) => id);
  const entries = groupBy(await entriesOn(q, complaintIds), 'complaintId');
  return (complaint) =>
    involvementOn(
      complaint,
      profileId,
      links.get(complaint.areaId) ?? [],
      entries.get(complaint.id) ?? [],
      now,
    );
}

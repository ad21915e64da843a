import {
  entriesOf,
  hasTakenUp,
  holdOf,
  sinceReopening,
  stanceOf,
} from '@election-platform/contract/closing-rules';
import { prepared } from '../../db/prepared.js';
import { groupBy } from '../../db/rows.js';
import { representatives } from '../profiles/candidacies.js';

const linkedTo = prepared((q, areaIds) => representatives(q).where('candidacies.areaId', 'in', areaIds));

const entriesOn = prepared((q, complaintIds) =>
  q
    .selectFrom('responses')
    .leftJoin('tasks', 'tasks.id', 'responses.taskId')
    .leftJoin('teamMembers', 'teamMembers.id', 'tasks.assigneeId')
    .select(['responses.complaintId', 'profileId', 'action', 'responses.createdAt'])
    .select(['taskId', 'taskStatus', 'taskDoneAt', 'tasks.status', 'teamMembers.name as memberName'])
    .where('responses.complaintId', 'in', complaintIds)
    .where('action', '!=', 'update')
    .orderBy('responses.createdAt')
    .orderBy('responses.id'),
);

function involvementOn(complaint, profileId, linked, entries, now) {
  const current = sinceReopening(entries);
  const rivals = linked
    .filter((link) => link.profileId !== profileId)
    .map((link) => entriesOf(current, link.profileId));
  const own = entriesOf(entries, profileId);
  const heldUntil = Math.max(0, ...rivals.map(holdOf));
  return {
    holdsOffice: linked.some((link) => link.profileId === profileId && link.holdsOffice),
    hasRivals: rivals.length > 0,
    rivalTookUp: rivals.some(hasTakenUp),
    rivalsDeclined: rivals.every((theirs) => stanceOf(theirs) === 'declined'),
    heldUntil: heldUntil > now ? heldUntil : null,
    entryCount: own.length,
    stance: stanceOf(entriesOf(current, profileId)),
    tookUp: entriesOf(current, profileId).some(
      ({ action, createdAt }) =>
        ['acknowledge', 'assign'].includes(action) && createdAt >= complaint.promotedAt,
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
  const answeredIds = complaints
    .filter(({ firstResponseAt }) => firstResponseAt !== null)
    .map(({ id }) => id);
  const entries = groupBy(answeredIds.length ? await entriesOn(q, answeredIds) : [], 'complaintId');
  return (complaint) =>
    involvementOn(
      complaint,
      profileId,
      links.get(complaint.areaId) ?? [],
      entries.get(complaint.id) ?? [],
      now,
    );
}

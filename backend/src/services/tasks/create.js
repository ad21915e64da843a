import { fold } from '@election-platform/contract/text';
import { insertRows, lockRow, newId } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { notify } from '../notifications/notify.js';
import { findSeat } from '../teams/standing.js';
import { dueColumns } from './due-dates.js';
import { recordEvents } from './history.js';

/** Gives each seat of a locked team its own copy of a task. The first copy gets `id`. */
async function insertTasks(tx, assignerId, seats, { id, title, instructions, area, dates, complaintId }) {
  const tasks = seats.map((seat, index) => ({
    id: index === 0 && id ? id : newId(),
    teamId: seat.teamId,
    assigneeId: seat.id,
    assignerId,
    complaintId: complaintId ?? null,
    title,
    instructions: instructions ?? '',
    area: area || seat.areaName,
    areaKey: fold(area || seat.areaName),
    ...dates,
    status: 'todo',
    createdAt: tx.now,
    updatedAt: tx.now,
  }));
  await insertRows(tx, 'tasks', tasks);
  await recordEvents(tx, tasks, { kind: 'assigned', actorId: assignerId });
  for (const [index, { userId }] of seats.entries()) {
    if (userId && userId !== assignerId)
      await notify(tx, [userId], { kind: 'task.assigned', subjectId: tasks[index].id });
  }
  return tasks;
}

/** Makes a task for a joined member of any team that `owner` owns. Gives `{ task, member }` as rows. */
export async function createLinkedTask(tx, owner, { memberId, complaintId, title, instructions }) {
  const field = 'assignedMemberId';
  const place = await tx
    .selectFrom('teamMembers')
    .select('teamId')
    .where('id', '=', memberId)
    .executeTakeFirst();
  const team = place && (await lockRow(tx, 'teams', place.teamId));
  const member = team?.ownerId === owner.id && (await findSeat(tx, team.id, memberId));
  if (!member) refuse('unknown_member', { field });
  if (!member.userId) refuse('not_joined_yet', { field });
  const [task] = await insertTasks(tx, owner.id, [member], {
    title,
    instructions,
    complaintId,
    dates: dueColumns(),
  });
  return { task, member };
}

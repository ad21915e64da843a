import { isClosed } from '@election-platform/contract/complaint-rules';
import { tellViewers } from './announce.js';
import { findComplaint } from './records.js';
import { notify } from '../notifications/notify.js';

/** Shows a task's progress on the public timeline, and asks the candidate to resolve once it is done. */
async function followTask(tx, task, change) {
  const cancelled = change === 'deleted' && task.status !== 'done';
  const entry = await tx
    .updateTable('responses')
    .set((eb) => ({
      taskStatus: cancelled ? 'cancelled' : task.status,
      taskDoneAt: task.status === 'done' ? eb.fn.coalesce('taskDoneAt', eb.lit(tx.now)) : null,
      assignedMemberId: task.assigneeId,
      assignedArea: task.area,
    }))
    .where('taskId', '=', task.id)
    .returning('authorId')
    .executeTakeFirst();
  if (!entry) return;
  tellViewers(tx, task.complaintId);
  if (change !== 'done' || isClosed(await findComplaint(tx, task.complaintId))) return;
  const notice = { kind: 'petition.handled', subjectId: task.complaintId, detail: { event: 'workDone' } };
  await notify(tx, [entry.authorId], notice);
}

/**
 * Call inside each write that changes tasks, with their new rows. `change` is doing, blocked, todo, done, reopened,
 * reassigned, inherited, edited or deleted.
 */
export async function followLinkedTasks(tx, tasks, change) {
  for (const task of tasks.filter(({ complaintId }) => complaintId)) await followTask(tx, task, change);
}

/** A task copies its complaint's title. This changes that copy, and leaves what the team wrote around it. */
export function retitleTasks(tx, complaintId, from, to) {
  return tx
    .updateTable('tasks')
    .set((eb) => ({ title: eb.fn('replace', ['title', eb.val(from), eb.val(to)]) }))
    .where('complaintId', '=', complaintId)
    .execute();
}

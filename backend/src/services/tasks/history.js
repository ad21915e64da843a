import { insertRows, newId } from '../../db/rows.js';
import { followLinkedTasks } from '../complaints/assignments.js';

/** Adds the same entry to each task's history. A comment brings the `id` by which the app knows it. */
export function recordEvents(tx, tasks, { id, kind, actorId = null, text = null }) {
  const entry = { kind, actorId, text, createdAt: tx.now };
  const rows = tasks.map((task) => ({
    id: id ?? newId(),
    taskId: task.id,
    memberId: task.assigneeId,
    ...entry,
  }));
  return insertRows(tx, 'taskEvents', rows);
}

export async function recordChange(tx, tasks, event) {
  await recordEvents(tx, tasks, event);
  await followLinkedTasks(tx, tasks, event.kind);
}

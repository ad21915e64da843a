import { insertRows, newId } from '../../db/rows.js';

const listeners = [];

/**
 * Calls `listener(tx, task, change)` inside each write that changes a task linked to a complaint. `task` is its
 * new row, and `change` is doing, blocked, todo, done, reopened, reassigned, inherited, edited or deleted.
 */
export function onLinkedTaskChange(listener) {
  listeners.push(listener);
}

export async function tellListeners(tx, tasks, change) {
  for (const task of tasks.filter((each) => each.complaintId)) {
    for (const listener of listeners) await listener(tx, task, change);
  }
}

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
  await tellListeners(tx, tasks, event.kind);
}

import { recordChange } from './history.js';
import { announceAssignments } from './notices.js';

/** Passes a leaving member's tasks to a link of their chain. Finished ones go too, so that leads keep them. */
export async function handOverTasks(tx, seat, lead, actorId) {
  const tasks = await tx
    .updateTable('tasks')
    .set((eb) => ({ assigneeId: lead.memberId, inherited: 1, byFormerMember: eb.ref('isDone') }))
    .where('assigneeId', '=', seat.id)
    .returningAll()
    .execute();
  const unfinished = tasks.filter((task) => !task.isDone);
  await recordChange(tx, unfinished, { kind: 'inherited' });
  await announceAssignments(tx, unfinished, { actorId, detail: { event: 'inherited' } });
}

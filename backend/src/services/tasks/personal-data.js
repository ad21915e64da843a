import { isoTime } from '../../db/rows.js';
import { heldBy } from './lists.js';

export async function exportData({ db }, user) {
  const tasks = await db.read
    .selectFrom('tasks')
    .select(['title', 'instructions', 'area', 'due', 'status'])
    .where(heldBy(db.read, user))
    .execute();
  const notes = await db.read
    .selectFrom('taskEvents')
    .select(['kind', 'text', 'createdAt'])
    .where('actorId', '=', user.id)
    .where('text', 'is not', null)
    .execute();
  return { tasks, taskNotes: notes.map((note) => ({ ...note, createdAt: isoTime(note.createdAt) })) };
}

/** Tasks stay with the team. What this person wrote on them goes. */
export async function erase(tx, user) {
  const blocks = tx.selectFrom('taskEvents').where('actorId', '=', user.id).where('kind', '=', 'blocked');
  await tx
    .updateTable('tasks')
    .set({ blockedReason: null })
    .where('id', 'in', blocks.select('taskId'))
    .where('blockedReason', 'in', blocks.select('text'))
    .execute();
  await tx.deleteFrom('taskEvents').where('actorId', '=', user.id).where('kind', '=', 'comment').execute();
  await tx.updateTable('taskEvents').set({ text: null }).where('actorId', '=', user.id).execute();
}

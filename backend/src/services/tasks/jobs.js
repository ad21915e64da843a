import { setImmediate as breathe } from 'node:timers/promises';
import { MINUTE } from '@election-platform/contract/limits';
import { notifyHolders, TASKS_PER_STEP } from './notices.js';

// Clearing `remindAt` claims a task, so each due date brings one reminder however often this runs.
async function remindSome(tx) {
  const due = tx.selectFrom('tasks').select('id').where('remindAt', '<', tx.now).limit(TASKS_PER_STEP);
  const tasks = await tx
    .updateTable('tasks')
    .set({ remindAt: null })
    .where('id', 'in', due)
    .where('remindAt', 'is not', null)
    .returning(['id', 'isDone'])
    .execute();
  const taskIds = tasks.filter((task) => !task.isDone).map((task) => task.id);
  if (taskIds.length) await notifyHolders(tx, { taskIds, kind: 'task.overdue' });
  return tasks.length;
}

export const jobs = {
  remindOverdueTasks: {
    every: MINUTE,
    async run({ db }) {
      while (await db.write(remindSome)) await breathe();
    },
  },
  notifyTaskHolders: {
    async run({ db }, step, job) {
      await db.write(async (tx) => {
        // Removing the job with its work keeps a crash from repeating it.
        if (await tx.deleteFrom('jobs').where('id', '=', job.id).returning('id').executeTakeFirst())
          await notifyHolders(tx, step);
      });
      await breathe();
    },
  },
};

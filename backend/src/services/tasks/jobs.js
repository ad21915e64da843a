import { MINUTE } from '@election-platform/contract/limits';
import { writeInSteps } from '../../db/steps.js';
import { inOneWrite } from '../../platform/jobs.js';
import { assignMore } from './create.js';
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
  remindOverdueTasks: { every: MINUTE, run: ({ db }) => writeInSteps(db, remindSome) },
  notifyTaskHolders: { run: inOneWrite(notifyHolders) },
  assignMoreTasks: { run: inOneWrite(assignMore) },
};

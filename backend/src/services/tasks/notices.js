import { chunksOf } from '../../db/rows.js';
import { scheduleJob } from '../../platform/jobs.js';
import { tellUsers } from '../../platform/live.js';
import { notify } from '../notifications/notify.js';
import { reaches, membershipIn } from '../teams/membership.js';
import { chainAbove, managersOf } from '../teams/tree.js';
import { tasksById } from './queries.js';

export const TASKS_PER_STEP = 50;

/** Notifies whoever has each of these tasks now, unless it is `actorId`. */
export async function notifyHolders(tx, { taskIds, actorId, ...notice }) {
  for (const { id, holderId } of await tasksById(tx, taskIds)) {
    if (holderId !== actorId) await notify(tx, [holderId], { ...notice, subjectId: id });
  }
}

/** The first step goes with this write, and the rest follow as jobs. */
export async function announceAssignments(tx, tasks, { actorId, detail }) {
  const steps = [
    ...chunksOf(
      tasks.map((task) => task.id),
      TASKS_PER_STEP,
    ),
  ];
  const [first, ...rest] = steps.map((taskIds) => ({ taskIds, actorId, detail, kind: 'task.assigned' }));
  if (first) await notifyHolders(tx, first);
  for (const step of rest) await scheduleJob(tx, 'notifyTaskHolders', step);
}

/** Who hears how a task is going: its assigner while they may still read it, otherwise the nearest lead. */
export async function overseerOf(tx, team, task) {
  const assigner = task.assignerId && (await membershipIn(tx, team.id, task.assignerId));
  if (assigner && reaches(assigner, task)) return task.assignerId;
  return (await chainAbove(tx, team, task))[0].userId;
}

/** Refreshes a task on the screens of all who may read it. */
export async function refreshReaders(tx, team, task) {
  const above = [...(await chainAbove(tx, team, task)), ...(await managersOf(tx, team.id))];
  const readers = new Set([task.holderId, ...above.map((person) => person.userId)].filter(Boolean));
  tellUsers(tx, [...readers], { type: 'task.updated', subjectId: task.id });
}

import { inBranch } from '../teams/paths.js';

/** A query, with nothing selected yet, for the tasks that a membership may read. */
export function tasksOfBranch(q, { team, manages, branch }) {
  const tasks = q.selectFrom('tasks');
  if (manages) return tasks.where('tasks.teamId', '=', team.id);
  return tasks.where('assigneeId', 'in', q.selectFrom('teamMembers').select('id').where(inBranch(branch)));
}

function countOpen(tasks, now) {
  return tasks
    .select((eb) => [
      eb.fn.countAll().as('openTasks'),
      eb.fn.countAll().filterWhere('dueAt', '<', now).as('overdueTasks'),
    ])
    .where('isDone', '=', 0);
}

export const countBranchTasks = (q, membership, now) =>
  countOpen(tasksOfBranch(q, membership), now).executeTakeFirst();

/** Gives a function from a seat's id to its `{ openTasks, overdueTasks }`. */
export async function countTasksBySeat(q, seatIds, now) {
  const rows = await countOpen(q.selectFrom('tasks'), now)
    .select('assigneeId')
    .where('assigneeId', 'in', seatIds)
    .groupBy('assigneeId')
    .execute();
  const counts = new Map(rows.map(({ assigneeId, ...figures }) => [assigneeId, figures]));
  return (seatId) => counts.get(seatId) ?? { openTasks: 0, overdueTasks: 0 };
}

/** Selects tasks with what their view and their rules need: names, and the `holderId` and `path` of their assignee. */
export function withPeople(tasks) {
  return tasks
    .innerJoin('teams', 'teams.id', 'tasks.teamId')
    .leftJoin('teamMembers as seat', 'seat.id', 'tasks.assigneeId')
    .innerJoin('users as owner', 'owner.id', 'teams.ownerId')
    .leftJoin('users as assigner', 'assigner.id', 'tasks.assignerId')
    .selectAll('tasks')
    .select(['teams.name as teamName', 'assigner.name as assignerName'])
    .select((eb) => [
      eb
        .selectFrom('complaints')
        .select('complaints.status')
        .whereRef('complaints.id', '=', 'tasks.complaintId')
        .as('complaintStatus'),
      eb
        .selectFrom('stations')
        .select('stations.name')
        .whereRef('stations.id', '=', 'tasks.stationId')
        .as('stationName'),
      eb.fn.coalesce('seat.name', 'owner.name').as('assigneeName'),
      eb.fn.coalesce('seat.path', eb.val('')).as('path'),
      eb
        .case()
        .when('seat.id', 'is', null)
        .then(eb.ref('owner.id'))
        .else(eb.ref('seat.userId'))
        .end()
        .as('holderId'),
    ]);
}

export const tasksById = (q, ids) => withPeople(q.selectFrom('tasks')).where('tasks.id', 'in', ids).execute();

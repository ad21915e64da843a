import { sql } from 'kysely';
import { inBranch, PAST_THE_END } from './paths.js';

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

/** For each of these seats, by its id: the people under it, and the open tasks of it and them together. */
export async function countByBranch(q, seatIds, now) {
  if (!seatIds.length) return new Map();
  const rows = await q
    .selectFrom('teamMembers as head')
    .leftJoin('teamMembers as seat', (join) =>
      join
        .onRef('seat.teamId', '=', 'head.teamId')
        .onRef('seat.path', '>=', 'head.path')
        .on('seat.path', '<', sql`head.path || ${sql.lit(PAST_THE_END)}`),
    )
    .leftJoin('tasks', (join) => join.onRef('assigneeId', '=', 'seat.id').on('isDone', '=', 0))
    .select(({ fn }) => [
      'head.id',
      sql`count(distinct seat.id) - 1`.as('branchCount'),
      fn.count('tasks.id').as('branchOpenTasks'),
      fn.count('tasks.id').filterWhere('dueAt', '<', now).as('branchOverdueTasks'),
    ])
    .where('head.id', 'in', seatIds)
    .groupBy('head.id')
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

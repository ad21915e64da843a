import { isOverdue } from '@election-platform/contract/tasks';
import { fold } from '@election-platform/contract/text';
import { isoTime } from '../../db/rows.js';
import { csvFile, everyItem, headersFor } from '../../platform/csv-export.js';
import { pageOf } from '../../platform/paging.js';
import { reaches, requireMembership } from '../teams/membership.js';
import { tasksOfBranch } from '../teams/workload.js';
import { openTask, readTask, membershipsFor, viewOfTask } from './access.js';
import { withPeople } from './queries.js';

const ORDER = { by: ['tasks.isDone', 'tasks.dueAt', 'tasks.id'], direction: 'asc' };
const COLUMNS = [
  'title',
  'assigneeName',
  'area',
  'status',
  'due',
  'overdue',
  'blockedReason',
  'instructions',
  'assignerName',
  'createdAt',
  'updatedAt',
  'stationName',
];

export const getTask = ({ db }, user, { taskId }) => readTask(db.read, taskId, user);

/** A `where` condition for the tasks that are with this user, as a member or as an owner. */
export function heldBy(q, user) {
  const ids = q.selectFrom('tasks').select('tasks.id').where('byFormerMember', '=', 0);
  const asMember = ids.where(
    'assigneeId',
    'in',
    q.selectFrom('teamMembers').select('id').where('userId', '=', user.id),
  );
  const asOwner = ids
    .where('assigneeId', 'is', null)
    .where('teamId', 'in', q.selectFrom('teams').select('id').where('ownerId', '=', user.id));
  return (eb) => eb('tasks.id', 'in', asMember.unionAll(asOwner));
}

export function listTasks({ db }, user, page) {
  const tasks = withPeople(db.read.selectFrom('tasks')).where(heldBy(db.read, user));
  return pageOf(tasks, page, ORDER, async (rows) => {
    const memberships = await membershipsFor(db.read, rows, user);
    return rows
      .filter((task) => memberships.get(task.teamId))
      .map((task) => viewOfTask(task, memberships.get(task.teamId), user));
  });
}

export async function listTeamTasks(
  { db, clock },
  user,
  { teamId, status, area, assigneeId, stationId, overdue, ...page },
) {
  const membership = await requireMembership(db.read, teamId, user);
  // No index holds these two filters, and a rare value means going through the whole branch.
  let tasks = withPeople(tasksOfBranch(status || area ? db.aside : db.read, membership));
  if (status) tasks = tasks.where('isDone', '=', Number(status === 'done')).where('status', '=', status);
  if (area) tasks = tasks.where('tasks.areaKey', '=', fold(area));
  if (assigneeId) tasks = tasks.where('assigneeId', '=', assigneeId).where('byFormerMember', '=', 0);
  if (stationId) tasks = tasks.where('stationId', '=', stationId);
  if (overdue) tasks = tasks.where('isDone', '=', 0).where('dueAt', '<', clock.now());
  return pageOf(tasks, page, ORDER, (rows) => rows.map((task) => viewOfTask(task, membership, user)));
}

export async function exportTasks(ctx, user, filters, req) {
  await requireMembership(ctx.db.read, filters.teamId, user);
  async function* rows() {
    for await (const task of everyItem((page) => listTeamTasks(ctx, user, { ...filters, ...page })))
      yield { ...task, overdue: isOverdue(task, ctx.clock.now()) };
  }
  return csvFile('tasks.csv', headersFor(req, 'tasks:columns', COLUMNS), rows());
}

export async function listTaskEvents({ db }, user, { taskId, ...page }) {
  const { membership } = await openTask(db.read, taskId, user);
  const events = db.read
    .selectFrom('taskEvents')
    .leftJoin('users', 'users.id', 'taskEvents.actorId')
    .leftJoin('teamMembers as seat', 'seat.id', 'taskEvents.memberId')
    .select([
      'taskEvents.id',
      'kind',
      'text',
      'taskEvents.createdAt',
      'users.name as actorName',
      'seat.name',
      'path',
    ])
    .where('taskId', '=', taskId);
  return pageOf(events, page, { by: ['taskEvents.createdAt', 'taskEvents.id'] }, (rows) =>
    rows.map(({ name, path, createdAt, ...event }) => ({
      ...event,
      // An earlier assignee may sit in a branch that this reader cannot see.
      memberName: path && reaches(membership, { path }) ? name : null,
      createdAt: isoTime(createdAt),
    })),
  );
}

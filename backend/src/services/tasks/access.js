import { isClosed } from '@election-platform/contract/complaint-rules';
import { isoTime, lockRow } from '../../db/rows.js';
import { found, refuse } from '../../platform/refusal.js';
import { versionOfFields } from '../../platform/versions.js';
import { reaches, membershipIn } from '../teams/membership.js';
import { tasksById } from './queries.js';

const AS_STORED = [
  'id',
  'teamId',
  'teamName',
  'assigneeId',
  'assignerName',
  'complaintId',
  'title',
  'instructions',
  'area',
  'stationId',
  'stationName',
  'due',
  'status',
  'blockedReason',
];

/** A task that this user may read, as `{ task, membership }`. */
export async function openTask(q, taskId, user) {
  const task = found((await tasksById(q, [taskId]))[0]);
  const membership = await membershipIn(q, task.teamId, user.id);
  return membership && reaches(membership, task) ? { task, membership } : refuse('task_out_of_reach');
}

/** The same, and neither the task nor the tree can change until the commit. */
export async function lockTask(tx, taskId, user) {
  const { teamId } = found(
    await tx.selectFrom('tasks').select('teamId').where('id', '=', taskId).executeTakeFirst(),
  );
  await lockRow(tx, 'teams', teamId);
  return openTask(tx, taskId, user);
}

/** What a reader of a task may do. Whoever inherited one can hand it on. */
export function rightsOver(task, membership, user) {
  const isMine = task.holderId === user.id;
  const isAssigner = membership.manages || task.assignerId === user.id;
  return {
    isMine: isMine && !task.byFormerMember,
    canManage: isAssigner || !isMine || task.inherited === 1,
    canDelete: isAssigner && !task.complaintId,
  };
}

export const versionOfTask = (task) =>
  versionOfFields(task, ['title', 'instructions', 'area', 'stationId', 'due']);

export function viewOfTask(task, membership, user) {
  return {
    ...Object.fromEntries(AS_STORED.map((field) => [field, task[field]])),
    assigneeName: task.byFormerMember ? null : task.assigneeName,
    complaintClosed: isClosed({ status: task.complaintStatus }),
    dueAt: task.due && isoTime(task.dueAt),
    ...rightsOver(task, membership, user),
    version: versionOfTask(task),
    createdAt: isoTime(task.createdAt),
    updatedAt: isoTime(task.updatedAt),
  };
}

export async function readTask(q, taskId, user) {
  const { task, membership } = await openTask(q, taskId, user);
  return viewOfTask(task, membership, user);
}

/** The user's membership in each team that these tasks belong to. */
export async function membershipsFor(q, tasks, user) {
  const memberships = new Map();
  for (const teamId of new Set(tasks.map((task) => task.teamId)))
    memberships.set(teamId, await membershipIn(q, teamId, user.id));
  return memberships;
}

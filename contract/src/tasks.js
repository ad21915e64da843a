import * as z from 'zod';
import {
  day,
  done,
  flag,
  formVersion,
  id,
  optional,
  pageInput,
  pageOf,
  replayId,
  text,
  time,
} from './fields.js';
import { areaName } from './teams.js';

export const TASK_COMMENT_LENGTH = 2000;
export const TASK_STATUSES = ['todo', 'doing', 'blocked', 'done'];
export const MOST_TASKS_AT_ONCE = 10_000;
/** Who can be given a task at once, and the field that says which of them. */
export const AUDIENCES = { members: 'assigneeIds', branch: 'branchOf', area: 'areaName', everyone: null };

/** Where an assignee can take a task next. Only reopening brings one back from done. */
export const NEXT_STATUSES = {
  todo: ['doing', 'blocked'],
  doing: ['done', 'blocked'],
  blocked: ['doing', 'todo'],
  done: [],
};

export const isOverdue = (task, now) =>
  task.status !== 'done' && task.dueAt !== null && new Date(task.dueAt) < now;

const status = z.enum(TASK_STATUSES);
const title = text(1, 120);
const instructions = text(0, 2000);
const note = text(1, 500);
/** A task falls due when the day `due` ends in `timeZone`. */
const dueDay = { due: optional(day), timeZone: text(1, 64).default('UTC') };

export const Task = z.object({
  id,
  teamId: id,
  teamName: z.string(),
  /** Null while the task is with the team's owner. */
  assigneeId: id.nullable(),
  /** Null when whoever finished it has left the team. */
  assigneeName: z.string().nullable(),
  assignerName: z.string().nullable(),
  complaintId: id.nullable(),
  complaintClosed: z.boolean(),
  title: z.string(),
  instructions: z.string(),
  area: z.string(),
  stationId: id.nullable(),
  stationName: z.string().nullable(),
  due: day.nullable(),
  dueAt: time.nullable(),
  status,
  blockedReason: z.string().nullable(),
  isMine: z.boolean(),
  canManage: z.boolean(),
  canDelete: z.boolean(),
  version: z.string(),
  createdAt: time,
  updatedAt: time,
});

const TaskEvent = z.object({
  id,
  kind: z.enum(['assigned', 'reassigned', 'inherited', 'edited', 'reopened', 'comment', ...TASK_STATUSES]),
  actorName: z.string().nullable(),
  memberName: z.string().nullable(),
  text: z.string().nullable(),
  createdAt: time,
});

const boardFilters = {
  status: optional(status),
  area: optional(areaName),
  assigneeId: optional(id),
  stationId: optional(id),
  overdue: flag.default(false),
};

function audienceIsNamed({ value, issues }) {
  const field = AUDIENCES[value.audience];
  if (field && !value[field]?.length)
    issues.push({ code: 'custom', message: 'audience_needed', path: [field], input: value });
}

export const calls = {
  listTasks: {
    route: 'GET /tasks',
    summary: 'List your tasks in every team: unfinished ones first, by due date',
    input: z.object(pageInput),
    output: pageOf(Task),
  },
  listTeamTasks: {
    route: 'GET /teams/:teamId/tasks',
    summary: 'List the tasks of your branch: unfinished ones first, by due date',
    input: z.object({ ...boardFilters, ...pageInput }),
    output: pageOf(Task),
  },
  exportTasks: {
    route: 'GET /teams/:teamId/tasks.csv',
    summary: 'Download the tasks of your branch as a spreadsheet',
    input: z.object(boardFilters),
    produces: 'text/csv',
  },
  assignTasks: {
    route: 'POST /teams/:teamId/tasks',
    summary: 'Give some members, a branch, an area or everyone under you each their own copy of a task',
    input: z
      .object({
        id: replayId,
        title,
        instructions: instructions.default(''),
        area: areaName.default(''),
        stationId: optional(id),
        ...dueDay,
        audience: z.enum(Object.keys(AUDIENCES)).default('members'),
        assigneeIds: z.array(id).max(500).optional(),
        branchOf: optional(id),
        areaName: optional(areaName),
      })
      .check(audienceIsNamed),
    output: z.object({ count: z.int(), firstTaskId: id }),
  },
  getTask: { route: 'GET /tasks/:taskId', summary: 'Read a task of your branch', output: Task },
  updateTask: {
    route: 'PATCH /tasks/:taskId',
    summary: 'Edit or reassign a task; a new assignee starts it afresh',
    input: z.object({
      title: title.optional(),
      instructions: instructions.optional(),
      area: areaName.optional(),
      stationId: optional(id),
      ...dueDay,
      assigneeId: id.optional(),
      version: formVersion,
    }),
    output: Task,
  },
  deleteTask: { route: 'DELETE /tasks/:taskId', summary: 'Delete a task that you assigned', output: done },
  moveTask: {
    route: 'POST /tasks/:taskId/move',
    summary: 'Move your task to its next state; blocked needs a reason',
    priority: 'field',
    input: z
      .object({ id: replayId, status, reason: optional(note) })
      .refine((move) => move.status !== 'blocked' || move.reason, { path: ['reason'], error: 'required' }),
    output: Task,
  },
  reopenTask: {
    route: 'POST /tasks/:taskId/reopen',
    summary: 'Send a finished task back to do',
    input: z.object({ id: replayId, reason: optional(note) }),
    output: Task,
  },
  listTaskEvents: {
    route: 'GET /tasks/:taskId/history',
    summary: 'List the changes and comments of a task, newest first',
    input: z.object(pageInput),
    output: pageOf(TaskEvent),
  },
  commentOnTask: {
    route: 'POST /tasks/:taskId/comments',
    summary: 'Comment on a task',
    input: z.object({ id: replayId, text: text(1, TASK_COMMENT_LENGTH) }),
    output: done,
  },
};

export const errors = {
  task_out_of_reach: 403,
  assignee_only: 403,
  assigner_only: 403,
  bad_task_move: 409,
  task_not_done: 409,
  task_is_done: 409,
  task_is_linked: 409,
  audience_needed: 422,
  audience_empty: 422,
  audience_too_large: 422,
  due_day_passed: 422,
  unknown_due_zone: 422,
};

export const noticeKinds = {
  'task.assigned': { topic: 'tasks', path: '/tasks/:id' },
  'task.updated': { topic: 'tasks', path: '/tasks/:id' },
  'task.commented': { topic: 'tasks', path: '/tasks/:id' },
  'task.overdue': { topic: 'tasks', path: '/tasks/:id' },
};

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DAY } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

const server = await startTestServer();
after(() => server.close());

async function teamWithTask(details) {
  const team = await smallTeam(server);
  const task = { teamId: team.teamId, title: 'Canvass', assigneeIds: [team.worker.memberId], ...details };
  return { ...team, taskId: (await team.lead.assignTasks(task)).firstTaskId };
}
const noticesOf = async (client, kind) =>
  (await client.listNotifications({ limit: 100 })).items.filter((item) => item.kind === kind);
const dayIn = (days) => new Date(server.clock.now() + days * DAY).toISOString().slice(0, 10);

test('an assignee is told, and moves a task from to do to done by way of blocked', async () => {
  const { taskId, lead, worker } = await teamWithTask();
  assert.equal((await noticesOf(worker, 'task.assigned'))[0].title, 'Canvass');
  assert.equal((await worker.listTasks()).items[0].area, 'North ward');
  await refused(worker.moveTask({ taskId, status: 'done' }), 'bad_task_move');
  await refused(lead.moveTask({ taskId, status: 'doing' }), 'assignee_only');
  await refused(worker.moveTask({ taskId, status: 'blocked', reason: ' ' }), 'invalid_input');
  assert.equal(
    (await worker.moveTask({ taskId, status: 'blocked', reason: 'No fuel' })).blockedReason,
    'No fuel',
  );
  for (const status of ['doing', 'done']) await worker.moveTask({ taskId, status });
  await refused(worker.moveTask({ taskId, status: 'doing' }), 'bad_task_move');

  assert.deepEqual(
    (await noticesOf(lead, 'task.updated')).map(({ detail, earlierCount }) => [detail.event, earlierCount]),
    [['done', 1]],
  );
  const { items } = await lead.listTaskEvents({ taskId });
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['done', 'doing', 'blocked', 'assigned'],
  );
});

test('an assignment, a move or a comment sent again has no second effect', async () => {
  const id = randomUUID();
  const { teamId, taskId, lead, worker } = await teamWithTask({ id });
  await lead.assignTasks({ id, teamId, title: 'Canvass', assigneeIds: [worker.memberId] });
  const move = { id: randomUUID(), taskId, status: 'doing' };
  const comment = { id: randomUUID(), taskId, text: 'On my way' };
  await Promise.all([1, 2, 3].flatMap(() => [worker.moveTask(move), worker.commentOnTask(comment)]));
  assert.equal((await worker.listTasks()).items.length, 1);
  assert.equal((await worker.listTaskEvents({ taskId })).items.length, 3);
  assert.equal((await noticesOf(lead, 'task.commented')).length, 1);
});

test('a task goes to several people, a branch, an area or everyone, within the assigner’s branch', async () => {
  const { teamId, owner, lead, worker, join, invite } = await smallTeam(server);
  const docker = await join({ areaName: 'Docks' });
  const pending = await invite({ under: lead, areaName: 'DOCKS' });
  const count = async (client, audience) =>
    (await client.assignTasks({ teamId, title: 'Canvass', ...audience })).count;
  assert.equal(await count(owner, { assigneeIds: [worker.memberId, docker.memberId, docker.memberId] }), 2);
  assert.equal(await count(owner, { audience: 'branch', branchOf: lead.memberId }), 3);
  assert.equal(await count(owner, { audience: 'area', areaName: 'docks' }), 2);
  assert.equal(await count(lead, { audience: 'area', areaName: 'docks' }), 1);
  assert.equal(await count(lead, { audience: 'everyone' }), 2);
  await refused(count(lead, { assigneeIds: [worker.memberId, docker.memberId] }), 'outside_branch');
  await refused(count(worker, { audience: 'everyone' }), 'audience_empty');
  await refused(count(owner, { audience: 'branch' }), 'invalid_input');

  const person = await server.person();
  await person.joinTeam({ code: pending.joinCode });
  assert.equal((await person.listTasks()).items.length, 4);
});

test('everyone in a large audience is told once', async () => {
  const { teamId, owner, join } = await smallTeam(server);
  const members = await Promise.all(Array.from({ length: 110 }, () => join()));
  await owner.assignTasks({ teamId, title: 'Be at your station', audience: 'everyone' });
  await server.runJobs();
  for (const member of members) assert.equal((await noticesOf(member, 'task.assigned')).length, 1);
});

test('a task is due at the end of its local day, and brings one reminder when overdue', async () => {
  const due = dayIn(2);
  const { teamId, taskId, lead, worker } = await teamWithTask({ due, timeZone: 'Asia/Karachi' });
  assert.equal((await worker.getTask({ taskId })).dueAt, `${due}T18:59:59.999Z`);
  assert.equal((await lead.updateTask({ taskId, due, timeZone: 'UTC' })).dueAt, `${due}T18:59:59.999Z`);
  await refused(lead.updateTask({ taskId, due: dayIn(-2) }), 'due_day_passed');
  await refused(lead.updateTask({ taskId, due: dayIn(3), timeZone: 'Mars/Base' }), 'unknown_due_zone');

  for (const [time, overdue] of [
    ['18:50', 0],
    ['19:10', 1],
    ['23:00', 1],
  ]) {
    server.clock.set(`${due}T${time}Z`);
    await server.runJobs();
    assert.equal((await noticesOf(worker, 'task.overdue')).length, overdue);
    assert.equal((await lead.getMember({ teamId, memberId: worker.memberId })).overdueTasks, overdue);
    assert.equal((await lead.listTeamTasks({ teamId, overdue: true })).items.length, overdue);
  }
  assert.equal((await lead.updateTask({ taskId, due: null })).dueAt, null);
});

test('the assigner edits, reassigns and reopens; the assignee cannot, and loses a reassigned task', async () => {
  const { taskId, lead, worker, join } = await teamWithTask();
  const [next, stranger] = [await join({ under: lead }), await join()];
  await refused(worker.updateTask({ taskId, title: 'Rest' }), 'assigner_only');
  await refused(worker.deleteTask({ taskId }), 'assigner_only');
  await refused(stranger.getTask({ taskId }), 'task_out_of_reach');
  await refused(lead.updateTask({ taskId, assigneeId: stranger.memberId }), 'outside_branch');
  await refused(lead.reopenTask({ taskId }), 'task_not_done');

  await worker.moveTask({ taskId, status: 'doing' });
  const changed = await lead.updateTask({ taskId, title: 'Canvass twice', assigneeId: next.memberId });
  assert.deepEqual([changed.title, changed.status], ['Canvass twice', 'todo']);
  await refused(worker.moveTask({ taskId, status: 'done' }), 'task_out_of_reach');
  assert.equal((await noticesOf(worker, 'task.assigned'))[0].title, null);

  for (const status of ['doing', 'done']) await next.moveTask({ taskId, status });
  await refused(lead.updateTask({ taskId, assigneeId: worker.memberId }), 'task_is_done');
  assert.equal((await lead.reopenTask({ taskId, reason: 'One street was missed' })).status, 'todo');
  await lead.deleteTask({ taskId });
  await refused(next.getTask({ taskId }), 'not_found');
});

test('unfinished tasks pass up when someone leaves, as far as the owner, and can be handed on', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const give = async (title) =>
    (await owner.assignTasks({ teamId, title, assigneeIds: [worker.memberId] })).firstTaskId;
  const [taskId, finished] = [await give('Open'), await give('Finished')];
  for (const status of ['doing', 'done']) await worker.moveTask({ taskId: finished, status });

  await worker.removeMember({ teamId, memberId: worker.memberId });
  await refused(worker.getTask({ taskId }), 'task_out_of_reach');
  assert.deepEqual(
    (await lead.listTasks()).items.map(({ id, canManage }) => [id, canManage]),
    [[taskId, true]],
  );
  assert.equal((await lead.getTask({ taskId: finished })).assigneeName, null);

  await owner.removeMember({ teamId, memberId: lead.memberId });
  assert.deepEqual(
    (await owner.listTasks()).items.map(({ id }) => id),
    [taskId],
  );
  await owner.moveTask({ taskId, status: 'doing' });
  await owner.updateTask({ taskId, assigneeId: (await join()).memberId });
  assert.deepEqual((await owner.listTasks()).items, []);
});

test('a lead’s board and its export hold their branch alone, filtered and paged', async () => {
  const { teamId, taskId, owner, lead, worker, join } = await teamWithTask({
    title: '=HYPERLINK("x")',
    area: 'Docks',
  });
  await join();
  await owner.assignTasks({ teamId, title: 'Rally', audience: 'everyone', due: dayIn(1) });
  await worker.moveTask({ taskId, status: 'doing' });
  const board = async (filters) => (await lead.listTeamTasks({ teamId, ...filters })).items.length;
  const counts = [{}, { status: 'doing' }, { area: 'docks' }, { assigneeId: worker.memberId }].map(board);
  assert.deepEqual(await Promise.all(counts), [3, 1, 1, 2]);
  assert.equal((await lead.listTeamAreas({ teamId, of: 'tasks' })).items.length, 2);
  assert.equal((await lead.getTeam({ teamId })).openTasks, 3);

  const { nextCursor: cursor } = await lead.listTeamTasks({ teamId, limit: 2 });
  assert.deepEqual(
    (await lead.listTeamTasks({ teamId, cursor })).items.map(({ id }) => id),
    [taskId],
  );
  const rows = parse(await lead.exportTasks({ teamId }), { columns: true, bom: true });
  assert.deepEqual(
    rows.map((row) => row.Task),
    ['Rally', 'Rally', `'=HYPERLINK("x")`],
  );
  await refused((await server.person()).exportTasks({ teamId }), 'not_in_team');
});

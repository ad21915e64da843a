import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { emergency, feedOf, report } from './support/reports.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const now = () => new Date(server.clock.now()).toISOString();
const progress = (name, counts) => ({ name, todo: 0, doing: 0, blocked: 0, done: 0, ...counts });

async function assign({ owner, teamId }, member, fields) {
  const task = { teamId, title: 'Check the station', assigneeIds: [member.memberId], ...fields };
  return (await owner.assignTasks(task)).firstTaskId;
}

test('a lead’s overview counts their own branch: emergencies, tasks and who is quiet today', async () => {
  const team = await smallTeam(server);
  const { teamId, owner, lead, worker, join, invite } = team;
  const quiet = await join({ name: 'Quentin Quiet', under: worker });
  const outsider = await join({ name: 'Otto Other' });
  await invite({ under: lead });
  await report(quiet, teamId);
  const taskId = await assign(team, worker, { area: 'Mill Lane' });
  await worker.moveTask({ taskId, status: 'doing' });
  await assign(team, quiet, { area: 'mill lane', due: now().slice(0, 10) });
  await assign(team, outsider, { area: 'Quarry' });

  server.clock.advance(3 * DAY);
  const since = now();
  const { id } = await emergency(worker, teamId);
  await emergency(outsider, teamId);

  const { emergencies, ...figures } = await lead.getTeamOverview({ teamId, since });
  assert.deepEqual(
    emergencies.items.map((item) => item.id),
    [id],
  );
  assert.deepEqual(figures, {
    memberCount: 2,
    quietCount: 1,
    overdueCount: 1,
    branches: [progress('Wale Worker', { todo: 1, doing: 1 })],
    areas: [progress('Mill Lane', { todo: 1, doing: 1 })],
  });
  assert.deepEqual(
    (await lead.listQuietMembers({ teamId, since })).items.map(({ name }) => name),
    ['Quentin Quiet'],
  );
  assert.deepEqual((await owner.getTeamOverview({ teamId, since })).branches, [
    progress('Lena Lead', { todo: 1, doing: 1 }),
    progress('Otto Other', { todo: 1 }),
  ]);
});

test('past eight areas, the overview sums the rest and loses no task', async () => {
  const team = await smallTeam(server);
  for (let n = 0; n < 10; n++) await assign(team, team.worker, { area: `Ward ${n}` });
  const { areas } = await team.owner.getTeamOverview({ teamId: team.teamId, since: now() });
  assert.deepEqual([areas.length, areas.at(-1)], [9, progress(null, { todo: 2 })]);
});

test('a report is tied to its sender’s task, and still arrives when the task is not theirs', async () => {
  const team = await smallTeam(server);
  const { teamId, lead, worker } = team;
  const taskId = await assign(team, worker);
  const tied = await report(worker, teamId, { taskId });
  assert.equal((await lead.getReport({ reportId: tied.id })).taskTitle, 'Check the station');
  assert.equal((await report(worker, teamId, { taskId: await assign(team, lead) })).taskId, null);
  assert.deepEqual(await feedOf(lead, teamId, { taskId }), [tied.id]);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { filedComplaint, gatherSupport, WATER_MAIN } from './support/complaints.js';
import { startTestServer } from './support/server.js';
import { emptyTeam, smallTeam } from './support/teams.js';

const server = await startTestServer();
after(server.close);
const titles = (items) => items.map(({ title }) => title);
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();

test('Home opens empty on a new server, signed in or out', async () => {
  const empty = {
    elections: [],
    counting: [],
    complaints: [],
    hasComplaints: false,
    surveys: [],
    news: [],
    needsTeam: false,
    isInvited: false,
    waitingPetitions: 0,
    waitingRoleRequests: 0,
  };
  assert.deepEqual(await server.visitor.getHome(), empty);
  assert.deepEqual(await (await server.person()).getHome(), empty);
});

test("Home shows everyone the upcoming elections, and a resident only their own area's complaints and surveys", async () => {
  const admin = await server.admin();
  for (const [title, days] of [
    ['Coming', 30],
    ['Gone', -30],
  ])
    await admin.createElection({
      title,
      level: 'national',
      date: inDays(days).slice(0, 10),
      timeZone: 'UTC',
    });
  const { area, author, complaint, ref } = await filedComplaint(server);
  await gatherSupport(server, ref, 1, { area });
  await author.createComplaint({ ...WATER_MAIN, title: 'Supported by nobody', constituencyId: area.id });
  const pollster = await server.person({ roles: ['organisation'] });
  const survey = await pollster.createSurvey({
    title: 'Bus routes',
    questions: [{ id: 'q1', kind: 'scale', text: 'How good is the bus?' }],
    target: { constituencyIds: [area.id] },
    opensAt: inDays(-1),
    closesAt: inDays(5),
  });
  await pollster.publishSurvey({ surveyId: survey.id });

  const seenBy = async (client) => {
    const { elections, complaints, surveys } = await client.getHome();
    return [elections, complaints, surveys].map(titles);
  };
  assert.deepEqual(await seenBy(author), [['Coming'], [complaint.title], ['Bus routes']]);
  assert.deepEqual(await seenBy(await server.person({ area: await server.area() })), [['Coming'], [], []]);
  assert.deepEqual(await seenBy(server.visitor), [['Coming'], [complaint.title], []]);
});

test('Home tells a candidate without members to add one, and only an administrator of waiting requests', async () => {
  const { owner, invite } = await emptyTeam(server);
  assert.equal((await owner.getHome()).needsTeam, true);
  await invite();
  await owner.requestRole({ role: 'news', orgName: 'Daily Dial' });
  const { needsTeam, waitingRoleRequests } = await owner.getHome();
  assert.deepEqual([needsTeam, waitingRoleRequests], [false, 0]);
  assert.equal((await (await server.admin()).getHome()).waitingRoleRequests, 1);
});

test('Home tells a candidate of a petition until they handle it', async () => {
  const { area, complaint, ref } = await filedComplaint(server);
  const candidate = await server.candidate({ area });
  const waiting = async () => (await candidate.getHome()).waitingPetitions;
  assert.equal(await waiting(), 0);
  await gatherSupport(server, ref, 50, { area });
  assert.equal(await waiting(), 1);
  await candidate.respondToPetition({ complaintId: complaint.id, action: 'acknowledge', text: 'Seen' });
  assert.equal(await waiting(), 0);
});

test('one request gives each person what the six calls around every screen would', async () => {
  const { teamId, lead, worker } = await smallTeam(server);
  await lead.assignTasks({ teamId, title: 'Canvass', assigneeIds: [worker.memberId] });
  await worker.createReport({ teamId, type: 'emergency', text: 'A crowd is blocking the door' });
  assert.deepEqual(titles((await worker.getShell()).tasks.items), ['Canvass']);
  assert.equal((await lead.getShell()).emergencies.count, 1);

  await (await server.admin()).saveOperator({ name: 'Open Verrin', isAuthority: false });
  for (const person of [lead, worker, await server.person()]) {
    assert.deepEqual(await person.getShell(), {
      user: await person.getMe(),
      unreadCount: (await person.countUnread()).count,
      operator: await person.getOperator(),
      teams: await person.listTeams(),
      emergencies: await person.listEmergencies(),
      tasks: await person.listTasks({ limit: 100 }),
    });
  }
});

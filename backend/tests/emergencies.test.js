import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, MINUTE } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { upgradedFrom } from './support/first-release.js';
import { startPushService } from './support/push-service.js';
import { emergency, noticesAbout, report } from './support/reports.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

let server;
let expo;
before(async () => {
  expo = await startPushService();
  server = await startTestServer({ env: expo.env });
});
after(() => server.close().then(expo.close));

const untakenFor = async (person, input) => (await person.listEmergencies(input)).items.map(({ id }) => id);

test('an emergency reaches the whole chain and the managers, and nobody else', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const [manager, peer, otherLead] = [
    await join({ isManager: true }),
    await join({ under: lead }),
    await join(),
  ];
  const { id } = await emergency(worker, teamId);
  for (const person of [lead, owner, manager]) {
    assert.deepEqual(await noticesAbout(person, id), ['report.created']);
    assert.deepEqual([await untakenFor(person), await untakenFor(person, { teamId })], [[id], [id]]);
  }
  for (const person of [worker, peer, otherLead, await server.person()]) {
    assert.deepEqual(await noticesAbout(person, id), []);
    assert.deepEqual([await untakenFor(person), await untakenFor(person, { teamId })], [[], []]);
  }
});

test('an untaken emergency is pushed every five minutes for an hour, with none of its words, and stays pinned', async () => {
  const { teamId, lead, worker } = await smallTeam(server);
  const phone = await expo.phoneOf(lead);
  const { id } = await emergency(worker, teamId);
  const counts = [];
  for (let minutes = 0; minutes <= 70; minutes += 5) {
    await server.runJobs();
    counts.push(expo.sentTo(phone).length);
    server.clock.advance(5 * MINUTE);
  }
  assert.deepEqual(counts, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 12, 12, 12]);
  assert.ok(
    expo
      .sentTo(phone)
      .every((push) => push.channelId === 'emergency' && !/school|Wale/.test(JSON.stringify(push))),
  );
  assert.deepEqual([await noticesAbout(lead, id), await untakenFor(lead)], [['report.created'], [id]]);
});

test('of two leads who take an emergency at once one has it, and the sender learns who', async () => {
  const { teamId, owner, lead, worker } = await smallTeam(server);
  const { id: reportId } = await emergency(worker, teamId);
  await refused(worker.takeEmergency({ reportId }), 'own_emergency');
  const replies = await Promise.all(
    [lead, owner].map((person) => person.attempt('takeEmergency', { reportId })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);

  const taker = replies[0].status === 200 ? lead : owner;
  assert.equal((await worker.getReport({ reportId })).takenByName, taker.user.name);
  assert.deepEqual([await noticesAbout(worker, reportId), await untakenFor(owner)], [['report.taken'], []]);
  await refused(lead.takeEmergency({ reportId: (await report(worker, teamId)).id }), 'not_an_emergency');
});

test('an emergency goes even when its sender is over the rate of other writes', async () => {
  const { teamId, worker } = await smallTeam(server);
  const input = { teamId, type: 'status', text: 'Again' };
  const replies = await Promise.all(Array.from({ length: 310 }, () => worker.attempt('createReport', input)));
  assert.ok(replies.some(({ status }) => status === 429));
  assert.equal((await emergency(worker, teamId)).type, 'emergency');
});

test('a suspended member can send an emergency, and no other report', async () => {
  const { teamId, lead, worker } = await smallTeam(server);
  await (await server.admin()).suspendAccount({ userId: worker.id, reason: 'Abuse in public comments' });
  await refused(report(worker, teamId), 'account_suspended');
  assert.deepEqual(await noticesAbout(lead, (await emergency(worker, teamId)).id), ['report.created']);
});

test('a position can follow an emergency, once', async () => {
  const { teamId, lead, worker } = await smallTeam(server);
  const { id: reportId } = await emergency(worker, teamId);
  await refused(lead.locateReport({ reportId, lat: 1, lng: 1 }), 'not_report_sender');
  await worker.locateReport({ reportId, lat: 9.05, lng: 7.49 });
  await refused(worker.locateReport({ reportId, lat: 0, lng: 0 }), 'already_located');
  assert.equal((await lead.getReport({ reportId })).lat, 9.05);
});

test('an upgrade reopens a recent emergency whose taker had left the team, and no other', async () => {
  const now = Date.now();
  const taken = (id, takenById, age) => ({
    id,
    teamId: 'team',
    type: 'emergency',
    text: 'Help',
    areaName: '',
    takenById,
    takenAt: now - age,
    writtenAt: 0,
    createdAt: 0,
  });
  const upgraded = await upgradedFrom(
    {
      users: ['owner', 'removed'].map((id) => ({
        id,
        name: id,
        email: `${id}@example.org`,
        passwordHash: '',
        createdAt: 0,
      })),
      teams: [{ id: 'team', ownerId: 'owner', name: 'Team', createdAt: 0 }],
      reports: [
        taken('recent', 'removed', MINUTE),
        taken('old', 'removed', 4 * DAY),
        taken('held', 'owner', MINUTE),
      ],
    },
    startTestServer,
  );
  const untaken = upgraded.ctx.db.read
    .selectFrom('reports')
    .select('id')
    .where('untakenSince', 'is not', null);
  assert.deepEqual(
    (await untaken.execute()).map(({ id }) => id),
    ['recent'],
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { insertRows } from '../src/db/rows.js';
import { refused } from './support/client.js';
import { newElection } from './support/imports.js';
import { startPushService } from './support/push-service.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

let server, expo;

before(async () => {
  expo = await startPushService();
  server = await startTestServer({ env: expo.env });
});
after(async () => {
  await server.close();
  expo.close();
});

async function constituency() {
  const area = await server.area();
  const candidate = await server.candidate({ area, name: 'Mira Vale' });
  return {
    area,
    candidate,
    resident: await server.person({ area }),
    target: { targetKind: 'constituency', targetId: area.id },
  };
}

async function alertsOf(person) {
  await server.runJobs();
  return (await person.listNotifications()).items.filter(({ kind }) => kind === 'alert.sent');
}
const textsOf = async (person) => (await alertsOf(person)).map(({ title }) => title);

test('an official alert reaches several constituencies or a whole election, and each person once', async () => {
  const admin = await server.admin();
  const election = await newElection(server, admin);
  await election.load('constituencies', 'code,name\nA,Alder\nB,Birch');
  const [alder, birch] = await Promise.all(['Alder', 'Birch'].map(election.constituency));
  const { area: ward, candidate } = await constituency();
  const [both, second] = [await server.person({ area: alder }), await server.person({ area: birch })];
  await server.ctx.db.write((tx) =>
    insertRows(tx, 'residences', [{ userId: both.user.id, areaId: ward.id }]),
  );

  const several = { targetKind: 'constituencies', targetIds: [alder.id, ward.id], text: 'Storm' };
  const whole = { id: randomUUID(), targetKind: 'election', targetId: election.id, text: 'Polls open' };
  await refused(candidate.sendAlert(several), 'alert_out_of_reach');
  const sent = [await admin.sendAlert(several), await admin.sendAlert(whole), await admin.sendAlert(whole)];
  assert.deepEqual(
    sent.slice(0, 2).map(({ targetName, audienceSize, official }) => [targetName, audienceSize, official]),
    [
      ['Alder, Riverside', 3, true],
      ['Assembly election', 2, true],
    ],
  );
  assert.deepEqual(
    [(await textsOf(both)).sort(), await textsOf(second), await textsOf(candidate)],
    [['Polls open', 'Storm'], ['Polls open'], ['Storm']],
  );
});

test('only someone who got an alert can report it, and hiding it takes its words from them', async () => {
  const { candidate, resident, target } = await constituency();
  const admin = await server.admin();
  const { id } = await candidate.sendAlert({ ...target, text: 'Voting has moved to Friday' });
  const official = await admin.sendAlert({ ...target, text: 'It has not' });
  const content = { kind: 'alert', subjectId: id, reason: 'other', note: 'Untrue' };
  for (const stranger of [server.visitor, await server.person()])
    await refused(stranger.reportContent(content), 'not_found');
  await refused(resident.blockAuthor({ kind: 'alert', subjectId: official.id }), 'no_account_behind_it');

  await resident.reportContent(content);
  await admin.moderateContent({ ...content, decision: 'hide', reason: 'A false date' });
  const { hidden, text } = await resident.getAlert({ alertId: id });
  assert.deepEqual([hidden, text, (await textsOf(resident)).filter(Boolean)], [true, '', ['It has not']]);
});

test("a candidate's alert reaches residents alone, once, and its push holds none of its words", async () => {
  const { candidate, resident, target } = await constituency();
  const outsider = await server.person({ area: await server.area() });
  const phone = await expo.phoneOf(resident);
  const socket = await server.socket(resident);
  assert.deepEqual(await candidate.previewAlert(target), {
    targetName: 'Riverside',
    audienceSize: 1,
    official: false,
    campaign: true,
    leftToday: 3,
  });

  const input = { id: randomUUID(), text: 'Meeting at six', ...target };
  const [{ id: alertId }] = await Promise.all([candidate.sendAlert(input), candidate.sendAlert(input)]);

  assert.deepEqual(
    (await alertsOf(resident)).map(({ from, title }) => [from, title]),
    [['Mira Vale', 'Meeting at six']],
  );
  assert.equal((await socket.next('alert.sent')).subjectId, alertId);
  assert.deepEqual(
    expo.sentTo(phone).map(({ body }) => body),
    ['You have a new campaign message'],
  );
  assert.equal((await resident.getAlert({ alertId })).audienceSize, null);
  assert.deepEqual(
    (await candidate.listSentAlerts()).items.map(({ audienceSize }) => audienceSize),
    [1],
  );
  assert.deepEqual(await alertsOf(outsider), []);
  await refused(outsider.getAlert({ alertId }), 'not_found');
  await refused(outsider.muteSender({ alertId }), 'not_found');
});

test('only a linked candidate or an administrator can alert a constituency', async () => {
  const { resident, target } = await constituency();
  const { candidate: stranger } = await constituency();
  for (const person of [resident, stranger]) {
    await refused(person.previewAlert(target), 'alert_out_of_reach');
    await refused(person.sendAlert({ text: 'Hello', ...target }), 'alert_out_of_reach');
  }
  assert.deepEqual(await resident.listAlertTargets(), { anyConstituency: false, targets: [] });
});

test('of eight alerts sent at once three go, and more can go a day later', async () => {
  const { candidate, resident, target } = await constituency();
  const send = () => candidate.attempt('sendAlert', { text: 'Vote', ...target });
  const replies = await Promise.all(Array.from({ length: 8 }, send));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 429, 429, 429, 429, 429]);

  server.clock.advance(DAY);
  await send();
  assert.equal((await alertsOf(resident)).length, 4);
});

test('a muted sender is not heard until unmuted, and an official alert cannot be muted', async () => {
  const { candidate, resident, target } = await constituency();
  const admin = await server.admin();
  await resident.muteSender({ alertId: (await candidate.sendAlert({ text: 'One', ...target })).id });
  await candidate.sendAlert({ text: 'Two', ...target });
  const official = await admin.sendAlert({ text: 'Polls open late', ...target });

  assert.deepEqual((await resident.getNotificationSettings()).mutedSenders, [
    { id: candidate.id, name: 'Mira Vale' },
  ]);
  assert.deepEqual([official.official, official.senderName], [true, null]);
  await refused(resident.muteSender({ alertId: official.id }), 'alert_not_mutable');

  await resident.unmuteSender({ senderId: candidate.id });
  await candidate.sendAlert({ text: 'Three', ...target });
  assert.deepEqual(await textsOf(resident), ['Three', 'Polls open late', 'One']);
});

test('a lead alerts their own branch alone, and an owner any branch', async () => {
  const { teamId, owner, lead, worker, join, invite } = await smallTeam(server);
  const peer = await join();
  await invite({ under: lead });
  const branchOf = ({ memberId }) => ({ targetKind: 'subtree', targetId: memberId });

  const sent = await lead.sendAlert({ text: 'From the lead', targetKind: 'team', targetId: teamId });
  await owner.sendAlert({ text: 'From the owner', ...branchOf(lead) });
  await refused(lead.sendAlert({ text: 'Sideways', ...branchOf(peer) }), 'alert_out_of_reach');
  await refused(worker.sendAlert({ text: 'Upwards', ...branchOf(lead) }), 'alert_out_of_reach');

  assert.equal(sent.audienceSize, 1);
  assert.deepEqual(await Promise.all([worker, lead, peer, owner].map(textsOf)), [
    ['From the owner', 'From the lead'],
    ['From the owner'],
    [],
    [],
  ]);
  assert.deepEqual(
    (await lead.listAlertTargets()).targets.map(({ targetId }) => targetId),
    [teamId],
  );
  assert.deepEqual((await worker.listAlertTargets()).targets, []);
});

test("a removed member can no longer read the team's alerts", async () => {
  const { teamId, owner, worker } = await smallTeam(server);
  const { id: alertId } = await owner.sendAlert({
    text: 'Meet at the depot',
    targetKind: 'team',
    targetId: teamId,
  });
  await owner.removeMember({ teamId, memberId: worker.memberId });

  await refused(worker.getAlert({ alertId }), 'not_found');
  assert.deepEqual(await textsOf(worker), [null]);
});

test('a constituency and a team too large for one step are both reached in full', async () => {
  const { area, candidate, target } = await constituency();
  const { id: teamId } = await candidate.createTeam({ name: 'Large' });
  const ids = Array.from({ length: 700 }, () => randomUUID());
  const seat = { teamId, name: '', sortName: '', areaName: '', areaKey: '', invitedAt: 0, createdAt: 0 };
  await server.ctx.db.write(async (tx) => {
    await insertRows(
      tx,
      'users',
      ids.map((id) => ({ id, name: 'Resident', passwordHash: '', createdAt: 0 })),
    );
    await insertRows(
      tx,
      'residences',
      ids.map((userId) => ({ userId, areaId: area.id })),
    );
    await insertRows(
      tx,
      'teamMembers',
      ids.map((id, index) => ({ id, userId: id, path: `${100_000 + index}`, ...seat })),
    );
  });

  for (const [to, size] of [
    [target, 701],
    [{ targetKind: 'team', targetId: teamId }, 700],
  ]) {
    const { id, audienceSize } = await candidate.sendAlert({ text: 'Vote', ...to });
    await server.runJobs();
    const entries = await server.ctx.db.read
      .selectFrom('notifications')
      .select('id')
      .where('subjectId', '=', id)
      .execute();
    assert.deepEqual([audienceSize, entries.length], [size, size]);
  }
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { updateUser } from '../src/services/accounts/users.js';
import { GIG } from './support/access/makers.js';
import { refused } from './support/client.js';
import { boundariesFile, newElection, square } from './support/imports.js';
import { emergency, feedOf, noticesAbout, report } from './support/reports.js';
import { startTestServer } from './support/server.js';
import { emptyTeam, smallTeam } from './support/teams.js';

const server = await startTestServer();
after(() => server.close());

const untakenFor = async (person) => (await person.listEmergencies()).items.map(({ id }) => id);
const eventsFor = async (person) =>
  (await person.listNotifications()).items.map(({ detail }) => detail.event);
const observerTeam = async () => emptyTeam(server, await server.person({ roles: ['observer'] }));

test('the team sees a member’s new name and number, and stops dialling one that they gave up', async () => {
  const { teamId, owner, lead, worker } = await smallTeam(server);
  await lead.updateMe({ name: 'Lena Married' });
  for (const phone of ['+2348035550001', null]) {
    await server.ctx.db.write((tx) => updateUser(tx, lead.id, { phone }));
    assert.deepEqual((await worker.getTeam({ teamId })).lead, { name: 'Lena Married', phone });
  }
  assert.equal((await owner.listMembers({ teamId, q: 'married' })).items.length, 1);
});

test('an emergency reopens when its taker hands it back, stops managing or is removed', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const manager = await join({ isManager: true });
  const { id: reportId } = await emergency(worker, teamId);
  for (const [taker, letGo] of [
    [lead, () => lead.handBackEmergency({ reportId })],
    [manager, () => owner.updateMember({ teamId, memberId: manager.memberId, isManager: false })],
    [lead, () => owner.removeMember({ teamId, memberId: lead.memberId })],
  ]) {
    await taker.takeEmergency({ reportId });
    await refused(owner.handBackEmergency({ reportId }), 'not_the_taker');
    await letGo();
    assert.deepEqual(
      [await untakenFor(owner), (await worker.getReport({ reportId })).takenByName],
      [[reportId], null],
    );
  }
  assert.equal((await noticesAbout(owner, reportId)).length, 4);
  assert.ok((await noticesAbout(worker, reportId)).includes('report.reopened'));
});

test('a moved member’s untaken emergency reaches the new chain, and their other reports do not', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const newLead = await join();
  await report(worker, teamId);
  const { id } = await emergency(worker, teamId);
  await owner.updateMember({ teamId, memberId: worker.memberId, parentMemberId: newLead.memberId });
  assert.deepEqual([await untakenFor(newLead), await feedOf(newLead, teamId)], [[id], [id]]);
  for (const person of [newLead, lead, owner])
    assert.deepEqual(await noticesAbout(person, id), ['report.created']);
});

test('leads and members hear of a move, a leaving and a removal', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const [newLead, other] = [await join(), await join({ under: lead })];
  await owner.updateMember({ teamId, memberId: worker.memberId, parentMemberId: newLead.memberId });
  assert.deepEqual(await Promise.all([worker, lead, newLead].map(eventsFor)), [
    ['moved'],
    ['movedAway'],
    ['movedHere'],
  ]);
  await lead.removeMember({ teamId, memberId: lead.memberId });
  await owner.removeMember({ teamId, memberId: worker.memberId });
  await server.runJobs();
  assert.deepEqual(await Promise.all([owner, other].map(eventsFor)), [['left'], ['moved']]);
  assert.ok((await eventsFor(newLead)).includes('removed'));
});

test('a tree row counts its whole branch, and a manager’s task for everyone reaches the whole team', async () => {
  const { teamId, owner, lead, join } = await smallTeam(server);
  const manager = await join({ isManager: true });
  await manager.assignTasks({ teamId, title: 'Canvass', audience: 'everyone' });
  const row = await owner.getMember({ teamId, memberId: lead.memberId });
  assert.deepEqual([row.openTasks, row.branchOpenTasks, row.branchCount], [1, 2, 1]);
});

test('correcting a pending seat’s contact stops the code that went astray', async () => {
  const { teamId, owner, lead, invite } = await smallTeam(server);
  const { memberId, joinCode } = await invite({ phone: '+2348031110001' });
  const { version } = await owner.getMember({ teamId, memberId });
  const edit = (fields) => owner.updateMember({ teamId, memberId, ...fields });
  await refused(edit({ phone: '+2348030000001' }), 'contact_in_team');
  await refused(edit({ phone: '', email: '' }), 'contact_needed');
  await refused(edit({ memberId: lead.memberId, phone: '+2348031110009' }), 'already_joined');
  assert.equal((await edit({ phone: '+234 803 111 0002', version })).phone, '+2348031110002');
  await refused(edit({ name: 'From an older form', version }), 'stale_form');
  await refused((await server.person()).joinTeam({ code: joinCode }), 'bad_join_code');
});

test('a whole pasted invitation works as its code', async () => {
  const { joinUrl, joinCode } = await (await emptyTeam(server)).invite();
  const person = await server.person();
  for (const code of [
    `Join Ward #9. Open ${joinUrl} or enter the code ${joinCode} in the app.`,
    `Code: ${joinCode}.`,
  ])
    assert.equal((await person.previewInvitation({ code })).teamName, 'Riverside campaign');
});

test('a gig’s accepted workers are each offered one seat, which only they can open', async () => {
  const { teamId, owner } = await observerTeam();
  const { id: gigId } = await owner.createGig(GIG);
  const [accepted, waiting] = [await server.person(), await server.person()];
  for (const person of [accepted, waiting]) await person.applyForGig({ gigId });
  await owner.acceptGigApplication({ gigId, userId: accepted.id });
  const replies = await Promise.all([1, 2].map(() => owner.offerSeats({ teamId, gigId })));
  assert.deepEqual(replies.map(({ offered }) => offered).sort(), [0, 1]);
  assert.deepEqual(await noticesAbout(accepted, teamId), ['team.offered']);

  const [{ memberId }] = (await accepted.listSeatOffers()).items;
  await refused(waiting.openSeatOffer({ memberId }), 'not_found');
  await accepted.joinTeam({ code: (await accepted.openSeatOffer({ memberId })).joinCode });
  assert.deepEqual(
    [(await accepted.getTeam({ teamId })).role, (await accepted.listSeatOffers()).items],
    ['member', []],
  );
});

test('an observer body has no inbox to share, and its alerts are no campaign’s', async () => {
  const { teamId, owner, join } = await observerTeam();
  const member = await join({ isManager: true });
  await refused(owner.updateMember({ teamId, memberId: member.memberId, readsInbox: true }), 'not_allowed');
  const alert = await owner.sendAlert({ targetKind: 'team', targetId: teamId, text: 'Briefing at six' });
  assert.deepEqual([alert.campaign, await eventsFor(member)], [false, ['team']]);
});

test('a report’s map gets the constituency in which it was sent, wherever its reader lives', async () => {
  const election = await newElection(server, await server.admin());
  await election.load('constituencies', boundariesFile([{ code: 'A', name: 'Alder' }, square(20, 50)]));
  const { teamId, lead, worker } = await smallTeam(server);
  const around = async (position) =>
    (await lead.getReportConstituency({ reportId: (await report(worker, teamId, position)).id }))
      .constituencyId;
  const constituencyId = await around({ lat: 50.5, lng: 20.5 });
  assert.equal((await lead.getBoundary({ constituencyId })).properties.name, 'Alder');
  assert.deepEqual([await around({ lat: -40, lng: 0 }), await around()], [null, null]);
});

test('a task’s form that was opened before another’s edit is refused', async () => {
  const { teamId, owner, lead, worker } = await smallTeam(server);
  const { firstTaskId: taskId } = await lead.assignTasks({
    teamId,
    title: 'Canvass',
    assigneeIds: [worker.memberId],
  });
  const { version } = await lead.getTask({ taskId });
  await owner.updateTask({ taskId, title: 'Canvass the docks', version });
  await refused(lead.updateTask({ taskId, title: 'Canvass', area: 'Hill', version }), 'stale_form');
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { PASSWORD } from './support/fixtures.js';
import { startTestServer } from './support/server.js';
import { addBlankSeats, emptyTeam, smallTeam } from './support/teams.js';

const server = await startTestServer();
after(() => server.close());

const namesOf = ({ items }) => items.map((member) => member.name);
const newcomer = { name: 'New Person', email: 'new@example.org' };

test('a member sees their chain and their own branch, and nobody else', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const other = await join({ name: 'Omar Other' });
  assert.deepEqual(namesOf(await owner.listMembers({ teamId, under: 'top' })), ['Lena Lead', 'Omar Other']);
  assert.deepEqual(namesOf(await lead.listMembers({ teamId })), ['Lena Lead', 'Wale Worker']);
  assert.deepEqual(namesOf(await lead.listMembers({ teamId, q: 'omar' })), []);
  const { chain, role } = await worker.getTeam({ teamId });
  assert.deepEqual([role, ...chain.map(({ name }) => name)], ['member', 'Lena Lead', 'Olivia Owner']);

  await refused(lead.getMember({ teamId, memberId: other.memberId }), 'outside_branch');
  await refused(worker.listMembers({ teamId, under: lead.memberId }), 'outside_branch');
  await refused((await server.admin()).getTeam({ teamId }), 'not_in_team');
});

test('members are found by the start of a name, area or contact, without accents', async () => {
  const { teamId, owner, invite } = await smallTeam(server);
  await invite({ name: 'Zoë Àjàyí', areaName: 'Ferry Steps', phone: '+447400123456' });
  await invite({ name: 'Bo', areaName: 'ferry steps' });
  for (const q of ['zoe aja', 'Z ferry', '+4474001'])
    assert.deepEqual(namesOf(await owner.listMembers({ teamId, q })), ['Zoë Àjàyí']);
  assert.equal((await owner.listMembers({ teamId, status: 'active' })).items.length, 2);
  assert.deepEqual((await owner.listTeamAreas({ teamId, q: 'STEP' })).items, [
    { name: 'Ferry Steps', count: 2 },
  ]);
});

test('a lead adds within their branch, and only the owner and managers reshape the tree', async () => {
  const { teamId, lead, worker, join } = await smallTeam(server);
  const seat = await lead.addMember({ teamId, ...newcomer });
  assert.equal(seat.parentMemberId, lead.memberId);
  await refused(lead.addMember({ teamId, ...newcomer, parentMemberId: null }), 'outside_branch');
  await refused(worker.addMember({ teamId, ...newcomer, parentMemberId: lead.memberId }), 'outside_branch');
  await refused(
    lead.updateMember({ teamId, memberId: worker.memberId, parentMemberId: seat.id }),
    'managers_only',
  );
  await refused(lead.removeMember({ teamId, memberId: worker.memberId }), 'managers_only');
  await lead.removeMember({ teamId, memberId: seat.id });

  const manager = await join({ isManager: true });
  const moved = await manager.updateMember({ teamId, memberId: worker.memberId, parentMemberId: null });
  assert.deepEqual([moved.parentMemberId, moved.level], [null, 1]);
});

test('only the owner grants powers, and only to someone who has joined', async () => {
  const { teamId, owner, worker, join, invite } = await smallTeam(server);
  const manager = await join({ isManager: true });
  await refused(manager.updateMember({ teamId, memberId: manager.memberId, readsInbox: true }), 'owner_only');
  await refused(
    owner.updateMember({ teamId, memberId: (await invite()).id, isManager: true }),
    'not_joined_yet',
  );
  await owner.updateMember({ teamId, memberId: worker.memberId, usesVoterLists: true });
  const [{ readsInbox, usesVoterLists }] = (await worker.listTeams()).items;
  assert.deepEqual([readsInbox, usesVoterLists], [false, true]);
  await owner.updateMember({ teamId, memberId: manager.memberId, isManager: false });
  await refused(manager.getMember({ teamId, memberId: worker.memberId }), 'outside_branch');
});

test('a member moves with their branch, but never into it or into another team', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const director = await join({ name: 'Dara Director' });
  const move = (parentMemberId) => owner.updateMember({ teamId, memberId: lead.memberId, parentMemberId });
  await refused(move(worker.memberId), 'tree_cycle');
  await refused(move(lead.memberId), 'tree_cycle');
  await refused(move((await smallTeam(server)).lead.memberId), 'unknown_member');
  assert.deepEqual(namesOf(await owner.listMembers({ teamId, outsideOf: lead.memberId })), ['Dara Director']);
  await move(director.memberId);
  const { level, chain } = await director.getMember({ teamId, memberId: worker.memberId });
  assert.deepEqual(
    [level, ...chain.map(({ name }) => name)],
    [3, 'Lena Lead', 'Dara Director', 'Olivia Owner'],
  );
});

test('of two moves that would close a circle together, one is refused', async () => {
  const { teamId, owner, invite } = await emptyTeam(server);
  const [a, b] = [await invite(), await invite()];
  const move = (seat, lead) =>
    owner.attempt('updateMember', { teamId, memberId: seat.id, parentMemberId: lead.id });
  const replies = await Promise.all([move(a, b), move(b, a)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
});

test('a team stops at 20 levels, whether by adding or by moving', async () => {
  const { teamId, owner, invite } = await emptyTeam(server);
  const line = [];
  while (line.length < 20) line.push(await invite({ under: line.at(-1) }));
  await refused(invite({ under: line.at(-1) }), 'team_too_deep');
  const { id: parentMemberId } = await invite();
  await refused(owner.updateMember({ teamId, memberId: line[0].id, parentMemberId }), 'team_too_deep');
  await owner.updateMember({ teamId, memberId: line[1].id, parentMemberId });
});

test('a team stops at 50,000 members, has room again after a removal, and can still be deleted', async () => {
  const { teamId, owner, invite } = await emptyTeam(server);
  const seats = await addBlankSeats(server.ctx.db, teamId, 50_000);
  await refused(invite(), 'team_full');
  await owner.removeMember({ teamId, memberId: seats[0].id });
  await invite();
  await owner.deleteTeam({ teamId });
});

test('a removed lead loses access at once, and their members pass to their own lead', async () => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const helper = await join({ under: worker });
  const socket = await server.socket(worker);
  await owner.removeMember({ teamId, memberId: worker.memberId });
  await socket.next('team.removed');
  await refused(worker.listMembers({ teamId }), 'not_in_team');
  const { parentMemberId, level } = await lead.getMember({ teamId, memberId: helper.memberId });
  assert.deepEqual([parentMemberId, level], [lead.memberId, 2]);

  await lead.removeMember({ teamId, memberId: lead.memberId });
  assert.equal((await helper.listTeams()).items[0].lead.name, 'Olivia Owner');
  socket.close();
});

test('only the owner renames or deletes a team', async () => {
  const { teamId, owner, worker, join } = await smallTeam(server);
  const manager = await join({ isManager: true });
  await owner.assignTasks({ teamId, title: 'Canvass', audience: 'everyone' });
  await refused(manager.deleteTeam({ teamId }), 'owner_only');
  assert.equal((await owner.renameTeam({ teamId, name: 'New name' })).name, 'New name');
  await owner.deleteTeam({ teamId });
  assert.deepEqual([(await worker.listTeams()).items, (await worker.listTasks()).items], [[], []]);
});

test('a deleted account leaves no name or contact in any team, pending seats included', async () => {
  const { teamId, owner, lead, join } = await smallTeam(server);
  const person = await server.person({ name: 'Xanthe', email: 'xanthe@example.org', phone: '+447400999888' });
  const member = await join({ person, under: lead, name: 'Xanthe' });
  const { firstTaskId: taskId } = await lead.assignTasks({
    teamId,
    title: 'Canvass',
    assigneeIds: [member.memberId],
  });
  await member.moveTask({ taskId, status: 'blocked', reason: 'Xanthe is ill' });
  await member.commentOnTask({ taskId, text: 'Ask for Xanthe' });
  const other = await emptyTeam(server);
  await other.invite({ name: 'Xanthe', phone: '+44 7400 999888' });
  await other.owner.addMember({ teamId: other.teamId, name: 'Xanthe', email: 'Xanthe@example.org' });

  await member.deleteMe({ password: PASSWORD });
  for (const table of ['teamMembers', 'searchTerms', 'tasks', 'taskEvents', 'receipts']) {
    const stored = JSON.stringify(await server.ctx.db.read.selectFrom(table).selectAll().execute());
    assert.doesNotMatch(stored, /xanthe|7400999888/i, table);
  }
  assert.equal((await lead.getTask({ taskId })).isMine, true);

  await owner.deleteMe({ password: PASSWORD });
  await refused(lead.getTeam({ teamId }), 'not_found');
});

test("nobody in a team sees the owner's e-mail address, and only those next to the owner their number", async () => {
  const phone = '+447400555123';
  const owner = await server.person({ roles: ['candidate'], email: 'private@example.org', phone });
  const { teamId, lead, worker, join, invite } = await smallTeam(server, owner);
  const manager = await join({ under: lead, isManager: true });
  const underPending = await join({ under: await invite() });
  const seen = async (person) => {
    const team = await person.getTeam({ teamId });
    const member = await person.getMember({ teamId, memberId: person.memberId });
    const replies = JSON.stringify([team, member, await person.listTeams()]);
    assert.ok(!replies.includes(owner.user.email));
    return replies.includes(phone);
  };
  assert.deepEqual(await Promise.all([lead, manager, underPending, worker].map(seen)), [
    true,
    true,
    true,
    false,
  ]);
});

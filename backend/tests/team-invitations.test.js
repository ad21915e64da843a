import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { PASSWORD } from './support/fixtures.js';
import { startTestServer } from './support/server.js';
import { emptyTeam, smallTeam } from './support/teams.js';

const server = await startTestServer();
after(() => server.close());

test('only a candidate starts a team, and sending it twice makes one', async () => {
  await refused((await server.person()).createTeam({ name: 'Mine' }), 'not_allowed');
  const owner = await server.candidate({ area: await server.area() });
  const input = { id: randomUUID(), name: 'Ward nine' };
  const team = await owner.createTeam(input);
  assert.deepEqual(await owner.createTeam(input), team);
  assert.deepEqual((await owner.listTeams()).items, [team]);
  assert.deepEqual([team.role, team.ownerProfileId], ['owner', owner.profileId]);
});

test('adding a registered contact looks the same as adding a stranger, and tells them nothing', async () => {
  const { teamId, owner } = await emptyTeam(server);
  const known = await server.person({ name: 'Real Name' });
  const shapeOf = async (email) => {
    const {
      id: _id,
      joinCode: _code,
      joinUrl: _url,
      email: _email,
      ...rest
    } = await owner.addMember({ teamId, name: 'Typed', email });
    return rest;
  };
  assert.deepEqual(await shapeOf(known.user.email), await shapeOf('nobody@example.org'));
  assert.deepEqual((await known.listTeams()).items, []);
  assert.deepEqual((await known.listNotifications()).items, []);
});

test('an invited person sees what the team will see, then joins with the code however they type it', async () => {
  const { invite, lead, owner, teamId } = await smallTeam(server);
  const seat = await invite({ under: lead, name: 'Nickname', areaName: 'Docks' });
  assert.equal(seat.joinUrl, `${server.url}/join#${seat.joinCode}`);
  const person = await server.person({ name: 'Zoë Adé', phone: '+447400123456' });
  const code = ` ${seat.joinCode.toLowerCase().replaceAll('-', ' ')} `;

  const preview = await person.previewInvitation({ code });
  assert.deepEqual(
    [preview.ownerName, preview.leadName, preview.areaName],
    ['Olivia Owner', 'Lena Lead', 'Docks'],
  );
  assert.equal((await server.visitor.previewInvitation({ code })).shared, null);
  await person.joinTeam({ code });

  const { name, phone, email, status } = await owner.getMember({ teamId, memberId: seat.id });
  assert.deepEqual({ name, phone, email }, preview.shared);
  assert.equal(status, 'active');
  assert.notEqual(email, person.user.email);
});

test('a code fills one seat, even when ten people use it at once', async () => {
  const { joinCode: code } = await (await emptyTeam(server)).invite();
  const replies = await Promise.all(
    (await server.people(10)).map((person) => person.attempt('joinTeam', { code })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...Array(9).fill(404)]);
});

test('nobody holds two seats of one team, but anyone can be in several teams', async () => {
  const { invite, worker, owner } = await smallTeam(server);
  const { joinCode: code } = await invite();
  await refused(worker.joinTeam({ code }), 'already_in_team');
  await refused(owner.joinTeam({ code }), 'already_in_team');
  await (await emptyTeam(server)).join({ person: worker });
  assert.equal((await worker.listTeams()).items.length, 2);
});

test('an add whose reply was lost gives a working code again, which is stored nowhere', async () => {
  const { teamId, owner } = await emptyTeam(server);
  const input = { id: randomUUID(), teamId, name: 'Ada', phone: '+234 803 000 0009' };
  const seat = await owner.addMember(input);
  assert.deepEqual(await owner.addMember(input), seat);
  for (const table of ['receipts', 'joinCodes', 'teamMembers']) {
    const stored = JSON.stringify(await server.ctx.db.read.selectFrom(table).selectAll().execute());
    assert.ok(!stored.replaceAll('-', '').includes(seat.joinCode.replaceAll('-', '')));
  }

  const { token } = await server.visitor.login({ email: owner.user.email, password: PASSWORD });
  const { joinCode: code } = await server.as(token).addMember(input);
  assert.equal((await (await server.person()).joinTeam({ code })).id, seat.id);
  assert.equal((await owner.getTeam({ teamId })).memberCount, 1);
});

test('a revoked, replaced or declined code stops working, and the seat keeps its branch', async () => {
  const { teamId, owner, join } = await emptyTeam(server);
  const input = { id: randomUUID(), teamId, name: 'Ada', email: 'ada@example.org' };
  const { id: memberId, joinCode } = await owner.addMember(input);
  await join({ under: { memberId } });
  const person = await server.person();

  assert.equal((await owner.revokeInvitation({ teamId, memberId })).invitation, 'revoked');
  await owner.addMember(input);
  await refused(person.joinTeam({ code: joinCode }), 'bad_join_code');

  const second = await owner.resendInvitation({ teamId, memberId });
  const third = await owner.resendInvitation({ teamId, memberId });
  await refused(person.joinTeam({ code: second.joinCode }), 'bad_join_code');
  await server.visitor.declineInvitation({ code: third.joinCode });
  await refused(person.joinTeam({ code: third.joinCode }), 'bad_join_code');
  const { invitation, directCount } = await owner.getMember({ teamId, memberId });
  assert.deepEqual([invitation, directCount], ['declined', 1]);
});

test('a code lasts 30 days, and a lead can renew all those of their own branch', async () => {
  const { teamId, invite, lead, worker } = await smallTeam(server);
  const [seat] = [await invite({ under: lead }), await invite()];
  server.clock.advance(30 * DAY - 60_000);
  await server.visitor.previewInvitation({ code: seat.joinCode });
  server.clock.advance(120_000);
  const person = await server.person();
  await refused(person.joinTeam({ code: seat.joinCode }), 'bad_join_code');
  assert.equal((await lead.getMember({ teamId, memberId: seat.id })).invitation, 'expired');

  const { members } = await lead.renewInvitations({ teamId });
  assert.deepEqual(
    members.map(({ id }) => id),
    [seat.id],
  );
  await person.joinTeam({ code: members[0].joinCode });
  await refused(lead.resendInvitation({ teamId, memberId: worker.memberId }), 'already_joined');
});

test('a contact is refused twice in a branch, but a lead learns nothing of other branches', async () => {
  const { teamId, owner, join } = await smallTeam(server);
  const twin = { teamId, name: 'Again', phone: '00234 803 000 0001' };
  assert.ok((await refused(owner.addMember(twin), 'contact_in_team')).fields.phone);
  await (await join()).addMember(twin);
});

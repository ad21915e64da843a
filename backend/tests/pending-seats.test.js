import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { startTestServer } from './support/server.js';
import { teamSheet } from './support/team-sheet.js';
import { smallTeam } from './support/teams.js';

const server = await startTestServer();
after(() => server.close());

test('a member can have 1,000 pending seats of their own making, and a manager any number', async () => {
  const { teamId, owner, lead, worker, invite, join } = await smallTeam(server);
  const add = (who) => who.addMember({ teamId, name: 'Recruit', email: `${randomUUID()}@example.org` });
  await invite({ under: worker });
  for (const dryRun of [true, false])
    await refused(worker.importMembers({ teamId, dryRun, file: teamSheet(1001) }), 'too_many_pending');
  const sheet = { id: randomUUID(), teamId, file: teamSheet(999) };
  assert.equal((await worker.importMembers(sheet)).imported, 999);
  const added = (await Promise.allSettled([worker, worker, worker].map(add))).filter(({ value }) => value);
  assert.equal(added.length, 1);
  assert.equal((await worker.importMembers(sheet)).members.length, 999);
  await add(lead);

  await (await server.person()).joinTeam({ code: added[0].value.joinCode });
  await add(worker);
  await worker.removeMember({ teamId, memberId: worker.memberId });
  const { memberId } = await join({ person: worker });
  await refused(add(worker), 'too_many_pending');
  await owner.updateMember({ teamId, memberId, isManager: true });
  await add(worker);

  assert.deepEqual(await owner.removePendingSeats({ teamId }), { removed: 1003 });
  const { memberCount, pendingCount } = await owner.getTeam({ teamId });
  assert.deepEqual([memberCount, pendingCount], [3, 0]);
});

test('removal in bulk keeps to one branch, spares the leads of those who joined, and loses no task', async () => {
  const { teamId, owner, lead, worker, invite, join } = await smallTeam(server);
  const elsewhere = await invite({ name: 'Elsewhere' });
  const absent = await invite({ name: 'Absent Lead', under: lead });
  await join({ name: 'Present', under: absent });
  const busy = await invite({ name: 'Busy', under: absent });
  await owner.assignTasks({ teamId, title: 'Canvass', assigneeIds: [busy.memberId] });
  await worker.importMembers({ teamId, file: teamSheet(120) });
  const pendingBelow = async ({ memberId }) => (await owner.getMember({ teamId, memberId })).pendingCount;
  assert.deepEqual(await Promise.all([lead, absent, busy].map(pendingBelow)), [122, 1, 0]);

  await refused(lead.removePendingSeats({ teamId, under: elsewhere.memberId }), 'outside_branch');
  assert.deepEqual(await owner.removePendingSeats({ teamId, under: worker.memberId }), { removed: 120 });
  assert.deepEqual(await lead.removePendingSeats({ teamId }), { removed: 1 });
  assert.deepEqual(
    (await owner.listMembers({ teamId })).items.map(({ name }) => name),
    ['Absent Lead', 'Elsewhere', 'Lena Lead', 'Present', 'Wale Worker'],
  );
  assert.equal((await lead.listTasks()).items[0].title, 'Canvass');
  await refused(server.visitor.previewInvitation({ code: busy.joinCode }), 'bad_join_code');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { setupLink } from '../src/services/accounts/setup.js';
import { representatives } from '../src/services/profiles/candidacies.js';
import { refused } from './support/client.js';
import { PASSWORD as password } from './support/fixtures.js';
import { startTestServer } from './support/server.js';

const reason = 'Checked in person';

async function ownServer(t) {
  const server = await startTestServer();
  t.after(server.close);
  return server;
}

test('the set-up link makes one administrator, and then none is offered', async (t) => {
  const server = await ownServer(t);
  const newCode = async () => new URL(await setupLink(server.ctx)).searchParams.get('code');
  const codes = [await newCode(), await newCode()];
  const input = (code, index) => ({
    code,
    name: 'First',
    email: `${index}@example.org`,
    password,
    acceptTerms: true,
  });
  await refused(server.visitor.setUpAdmin(input('guess', 0)), 'setup_closed');

  const attempts = await Promise.all(
    [...codes, ...codes].map((code, index) => server.visitor.attempt('setUpAdmin', input(code, index))),
  );
  assert.deepEqual(attempts.map(({ status }) => status).sort(), [200, 403, 403, 403]);
  assert.deepEqual(attempts.find(({ status }) => status === 200).body.user.roles, ['citizen', 'admin']);
  assert.equal(await setupLink(server.ctx), undefined);
});

test('the last administrator stays, even when two step down at once', async (t) => {
  const server = await ownServer(t);
  const admins = [await server.admin(), await server.admin()];
  const attempts = await Promise.all(
    admins.map((admin) =>
      admin.attempt('setUserRole', { userId: admin.id, role: 'admin', held: false, reason }),
    ),
  );
  assert.deepEqual(attempts.map(({ status }) => status).sort(), [200, 409]);
  const last = admins[attempts.findIndex(({ status }) => status === 409)];
  await refused(last.deleteMe({ password }), 'last_admin');
  await refused(last.releaseContact({ userId: last.id, contact: 'email', reason }), 'admin_contact');
});

test('an administrator finds an account by name, contact or role, and a citizen cannot', async (t) => {
  const server = await ownServer(t);
  const admin = await server.admin();
  const zoe = await server.person({
    name: 'Zoë Marsh',
    email: 'z@example.org',
    phone: '+447400123456',
    roles: ['news'],
  });
  const namesFor = async (input) => (await admin.listUsers(input)).items.map(({ name }) => name);
  for (const input of [{ q: 'zoe mar' }, { q: 'Z@example.org' }, { q: '+44 7400 123456' }, { role: 'news' }])
    assert.deepEqual(await namesFor(input), ['Zoë Marsh']);
  await zoe.updateMe({ name: 'Zoë Field' });
  assert.deepEqual([await namesFor({ q: 'marsh' }), await namesFor({ q: 'field' })], [[], ['Zoë Field']]);
  await refused(zoe.listUsers(), 'not_allowed');
});

test('a reset code lasts a day, a released contact can register again, and both are audited', async (t) => {
  const server = await ownServer(t);
  const [admin, person] = [await server.admin(), await server.person()];
  const { email } = person.user;
  const issue = () => admin.issueResetCode({ userId: person.id, reason });
  const late = await issue();
  server.clock.advance(DAY);
  await refused(server.visitor.resetPassword({ email, ...late, password }), 'wrong_code');
  assert.equal(
    (await server.visitor.resetPassword({ email, ...(await issue()), password })).user.id,
    person.id,
  );

  await admin.releaseContact({ userId: person.id, contact: 'email', reason });
  await server.visitor.register({ name: 'Real Owner', email, password, acceptTerms: true });
  const entries = await server.ctx.db.read
    .selectFrom('auditEntries')
    .select(['actorId', 'subjectId', 'reason'])
    .execute();
  assert.deepEqual(entries, Array(3).fill({ actorId: admin.id, subjectId: person.id, reason }));
});

test("removing the candidate's role ends their powers at once", async (t) => {
  const server = await ownServer(t);
  const [admin, candidate] = [await server.admin(), await server.candidate({ area: await server.area() })];
  await admin.setUserRole({ userId: candidate.id, role: 'candidate', held: false, reason });
  assert.deepEqual((await candidate.getMe()).roles, ['citizen']);
  assert.deepEqual(await representatives(server.ctx.db.read).execute(), []);
});

test("an account's page gives the suspension to lift", async (t) => {
  const server = await ownServer(t);
  const [admin, { id: userId }] = [await server.admin(), await server.person()];
  await admin.suspendAccount({ userId, reason });
  await admin.liftSuspension({ suspensionId: (await admin.getUser({ userId })).suspension.id, reason });
  const { suspended, suspension } = await admin.getUser({ userId });
  assert.deepEqual([suspended, suspension], [false, null]);
});

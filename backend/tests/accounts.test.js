import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { PASSWORD as password } from './support/fixtures.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer({ env: { DEFAULT_COUNTRY: 'GB' } });
after(server.close);
const { visitor } = server;
const newcomer = { name: 'Ada Obi', password, acceptTerms: true };

test('other spellings of a contact reach the same account, and cannot register a second', async () => {
  const { user } = await visitor.register({ ...newcomer, phone: '07400 123456', email: 'Ada@Example.org' });
  assert.deepEqual([user.phone, user.email, user.roles], ['+447400123456', 'ada@example.org', ['citizen']]);
  for (const contact of [{ phone: '+44 (7400) 123-456' }, { email: ' ADA@example.org ' }])
    assert.equal((await visitor.login({ ...contact, password })).user.id, user.id);
  const twin = { ...newcomer, email: 'new@example.org', phone: '0044 7400123456' };
  assert.deepEqual(Object.keys((await refused(visitor.register(twin), 'contact_taken')).fields), ['phone']);
});

test('signing out revokes that token alone', async () => {
  const person = await server.person();
  const second = server.as((await visitor.login({ email: person.user.email, password })).token);
  await person.logout();
  await refused(person.getMe(), 'sign_in_needed');
  assert.equal((await second.getMe()).id, person.id);
});

test('a token’s hash signs it out, and opens nothing', async () => {
  const person = await server.person();
  const tokenHash = createHash('sha256').update(person.token).digest('hex');
  await refused(server.as(tokenHash).getMe(), 'sign_in_needed');
  assert.equal((await person.getMe()).id, person.id);
  await visitor.logoutByHash({ tokenHash });
  await refused(person.getMe(), 'sign_in_needed');
});

test('a recovery code resets the password once, and signs every device out', async () => {
  const person = await server.person();
  const { email } = person.user;
  await refused(person.makeRecoveryCode({ password: 'guess' }), 'wrong_password');
  const { code } = await person.makeRecoveryCode({ password });
  assert.equal((await person.getMe()).hasRecoveryCode, true);

  const reset = { email, code: code.toLowerCase().replaceAll('-', ' '), password: 'another password' };
  await refused(visitor.resetPassword({ ...reset, email: (await server.person()).user.email }), 'wrong_code');
  await refused(visitor.resetPassword({ ...reset, email: 'nobody@example.org' }), 'wrong_code');
  const attempts = await Promise.all([1, 2, 3].map(() => visitor.attempt('resetPassword', reset)));
  assert.deepEqual(attempts.map(({ status }) => status).sort(), [200, 401, 401]);
  await refused(person.getMe(), 'sign_in_needed');
  await refused(visitor.login({ email, password }), 'wrong_sign_in');
  assert.equal((await visitor.login({ email, password: reset.password })).user.hasRecoveryCode, false);
});

test('guessing at a code is stopped after ten tries', async () => {
  const guess = { email: (await server.person()).user.email, code: 'AAAA', password };
  for (let tries = 0; tries < 10; tries++) await refused(visitor.resetPassword(guess), 'wrong_code');
  await refused(visitor.resetPassword(guess), 'too_many_requests');
});

test('changing the password keeps this device, and ends the others and the recovery code', async () => {
  const person = await server.person();
  const { email } = person.user;
  const other = server.as((await visitor.login({ email, password })).token);
  const { code } = await other.makeRecoveryCode({ password });
  await person.changePassword({ password, newPassword: 'a better password' });
  await refused(other.getMe(), 'sign_in_needed');
  await refused(visitor.resetPassword({ email, code, password }), 'wrong_code');
  assert.equal((await person.getMe()).id, person.id);
  await visitor.login({ email, password: 'a better password' });
});

test('a person changes only the details that they send, in any digits, and never their roles', async () => {
  const person = await server.person({ area: await server.area() });
  await person.updateMe({
    birthYear: '١٩٩٠',
    gender: 'female',
    themes: ['health', 'health'],
    roles: ['admin'],
  });
  const expected = { ...person.user, name: 'New Name', birthYear: 1990, gender: null, themes: ['health'] };
  assert.deepEqual(await person.updateMe({ name: 'New Name', gender: null }), expected);
  assert.deepEqual(await person.updateMe({}), expected);
  assert.ok((await refused(person.updateMe({ birthYear: 2999 }), 'invalid_input')).fields.birthYear);
});

test("changing contacts takes the password, and never somebody else's contact", async () => {
  const [person, other] = await server.people(2);
  await refused(person.changeContacts({ phone: '07400 999111', password: 'guess' }), 'wrong_password');
  await refused(person.changeContacts({ email: other.user.email, password }), 'contact_in_use');
  const { email, phone } = await person.changeContacts({ phone: '07400 999111', password });
  assert.deepEqual([email, phone], [null, '+447400999111']);
});

test('a home can be corrected once at once, then changed once in 30 days, even by way of no home', async () => {
  const [a, b, c] = [await server.area('A'), await server.area('B'), await server.area('C')];
  const person = await server.person({ area: a });
  const move = async (area) => (await person.updateMe({ constituencyId: area?.id ?? null })).constituencyName;
  assert.equal(await move(b), 'B');
  assert.match((await refused(move(c), 'moved_too_soon')).message, /Days left: 30/);
  assert.equal(await move(null), null);
  await refused(move(c), 'moved_too_soon');
  assert.equal(await move(b), 'B');
  server.clock.advance(30 * DAY);
  assert.equal(await move(c), 'C');
});

test('residents of a redrawn area are asked to pick again, without the wait', async () => {
  const [a, b, c] = [await server.area(), await server.area(), await server.area()];
  const person = await server.person({ area: a });
  await person.updateMe({ constituencyId: b.id });
  await server.ctx.db.write((tx) =>
    tx.updateTable('areas').set({ retired: 1 }).where('id', '=', b.id).execute(),
  );
  assert.equal((await person.getMe()).constituencyRedrawn, true);
  assert.equal((await person.updateMe({ constituencyId: c.id })).constituencyRedrawn, false);
  await refused(person.updateMe({ constituencyId: randomUUID() }), 'unknown_constituency');
});

test("a person belongs to ten other constituencies at most: one a set, and none from the home's set", async () => {
  const [home, next] = [await server.area('Home'), await server.area('Next door')];
  const person = await server.person({ area: home });
  await refused(person.joinConstituency({ constituencyId: next.id }), 'same_set_as_home');

  const wards = await Promise.all(Array.from({ length: 12 }, () => server.area('Ward', { ownSet: true })));
  const attempts = await Promise.all(
    wards.map(({ id }) => person.attempt('joinConstituency', { constituencyId: id })),
  );
  assert.equal(attempts.filter(({ body }) => body.error?.code === 'too_many_constituencies').length, 2);
  const [first] = (await person.getMe()).otherConstituencies;
  assert.equal((await person.leaveConstituency({ constituencyId: first.id })).otherConstituencies.length, 9);

  const visiting = await server.person();
  await visiting.joinConstituency({ constituencyId: home.id });
  const { otherConstituencies } = await visiting.joinConstituency({ constituencyId: next.id });
  assert.deepEqual(otherConstituencies, [{ id: next.id, name: 'Next door', redrawn: false }]);
  await refused(visiting.updateMe({ constituencyId: home.id }), 'moved_too_soon');
  assert.deepEqual((await visiting.updateMe({ constituencyId: next.id })).otherConstituencies, []);
});

test('the aliases of one mailbox are one account, even when they register at once', async () => {
  const aliases = ['ab@gmail.com', 'a.b@gmail.com', 'ab+2@gmail.com', 'ab@googlemail.com'];
  const attempts = await Promise.all(
    aliases.map((email) => visitor.attempt('register', { ...newcomer, email })),
  );
  assert.deepEqual(attempts.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  const { user } = attempts.find(({ status }) => status === 200).body;
  for (const email of aliases) assert.equal((await visitor.login({ email, password })).user.id, user.id);
  await refused(
    (await server.person()).changeContacts({ email: 'A.B+3@gmail.com', password }),
    'contact_in_use',
  );

  for (const email of ['a@yahoo.com', 'a-b@yahoo.com', 'a.b@yahoo.com', 'ab@yahoo.com'])
    await visitor.register({ ...newcomer, email });
  await refused(visitor.register({ ...newcomer, email: 'a+b+c@yahoo.com' }), 'contact_taken');
});

test('ten wrong passwords do not shut out a recovery code', async () => {
  const person = await server.person();
  const { email } = person.user;
  const { code } = await person.makeRecoveryCode({ password });
  for (let tries = 0; tries < 10; tries++)
    await refused(
      visitor.login({ email: email.replace('@', `+${tries}@`), password: 'a guess' }),
      'wrong_sign_in',
    );
  await refused(visitor.login({ email, password }), 'too_many_requests');
  assert.equal((await visitor.resetPassword({ email, code, password })).user.id, person.id);
});

test('a reset or a change of password whose reply was lost succeeds when it is sent again', async () => {
  const person = await server.person();
  const { code } = await person.makeRecoveryCode({ password });
  const reset = { email: person.user.email, code, password: 'a new password', deviceKey: randomUUID() };
  await visitor.resetPassword(reset);
  const again = server.as((await visitor.resetPassword(reset)).token);
  await refused(visitor.resetPassword({ ...reset, password: 'a third password' }), 'wrong_code');
  await refused(visitor.resetPassword({ ...reset, deviceKey: randomUUID() }), 'wrong_code');

  const change = { id: randomUUID(), password: reset.password, newPassword: password };
  assert.deepEqual(await again.changePassword(change), await again.changePassword(change));
});

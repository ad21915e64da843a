import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { startServerWithCodes } from './support/codes.js';
import { PASSWORD as password } from './support/fixtures.js';

const server = await startServerWithCodes();
after(server.close);
const { visitor, clock, mail } = server;
const channel = 'email';
const newcomer = { name: 'Ada Obi', password, acceptTerms: true };
const unlike = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeOf(client, input) {
  const { pending } = await client.sendConfirmation({ channel, ...input });
  return server.codeFor(pending.contact);
}

async function confirmedPerson(options) {
  const person = await server.person(options);
  await server.confirm(person);
  return person;
}

test('a mailed code confirms the address, typed in any digits, and a repeat sends and changes nothing', async () => {
  const person = await server.person();
  const request = { id: randomUUID() };
  const code = await codeOf(person, request);
  assert.equal(await codeOf(person, request), code);
  assert.deepEqual((await person.getConfirmation()).pending, {
    channel,
    contact: person.user.email,
    state: 'sent',
  });
  await refused((await server.person()).checkConfirmation({ channel, code }), 'code_ended');

  const check = {
    id: randomUUID(),
    channel,
    code: code.replace(/\d/g, (digit) => `${'۰۱۲۳۴۵۶۷۸۹'[digit]} `),
  };
  const expected = { ...person.user, emailConfirmed: true, confirmed: true };
  assert.deepEqual(
    [await person.checkConfirmation(check), await person.checkConfirmation(check)],
    [expected, expected],
  );
  assert.equal((await person.getConfirmation()).pending, null);
  await refused(person.sendConfirmation({ channel }), 'already_confirmed');
  await refused(
    person.sendConfirmation({ channel: 'phone', phone: '+447400123456', password }),
    'cannot_send_sms',
  );
});

test('a code lasts ten minutes and five tries, even made at once, and a new code ends the old', async () => {
  const person = await server.person();
  const check = (code) => person.checkConfirmation({ channel, code });
  const late = await codeOf(person);
  clock.advance(10 * MINUTE);
  await refused(check(late), 'code_ended');

  const guessed = await codeOf(person);
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () => check(unlike(guessed)).catch(({ body }) => body.error.code)),
  );
  assert.equal(guesses.filter((code) => code === 'code_mismatch').length, 5);
  await refused(check(guessed), 'code_ended');

  const [replaced, code] = [await codeOf(person), await codeOf(person)];
  for (let tries = 0; tries < 4; tries++) await refused(check(replaced), 'code_mismatch');
  assert.equal((await check(code)).confirmed, true);
});

test('one mailbox gets five codes an hour and ten a day, whoever asks, and one account as many', async () => {
  const ask = (tag) => visitor.attempt('sendAccountCode', { email: `flooded+${tag}@example.org` });
  const granted = async () =>
    (await Promise.all([1, 2, 3, 4, 5, 6, 7].map(ask))).filter(({ status }) => status === 200).length;
  for (const expected of [5, 5, 0]) {
    assert.equal(await granted(), expected);
    clock.advance(HOUR);
    await server.runJobs();
  }
  assert.ok((await ask(8)).headers.get('retry-after') > 20 * 3600);

  const person = await server.person();
  const toAnother = () =>
    person.sendConfirmation({ channel, email: `${randomUUID()}@example.org`, password });
  for (let sent = 0; sent < 5; sent++) await toAnother();
  await refused(toAnother(), 'too_many_codes');
});

test('a confirmed contact resets the password once, by any alias, and an unconfirmed one gets no code', async () => {
  const [person, unconfirmed] = [
    await confirmedPerson({ email: 'for.getful@gmail.com' }),
    await server.person(),
  ];
  const sentBefore = mail.mails.length;
  for (const email of ['forgetful+x@googlemail.com', unconfirmed.user.email, 'nobody@example.org'])
    assert.deepEqual(await visitor.sendAccountCode({ email }), { ok: true });
  const reset = {
    email: 'forgetful@gmail.com',
    code: await server.codeFor(person.user.email),
    password: 'a new password',
  };
  assert.equal(mail.mails.length, sentBefore + 1);

  const own = { ...reset, email: unconfirmed.user.email, code: await codeOf(unconfirmed) };
  await refused(visitor.resetPassword(own), 'wrong_code');
  assert.equal((await visitor.resetPassword(reset)).user.id, person.id);
  await refused(visitor.resetPassword({ ...reset, password: 'a third password' }), 'wrong_code');
  await refused(person.getMe(), 'sign_in_needed');
  await visitor.login(reset);
});

test('a changed contact is unconfirmed, and a code sent to the old one resets nothing', async () => {
  const person = await confirmedPerson();
  const { email } = person.user;
  assert.equal(
    (await person.changeContacts({ email, phone: '+447400123001', password })).emailConfirmed,
    true,
  );
  await visitor.sendAccountCode({ email });
  const code = await server.codeFor(email);
  assert.equal((await person.changeContacts({ email: 'moved@example.org', password })).confirmed, false);
  await refused(visitor.resetPassword({ email, code, password }), 'wrong_code');
});

test('confirming takes a contact from an account that never did, which is told and can be recovered', async () => {
  const [squatter, owner] = await server.people(2);
  const { email } = squatter.user;
  const recovery = await squatter.makeRecoveryCode({ password });
  await refused(owner.sendConfirmation({ channel, email }), 'required');
  await refused(owner.sendConfirmation({ channel, email, password: 'a guess' }), 'wrong_password');
  const code = await codeOf(owner, { email, password });
  assert.equal((await squatter.getMe()).email, email);

  assert.equal((await owner.checkConfirmation({ channel, code })).email, email);
  assert.equal((await squatter.getMe()).email, null);
  assert.equal((await squatter.listNotifications()).items[0].kind, 'contact.taken');
  assert.equal(
    (await visitor.resetPassword({ email, ...recovery, password: 'a new password' })).user.id,
    squatter.id,
  );
  assert.equal((await visitor.login({ email, password })).user.id, owner.id);
});

test('someone whose only contact was taken registers with a code, but never takes a confirmed one', async () => {
  const [squatter, admin] = [await server.person(), await server.admin()];
  const { email } = squatter.user;
  await refused(visitor.register({ ...newcomer, email }), 'contact_taken');
  await visitor.sendAccountCode({ email, purpose: 'register' });
  const code = await server.codeFor(email);
  await refused(visitor.resetPassword({ email, code, password }), 'wrong_code');
  await refused(visitor.register({ ...newcomer, email, code: unlike(code) }), 'wrong_code');
  assert.equal((await visitor.register({ ...newcomer, email, code })).user.emailConfirmed, true);

  for (const kept of [email, admin.user.email])
    await visitor.sendAccountCode({ email: kept, purpose: 'register' });
  assert.deepEqual([await server.codeFor(email), await server.codeFor(admin.user.email)], [code, undefined]);
  const back = { channel, code: await codeOf(squatter, { email, password }) };
  await refused(squatter.checkConfirmation(back), 'contact_confirmed_elsewhere');
});

test('one mailbox cannot confirm account after account', async () => {
  const first = await confirmedPerson({ email: 'passed@example.org' });
  await first.changeContacts({ email: 'made-up@example.org', password });
  const second = await server.person({ email: 'passed+on@example.org' });
  await refused(server.confirm(second), 'contact_resting');
  clock.advance(30 * DAY);
  assert.equal((await server.confirm(second)).confirmed, true);
});

test('a deleted account leaves no address among the codes, and old requests are pruned', async () => {
  const person = await server.person();
  await codeOf(person);
  await person.deleteMe({ password });
  const rows = () => server.ctx.db.read.selectFrom('contactCodes').selectAll().execute();
  assert.ok(!JSON.stringify(await rows()).includes(person.user.email));
  clock.advance(DAY + HOUR);
  await server.runJobs();
  assert.deepEqual(await rows(), []);
});

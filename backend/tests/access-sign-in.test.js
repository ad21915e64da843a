import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { PASSWORD } from './support/fixtures.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.close());
const { visitor } = server;

async function registered() {
  const owner = { email: `${randomUUID()}@example.org`, password: PASSWORD, deviceKey: randomUUID() };
  const { token } = await visitor.register({ ...owner, name: 'Amara Lindo', acceptTerms: true });
  return { owner, client: server.as(token) };
}

/** Guesses until stopped, and gives the statuses. Every call here comes from one address. */
async function guessAt({ email }, keyOf = randomUUID) {
  const statuses = [];
  while (statuses.length < 11)
    statuses.push(
      (await visitor.attempt('login', { email, password: 'a guess', deviceKey: keyOf() })).status,
    );
  return statuses;
}
const TEN_THEN_STOPPED = [...Array(10).fill(401), 429];

test("a stranger at the same address is stopped, whatever keys they send, and the owner's phone still signs in", async () => {
  const { owner, client } = await registered();
  const { code } = await client.makeRecoveryCode({ password: PASSWORD });
  assert.deepEqual(await guessAt(owner), TEN_THEN_STOPPED);
  assert.equal((await visitor.login(owner)).user.email, owner.email);
  assert.equal((await visitor.resetPassword({ ...owner, code })).user.email, owner.email);
  await refused(visitor.login({ ...owner, deviceKey: randomUUID() }), 'too_many_requests');
});

test("a key that signed in to the stranger's own account earns them nothing on another", async () => {
  const [{ owner }, { owner: stranger }] = [await registered(), await registered()];
  assert.deepEqual(await guessAt(owner, () => stranger.deviceKey), TEN_THEN_STOPPED);
  assert.equal((await visitor.login(owner)).user.email, owner.email);
});

test('a phone becomes known by signing in, and whoever holds it still gets only ten guesses', async () => {
  const { owner } = await registered();
  const secondPhone = { ...owner, deviceKey: randomUUID() };
  await visitor.login(secondPhone);
  await guessAt(owner);
  assert.deepEqual(await guessAt(owner, () => secondPhone.deviceKey), TEN_THEN_STOPPED);
});

test('guessing tells nobody whether a contact is registered', async () => {
  assert.deepEqual(await guessAt({ email: 'nobody@example.org' }), TEN_THEN_STOPPED);
});

test("every reply allows only this server's own scripts, and no framing", async () => {
  for (const path of ['/', '/plain', '/delete-account', '/api/elections', '/api/me', '/api/nothing']) {
    const { headers } = await fetch(server.url + path);
    const directives = headers.get('content-security-policy').split(';');
    for (const needed of [
      "default-src 'self'",
      "object-src 'none'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ])
      assert.ok(directives.includes(needed), `${path} lacks ${needed}`);
    const loose = directives.filter((directive) => /^script-src|unsafe-|\*|https?:/.test(directive));
    assert.deepEqual(loose, ["style-src 'self' 'unsafe-inline'"]);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
  }
});

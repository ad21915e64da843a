import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import pino from 'pino';
import { expectations, isReplayable, withoutExpectation } from './support/access/expectations.js';
import { EVERYONE, except, SIGNED_IN, WORKERS_CHAIN } from './support/access/readers.js';
import { startScene } from './support/access/scene.js';
import { leaksIn, secretsOf, textOf } from './support/access/secrets.js';
import { PASSWORD } from './support/fixtures.js';
import { startPushService } from './support/push-service.js';

const expo = await startPushService();
const logLines = [];
const scene = await startScene({
  env: { ...expo.env, LOG_LEVEL: 'debug' },
  async prepare({ server, cast }) {
    server.ctx.log[pino.symbols.streamSym] = { write: (line) => logLines.push(line) };
    for (const reader of SIGNED_IN) await expo.phoneOf(cast[reader], cast[reader].id);
  },
});
after(() => scene.close().then(expo.close));

const { server, cast, ids } = scene;
const secrets = secretsOf(scene);
const everShown = new Set();

/** Makes a call, and gives its status with what was wrong with the reply. */
async function attempt({ name, clientFor }, reader, input) {
  const { status, body } = await (await clientFor(scene, reader)).attempt(name, input);
  const text = textOf(body);
  for (const label of leaksIn(secrets, text)) everShown.add(label);
  const faults = leaksIn(secrets, text, reader, name).map((label) => `${reader} saw ${label}`);
  return { status, faults, outcome: `${reader} got ${status} ${JSON.stringify(body.error) ?? ''}` };
}

async function tryOutsiders(expectation) {
  const { call, readers, inputFor, refusal, isIntact } = expectation;
  const input = await inputFor(scene, readers[0]);
  const tryAs = async (reader) => {
    const { status, faults, outcome } = await attempt(expectation, reader, input);
    const isRefused = [403, 404, reader === 'visitor' && call.access !== 'public' ? 401 : refusal].includes(
      status,
    );
    return isRefused ? faults : [...faults, outcome];
  };
  const faults = (await Promise.all(except(EVERYONE, ...readers).map(tryAs))).flat();
  if (isIntact && !(await isIntact(scene, input))) faults.push('an outsider changed the record');
  return faults;
}

async function tryInsider(expectation, reader, id) {
  const input = { ...(await expectation.inputFor(scene, reader)), id };
  const { status, faults, outcome } = await attempt(expectation, reader, input);
  return status === 200 ? faults : [...faults, outcome];
}

/** Each outsider sends an id that they have "already used" for this call, with another person's record. */
async function tryReplays(expectation, usedId) {
  const { db } = server.ctx;
  const receipt = await db.read
    .selectFrom('receipts')
    .select(['kind', 'result'])
    .where('id', '=', usedId)
    .executeTakeFirst();
  const outsiders = except(SIGNED_IN, ...expectation.readers);
  if (!receipt || !outsiders.length || !expectation.call.params.length) return [];
  const id = randomUUID();
  const receipts = outsiders.map((reader) => ({ ...receipt, id, userId: cast[reader].id }));
  await db.write((tx) => tx.insertInto('receipts').values(receipts).execute());
  const input = { ...(await expectation.inputFor(scene, expectation.readers[0])), id };
  const replies = await Promise.all(outsiders.map((reader) => attempt(expectation, reader, input)));
  return replies.flatMap(({ status, faults, outcome }) => (status < 500 ? faults : [outcome]));
}

function testCall(expectation) {
  test(`${expectation.name} serves just those who may call it, and shows them no secret`, async () => {
    const faults = await tryOutsiders(expectation);
    const [first, ...others] = expectation.readers;
    const id = isReplayable(expectation) ? randomUUID() : undefined;
    if (first) faults.push(...(await tryInsider(expectation, first, id)));
    faults.push(...(await Promise.all(others.map((reader) => tryInsider(expectation, reader)))).flat());
    if (id) faults.push(...(await tryReplays(expectation, id)));
    assert.deepEqual(faults, []);
  });
}

test('every call says who may make it', () => assert.deepEqual(withoutExpectation, []));

expectations.filter(({ last }) => !last).forEach(testCall);

test('a private file opens only for those who may read what it belongs to', async () => {
  const files = { report: WORKERS_CHAIN, proof: ['citizen', 'admin'], unattached: ['author'] };
  for (const [kind, readers] of Object.entries(files)) {
    for (const reader of EVERYONE) {
      const { status } = await cast[reader].attempt('getMedia', { mediaId: ids.media[kind] });
      assert.equal(status === 200, readers.includes(reader), `${reader} got ${status} for the ${kind}`);
    }
  }
});

test("sending another person's record id as your own new id neither shows nor replaces it", async () => {
  const taken = { createReport: ids.reportId, createComplaint: ids.complaintId, sendAlert: ids.alertId };
  Object.assign(taken, { createTeam: ids.teamId, createSurvey: ids.surveyId, requestRole: ids.requestId });
  Object.assign(taken, { addVoter: ids.voterId, createGig: ids.gigId, addMember: cast.aide.memberId });
  for (const expectation of expectations.filter(({ name }) => taken[name])) {
    const reader = expectation.readers.at(-1);
    const input = { ...(await expectation.inputFor(scene, reader)), id: taken[expectation.name] };
    const { status, faults } = await attempt(expectation, reader, input);
    assert.deepEqual([expectation.name, status, faults], [expectation.name, 409, []]);
  }
});

test('every secret that has a reader reached one, so the search for them works', () => {
  const unseen = secrets.filter(({ readers, label }) => readers.length && !everShown.has(label));
  assert.deepEqual(unseen, []);
});

test('no push carries a secret, even to someone who may read it', async () => {
  await server.runJobs();
  assert.ok(expo.sent.length > 20);
  for (const { to: _device, ...push } of expo.sent) assert.deepEqual(leaksIn(secrets, textOf(push)), []);
});

test('no log line carries a secret, even when the database fails in the middle of a call', async () => {
  const rename = (from, to) => server.ctx.db.write((tx) => tx.schema.alterTable(from).renameTo(to).execute());
  const { email } = cast.author.user;
  await rename('users', 'missing');
  const replies = [
    await cast.visitor.attempt('login', { email, password: PASSWORD }),
    await cast.admin.attempt('listUsers', { q: email }),
  ];
  await rename('missing', 'users');
  assert.deepEqual(
    replies.map(({ status }) => status),
    [500, 500],
  );
  assert.ok(logLines.length >= replies.length);
  assert.deepEqual(leaksIn(secrets, logLines.join() + textOf(replies)), []);
});

expectations.filter(({ last }) => last).forEach(testCall);

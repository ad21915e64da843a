import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@election-platform/contract/limits';
import { readConfig } from '../src/config.js';
import { refused } from './support/client.js';
import { startServerWithCodes } from './support/codes.js';
import { startTestServer } from './support/server.js';

const channel = 'email';

test('a mail server that is down shows on the overview, and loses no code', async (t) => {
  const server = await startServerWithCodes({ env: { CODES_PER_DAY: '2' } });
  t.after(server.close);
  server.clock.advance(DAY - (server.clock.now() % DAY));
  const [admin, person] = [await server.admin(), await server.person()];
  const status = async () => (await admin.getAdminOverview()).gateways.channels;

  await server.mail.stop();
  await person.sendConfirmation({ channel });
  for (let hours = 0; hours < 20; hours++) {
    await server.runJobs();
    server.clock.advance(HOUR);
  }
  await server.runJobs();
  assert.deepEqual(await status(), [{ channel, down: true, waiting: 1, refused: 0, problem: 'ESOCKET' }]);
  assert.equal((await person.getConfirmation()).pending.state, 'delayed');

  await server.mail.start();
  server.clock.advance(30_000);
  const code = await server.codeFor(person.user.email);
  assert.equal((await person.checkConfirmation({ channel, code })).confirmed, true);
  assert.equal(server.mail.mails.length, 1);

  const mistyped = await server.person({ email: 'ada@unknown.example' });
  await mistyped.sendConfirmation({ channel });
  await server.runJobs();
  assert.equal((await mistyped.getConfirmation()).pending.state, 'refused');
  assert.deepEqual(await status(), [{ channel, down: false, waiting: 0, refused: 1, problem: 'SMTP 550' }]);

  await refused(admin.sendConfirmation({ channel }), 'codes_used_up');
  server.clock.advance(4 * HOUR);
  assert.equal((await server.confirm(admin)).confirmed, true);
});

test('half of a pair of settings stops the server with the name of the other half', () => {
  assert.throws(() => readConfig({ SMTP_URL: 'smtp://127.0.0.1' }), /needs MAIL_FROM/);
  assert.throws(
    () => readConfig({ SMS_GATEWAY_URL: 'http://127.0.0.1/cgi-bin/sendsms' }),
    /needs DEFAULT_COUNTRY/,
  );
  assert.throws(() => readConfig({ ANDROID_PACKAGE: 'org.example.app' }), /needs ANDROID_CERT_SHA256/);
});

const wellKnown = (server) =>
  Promise.all(
    ['apple-app-site-association', 'assetlinks.json'].map((name) =>
      fetch(`${server.url}/.well-known/${name}`),
    ),
  );

test('by default a server sends no code and vouches for no phone app', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  assert.deepEqual(await server.visitor.getCodeChannels(), { channels: [], demoCode: null });
  await refused((await server.person()).sendConfirmation({ channel }), 'cannot_send_email');
  for (const { status } of await wellKnown(server)) assert.equal(status, 404);
});

test("the operator's settings tell iOS and Android which app opens shared links", async (t) => {
  const fingerprint = Array(32).fill('AB').join(':');
  const env = {
    IOS_APP_ID: 'ABCDE12345.org.example.app',
    ANDROID_PACKAGE: 'org.example.app',
    ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
  };
  const server = await startTestServer({ env });
  t.after(server.close);
  const [apple, android] = await wellKnown(server);
  assert.match(apple.headers.get('content-type'), /^application\/json/);
  const [{ appIDs, components }] = (await apple.json()).applinks.details;
  assert.deepEqual([appIDs, components[0]], [[env.IOS_APP_ID], { '/': `/p/${'?'.repeat(36)}` }]);
  assert.deepEqual(await android.json(), [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.app',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});

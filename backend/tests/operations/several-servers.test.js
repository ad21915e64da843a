import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { clientFor, refused } from '../support/client.js';
import { emptyDeployment } from '../support/deployment.js';
import { FEEDS_ON_LOOPBACK, rssOf, startFeedSite } from '../support/feed-site.js';
import { samplePhoto } from '../support/fixtures.js';
import { eventually } from '../support/ports.js';
import { startCluster } from '../support/postgres-cluster.js';
import { serverProcess } from '../support/processes.js';
import { startPushService } from '../support/push-service.js';
import { startSeaweed } from '../support/seaweed.js';
import { openSocket } from '../support/socket.js';
import { smallTeam } from '../support/teams.js';

const [cluster, store, expo] = await Promise.all([startCluster(), startSeaweed(), startPushService()]);
const deployment = await emptyDeployment(cluster, { ...store.env, ...expo.env, ...FEEDS_ON_LOOPBACK });
// Started together on an empty database, so both try to migrate it.
const [first, second] = await Promise.all([serverProcess(deployment.env), serverProcess(deployment.env)]);
after(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await Promise.all([cluster.close(), store.close(), expo.close(), deployment.remove()]);
});

const make = (work) => deployment.inside((_ctx, fixtures) => work(fixtures), first.url);
const onSecond = (client) => clientFor(second.url, client?.token);

test('an emergency sent to one server reaches a socket on the other, and is pushed once', async () => {
  const { teamId, lead, worker } = await make(smallTeam);
  const phone = await expo.phoneOf(lead);
  const socket = await openSocket(second.url, lead.token);
  const report = await worker.createReport({ teamId, type: 'emergency', text: 'Crowd at the gate' });
  assert.equal((await socket.next('report.created')).subjectId, report.id);
  await eventually('the push to be settled', () =>
    deployment.inside(
      async ({ db }) =>
        !(await db.read.selectFrom('pushes').select('id').where('lane', '=', 'emergency').executeTakeFirst()),
    ),
  );
  assert.equal(expo.sentTo(phone).length, 1);
});

test('signing out on one server ends the token and its socket on the other', async () => {
  const person = await make((fixtures) => fixtures.person());
  await onSecond(person).getMe();
  const socket = await openSocket(second.url, person.token);
  await person.logout();
  assert.equal(await socket.closed, 4401);
  await refused(onSecond(person).getMe(), 'sign_in_needed');
});

test("a change on one server empties the other's cache, and its job runs once", async (t) => {
  const site = await startFeedSite({ '/feed': rssOf([['Polls open', 'https://example.org/a']]) });
  t.after(site.close);
  assert.deepEqual((await onSecond().getNews()).sources, []);
  await (
    await make((fixtures) => fixtures.admin())
  ).addNewsSource({ name: 'Crier', feedUrl: `${site.url}/feed` });
  await eventually('the article', async () => (await clientFor(first.url).getNews()).sources.length);
  await eventually('the other cache', async () => (await onSecond().getNews()).sources.length, 3);
  assert.equal(site.requests.length, 1);
});

test('a photo uploaded to one server is served by the other', async () => {
  const person = await make((fixtures) => fixtures.person());
  const mediaId = (await person.uploadMedia({ purpose: 'report', file: await samplePhoto() })).url.slice(-36);
  assert.deepEqual(await onSecond(person).getMedia({ mediaId }), await person.getMedia({ mediaId }));
});

test('wrong passwords are counted across servers', async () => {
  const guess = (server) =>
    clientFor(server.url).login({ email: 'someone@example.org', password: 'a wrong guess' });
  for (let tries = 0; tries < 10; tries++) await refused(guess(tries % 2 ? first : second), 'wrong_sign_in');
  await refused(guess(first), 'too_many_requests');
});

test('on SIGTERM a server answers the request that it has begun, then exits cleanly', async () => {
  const third = await serverProcess(deployment.env);
  const request = http.request(`${third.url}/api/auth/register`, {
    method: 'POST',
    headers: { expect: '100-continue' },
  });
  await once(request, 'continue');
  const exitCode = third.stop();
  await eventually('the port to close', () =>
    fetch(`${third.url}/api/health`).then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
  request.end(
    JSON.stringify({ name: 'Late', email: 'late@example.org', password: 'long enough', acceptTerms: true }),
  );
  const [response] = await once(request, 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal(await exitCode, 0);
});

// Each limit, against a server with a heap of 512 MB.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { clientFor } from '../support/client.js';
import { WATER_MAIN } from '../support/complaints.js';
import { emptyDeployment } from '../support/deployment.js';
import { FEEDS_ON_LOOPBACK, startFeedSite } from '../support/feed-site.js';
import { PASSWORD } from '../support/fixtures.js';
import { newElection } from '../support/imports.js';
import { eventually } from '../support/ports.js';
import { serverProcess } from '../support/processes.js';
import { swollenWorkbook } from '../support/swollen-workbook.js';
import { addBlankSeats, emptyTeam } from '../support/teams.js';

const MB = 2 ** 20;
const url = process.env.TEST_DATABASE_URL;
const deployment = await emptyDeployment(url && { url }, FEEDS_ON_LOOPBACK);
const server = await serverProcess(deployment.env, { nodeFlags: ['--max-old-space-size=512'] });
const site = await startFeedSite({
  '/endless': (_req, res) => res.writeHead(200).write('<rss>'),
  '/loop': (_req, res) => res.writeHead(302, { location: '/loop' }).end(),
  '/huge': Buffer.alloc(6 * MB, ' '),
});
after(() => server.stop().then(site.close).then(deployment.remove));

const visitor = clientFor(server.url);
const { area, admin, candidate, citizen } = await deployment.inside(async (_ctx, fixtures) => {
  const home = await fixtures.area();
  return {
    area: home,
    admin: await fixtures.admin(),
    candidate: await fixtures.candidate({ area: home }),
    citizen: await fixtures.person({ area: home }),
  };
}, server.url);
const election = await newElection({ visitor }, admin);
const complaint = { ...WATER_MAIN, constituencyId: area.id };
// Added first, so that the 15 seconds pass beside the other tests.
const FEEDS = { endless: /15 s/, loop: /5 times/, huge: /5 MB/ };
for (const name of Object.keys(FEEDS)) await admin.addNewsSource({ name, feedUrl: `${site.url}/${name}` });

function assertRefused({ status, body }, wanted, limit) {
  assert.equal(status, wanted, JSON.stringify(body));
  assert.match([body.error.message, ...Object.values(body.error.fields ?? {})].join(' '), limit);
}

function times(count, work) {
  const inTurn = pLimit(16);
  return Promise.all(Array.from({ length: count }, (_, index) => inTurn(work, index)));
}

/** The three calls that read a spreadsheet. */
async function importsOf(file) {
  const { id: teamId } = await candidate.createTeam({ name: 'Campaign' });
  return [
    await election.attempt('constituencies', file),
    await candidate.attempt('importVoters', { file }),
    await candidate.attempt('importMembers', { teamId, file }),
  ];
}

test('a JSON body over 256 KB is refused', async () => {
  assertRefused(
    await citizen.attempt('createComplaint', { ...complaint, body: 'x'.repeat(256 * 1024) }),
    413,
    /256 KB/,
  );
});

test('a photo over 20 MB or 100 megapixels is refused, and so is a fifth photo', async () => {
  const upload = (file) => citizen.attempt('uploadMedia', { purpose: 'complaint', file });
  assertRefused(await upload(Buffer.alloc(20 * MB + 1)), 413, /20 MB/);
  const vast = sharp({ create: { width: 10_001, height: 10_000, channels: 3, background: '#000' } });
  assertRefused(await upload(await vast.jpeg({ optimiseCoding: false }).toBuffer()), 422, /100 megapixels/);
  const photoUrls = Array.from({ length: 5 }, () => `/api/media/${randomUUID()}`);
  assertRefused(await citizen.attempt('createComplaint', { ...complaint, photoUrls }), 422, /at most 4/);
});

test('an imported file over 100 MB or 1,000,000 rows is refused', async () => {
  assertRefused(await election.attempt('constituencies', Buffer.alloc(100 * MB + 1)), 413, /100 MB/);
  const file = `name,serialNo,constituencyCode\n${'a,1,b\n'.repeat(1_000_001)}`;
  assertRefused(await candidate.attempt('importVoters', { file }), 413, /1,000,000/);
});

test('a small workbook that unpacks past the heap is refused, also when it lies about its size', async () => {
  const workbook = swollenWorkbook(600 * MB);
  assert.ok(workbook().length < 5 * MB);
  for (const reply of await importsOf(workbook())) assertRefused(reply, 413, /250 MB unpacked/);
  for (const reply of await importsOf(workbook(1000))) assert.equal(reply.body.error.code, 'unreadable_file');
});

test('a page of over 100 items is refused', async () => {
  assertRefused(await visitor.attempt('listComplaints', { limit: 101 }), 422, /100 or less/);
});

test('an account is stopped at 300 writes a minute, and its neighbour is not', async () => {
  const replies = await times(301, () => citizen.attempt('markNotificationsRead'));
  const stopped = replies.find(({ status }) => status !== 200);
  assertRefused(stopped, 429, /300 in 1 min/);
  assert.ok(Number(stopped.headers.get('retry-after')) > 0);
  await candidate.markNotificationsRead();
});

test('a town behind one address can register 1,000 people, and is stopped at 3,000 tries', async () => {
  const account = { name: 'Neighbour', password: PASSWORD, acceptTerms: true };
  await times(1000, () => visitor.register({ ...account, email: `${randomUUID()}@example.org` }));
  // A number that is refused counts as a try, and costs no hash.
  const tryAgain = () => visitor.attempt('register', { ...account, phone: '000' });
  await times(2000, tryAgain);
  assertRefused(await tryAgain(), 429, /3000 in 10 min/);
});

test('a town that looks for its stations over 3,000 times can still sign in', async () => {
  await times(3100, () => visitor.lookAround({ electionId: election.id, lat: 1, lng: 1 }));
  await visitor.login({ email: citizen.user.email, password: PASSWORD });
});

test('a team is refused a 21st level, a sheet of over 10,000, and a 50,001st member', async () => {
  const { teamId, invite } = await emptyTeam(null, candidate);
  const add = (more) =>
    candidate.attempt('addMember', {
      teamId,
      name: 'One more',
      email: 'more@example.org',
      areaName: 'Ward',
      ...more,
    });
  let under;
  for (let level = 1; level <= 20; level++) under = await invite({ under });
  assertRefused(await add({ parentMemberId: under.id }), 422, /20 levels/);
  const file = `name,contact,lead,area\n${'Member,member@example.org,,Ward\n'.repeat(10_001)}`;
  assertRefused(await candidate.attempt('importMembers', { teamId, file }), 413, /10,000/);
  await deployment.inside(({ db }) => addBlankSeats(db, teamId, 50_000 - 20));
  assertRefused(await add(), 422, /50,000/);
});

test('a feed is given up after 15 seconds, 5 redirects or 5 MB', async () => {
  const sources = async () => (await admin.listNewsSources()).items;
  await eventually('the feeds', async () => (await sources()).every(({ error }) => error));
  for (const { name, error } of await sources()) assert.match(error, FEEDS[name]);
});

test('the server outlived it all, and logged no fault', async () => {
  assert.equal((await visitor.health()).ok, true);
  assert.doesNotMatch(server.output, /"level":50/);
});

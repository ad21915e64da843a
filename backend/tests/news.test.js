import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { FEEDS_ON_LOOPBACK, rssOf, startFeedSite } from './support/feed-site.js';
import { startTestServer } from './support/server.js';

const site = await startFeedSite({
  '/zebra': (req, res) =>
    req.headers['if-none-match'] === '"one"'
      ? res.writeHead(304).end()
      : res.writeHead(200, { etag: '"one"' }).end(
          rssOf([
            ['Older', '/older', 'Mon, 01 Jan 2024 10:00:00 GMT'],
            ['Newer', 'https://example.org/newer', 'Tue, 02 Jan 2024 10:00:00 GMT'],
            ['Script', 'javascript:alert(1)'],
          ]),
        ),
  '/moved': (_req, res) => res.writeHead(301, { location: '/acorn' }).end(),
  '/acorn': Buffer.from(
    `<?xml version="1.0" encoding="ISO-8859-1"?>${rssOf([['Élection', 'https://example.org/a']])}`,
    'latin1',
  ),
  '/loop': (_req, res) => res.writeHead(302, { location: '/loop' }).end(),
  '/huge': Buffer.alloc(6 * 2 ** 20, ' '),
  '/page': '<html><body>No feed here</body></html>',
});
const server = await startTestServer({ env: FEEDS_ON_LOOPBACK });
after(() => server.close().then(site.close));

const admin = await server.admin();
const paths = {
  Zebra: '/zebra',
  Acorn: '/moved',
  Loop: '/loop',
  Huge: '/huge',
  Page: '/page',
  Gone: '/gone',
};
for (const [name, path] of Object.entries(paths))
  await admin.addNewsSource({ name, feedUrl: site.url + path });
await server.runJobs();

test('readers get the sources alphabetically, with only http(s) links, whatever other feeds do', async () => {
  const { sources } = await server.visitor.getNews();
  assert.deepEqual(
    sources.map(({ name, articles }) => [name, articles.map(({ title, url }) => `${title} ${url}`)]),
    [
      ['Acorn', ['Élection https://example.org/a']],
      ['Zebra', ['Newer https://example.org/newer', `Older ${site.url}/older`]],
    ],
  );
  assert.equal((await server.visitor.listArticles({ sourceId: sources[1].id })).items.length, 2);
});

test('an administrator sees why each broken feed failed', async () => {
  const errors = Object.fromEntries(
    (await admin.listNewsSources()).items.map(({ name, error }) => [name, error]),
  );
  assert.equal(errors.Zebra, null);
  assert.match(errors.Loop, /5 times/);
  assert.match(errors.Huge, /5 MB/);
  assert.match(errors.Gone, /404/);
  assert.match(errors.Page, /feed/);
  await refused(admin.addNewsSource({ name: 'Again', feedUrl: `${site.url}/zebra` }), 'feed_listed');
});

test('a later poll is conditional and doubles nothing', async () => {
  server.clock.advance(HOUR);
  await server.runJobs();
  assert.equal(site.requests.findLast(({ url }) => url === '/zebra').headers['if-none-match'], '"one"');
  assert.equal((await server.visitor.listArticles()).items.length, 3);
});

test('by default the server does not fetch from an address that is not public', async (t) => {
  const guarded = await startTestServer();
  t.after(guarded.close);
  const before = site.requests.length;
  const operator = await guarded.admin();
  await operator.addNewsSource({ name: 'Inside', feedUrl: `${site.url}/acorn` });
  await guarded.runJobs();
  assert.match((await operator.listNewsSources()).items[0].error, /not allowed/);
  assert.equal(site.requests.length, before);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { HOUR } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { FEEDS_ON_LOOPBACK, rssOf, startFeedSite } from './support/feed-site.js';
import { startTestServer } from './support/server.js';

const zipped = (body) => (_req, res) =>
  res.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(body));
const ODD_ITEMS = `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel>
  <item><title>By guid</title><guid>https://example.org/1</guid></item>
  <item><title>No permalink</title><guid isPermaLink="false">https://example.org/2</guid></item>
  <item><title><![CDATA[<b>Polls</b> &amp; seats<br/>at < 5% in <Alder>]]></title><link>https://example.org/3</link></item>
  <item><media:title>A caption</media:title><title>Headline</title><link>https://example.org/4</link></item>
  <item><media:group><media:title>Video</media:title></media:group><link>https://example.org/5</link></item>
</channel></rss>`;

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
  '/odd': zipped(ODD_ITEMS),
  '/swollen': zipped(Buffer.alloc(6 * 2 ** 20, ' ')),
  '/empty': rssOf([]),
  '/dropped': (req) => req.socket.destroy(),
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

async function fetched(path) {
  const { id } = await admin.addNewsSource({ name: path, feedUrl: site.url + path });
  await server.runJobs();
  return (await admin.listNewsSources()).items.find((source) => source.id === id);
}

test('a gzipped feed gives plain headlines and permalinks, which go when its address changes', async () => {
  const { id: sourceId, version } = await fetched('/odd');
  const titles = async () =>
    (await server.visitor.listArticles({ sourceId })).items.map(({ title }) => title).sort();
  assert.deepEqual(await titles(), ['By guid', 'Headline', 'Polls & seats at < 5% in <Alder>', 'Video']);
  assert.equal((await admin.updateNewsSource({ sourceId, version, name: 'Renamed' })).articleCount, 4);
  await refused(admin.updateNewsSource({ sourceId, version, name: 'Again' }), 'stale_form');
  await admin.updateNewsSource({ sourceId, feedUrl: `${site.url}/empty` });
  await server.runJobs();
  assert.deepEqual(await titles(), []);
});

test('the size limit holds after unzipping, and a broken connection is put in plain words', async () => {
  assert.match((await fetched('/swollen')).error, /5 MB/);
  assert.equal((await fetched('/dropped')).error, 'The site could not be reached. Check the address.');
});

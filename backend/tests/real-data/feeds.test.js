import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { FEEDS_ON_LOOPBACK, startFeedSite } from '../support/feed-site.js';
import { startTestServer } from '../support/server.js';

// The count of usable items, and one item's title, date or link.
const KNOWN = {
  'urdu_UTF8.xml': [26, { url: /pakistan-42575603$/, publishedAt: /^2018-01-05T16:51:00/ }],
  'encoding_ISO-8859-1.xml': [40, { title: /^Red Dead Redemption 2/, publishedAt: /^2018-10-28T12:48:00/ }],
  'koi8r.xml': [2, { title: /^Первая новость$/ }],
  'rss_0.91_encoding_1.xml': [1, { title: /Expansão de Parâmetros$/ }],
  'rss_1.0_example_1.xml': [0],
  'rss_1.0_debian.xml': [1, { title: /11\.6 released$/, publishedAt: /^2022-12-17/ }],
  'rss_2.0_nbcny.xml': [1, { publishedAt: /^2023-12-1[67]/ }],
  'rss_2.0_example_4.xml': [1, { publishedAt: /^2019-08-06T05:01:15/ }],
  'rss_2.0_dbengines.xml': [1, { publishedAt: /^2023-01-03T15:00:00/ }],
  'rss_2.0_ghost_1.xml': [0],
  'http_item_link_base_docuri.xml': [1, { url: /^http:\/\/127\.0\.0\.1:\d+\/relative\/uri$/ }],
  'demoronize-1.xml': [0],
  'utf-16le-bom.xml': [0],
  'atom_relative.xml': [
    1,
    { url: /^http.*\/blog\/2003\/12\/13\/atom03$/, publishedAt: /^2003-12-13T18:30:02/ },
  ],
  'atom_example_2.xml': [2, { publishedAt: /^2019-07-31T11:54:28/ }],
  'atom_example_6.xml': [4, { title: /^0\.2\.0$/, publishedAt: /^2020-01-19T05:08:59/ }],
};

const skip = !process.env.REAL_DATA_DIR && 'REAL_DATA_DIR is not set';
const serving = (name) => (_req, res) =>
  res.end(readFileSync(path.join(process.env.REAL_DATA_DIR, 'feeds', name)));
const site = await startFeedSite(
  Object.fromEntries(Object.keys(KNOWN).map((name) => [`/${name}`, serving(name)])),
);
const server = await startTestServer({ env: FEEDS_ON_LOOPBACK });
const admin = await server.admin();
after(() => server.close().then(site.close));

for (const [name, [count, sample]] of Object.entries(KNOWN)) {
  test(`the feed ${name} gives ${count} articles`, { skip }, async () => {
    const source = await admin.addNewsSource({ name, feedUrl: `${site.url}/${name}` });
    await server.runJobs();
    const { items } = await server.visitor.listArticles({ sourceId: source.id, limit: 100 });
    assert.equal(items.length, count);
    if (sample)
      assert.ok(
        items.some((item) => Object.entries(sample).every(([field, pattern]) => pattern.test(item[field]))),
      );
  });
}

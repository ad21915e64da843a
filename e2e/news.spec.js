import { FEEDS_ON_LOOPBACK, rssOf, startFeedSite } from '../backend/tests/support/feed-site.js';
import { expect, shot, shown, test } from './support/test.js';

test.use({ serverOptions: { env: FEEDS_ON_LOOPBACK } });

test('an administrator adds feeds and sees which failed, and a visitor opens an article in a new tab', async ({
  server,
  open,
}) => {
  const site = await startFeedSite({
    '/feed': rssOf([['Polls open at seven', '/story']]),
    '/empty': rssOf([]),
    '/story': 'The story',
  });
  const admin = await open(await server.admin(), '/admin/news');
  for (const [name, path, state] of [
    ['Town Crier', '/feed', 'Working'],
    ['Quiet Times', '/empty', 'No articles found'],
    ['Lost Post', '/gone', 'The site answered 404.'],
  ]) {
    await admin.getByRole('button', { name: 'Add a source' }).click();
    await admin.getByLabel('Name').fill(name);
    await admin.getByLabel('RSS or Atom address').fill(site.url + path);
    await admin.getByRole('button', { name: 'Save and fetch' }).click();
    await expect(shown(admin, state)).toBeVisible();
  }
  await shot(admin, 'news-sources');

  const page = await open(null, '/news');
  const tab = page.context().waitForEvent('page');
  await shown(page, 'Polls open at seven').click();
  await expect(await tab).toHaveURL(`${site.url}/story`);
  await shot(page, 'news');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'More from Town Crier' }).click();
  await expect(shown(page, 'These are the saved articles')).toBeVisible();
  await expect(shown(page, 'Polls open at seven')).toBeVisible();
  await shot(page, 'news-offline');
  await page.getByRole('radio', { name: 'All sources' }).click();
  await expect(shown(page, 'Sources are in alphabetical order')).toBeVisible();
  site.close();
});

import { randomUUID } from 'node:crypto';
import { modulesIn } from '../backend/src/platform/modules.js';
import { pollingDay } from '../backend/tests/support/polling.js';
import { costOfLoad, instrument, settled } from '../bench/app-measures.js';
import { expect, OFFLINE_READY, shown, test } from './support/test.js';

const downloads = async (page, pattern) =>
  (await page.evaluate('performance.getEntriesByType("resource").map(({ name }) => name)')).filter((name) =>
    pattern.test(name),
  );

test('a first visit downloads under 700 KB', async ({ page }) => {
  await page.addInitScript(instrument);
  await page.goto('/');
  await settled(page);
  expect((await costOfLoad(page)).kilobytes).toBeLessThan(700);
});

test('a browser downloads only its own language and font, and reopens in them offline', async ({ open }) => {
  const catalogues = new Set();
  for (const [language, otherFonts] of [
    ['en', /Noto/],
    ['ur', /Devanagari/],
  ]) {
    const page = await open(null, '/sign-in', { ...OFFLINE_READY, locale: `${language}-PK` });
    const strings = await downloads(page, /\/strings-/);
    expect(strings).toHaveLength(1);
    expect(await downloads(page, otherFonts)).toEqual([]);
    catalogues.add(strings[0]);

    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.context().setOffline(true);
    await page.reload();
    await expect(page.getByRole('textbox').first()).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', language);
  }
  expect(catalogues.size).toBe(2);
});

test('a screen whose shared code failed to arrive opens once the signal is back', async ({
  server,
  open,
}) => {
  const { worker } = await pollingDay(server);
  const page = await open(worker, '/outbox');
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
  await page.route('**/shared-*.js', (route) => route.abort());
  await page.waitForEvent('requestfailed');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(shown(page, 'Mill School').first()).toBeVisible();
});

test('the app never stands in for a page that the server writes', async ({ open }) => {
  const page = await open(null, '/sign-in', OFFLINE_READY);
  const routes = (await modulesIn('pages')).flatMap(({ pages = {} }) => Object.keys(pages));
  expect(routes).toContain('GET /plain');
  for (const route of routes.filter((each) => each.startsWith('GET '))) {
    const reply = await page.goto(route.slice(4).replace(/:\w+/g, randomUUID()));
    expect(reply.fromServiceWorker(), route).toBe(false);
  }
});

import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../backend/tests/support/server.js';

export { expect };

/** Options for a device that will open screens with no network. `open` waits until it holds the whole app. */
export const OFFLINE_READY = { serviceWorkers: 'allow' };

export const LAPTOP = { viewport: { width: 1366, height: 768 } };

const untilOfflineReady = (page) =>
  expect
    .poll(() => page.evaluate('Boolean(navigator.serviceWorker.controller)'), { timeout: 60_000 })
    .toBe(true);

/** What a device holds once this client (from `server.person()` and its kin) has signed in on it. */
export function storageOf(origin, client) {
  if (!client) return undefined;
  const { token, user } = client;
  const stored = {
    'session-token': token,
    'session-user': JSON.stringify(user),
    preferences: '{"welcomed":true}',
  };
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/**
 * - `server`: a real server on an empty database, with the server tests' fixtures.
 * - `page`: a fresh install, signed out.
 * - `open(client, path, contextOptions)`: a page on a device of its own, signed in as that client, or out if null.
 *
 * An uncaught error in any page fails the test.
 */
export const test = base.extend({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  // eslint-disable-next-line no-empty-pattern
  async crashes({}, provide) {
    const crashes = [];
    await provide(crashes);
    expect(crashes).toEqual([]);
  },

  async page({ page, crashes }, provide) {
    await provide(page.on('pageerror', (error) => crashes.push(error.stack)));
  },

  async open({ browser, server, crashes }, provide) {
    const contexts = [];
    await provide(async (client, path = '/', options = {}) => {
      const context = await browser.newContext({ storageState: storageOf(server.url, client), ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      await page.goto(path);
      if (options.serviceWorkers === 'allow') await untilOfflineReady(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** The element with this text on the current screen. Covered screens stay in the page, hidden. */
export const shown = (page, text, options) => page.getByText(text, options).filter({ visible: true });

/** Saves a picture of the page when SHOTS_DIR is set. */
export async function shot(page, name) {
  if (!process.env.SHOTS_DIR) return;
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path: `${process.env.SHOTS_DIR}/${name}.png` });
}

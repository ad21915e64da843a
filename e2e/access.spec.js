import AxeBuilder from '@axe-core/playwright';
import { startDemoServer } from '../backend/tests/support/demo.js';
import { demoPaths, routes } from './support/routes.js';
import { test as base, expect, shot, storageOf } from './support/test.js';

const FOR_VISITORS = ['/register', '/reset', '/sign-in', '/setup'];

const test = base.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startDemoServer();
      const { world } = server;
      const reason = 'So that one account opens every screen';
      await world.call(world.admin, 'setUserRole', {
        userId: world.candidate.id,
        role: 'admin',
        held: true,
        reason,
      });
      await provide({
        ...server,
        everyone: await server.signIn(world.candidate),
        pathOf: await demoPaths(server),
      });
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  // Every route loads afresh in one of two tabs, which spares downloading and compiling the app for each.
  tabs: [
    async ({ browser, demo }, provide, { project }) => {
      const tab = (client) =>
        browser.newPage({ ...project.use, baseURL: demo.url, storageState: storageOf(demo.url, client) });
      const tabs = { visitor: await tab(null), everyone: await tab(demo.everyone) };
      await provide(tabs);
      await Promise.all(Object.values(tabs).map((each) => each.close()));
    },
    { scope: 'worker' },
  ],
  server: ({ demo }, provide) => provide(demo),
});

async function violations(builder, options) {
  const axe = builder.setLegacyMode().options({ resultTypes: ['violations'], ...options });
  const { violations: found } = await axe.analyze();
  return found.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Controls under 44 points, and text that runs off the side. Pins and links within a sentence are exempt. */
function layoutFaults(main) {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  const controls =
    'a, button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const faults = [];
  for (const element of main.querySelectorAll(`${controls}, [dir=auto]`)) {
    const { width, height, right } = element.getBoundingClientRect();
    if (!width || element.closest('svg, [role=img], [aria-hidden=true]')) continue;
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    const inSentence = getComputedStyle(element).display === 'inline';
    if (element.matches(controls) && !inSentence && Math.min(width, height) < 43.5)
      faults.push(`small: ${name}`);
    if (right > main.clientWidth + 1 && !scrollsSideways(element)) faults.push(`clipped: ${name}`);
  }
  return faults;
}

for (const route of routes) {
  test(`${route} passes axe in both themes, and fits a thumb and a small phone`, async ({
    demo,
    tabs,
    viewport,
  }) => {
    const page = FOR_VISITORS.includes(route) ? tabs.visitor : tabs.everyone;
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(viewport);
    await page.goto(await demo.pathOf(route));
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const name = route.replace(/\W+/g, '-');
    await shot(page, `light${name}`);
    const faults = await violations(new AxeBuilder({ page }));

    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    const alreadyLoaded = new AxeBuilder({ page, axeSource: ';' });
    faults.push(...(await violations(alreadyLoaded, { runOnly: ['color-contrast'] })));
    faults.push(...(await page.getByRole('main').evaluate(layoutFaults)));
    await shot(page, `dark${name}`);
    expect([...faults, ...(await page.pageErrors({ filter: 'since-navigation' }))]).toEqual([]);
  });
}

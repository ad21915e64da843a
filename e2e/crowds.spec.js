import { filedComplaint, gatherSupport } from '../backend/tests/support/complaints.js';
import { expect, shot, shown, test } from './support/test.js';

test('an app that is too old says so, keeps what it queued, and sends it once updated', async ({
  server,
  open,
}) => {
  const { ref } = await filedComplaint(server);
  const supportCount = async () => (await server.visitor.getComplaint(ref)).supportCount;
  const page = await open(await server.person(), `/complaints/${ref.complaintId}`);
  const support = page.getByRole('button', { name: /^Support/ });
  await expect(support).toBeVisible();

  server.ctx.config.minAppVersion = '999.0.0';
  await support.click();
  await expect(shown(page, 'This app needs a reload. Unsent items are kept.')).toBeVisible();
  await expect(page.getByText(/Your support is saved/)).toBeHidden({ timeout: 15_000 });
  await shot(page, 'too-old');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shot(page, 'too-old-dark');
  expect(await supportCount()).toBe(0);

  server.ctx.config.minAppVersion = undefined;
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect.poll(supportCount).toBe(1);
  await expect(page.getByRole('button', { name: 'Reload' })).toBeHidden();
});

test('a screen that a busy server turned away waits as long as it was asked, then loads', async ({
  server,
  page,
}) => {
  const { ref } = await filedComplaint(server, { title: 'Dry taps on Mill Road' });
  const askedAt = [];
  await page.route(`**/api/complaints/${ref.complaintId}`, (route) =>
    askedAt.push(Date.now()) > 1
      ? route.continue()
      : route.fulfill({
          status: 503,
          headers: { 'Retry-After': '2' },
          json: { error: { code: 'overloaded' } },
        }),
  );
  await page.goto(`/complaints/${ref.complaintId}`);
  await expect(shown(page, 'Dry taps on Mill Road')).toBeVisible({ timeout: 20_000 });
  expect(askedAt[1] - askedAt[0]).toBeGreaterThanOrEqual(2000);
});

test('a supporter finds one notice for all of a petition’s updates', async ({ server, open }) => {
  const { author, ref } = await filedComplaint(server);
  const [supporter] = await gatherSupport(server, ref, 1);
  for (const text of ['Still dry.', 'A crew came.', 'They left.'])
    await author.postComplaintUpdate({ ...ref, text });
  await server.runJobs();

  const page = await open(supporter, '/alerts');
  await expect(shown(page, '3 updates')).toBeVisible();
  await shot(page, 'merged-notice');
  await shown(page, '3 updates').click();
  await expect(shown(page, 'Still dry.')).toBeVisible();
  await expect.poll(supporter.countUnread).toEqual({ count: 0 });
});

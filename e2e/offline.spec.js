import { samplePhoto } from '../backend/tests/support/fixtures.js';
import { expect, OFFLINE_READY, shot, shown, test } from './support/test.js';

async function openResident({ server, open }, options) {
  const author = await server.person({ area: await server.area() });
  const page = await open(author, '/complaints/new', { ...OFFLINE_READY, ...options });
  return { author, page, device: page.context() };
}

async function complain(page, title, photoCount = 0) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Details' }).fill('It has been like this for a week.');
  await shown(page, 'Water', { exact: true }).click();
  await page.getByRole('button', { name: 'Next: place and photos' }).click();
  if (photoCount) {
    const photo = {
      name: 'tap.jpg',
      mimeType: 'image/jpeg',
      buffer: await samplePhoto({ width: 2560, height: 1920 }),
    };
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Add photos' }).click();
    await (await chooser).setFiles(Array(photoCount).fill(photo));
    await expect(page.getByRole('button', { name: /Remove photo/ })).toHaveCount(photoCount);
  }
  await page.getByRole('button', { name: 'Next: review' }).click();
  await page.getByRole('button', { name: 'Send complaint' }).click();
  await expect(page).not.toHaveURL(/complaints\/new/);
}

const complaintsOf = async (author) =>
  (await author.listComplaints()).items.map(({ title, photoUrls }) => [title, photoUrls.length]).sort();

test('what two tabs queue offline survives closing both, shows on reopening offline, and arrives once', async ({
  server,
  open,
}) => {
  const { author, page, device } = await openResident({ server, open });
  const other = await device.newPage();
  await other.goto('/complaints/new');
  await expect(other.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await device.setOffline(true);
  await complain(page, 'Dry taps on Mill Road', 2);
  await complain(other, 'Burst pipe by the school');
  await Promise.all([page.close(), other.close()]);

  const tabs = [await device.newPage(), await device.newPage()];
  for (const tab of tabs) {
    await tab.goto('/outbox');
    await expect(shown(tab, 'Pending', { exact: true })).toHaveCount(2);
  }
  await shot(tabs[1], 'outbox-waiting');
  await device.setOffline(false);

  for (const tab of tabs) await expect(shown(tab, 'Everything has been sent')).toBeVisible();
  expect(await complaintsOf(author)).toEqual([
    ['Burst pipe by the school', 0],
    ['Dry taps on Mill Road', 2],
  ]);
});

test('a refused item needs attention with its reason and words, and goes when it is tried again', async ({
  server,
  open,
}) => {
  const { author, page, device } = await openResident({ server, open }, { colorScheme: 'dark' });
  const retire = (retired) => server.ctx.db.write((tx) => tx.updateTable('areas').set({ retired }).execute());
  await device.setOffline(true);
  await complain(page, 'Dry taps on Mill Road', 1);
  await page.goto('/');
  await retire(1);
  await device.setOffline(false);
  await page.getByRole('link', { name: /1 item could not be sent/ }).click();

  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await expect(shown(page, 'It has been like this for a week.')).toBeVisible();
  await expect(shown(page, /constituency/)).toBeVisible();
  await shot(page, 'outbox-attention');

  await retire(0);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
  expect(await complaintsOf(author)).toEqual([['Dry taps on Mill Road', 1]]);
});

test('a complaint is saved without a photo that fails, which can then be retried', async ({
  server,
  open,
}) => {
  const { author, page, device } = await openResident({ server, open });
  await device.route('**/api/media', (route) =>
    route.fulfill({ status: 413, body: 'Too large for this proxy' }),
  );
  await complain(page, 'Dry taps on Mill Road', 1);

  await expect(shown(page, 'Saved, but 1 photo was not sent')).toBeVisible();
  expect(await complaintsOf(author)).toEqual([['Dry taps on Mill Road', 0]]);
  await shot(page, 'photo-retry');

  await device.unrouteAll();
  await page.getByRole('button', { name: 'Retry photos' }).click();
  await expect.poll(() => complaintsOf(author)).toEqual([['Dry taps on Mill Road', 1]]);
});

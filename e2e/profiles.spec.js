import { samplePhoto } from '../backend/tests/support/fixtures.js';
import { expect, shot, shown, test } from './support/test.js';

test('a candidate publishes a profile, and a visitor finds it labelled as their own words', async ({
  server,
  open,
}) => {
  const admin = await open(await server.admin(), '/admin/parties');
  await admin.getByRole('link', { name: 'Add a party' }).click();
  await admin.getByLabel('Name', { exact: true }).fill('River Party');
  await admin.getByRole('button', { name: 'Blue' }).click();
  await shot(admin, 'party-edit');
  await admin.getByRole('button', { name: 'Save' }).click();
  await expect(admin.getByRole('link', { name: /River Party/ })).toBeVisible();

  const page = await open(
    await server.candidate({ area: await server.area(), name: 'Uma Pell' }),
    '/profiles/me',
  );
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await page.getByRole('button', { name: /^Party/ }).click();
  await page.getByRole('radio', { name: 'River Party' }).click();
  await page.getByLabel('Bio').fill('I have taught here for twenty years.');
  await page.getByRole('button', { name: 'Add experience' }).click();
  await page.getByLabel('Role').fill('Head teacher');
  await page.getByLabel('From year').fill('2011');
  await shot(page, 'profile-edit');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(shown(page, 'Since 2011')).toBeVisible();

  const visitor = await open(null, '/profiles');
  await visitor.getByLabel('Search by name').fill('pell');
  await shown(visitor, 'Uma Pell').click();
  for (const text of ['Self-published', 'twenty years', 'Petitions received'])
    await expect(shown(visitor, text)).toBeVisible();
  await shot(visitor, 'profile');
});

test('an administrator adds a profile, links it to a constituency, ends the link and deletes it', async ({
  server,
  open,
}) => {
  await server.area('Mill Ward');
  const page = await open(await server.admin(), '/admin/profiles/new');
  await page.getByLabel('Name', { exact: true }).fill('Idris Joss');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Link a constituency' }).click();
  await shown(page, 'Mill Ward').click();
  await page.getByRole('button', { name: 'End this candidacy' }).click();
  await page.getByRole('button', { name: 'End candidacy' }).click();
  await expect(shown(page, 'Mill Ward')).toHaveCount(0);

  await page.getByRole('button', { name: 'Delete this profile' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Made twice');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete this profile' }).click();
  await expect(shown(page, 'No politicians yet')).toBeVisible();
});

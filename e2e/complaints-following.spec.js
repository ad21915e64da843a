import { filedComplaint, gatherSupport } from '../backend/tests/support/complaints.js';
import { button, photos, pickPhotos } from './support/complaints.js';
import { expect, shot, shown, test } from './support/test.js';

const exact = { exact: true };

test('an author edits until the first support, then adds an update and a photo, and resolves it', async ({
  server,
  open,
}) => {
  const { author, ref } = await filedComplaint(server);
  const page = await open(author, `/complaints/${ref.complaintId}`);
  await page.getByRole('link', { name: /^Edit/ }).click();
  await page.getByLabel('Title').fill('Two burst mains on Mill Lane');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Two burst mains on Mill Lane' })).toBeVisible();
  await gatherSupport(server, ref, 1);
  await expect(page.getByRole('link', { name: /^Edit/ })).toHaveCount(0);

  await button(page, 'Post an update').click();
  await page.getByLabel('What has changed?').fill('It has reached the school.');
  await button(page, 'Post update').click();
  await expect(page.getByRole('listitem').last()).toContainText(
    /The author posted an update.*It has reached the school/,
  );

  await button(page, 'Add or remove photos').click();
  await pickPhotos(page, 2);
  await button(page, 'Publish photos').click();
  await expect(photos(page)).toHaveCount(2);
  await button(page, 'Add or remove photos').click();
  await button(page, 'Remove photo 1').click();
  await shot(page, 'complaint-photos');
  await button(page, 'Remove for good').click();
  await button(page, 'Close').click();
  await expect(photos(page)).toHaveCount(1);

  await button(page, 'Mark as resolved').click();
  await page.getByLabel('How was it solved?').fill('The utility came.');
  await button(page, 'Close as resolved').click();
  await expect(shown(page, 'Resolved', exact)).toBeVisible();
});

test('the author sees an answer arrive, a supporter says that it is not fixed, and the author reopens once', async ({
  server,
  open,
}) => {
  const { area, author, ref } = await filedComplaint(server);
  const [supporter] = await gatherSupport(server, ref, 50, { area });
  const candidate = await server.candidate({ area, name: 'Miriam Okafell', holdsOffice: true });
  const resolve = () =>
    candidate.respondToPetition({ ...ref, action: 'resolve', text: 'The main was replaced.' });
  const path = `/complaints/${ref.complaintId}`;
  const page = await open(author, path);
  await expect(shown(page, '50 supports', exact)).toBeVisible();
  await resolve();
  await expect(page.getByRole('listitem').last()).toContainText(
    /Miriam Okafell marked it resolved.*The main was replaced/,
  );

  const voter = await open(supporter, path);
  await voter.getByRole('radio', { name: 'No, it is not' }).click();
  await expect(shown(page, 'Supporters say: 0 fixed, 1 not fixed')).toBeVisible();

  await expect(shown(page, /You can reopen this once, until \d+ \w+ \d{4}/)).toBeVisible();
  await button(page, 'Reopen').click();
  await button(page, 'Reopen it').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await page.getByLabel('What is still wrong?').fill('It burst again.');
  await shot(page, 'complaint-reopen');
  await button(page, 'Reopen it').click();
  await expect(shown(voter, 'The author reopened it')).toBeVisible();
  await expect(shown(voter, 'Resolved', exact)).toHaveCount(0);

  await resolve();
  await expect(shown(page, 'You have reopened this once already.')).toBeVisible();
  await expect(button(page, 'Reopen')).toHaveCount(0);
});

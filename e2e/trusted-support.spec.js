import { DAY } from '@election-platform/contract/limits';
import { startServerWithCodes } from '../backend/tests/support/codes.js';
import { filedComplaint, gatherSupport } from '../backend/tests/support/complaints.js';
import { samplePhoto } from '../backend/tests/support/fixtures.js';
import { box, button, fillAccount, link, title } from './support/accounts.js';
import { figure, photos, pickFiles } from './support/complaints.js';
import { finish, takeAction } from './support/inbox.js';
import { expect, shot, shown, test } from './support/test.js';

test.use({
  async server({ serverOptions }, provide) {
    const server = await startServerWithCodes(serverOptions);
    await provide(server);
    await server.close();
  },
});

const CONFIRMED = { emailConfirmedAt: 1 };

test('one tap on a shared link leads through registering and confirming to a support, which can be withdrawn', async ({
  server,
  page,
}) => {
  const { ref, area } = await filedComplaint(server);
  const neighbours = await server.people(49, { area, ...CONFIRMED });
  server.clock.advance(DAY);
  await Promise.all(neighbours.map((neighbour) => neighbour.supportComplaint(ref)));
  await page.goto(`/p/${ref.complaintId}`);
  await shot(page, 'share-page');
  await link(page, 'Read and support').click();
  await button(page, 'Support').click();
  await page.getByRole('button', { name: /Create an account/i }).click();
  await fillAccount(page, 'ada@example.org');
  await button(page, 'Create my account').click();
  await button(page, 'Send me a code').click();
  await box(page, 'Six-digit code').waitFor();
  await box(page, 'Six-digit code').fill(await server.codeFor('ada@example.org'));
  await button(page, 'Confirm').click();
  await expect(title(page)).toHaveText('Petition');
  await expect(figure(page, 50, 'Confirmed a contact')).toBeVisible();
  await expect(figure(page, 1, 'Accounts under a day old')).toBeVisible();
  await shot(page, 'petition-supported');

  await page.getByRole('button', { name: /^This affects me too/ }).click();
  await page.getByLabel('How does it affect you?').fill('My cellar floods every morning.');
  await pickFiles(page, /^Add (a )?photo/, [await samplePhoto()]);
  await button(page, 'Remove photo 1').waitFor();
  await shot(page, 'testimony-sheet');
  await finish(page, 'Add my words');
  await expect(page.getByRole('article')).toHaveText(/A supporter.*My cellar floods/);
  await photos(page).scrollIntoViewIfNeeded();
  await shot(page, 'testimony');

  await takeAction(page, 'Withdraw my support', {}, 'Withdraw');
  await expect(shown(page, '49 supports')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
  await expect(button(page, 'Support')).toBeEnabled();
});

test('an administrator follows an alert to a burst and voids it, and the petition shows the note', async ({
  server,
  open,
}) => {
  const admin = await server.admin();
  const { ref } = await filedComplaint(server);
  await gatherSupport(server, ref, 50, CONFIRMED);
  const [waiter] = await gatherSupport(server, ref, 1);
  await server.runJobs();
  const reader = await open(waiter, `/complaints/${ref.complaintId}`, { colorScheme: 'dark' });
  await expect(link(reader, 'Confirm to make it count')).toBeVisible();
  await shot(reader, 'support-waiting');

  const desk = await open(admin, '/alerts');
  await shown(desk, 'unusual burst of support').click();
  await expect(desk.getByRole('article')).toHaveText(/50 supports/);
  await shot(desk, 'bursts');
  await takeAction(
    desk,
    'Void',
    { "Note, which is public on the petition's page": 'Made by a script.' },
    'Void these supports',
  );
  await expect(shown(desk, 'No unusual bursts')).toBeVisible();
  await expect(shown(reader, 'An administrator voided 50 supports')).toBeVisible();
});

import { DAY } from '@election-platform/contract/limits';
import { startServerWithCodes } from '../backend/tests/support/codes.js';
import { gatherSupport } from '../backend/tests/support/complaints.js';
import { finishOnlyTask } from '../backend/tests/support/inbox.js';
import { smallTeam } from '../backend/tests/support/teams.js';
import { box, fillAccount, link, title } from './support/accounts.js';
import { button, describeProblem, reviewAndSend } from './support/complaints.js';
import { downloadedRows } from './support/downloads.js';
import { finish, pickFrom, takeAction } from './support/inbox.js';
import { expect, LAPTOP, shot, shown, test } from './support/test.js';

test.use({
  async server({ serverOptions }, provide) {
    const server = await startServerWithCodes(serverOptions);
    await provide(server);
    await server.close();
  },
});

async function joinFromSharedLink(server, page, complaintId) {
  await page.goto(`/p/${complaintId}`);
  await link(page, 'Read and support').click();
  await button(page, 'Support').click();
  await button(page, /Create an account/i).click();
  await fillAccount(page, 'ada@example.org');
  await button(page, 'Create my account').click();
  await button(page, 'Send me a code').click();
  await box(page, 'Six-digit code').waitFor();
  await box(page, 'Six-digit code').fill(await server.codeFor('ada@example.org'));
  await shot(page, 'story-resident-code');
  await button(page, 'Confirm').click();
}

test('a resident with no water gathers a petition, which a rival can neither take credit for nor bury', async ({
  server,
  page,
  open,
}) => {
  const area = await server.area('Hendon');
  const resident = await server.person({ area, name: 'Amara Lindo' });
  const miriam = await server.candidate({ area, name: 'Miriam Okafell', holdsOffice: true });
  const stefan = await server.candidate({ area, name: 'Stefan Adeyar' });
  const { worker } = await smallTeam(server, miriam);

  const home = await open(resident, '/complaints/new');
  await describeProblem(home, {
    title: 'No water on Mill Lane',
    body: 'The taps have been dry for nine days.',
  });
  await reviewAndSend(home);
  await expect(shown(home, '0 supports')).toBeVisible();
  const [{ id: complaintId }] = (await resident.listComplaints({ scope: 'mine' })).items;
  await gatherSupport(server, { complaintId }, 49, { area, emailConfirmedAt: 1 });
  await joinFromSharedLink(server, page, complaintId);
  for (const phone of [page, home]) await expect(title(phone)).toHaveText('Petition');
  await shot(page, 'story-resident-petition');
  await page.close();

  const office = await open(miriam, '/inbox', LAPTOP);
  const petition = office.getByRole('row', { name: /No water.*50/ });
  await petition.focus();
  await shot(office, 'story-resident-inbox');
  await office.keyboard.press('Enter');
  await button(office, 'Assign a member').click();
  await pickFrom(office, 'Team member', /^Wale Worker/);
  await finish(office, 'Assign the task');
  await expect(petition).toContainText('In progress');
  await finishOnlyTask(worker);
  await expect(petition).toContainText('Work done');
  await shot(office, 'story-resident-beside');

  // Finished work holds a petition against rivals for three days.
  server.clock.advance(3 * DAY + 1);
  const rival = await open(stefan, `/complaints/${complaintId}`, { colorScheme: 'dark' });
  await takeAction(rival, 'Resolve', { 'What was done': 'I have fixed it.' }, 'Mark as resolved');
  await expect(link(home, /Miriam.*Credited with the fix/)).toBeVisible();
  await shot(home, 'story-resident-resolved');
  await takeAction(home, 'Reopen', { 'What is still wrong?': 'Dry again.' }, 'Reopen it');
  await takeAction(rival, 'Reject', { 'Your reason': 'No.' }, 'Send my refusal');
  await expect(shown(home, 'Declined by Stefan Adeyar')).toBeVisible();
  await shot(rival, 'story-resident-rival');
  await takeAction(office, 'Resolve', { 'What was done': 'A new pump.' }, 'Say that it is fixed');
  await button(home, 'Yes, it is fixed').scrollIntoViewIfNeeded();
  await shot(home, 'story-resident-claim');
  await takeAction(home, 'Yes, it is fixed', {}, 'Close as resolved');

  await link(home, "Compare the candidates' records").click();
  await expect(link(home, 'Miriam Okafell, Resolved: 1')).toBeVisible();
  await expect(link(home, 'Stefan Adeyar, Resolved: 0')).toBeVisible();
  await shot(home, 'story-resident-records');
  const records = await downloadedRows(home, 'Download as CSV');
  expect(records.map((row) => row['Petitions resolved'])).toEqual(['1', '0']);
});

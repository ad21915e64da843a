import { readFile } from 'node:fs/promises';
import { DAY } from '@election-platform/contract/limits';
import { act, contestedSeat, finishOnlyTask } from '../backend/tests/support/inbox.js';
import { smallTeam } from '../backend/tests/support/teams.js';
import { button, photos, pickPhotos } from './support/complaints.js';
import { finish, pickFrom, takeAction } from './support/inbox.js';
import { expect, shot, shown, test } from './support/test.js';

const WATER = /Burst water main/;
const link = (page, name) => page.getByRole('link', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const pathOf = ({ complaintId }) => `/complaints/${complaintId}`;

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await file.path(), 'utf8');
}

test('Acceptance check 5: a candidate assigns a member and responds; the member sees a task and the author the response', async ({
  server,
  open,
}) => {
  const { ref, author, miriam, promote } = await contestedSeat(server);
  const { worker } = await smallTeam(server, miriam);
  await promote(ref);
  const [office, field, home] = [
    await open(miriam, '/inbox'),
    await open(worker, '/tasks'),
    await open(author, pathOf(ref)),
  ];

  await link(office, WATER).click();
  await button(office, 'Assign a member').click();
  await button(office, 'Assign the task').click();
  await expect(office.getByRole('alert').first()).toBeVisible();
  await pickFrom(office, 'Team member', /^Wale Worker/);
  await office.getByLabel('Public note (optional)').fill('Find the stopcock');
  await shot(office, 'inbox-assign');
  await finish(office, 'Assign the task');

  await button(office, 'Respond').click();
  await office.getByLabel('Your response').fill('A crew comes on Friday.');
  await pickPhotos(office, 1);
  await shot(office, 'inbox-respond');
  await finish(office, 'Send response');

  await expect(link(field, WATER)).toBeVisible();
  await expect(shown(home, 'A crew comes on Friday.')).toBeVisible();
  await expect(shown(home, 'In progress').first()).toBeVisible();
  await expect(photos(home)).toHaveCount(1);
  await expect(shown(home, 'Wale')).toHaveCount(0);

  await act(miriam, ref, 'resolve');
  await expect(shown(home, 'Closed before this was marked done')).toBeVisible();
  await link(field, WATER).click();
  await expect(shown(field, 'Its complaint has been closed')).toBeVisible();
  await shot(field, 'task-of-closed-petition');
});

test('an aide keeps a note and drafts a saved reply, which the candidate edits and sends', async ({
  server,
  open,
}) => {
  const { ref, miriam, promote } = await contestedSeat(server);
  const ada = await (await smallTeam(server, miriam)).join({ name: 'Ada Aide', readsInbox: true });
  await promote(ref);

  const aide = await open(ada, '/inbox');
  await expect(shown(aide, 'As an aide to Miriam Okafell')).toBeVisible();
  await link(aide, 'Saved replies').click();
  await takeAction(
    aide,
    'Add a reply',
    { 'Short name': 'Passed on', Words: 'I have told the water board.' },
    'Save reply',
  );
  await aide.goBack();
  await link(aide, WATER).click();
  await takeAction(aide, 'Add a private note', { Note: 'Their engineer is on leave' }, 'Save note');
  await button(aide, 'Respond').click();
  await choose(aide, 'Passed on');
  await finish(aide, 'Save as a draft');
  await expect(shown(aide, 'Draft: Respond')).toBeVisible();
  expect((await server.visitor.getComplaint(ref)).responses).toEqual([]);

  const office = await open(miriam, '/alerts');
  await shown(office, 'An aide drafted an action for you to send').click();
  await expect(shown(office, 'Their engineer is on leave')).toBeVisible();
  await button(office, 'Review and send').click();
  await office.getByLabel('Your response').press('End');
  await office.getByLabel('Your response').pressSequentially(' Twice.');
  await finish(office, 'Send response');
  await expect(shown(office, 'Draft: Respond')).toHaveCount(0);

  const visitor = await open(null, pathOf(ref));
  await expect(shown(visitor, 'I have told the water board. Twice.')).toBeVisible();
  await expect(shown(visitor, /engineer|Ada Aide/)).toHaveCount(0);
});

test("rivals handle one petition apart: one's work holds the other's closing, and once reopened only the author ends it", async ({
  server,
  open,
}) => {
  const { ref, author, miriam, stefan, promote } = await contestedSeat(server);
  const { worker } = await smallTeam(server, miriam);
  await promote(ref);
  const first = await open(miriam, pathOf(ref));
  await takeAction(first, 'Acknowledge', {}, 'Send acknowledgement');
  await act(miriam, ref, 'assign', { assignedMemberId: worker.memberId });

  const second = await open(stefan, '/inbox');
  await choose(second, 'Not yet handled by me · 1');
  await link(second, WATER).click();
  await expect(second.getByRole('button', { name: /^Resolve.*holds this open until/ })).toBeDisabled();
  await expect(second.getByRole('button', { name: /^Assign.*no team yet/ })).toBeDisabled();

  await finishOnlyTask(worker);
  await takeAction(first, 'Resolve it now', { 'What was done': 'The pipe is replaced.' }, 'Mark as resolved');
  await expect(shown(second, 'The pipe is replaced.')).toBeVisible();
  await author.reopenComplaint({ ...ref, text: 'It burst again.' });

  await button(second, 'Reject').click();
  await expect(shown(second, 'This does not close it.')).toBeVisible();
  await second.getByLabel('Your reason').fill('The pipe is private.');
  await shot(second, 'inbox-decline');
  await finish(second, 'Send my refusal');
  await expect(shown(first, 'Declined by Stefan Adeyar')).toBeVisible();
  const passing = { 'Passed to': 'Water Board', 'Their reference number (optional)': 'WB/41' };
  await takeAction(first, 'Pass it on', passing, 'Record it');
  await takeAction(first, 'Resolve', { 'What was done': 'A new joint.' }, 'Say that it is fixed');

  const theirs = await open(author, pathOf(ref));
  await expect(shown(theirs, 'Passed to Water Board, reference WB/41')).toBeVisible();
  await shot(theirs, 'petition-claim');
  await takeAction(theirs, 'Yes, it is fixed', {}, 'Close as resolved');
  await expect(link(theirs, /Miriam.*Credited with the fix/)).toBeVisible();
});

test('a candidate filters the inbox, acts on a selection, marks a duplicate and exports', async ({
  server,
  open,
}) => {
  const { ref, miriam, file, promote } = await contestedSeat(server);
  const { worker } = await smallTeam(server, miriam);
  await promote(ref);
  server.clock.advance(15 * DAY);
  const lights = await promote(
    await file({ title: 'Dark canal path', category: 'safety', lat: 6.5, lng: 3.4 }),
  );
  await promote(await file({ title: 'Clinic is shut', category: 'health' }));
  const twin = await file({ title: 'Wet road on Mill Lane' });
  await act(miriam, lights, 'assign', { assignedMemberId: worker.memberId });

  const page = await open(miriam, '/inbox');
  const rows = link(page, /supports?/);
  await choose(page, 'Overdue · 1');
  await expect(rows).toHaveText([/Burst water main.*Waiting 15 days.*Overdue/]);
  await choose(page, 'All');
  await page.getByLabel('Search the inbox').fill('clin');
  await expect(rows).toHaveText([/Clinic is shut/]);
  await button(page, 'Clear the search').click();
  await button(page, 'Filter and sort').click();
  await pickFrom(page, 'Assigned to', /^Wale Worker/);
  expect((await download(page, 'Download this list as CSV')).trim().split('\r\n')[1]).toMatch(
    /Dark canal path.*Wale Worker$/,
  );
  await shot(page, 'inbox-filters');
  await expect(page.getByRole('tab', { name: 'Petitions · 1', includeHidden: true })).toBeAttached();
  await button(page, 'Clear').click();
  await finish(page, 'Show the list');
  await expect(rows).toHaveCount(3);

  await button(page, 'Select several').click();
  await button(page, 'Select all shown').click();
  await shot(page, 'inbox-selection');
  await button(page, 'Acknowledge').click();
  await expect(shown(page, '1 selected item does not allow this')).toBeVisible();
  await finish(page, 'Send acknowledgement');
  await expect(rows.filter({ hasText: 'Acknowledged' })).toHaveCount(2);

  await page.getByRole('tab', { name: 'Complaints · 1' }).click();
  await link(page, /Wet road/).click();
  await button(page, 'Mark as a duplicate').click();
  await pickFrom(page, 'The original', WATER);
  await page.getByLabel('Why they are the same').fill('It is the same pipe.');
  await finish(page, 'Link to the original');
  expect((await miriam.getComplaint(twin)).duplicateOfId).toBe(ref.complaintId);
  await shot(page, 'inbox-duplicate');
  await button(page, 'Remove the mark').click();
  await button(page.getByRole('dialog'), 'Remove the mark').click();
  await expect(shown(page, 'removed the duplicate mark')).toBeVisible();

  await page.goto('/inbox/dashboard');
  await page.getByRole('tab', { name: 'Supports' }).click();
  await expect(page.getByRole('row', { name: 'Safety 50 0 50' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Map of open complaints and petitions' })).toBeVisible();
  expect(await download(page, 'Download as CSV')).toContain(',health,1,50');
  await link(page, /Overdue petitions/).click();
  await expect(rows).toHaveText([WATER]);
});

test('a half-written response is kept, and one sent offline waits as pending and arrives once', async ({
  server,
  open,
}) => {
  const { ref, miriam } = await contestedSeat(server);
  const page = await open(miriam, pathOf(ref));
  await button(page, 'Respond').click();
  await page.getByLabel('Your response').fill('I will visit tomorrow.');
  await finish(page, 'Close');
  await page.reload();
  await button(page, 'Respond').click();
  await expect(page.getByLabel('Your response')).toHaveValue('I will visit tomorrow.');

  await page.context().setOffline(true);
  await finish(page, 'Send response');
  await expect(shown(page, 'Pending', { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Pending', { exact: true })).toHaveCount(0);
  expect((await miriam.getComplaint(ref)).responses.map(({ text }) => text)).toEqual([
    'I will visit tomorrow.',
  ]);
});

test('someone with no inbox is told whom it is for', async ({ server, open }) => {
  const page = await open(await server.person(), '/inbox');
  await expect(shown(page, 'You have no inbox')).toBeVisible();
});

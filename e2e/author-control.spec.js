import { filedComplaint, gatherSupport } from '../backend/tests/support/complaints.js';
import { samplePhoto } from '../backend/tests/support/fixtures.js';
import { boundariesFile, newElection, square } from '../backend/tests/support/imports.js';
import { button, describeProblem, pickFiles, reviewAndSend } from './support/complaints.js';
import { finish, takeAction } from './support/inbox.js';
import { expect, shot, shown, test } from './support/test.js';

const pathOf = ({ complaintId }) => `/complaints/${complaintId}`;

test('a complaint that reached the server on a slow line is gone once it is discarded', async ({
  server,
  open,
}) => {
  const author = await server.person({ area: await server.area() });
  const published = async () => (await server.visitor.listComplaints()).items.length;
  const page = await open(author, '/complaints/new');
  await page.route('**/api/complaints', (route) => route.fetch().then(() => route.abort()));
  await describeProblem(page);
  await reviewAndSend(page);
  await expect.poll(published).toBe(1);

  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect.poll(published).toBe(0);
  await expect(shown(page, 'You have filed no complaints')).toBeVisible();
});

test('an author is asked about a far position, drops a pin, keeps the good photo, and later takes it all back', async ({
  server,
  open,
}) => {
  const { load, constituency } = await newElection(server, await server.admin());
  await load('constituencies', boundariesFile([{ code: 'R1', name: 'Riverside' }, square(3, 6, 0.1)]));
  const author = await server.person({ area: { id: (await constituency('R1')).areaId } });
  const elsewhere = { geolocation: { latitude: 9, longitude: 7 }, permissions: ['geolocation'] };
  const page = await open(author, '/complaints/new', elsewhere);
  await describeProblem(page);
  await pickFiles(page, 'Add photos', [Buffer.from('Not a picture'), await samplePhoto()]);
  await expect(shown(page, 'so it was left out')).toBeVisible();
  await expect(button(page, 'Remove photo 1')).toBeVisible();

  await page.getByRole('switch', { name: /Add my location/ }).click();
  await expect(shown(page, 'This position is outside Riverside')).toBeVisible();
  await shot(page, 'position-far');
  await takeAction(page, 'Next: review', {}, 'Change it');
  await button(page, 'Move the pin').click();
  await page.getByTestId('svg-map').click();
  await shot(page, 'pin');
  await finish(page, 'Use this position');
  await reviewAndSend(page);
  await expect(shown(page, /Riverside, at 6.0[45]\d+, 3.0[45]/)).toBeVisible();

  await page.getByRole('button', { name: /^Delete this complaint/ }).scrollIntoViewIfNeeded();
  await shot(page, 'take-back');
  await takeAction(page, 'Remove the exact position', {}, 'Remove the position');
  await expect(shown(page, /Riverside, at/)).toHaveCount(0);
  await takeAction(page, /^Delete this complaint/, {}, 'Delete for good');
  await expect(shown(page, 'You have filed no complaints')).toBeVisible();
});

test('a reopening is queued only once, and a supported complaint is disowned', async ({ server, open }) => {
  const { ref, author } = await filedComplaint(server);
  await gatherSupport(server, ref, 1);
  await author.resolveOwnComplaint({ ...ref, text: 'Mended' });
  const page = await open(author, pathOf(ref));
  await button(page, 'Reopen').waitFor();
  await page.context().setOffline(true);
  await takeAction(page, 'Reopen', { 'What is still wrong?': 'It leaks again' }, 'Reopen it');
  await expect(button(page, 'Reopen')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'Reopen')).toHaveCount(0);
  await takeAction(page, /^Disown this complaint/, {}, 'Disown for good');
  await expect(shown(page, /^Former user/)).toBeVisible();
});

test('a nameless author appeals once, and learns before writing that their nameless posting has stopped', async ({
  server,
  open,
}) => {
  const { ref, author } = await filedComplaint(server, { hideName: true });
  const admin = await server.admin();
  await admin.moderateContent({
    kind: 'complaint',
    subjectId: ref.complaintId,
    decision: 'hide',
    reason: 'Untrue',
  });
  const page = await open(author, pathOf(ref));
  await button(page, 'Appeal').waitFor();
  await shot(page, 'appeal');
  await takeAction(page, 'Appeal', { 'Why it should be restored': 'Every word is true.' }, 'Send my appeal');

  const desk = await open(admin, '/admin/moderation', { colorScheme: 'dark' });
  await expect(shown(desk, 'Every word is true.')).toBeVisible();
  await shot(desk, 'appeal-queue');
  await takeAction(desk, 'Suspend', { 'Reason, which they will see': 'Made up' }, 'Stop nameless posting');
  await takeAction(
    desk,
    'Keep hidden',
    { 'Reason, which the author will see': 'No such lane' },
    'Refuse the appeal',
  );
  await expect(shown(page, 'Appeal decided')).toBeVisible();
  await page.goto('/complaints/new');
  await expect(shown(page, 'Your posting without a name was stopped')).toBeVisible();
});

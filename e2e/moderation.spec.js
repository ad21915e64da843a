import { samplePhoto } from '../backend/tests/support/fixtures.js';
import { act, contestedSeat } from '../backend/tests/support/inbox.js';
import { button, photos } from './support/complaints.js';
import { finish, takeAction } from './support/inbox.js';
import { expect, shot, shown, test } from './support/test.js';

const pathOf = ({ complaintId }) => `/complaints/${complaintId}`;
const tab = (page, name) => page.getByRole('tab', { name }).click();

async function openMenu(page, kind, choice) {
  await button(page, `Report or block this ${kind}`).click();
  await page.getByRole('button', { name: choice }).click();
}

test('a visitor reports one photo; an administrator hides it with a reason that the author reads, then restores it', async ({
  server,
  open,
}) => {
  const { author, file } = await contestedSeat(server);
  const upload = async () =>
    (await author.uploadMedia({ purpose: 'complaint', file: await samplePhoto() })).url;
  const ref = await file({ photoUrls: [await upload(), await upload()] });

  const visitor = await open(null, pathOf(ref));
  await openMenu(visitor, 'complaint', /^Report to a moderator/);
  await visitor.getByRole('radio', { name: 'Photo 2' }).click();
  await visitor.getByRole('radio', { name: /private details/ }).click();
  await visitor.getByLabel('More detail (optional)').fill('That is my child');
  await shot(visitor, 'moderation-report');
  await finish(visitor, 'Send report');
  await expect(photos(visitor)).toHaveCount(2);

  const desk = await open(await server.admin(), '/admin/moderation');
  await expect(shown(desk, 'That is my child')).toBeVisible();
  await shot(desk, 'moderation-queue');
  await takeAction(desk, 'Hide', { 'Reason, which the author will see': 'It shows a child' }, 'Hide it');
  await expect(shown(desk, 'Nothing is waiting for review')).toBeVisible();
  await expect(photos(visitor)).toHaveCount(1);
  await expect(shown(await open(author, pathOf(ref)), 'It shows a child')).toBeVisible();

  await tab(desk, 'Hidden');
  await takeAction(desk, 'Restore', { 'Reason, for the audit log': 'The wrong photo' }, 'Restore it');
  await expect(photos(visitor)).toHaveCount(2);
  await desk.getByRole('link', { name: 'Audit log' }).click();
  await expect(desk.getByRole('article')).toHaveText([
    /Restored a photo.*The wrong photo/,
    /Hid a photo.*Test Administrator/,
  ]);
});

test('an administrator keeps a reported response, suspends an author and voids their support, then ends it', async ({
  server,
  open,
}) => {
  const { ref, area, author, miriam } = await contestedSeat(server);
  await act(miriam, ref, 'respond');
  const spammer = await server.person({ name: 'Sam Spammer' });
  await spammer.supportComplaint(ref);
  const advert = await spammer.createComplaint({
    title: 'Cheap roofs',
    category: 'other',
    constituencyId: area.id,
  });

  const reader = await open(author, pathOf(ref));
  await openMenu(reader, 'response', /^Report to a moderator/);
  await reader.getByRole('radio', { name: 'Untrue or spam' }).click();
  await finish(reader, 'Send report');
  const desk = await open(await server.admin(), '/admin/moderation');
  await button(desk, 'Keep').click();
  await expect(shown(desk, 'Nothing is waiting for review')).toBeVisible();

  await desk.goto(pathOf({ complaintId: advert.id }));
  await openMenu(desk, 'complaint', /^Hide from everyone/);
  await desk.getByLabel('Reason, which the author will see').fill('An advert');
  await finish(desk, 'Hide it');
  await desk.goto('/admin/moderation');
  await tab(desk, 'Hidden');
  await button(desk, 'Suspend').click();
  await desk.getByLabel('Reason, which they will see').fill('Adverts every day');
  await desk.getByRole('switch', { name: /Void their supports/ }).click();
  await shot(desk, 'moderation-suspend');
  await finish(desk, 'Suspend the account');
  expect((await author.getComplaint(ref)).supportCount).toBe(0);

  const theirs = await open(spammer, '/alerts');
  await shown(theirs, 'Your account was suspended').click();
  await expect(shown(theirs, 'Adverts every day')).toBeVisible();
  await expect(shown(theirs, 'An advert')).toBeVisible();
  await expect(shown(theirs, 'You can read, but not post.')).toBeVisible();
  await shot(theirs, 'moderation-notices');
  await tab(desk, 'Suspended');
  await expect(desk.getByRole('article')).toHaveText([/Sam Spammer.*1 support voided/]);
  await takeAction(desk, 'End suspension', { 'Reason, for the audit log': 'They apologised' }, 'End it');
  await expect(shown(theirs, 'Adverts every day')).toHaveCount(0);
});

test('blocking an author whose name is hidden hides that complaint alone, lists no name, and can be undone', async ({
  server,
  open,
}) => {
  const { area, file } = await contestedSeat(server);
  const unsigned = await file({ title: 'Factory drain in the stream', hideName: true });
  const page = await open(await server.person({ area }), pathOf(unsigned));
  await openMenu(page, 'complaint', /^Block the author/);
  await finish(page, 'Block');

  await page.goto('/complaints');
  await expect(shown(page, 'Burst water main')).toBeVisible();
  await expect(shown(page, 'Factory drain')).toHaveCount(0);
  await page.goto('/settings/blocked');
  await expect(shown(page, 'This complaint only')).toBeVisible();
  await expect(shown(page, 'Amara')).toHaveCount(0);
  await shot(page, 'moderation-blocked');
  await button(page, 'Unblock Factory drain in the stream').click();
  await expect(shown(page, 'You have not blocked anyone')).toBeVisible();
  await page.goto('/complaints');
  await expect(shown(page, 'Factory drain')).toBeVisible();
});

import AxeBuilder from '@axe-core/playwright';
import { GIG } from '../backend/tests/support/access/makers.js';
import { emergency, report } from '../backend/tests/support/reports.js';
import { teamSheet } from '../backend/tests/support/team-sheet.js';
import { emptyTeam, smallTeam } from '../backend/tests/support/teams.js';
import { expect, LAPTOP, shot, shown, test } from './support/test.js';

const press = (page, name) => page.getByRole('button', { name }).last().click();
const rowOf = (page, text) => page.getByRole('row').filter({ hasText: text });

test('on a laptop the team and its reports are live tables, worked by keyboard', async ({ server, open }) => {
  const { teamId, owner, lead, worker, invite } = await smallTeam(server);
  await invite({ name: 'Pat Pending', under: lead });
  await report(worker, teamId);
  const page = await open(owner, `/teams/${teamId}`, LAPTOP);
  const detail = page.getByRole('complementary');
  await rowOf(page, 'Lena Lead').press('ArrowRight');
  await expect(rowOf(page, 'Wale Worker')).toBeVisible();
  await lead.assignTasks({ teamId, title: 'Canvass', audience: 'everyone' });
  await expect(rowOf(page, 'Lena Lead').getByRole('cell').nth(5)).toHaveText('2');
  await shot(page, 'laptop-team');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(detail).toContainText('Invited, not joined yet');
  await shot(page, 'laptop-member');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await press(page, 'Remove from the team');
  await press(page, 'Remove them');
  await expect(detail).toHaveCount(0);
  await expect(page.getByRole('row')).toHaveCount(3);

  await emergency(worker, teamId);
  const feed = await open(lead, '/reports', { ...LAPTOP, colorScheme: 'dark' });
  await rowOf(feed, 'Help at the school gate').press('Enter');
  await feed.getByRole('button', { name: "I'm handling this" }).click();
  await expect(rowOf(feed, 'Taken by Lena Lead')).toBeVisible();
  await shot(feed, 'laptop-reports');
  await press(feed, 'Hand it back');
  await press(feed, 'Alert the others');
  await expect(rowOf(feed, 'Not taken')).toBeVisible();
});

test('a lead’s board is live, a task’s alert is read with it, and removal empties the device', async ({
  server,
  open,
}) => {
  const { teamId, owner, lead, worker } = await smallTeam(server);
  const page = await open(lead, `/teams/${teamId}`);
  await expect(page.getByRole('link', { name: 'Emergency' })).toBeVisible();
  await shot(page, 'team-of-a-lead');
  await page.getByRole('link', { name: 'Tasks', exact: true }).click();
  await expect(shown(page, 'No tasks yet')).toBeVisible();
  await owner.assignTasks({ teamId, title: 'Canvass Mill Lane', assigneeIds: [worker.memberId] });
  await expect(shown(page, 'Canvass Mill Lane')).toBeVisible();
  await owner.assignTasks({ teamId, title: 'Book the hall', assigneeIds: [lead.memberId] });
  await shown(page, 'Book the hall').click();
  await expect.poll(async () => (await lead.getShell()).unreadCount).toBe(0);

  const stored = () => page.evaluate(() => localStorage.getItem('read-cache'));
  await expect.poll(stored).toContain('Canvass Mill Lane');
  await owner.removeMember({ teamId, memberId: lead.memberId });
  await expect.poll(stored).not.toMatch(/Wale Worker|Canvass Mill Lane|Book the hall/);
});

test('a report that stops being an emergency goes without the position', async ({ server, open }) => {
  const { teamId, lead, worker } = await smallTeam(server);
  const located = { geolocation: { latitude: 0.5, longitude: 0.5 }, permissions: ['geolocation'] };
  const page = await open(worker, '/reports/new', located);
  await page.getByLabel('What is happening?').fill('All is calm');
  await page.getByRole('radio', { name: 'Emergency' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await page.getByRole('radio', { name: 'Status' }).click();
  await press(page, 'Send report');
  await expect
    .poll(async () => (await lead.listTeamReports({ teamId })).items)
    .toMatchObject([{ lat: null }]);
});

test('a corrected sheet shows its changes before it makes them', async ({ server, open }) => {
  const { teamId, owner, invite } = await smallTeam(server);
  const { memberId } = await invite({ name: 'Pat Pending', phone: '+2348031110001' });
  const page = await open(owner, `/teams/${teamId}/import`);
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const buffer = Buffer.from('Name,Mobile number,Team lead,Ward\nPat Pending,2348031110001,Lena Lead,Docks');
  await (await chooser).setFiles({ name: 'team.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('Moves under Lena Lead')).toBeVisible();
  await shot(page, 'sheet-changes');
  await press(page, 'Apply this file');
  await expect(shown(page, 'The team is up to date')).toBeVisible();
  expect(await owner.getMember({ teamId, memberId })).toMatchObject({
    leadName: 'Lena Lead',
    areaName: 'Docks',
  });
});

test('a gig’s poster invites its worker, who joins from the Teams screen', async ({ server, open }) => {
  const { owner } = await emptyTeam(server, await server.person({ roles: ['observer'] }));
  const [{ id: gigId }, worker] = [await owner.createGig(GIG), await server.person()];
  await worker.applyForGig({ gigId });
  await owner.acceptGigApplication({ gigId, userId: worker.id });
  const poster = await open(owner, `/gigs/${gigId}`);
  await press(poster, 'Invite the accepted workers');
  await press(poster, 'Send the invitations');
  await expect(shown(poster, '1 worker invited')).toBeVisible();
  const page = await open(worker, '/teams');
  await press(page, 'Riverside campaign');
  await press(page, 'Join this team');
  await expect(shown(page, 'My reports')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`an owner removes those who never joined, under one member and then everywhere (${colorScheme})`, async ({
    server,
    open,
  }) => {
    const { teamId, owner, worker, invite } = await smallTeam(server);
    await invite({ name: 'Pat Pending' });
    await worker.importMembers({ teamId, file: teamSheet(60) });
    const page = await open(owner, `/teams/${teamId}/members/${worker.memberId}`, { colorScheme });
    await press(page, 'Remove those under them who have not joined');
    await shot(page, `remove-pending-${colorScheme}`);
    await press(page, 'Remove them');
    await expect(shown(page, '60 people were removed')).toBeVisible();
    await expect(shown(page, '60 people have not joined')).toHaveCount(0);

    await page.goto(`${server.url}/teams/${teamId}/settings`);
    await expect(page.getByRole('button', { name: 'Remove everyone' })).toContainText(
      '1 person has not joined',
    );
    await shot(page, `team-settings-${colorScheme}`);
    await press(page, 'Remove everyone who has not joined');
    await press(page, 'Remove them');
    await expect(shown(page, '1 person was removed')).toBeVisible();
    expect((await owner.getTeam({ teamId })).memberCount).toBe(2);
  });
}

import { readFile } from 'node:fs/promises';
import { emptyTeam, smallTeam } from '../backend/tests/support/teams.js';
import { expect, shot, shown, test } from './support/test.js';

const press = (page, name, role = 'button') => page.getByRole(role, { name }).click();
const memberLink = (page, name) => page.getByRole('link', { name: new RegExp(`^${name}`) });

test('a candidate starts a team and invites someone, who registers from the link and joins', async ({
  server,
  open,
}) => {
  const owner = await open(
    await server.candidate({ area: await server.area(), name: 'Olivia Owner' }),
    '/teams',
  );
  await press(owner, 'Start a team', 'link');
  await owner.getByLabel('Team name').fill('Riverside campaign');
  await press(owner, 'Create the team');
  await expect(shown(owner, 'No team members — add one')).toBeVisible();
  await shot(owner, 'team-empty');

  await press(owner, 'Add a member', 'link');
  await owner.getByLabel('Name', { exact: true }).fill('Ada');
  await owner.getByLabel('Phone number').fill('12');
  await press(owner, 'Add and get a join code');
  await expect(owner.getByLabel('Phone number')).toHaveAttribute('aria-invalid', 'true');
  await owner.getByLabel('Phone number').fill('+44 7400 123456');
  await owner.getByLabel('Area (optional)').fill('Docks');
  await shot(owner, 'team-add');
  await press(owner, 'Add and get a join code');
  const code = await shown(owner, /^\w{4}-\w{4}-\w{4}$/).innerText();
  await shot(owner, 'team-code');
  await press(owner, 'Done');
  await expect(memberLink(owner, 'Ada')).toContainText('Invited, not joined yet');

  const guest = await open(null, `/join#${code}`);
  await press(guest, 'Create an account to join');
  await guest.getByLabel(/name/i).fill('Ada Obi');
  await guest
    .getByLabel(/e-mail/i)
    .last()
    .fill('ada@example.org');
  await guest.getByLabel('Password', { exact: true }).fill('a long test password');
  await guest.getByRole('checkbox').click();
  await guest.getByRole('button', { name: /^Create/ }).click();
  await expect(shown(guest, 'Ada Obi · +447400123456')).toBeVisible();
  await shot(guest, 'team-invitation');
  await press(guest, 'Join this team');
  await expect(shown(guest, 'Member · Docks')).toBeVisible();
  await expect(memberLink(owner, 'Ada Obi')).toContainText('No report yet');
});

test('a typed code can be declined; its lead makes a new one, then revokes it', async ({ server, open }) => {
  const { teamId, owner, invite } = await emptyTeam(server);
  const seat = await invite({ name: 'Ada' });
  const guest = await open(await server.person(), '/join');
  await guest.getByLabel('Join code').fill('AAAA-BBBB-CCCC');
  await press(guest, 'See the invitation');
  await expect(shown(guest, /This code is wrong/)).toBeVisible();
  await guest.getByLabel('Join code').fill(seat.joinCode.toLowerCase());
  await press(guest, 'See the invitation');
  await press(guest, 'Decline');
  await press(guest, 'Decline the invitation');
  await expect(shown(guest, 'You declined the invitation')).toBeVisible();

  const page = await open(owner, `/teams/${teamId}/members/${seat.id}`);
  await expect(shown(page, 'Invitation declined')).toBeVisible();
  await press(page, 'Make a new code');
  const code = await shown(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
  await press(page, 'Revoke the code');
  await press(page, 'Revoke it');
  await expect(shown(page, 'Invitation revoked')).toBeVisible();
  await expect(shown(await open(null, `/join#${code}`), 'This invitation no longer works')).toBeVisible();
});

test('an owner opens and searches the tree, moves a branch, names a manager and removes a lead', async ({
  server,
  open,
}) => {
  const { teamId, owner, lead, join } = await smallTeam(server);
  await join({ name: 'Dara Director', areaName: 'Docks' });
  const page = await open(owner, `/teams/${teamId}`);
  const removed = await open(lead, `/teams/${teamId}`);
  await expect(memberLink(removed, 'Wale Worker')).toBeVisible();
  await expect(memberLink(page, 'Lena Lead')).toBeVisible();
  await expect(memberLink(page, 'Wale Worker')).toBeHidden();
  await press(page, '1 member under Lena Lead');
  await expect(memberLink(page, 'Wale Worker')).toBeVisible();

  await page.getByLabel('Search names and areas').fill('wal');
  await expect(memberLink(page, 'Wale Worker')).toContainText('Under Lena Lead');
  await press(page, 'Clear the search');
  await memberLink(page, 'Lena Lead').click();
  await press(page, /^Move to another lead/);
  await press(page, /^Dara Director/, 'radio');
  await expect(memberLink(page, '.*Dara Director')).toContainText('Gets reports first');
  await press(page, /^Manage the team/, 'switch');
  await expect(removed.getByRole('button', { name: '1 member under Dara Director' })).toBeVisible();

  await press(page, 'Remove from the team');
  await press(page, 'Remove them');
  await expect(shown(removed, 'You are not in this team.')).toBeVisible();
  await press(page, '1 member under Dara Director');
  await expect(memberLink(page, 'Wale Worker')).toBeVisible();
  await expect(memberLink(page, 'Lena Lead')).toBeHidden();
});

test('a member leaves a team', async ({ server, open }) => {
  const { teamId, worker } = await smallTeam(server);
  const page = await open(worker, `/teams/${teamId}`);
  await expect(page.getByRole('button', { name: 'Call Lena Lead' })).toBeVisible();
  await press(page, 'Team settings', 'link');
  await press(page, 'Leave this team');
  await press(page, 'Leave the team');
  await expect(shown(page, 'You left Riverside campaign')).toBeVisible();
  expect((await worker.listTeams()).items).toEqual([]);
});

test('a spreadsheet is previewed with its bad row, added, and its links saved; a long branch loads as it scrolls', async ({
  server,
  open,
}) => {
  const { teamId, owner } = await emptyTeam(server);
  const workers = Array.from(
    { length: 250 },
    (_, at) => `Worker ${100 + at},w${at}@example.org,ada@example.org,Docks`,
  );
  const rows = ['Name,Contact,Lead contact,Area', 'Bad Row,12,,', ...workers, 'Ada,ada@example.org,,Docks'];
  const page = await open(owner, `/teams/${teamId}`);
  await press(page, 'Add from a spreadsheet', 'link');
  await expect(shown(page, 'Its columns')).toBeVisible();
  await shot(page, 'sheet-start');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'team.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) });
  await expect(shown(page, 'Row 2 · Bad Row')).toBeVisible();
  await shot(page, 'sheet-preview');
  expect((await owner.getTeam({ teamId })).memberCount).toBe(0);

  await press(page, 'Add 251 members');
  await expect(shown(page, '251 members added')).toBeVisible();
  await shot(page, 'sheet-links');
  const download = page.waitForEvent('download');
  await press(page, 'Save all links as a file');
  const links = await readFile(await (await download).path(), 'utf8');
  expect(links.match(/\/join#[\w-]{14}/g)).toHaveLength(251);

  await press(page, 'Back');
  await press(page, '250 members under Ada');
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(memberLink(page, 'Worker 349')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30_000 });
  expect(await memberLink(page, 'Worker').count()).toBeLessThan(100);
});

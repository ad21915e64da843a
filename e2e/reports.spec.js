import { readFile } from 'node:fs/promises';
import { samplePhoto } from '../backend/tests/support/fixtures.js';
import { emergency, report } from '../backend/tests/support/reports.js';
import { smallTeam } from '../backend/tests/support/teams.js';
import { expect, shot, shown, test } from './support/test.js';

const TEXT = 'The school has three steps and no ramp.';
const button = (page, name) => page.getByRole('button', { name });

test('a report with a photo, a position and a task reaches the lead live, who comments and escalates', async ({
  server,
  open,
}) => {
  const team = await smallTeam(server);
  await team.lead.assignTasks({
    teamId: team.teamId,
    title: 'Check the entrance',
    assigneeIds: [team.worker.memberId],
  });
  const lead = await open(team.lead, '/reports');
  await expect(shown(lead, 'No reports yet')).toBeVisible();

  const located = { permissions: ['geolocation'], geolocation: { latitude: 9.05, longitude: 7.49 } };
  const worker = await open(team.worker, '/reports/new', located);
  await worker.getByLabel('What is happening?').fill(TEXT);
  await worker.getByRole('radio', { name: 'Situation' }).click();
  await worker.reload();
  await expect(worker.getByLabel('What is happening?')).toHaveValue(TEXT);
  await worker.getByRole('switch', { name: /Add my location/ }).click();
  const picker = worker.waitForEvent('filechooser');
  await button(worker, 'Add photos').click();
  await (await picker).setFiles({ name: 'steps.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await worker.getByRole('radio', { name: 'Check the entrance' }).click();
  await expect(button(worker, 'Remove photo 1')).toBeVisible();
  await shot(worker, 'report-compose');
  await button(worker, 'Send report').click();

  await lead.getByRole('link', { name: /Wale Worker.*Situation.*Unread.*1 photo/ }).click();
  await expect(shown(lead, '9.05000, 7.49000')).toBeVisible();
  await expect(shown(lead, 'Check the entrance')).toBeVisible();
  await shot(lead, 'report-detail');
  await expect(shown(worker, 'Lena Lead', { exact: true })).toBeVisible();

  await lead.getByLabel('Add a comment').fill('I will ask for a ramp.');
  await button(lead, 'Send comment').click();
  await button(lead, 'Escalate to Olivia Owner').click();
  await button(lead, 'Escalate it').click();
  await expect(shown(worker, 'I will ask for a ramp.')).toBeVisible();
  await expect(shown(lead, 'Lena Lead escalated this to Olivia Owner')).toBeVisible();
  await shot(lead, 'report-thread');
});

test('a lead filters, searches and maps the feed, reads the overview and exports it', async ({
  server,
  open,
}) => {
  const { teamId, owner, lead, worker, join } = await smallTeam(server);
  const quiet = await join({ name: 'Quentin Quiet', areaName: 'Quarry Side', phone: '+2348030000002' });
  await emergency(worker, teamId, { lat: 9.05, lng: 7.49 });
  await report(worker, teamId, { type: 'situation', text: TEXT, lat: 9.0501, lng: 7.4901 });
  await report(lead, teamId, { text: 'Lunch has arrived' });
  const assigneeIds = [lead, worker, quiet].map(({ memberId }) => memberId);
  await owner.assignTasks({ teamId, title: 'Knock on doors', assigneeIds });
  await worker.moveTask({ taskId: (await worker.listTasks()).items[0].id, status: 'doing' });

  const page = await open(owner, '/reports');
  await expect(shown(page, '1 emergency that nobody has taken')).toBeVisible();
  await expect(shown(page, 'Lunch has arrived')).toBeVisible();
  await shot(page, 'reports-feed');
  await page.getByLabel('Search words or areas').fill('ramp');
  await expect(shown(page, 'Lunch has arrived')).toBeHidden();
  await expect(shown(page, TEXT)).toBeVisible();
  await button(page, 'Clear the search').click();
  await button(page, 'Show on a map').click();
  await expect(shown(page, 'The newest 2 reports with a position.')).toBeVisible();
  // The two share a marker, which must show that one is an emergency.
  await expect(page.getByTestId('map-pin').locator('circle')).toHaveAttribute('fill', '#b91c1c');
  await shot(page, 'reports-map');
  await button(page, 'Show as a list').click();
  await page.getByRole('radio', { name: 'Unread' }).click();
  await button(page, 'Mark all as read').click();
  await expect(shown(page, 'No report matches')).toBeVisible();

  await page.getByRole('link', { name: 'Overview' }).click();
  const table = page.getByRole('table', { name: 'Tasks by branch and status' });
  await expect(table.getByRole('row').nth(1).getByRole('cell')).toHaveText(['Lena Lead', '0', '1', '0', '1']);
  await shot(page, 'overview');
  const download = page.waitForEvent('download');
  await button(page, 'Export reports').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(TEXT);
  await expect(button(page, 'Call Quentin Quiet')).toBeVisible();
});

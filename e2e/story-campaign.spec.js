import { readFile } from 'node:fs/promises';
import { boundariesFile, square } from '../backend/tests/support/imports.js';
import { pollingDay } from '../backend/tests/support/polling.js';
import { emptyTeam } from '../backend/tests/support/teams.js';
import { button, link, seen, typeFigures } from './support/polling.js';
import { expect, LAPTOP, shot, test } from './support/test.js';

const numbered = (length, row) => Array.from({ length }, (_, n) => row(n));
const SHEET = [
  'Name,Mobile number,Team lead,Ward,Station code',
  ...numbered(20, (n) => `Captain ${n},+234803100${1000 + n},,Ward ${n},`),
  ...numbered(580, (n) => `Agent ${n},+234803200${1000 + n},Captain ${n % 20},Ward ${n % 20},X${n}`),
].join('\n');
const AT_THE_STATION = { geolocation: { latitude: 10.5, longitude: 10.5 }, permissions: ['geolocation'] };

test('a campaign manager posts 600 workers from a sheet, and one of them works the day', async ({
  server,
  open,
}) => {
  const { election } = await pollingDay(server, { moreStations: 580 });
  await election.load(
    'constituencies',
    boundariesFile(
      [{ code: 'W', name: 'Westfield' }, square(10, 10)],
      [{ code: 'E', name: 'Eastmoor' }, square(11, 10)],
    ),
  );
  const { join } = await emptyTeam(server);
  const desk = await open(await join({ name: 'Mara Manager', isManager: true }), '/', LAPTOP);
  const [rail, detail, dialog] = ['navigation', 'complementary', 'dialog'].map((role) =>
    desk.getByRole(role),
  );

  await link(rail, 'Station board').click();
  await button(desk, 'Choose an election').click();
  await button(desk, /Assembly election/).click();
  await button(desk, 'Cover the whole election').click();
  await expect(dialog).toHaveCount(0);
  await shot(desk, 'campaign-prepare');
  await link(desk, 'Post with the team sheet').click();
  const choosing = desk.waitForEvent('filechooser');
  await button(desk, 'Choose a file').click();
  await (await choosing).setFiles({ name: 'agents.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
  await seen(desk, 'With a station');
  await shot(desk, 'campaign-preview');
  await button(desk, 'Apply this file').click();
  const downloading = desk.waitForEvent('download');
  await button(desk, 'Save all links as a file').click();
  const [, joinUrl] = (await readFile(await (await downloading).path(), 'utf8')).match(/^Agent 7,.*,(\S+)/m);

  const phone = await open(await server.person({ name: 'Ada Obi' }), '/menu', AT_THE_STATION);
  await link(phone, 'Join a team').click();
  await phone.getByLabel('Join code').focus();
  await phone.keyboard.insertText(`You are invited to join Riverside campaign. Open ${joinUrl} today.`);
  await button(phone, 'See the invitation').click();
  await button(phone, 'Join this team').click();
  await seen(phone, 'My polling station');
  await shot(phone, 'worker-team');
  await button(phone, 'Back').click();
  await phone.getByRole('tab', { name: 'Home' }).or(link(phone, 'Home')).click();

  await link(rail, /^\W*Team$/).click();
  await desk.getByRole('row', { name: /Captain 7/ }).press('Enter');
  await button(detail, 'Change their details').click();
  await dialog.getByLabel('Phone number').fill('+234 803 100 9999');
  await shot(desk, 'campaign-contact');
  await button(dialog, 'Save changes').click();
  await expect(detail).toContainText('Invitation revoked');
  await button(detail, 'Remove from the team').click();
  await expect(dialog).toContainText(
    'Their members pass to Olivia Owner, and their unfinished tasks to Olivia Owner',
  );
  await shot(desk, 'campaign-remove');
  await button(dialog, 'Remove them').click();

  await link(rail, 'Tasks').click();
  await link(desk, /Riverside campaign/).click();
  await link(desk, 'Assign a task').click();
  await desk.getByLabel('Title').fill('Collect your badge');
  await desk.getByRole('radio', { name: 'Everyone' }).click();
  await shot(desk, 'campaign-task');
  await button(desk, 'Assign the task').click();
  await seen(phone, '1 open task');
  await shot(phone, 'worker-home');

  await link(rail, 'Home').click();
  await link(desk, /Election day/).click();
  await button(phone, 'I have arrived').click();
  await expect(desk.getByRole('checkbox', { name: '1 Arrived' })).toBeVisible();
  await shot(desk, 'campaign-board');
  await button(phone, 'Next: Turnout so far').click();
  await phone.getByLabel('People who have voted').fill('140');
  await button(phone, 'Send turnout').click();
  await link(phone, 'Next: Count').click();
  await button(phone, 'Go on without a photo').click();
  await typeFigures(phone, [120, 80, 3, 203]);
  await phone.route('**/api/teams/*/counts', (route) => route.fulfill({ status: 503 }));
  await button(phone, 'Send the count').click();
  await seen(phone, 'Your count has not been sent');
  await expect(phone.getByText('Save a recovery code')).toHaveCount(0);
  await shot(phone, 'worker-busy');
  await phone.unrouteAll();
  await phone.reload();
  await desk.getByRole('tab', { name: 'Totals' }).click();
  await seen(desk, '1 of 584 stations counted');
  await shot(desk, 'campaign-totals');

  await link(phone, 'Emergency').click();
  await phone.getByLabel('What is happening, and where?').fill('A crowd is blocking the gate');
  await shot(phone, 'worker-emergency');
  await button(phone, /^Send/).click();
  await link(desk, /A crowd is blocking/).click();
  await expect(desk.getByTestId('map-pin')).toBeVisible();
  await shot(desk, 'campaign-emergency');
  await button(desk, "I'm handling this").click();
  await seen(phone, /Mara Manager/);
});

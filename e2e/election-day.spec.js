import AxeBuilder from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import { drawResultSheet } from '../backend/src/demo/result-sheet.js';
import { startDemoServer } from '../backend/tests/support/demo.js';
import { pollingDay } from '../backend/tests/support/polling.js';
import { emptyTeam } from '../backend/tests/support/teams.js';
import { button, link, seen, typeFigures } from './support/polling.js';
import { expect, LAPTOP, OFFLINE_READY, shot, storageOf, test } from './support/test.js';

const NAMES = [
  'Amara Joss',
  'Bilal Eren',
  'Chiara Lindo',
  'Daniel Quist',
  'Esi Tavi',
  'Farid Rahal',
  'Grace Wren',
  'Zofia Pell',
];
const VOTES = [120, 80, 41, 33, 12, 9, 4, 0];

test('a member works a whole day with no signal, and their lead reviews the count', async ({
  server,
  open,
}) => {
  test.slow();
  const { teamId, owner, lead, worker, mill, at, totals } = await pollingDay(server, { names: NAMES });
  await owner.addStarterChecklists({ teamId });
  const desk = await open(lead, `/polling/${teamId}`, LAPTOP);
  const row = desk.getByRole('row', { name: /Mill School/ });
  await expect(row).toContainText('Not arrived');

  const phone = await open(worker, '/', OFFLINE_READY);
  await seen(phone, 'Mill School');
  await shot(phone, 'duty-home');
  await expect.poll(() => phone.evaluate('localStorage["read-cache"]')).toContain('Opening checklist');
  await phone.context().setOffline(true);
  await button(phone, 'I have arrived').click();
  await link(phone, 'Next: Opening checklist').click();
  await phone.getByLabel('When did voting start?').fill('730');
  await phone.getByRole('tab', { name: 'Yes' }).first().click();
  await shot(phone, 'duty-checklist');
  await button(phone, 'Send the answers').click();
  await button(phone, 'Turnout so far').click();
  await phone.getByLabel('People who have voted').fill('140');
  await button(phone, 'Send turnout').click();

  await link(phone, 'Count').click();
  const choosing = phone.waitForEvent('filechooser');
  await button(phone, 'Take the photo').click();
  const buffer = await drawResultSheet(
    'Mill School',
    NAMES.map((name, index) => [name, VOTES[index]]),
  );
  await (await choosing).setFiles({ name: 'sheet.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(phone, 'Enter the figures')).toBeVisible();
  await shot(phone, 'count-photo');
  await button(phone, 'Enter the figures').click();
  await typeFigures(phone, VOTES);
  await phone.reload();
  await seen(phone, 'Votes: 299');
  await expect(phone.getByLabel('Spoilt ballots')).toBeFocused();
  await shot(phone, 'count-figures');
  await phone.getByLabel('Spoilt ballots').fill('3');
  await phone.getByLabel('Ballots cast').fill('310');
  await button(phone, 'Review').click();
  await seen(phone, 'do not match the ballots cast');
  await shot(phone, 'count-review');
  await button(phone, 'The sheet says so').dblclick();
  await expect(button(phone, 'Text the figures to Lena Lead')).toBeVisible();
  await shot(phone, 'duty-waiting');

  await phone.context().setOffline(false);
  await seen(phone, 'Your count is questioned');
  await expect(row).toContainText('Problem');
  await row.press('Enter');
  await expect(button(desk, 'Enlarge photo 1')).toBeVisible();
  await shot(desk, 'board-review');
  await button(desk, 'Accept').click();
  await expect(row).toContainText('Counted');
  await expect(link(phone, /Count.*Received/)).toBeVisible();
  expect(await totals()).toEqual(VOTES);
  const { counts, replies, turnout } = await lead.getStationWork(at(mill));
  expect([counts.length, counts[0].photos.length, replies[0].answers.opened, turnout[0].voters]).toEqual([
    1,
    1,
    '07:30',
    140,
  ]);
});

test('a count that was delivered just before the signal went still shows as received', async ({
  server,
  open,
}) => {
  const { teamId, worker } = await pollingDay(server);
  const phone = await open(worker, `/polling/${teamId}/duty`, {
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
  });
  await button(phone, 'Report from another station').click();
  await phone.getByRole('radio', { name: /Town Hall/ }).click();
  await link(phone, 'Count').click();
  await phone.getByRole('radio', { name: 'Booth 1' }).click();
  await button(phone, 'Go on without a photo').click();
  await shot(phone, 'count-small');
  await typeFigures(phone, [99, 8]);
  // On a slow phone, a key can come before any timer that the focus started.
  await phone.getByLabel('Amara Joss', { exact: true }).evaluate(async (field) => {
    field.focus();
    field.ownerDocument.execCommand('insertText', false, '1');
    await new Promise((resolve) => setTimeout(resolve));
  });
  await phone.keyboard.type('2');
  await button(phone, 'Review').click();
  await phone.route('**/api/me/duties*', (route) => route.abort());
  await button(phone, 'Send the count').click();
  await expect(link(phone, /20 votes.*Received/)).toBeVisible();
  await link(phone, 'Count another booth').click();
  await expect(phone.getByRole('radio', { name: 'Booth 2' })).toBeChecked();
});

test('an observer body prepares its day: stations, a checklist, a sample and a rehearsal', async ({
  server,
  open,
}) => {
  test.slow();
  await pollingDay(server);
  const { teamId, owner, join } = await emptyTeam(server, await server.person({ roles: ['observer'] }));
  const member = await join({ name: 'Omar Observer' });
  const page = await open(owner, `/teams/${teamId}`);
  await link(page, /Election day/).click();
  await button(page, 'Choose an election').click();
  await button(page, /Assembly election/).click();
  await button(page, 'Cover the whole election').click();

  await link(page, 'Write a checklist').click();
  await page.getByLabel('Title').fill('Access');
  await page.getByLabel('What do you ask?').fill('Is there a ramp?');
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await button(page, 'Save the checklist').click();
  await button(page, 'Draw a sample').click();
  await page.getByLabel('Stations to draw').fill('2');
  await page.keyboard.press('Enter');
  await seen(page, 'with the seed');
  await shot(page, 'prepare');

  await button(page, 'Fill empty stations').click();
  await page.getByRole('checkbox', { name: 'Sample', checked: true }).click();
  await button(page, 'Post a member to Town Hall').click();
  await page.getByRole('radio', { name: /Omar/ }).click();
  await expect(button(page, 'Post a member to Town Hall')).toBeHidden();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByTestId('map-pin').filter({ hasNotText: /\d/ }).last().click({ force: true });
  await shot(page, 'board-map');
  await button(page, 'Post a member').click();
  await button(page, 'Show members who have a station too').click();
  await page.getByRole('radio', { name: /Omar/ }).click();
  await expect(page.getByRole('checkbox', { name: '2 Not arrived' })).toBeVisible();

  await page.getByRole('tab', { name: 'Prepare' }).click();
  await button(page, 'Start a rehearsal').click();
  await button(page.getByRole('dialog'), 'Start a rehearsal').click();
  await seen(page, '0 of 1 have completed it');
  const phone = await open(member, `/polling/${teamId}/duty`);
  await link(phone, 'Practise now').click();
  await seen(phone, 'nothing here is real');
  await link(phone, 'Count').click();
  await button(phone, 'Go on without a photo').click();
  await seen(phone, 'nothing here is real');
  await typeFigures(phone, [5, 6, '', '']);
  await button(phone, 'Send the count').click();
  await seen(page, '1 of 1 have completed it');
  expect((await owner.getCountTotals({ teamId })).totalVotes).toBe(0);
  await button(page, 'End and clear').click();
  await button(page.getByRole('dialog'), 'End and clear').click();
  await expect(button(page, 'Start a rehearsal')).toBeVisible();
});

test('a lead takes down a texted count, settles a dispute and downloads the evidence', async ({
  server,
  open,
}) => {
  const { teamId, admin, lead, worker, mill, count, totals, votesOf } = await pollingDay(server);
  const page = await open(lead, `/polling/${teamId}`);
  await button(page, 'Remind Wale Worker').click();
  await seen(page, 'Reminder sent');
  await link(page, /Mill School/).click();
  await button(page, 'Enter a count for a member').click();
  await typeFigures(page, [120, 30, '', '']);
  await button(page, 'Send the count').click();
  await seen(page, 'Entered for them by Lena Lead');

  await count(worker, mill, [120, 80]);
  await seen(page, 'These counts differ');
  await shot(page, 'station-disputed');
  await button(page, 'Choose this count').first().click();
  await page.getByLabel('Reason').fill('I misheard');
  await button(page.getByRole('dialog'), 'Choose this count').click();
  await expect.poll(totals).toEqual([120, 80]);

  await admin.saveStationResults({ stationId: mill.id, votes: votesOf([90, 110]) });
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Differences' }).click();
  await seen(page, 'Winning margin');
  await shot(page, 'differences');
  await link(page, /Mill School/).click();
  const downloading = page.waitForEvent('download');
  await button(page, /page of evidence/).click();
  const evidence = await readFile(await (await downloading).path(), 'utf8');
  await page.goto('about:blank');
  await page.setContent(evidence);
  await seen(page, 'I misheard');
  await shot(page, 'evidence');
});

test("the demo's observer body is in the middle of its count, on a laptop and a phone", async ({
  browser,
}) => {
  test.slow();
  const demo = await startDemoServer();
  const session = await demo.visitor.login(demo.world.signIns.find(({ role }) => role === 'observer'));
  const [team] = (await demo.as(session.token).listTeams()).items;
  const views = {
    'view=board&sampled=true': /Arrived \d/,
    'layout=map': 'Disputed',
    'layout=branch': /of \d+ counted/,
    'view=totals': '±',
    'view=differences': 'Winning margin',
    'view=answers': 'When did voting start?',
  };
  for (const [device, options] of Object.entries({ laptop: LAPTOP, phone: { colorScheme: 'dark' } })) {
    const context = await browser.newContext({ storageState: storageOf(demo.url, session), ...options });
    const page = await context.newPage();
    for (const [index, [query, text]] of Object.entries(views).entries()) {
      await page.goto(`${demo.url}/polling/${team.id}?${query}`);
      await seen(page, text);
      const { violations } = await new AxeBuilder({ page })
        .include('main')
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      await shot(page, `hq-${device}-${index}`);
      expect.soft(violations.map(({ id, nodes }) => `${query}: ${id} ${nodes[0].html}`)).toEqual([]);
    }
    await context.close();
  }
  await demo.close();
});

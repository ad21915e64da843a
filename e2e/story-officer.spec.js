import { setupLink } from '../backend/src/services/accounts/setup.js';
import { boundariesFile, square } from '../backend/tests/support/imports.js';
import { table } from '../backend/tests/support/races.js';
import { dayIn } from '../backend/tests/support/voting.js';
import { fillAccount } from './support/accounts.js';
import { chooseFile, field, press } from './support/admin.js';
import { expect, LAPTOP, shot, shown, test } from './support/test.js';

test.use(LAPTOP);

const tap = (page, text) => shown(page, text, { exact: true }).click();
const row = (page, name) => page.getByRole('row', { name });
const FILES = {
  'Import boundaries or a list': boundariesFile(
    [{ code: 'A', name: 'Alder', registeredVoters: 1000 }, square(10, 50)],
    [{ code: 'B', name: 'Birch', registeredVoters: 1000 }, square(11, 50)],
  ),
  'Import who is on each ballot': table('A,Ann,Red,', 'A,Bo,Blue,', 'B,Cy,Red,', 'B,Di,Blue,'),
  'Import where people vote': 'constituency,code,name\nA,1,Chapel\nA,2,Hall\nB,3,Mill',
};

async function announce(page, server) {
  await page.goto(await setupLink(server.ctx));
  await fillAccount(page, 'admin@example.org');
  await press(page, 'Become the administrator');
  await tap(page, 'An election');
  await field(page, 'Title').fill('Assembly election');
  await field(page, 'Election day').fill(dayIn(0));
  await field(page, 'Time zone').fill('UTC');
  await press(page, 'Create an election');
  for (const [step, text] of Object.entries(FILES)) {
    await shown(page, step).click();
    await chooseFile(page, 'published', text);
    for (const action of ['Check the file', 'Import and publish', 'Go to the election'])
      await press(page, action);
  }
  await shot(page, 'story-officer-ready');
}

async function typeSheet(desk, ...figures) {
  await desk.keyboard.press('Enter');
  await expect(field(desk, 'Ann (Red)')).toBeFocused();
  for (const [index, figure] of figures.entries()) {
    if (index) await desk.keyboard.press('Tab');
    await desk.keyboard.type(String(figure));
  }
}

test('an authority announces an election, and its officer counts by keyboard, declares and corrects it', async ({
  server,
  page,
  open,
}) => {
  await announce(page, server);
  const officer = await server.person({ name: 'Olu Bright' });
  await tap(page, 'Election officers');
  await press(page, /^Account/);
  await page.getByRole('radio', { name: /Olu Bright/ }).click();
  await press(page, 'Appoint as officer');
  await expect(shown(page, 'Remove', { exact: true })).toBeVisible();

  const desk = await open(officer, '/menu');
  await desk.getByRole('main').getByRole('link', { name: 'Officer’s desk' }).click();
  for (const step of ['Assembly election', 'Edit by hand', 'Alder']) await tap(desk, step);
  await expect(desk.getByRole('complementary', { name: 'Alder' })).toContainText('Ann');
  await shot(desk, 'story-officer-races');
  await tap(desk, 'Results by station');
  await row(desk, /Chapel/).focus();
  await typeSheet(desk, 120, 95, 3);
  await shot(desk, 'story-officer-sheet');
  await desk.keyboard.press('Enter');
  await expect(row(desk, /Chapel.*215 votes/)).toBeFocused();
  await desk.keyboard.press('ArrowDown');
  await typeSheet(desk, 40, 50);
  await row(desk, /Chapel/).click();
  await press(desk, 'Keep editing');
  await press(desk, 'Publish these figures');
  await expect(row(desk, /Hall.*90 votes/)).toBeVisible();

  await press(desk, 'Back');
  await tap(desk, 'Candidates and results');
  await expect(field(desk, 'Votes').first()).toHaveValue('160');
  await tap(desk, 'Final');
  await desk.getByRole('checkbox', { name: 'Elected' }).first().click();
  await shot(desk, 'story-officer-ballot');
  await press(desk, 'Save changes');
  await press(desk, 'Declare the result');
  await expect(row(desk, /Alder.*Ann · Red/)).toBeVisible();

  await tap(desk, 'Import a file');
  await chooseFile(desk, 'final.csv', 'Ward,Red,Blue\nA,170,190\nB,300,200\nZ,1,2');
  await expect(row(desk, 'A 170 190')).toBeVisible();
  await tap(desk, 'Most votes');
  await shot(desk, 'story-officer-columns');
  await press(desk, 'Check the file');
  await expect(row(desk, '4 No constituency has the code “Z”.')).toBeVisible();
  await desk.getByRole('switch', { name: /Import the good rows only/ }).click();
  await field(desk, 'Reason for the correction').fill('Postal votes were left out.');
  await shot(desk, 'story-officer-check');
  await press(desk, 'Import and publish');
  await press(desk, 'Go to the election');

  for (const step of ['See it as the public does', 'Constituencies']) await tap(desk, step);
  await row(desk, /Alder.*Bo · Blue/).waitFor();
  await shot(desk, 'story-officer-table');
  await row(desk, /Alder.*Bo · Blue/).click();
  const result = desk.getByRole('complementary');
  await expect(result).toContainText(/Votes not cast at stations.*55.*Votes for Bo: was 145, now 190/);
  await shot(desk, 'story-officer-public');
});

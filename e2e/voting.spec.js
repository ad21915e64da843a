import { dayIn, votingCountry } from '../backend/tests/support/voting.js';
import { button } from './support/complaints.js';
import { expect, OFFLINE_READY, shot, shown, test } from './support/test.js';

const link = (page, name) => page.getByRole('link', { name }).first();

test('signed out, if, when, where and how to vote are each one tap from Home', async ({ server, page }) => {
  await votingCountry(server);
  await page.addInitScript(() => localStorage.setItem('preferences', '{"welcomed":true}'));
  await page.goto('/');
  const answers = {
    'Can I vote?': 'Citizens aged 18',
    'When is it?': 'Last day to register',
    'Where do I go?': 'Which constituency am I in?',
    'How do I vote?': 'Not published yet',
  };
  for (const [question, answer] of Object.entries(answers)) {
    await link(page, question).click();
    await expect(shown(page, answer).first()).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('a visitor searches the guide, and saves the key dates to a calendar', async ({ server, open }) => {
  await votingCountry(server);
  const page = await open(null, '/vote');
  await page.getByLabel('Search the guide').fill('poll card');
  await expect(shown(page, 'Who may vote')).toHaveCount(0);
  await expect(shown(page, 'What to bring')).toBeVisible();
  await page.goto('/vote/dates');
  const download = page.waitForEvent('download');
  await shown(page, 'Add to my calendar').click();
  expect((await download).suggestedFilename()).toMatch(/\.ics$/);
});

test('"My election day" opens offline after a restart, with the ballot, the station and the checklist', async ({
  server,
  open,
}) => {
  await votingCountry(server);
  const page = await open(null, '/vote/day', OFFLINE_READY);
  await shown(page, 'Choose my constituency').click();
  await page.getByRole('radio', { name: /Westfield/ }).click();
  await link(page, /Pick a polling station/).click();
  await shown(page, 'Mill School').click();
  await button(page, 'Save to my election day').click();
  await page.getByRole('checkbox', { name: 'Photo ID' }).click();
  await shot(page, 'election-day');

  const device = page.context();
  await page.close();
  await device.setOffline(true);
  const reopened = await device.newPage();
  await reopened.goto('/vote/day');
  for (const text of ['Amara Joss', 'Mill School', '7:00 to 22:00'])
    await expect(shown(reopened, text)).toBeVisible();
  await expect(reopened.getByRole('checkbox', { name: 'Photo ID' })).toBeChecked();
});

test('a visitor goes from the national result to one constituency’s', async ({ server, open }) => {
  await votingCountry(server);
  const page = await open(null, '/elections');
  await link(page, /Second election/).click();
  await expect(page.getByRole('row', { name: /River Party/ })).toContainText('700');
  await page.getByRole('tab', { name: 'Constituencies' }).click();
  await link(page, /Westfield/).click();
  await expect(page.getByRole('row', { name: /Zofia Pell/ })).toContainText('70.0%');
  await expect(shown(page, 'Gained by River Party from Hill Party')).toBeVisible();
});

test('an administrator previews and publishes a part of the guide, and adds a key date', async ({
  server,
  open,
}) => {
  const { admin, electionId } = await votingCountry(server);
  const page = await open(admin, `/admin/guides/${electionId}`);
  await link(page, /Voting by post/).click();
  await page.getByLabel('Can I vote from home?').fill('- Ask for a form');
  await page.getByLabel('Official source').fill('Electoral Office');
  await button(page, 'I checked it today').click();
  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(shown(page, 'Ask for a form', { exact: true })).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, /^3 of \d+ parts published/)).toBeVisible();

  await page.goto(`/admin/dates/${electionId}`);
  await button(page, 'Add a key date').click();
  await page.getByLabel('What happens').fill('Hustings');
  await page.getByLabel('Date', { exact: true }).fill(dayIn(5));
  await button(page, 'Save and publish').click();
  await expect
    .poll(async () => (await server.visitor.getKeyDates({ electionId })).items[0].title)
    .toBe('Hustings');
});

test('signing out erases the saved station and ballot, also when no voting screen was opened since the app started', async ({
  server,
  open,
}) => {
  const { west } = await votingCountry(server);
  const page = await open(await server.person({ area: west }), '/vote/day');
  const stored = (key) => page.evaluate((name) => localStorage.getItem(name), key);
  await link(page, /Pick a polling station/).click();
  await shown(page, 'Mill School').click();
  await button(page, 'Save to my election day').click();
  await expect.poll(() => stored('preferences')).toContain('Mill School');

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => stored('preferences')).not.toContain('Mill School');
  await expect.poll(() => stored('kept-getElectionDay')).toBeNull();
});

import { boundariesFile, newElection, square } from '../backend/tests/support/imports.js';
import { votingCountry } from '../backend/tests/support/voting.js';
import { button } from './support/complaints.js';
import { expect, OFFLINE_READY, shot, shown, test } from './support/test.js';

const link = (page, name) => page.getByRole('link', { name }).first();

async function districted(server) {
  const country = await votingCountry(server);
  const mill = [{ code: 'WA1', name: 'Mill Village', station: 'Mill School' }, square(10.3, 10.3, 0.7)];
  await country.coming.load('districts', boundariesFile(mill));
  return country;
}

async function offlineAfterRestart(page) {
  const device = page.context();
  // The read cache reaches the disk after a pause.
  await page.waitForTimeout(2500);
  await page.close();
  await device.setOffline(true);
  return device.newPage();
}

test('a locality leads a visitor to their own station, which then opens offline', async ({
  server,
  open,
}) => {
  await districted(server);
  const page = await open(null, '/vote/station', OFFLINE_READY);
  await page.getByLabel('District code or locality').fill('mill vil');
  await expect(shown(page, 'Mill Village')).toBeVisible();
  await shot(page, 'station-finder');
  await shown(page, 'Mill Village').click();
  await expect(link(page, 'Open in maps')).toBeVisible();
  await shot(page, 'station-found');

  const reopened = await offlineAfterRestart(page);
  for (const path of ['/vote/station', '/vote/day']) {
    await reopened.goto(path);
    for (const text of ['Your polling station', 'Mill School', '7:00 to 22:00', 'Step-free'])
      await expect(shown(reopened, text)).toBeVisible();
  }
});

test('a position offers the district around it, whose station is not the nearest', async ({
  server,
  open,
}) => {
  await districted(server);
  const beside = { permissions: ['geolocation'], geolocation: { latitude: 10.5, longitude: 10.99 } };
  const page = await open(await server.person(), '/vote/station', beside);
  await button(page, 'Use my location').click();
  await expect(shown(page, 'only if you are registered here')).toBeVisible();
  await shown(page, 'Mill Village').click();
  await expect(shown(page, 'Mill School')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain('WA1');
});

test('the voting pages stay saved after a pick, and a withdrawn station says so offline', async ({
  server,
  open,
}) => {
  const { admin, coming } = await votingCountry(server);
  const page = await open(null, '/vote', OFFLINE_READY);
  await link(page, 'Key dates').click();
  await expect(shown(page, 'Last day to register')).toBeVisible();
  await button(page, 'Back').click();
  await link(page, 'My election day').click();
  await shown(page, 'Choose my constituency').click();
  await page.getByRole('radio', { name: /Westfield/ }).click();
  await link(page, /Pick a polling station/).click();
  await shown(page, 'Mill School').click();
  await button(page, 'Save to my election day').click();
  await expect(shown(page, 'The station I picked')).toBeVisible();
  await page.waitForTimeout(2500);
  await admin.deleteStation({ stationId: (await coming.stations('Westfield'))[0].id });
  await page.reload();
  await expect(shown(page, 'Mill School is no longer a polling station')).toBeVisible();

  const reopened = await offlineAfterRestart(page);
  const saved = {
    '/vote': 'Who may vote',
    '/vote/eligibility': 'Citizens aged 18',
    '/vote/dates': 'Last day to register',
    '/vote/day': 'Mill School is no longer a polling station',
  };
  for (const [path, text] of Object.entries(saved)) {
    await reopened.goto(path);
    await expect(shown(reopened, text).first()).toBeVisible();
  }
  await expect(shown(reopened, '1 Mill Lane')).toHaveCount(0);
});

test('a voter adds another election of the same day, and sees both ballots', async ({ server, open }) => {
  const { admin, coming, west } = await votingCountry(server);
  const council = await newElection(server, admin, {
    title: 'Town council',
    level: 'local',
    date: coming.date,
  });
  await council.load('constituencies', 'code,name,seats\nM,Mill Ward,2');
  await council.load('results', 'constituency,name\nM,Ida Roe');
  const page = await open(await server.person({ area: west }), '/vote/day');
  await shown(page, 'Town council').click();
  await page.getByRole('radio', { name: /Mill Ward/ }).click();
  for (const text of ['My 2 ballots', 'Amara Joss', 'Ida Roe', '2 seats to fill'])
    await expect(shown(page, text)).toBeVisible();
});

test('a station’s form is refused once someone else has changed the station', async ({ server, open }) => {
  const { admin, coming, west } = await votingCountry(server);
  const page = await open(admin, `/admin/constituencies/${west.id}/stations`);
  await shown(page, 'Mill School').click();
  await page.getByLabel('Booths').fill('9');
  const [{ id: stationId, ...station }] = await coming.stations('Westfield');
  await admin.updateStation({ ...station, stationId, closes: '23:00' });
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(shown(page, 'changed since you opened it')).toBeVisible();
});

test('an administrator reaches a whole election from the Alerts tab', async ({ server, open }) => {
  const { admin, coming, west } = await votingCountry(server);
  await server.person({ area: west });
  await server.person({ area: await coming.constituency('Eastmoor') });
  const page = await open(admin, '/alerts');
  await link(page, 'Send an alert').click();
  await page.getByRole('radio', { name: /One or more constituencies/ }).click();
  await page.getByRole('button', { name: /^Constituencies/ }).click();
  for (const name of [/Westfield/, /Eastmoor/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await expect(shown(page, 'Reaches 2 people in Westfield, Eastmoor')).toBeVisible();
  await page.getByRole('radio', { name: /A whole election/ }).click();
  await page.getByRole('button', { name: /^Election/ }).click();
  await page.getByRole('radio', { name: /Coming election/ }).click();
  await page.getByLabel('Message', { exact: true }).fill('Polls open at seven.');
  await shot(page, 'alert-wide');
  await button(page, 'Send alert').click();
  await button(page, 'Send now').click();
  await expect(shown(page, /To Coming election/)).toBeVisible();
});

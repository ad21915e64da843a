import { newElection } from '../backend/tests/support/imports.js';
import { racesOf } from '../backend/tests/support/races.js';
import { chooseFile, field, press } from './support/admin.js';
import { expect, shot, shown, test } from './support/test.js';

async function readyToCount(server) {
  const admin = await server.admin();
  const races = racesOf({ server, admin, election: (details) => newElection(server, admin, details) });
  const election = await races.readyToCount();
  return { ...races, admin, election, alder: await election.constituency('Alder') };
}

test('an administrator appoints an officer, whose station figures reach a watching visitor', async ({
  server,
  open,
}) => {
  const { admin, election, alder } = await readyToCount(server);
  const officer = await server.person({ name: 'Olu Bright' });
  const office = await open(admin, `/admin/elections/${election.id}`);
  await shown(office, 'Election officers').click();
  await press(office, /^Account/);
  await office.getByRole('radio', { name: /Olu Bright/ }).click();
  await press(office, /^May edit/);
  await office.getByRole('checkbox', { name: 'Alder' }).click();
  await press(office, 'Use 1 constituency');
  await press(office, 'Appoint as officer');
  await expect(shown(office, 'Remove', { exact: true })).toBeVisible();
  await shot(office, 'officers');

  const visitor = await open(null, `/constituencies/${alder.id}`, { colorScheme: 'dark' });
  const page = await open(officer, '/menu');
  for (const step of ['Officer’s desk', 'Alder', 'Results by station', 'Chapel']) {
    await expect(shown(page, step, { exact: true })).toBeVisible();
    await shot(page, `officer-to-${step.split(/\W/)[0]}`);
    await shown(page, step, { exact: true }).click();
  }
  await field(page, 'Ann (Red)').fill('120');
  await field(page, 'Bo (Blue)').fill('95');
  await shot(page, 'officer-figures');
  await press(page, 'Publish these figures');
  await expect(shown(page, '215 votes')).toBeVisible();
  await expect(shown(visitor, 'Ann leads by 25 votes')).toBeVisible();
  await expect(shown(visitor, 'Stations counted: 1 of 3.')).toBeVisible();
  await shot(visitor, 'race-provisional');
  await shown(visitor, 'Votes at 1 station').click();
  await shown(visitor, 'Chapel').click();
  await expect(visitor.getByRole('table', { name: 'Results at this station' })).toContainText('120');
  await shot(visitor, 'station-results');

  await shown(office, 'Remove', { exact: true }).click();
  await press(office, 'End the appointment');
  await expect(shown(office, 'No officers yet')).toBeVisible();
});

test('the second of two administrators on one ballot loads the first one’s candidate instead of deleting them', async ({
  server,
  open,
}) => {
  const { admin, election, alder, openBallot } = await readyToCount(server);
  const page = await open(admin, `/admin/constituencies/${alder.id}/ballot`);
  await shown(page, 'Provisional', { exact: true }).click();
  await field(page, 'Votes').first().fill('5');
  const other = await openBallot(election, 'Alder');
  await other.save({}, { results: [...other.results, { name: 'Zed' }] });
  await press(page, 'Save changes');
  await expect(shown(page, 'This has changed since you opened it')).toBeVisible();
  await shot(page, 'ballot-stale');
  await press(page, 'Load the latest');
  await press(page, /Discard/);
  await expect(field(page, 'Name').last()).toHaveValue('Zed');
});

test('a file in a code page with a column for each party is mapped on the screen', async ({
  server,
  open,
}) => {
  const { admin, election } = await readyToCount(server);
  const page = await open(admin, `/admin/imports?electionId=${election.id}&kind=results`);
  await chooseFile(page, 'count.csv', Buffer.from('Ward,Red,Blue,Boxes,Clerk\nA,40,50,2,Zoë', 'latin1'));
  await shown(page, /Zoë/).first().click();
  await shown(page, 'Provisional', { exact: true }).click();
  await shown(page, 'Boxes', { exact: true }).click();
  await page.getByRole('dialog').getByText('Stations counted').click();
  await expect(shown(page, '1 column is not read')).toBeVisible();
  await shot(page, 'import-unread');
  await press(page, 'Check the file');
  await press(page, 'Import and publish');
  await expect(shown(page, 'Imported and published')).toBeVisible();
  expect(await election.race('Alder')).toMatchObject({
    stage: 'provisional',
    stationsCounted: 2,
    totalVotes: 90,
  });
});

test('a second race is added by hand to the same membership', async ({ server, open }) => {
  const admin = await server.admin();
  const bar = await newElection(server, admin, { level: 'bar' });
  const { id } = await admin.addConstituency({
    electionId: bar.id,
    code: 'B',
    name: 'The Bar',
    office: 'President',
  });
  const page = await open(admin, `/admin/constituencies/${id}`);
  await shown(page, 'Add a race here').click();
  await field(page, 'Office (optional)').fill('Committee');
  await field(page, 'Seats (optional)').fill('5');
  await press(page, 'Save the race');
  await expect(shown(page, 'The Bar · Committee')).toBeVisible();
  expect((await server.visitor.listAreas()).items.map(({ name }) => name)).toEqual(['The Bar']);
});

import { boundariesFile, newElection, square } from '../backend/tests/support/imports.js';
import { chooseFile, field, press } from './support/admin.js';
import { expect, shot, shown, test } from './support/test.js';

const RESULTS =
  'General election: final count\nDivision;First name;Surname;Party;Total votes\nAlder;Ann;Lee;Red;1.200\nAlder;Bo;Ng;Blue;900\nAlder;;Informal;;30\nBirch;Cy;Oz;Red;many';

test('a new administrator follows the checklist to a published set of constituencies', async ({
  server,
  open,
}) => {
  const page = await open(await server.admin(), '/admin');
  await shown(page, 'People see this beside all official data').click();
  await field(page, 'Organisation').fill('Open Verrin');
  await press(page, 'Save changes');
  await expect(shown(page, '1 of 3 done')).toBeVisible();
  await shot(page, 'admin-hub');

  await shown(page, 'An election', { exact: true }).click();
  await field(page, 'Title').fill('Assembly election 2099');
  await field(page, 'Election day').fill('2099-05-01');
  await field(page, 'Time zone').fill('lagos');
  await shown(page, 'Africa/Lagos', { exact: true }).click();
  await shot(page, 'admin-new-election');
  await press(page, 'Create an election');
  await shown(page, 'Import boundaries or a list').click();
  await expect(shown(page, 'What the file holds')).toBeVisible();
  await shot(page, 'import-file');
  await chooseFile(page, 'wards.geojson', boundariesFile([{ WD24CD: 'A', WD24NM: 'Alder' }, square(10, 50)]));
  await press(page, 'Check the file');
  await press(page, 'Import and publish');
  await expect(shown(page, '1 new, 0 changed, 0 the same')).toBeVisible();
  await shot(page, 'import-done');
  await press(page, 'Go to the election');
  await expect(shown(page, '1 constituency', { exact: true })).toBeVisible();
  await shot(page, 'admin-election');
  expect((await server.visitor.listAreas()).items[0].name).toBe('Alder');
});

test('a results file is mapped, checked and imported, and a later change is a correction', async ({
  server,
  open,
}) => {
  const admin = await server.admin();
  const election = await newElection(server, admin);
  await election.load('constituencies', 'code,name\nA,Alder\nB,Birch');
  const page = await open(admin, `/admin/imports?electionId=${election.id}&kind=results`, {
    colorScheme: 'dark',
  });

  async function check(text) {
    await chooseFile(page, 'count.csv', text);
    await expect(shown(page, 'First name + Surname')).toBeVisible();
    await shot(page, 'import-columns');
    await shown(page, 'Most votes', { exact: true }).click();
    await press(page, 'Add a rule');
    await page.getByRole('radio', { name: /^Surname/ }).click();
    await field(page, 'Value').fill('Informal');
    await shot(page, 'import-rule');
    await press(page, 'Use this rule');
    await press(page, 'Check the file');
  }

  await check(RESULTS);
  await expect(page.getByRole('row', { name: '6 Total votes “many”: Enter a whole number.' })).toBeVisible();
  await shot(page, 'import-check');
  await page.getByRole('switch', { name: /Import the good rows only/ }).click();
  await press(page, 'Import and publish');
  await press(page, 'Import another file');

  await check(RESULTS.replace('many', '5').replace('900', '1.300'));
  await expect(shown(page, 'Bo Ng (Alder): Votes 900 → 1300, Elected no → yes')).toBeVisible();
  await field(page, 'Reason for the correction').fill('A box was counted late.');
  await shot(page, 'import-correction');
  await press(page, 'Import and publish');
  await expect(shown(page, 'Imported and published')).toBeVisible();
  const { results, corrections } = await election.race('Alder');
  expect([results[0].name, results[0].isWinner, corrections[0].reason]).toEqual([
    'Bo Ng',
    true,
    'A box was counted late.',
  ]);
});

test('a small race and its station are entered by hand', async ({ server, open }) => {
  const admin = await server.admin();
  const election = await newElection(server, admin, { level: 'bar' });
  const page = await open(admin, `/admin/elections/${election.id}/constituencies`);
  await shown(page, 'Add a constituency').click();
  await field(page, 'Code').fill('BAR');
  await field(page, 'Name').fill('The Bar');
  await field(page, 'Registered voters (optional)').fill('100');
  await press(page, 'Save the constituency');

  await shown(page, 'Candidates and results').click();
  await field(page, 'Name').fill('Ann Lee');
  await field(page, 'Votes').fill('120');
  await page.getByRole('checkbox', { name: 'Elected' }).click();
  await press(page, 'Save changes');
  await press(page, 'Declare the result');
  await expect(shown(page, 'Ann Lee has 120 votes, more than the 100 registered voters.')).toBeVisible();
  await shot(page, 'admin-ballot');
  await field(page, 'Votes').fill('20');
  await press(page, 'Save changes');
  await press(page, 'Declare the result');
  await expect(shown(page, 'Ann Lee (elected)')).toBeVisible();
  await shot(page, 'admin-contest');

  await shown(page, 'Polling stations').click();
  await press(page, 'Add a station');
  await field(page, 'Name').fill('Law Library');
  await field(page, 'Opens').fill('09:00');
  await shot(page, 'admin-station');
  await press(page, 'Save the station');
  await expect(shown(page, 'Not on the map')).toBeVisible();
  await shown(page, 'Law Library').click();
  await press(page, 'Delete this station');
  await expect(shown(page, 'Law Library will leave the list')).toBeVisible();
  await press(page, 'Delete this station');
  await expect(shown(page, 'No stations here yet')).toBeVisible();
});

test('twin constituencies are linked afterwards, redrawn ones are retired, and a mistaken election is deleted', async ({
  server,
  open,
}) => {
  const admin = await server.admin();
  const [first, second] = [
    await newElection(server, admin, { title: 'First' }),
    await newElection(server, admin, { title: 'Second' }),
  ];
  for (const election of [first, second]) await election.load('constituencies', 'code,name\nA,Alder');
  const page = await open(admin, `/admin/elections/${second.id}`);
  await shown(page, 'Shared and redrawn areas').click();
  await press(page, /Election with the same areas/);
  await page.getByRole('radio', { name: /First/ }).click();
  await shot(page, 'admin-areas');
  await press(page, 'Check the link');
  await expect(shown(page, 'Areas to join: 1.')).toBeVisible();
  await press(page, 'Link the elections');
  await expect(shown(page, 'Shares its areas with')).toBeVisible();
  expect((await server.visitor.listAreas()).items).toHaveLength(1);

  const old = await newElection(server, admin, { title: 'Old' });
  await old.load('constituencies', 'code,name\nZ,Yew');
  await page.reload();
  await press(page, /Election with the old areas/);
  await page.getByRole('radio', { name: /Old/ }).click();
  await press(page, 'Check the redraw');
  await expect(shown(page, 'Areas to retire: 1.')).toBeVisible();
  await press(page, 'Retire the old areas');
  await expect(shown(page, 'The old areas are retired')).toBeVisible();
  expect((await server.visitor.listAreas()).items.map(({ name }) => name)).toEqual(['Alder']);

  await page.goto(`/admin/elections/${second.id}`);
  await press(page, 'Delete this election');
  await page.getByRole('dialog').getByRole('textbox').fill('Made twice');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete this election' }).click();
  await expect(shown(page, 'First', { exact: true })).toBeVisible();
  await expect(shown(page, 'Second', { exact: true })).toHaveCount(0);
});

import iconv from 'iconv-lite';
import { smallTeam } from '../backend/tests/support/teams.js';
import { expect, shot, shown, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function chooseFile(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'voters.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function ownerWithRoll(server) {
  const area = await server.area();
  const owner = await server.candidate({ area });
  const rows = [
    'Ama Pell,1,101,Town Hall,4 Mill Lane,+1 202 555 0100',
    'Bo Wren,2,101,Town Hall,6 Mill Lane,',
    'Cy Eren,1,102,Old Library,9 Quay Street,',
  ].map((row) => `${row},${area.code}`);
  await owner.importVoters({
    file: ['name,serial,block,station,address,phone,constituency', ...rows].join('\n'),
  });
  return { owner, code: area.code };
}

test('Acceptance check 12: a CSV with one bad row imports the good rows and reports the bad one', async ({
  server,
  open,
}) => {
  const area = await server.area();
  const page = await open(await server.candidate({ area }), '/voters');
  await page.getByRole('link', { name: 'Import voters' }).click();
  const csv = `name,serialNo,constituencyCode\nAma Pell,001,${area.code}\nBo Wren,002,XX\nCy Eren,003,${area.code}\n`;
  await chooseFile(page, csv);
  await button(page, 'Import 2 voters').click();
  await expect(shown(page, '2 voters imported')).toBeVisible();
  await expect(shown(page, 'Row 3 · Bo Wren')).toBeVisible();
  await expect(shown(page, 'No constituency has the code “XX”.')).toBeVisible();
  await shot(page, 'voters-import');
  await page.getByRole('button', { name: 'See the list' }).click();
  await expect(shown(page, 'Cy Eren')).toBeVisible();
  await expect(shown(page, 'Bo Wren')).toHaveCount(0);
});

test('a candidate adds, tags, finds and deletes a voter', async ({ server, open }) => {
  const area = await server.area();
  const owner = await server.candidate({ area });
  await owner.addVoter({ name: 'Cy Eren', serialNo: '003', constituencyId: area.id });
  const page = await open(owner, '/voters');
  await page.getByRole('button', { name: 'Add a voter' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Ama Pell');
  await page.getByLabel('Serial number', { exact: true }).fill('001');
  await page.getByLabel('Tags').fill('Lift, keen');
  await shot(page, 'voters-edit');
  await page.getByRole('button', { name: 'Save voter' }).click();
  await expect(shown(page, '#keen')).toBeVisible();
  await shot(page, 'voters-list');
  await page.getByLabel('Name, number, address or #tag').fill('#lift');
  await expect(shown(page, 'Cy Eren')).toHaveCount(0);
  await shown(page, 'Ama Pell').click();
  const [{ id: voterId }] = (await owner.listVoters({ q: 'Ama' })).items;
  await owner.updateVoter({ voterId, contactStatus: 'do_not_contact' });
  await page.getByLabel('Tags').fill('lift, moved');
  await page.getByRole('button', { name: 'Save voter' }).click();
  await page.getByRole('button', { name: /Ama Pell.*Do not contact.*#moved/ }).click();
  await page.getByRole('button', { name: 'Delete this entry' }).click();
  await page.getByRole('button', { name: 'Delete voter' }).click();
  await expect(shown(page, 'No voter matches that')).toBeVisible();
});

test('a second file is asked about its code page, its columns and its new names', async ({
  server,
  open,
}) => {
  const { owner, code } = await ownerWithRoll(server);
  await owner.updateVoters({ matching: {}, addTag: 'keen' });
  const page = await open(owner, '/voters/import');
  const rows = ['Ama Pelle,1,101', 'Łukasz Wróbel,2,101', 'Cy Eren,1,102', 'Dee Oak,2,102'];
  const file = ['Wyborca,serial,block,constituency,Age', ...rows.map((row) => `${row},${code},40`)].join(
    '\n',
  );
  await chooseFile(page, iconv.encode(file, 'windows-1250'));
  await expect(shown(page, 'Which is spelt right?')).toBeVisible();
  await shot(page, 'voters-encoding');
  await page.getByRole('button', { name: /Łukasz Wróbel/ }).click();

  await button(page, 'Match the columns').click();
  await page.getByRole('group', { name: 'Name' }).getByRole('checkbox', { name: 'Wyborca' }).click();
  await shot(page, 'voters-columns');
  await button(page, 'Check the file again').click();
  await expect(shown(page, 'This column is not read: Age.')).toBeVisible();
  await shot(page, 'voters-preview');

  const answer = (name, choice) =>
    page.getByRole('radiogroup', { name }).getByRole('radio', { name: choice }).click();
  await answer('Ama Pelle', 'A respelling');
  await answer('Łukasz Wróbel', 'Another person');
  await shot(page, 'voters-names');
  await button(page, 'Import 4 voters').click();
  await button(page, 'Replace and import').click();
  await expect(shown(page, '4 voters imported')).toBeVisible();
  expect((await owner.listVoters({ block: '101' })).items.map(({ name, tags }) => [name, tags])).toEqual([
    ['Ama Pelle', ['keen']],
    ['Łukasz Wróbel', []],
  ]);
});

test('on a laptop an owner filters the table by block, changes it in bulk and exports it', async ({
  server,
  open,
}) => {
  const { owner } = await ownerWithRoll(server);
  const page = await open(owner, '/voters', { viewport: { width: 1366, height: 800 } });
  await expect(page.getByRole('row', { name: /Cy Eren.*9 Quay Street/ })).toBeVisible();
  await button(page, 'Any block').click();
  await page.getByRole('radio', { name: /101.*2 voters/ }).click();
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Change 2 voters').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Contacted', exact: true }).click();
  await page.getByLabel('Add a tag').fill('#volunteer');
  await button(page, 'Apply the changes').click();
  await button(page, 'Yes, change').click();
  await expect(page.getByRole('cell', { name: '#volunteer', exact: true })).toHaveCount(2);
  await expect(page.getByRole('radio', { name: 'Contacted (2)', exact: true })).toBeVisible();
  await shot(page, 'voters-table');
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const csv = (await (await (await download).createReadStream()).toArray()).join('');
  expect([csv.includes('Bo Wren'), csv.includes('Cy Eren')]).toEqual([true, false]);
});

test('an owner opens one block to a member, who sees only that', async ({ server, open }) => {
  const { owner } = await ownerWithRoll(server);
  const { teamId, worker } = await smallTeam(server, owner);
  await owner.updateMember({ teamId, memberId: worker.memberId, name: 'Wale Canvasser' });
  const page = await open(owner, '/voters');
  await page.getByRole('link', { name: 'Who can see the list' }).click();
  await button(page, 'Open it to a member').click();
  await page.getByRole('radio', { name: /Wale Canvasser/ }).click();
  await button(page, 'Blocks: None chosen').click();
  await page.getByRole('checkbox', { name: /101/ }).click();
  await button(page, 'Done').click();
  await shot(page, 'voters-access');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Wale Canvasser.*Block 101/ })).toBeVisible();

  const phone = await open(worker, '/voters', { colorScheme: 'dark' });
  await expect(shown(phone, '2 voters')).toBeVisible();
  await expect(shown(phone, 'Cy Eren')).toHaveCount(0);
  await expect(button(phone, 'Export')).toHaveCount(0);
  await button(phone, 'Select').click();
  await phone.getByRole('checkbox', { name: /Bo Wren/ }).click();
  await expect(button(phone, 'Change 1 voter')).toBeVisible();
  await shot(phone, 'voters-part');
});

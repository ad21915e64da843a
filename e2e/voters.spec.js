import { expect, shot, shown, test } from './support/test.js';

test('Acceptance check 12: a CSV with one bad row imports the good rows and reports the bad one', async ({
  server,
  open,
}) => {
  const area = await server.area();
  const page = await open(await server.candidate({ area }), '/voters');
  await page.getByRole('link', { name: 'Import voters' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const csv = `name,serialNo,constituencyCode\nAma Pell,001,${area.code}\nBo Wren,002,XX\nCy Eren,003,${area.code}\n`;
  await (await chooser).setFiles({ name: 'voters.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await expect(shown(page, '2 voters imported')).toBeVisible();
  await expect(page.getByRole('row', { name: /3.*No constituency has the code "XX"/ })).toBeVisible();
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
  await page.getByLabel('Name, number or #tag').fill('#lift');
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

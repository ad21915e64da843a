import { newElection } from '../backend/tests/support/imports.js';
import { MOST_VOTES, table } from '../backend/tests/support/races.js';
import { expect, shot, shown, test } from './support/test.js';

test('an administrator merges two parties and two profiles, each after a preview', async ({
  server,
  open,
}) => {
  const admin = await server.admin();
  const election = await newElection(server, admin);
  await election.load('constituencies', 'code,name\nA,Alder\nB,Birch');
  await election.load('results', table('A,A Lee,Rivr Party,60', 'B,Ann Lee,River Party,70'), MOST_VOTES);

  for (const [list, going, staying, preview] of [
    ['parties', 'Rivr Party', 'River Party', '1 final result gets a public correction'],
    ['profiles', 'A Lee', 'Ann Lee', '1 candidacy moves'],
  ]) {
    const page = await open(admin, `/admin/${list}`);
    await page.getByRole('link', { name: going }).click();
    await page.getByRole('button', { name: 'Merge into another' }).click();
    await page.getByRole('radio', { name: staying }).click();
    await expect(shown(page, preview)).toBeVisible();
    await page.getByLabel('Why are they the same?').fill('Spelt in two ways');
    await shot(page, `merge-${list}`);
    await page.getByRole('button', { name: 'Merge for good' }).click();
    await expect(page.getByRole('link', { name: staying })).toBeVisible();
    await expect(page.getByRole('link', { name: going })).toHaveCount(0);
  }
  await expect(shown(await open(admin, '/admin/audit'), 'Merged another party into this one')).toBeVisible();
});

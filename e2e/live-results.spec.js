import { boundariesFile, newElection, square } from '../backend/tests/support/imports.js';
import { byStation, MOST_VOTES, table } from '../backend/tests/support/races.js';
import { dayIn } from '../backend/tests/support/voting.js';
import { button } from './support/complaints.js';
import { expect, shot, shown, test } from './support/test.js';

async function countingNight(server) {
  const election = await newElection(server, await server.admin(), { date: dayIn(-1) });
  const seats = [
    [{ code: 'A', name: 'Alder' }, square(10, 50)],
    [{ code: 'B', name: 'Birch' }, square(11, 50)],
  ];
  await election.load('constituencies', boundariesFile(...seats));
  await election.load('results', table('A,Ann,Red,', 'A,Bo,Blue,', 'B,Cy,Red,', 'B,Di,Blue,'));
  await election.load('stations', 'constituency,code,name\nA,1,Chapel\nA,2,Hall\nB,1,Mill');
  return election;
}

test('a visitor watches a lead become a win, and the map’s shapes are fetched once', async ({
  server,
  open,
}) => {
  const election = await countingNight(server);
  const page = await open(null, `/elections/${election.id}`);
  const overviews = [];
  page.on('request', (request) => request.url().includes('/overview') && overviews.push(request.url()));
  await page.getByRole('link', { name: /Live results/ }).click();
  await expect(shown(page, 'No figures yet')).toBeVisible();

  await election.load('stationResults', byStation('A,1,Ann,30', 'A,1,Bo,20'));
  for (const text of [
    '0 of 2 seats declared',
    '1 of 3 stations counted',
    'Lead of 10 votes',
    'Faded colours',
  ])
    await expect(shown(page, text)).toBeVisible();
  await shot(page, 'live-small');

  await election.load('results', table('A,Ann,Red,100', 'A,Bo,Blue,125'), MOST_VOTES);
  for (const text of ['1 of 2 seats declared', 'Won by 25 votes'])
    await expect(shown(page, text)).toBeVisible();
  await expect(shown(page, 'Provisional')).toHaveCount(0);
  expect(overviews).toHaveLength(1);
});

test('someone follows a race from Home’s live page, and is told when it is declared', async ({
  server,
  open,
}) => {
  const election = await countingNight(server);
  await election.load('stationResults', byStation('B,1,Cy,3', 'B,1,Di,2'));
  const page = await open(await server.person());
  await page.getByRole('link', { name: /Live results/ }).click();
  await button(page, 'Follow Birch').click();
  await expect(shown(page, 'Your races')).toBeVisible();
  await page.goto('/alerts');
  await election.load('results', table('B,Cy,Red,9', 'B,Di,Blue,4'), MOST_VOTES);
  await shown(page, 'A race that you follow has been declared').click();
  await expect(page.getByRole('row', { name: /Cy/ })).toContainText('Elected');
});

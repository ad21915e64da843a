import { readFileSync } from 'node:fs';
import path from 'node:path';
import { newElection } from '../backend/tests/support/imports.js';
import { AUSTRALIA_BOUNDARIES } from '../backend/tests/support/real-files.js';
import { chooseFile, field, press } from './support/admin.js';
import { expect, shot, shown, test } from './support/test.js';

const SLOW = { timeout: 60_000 };
const TOTALS = 'australia-2019/HouseFirstPrefsByCandidateByVoteTypeDownload-24310.csv';
const BY_STATION = 'australia-2019/HouseStateFirstPrefsByPollingPlaceDownload-24310-TAS.csv';
const sample = (name) => readFileSync(path.join(process.env.REAL_DATA_DIR, name), 'utf8');

test.skip(!process.env.REAL_DATA_DIR, 'REAL_DATA_DIR is not set');
test.setTimeout(300_000);

/** Takes a file through the import screens with their own suggestions, and whatever `choose` changes. */
const importerFor = (page, election) => async (kind, text, choose) => {
  await page.goto(`/admin/imports?electionId=${election.id}&kind=${kind}`);
  await chooseFile(page, `${kind}.csv`, text);
  await expect(shown(page, 'Check which column')).toBeVisible(SLOW);
  await choose?.();
  await press(page, 'Check the file');
  await expect(shown(page, 'Nothing has changed yet')).toBeVisible(SLOW);
  await press(page, 'Import and publish');
  await expect(shown(page, 'Imported and published')).toBeVisible(SLOW);
};

test('Tasmania’s stations arrive in three parts while a visitor watches, and the final file declares them', async ({
  server,
  open,
}) => {
  const admin = await server.admin();
  const house = await newElection(server, admin, {
    title: 'House of Representatives 2019',
    date: '2019-05-18',
  });
  const [kind, boundaries, { columns }] = AUSTRALIA_BOUNDARIES;
  await house.load(kind, sample(boundaries), { columns });
  const page = await open(admin, '/admin');
  const load = importerFor(page, house);
  await load('results', sample(TOTALS), () => shown(page, 'Names only').click());
  await load('stations', sample('australia-2019/GeneralPollingPlacesDownload-24310.csv'));

  const visitor = await open(null, `/constituencies/${(await house.constituency('Bass')).id}`);
  const [title, header, ...rows] = sample(BY_STATION).trim().split('\n');
  for (const part of [0, 1, 2]) {
    const text = [title, header, ...rows.filter((row) => row.split(',')[3] % 3 === part)].join('\n');
    if (part)
      await load('stationResults', text, () =>
        expect(shown(page, 'the last file with the same columns')).toBeVisible(),
      );
    else
      await load('results', text, async () => {
        await shot(page, 'tasmania-offer');
        await press(page, 'Read it as results by station');
        await expect(shown(page, 'Polling station', { exact: true }).first()).toBeVisible(SLOW);
      });
    const bass = await house.race('Bass');
    expect([bass.stage, bass.results.some(({ isWinner }) => isWinner), bass.corrections]).toEqual([
      'provisional',
      false,
      [],
    ]);
    await expect(shown(visitor, `Stations counted: ${bass.stationsCounted} of 61.`)).toBeVisible(SLOW);
    await shot(visitor, `tasmania-part-${part + 1}`);
  }
  await expect(shown(visitor, 'Bridget ARCHER leads by 4,519 votes')).toBeVisible();
  expect(await house.summary()).toMatchObject({
    totalVotes: 298_809,
    stationsCounted: 322,
    provisionalCount: 5,
    declaredCount: 0,
  });
  const divisions = await Promise.all(['Bass', 'Braddon', 'Clark', 'Franklin', 'Lyons'].map(house.race));
  expect(divisions.reduce((sum, { atStations }) => sum + atStations.spoiltBallots, 0)).toBe(14_513);

  await load('results', sample(TOTALS));
  await expect(shown(visitor, 'At stations: 25,401')).toBeVisible(SLOW);
  await shot(visitor, 'tasmania-final');
  await shown(visitor, 'Votes not cast at stations').scrollIntoViewIfNeeded();
  await shot(visitor, 'tasmania-elsewhere');
  const { results, corrections } = await house.race('Bass');
  expect([results.slice(0, 2), corrections]).toMatchObject([
    [
      { votes: 29_094, isWinner: true },
      { votes: 23_878, stationVotes: 20_882 },
    ],
    [],
  ]);
  expect(await house.summary()).toMatchObject({
    totalVotes: 14_253_393,
    declaredCount: 151,
    constituencyCount: 151,
  });
});

test('Pakistan’s 2013 National Assembly loads unedited, and its top three are not all the votes', async ({
  server,
  open,
}) => {
  const admin = await server.admin();
  const assembly = await newElection(server, admin, { title: 'National Assembly 2013', date: '2013-05-11' });
  const page = await open(admin, '/admin');
  async function chooseRows() {
    await shot(page, 'pakistan-columns');
    for (const [column, value] of Object.entries({ election_date: '2013-05-11', assembly: 'National' })) {
      await press(page, 'Add a rule');
      await page.getByRole('radio', { name: new RegExp(`^${column}`) }).click();
      await shown(page, 'Take only', { exact: true }).click();
      await field(page, 'Value').fill(value);
      await press(page, 'Use this rule');
    }
  }
  for (const kind of ['constituencies', 'results'])
    await importerFor(page, assembly)(kind, sample('pakistan/pk_constituency_data.csv'), chooseRows);

  const { totalVotes, declaredCount, parties } = await assembly.summary();
  expect([totalVotes, declaredCount, parties.slice(0, 5).map(({ seats }) => seats)]).toEqual([
    45_677_436,
    269,
    [126, 34, 29, 28, 18],
  ]);
  await page.goto(`/constituencies/${(await assembly.constituency('Peshawar 1')).id}`);
  for (const text of ['90,500', '146,044', '46.2%', 'All other candidates'])
    await expect(shown(page, text).first()).toBeVisible();
  await shot(page, 'pakistan-race');
});

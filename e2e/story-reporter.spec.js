import { newElection } from '../backend/tests/support/imports.js';
import { byStation, MOST_VOTES, racesOf, table } from '../backend/tests/support/races.js';
import { dayIn } from '../backend/tests/support/voting.js';
import { press } from './support/admin.js';
import { downloadedRows } from './support/downloads.js';
import { expect, LAPTOP, shot, shown, test } from './support/test.js';

test.use({ ...LAPTOP, permissions: ['clipboard-read', 'clipboard-write'] });

const lines = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]).join(' '));

/** The text-only page, the frame and the app all say this. It ends in the app. */
async function everyPageSays(page, path, figures, appPath = path) {
  for (const address of [`/plain${path}`, `/embed${path}`, appPath]) {
    await page.goto(address);
    for (const figure of figures) await expect.soft(page.locator('body'), address).toContainText(figure);
    await shot(page, `story-reporter-${address.split('/', 3).join('').slice(0, 9)}-${figures.length}`);
  }
}

test('a reporter finds the same figures on the screens, plain pages, frames, API and spreadsheets', async ({
  server,
  page,
  request,
}) => {
  const admin = await server.admin();
  const { readyToCount } = racesOf({ election: (details) => newElection(server, admin, details) });
  const election = await readyToCount({ date: dayIn(-1) });
  const [whole, race] = [
    `/elections/${election.id}`,
    `/constituencies/${(await election.constituency('A')).id}`,
  ];
  const live = `/live/${election.id}`;
  async function api(path) {
    const reply = await request.get(`/api${path}`);
    expect(reply.headers()['access-control-allow-origin']).toBe('*');
    return reply.json();
  }

  await election.load('stationResults', byStation('A,1,Ann,150', 'A,1,Bo,100', 'A,1,Informal,7'));
  await everyPageSays(page, whole, ['Provisional', '0 of 2 seats declared', '1 of 4 stations counted'], live);
  await everyPageSays(page, race, ['Provisional', '1 of 3', /150\s*60(\.0)?%/]);
  expect(await api(`${race}/results`)).toMatchObject({
    stage: 'provisional',
    stationsCounted: 1,
    turnout: null,
  });
  const early = await downloadedRows(page, 'Candidates and votes (CSV)');
  expect(lines(early, 'name', 'votes', 'share', 'stage', 'turnout')).toEqual([
    'Ann 150 0.6 provisional ',
    'Bo 100 0.4 provisional ',
  ]);

  await election.load(
    'results',
    table('A,Ann,Red,200', 'A,Bo,Blue,290', 'B,Cy,Red,400', 'B,Di,Blue,100'),
    MOST_VOTES,
  );
  await election.load('results', table('A,Ann,Red,200', 'A,Bo,Blue,300'), {
    ...MOST_VOTES,
    reason: 'A recount.',
  });
  await everyPageSays(page, race, [
    /300\s*60(\.0)?%/,
    /200\s*40(\.0)?%/,
    /50(\.0)?%/,
    'A recount.',
    'Votes for Bo: was 290, now 300',
  ]);
  await everyPageSays(page, whole, [/600\s*60(\.0)?%/, /400\s*40(\.0)?%/], live);
  const { summary } = await api(whole);
  expect([summary.totalVotes, summary.turnout]).toEqual([1000, 0.5]);
  expect(lines(summary.parties, 'name', 'seats', 'votes')).toEqual(['Red 1 600', 'Blue 1 400']);
  const final = await downloadedRows(page, 'Candidates and votes (CSV)');
  expect(lines(final, 'name', 'votes', 'rank', 'turnout', 'stage')).toEqual([
    'Bo 300 1 0.5 final',
    'Ann 200 2 0.5 final',
    'Cy 400 1 0.5 final',
    'Di 100 2 0.5 final',
  ]);
  const [chapel] = (await api(`${race}/stations`)).items;
  const { results, spoiltBallots } = await api(`/stations/${chapel.id}/results`);
  expect(lines(await downloadedRows(page, 'Votes by station (CSV)'), 'name', 'votes').sort()).toEqual([
    ...lines(results, 'name', 'votes'),
    `Spoilt ballots ${spoiltBallots}`,
  ]);

  await press(page, 'Embed on your site');
  await expect(shown(page, 'Code copied')).toBeVisible();
  await shot(page, 'story-reporter-embed');
  const code = await page.evaluate('navigator.clipboard.readText()');
  const article = await page.context().newPage();
  await article.route('**/article', (route) => route.fulfill({ contentType: 'text/html', body: code }));
  await article.goto('/article');
  await expect(article.frameLocator('iframe').getByText('2 of 2 seats declared')).toBeVisible();
});

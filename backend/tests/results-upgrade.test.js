import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../src/db/rows.js';
import { upgradedFrom } from './support/first-release.js';
import { votesOf } from './support/races.js';
import { startTestServer } from './support/server.js';

// Release 1 took every row for a person, and the first of each race here won by most votes.
const RACES = [
  ['2020', 'Alder', { Total: 200, One: 120, Two: 80, Informal: 7 }],
  ['2020', 'Birch', { 'None of the Above': 300, Three: 120 }],
  ['2020', 'Cedar', { Four: 90, NOTA: 10 }],
  ['2016', 'Damson', { Earlier: 50, Five: 40 }],
  ['2020', 'Damson', { Annulled: 60, Six: 30 }, 'cancelled'],
];
const ids = new Map();
const idOf = (key) => ids.get(key) ?? ids.set(key, newId()).get(key);
const named = (name) => ({ name, sortName: name.toLowerCase() });
const [setId, createdAt] = [newId(), 1];
const lines = RACES.flatMap(([year, area, ballot]) =>
  Object.entries(ballot).map(([name, votes], rank) => ({ year, area, name, votes, isWinner: Number(!rank) })),
);

const server = await upgradedFrom(
  {
    areaSets: { id: setId, name: 'Assembly', createdAt },
    areas: RACES.slice(0, 4).map(([, code]) => ({ id: idOf(code), setId, code, ...named(code) })),
    elections: ['2016', '2020'].map((title) => ({
      ...{ id: idOf(title), setId, title, level: 'national', date: `${title}-05-01` },
      ...{ timeZone: 'UTC', createdAt, updatedAt: 1 },
    })),
    constituencies: RACES.map(([year, code, , schedule = 'scheduled']) => ({
      ...{ id: idOf(year + code), electionId: idOf(year), areaId: idOf(code) },
      ...{ code, ...named(code), seats: 1, schedule },
    })),
    profiles: lines.map(({ name }) => ({ id: idOf(name), ...named(name), createdAt })),
    results: lines.map(({ year, area, ...line }) => {
      return { id: newId(), constituencyId: idOf(year + area), candidateProfileId: idOf(line.name), ...line };
    }),
    candidacies: lines
      .filter(({ isWinner }) => isWinner)
      .map(({ year, area, name }) => ({
        ...{ id: newId(), profileId: idOf(name), areaId: idOf(area) },
        ...{ holdsOffice: Number(year === '2020'), createdAt },
      })),
  },
  startTestServer,
);
const { visitor } = server;
const raceIn = (area) => visitor.getResults({ constituencyId: idOf(`2020${area}`) });
const hasProfile = async (name) =>
  (await visitor.attempt('getProfile', { profileId: idOf(name) })).status === 200;

test('a stored "Total" leaves the ballot in a public correction, and spoilt ballots become a figure', async () => {
  const race = await raceIn('Alder');
  assert.deepEqual(votesOf(race), { One: 120, Two: 80 });
  assert.deepEqual([race.outcome, race.totalVotes, race.constituency.spoiltBallots], ['counted', 200, 7]);
  assert.deepEqual(
    race.corrections.map(({ changes }) => changes[0]),
    [{ name: 'Total', field: 'votes', before: 200, after: null }],
  );
  assert.deepEqual(await Promise.all(['Total', 'Informal', 'One'].map(hasProfile)), [false, false, true]);
});

test('"None of the above" keeps its votes and loses its profile and seat, with a correction only where it won', async () => {
  const [won, lost] = [await raceIn('Birch'), await raceIn('Cedar')];
  assert.deepEqual([won.outcome, won.totalVotes, won.corrections.length], ['counted', 420, 1]);
  assert.deepEqual([lost.outcome, lost.totalVotes, lost.corrections.length], ['declared', 100, 0]);
  assert.deepEqual(await Promise.all(['None of the Above', 'NOTA'].map(hasProfile)), [false, false]);
});

test('the administrator is shown the races that were left without a winner', async () => {
  const { undecided } = await (await server.admin()).getAdminOverview();
  assert.equal(undecided.map(({ name }) => name).join(), 'Alder,Birch');
});

test('the winner of a race that was cancelled hands the office back', async () => {
  const { items } = await visitor.compareRecords({ constituencyId: idOf('Damson') });
  assert.deepEqual(Object.fromEntries(items.map(({ name, holdsOffice }) => [name, holdsOffice])), {
    Annulled: false,
    Earlier: true,
  });
});

import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { sumOf } from '@election-platform/contract/count-rules';
import { clientFor } from '../support/client.js';
import { newElection } from '../support/imports.js';
import { byStation, table } from '../support/races.js';
import { dayIn } from '../support/voting.js';

const RACES = ['A', 'B', 'C'];
const STATIONS = 6000;
const STATIONS_PER_FILE = 10;

/** An election with uncounted stations. Each station notes the last `counted` and `official` votes acknowledged for it. */
async function readyToCount(admin, db) {
  const election = await newElection({ visitor: admin }, admin, { date: dayIn(0) });
  const rows = Array.from({ length: STATIONS }, (_, n) => `${RACES[n % RACES.length]},S${n},School ${n}`);
  await election.load(
    'constituencies',
    ['code,name', ...RACES.map((code) => `${code},Ward ${code}`)].join('\n'),
  );
  await election.load('results', table(...RACES.flatMap((code) => [`${code},Ann,Red,`, `${code},Bo,Blue,`])));
  await election.load('stations', ['constituency,code,name', ...rows].join('\n'));
  const races = await Promise.all(RACES.map((code) => election.race(`Ward ${code}`)));
  const stored = await db.read
    .selectFrom('stations')
    .selectAll()
    .where('electionId', '=', election.id)
    .orderBy('code')
    .execute();
  const stations = stored.map(({ id, code, constituencyId }) => ({
    id,
    code,
    race: races.find(({ constituency }) => constituency.id === constituencyId),
  }));
  return { id: election.id, races, stations };
}

/** An import holds up its election's typed figures, most of all after a kill, so one election has no files. */
export async function prepareCount({ db }, fixtures) {
  const officials = await fixtures.people(4, { roles: ['admin'] });
  return {
    officials,
    elections: [await readyToCount(officials[0], db), await readyToCount(officials[0], db)],
  };
}

const someVotes = ({ race }) => Object.fromEntries(race.results.map(({ id }) => [id, randomInt(50, 500)]));

/** Those who send figures, each as `[person, takeTurn]`. */
export function figureSenders({ write, deliver }, { teamId, workers, officials, elections: [typed, mixed] }) {
  // A turn sends new stations' figures, corrects them, and replays the first write, which must not undo that.
  const turnOver =
    (waiting, { kind, call, side, size = 1, inputOf }) =>
    async (person) => {
      const stations = waiting.splice(0, size);
      assert.ok(stations.length, 'The drill has run out of stations');
      const [first, corrected] = [stations.map(someVotes), stations.map(someVotes)];
      const firstInput = { id: randomUUID(), ...inputOf(stations, first) };
      await write(kind, person, call, firstInput);
      await write(kind, person, call, inputOf(stations, corrected));
      stations.forEach((station, index) => (station[side] = corrected[index]));
      await deliver(person, call, firstInput);
    };

  const ofStation = ([station], [votes]) => ({ stationId: station.id, votes });
  const linesOf = ({ code, race }, votes) =>
    race.results.map(({ id, name }) => [race.constituency.code, code, name, votes[id]].join());
  const byHand = { kind: 'typedResults', call: 'saveStationResults', side: 'official', inputOf: ofStation };
  const byFile = {
    kind: 'resultFiles',
    call: 'importFile',
    side: 'official',
    size: STATIONS_PER_FILE,
    inputOf: (stations, votes) => ({
      electionId: mixed.id,
      kind: 'stationResults',
      file: byStation(...stations.flatMap((station, index) => linesOf(station, votes[index]))),
    }),
  };
  const count = turnOver([...typed.stations], {
    kind: 'counts',
    call: 'sendCount',
    side: 'counted',
    inputOf: (...figures) => ({ teamId, ...ofStation(...figures) }),
  });
  const type = turnOver([...typed.stations], byHand);
  const waitingInMixed = [...mixed.stations];
  const officialTurns = [type, type, turnOver(waitingInMixed, byHand), turnOver(waitingInMixed, byFile)];
  return [
    ...workers.slice(0, 4).map((worker) => [worker, count]),
    ...officials.map((official, index) => [official, officialTurns[index]]),
  ];
}

const votesById = (results) => Object.fromEntries(results.map(({ id, votes }) => [id, votes ?? 0]));

/** Throws unless each station holds its last acknowledged figures, and every server's totals are their sum. */
export async function checkFigures({ db }, urls, { teamId, owner, elections }) {
  const stations = elections.flatMap((election) => election.stations);
  const sent = (side) => new Map(stations.filter((each) => each[side]).map((each) => [each.id, each[side]]));
  async function holds(name, side, votesOf) {
    const rows = await db.read.selectFrom(name).selectAll().execute();
    assert.equal(rows.length, sent(side).size);
    assert.deepEqual(new Map(rows.map((row) => [row.stationId, votesOf(row)])), sent(side));
  }
  await holds('stationResults', 'official', (row) => JSON.parse(row.votes));
  await holds('stationTallies', 'counted', (row) => JSON.parse(row.figures).votes);

  for (const race of elections.flatMap((election) => election.races)) {
    const constituencyId = race.constituency.id;
    function isSum(side, stationsCounted, results) {
      const sheets = stations.filter((each) => each.race === race && each[side]).map((each) => each[side]);
      const sums = race.results.map(({ id }) => ({ id, votes: sumOf(sheets.map((votes) => votes[id])) }));
      assert.deepEqual([stationsCounted, votesById(results)], [sheets.length, votesById(sums)]);
    }
    for (const reader of urls.map((url) => clientFor(url, owner.token))) {
      const official = await reader.getResults({ constituencyId });
      isSum('official', official.constituency.stationsCounted, official.results);
      const counted = await reader.getCountTotals({ teamId, constituencyId });
      isSum('counted', counted.stationsCounted, counted.results);
    }
  }
}

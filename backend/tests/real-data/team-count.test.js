import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import pLimit from 'p-limit';
import { estimateShare, sumOf } from '@election-platform/contract/count-rules';
import { groupBy } from '../../src/db/rows.js';
import { sampleOf } from '../../src/services/polling/samples.js';
import { newElection } from '../support/imports.js';
import { startTestServer } from '../support/server.js';
import { emptyTeam } from '../support/teams.js';

const FOLDER = process.env.REAL_DATA_DIR;
const FILE = 'australia-2019/HouseStateFirstPrefsByPollingPlaceDownload-24310-TAS.csv';
const inTurn = pLimit(12);
const forEvery = (items, work) => Promise.all(items.map((item, index) => inTurn(work, item, index)));

/** The file's stations, each with its `lines` of votes and its `spoiltBallots`, read without the importer. */
async function readStations() {
  const lines = (await readFile(path.join(FOLDER, FILE), 'utf8'))
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => {
      const cells = line.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/);
      const [, , constituency, station, stationName, candidateCode, surname, given] = cells;
      return {
        constituency,
        station,
        stationName,
        candidateCode,
        name: `${given} ${surname}`,
        party: cells[11],
        votes: Number(cells[13]),
      };
    });
  return [...groupBy(lines, 'station')].map(([code, own]) => ({
    code,
    name: own[0].stationName,
    constituency: own[0].constituency,
    lines: own.filter(({ candidateCode }) => candidateCode !== '999').map(({ stationName, ...line }) => line),
    spoiltBallots: own.find(({ candidateCode }) => candidateCode === '999').votes,
  }));
}

const votesIn = (lines) => sumOf(lines.map(({ votes }) => votes));
const laborAt = ({ lines }) => [votesIn(lines.filter(({ party }) => party === 'ALP')), votesIn(lines)];

describe("a team at Tasmania's 322 stations", { skip: !FOLDER && 'REAL_DATA_DIR is not set' }, () => {
  let server, election, team, stations, lines;
  const load = (kind, rows) => election.load(kind, stringify(rows, { header: true }));
  const ids = new Map();

  before(async () => {
    // One lead posts all 322 within a minute.
    const parts = { rates: { spend: async () => {} } };
    [server, stations] = await Promise.all([startTestServer({ parts }), readStations()]);
    lines = stations.flatMap((station) => station.lines);
    election = await newElection(server, await server.admin());
    const divisions = [...groupBy(stations, 'constituency').keys()];
    await load(
      'constituencies',
      divisions.map((name) => ({ code: name, name })),
    );
    await load(
      'results',
      [...groupBy(lines, 'candidateCode').values()].map(([{ station, votes, ...candidate }]) => candidate),
    );
    await load(
      'stations',
      stations.map(({ code, name, constituency }) => ({ code, name, constituency })),
    );
    for (const division of divisions) {
      const { constituency, results } = await election.race(division);
      for (const { code, id } of [constituency, ...(await election.stations(division))]) ids.set(code, id);
      for (const { name, id } of results) ids.set(name, id);
    }
    team = await emptyTeam(server);
  });
  after(() => server.close());

  const totals = (division) =>
    team.owner.getCountTotals({ teamId: team.teamId, constituencyId: ids.get(division) });

  test('late counts, lost replies, corrections and disputes still come to the known totals', async () => {
    const { teamId } = team;
    const countOf = (station, slip = 0) => ({
      id: randomUUID(),
      teamId,
      stationId: ids.get(station.code),
      votes: Object.fromEntries(
        station.lines.map(({ name, votes }, index) => [ids.get(name), votes + (index ? 0 : slip)]),
      ),
      spoiltBallots: station.spoiltBallots,
      writtenAt: new Date().toISOString(),
    });
    const lead = await team.join();
    const phones = await forEvery(stations, async (station, index) => {
      const member = await team.join({ under: lead });
      await lead.postMember({ teamId, memberId: member.memberId, stationId: ids.get(station.code) });
      const [slipped, right] = [countOf(station, 90), countOf(station)];
      const written = index % 7 ? [right] : [slipped, right];
      // A reply that is lost makes the phone send again, and a late copy of a slip follows its correction.
      return {
        member,
        right,
        isOffline: index % 3 === 0,
        queue: index % 5 ? written : [...written, right, written[0]],
      };
    });
    const doubted = stations.map((_, index) => index).filter((index) => index % 20 === 1);
    for (const index of doubted) phones[index - 1].queue.push(countOf(stations[index], 11));
    const send = (some) =>
      forEvery(some, async ({ member, queue }) => {
        for (const count of queue) await member.sendCount(count);
      });

    await send(phones.filter(({ isOffline }) => !isOffline));
    assert.ok((await totals()).stationsCounted < 220);
    await send(phones.filter(({ isOffline }) => isOffline));
    const { stationsCounted, stationsDisputed } = await totals();
    assert.deepEqual([stationsCounted, stationsDisputed], [305, 17]);
    await forEvery(doubted, (index) =>
      lead.decideCount({ countId: phones[index].right.id, action: 'accept', reason: 'It matches the photo' }),
    );

    const whole = await totals();
    assert.deepEqual([whole.stationsCounted, whole.totalVotes, whole.spoiltBallots], [322, 298_809, 14_513]);
    assert.equal(whole.results.find(({ name }) => name === 'ALP').share.toFixed(4), '0.3397');
    assert.deepEqual((await lead.getCountTotals({ teamId })).results, whole.results);
    const bass = await totals('Bass');
    assert.deepEqual(
      [bass.stationsCounted, bass.results[0].votes, bass.results[1].votes],
      [61, 25_401, 20_882],
    );
    for (const [name, own] of groupBy(lines, 'name'))
      assert.equal(
        (await totals(own[0].constituency)).results.find((result) => result.name === name).votes,
        votesIn(own),
      );
  });

  test('with three official stations altered, exactly those three are listed, largest first', async () => {
    const altered = [
      [stations[200], 150],
      [stations[7], 40],
      [stations[310], 1],
    ];
    const added = new Map(altered.map(([station, votes]) => [station.lines[1], votes]));
    await load(
      'stationResults',
      lines.map((line) => ({ ...line, votes: line.votes + (added.get(line) ?? 0) })),
    );
    const { items, stationsCompared } = await team.owner.listCountDifferences({ teamId: team.teamId });
    assert.equal(stationsCompared, 322);
    assert.deepEqual(
      items.map(({ stationId, size }) => [stationId, size]),
      altered.map(([{ code }, votes]) => [ids.get(code), votes]),
    );
  });

  test("about 93 in 100 samples of 60 stations have ALP's true share inside their margin", async (t) => {
    const byCode = groupBy(stations, 'code');
    const estimateAt = (codes) =>
      estimateShare(
        codes.map((code) => laborAt(byCode.get(code)[0])),
        stations.length,
      );
    const truth = estimateAt([...byCode.keys()]).share;
    const estimates = Array.from({ length: 2000 }, (_, seed) =>
      estimateAt(sampleOf(byCode.keys(), 60, seed)),
    );
    const inside = estimates.filter(({ share, margin }) => Math.abs(share - truth) <= margin).length;
    t.diagnostic(`${inside} of 2,000`);
    assert.ok(inside >= 1820 && inside <= 1900, `${inside} of 2,000`);

    const { teamId, owner } = team;
    await owner.drawSample({ teamId, electionId: election.id, size: 60 });
    const drawn = (await owner.getBoard({ teamId, sampled: true, limit: 100 })).items.map(({ code }) => code);
    const { estimate } = (await totals()).results.find(({ name }) => name === 'ALP');
    assert.equal(estimate.margin.toFixed(8), estimateAt(drawn).margin.toFixed(8));
  });
});

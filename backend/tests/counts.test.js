import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { checkSheet } from '@election-platform/contract/count-rules';
import { refused } from './support/client.js';
import { PASSWORD, samplePhoto } from './support/fixtures.js';
import { pollingDay } from './support/polling.js';
import { startTestServer } from './support/server.js';
import { emptyTeam } from './support/teams.js';

const server = await startTestServer();
after(() => server.close());

const REASON = { reason: 'It matches the photo' };
const decide = (lead, { id }, action, rest = REASON) => lead.decideCount({ countId: id, action, ...rest });
const photoBy = async (sender) =>
  (await sender.uploadMedia({ purpose: 'report', file: await samplePhoto() })).url;

test('a count sent five times at once is counted once, and a correction is a new version', async () => {
  const { worker, lead, mill, at, count, totals } = await pollingDay(server);
  const socket = await server.socket(lead);
  const id = randomUUID();
  await Promise.all(Array.from({ length: 5 }, () => count(worker, mill, [120, 80], { id })));
  await socket.next('posting.changed');
  socket.close();
  assert.deepEqual(await totals(), [120, 80]);

  await count(worker, mill, [102, 80]);
  await count(worker, mill, [120, 80], { id });
  assert.deepEqual(await totals(), [102, 80]);
  assert.deepEqual(await totals(lead), [102, 80]);
  const { counts } = await lead.getStationWork(at(mill));
  assert.deepEqual(
    counts.map(({ version, standing }) => `${version} ${standing}`),
    ['1 replaced', '2 received'],
  );
});

test('a sheet that does not add up is kept, and enters the totals when a lead accepts it', async () => {
  const { worker, lead, mill, count, totals, stateOf } = await pollingDay(server);
  for (const [figures, rest] of [
    [[120], {}],
    [[400, 101], {}],
    [[120, 80], { spoiltBallots: 3, ballotsCast: 210 }],
  ]) {
    const sent = await count(worker, mill, figures, rest);
    assert.equal(sent.standing, 'questioned');
    assert.deepEqual([await totals(), await stateOf(mill)], [[0, 0], 'problem']);
    await refused(decide(worker, sent, 'accept'), 'not_above_senders');
    await decide(lead, sent, 'accept', {});
    assert.deepEqual([await totals(), await stateOf(mill)], [[figures[0], figures[1] ?? 0], 'counted']);
  }
});

test('a very high turnout or share is flagged and still counted, and several seats allow several marks', async () => {
  const { worker, mill, count, totals } = await pollingDay(server);
  const { checks } = await count(worker, mill, [490, 2]);
  assert.deepEqual([checks.turnout, checks.landslide, await totals()], ['flagged', 'flagged', [490, 2]]);
  const sum = (votes) => checkSheet({ votes, spoiltBallots: 0, ballotsCast: 100 }, { seats: 2 }).sum;
  assert.deepEqual(
    [
      [90, 60, 40],
      [90, 60, 51],
      [101, 5, 5],
      [30, 30, 30],
    ].map(sum),
    ['passed', 'failed', 'failed', 'failed'],
  );
});

test('two who agree confirm each other; two who differ wait for someone above both to choose', async () => {
  const { owner, worker, lead, join, mill, at, race, count, totals, stateOf } = await pollingDay(server);
  const other = await join({ name: 'Other Branch' });
  const first = await count(worker, mill, [120, 80]);
  await count(other, mill, [120, 80], { spoiltBallots: 2 });
  assert.deepEqual(await totals(), [120, 80]);

  const { version } = await owner.getStationWork(at(mill));
  await count(other, mill, [20, 180]);
  assert.deepEqual([await totals(), await stateOf(mill)], [[0, 0], 'disputed']);
  assert.equal((await owner.getCountTotals(race)).stationsDisputed, 1);
  assert.equal((await owner.listNotifications()).items[0].kind, 'posting.attention');
  assert.doesNotMatch(JSON.stringify(await lead.getStationWork(at(mill))), /Other Branch/);
  for (const action of ['accept', 'setAside'])
    await refused(decide(lead, first, action), 'not_above_senders');
  await refused(decide(owner, first, 'accept', {}), 'decision_needs_reason');
  await refused(decide(owner, first, 'accept', { ...REASON, version }), 'stale_form');
  await decide(owner, first, 'accept');
  assert.deepEqual(await totals(), [120, 80]);

  await count(other, mill, [20, 180]);
  assert.deepEqual(await totals(), [120, 80], 'repeating the figures undoes no choice');
  await count(worker, mill, [121, 80]);
  assert.equal(await stateOf(mill), 'disputed', 'the chosen figures were taken back');
  await count(other, mill, [121, 80]);
  assert.deepEqual(await totals(), [121, 80]);
});

test('booths add up to their station, and never count beside a sheet for the whole of it', async () => {
  const { owner, worker, lead, hall, race, count, totals, stateOf } = await pollingDay(server);
  await count(worker, hall, [10, 20], { booth: 1 });
  const { stationsCounted, stationsPartial } = await owner.getCountTotals(race);
  assert.deepEqual([stationsCounted, stationsPartial, await totals()], [0, 1, [10, 20]]);
  const second = await count(worker, hall, [5, 5], { booth: 2 });
  await count(worker, hall, [15, 25]);
  assert.deepEqual([await totals(), await stateOf(hall)], [[15, 25], 'counted']);
  await count(worker, hall, [51, 25]);
  assert.equal(await stateOf(hall), 'disputed');
  await decide(lead, second, 'accept');
  assert.deepEqual(await totals(), [15, 25]);
});

test("a count taken down by a lead is marked, and the phone's own neither doubles nor overwrites it", async () => {
  const { worker, lead, mill, at, count, totals, stateOf } = await pollingDay(server);
  await count(lead, mill, [120, 80], { memberId: worker.memberId });
  const [entered] = (await lead.getStationWork(at(mill))).counts;
  assert.deepEqual([entered.senderName, entered.enteredByName], ['Wale Worker', 'Lena Lead']);
  await count(worker, mill, [120, 80]);
  assert.deepEqual(await totals(), [120, 80]);
  await count(worker, mill, [12, 80]);
  assert.equal(await stateOf(mill), 'disputed');
  await refused(count(worker, mill, [1, 1], { memberId: lead.memberId }), 'outside_branch');
});

test('a member sees why their count is questioned, and answers with a new one', async () => {
  const { worker, lead, mill, count, totals } = await pollingDay(server);
  await decide(lead, await count(worker, mill, [120, 30]), 'question', { reason: 'Is that 80?' });
  const [{ standing, note }] = (await worker.listDuties()).items[0].progress[0].counts;
  assert.deepEqual([standing, note, await totals()], ['questioned', 'Is that 80?', [0, 0]]);
  await count(worker, mill, [120, 80]);
  assert.deepEqual(await totals(), [120, 80]);
});

test("totals keep to a lead's branch and to the team, and add up by party across constituencies", async () => {
  const { teamId, owner, worker, lead, join, election, mill, ferry, at, race, count, totals } =
    await pollingDay(server);
  const other = await join();
  await Promise.all([count(worker, mill, [120, 80]), count(other, ferry, [10, 30])]);
  assert.deepEqual(
    [await totals(), await totals(lead)],
    [
      [130, 110],
      [120, 80],
    ],
  );
  assert.deepEqual(await totals(owner, { branchOf: other.memberId }), [10, 30]);
  await refused(lead.getStationWork(at(ferry)), 'outside_branch');
  const rival = await emptyTeam(server);
  assert.deepEqual(await totals(rival.owner, { teamId: rival.teamId }), [0, 0]);
  assert.equal((await server.visitor.getResults({ constituencyId: race.constituencyId })).totalVotes, 0);

  const [[chapel], { results }] = [await election.stations('Eastmoor'), await election.race('Eastmoor')];
  await refused(count(other, chapel, [1, 1]), 'not_on_station_ballot');
  await other.sendCount({ ...at(chapel), votes: { [results[0].id]: 7 } });
  const whole = await owner.getCountTotals({ teamId });
  assert.deepEqual(
    whole.results.map(({ name, votes }) => `${name} ${votes}`),
    ['Joss Party 137', 'Pell Party 110'],
  );
});

test('a station that the authority withdraws leaves the totals', async () => {
  const { admin, worker, mill, ferry, count, totals } = await pollingDay(server);
  await Promise.all([count(worker, mill, [120, 80]), count(worker, ferry, [10, 30])]);
  await admin.deleteStation({ stationId: ferry.id });
  assert.deepEqual(await totals(), [120, 80]);
});

test('a count and its photo stay with the branch when the sender deletes their account', async () => {
  const { teamId, owner, worker, lead, join, mill, at, count, totals } = await pollingDay(server);
  const colleague = await join({ under: lead });
  const url = await photoBy(worker);
  const { id: countId } = await count(worker, mill, [120, 80]);
  for (let tries = 0; tries < 2; tries++) await worker.addCountPhotos({ countId, photoUrls: [url] });
  await worker.deleteMe({ password: PASSWORD });
  await server.runJobs();

  const [{ senderName, photos }] = (await lead.getStationWork(at(mill))).counts;
  assert.deepEqual([senderName, photos.length, await totals(lead)], [null, 1, [120, 80]]);
  const photo = { mediaId: url.slice(-36) };
  const { body, headers } = await lead.attempt('getMedia', photo);
  assert.equal(createHash('sha256').update(body).digest('hex'), photos[0].sha256);
  assert.equal(headers.get('cache-control'), 'no-store');
  await colleague.reportArrival(at(mill));
  await refused(colleague.getStationWork(at(mill)), 'leads_only');
  for (const outsider of [colleague, server.visitor]) await refused(outsider.getMedia(photo), 'not_found');

  await owner.deleteTeam({ teamId });
  server.clock.advance(11 * 60_000);
  await server.runJobs();
  for (const [table, id] of [
    ['counts', countId],
    ['media', photo.mediaId],
  ])
    assert.deepEqual(
      await server.ctx.db.read.selectFrom(table).select('id').where('id', '=', id).execute(),
      [],
    );
});

test('a count stays in its branch’s totals as its sender moves and leaves, and then their lead does', async () => {
  const { owner, lead, worker, teamId, join, mill, count, totals } = await pollingDay(server);
  const head = await join();
  const deputy = await join({ under: head });
  await Promise.all([join({ under: head }), join({ under: lead })]);
  await count(worker, mill, [120, 80]);
  await owner.updateMember({ teamId, memberId: worker.memberId, parentMemberId: deputy.memberId });
  for (const { memberId } of [worker, deputy]) {
    await owner.removeMember({ teamId, memberId });
    assert.deepEqual(
      { head: await totals(head), former: await totals(lead) },
      { head: [120, 80], former: [0, 0] },
    );
  }
});

test('differences stand beside no winning margin where the winner did not have the most votes', async () => {
  const { election, owner, worker, mill, race, count } = await pollingDay(server);
  await count(worker, mill, [120, 80]);
  await election.load('stationResults', 'constituency,station,name,votes\nW,S1,Amara Joss,100');
  await election.load(
    'results',
    'constituency,name,votes,isWinner\nW,Amara Joss,300,yes\nW,Zofia Pell,310,no',
  );
  assert.equal((await owner.listCountDifferences(race)).races[0].winningMargin, null);
});

test('differences from the official figures come largest first, each with a page of evidence', async () => {
  const { admin, owner, worker, mill, hall, ferry, at, race, count, votesOf } = await pollingDay(server);
  await count(worker, mill, [12, 80]);
  const { photos } = await count(worker, mill, [120, 80], { photoUrls: [await photoBy(worker)] });
  await Promise.all([count(worker, hall, [300, 200]), count(worker, ferry, [10, 30])]);
  for (const [station, figures] of [
    [mill, [70, 130]],
    [hall, [300, 203]],
    [ferry, [10, 30]],
  ])
    await admin.saveStationResults({ stationId: station.id, votes: votesOf(figures), spoiltBallots: 1 });

  const { items, races, stationsCompared } = await owner.listCountDifferences(race);
  assert.deepEqual(
    items.map(({ stationName, size }) => `${stationName} ${size}`),
    ['Mill School 100', 'Town Hall 3'],
  );
  assert.deepEqual([stationsCompared, races[0].size, races[0].winningMargin], [3, 103, 17]);
  const page = String(await owner.getCountEvidence(at(mill)));
  for (const part of [
    'Version 1 from Wale',
    'Version 2 from Wale',
    '+50',
    photos[0].sha256,
    'data:image/jpeg;base64,/9j/',
  ])
    assert.ok(page.includes(part), part);

  const table = async (name) => String(await owner.exportPolling({ ...race, table: name }));
  assert.match(await table('differences'), /Westfield,S1,Mill School,Amara Joss,120,70,-50/);
  assert.match(await table('counts'), /Mill School,Wale Worker,.*,1,Replaced,,Amara Joss,12,/);
  assert.match(await table('totals'), /Unofficial votes[^]*Amara Joss,Joss Party,430,/);
});

test('a station with two races is counted once both are in, and their votes never mix', async () => {
  const { teamId, owner, worker, election, mill, at, count, totals, stateOf } = await pollingDay(server);
  await election.load('constituencies', 'code,name,office\nW,Westfield,Mayor');
  await election.load('results', 'constituency,office,name\nW,Mayor,Uma Soren');
  const [, mayor] = (await worker.listDuties()).items[0].ballots;
  await worker.sendCount({ ...at(mill), votes: { [mayor.candidates[0].id]: 150 } });
  assert.equal(await stateOf(mill), 'arrived');
  await count(worker, mill, [120, 80]);
  assert.deepEqual([await stateOf(mill), await totals()], ['counted', [120, 80]]);
  assert.equal((await owner.getCountTotals({ teamId, constituencyId: mayor.id })).totalVotes, 150);
});

test('inviting somebody gives a member no sight of a colleague’s figures, and no way to confirm their own', async () => {
  const { teamId, admin, owner, worker, join, mill, at, race, count, totals, votesOf } =
    await pollingDay(server);
  const url = await photoBy(worker);
  await count(worker, mill, [317, 80], { photoUrls: [url] });
  await admin.saveStationResults({ stationId: mill.id, votes: votesOf([90, 110]) });
  const other = await join();
  const seat = await other.addMember({ teamId, name: 'Anyone', email: 'anyone@example.org', areaName: '' });
  await other.reportArrival(at(mill));

  const { counts, races } = await other.getStationWork(at(mill));
  assert.deepEqual(
    [counts[0].isOutside, counts[0].votes, counts[0].photos, races[0].figures],
    [true, {}, [], null],
  );
  assert.deepEqual([await totals(other), (await other.listCountDifferences(race)).items], [[0, 0], []]);
  await refused(other.getMedia({ mediaId: url.slice(-36) }), 'not_found');
  for (const [call, input] of [
    ['exportPolling', { ...race, table: 'counts' }],
    ['getCountEvidence', at(mill)],
  ]) {
    const shows = async (reader) => /[,>]317[,<]/.test((await reader.attempt(call, input)).body);
    assert.deepEqual([await shows(owner), await shows(other)], [true, false], call);
  }
  assert.deepEqual(await totals(owner, { branchOf: other.memberId }), [317, 80]);

  const confirmed = async () => (await owner.getStationWork(at(mill))).counts.at(-1).isConfirmed;
  for (const memberId of [undefined, seat.id]) await count(other, mill, [1, 2], { memberId });
  assert.equal(await confirmed(), false);
  await count(other, mill, [317, 80]);
  assert.equal(await confirmed(), true);
});

test('where two branches share a station’s booths, each lead adds up their own', async () => {
  const { worker, lead, join, hall, count, totals } = await pollingDay(server);
  await count(worker, hall, [10, 20], { booth: 1 });
  await count(await join(), hall, [5, 5], { booth: 2 });
  assert.deepEqual(await totals(), [15, 25]);
  assert.deepEqual(await totals(lead), [10, 20]);
});

test('the totals of a branch of over a thousand stations follow each count and each move', async () => {
  const { teamId, owner, worker, lead, election, mill, count, totals } = await pollingDay(server, {
    moreStations: 1100,
  });
  const rows = Array.from({ length: 1100 }, (_, n) => `Agent ${n},a${n}@example.org,Lena Lead,X${n}`);
  await owner.importMembers({ teamId, file: ['Name,Contact,Team lead,Station', ...rows].join('\n') });
  const unposted = (await election.stations('Westfield'))[0];
  assert.deepEqual(await totals(lead), [0, 0]);
  await count(worker, mill, [120, 80]);
  assert.deepEqual(await totals(lead), [120, 80]);
  await count(lead, unposted, [1, 2]);
  assert.deepEqual(await totals(lead), [121, 82]);
  await owner.updateMember({ teamId, memberId: worker.memberId, parentMemberId: null });
  assert.deepEqual(await totals(lead), [1, 2]);
});

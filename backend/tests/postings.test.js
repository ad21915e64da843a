import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sampleOf } from '../src/services/polling/samples.js';
import { refused } from './support/client.js';
import { pollingDay } from './support/polling.js';
import { startTestServer } from './support/server.js';
import { emptyTeam } from './support/teams.js';

const server = await startTestServer();
after(() => server.close());

const namesOf = ({ items }) => items.map(({ name }) => name);

test('an observer body, a survey organisation and a news channel can each own a team', async () => {
  for (const role of ['observer', 'organisation', 'news']) {
    const { owner, teamId } = await emptyTeam(server, await server.person({ roles: [role] }));
    assert.equal((await owner.getTeam({ teamId })).role, 'owner');
  }
});

test('empty stations are listed largest first, until somebody is posted to them', async () => {
  const { teamId, owner, lead, worker, invite, deployment, mill, hall, at, stateOf } =
    await pollingDay(server);
  const empty = (reader, rest) => reader.getBoard({ teamId, state: 'empty', ...rest });
  assert.deepEqual(namesOf(await empty(lead)), ['Town Hall', 'Ferry Shed']);
  await owner.saveDeployment(deployment);
  const { nextCursor: cursor } = await empty(owner, { limit: 1 });
  const { memberId } = await invite();
  await refused(lead.postMember({ ...at(hall), memberId }), 'outside_branch');
  await Promise.all([1, 2].map(() => owner.postMember({ ...at(hall), memberId })));
  assert.deepEqual(namesOf(await empty(owner, { cursor })), ['Ferry Shed', 'Moor Chapel']);
  assert.equal((await owner.getStationWork(at(hall))).people.length, 1);

  await owner.removeMember({ teamId, memberId });
  await lead.withdrawPosting({ ...at(mill), memberId: worker.memberId });
  assert.deepEqual([await stateOf(hall), await stateOf(mill)], ['empty', 'empty']);
});

test("a member's phone gets the ballot, the forms and the neighbouring stations", async () => {
  const { teamId, owner, worker, mill } = await pollingDay(server);
  await Promise.all([1, 2].map(() => owner.addStarterChecklists({ teamId })));
  const [duty] = (await worker.listDuties()).items;
  assert.deepEqual(duty.postedIds, [mill.id]);
  assert.deepEqual(namesOf({ items: duty.stations }), ['Mill School', 'Town Hall', 'Ferry Shed']);
  assert.deepEqual(namesOf({ items: duty.ballots[0].candidates }), ['Amara Joss', 'Zofia Pell']);
  assert.deepEqual(
    duty.checklists.map(({ stage }) => stage),
    ['opening', 'voting', 'closing'],
  );
  await server.runJobs();
  assert.equal((await worker.listNotifications()).items[0].kind, 'posting.updated');
});

test('an arrival keeps both times and a distance, and the board shows who ended up elsewhere', async () => {
  const { teamId, owner, lead, worker, hall, at } = await pollingDay(server);
  const writtenAt = new Date(Date.now() - 3_600_000).toISOString();
  await worker.reportArrival({ ...at(hall), writtenAt });
  await worker.reportArrival({ ...at(hall), lat: 10.511, lng: 10.52 });
  const [there, posted] = (await lead.getBoard({ teamId })).items;
  const [{ arrivedAt, arrivalReceivedAt, metres, isPosted }] = there.people;
  assert.deepEqual([there.state, arrivedAt, metres, isPosted], ['arrived', writtenAt, 111, false]);
  assert.ok(arrivalReceivedAt > writtenAt);
  assert.deepEqual([posted.state, posted.people[0].elsewhereName], ['awaited', 'Town Hall']);

  for (const [by, name] of [
    ['constituency', 'Westfield'],
    ['area', 'North ward'],
    ['branch', 'Lena Lead'],
  ]) {
    const [group] = (await owner.listBoardGroups({ teamId, by })).items;
    assert.deepEqual([group.name, group.tally.arrived, group.tally.awaited], [name, 1, 1]);
  }
  assert.deepEqual(
    (await owner.getBoardPins({ teamId })).pins.map(({ state }) => state),
    ['arrived', 'awaited', 'empty'],
  );
  assert.match(
    String(await lead.exportPolling({ teamId, table: 'people' })),
    /Town Hall,Wale Worker,.*,111,/,
  );
  assert.match(
    String(await owner.exportPolling({ teamId, table: 'stations' })),
    /Ferry Shed,.*,Nobody posted/,
  );
});

test('a reminder reaches the people at a station once in ten minutes', async () => {
  const { lead, mill, at } = await pollingDay(server);
  const replies = await Promise.all([1, 2].map(() => lead.remindStation(at(mill))));
  assert.deepEqual(replies.map(({ reminded }) => reminded).sort(), [0, 1]);
});

test('a task and a report name a station, and its emergency is a problem until someone takes it', async () => {
  const { lead, worker, mill, hall, at, stateOf } = await pollingDay(server);
  await lead.assignTasks({ ...at(mill), title: 'Bring a torch', assigneeIds: [worker.memberId] });
  assert.equal((await worker.listTasks()).items[0].stationName, 'Mill School');
  const { id: reportId } = await worker.createReport({ ...at(mill), type: 'emergency', text: 'A fight' });
  assert.equal((await lead.listTeamReports(at(mill))).items[0].stationName, 'Mill School');
  assert.deepEqual((await lead.listTeamReports(at(hall))).items, []);
  assert.equal(await stateOf(mill), 'problem');
  await lead.takeEmergency({ reportId });
  assert.equal(await stateOf(mill), 'awaited');
});

test('a problem in a checklist reaches the lead, even from an edition that has since changed', async () => {
  const { teamId, owner, lead, worker, mill, at, stateOf } = await pollingDay(server);
  await owner.addStarterChecklists({ teamId });
  const [{ id: checklistId, ...opening }] = (await owner.listChecklists({ teamId })).items;
  const edit = { teamId, checklistId, ...opening, questions: opening.questions.slice(0, 3) };
  await owner.updateChecklist(edit);
  await refused(owner.updateChecklist(edit), 'stale_form');

  const answer = (answers) => worker.answerChecklist({ ...at(mill), checklistId, edition: 1, answers });
  await refused(answer({ opened: '25:00' }), 'invalid_input');
  await answer({ opened: '٧٣٠', admitted: 'yes', sealed: 'no' });
  assert.equal(await stateOf(mill), 'problem');
  assert.equal((await lead.listNotifications()).items[0].kind, 'posting.attention');
  await lead.settleProblem(at(mill));
  await answer({ opened: '7.30', admitted: 'yes', materials: 'yes', sealed: 'no' });
  assert.equal(await stateOf(mill), 'arrived');

  const { replyCount, questions } = await lead.getChecklistFigures({ teamId, checklistId });
  assert.equal(replyCount, 1);
  assert.deepEqual(questions[0].counts, [{ option: '07:30–07:34', count: 1 }]);
  assert.deepEqual(
    questions[1].counts.map(({ count }) => count),
    [1, 0],
  );
  assert.match(String(await lead.exportPolling({ teamId, table: 'answers' })), /then sealed\?",no,yes/);
});

test("a morning's turnout that arrives late does not replace the afternoon's", async () => {
  const { teamId, owner, lead, worker, mill, at } = await pollingDay(server);
  await lead.reportTurnout({ ...at(mill), voters: 250 });
  await worker.reportTurnout({
    ...at(mill),
    voters: 40,
    writtenAt: new Date(Date.now() - 3_600_000).toISOString(),
  });
  assert.deepEqual((await owner.getChecklistFigures({ teamId })).turnout, {
    stations: 1,
    voters: 250,
    share: 0.5,
  });
  assert.match(String(await owner.exportPolling({ teamId, table: 'turnout' })), /,250,500[^]*,40,500/);
});

test('a rehearsal shows who completed it, never touches the real day, and clears with one action', async () => {
  const { owner, lead, worker, deployment, mill, hall, at, count, totals, stateOf } =
    await pollingDay(server);
  await owner.postMember({ ...at(hall), memberId: lead.memberId });
  const { rehearsalId } = await owner.startRehearsal(deployment);
  await lead.reportArrival({ ...at(hall), rehearsalId });
  const { id } = await count(worker, mill, [5, 6], { rehearsalId });
  await count(lead, hall, [300, 200]);
  assert.deepEqual(
    [await totals(owner, { rehearsal: true }), await totals(), await stateOf(mill)],
    [[5, 6], [300, 200], 'awaited'],
  );
  const { items, completedCount, postedCount } = await owner.listRehearsers(deployment);
  assert.deepEqual(
    [items.map(({ stage }) => stage), completedCount, postedCount],
    [['started', 'completed'], 1, 2],
  );
  assert.deepEqual(namesOf(await owner.listRehearsers({ ...deployment, completed: false })), ['Lena Lead']);

  await owner.clearRehearsal(deployment);
  await server.runJobs();
  assert.deepEqual(
    await server.ctx.db.read.selectFrom('counts').select('id').where('id', '=', id).execute(),
    [],
  );
  await owner.startRehearsal(deployment);
  await refused(count(worker, mill, [7, 8], { rehearsalId }), 'rehearsal_over');
  assert.deepEqual(
    [await totals(owner, { rehearsal: true }), await totals()],
    [
      [0, 0],
      [300, 200],
    ],
  );
});

test('a sample can be drawn again from its seed, and cannot be replaced once counts arrive', async () => {
  const { teamId, owner, worker, deployment, mill, hall, ferry, race, count } = await pollingDay(server);
  await refused(owner.drawSample({ ...deployment, size: 4 }), 'sample_too_large');
  await owner.drawSample({ ...deployment, size: 2 });
  const { seed } = (await owner.listDeployments({ teamId })).items[0].sample;
  const { items } = await owner.getBoard({ teamId, sampled: true });
  assert.deepEqual(items.map(({ id }) => id).sort(), sampleOf([mill.id, hall.id, ferry.id], 2, seed).sort());

  await count(worker, items[0], [30, 70]);
  const { sample, results } = await owner.getCountTotals(race);
  assert.deepEqual(
    [sample, results[0].estimate],
    [
      { size: 2, counted: 1 },
      { share: 0.7, margin: null },
    ],
  );
  await refused(owner.drawSample({ ...deployment, size: 2 }), 'sample_in_use');
  await refused(owner.deleteDeployment(deployment), 'deployment_in_use');
});

test('a branch’s and an area’s stations follow postings, strays, new areas and removals', async () => {
  const { teamId, owner, lead, worker, hall, ferry, at } = await pollingDay(server);
  const { memberId } = worker;
  const boards = async () =>
    [
      await owner.getBoard({ teamId, branchOf: lead.memberId }),
      await owner.getBoard({ teamId, area: 'Docks' }),
    ].map((board) => namesOf(board).join(', '));
  const steps = [
    [() => {}, 'Mill School', ''],
    [() => lead.postMember({ ...at(hall), memberId }), 'Town Hall, Mill School', ''],
    [() => lead.withdrawPosting({ ...at(hall), memberId }), 'Mill School', ''],
    [() => owner.updateMember({ teamId, memberId, areaName: 'Docks' }), 'Mill School', 'Mill School'],
    [() => worker.reportArrival(at(ferry)), 'Mill School, Ferry Shed', 'Mill School, Ferry Shed'],
    [() => owner.removeMember({ teamId, memberId }), 'Ferry Shed', ''],
  ];
  for (const [change, ...expected] of steps) {
    await change();
    assert.deepEqual(await boards(), expected);
  }
});

test('whoever fills a station is offered the members who have none yet', async () => {
  const { teamId, owner, hall } = await pollingDay(server);
  assert.deepEqual(namesOf(await owner.listMembers({ teamId, freeFor: hall.id })), ['Lena Lead']);
});

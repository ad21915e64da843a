import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { electionOffice, problemsByRow } from './support/imports.js';
import { byStation, MOST_VOTES, racesOf, table, votesOf, winnersIn } from './support/races.js';

const office = electionOffice();
const { twoSeats, readyToCount, candidaciesIn, openBallot, editBallot } = racesOf(office);
const PROVISIONAL = { stage: 'provisional' };
const FIRST = byStation('A,1,Ann,30', 'A,1,Bo,10', 'A,1,Informal,2');

test('provisional figures have a leader but no winner, turnout or change, and move on without a reason', async () => {
  const last = await twoSeats({ date: '2016-05-01' });
  await last.load('results', table('A,Ann,Red,10', 'A,Bo,Blue,90'), MOST_VOTES);
  const election = await twoSeats({ sameAreasAs: last.id });
  await election.load('results', table('A,Ann,Red,30', 'A,Bo,Blue,10'), { ...PROVISIONAL, ...MOST_VOTES });
  await election.load('results', table('A,Ann,Red,60', 'A,Bo,Blue,70'), {
    ...PROVISIONAL,
    set: { stationsCounted: 2 },
  });
  await editBallot(election, 'Alder', { Ann: { votes: 80 } });

  const race = await election.race('Alder');
  const { name, rank, change, isWinner } = race.results[0];
  assert.deepEqual(
    [race.stage, race.stationsCounted, race.turnout, race.majority, race.corrections],
    ['provisional', 2, null, null, []],
  );
  assert.deepEqual([name, rank, change, isWinner], ['Ann', 1, null, false]);
  assert.deepEqual(await candidaciesIn(election, 'Alder'), { Bo: 1 });
  const { turnout, provisionalCount, declaredCount } = await election.summary();
  assert.deepEqual([turnout, provisionalCount, declaredCount], [null, 1, 0]);
  const steps = await office.server.visitor.listCountSteps({ constituencyId: race.constituency.id });
  assert.deepEqual(
    steps.items.map(({ votes }) => votes[race.results[0].id]),
    [80, 60, 30],
  );
  await refused(
    editBallot(election, 'Alder', { Ann: { isWinner: true } }, PROVISIONAL),
    'impossible_figures',
  );
});

test('stations add up to their race, and the final figures show the votes cast elsewhere', async () => {
  const election = await readyToCount();
  await election.load('stationResults', FIRST);
  const second = byStation('A,2,Bo,45', 'B,1,Cy,7', 'A,1,Ann,31', 'A,2,Ann,20', 'A,3,Ann,');
  await election.load('stationResults', second);
  assert.deepEqual((await election.load('stationResults', second)).changes, {
    added: 0,
    updated: 0,
    unchanged: 4,
    corrected: 0,
  });

  const counting = await election.race('Alder');
  assert.deepEqual(
    [counting.stage, counting.stationsCounted, votesOf(counting)],
    ['provisional', 2, { Bo: 55, Ann: 51 }],
  );
  const [chapel, , school] = await election.stations('Alder');
  const own = await office.server.visitor.getStationResults({ stationId: chapel.id });
  assert.deepEqual([votesOf(own), own.spoiltBallots], [{ Ann: 31, Bo: 10 }, 2]);
  assert.deepEqual((await office.server.visitor.getStationResults({ stationId: school.id })).results, []);

  await election.load('results', table('A,Ann,Red,71', 'A,Bo,Blue,60'), MOST_VOTES);
  const final = await election.race('Alder');
  assert.deepEqual(
    [final.stage, final.corrections, final.atStations, await winnersIn(election, 'Alder')],
    ['final', [], { stations: 2, votes: 106, spoiltBallots: 2, votesElsewhere: 25 }, ['Ann']],
  );
});

test('a count under way is never declared by a list of candidates or half a final file', async () => {
  const election = await readyToCount();
  await election.load('stationResults', FIRST);
  await election.load('results', table('A,Ann,Red,', 'A,Bo,Blue,'), MOST_VOTES);
  assert.match(
    problemsByRow(await election.attempt('results', table('A,Bo,Blue,20'), MOST_VOTES))[2],
    /none for: Ann/,
  );
  assert.deepEqual(
    [(await election.race('Alder')).stage, await winnersIn(election, 'Alder')],
    ['provisional', []],
  );
});

test('a late provisional file leaves a final race alone, and a changed station there is a correction', async () => {
  const election = await readyToCount();
  await election.load('stationResults', FIRST);
  await election.load('results', table('A,Ann,Red,90', 'A,Bo,Blue,60'), MOST_VOTES);
  const late = await election.load('results', table('A,Ann,Red,5', 'B,Cy,Red,5'), PROVISIONAL);
  assert.match(late.warnings.join(), /are final.*Alder/);
  await election.load('stationResults', byStation('A,2,Ann,20'));
  await refused(election.load('stationResults', byStation('A,1,Ann,29')), 'correction_needs_reason');
  await election.load('stationResults', byStation('A,1,Ann,29'), { reason: 'Misread' });

  const race = await election.race('Alder');
  assert.deepEqual(
    [votesOf(race), race.corrections.map(({ changes }) => changes)],
    [{ Ann: 90, Bo: 60 }, [[{ name: 'Ann', station: 'Chapel', field: 'votes', before: 30, after: 29 }]]],
  );
});

test('a station file with an unknown name, a repeat, a wrong total or too many votes stores nothing', async () => {
  const election = await readyToCount();
  const file = byStation('A,9,Zed,1', 'A,1,Ann,5', 'A,1,Ann,6', 'A,2,Bo,4', 'A,2,Total,9', 'B,1,Cy,1001');
  const problems = problemsByRow(await election.attempt('stationResults', file));
  assert.match(problems[2], /no polling station “9”.*“Zed” is not on the ballot/);
  assert.match(problems[4], /earlier row/);
  assert.match(problems[6], /total of 9, but the votes add up to 4/);
  assert.match(problems[7], /more than the 1,000 registered voters/);
  assert.equal((await election.summary()).totalVotes, 0);
});

test('a station is entered, changed and cleared by hand, once, and never over a newer entry', async () => {
  const { admin, server } = office;
  const election = await readyToCount();
  const [{ id: stationId }] = await election.stations('Alder');
  const [ann, bo] = (await election.race('Alder')).results.map(({ id }) => id);
  const { version } = await server.visitor.getStationResults({ stationId });
  const entry = { id: randomUUID(), stationId, version, votes: { [ann]: '١٢', [bo]: 8 } };
  await admin.saveStationResults(entry);
  await admin.saveStationResults(entry);
  await refused(admin.saveStationResults({ ...entry, id: randomUUID() }), 'stale_form');
  await refused(admin.saveStationResults({ stationId, votes: { [ann]: 1001 } }), 'impossible_figures');
  await refused(admin.deleteStation({ stationId }), 'station_has_results');
  await election.load('stationResults', byStation('A,1,Bo,9'));
  assert.deepEqual(votesOf(await election.race('Alder')), { Ann: 12, Bo: 9 });

  await admin.saveStationResults({ stationId, votes: {} });
  const race = await election.race('Alder');
  assert.deepEqual([race.stage, race.stationsCounted, votesOf(race)], [null, 0, { Ann: null, Bo: null }]);
});

test('a bar elects a president, a secretary and a committee as one election, for one membership', async () => {
  const bar = await office.election({ level: 'bar' });
  await bar.load(
    'constituencies',
    'code,name,office,seats,registeredVoters\nB,Quay Bar,President,1,100\nB,Quay Bar,Committee,5,100',
  );
  const committee = ['C', 'D', 'E', 'F', 'G', 'H'].map((name, place) => `B,Committee,${name},${60 - place}`);
  const file = [
    'constituency,office,name,votes',
    'B,President,Ann,50',
    'B,President,C,30',
    'B,Secretary,Bo,70',
    'B,Secretary,Jo,9',
    ...committee,
  ].join('\n');
  await bar.load('results', file, MOST_VOTES);
  assert.equal((await bar.load('results', file, MOST_VOTES)).changes.unchanged, 10);

  const president = await bar.race('Quay Bar · President');
  const { items: areas } = await office.server.visitor.listAreas({ q: 'quay' });
  assert.deepEqual(
    [areas.map(({ name }) => name), president.otherRaces.map((race) => race.office)],
    [['Quay Bar'], ['Committee', 'Secretary']],
  );
  assert.deepEqual(await candidaciesIn(bar, 'Quay Bar · President'), {
    Ann: 1,
    Bo: 1,
    C: 1,
    D: 1,
    E: 1,
    F: 1,
    G: 1,
  });
  assert.equal((await bar.race('Quay Bar · Secretary')).turnout, 0.79);
  assert.match(problemsByRow(await bar.attempt('results', table('B,Zed,,1')))[2], /Give the office/);

  await bar.load('stations', 'constituency,code,name\nB,1,Library');
  await bar.load('stationResults', 'constituency,office,station,name,votes\nB,Secretary,1,Bo,70');
  const [{ id: stationId }] = await bar.stations('Quay Bar · President');
  const { otherRaces } = await office.server.visitor.getStationResults({ stationId });
  assert.deepEqual(
    otherRaces.map(({ totalVotes }) => totalVotes),
    [0, 70],
  );

  const treasurer = { electionId: bar.id, code: 'B', name: 'Quay Bar', office: 'Treasurer' };
  assert.equal((await office.admin.addConstituency(treasurer)).areaId, areas[0].id);
  await refused(office.admin.addConstituency(treasurer), 'office_taken');
  await refused(
    office.admin.deleteConstituency({ constituencyId: president.constituency.id, reason: 'Trial' }),
    'first_race_in_use',
  );
});

test('an officer edits only what they were given, is audited, and loses the role with the appointment', async () => {
  const { admin, server } = office;
  const [election, other] = [await readyToCount(), await twoSeats()];
  const [alder, birch] = [await election.constituency('Alder'), await election.constituency('Birch')];
  const officer = await server.person({ name: 'Olu Officer' });
  await admin.appointOfficer({ electionId: election.id, userId: officer.id, constituencyIds: [alder.id] });
  const upload = (electionId, kind, file) =>
    officer.attempt('importFile', { electionId, kind, file, options: {} });

  assert.equal((await upload(election.id, 'stationResults', FIRST)).status, 200);
  assert.match(
    problemsByRow(await upload(election.id, 'results', table('B,Cy,Red,1')))[2],
    /not an officer of/,
  );
  assert.equal((await upload(election.id, 'constituencies', 'code,name\nC,Cedar')).status, 403);
  assert.equal((await upload(other.id, 'results', table('A,Cy,Red,1'))).status, 403);
  await refused(officer.saveBallot({ constituencyId: birch.id, results: [] }), 'not_allowed');
  await refused(
    officer.saveStationResults({ stationId: (await election.stations('Birch'))[0].id, votes: {} }),
    'not_allowed',
  );
  await refused(officer.updateElection({ ...election, electionId: election.id }), 'not_allowed');
  await officer.updateConstituency({ ...alder, constituencyId: alder.id, registeredVoters: 900 });
  const [{ actorName, subjectName }] = (await admin.listAuditEntries()).items;
  assert.deepEqual([actorName, subjectName], ['Olu Officer', 'Alder']);

  await admin.appointOfficer({ electionId: other.id, userId: officer.id });
  await officer.updateElection({ ...other, electionId: other.id, title: 'Renamed' });
  await refused(officer.deleteElection({ electionId: other.id, reason: 'Trial' }), 'not_allowed');
  await admin.deleteElection({ electionId: other.id, reason: 'Trial' });
  await admin.endAppointment({ appointmentId: (await officer.listMyAppointments()).items[0].id });
  assert.deepEqual((await officer.getMe()).roles, ['citizen']);
});

test('a name that leaves the ballot takes its votes out of each station’s total', async () => {
  const election = await readyToCount();
  await election.load('stationResults', byStation('A,1,Ann,30', 'A,1,Bo,20'));
  const { constituencyId, results } = await openBallot(election, 'Alder');
  await office.admin.saveBallot({ constituencyId, results: results.slice(0, 1) });
  assert.equal((await office.admin.listStationFigures({ constituencyId })).items[0].totalVotes, 30);
  await election.load('stationResults', byStation('A,1,Ann,31', 'A,1,Total,31'));
  assert.deepEqual(votesOf(await election.race('Alder')), { Ann: 31 });
});

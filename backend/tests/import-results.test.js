import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { electionOffice, problemsByRow } from './support/imports.js';
import { MOST_VOTES, racesOf, table, winnersIn } from './support/races.js';

const office = electionOffice();
const { twoSeats, candidaciesIn } = racesOf(office);

test('nobody wins unless the file says so or the administrator lets the most votes win', async () => {
  const election = await twoSeats();
  const file = table('A,Ann,Red,100', 'A,Bo,Blue,90');
  assert.deepEqual((await election.load('results', file)).warnings, ['No winner is marked in: Alder.']);
  assert.deepEqual(await winnersIn(election, 'Alder'), []);
  await election.load('results', file, MOST_VOTES);
  assert.deepEqual(
    [await winnersIn(election, 'Alder'), (await election.race('Alder')).corrections],
    [['Ann'], []],
  );
});

test('a correction needs a reason, changes the winner and office, and keeps the old figures', async () => {
  const election = await twoSeats();
  await election.load('results', table('A,Ann,Red,100', 'A,Bo,Blue,90'), MOST_VOTES);
  const recount = table('A,Ann,Red,90', 'A,Bo,Blue,100');
  assert.match(
    problemsByRow(await election.attempt('results', recount, { reason: 'Recount' }))[2],
    /no longer leads/,
  );
  await refused(election.load('results', recount, MOST_VOTES), 'correction_needs_reason');
  assert.equal(
    (await election.load('results', recount, { ...MOST_VOTES, dryRun: true })).changes.corrected,
    1,
  );

  await election.load('results', recount, { ...MOST_VOTES, reason: 'Recount' });
  const [{ reason, changes }] = (await election.race('Alder')).corrections;
  assert.deepEqual(
    [reason, changes[0]],
    ['Recount', { name: 'Ann', field: 'votes', before: 100, after: 90 }],
  );
  assert.deepEqual(await candidaciesIn(election, 'Alder'), { Ann: 0, Bo: 1 });
  await refused(election.load('constituencies', 'code,registeredVoters\nA,1100'), 'correction_needs_reason');
});

test('a tie for the last seat is left to the administrator, whose decision survives importing again', async () => {
  const election = await twoSeats();
  const file = table('A,Ann,Red,100', 'A,Bo,Blue,100');
  assert.match(
    (await election.load('results', file, MOST_VOTES)).warnings[0],
    /tie for the last seat.*Alder/,
  );
  const [{ id: constituencyId }] = (await office.admin.getElectionSetup({ electionId: election.id }))
    .undecided;
  const { results } = await office.admin.getContest({ constituencyId });
  await office.admin.saveBallot({
    constituencyId,
    results: results.map((line) => ({ ...line, isWinner: line.name === 'Bo' })),
  });

  assert.equal((await election.load('results', file, MOST_VOTES)).changes.unchanged, 2);
  assert.deepEqual(await winnersIn(election, 'Alder'), ['Bo']);
});

test('one candidate with no votes is elected unopposed', async () => {
  const election = await twoSeats();
  await election.load('results', table('A,Ann,,'), MOST_VOTES);
  const { outcome, results } = await election.race('Alder');
  assert.deepEqual([outcome, results[0].share, results[0].party], ['unopposed', null, null]);
});

test('impossible figures, unknown places and unreadable winners are refused with their rows', async () => {
  const election = await twoSeats();
  const file = 'constituency,name,votes,isWinner\nA,Ann,700,y\nA,Bo,400,\nBirch,Cy,1,n\nZ,,-1,perhaps';
  const problems = problemsByRow(await election.attempt('results', file));
  assert.match(problems[2], /add up to 1,100, more than 1,000 registered voters/);
  assert.match(problems[4], /match by name instead/);
  assert.match(problems[5], /Fill this in.*0 or more.*yes or no.*No constituency has the code “Z”/);
});

test('unstated seats equal the winners, and stated ones limit them', async () => {
  const election = await twoSeats();
  await election.load('constituencies', 'code,seats\nB,1');
  const file = 'constituency,name,votes,isWinner\nA,Ann,700,ELECTED\nA,Bo,600,ELECTED\nB,Cy,5,1\nB,Di,4,1';
  const { rejectedRows } = await election.load('results', file, { skipRejected: true });
  assert.match(rejectedRows[0].problems[0], /2 winners are marked, but seats is set to 1/);
  const { seats, turnout } = await election.race('Alder');
  assert.deepEqual([seats, turnout], [2, null]);
});

test('skipping a rejected row never hands the seat to the runner-up', async () => {
  const election = await twoSeats();
  await election.load('results', table('A,Ann,Red,lots', 'A,Bo,Blue,90'), {
    ...MOST_VOTES,
    skipRejected: true,
  });
  assert.deepEqual(await winnersIn(election, 'Alder'), []);
});

test('namesakes stay separate, while a code or the same seat and party carries a person to the next election', async () => {
  const first = await twoSeats();
  const header = 'constituency,candidateCode,name,party';
  await first.load('results', `${header}\nA,,Sam Lee,Red\nB,,Sam Lee,Red\nA,7,Jo Ng,\nA,8,Jo Ng,`);
  const next = await office.election({ date: '2024-05-01', sameAreasAs: first.id });
  await next.load('results', `${header}\nA,,Sam Lee,Red\nA,,Sam Lee,Blue\nB,7,Joanna Ng,Red`);

  const races = await Promise.all([
    first.race('Alder'),
    first.race('Birch'),
    next.race('Alder'),
    next.race('Birch'),
  ]);
  const profiles = races.flatMap(({ results }) => results.map((result) => result.candidateProfileId));
  assert.deepEqual([profiles.length, new Set(profiles).size], [7, 5]);
  assert.match(
    problemsByRow(await first.attempt('results', table('B,Al,Red,1', 'B,Al,Red,2')))[3],
    /Row 2 has the same candidate/,
  );
});

test('parties group by short name under the commonest name, and keep a name that an administrator gave', async () => {
  const election = await twoSeats();
  const file =
    'constituency,name,party,partyShort,votes\nA,Ann,Toil and Co-op,TL,5\nB,Bo,Toil,TL,6\nB,Cy,Toil,tl,1';
  await election.load('results', file);
  const parties = async () => (await election.summary()).parties.map(({ name, votes }) => [name, votes]);
  assert.deepEqual(await parties(), [['Toil', 12]]);

  const renamed = { name: 'Work', sortName: 'work', shortName: 'W' };
  await office.server.ctx.db.write((tx) =>
    tx.updateTable('parties').set(renamed).where('name', '=', 'Toil').execute(),
  );
  assert.equal((await election.load('results', file)).changes.unchanged, 3);
});

test('a coming ballot links its candidates, and an older result does not unseat the office-holder', async () => {
  const last = await twoSeats({ date: '2020-05-01' });
  await last.load('results', table('A,Ann,Red,9', 'A,Bo,Blue,1'), MOST_VOTES);
  const older = await office.election({ date: '2016-05-01', sameAreasAs: last.id });
  await older.load('results', table('A,Old,Blue,9'), MOST_VOTES);
  const coming = await office.election({ date: '2099-05-01', sameAreasAs: last.id });
  await coming.load('results', table('A,Ann,Red,', 'A,Cy,Blue,'));
  assert.deepEqual(await candidaciesIn(last, 'Alder'), { Ann: 1, Cy: 0 });
});

test('a file whose codes are another agency’s is matched by name', async () => {
  const election = await office.election();
  await election.load('constituencies', 'code,name\n101,Alder\n102,Birch');
  const suggest = (file) => office.admin.inspectImport({ electionId: election.id, kind: 'results', file });
  const file = 'DivisionID,DivisionNm,Candidate,Votes\n102,Alder,Ann Lee,9\n101,Birch,Informal,2';
  const { columns, matchBy } = await suggest(file);
  assert.deepEqual([columns.constituency, matchBy], [['DivisionNm'], 'name']);
  assert.equal((await suggest(file.replace('102,A', '101,A').replace('101,B', '102,B'))).matchBy, 'code');
});

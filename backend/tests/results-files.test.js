import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { boundariesFile, electionOffice, problemsByRow, square } from './support/imports.js';
import { MOST_VOTES, racesOf, table, votesOf, winnersIn } from './support/races.js';

const office = electionOffice();
const { twoSeats, readyToCount, editBallot } = racesOf(office);
const inspect = ({ id }, kind, file) => office.admin.inspectImport({ electionId: id, kind, file });
const TWO = ['A,One,P,120', 'A,Two,Q,80'];

test('rows of totals and spoilt ballots are never candidates, and a total that disagrees is refused', async () => {
  const election = await twoSeats();
  assert.match(
    problemsByRow(await election.attempt('results', table(...TWO, 'A,Total,,210'), MOST_VOTES))[4],
    /total of 210/,
  );
  await election.load(
    'results',
    table(...TWO, 'A,Total,,200', 'A,Rejected ballots,,5', 'A,TOTAL VOTES CAST:,,205', 'Total,One,P,120'),
    MOST_VOTES,
  );
  const race = await election.race('Alder');
  assert.deepEqual(
    [votesOf(race), race.totalVotes, race.constituency.spoiltBallots, await winnersIn(election, 'Alder')],
    [{ One: 120, Two: 80 }, 200, 5, ['One']],
  );
});

test('totals, spoilt ballots and the electorate are known in each of the six languages', async () => {
  const wordings = [
    ['Total number of valid votes', 'Rejected', 'Total electors'],
    ['کل درست ووٹ', 'مسترد شدہ ووٹ', 'کل رجسٹرڈ ووٹرز'],
    ['مجموع الأصوات الصحيحة', 'الاصوات الباطله', 'عدد الناخبين المسجلين'],
    ['कुल वैध मत', 'अस्वीकृत मत', 'कुल मतदाता'],
    ['Total des suffrages exprimés', 'Blancs et nuls', 'Inscrits'],
    ['TOTAL DE VOTOS VALIDOS', 'Votos nulos', 'Censo electoral'],
  ];
  for (const [total, spoilt, voters] of wordings) {
    const election = await twoSeats();
    const file = table(`A,${voters},,1000`, `A,${total},,200`, ...TWO, `A,${spoilt},,5`);
    await election.load('results', file, MOST_VOTES);
    const race = await election.race('Alder');
    assert.deepEqual([votesOf(race), race.constituency.spoiltBallots], [{ One: 120, Two: 80 }, 5]);
  }
});

test('valid votes may count the blank ballots and not the spoilt ones', async () => {
  const election = await twoSeats();
  await election.load('results', table(...TWO, 'A,En blanco,,3', 'A,Nulos,,2', 'A,Votos válidos,,203'));
  assert.equal((await election.race('Alder')).totalVotes, 200);
});

test('a last row that adds up the others is not elected on a guess, whatever it is called', async () => {
  const election = await twoSeats();
  const attempt = await election.attempt('results', table(...TWO, 'A,Jumla,,200'), MOST_VOTES);
  assert.match(problemsByRow(attempt)[4], /“Jumla” has as many votes as all the rows above it/);
  await election.load('results', table('A,Jumla,,200', ...TWO, 'B,Cy,,4', 'B,Di,,6', 'B,Ed,,10'), MOST_VOTES);
  await election.load('results', table(...TWO, 'A,Jumla,,200'), MOST_VOTES);
  assert.deepEqual(
    [await winnersIn(election, 'Alder'), await winnersIn(election, 'Birch')],
    [['Jumla'], ['Ed']],
  );
});

test('a party’s candidate whose surname is Blank is not taken for blank ballots', async () => {
  const election = await twoSeats();
  const { warnings } = await election.load('results', table('A,Blank,P,9', 'A,Void,,2'), MOST_VOTES);
  assert.deepEqual(await winnersIn(election, 'Alder'), ['Blank']);
  assert.match(warnings.join(), /not candidates: Void\./);
});

test('"None of the above" is counted, has no profile, and when it leads the winner is left to the administrator', async () => {
  const election = await twoSeats();
  const file = table(...TWO, 'A,None of the Above,,300', 'B,Cy,P,9', 'B,NOTA,,3');
  await election.load('results', file, MOST_VOTES);
  const [{ votes, candidateProfileId }] = (await election.race('Alder')).results;
  assert.deepEqual(
    [votes, candidateProfileId, await winnersIn(election, 'Alder'), await winnersIn(election, 'Birch')],
    [300, null, [], ['Cy']],
  );
  await editBallot(election, 'Alder', { One: { isWinner: true } });
  assert.equal((await election.load('results', file, MOST_VOTES)).changes.unchanged, 5);
});

test('two independents of one name are two people, in whichever order they come again', async () => {
  const election = await twoSeats();
  const rows = ['A,One,P,900', 'A,Same Name,Independent,40', 'A,Same Name,Independent,25'];
  await election.load('results', table(...rows), MOST_VOTES);
  const { results } = await election.race('Alder');
  assert.deepEqual(
    [new Set(results.map((result) => result.candidateProfileId)).size, results[0].isWinner],
    [3, true],
  );
  for (const again of [rows, rows.toReversed()])
    assert.equal((await election.load('results', table(...again), MOST_VOTES)).changes.unchanged, 3);
});

test('a row for each station and candidate is offered as station results, never read as namesakes', async () => {
  const election = await twoSeats();
  const file = 'constituency,Polling place,name,votes\nA,Hall,Ann,5\nA,Hall,Bo,4\nA,Mill,Ann,3\nA,Mill,Bo,2';
  assert.equal((await inspect(election, 'results', file)).byStation, true);
  await refused(election.load('results', file), 'looks_like_station_results');
  await refused(election.load('results', file.replace('Polling place', 'Where')), 'import_rejected');
});

test('repeated groups of columns are found, and the leading few are not presented as all the votes', async () => {
  const election = await twoSeats();
  const file =
    'constituency,Valid votes,win_name,win_party,win_votes,second_name,second_party,second_votes\nA,200,Ann,Red,100,Bo,Blue,60\nB,50,Cy,Red,50,NA,NA,NA';
  const { columns, wide } = await inspect(election, 'results', file);
  await election.load('results', file, { columns, wide });
  const { totalVotes, otherVotes, results } = await election.race('Alder');
  assert.deepEqual([totalVotes, otherVotes, results[0].share, results[0].isWinner], [200, 40, 0.5, true]);
  assert.deepEqual(
    [votesOf(await election.race('Birch')), (await election.summary()).parties[0].share],
    [{ Cy: 50 }, 0.6],
  );
});

test('a column for each party or candidate fills the ballots, by station too', async () => {
  const election = await readyToCount();
  async function load(kind, file, options) {
    const { columns, wide } = await inspect(election, kind, file);
    return election.load(kind, file, { columns, wide, ...options });
  }
  await load(
    'stationResults',
    'constituency,station,Ann,Bo,Spoilt,Total\nA,1,5,4,1,10\nA,2,3,2,0,5\nA,Total,8,6,1,15',
  );
  assert.deepEqual(votesOf(await election.race('Alder')), { Ann: 8, Bo: 6 });
  const { unreadColumns } = await load(
    'results',
    'constituency,Red,Blue,Others,Notes\nA,9,7,2,\nB,1,3,,Recounted',
    MOST_VOTES,
  );
  assert.deepEqual(
    [unreadColumns, (await election.race('Alder')).totalVotes, await winnersIn(election, 'Birch')],
    [['Notes'], 18, ['Di']],
  );
});

test('the next file with the same headers starts from the last one’s choices', async () => {
  const [election, next] = [await twoSeats(), await twoSeats()];
  const file = 'Ort,Wer,Stimmen,Jahr\nA,Ann,5,2020';
  const choices = { columns: { constituency: 'Ort', name: 'Wer', votes: 'Stimmen' }, only: { Jahr: '2020' } };
  assert.equal((await inspect(election, 'results', file)).remembered, null);
  await election.load('results', file, { ...choices, candidatesOnly: true });
  const [same, other] = [
    (await inspect(election, 'results', file)).remembered,
    (await inspect(next, 'results', file)).remembered,
  ];
  assert.deepEqual(
    [same.columns, same.only, same.candidatesOnly, other.columns, other.only],
    [choices.columns, choices.only, undefined, choices.columns, undefined],
  );
  assert.deepEqual(votesOf(await election.race('Alder')), { Ann: null });
});

test('numbers on the ballot are not suggested as people’s codes, which would join strangers’ profiles', async () => {
  const election = await twoSeats();
  async function suggested(...codes) {
    const rows = ['A,Ann', 'A,Bo', 'B,Cy', 'B,Di'].map((row, index) => `${row},${codes[index]}`);
    const file = ['constituency,name,Candidate No', ...rows].join('\n');
    return (await inspect(election, 'results', file)).columns.candidateCode;
  }
  assert.deepEqual([await suggested(1, 2, 1, 2), await suggested(1, 2, 3, 4)], [null, ['Candidate No']]);
});

test('valid votes are not suggested as ballots cast', async () => {
  const { columns } = await inspect(
    await office.election(),
    'constituencies',
    'code,name,Valid votes\nA,Alder,5',
  );
  assert.equal(columns.ballotsCast, null);
});

test('features of a boundary file that are no seat are not waited for', async () => {
  const election = await office.election();
  const seat = (code, west) => [{ code, name: code }, square(west, 50)];
  await election.load(
    'constituencies',
    boundariesFile(seat('A', 10), seat('B', 11), [{ code: 'X', name: 'No usual address' }]),
  );
  await election.load('results', table(...TWO), MOST_VOTES);
  const { declaredCount, constituencyCount } = await election.summary();
  assert.deepEqual([declaredCount, constituencyCount], [1, 2]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shownCode } from '@election-platform/contract/ballot-rules';
import { refused } from './support/client.js';
import { boundariesFile, electionOffice, square } from './support/imports.js';
import { MOST_VOTES, racesOf, table, winnersIn } from './support/races.js';

const office = electionOffice();
const { twoSeats, candidaciesIn, openBallot, editBallot } = racesOf(office);
const REASON = { reason: 'A recount' };
const update = (election, changes) =>
  office.admin.updateElection({ ...election, electionId: election.id, ...changes });

async function declared(details, rows = ['A,Ann,Red,100', 'A,Bo,Blue,90']) {
  const election = await twoSeats(details);
  await election.load('results', table(...rows), MOST_VOTES);
  return election;
}

/** Ann won in 2016, and Bo in 2020. */
async function twoElections() {
  const first = await declared({ date: '2016-05-01' });
  return [first, await declared({ sameAreasAs: first.id }, ['A,Ann,Red,10', 'A,Bo,Blue,90'])];
}

test('a form that was opened before someone else’s save is refused, in every editor', async () => {
  const { admin } = office;
  const election = await twoSeats();
  await election.load('results', table('A,Ann,Stale Party,'));
  const form = await openBallot(election, 'Alder');
  await form.save({}, { results: [...form.results, { name: 'Bo' }] });
  await refused(form.save(), 'stale_form');

  const { results } = await election.race('Alder');
  const [{ candidateProfileId: profileId, partyId }] = results;
  const versionIn = async (call, ids) => ({ ...ids, version: (await admin[call](ids)).version });
  for (const [call, input] of Object.entries({
    updateConstituency: { ...form, name: 'Alder Vale' },
    updateElection: {
      ...election,
      ...(await versionIn('getElectionSetup', { electionId: election.id })),
      title: 'New',
    },
    updateParty: { ...(await versionIn('getParty', { partyId })), bio: 'New' },
    updateProfile: { ...(await versionIn('getProfile', { profileId })), bio: 'New' },
  })) {
    await admin[call](input);
    await refused(admin[call](input), 'stale_form');
  }
  assert.equal(results.length, 2);
});

test('a ballot typed by hand keeps the rules of an import', async () => {
  const election = await declared();
  for (const changes of [
    { Ann: { votes: 80 } },
    { Bo: { name: 'Total' } },
    { Bo: { name: 'Ann', party: 'Red' } },
  ])
    await refused(editBallot(election, 'Alder', changes, REASON), 'impossible_figures');
  await editBallot(election, 'Alder', { Ann: { votes: 80 } }, { ...REASON, confirmWinner: true });
  assert.deepEqual(await winnersIn(election, 'Alder'), ['Ann']);
});

test('a new party or number of seats is a correction, and a mended name adds no line to one', async () => {
  const election = await declared();
  await editBallot(election, 'Alder', { Bo: { name: 'Bob' } });
  await refused(editBallot(election, 'Alder', { Ann: { party: 'Green' } }), 'correction_needs_reason');
  await editBallot(election, 'Alder', { Ann: { party: 'Green' }, Bob: { name: 'Bobby' } }, REASON);
  const details = { ...(await openBallot(election, 'Alder')), seats: 2 };
  await refused(office.admin.updateConstituency(details), 'correction_needs_reason');
  await office.admin.updateConstituency({ ...details, ...REASON });
  assert.deepEqual(
    (await election.race('Alder')).corrections.map(({ changes }) => changes),
    [
      [{ name: null, field: 'seats', before: 1, after: 2 }],
      [{ name: 'Ann', field: 'party', before: 'Red', after: 'Green' }],
    ],
  );
});

test('typing a party’s short name finds the party', async () => {
  const election = await twoSeats();
  await election.load('results', 'constituency,name,party,partyShort\nA,Ann,Labour,Lab\nB,Bo,,');
  assert.equal((await editBallot(election, 'Birch', { Bo: { party: 'lab' } })).results[0].party, 'Labour');
});

test('independents are people: another one’s win is no hold, and has no change of share', async () => {
  const first = await declared({ date: '2016-05-01' }, [
    'A,Ann,Independent,60',
    'A,Al,Red,40',
    'B,Cy,Independent,50',
  ]);
  const next = await declared({ sameAreasAs: first.id }, [
    'A,Bo,Independent,75',
    'A,Jo,Red,25',
    'B,Cy,Independent,70',
  ]);
  const [alder, birch] = [await next.race('Alder'), await next.race('Birch')];
  assert.deepEqual(
    [alder.previous.held, alder.results.map(({ change }) => change?.toFixed(2)), birch.previous.held],
    [false, [undefined, '-0.15'], true],
  );
});

test('a cancelled race has no winner or office and is not the previous one, until it is reinstated', async () => {
  const [first, second] = await twoElections();
  const coming = await twoSeats({ date: '2099-05-01', sameAreasAs: first.id });
  const standing = async () => [
    await winnersIn(second, 'Alder'),
    await candidaciesIn(first, 'Alder'),
    (await coming.race('Alder')).previous.date,
  ];
  for (const mark of [
    (schedule) => reschedule(second, 'Alder', schedule),
    (schedule) => update(second, { schedule, ...REASON }),
  ]) {
    await mark('cancelled');
    await second.load('results', table('A,Ann,Red,10', 'A,Bo,Blue,90'), MOST_VOTES);
    await refused(editBallot(second, 'Alder', { Bo: { isWinner: true } }), 'impossible_figures');
    assert.deepEqual(await standing(), [[], { Ann: 1, Bo: 0 }, '2016-05-01']);
    await mark('scheduled');
    assert.deepEqual(await standing(), [['Bo'], { Ann: 0, Bo: 1 }, '2020-05-01']);
  }
});

async function reschedule(election, name, schedule) {
  const race = { ...(await openBallot(election, name)), seats: null };
  return office.admin.updateConstituency({ ...race, schedule, ...REASON });
}

test('a cancelled race’s votes leave the totals of its election and of its parties', async () => {
  const election = await twoSeats();
  const { visitor } = office.server;
  await election.load('stations', 'constituency,name\nA,Chapel\nB,Mill');
  const file = table('A,Ann,Teal,10', 'A,Bo,Plum,90', 'B,Cy,Teal,300', 'B,Di,Plum,200');
  await election.load('results', file, MOST_VOTES);
  await reschedule(election, 'Birch', 'cancelled');
  const { totalVotes, turnout, stationCount, parties } = await election.summary();
  assert.deepEqual([totalVotes, turnout, stationCount], [100, 0.1, 1]);
  assert.deepEqual(
    parties.map(({ name, votes, share }) => `${name} ${votes} ${share}`),
    ['Plum 90 0.9', 'Teal 10 0.1'],
  );
  assert.equal((await visitor.getParty({ partyId: parties[0].id })).contests[0].votes, 90);
  const [{ candidateProfileId: profileId, votes }] = (await election.race('Birch')).results;
  assert.deepEqual([votes, (await visitor.getProfile({ profileId })).contests[0].cancelled], [300, true]);
  await reschedule(election, 'Birch', 'scheduled');
  assert.equal((await election.summary()).totalVotes, 600);
  await refused(update(election, { schedule: 'cancelled', reason: null }), 'correction_needs_reason');
});

test('a race that was polled again while it was cancelled does not get its old winner back', async () => {
  const election = await twoSeats();
  await election.load('results', table('A,Ann,Red,10', 'A,Bo,Blue,90'), MOST_VOTES);
  await reschedule(election, 'Alder', 'cancelled');
  await election.load('results', table('A,Ann,Red,70', 'A,Bo,Blue,30'), { ...MOST_VOTES, ...REASON });
  await reschedule(election, 'Alder', 'scheduled');
  const { undecided } = await office.admin.getElectionSetup({ electionId: election.id });
  assert.deepEqual([await winnersIn(election, 'Alder'), undecided[0].name], [[], 'Alder']);
});

test('the office follows the latest winner when a date is mended, a result is withdrawn or an election is deleted', async () => {
  const [first, second] = await twoElections();
  const holders = () => candidaciesIn(first, 'Alder');
  await update(second, { date: '2012-05-01' });
  assert.deepEqual(await holders(), { Ann: 1, Bo: 0 });
  await update(second, { date: '2020-05-01' });
  assert.deepEqual(await holders(), { Ann: 0, Bo: 1 });
  await editBallot(second, 'Alder', { Bo: { isWinner: false } }, { stage: 'provisional', ...REASON });
  assert.deepEqual(await holders(), { Ann: 1, Bo: 0 });
  await editBallot(second, 'Alder', { Bo: { isWinner: true } });
  await office.admin.deleteElection({ electionId: second.id, ...REASON });
  assert.deepEqual(await holders(), { Ann: 1, Bo: 0 });
});

test('linking two elections gives each the boundaries that it lacks', async () => {
  const [drawn, bare] = [await office.election({ date: '2016-05-01' }), await twoSeats()];
  await drawn.load('constituencies', boundariesFile([{ code: 'A', name: 'Alder' }, square(10, 50)]));
  const locate = async () =>
    (await office.server.visitor.locateConstituency({ electionId: bare.id, lat: 50.5, lng: 10.5 }))
      .constituency;
  assert.equal(await locate(), null);
  await office.admin.linkElections({ electionId: bare.id, sameAreasAs: drawn.id });
  assert.equal((await locate()).name, 'Alder');
});

test('every party has a colour of its own, which stays as the lead changes', async () => {
  const election = await twoSeats();
  async function coloursWhen(votesOf) {
    const rows = Array.from({ length: 40 }, (_, n) => `A,Person ${n},List ${n},${votesOf(n)}`);
    await election.load('results', table(...rows), { stage: 'provisional' });
    return Object.fromEntries((await election.summary()).parties.map(({ name, colour }) => [name, colour]));
  }
  const colours = await coloursWhen((n) => n);
  assert.equal(new Set(Object.values(colours).filter((colour) => /^#[\da-f]{6}$/.test(colour))).size, 40);
  assert.deepEqual(await coloursWhen((n) => 40 - n), colours);
});

test('a result in one election leaves another’s cached replies alone', async () => {
  const [counted, other] = [await twoSeats(), await twoSeats()];
  await Promise.all([counted.race('Alder'), other.race('Alder')]);
  await office.server.ctx.db.write((tx) =>
    tx.updateTable('elections').set({ title: 'Reread' }).where('id', 'in', [counted.id, other.id]).execute(),
  );
  await counted.load('results', table('A,Ann,Red,1'));
  const races = await Promise.all([counted.race('Alder'), other.race('Alder')]);
  assert.deepEqual(
    races.map(({ election }) => election.title),
    ['Reread', other.title],
  );
});

test('a code that is a URL shows as its last part', () => {
  assert.deepEqual(['http://example.org/id/ward/E0500/', 'NA-1/2'].map(shownCode), ['E0500', 'NA-1/2']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { boundariesFile, electionOffice, square } from './support/imports.js';
import { MOST_VOTES, racesOf, table } from './support/races.js';

const office = electionOffice();
const { candidaciesIn } = racesOf(office);
const picker = async (q) => (await office.server.visitor.listAreas({ q })).items;
const complaint = (constituencyId) => ({
  title: 'The pump is dry',
  body: 'Since Monday.',
  category: 'water',
  constituencyId,
});

test('an election that shares areas takes their boundaries, and the picker lists each area once', async () => {
  const first = await office.election();
  await first.load('constituencies', boundariesFile([{ code: 'S1', name: 'Sorrel' }, square(10, 50)]));
  const next = await office.election({ date: '2024-05-01', sameAreasAs: first.id });
  assert.equal((await office.admin.getElectionSetup({ electionId: next.id })).unusedAreas, 1);
  assert.deepEqual(await office.admin.copyConstituencies({ electionId: next.id }), { added: 1 });

  const { hasBoundary, constituency } = await next.race('Sorrel');
  assert.deepEqual(
    [hasBoundary, (await picker('sorrel')).map(({ id }) => id)],
    [true, [constituency.areaId]],
  );
});

test('a reused code shares nothing, but is warned of, and linking joins homes, complaints and people', async () => {
  const [first, second] = [
    await office.election({ title: 'First' }),
    await office.election({ date: '2024-05-01' }),
  ];
  await first.load('constituencies', 'code,name\nT1,Tansy\nT2,Thyme');
  assert.match(
    (await second.load('constituencies', 'code,name\nT1,Tansy\nT3,Teasel')).warnings[0],
    /same name as one in “First”/,
  );
  await first.load('results', 'constituency,name,votes\nT1,Ann,9\nT1,Bo,1', { winners: 'most-votes' });
  await second.load('results', 'constituency,name,votes\nT1,Ann,1\nT1,Bo,9', { winners: 'most-votes' });
  assert.equal((await picker('tansy')).length, 2);

  const [staying, going] = [await first.constituency('Tansy'), await second.constituency('Tansy')];
  const resident = await office.server.person({ area: going });
  await resident.joinConstituency({ constituencyId: staying.id });
  const filed = await resident.createComplaint(complaint(going.id));
  const link = { electionId: second.id, sameAreasAs: first.id };
  assert.deepEqual(await office.admin.linkElections({ ...link, dryRun: true }), {
    matched: 1,
    unmatched: 1,
    renamed: [],
  });
  await office.admin.linkElections(link);

  const me = await resident.getMe();
  assert.deepEqual(
    [(await picker('tansy')).length, me.constituencyId, me.otherConstituencies],
    [1, staying.id, []],
  );
  assert.equal((await resident.listComplaints({ constituencyId: staying.id })).items[0].id, filed.id);
  assert.equal((await resident.createComplaint(complaint(going.id))).constituencyId, staying.id);
  const { previous, results } = await second.race('Tansy');
  assert.equal(previous.winners[0].candidateProfileId, results[1].candidateProfileId);
  const holders = office.server.ctx.db.read
    .selectFrom('candidacies')
    .select('profileId')
    .where('holdsOffice', '=', 1);
  assert.deepEqual(await holders.where('areaId', '=', staying.id).execute(), [
    { profileId: results[0].candidateProfileId },
  ]);
  await refused(office.admin.linkElections(link), 'areas_already_shared');
});

/** A past and a coming election, each with an area of its own under this name. */
async function twinElections(name) {
  const [past, coming] = [await office.election(), await office.election({ date: '2099-05-01' })];
  for (const election of [past, coming]) await election.load('constituencies', `code,name\n${name},${name}`);
  const areas = [await past.constituency(name), await coming.constituency(name)];
  const link = () => office.admin.linkElections({ electionId: past.id, sameAreasAs: coming.id });
  return { past, coming, areas, link };
}

test('linking leaves in office a winner who stands again', async () => {
  const { past, coming, link } = await twinElections('Rue');
  await past.load('results', table('Rue,Ann,Red,9', 'Rue,Bo,Blue,1'), MOST_VOTES);
  await coming.load('results', table('Rue,Ann,Red,', 'Rue,Bo,Blue,'));
  await link();
  assert.deepEqual(await candidaciesIn(coming, 'Rue'), { Ann: 1, Bo: 0 });
});

test('linking keeps the office and the first link of a candidate who had both areas', async () => {
  const { admin, server } = office;
  const { areas, link } = await twinElections('Woad');
  const { id: profileId } = await admin.createProfile({ name: 'Cy' });
  const records = async ({ id }) => (await server.visitor.compareRecords({ constituencyId: id })).items;
  await admin.addCandidacy({ profileId, constituencyId: areas[0].id, holdsOffice: true });
  const before = await records(areas[0]);
  await admin.addCandidacy({ profileId, constituencyId: areas[1].id, holdsOffice: false });
  await link();
  assert.deepEqual(await records(areas[1]), before);
});

test('linking loses no voter and no mark where a list has the same number in both areas', async () => {
  const { areas, link } = await twinElections('Quince');
  const [going, staying] = areas.map(({ id }) => ({ constituencyId: id }));
  const owner = await office.server.candidate({ area: areas[0] });
  for (const entry of [
    { ...going, serialNo: '1', name: 'Di', contactStatus: 'do_not_contact', tags: ['dog'], phone: '5550100' },
    { ...staying, serialNo: '1', name: 'Di', contactStatus: 'contacted', tags: ['lift'] },
    { ...going, serialNo: '2', name: 'Ed' },
    { ...staying, serialNo: '2', name: 'Flo' },
    { ...going, serialNo: '3', name: 'Gus' },
    { ...staying, serialNo: '3', name: 'Gus' },
  ])
    await owner.addVoter(entry);
  await link();

  assert.deepEqual(
    (await owner.listVoters()).items.map((each) => [each.serialNo, each.name, each.contactStatus, each.tags]),
    [
      ['1', 'Di', 'do_not_contact', ['lift', 'dog']],
      ['2 (2)', 'Ed', 'not_contacted', []],
      ['2', 'Flo', 'not_contacted', []],
      ['3', 'Gus', 'not_contacted', []],
    ],
  );
  assert.equal((await owner.listVoters({ q: '5550100' })).items[0].name, 'Di');
});

test('a redraw asks residents to pick again and keeps old complaints readable', async () => {
  const [old, redrawn] = [await office.election(), await office.election({ date: '2024-05-01' })];
  await old.load('constituencies', 'code,name\nV1,Vetch');
  const redraw = { electionId: redrawn.id, replaces: old.id };
  await refused(office.admin.redrawAreas(redraw), 'no_new_areas');
  await redrawn.load('constituencies', 'code,name\nV1,Vetch North');
  const area = await old.constituency('Vetch');
  const resident = await office.server.person({ area });
  const filed = await resident.createComplaint(complaint(area.id));

  assert.deepEqual(await office.admin.redrawAreas(redraw), { retired: 1, residents: 1 });
  assert.deepEqual(
    [(await picker('vetch')).map(({ name }) => name), (await resident.getMe()).constituencyRedrawn],
    [['Vetch North'], true],
  );
  assert.equal((await office.server.visitor.getComplaint({ complaintId: filed.id })).title, filed.title);
  await refused(resident.createComplaint(complaint(area.id)), 'unknown_constituency');
});

test('a mistaken election goes with its areas and imported profiles, unless someone lives there', async () => {
  const election = await office.election();
  await election.load('constituencies', 'code,name\nY1,Yarrow');
  await election.load('results', 'constituency,name,votes,isWinner\nY1,Yolanda,9,y');
  await election.load('stations', 'constituency,name\nY1,Hall');
  const resident = await office.server.person({ area: await election.constituency('Yarrow') });
  const removal = { electionId: election.id, reason: 'A trial' };
  await refused(office.admin.deleteElection(removal), 'area_in_use');

  await resident.updateMe({ constituencyId: null });
  await office.admin.deleteElection(removal);
  const profiles = await office.server.ctx.db.read
    .selectFrom('profiles')
    .select('id')
    .where('name', '=', 'Yolanda')
    .execute();
  assert.deepEqual([await picker('yarrow'), profiles], [[], []]);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { refused } from './support/client.js';
import { boundariesFile, electionOffice, problemsByRow, square } from './support/imports.js';

const office = electionOffice();

test('boundaries and a later table of figures fill the same constituencies, and again change nothing', async () => {
  const election = await office.election();
  const shapes = boundariesFile(
    [{ code: 'A', name: 'Alder' }, square(10, 50)],
    [{ code: 'A' }, square(20, 50)],
    [{ code: 'B', name: 'Birch' }],
  );
  assert.deepEqual((await election.load('constituencies', shapes)).warnings, [
    'These features have no boundary: Birch.',
  ]);
  const { changes, examples } = await election.load(
    'constituencies',
    'code,registeredVoters\nA,900\nA,900\nB,',
  );
  assert.deepEqual(
    [changes.updated, changes.unchanged, examples],
    [1, 1, ['Alder: Registered voters (blank) → 900']],
  );

  const { constituency } = await office.server.visitor.locateConstituency({
    electionId: election.id,
    lat: 50.5,
    lng: 20.5,
  });
  assert.deepEqual([constituency.name, constituency.registeredVoters], ['Alder', 900]);
  assert.equal((await election.load('constituencies', shapes)).changes.unchanged, 2);
});

test('one bad row stops the whole import unless the good rows are asked for', async () => {
  const election = await office.election();
  const file =
    'code,name,registeredVoters,ballotsCast\nA,Alder,100,60\nB,Birch,100,101\nA,Alder,200,\n,Cedar,x,';
  const refusal = await election.attempt('constituencies', file);
  const problems = problemsByRow(refusal);
  assert.deepEqual([refusal.status, refusal.body.imported, Object.keys(problems)], [422, 0, ['3', '4', '5']]);
  assert.match(problems[3], /101 ballots cast is more than the 100 registered voters/);
  assert.match(problems[4], /Row 2 gives this constituency’s “Registered voters” as “100”/);
  assert.match(problems[5], /whole number.*no code/);
  assert.equal((await election.summary()).constituencyCount, 0);

  const partial = await election.load('constituencies', file, { skipRejected: true });
  assert.deepEqual(
    [partial.imported, partial.rejectedRows.length, (await election.summary()).constituencyCount],
    [1, 3, 1],
  );
});

test('a dry run reports what would change and writes nothing', async () => {
  const election = await office.election();
  assert.equal((await election.load('constituencies', 'name\nThe Bar', { dryRun: true })).changes.added, 1);
  assert.equal((await election.summary()).constituencyCount, 0);
});

test('projected or swapped coordinates get a message that says so', async () => {
  const election = await office.election();
  const file = boundariesFile(
    [{ code: 'A', name: 'Alder' }, square(530_000, 180_000)],
    [{ code: 'B', name: 'Birch' }, square(-33, 151)],
  );
  const problems = problemsByRow(await election.attempt('constituencies', file));
  assert.match(problems[1], /projected coordinates/);
  assert.match(problems[2], /swapped/);
});

test('a renamed constituency is found in the picker under its new name alone', async () => {
  const election = await office.election();
  await election.load('constituencies', 'code,name\nQ1,Quince');
  await election.load('constituencies', 'code,name\nQ1,Medlar');
  const found = async (q) => (await office.server.visitor.listAreas({ q })).items.length;
  assert.deepEqual([await found('quince'), await found('medlar')], [0, 1]);
});

test('an import sent again under its id gets the first reply, and imports sent together all arrive', async () => {
  const election = await office.election();
  const input = {
    id: randomUUID(),
    electionId: election.id,
    kind: 'constituencies',
    file: 'code,name\nA,Alder',
  };
  const others = ['B,Birch', 'C,Cedar'].map((row) => election.load('constituencies', `code,name\n${row}`));
  const [first, second] = await Promise.all([
    office.admin.importFile(input),
    office.admin.importFile(input),
    ...others,
  ]);
  assert.deepEqual(
    [first.changes.added, second, (await election.summary()).constituencyCount],
    [1, first, 3],
  );
  assert.deepEqual(await office.admin.getImportProgress({ importId: input.id }), { progress: 1 });
});

test('only an administrator imports, and mistaken options are named', async () => {
  const election = await office.election();
  const input = { electionId: election.id, kind: 'constituencies', file: 'code,name\nA,Alder' };
  await refused((await office.server.person()).importFile(input), 'not_allowed');
  const fieldsOf = async (options) =>
    Object.keys((await refused(office.admin.importFile({ ...input, options }), 'invalid_input')).fields);
  assert.deepEqual(await fieldsOf('{oops'), ['options']);
  assert.deepEqual(await fieldsOf({ columns: { title: 'name' } }), ['options.columns.title']);
  await refused(
    election.load('constituencies', input.file, { columns: { name: 'Title' } }),
    'missing_column',
  );
  await refused(election.load('constituencies', input.file, { only: { code: 'Z' } }), 'nothing_to_import');
  await refused(office.admin.importFile({ ...input, electionId: randomUUID() }), 'unknown_election');
});

test('a country across the 180th meridian is located on both sides, and its map opens on it and not on the globe', async () => {
  const election = await office.election();
  const { visitor } = office.server;
  const shapes = boundariesFile(
    [{ code: 'A', name: 'Astride' }, square(179, -17)],
    [{ code: 'A' }, square(-180, -17)],
    [{ code: 'B', name: 'Beside' }, square(177, -18)],
  );
  await election.load('constituencies', shapes);
  const electionId = election.id;
  for (const lng of [179.5, -179.5])
    assert.equal((await visitor.locateConstituency({ electionId, lat: -16.5, lng })).constituency.code, 'A');
  assert.deepEqual((await visitor.getMapStart({ electionId })).bounds, [177, -18, -179, -16]);

  const leaping = [
    [
      [179, 0],
      [-179, 0],
      [-179, 1],
      [179, 0],
    ],
  ];
  for (const uncut of [leaping, square(179.5, 0)]) {
    const refusal = await election.attempt(
      'constituencies',
      boundariesFile([{ code: 'C', name: 'C' }, uncut]),
    );
    assert.match(problemsByRow(refusal)[1], /crosses the 180th meridian/);
  }
});

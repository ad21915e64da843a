import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import iconv from 'iconv-lite';
import { readConfig } from '../src/config.js';
import { openContext } from '../src/context.js';
import { refused } from './support/client.js';
import { scratchFolder } from './support/processes.js';
import { unpackReleasedFolder } from './support/released.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

const server = await startTestServer();
after(server.close);

const area = await server.area();
const code = 'na-12';
await server.ctx.db.write((tx) => tx.updateTable('areas').set({ code }).execute());
const clean = `name,serialNo,constituencyCode\n"Adé, Zoë",007,${code}\nBola Eze,008,${code}\n`;
const entriesOf = async (client, filters) =>
  (await client.listVoters(filters)).items.map(({ name, serialNo }) => `${serialNo} ${name}`);

async function ownerWith(file) {
  const owner = await server.candidate({ area });
  await owner.importVoters({ file });
  return owner;
}

const SAVED_AS = {
  'a byte-order mark and semicolons': `\uFEFFname;serialNo;constituencyCode\r\nAdé, Zoë;007;${code}\r\nBola Eze;008;${code}\r\n`,
  'UTF-16 with tabs': iconv.encode(
    `name\tserialNo\tconstituencyCode\nAdé, Zoë\t007\t${code}\nBola Eze\t008\t${code}`,
    'utf-16',
  ),
  'a title, blank rows, and other columns in another order': `Ward roll,,,\n\n Constituency Code ,Notes,SERIAL NO,Name\n${code.toUpperCase()},x,007,"Adé, Zoë"\n,,,\n${code},,008,Bola Eze\n`,
};
for (const [form, file] of Object.entries({ 'commas in UTF-8': clean, ...SAVED_AS })) {
  test(`a file saved with ${form} gives the same entries`, async () => {
    assert.deepEqual(await entriesOf(await ownerWith(file)), ['007 Adé, Zoë', '008 Bola Eze']);
  });
}

test('good rows are kept, and bad ones come back with every problem and their spreadsheet row', async () => {
  const owner = await server.candidate({ area });
  const { status, body } = await owner.attempt('importVoters', {
    file: `${clean}\n,009,nowhere\nTwin,007,${code}\n`,
  });
  assert.deepEqual([status, body.error.code, body.imported], [422, 'voter_rows_rejected', 2]);
  assert.deepEqual(
    body.rejectedRows.map(({ row, problems }) => [row, problems.length]),
    [
      [5, 2],
      [6, 1],
    ],
  );
  assert.equal((await entriesOf(owner)).length, 2);
});

test('a voter list cannot be GeoJSON', async () => {
  await refused(
    (await server.candidate({ area })).importVoters({ file: '{"features":[]}' }),
    'unreadable_file',
  );
});

test('importing again renames an entry and keeps its tags and contact status', async () => {
  const owner = await ownerWith(clean);
  const [zoe] = (await owner.listVoters({ q: 'ZOE' })).items;
  await owner.updateVoter({ voterId: zoe.id, tags: ['Needs a lift'], contactStatus: 'contacted' });
  await owner.importVoters({ file: clean.replace('Zoë', 'Zoé') });
  assert.deepEqual(await entriesOf(owner, { tag: 'needs a lift', contactStatus: 'contacted' }), [
    '007 Adé, Zoé',
  ]);
  assert.deepEqual(await entriesOf(owner, { contactStatus: 'not_contacted', q: '008' }), ['008 Bola Eze']);
  assert.deepEqual(await entriesOf(owner, { q: '%' }), []);
  await refused(owner.addVoter({ name: 'Other', serialNo: '008', constituencyId: area.id }), 'serial_taken');
  await owner.deleteVoter({ voterId: zoe.id });
  assert.deepEqual(await entriesOf(owner), ['008 Bola Eze']);
});

test("a code that two areas share means the owner's own, and is otherwise rejected", async () => {
  const [own, other] = [
    await server.area('Ward', { ownSet: true }),
    await server.area('Branch', { ownSet: true }),
  ];
  await server.ctx.db.write((tx) =>
    tx.updateTable('areas').set({ code: 'W1' }).where('id', 'in', [own.id, other.id]).execute(),
  );
  const file = 'name,serialNo,constituencyCode\nAma,1,W1';
  const linked = await server.candidate({ area: own });
  await linked.importVoters({ file });
  assert.equal((await linked.listVoters()).items[0].constituencyId, own.id);
  await refused((await server.candidate({ area })).importVoters({ file }), 'voter_rows_rejected');
});

test('a list opens only to its owner and the members whom they enable, until they leave', async () => {
  const owner = await ownerWith(clean);
  const team = await smallTeam(server, owner);
  const enabled = await team.join({ usesVoterLists: true });
  const [{ id: voterId }] = (await enabled.listVoters()).items;
  await owner.removeMember({ teamId: team.teamId, memberId: enabled.memberId });
  for (const outsider of [enabled, team.worker, await server.candidate({ area }), await server.admin()]) {
    await refused(outsider.listVoters({ ownerId: owner.id }), 'no_voter_list');
    await refused(outsider.updateVoter({ voterId, name: 'Changed' }), 'no_voter_list');
  }
});

test('a list in a code page stores nothing until the page is chosen', async () => {
  const owner = await server.candidate({ area });
  const file = iconv.encode(clean.replace('Bola Eze', 'Łukasz Wróbel'), 'windows-1250');
  const { body } = await owner.attempt('importVoters', { file });
  assert.deepEqual([body.error.code, await entriesOf(owner)], ['not_unicode', []]);
  const { encoding } = body.encodings.find(({ sample }) => sample.includes('Łukasz Wróbel'));
  await owner.importVoters({ file, encoding });
  assert.deepEqual(await entriesOf(owner), ['007 Adé, Zoë', '008 Łukasz Wróbel']);
});

test('a new name on a known number waits for the owner, and marks never pass to another person', async () => {
  const owner = await ownerWith(clean);
  await owner.updateVoters({ matching: {}, addTag: 'keen', contactStatus: 'contacted' });
  const file = clean.replace('Zoë', 'Zoey').replace('Bola Eze', 'Chidi Obi');
  const { body } = await owner.attempt('importVoters', { file });
  assert.deepEqual(
    body.rejectedRows.map(({ row, name, storedName }) => [row, name, storedName]),
    [
      [2, 'Adé, Zoey', 'Adé, Zoë'],
      [3, 'Chidi Obi', 'Bola Eze'],
    ],
  );
  assert.deepEqual(await entriesOf(owner), ['007 Adé, Zoë', '008 Bola Eze']);

  const answered = { file, nameChanges: { 2: 'respelling' }, otherNameChanges: 'another_person' };
  const aide = await (await smallTeam(server, owner)).join({ usesVoterLists: true });
  await refused(aide.importVoters(answered), 'list_owner_only');
  await owner.importVoters(answered);
  assert.deepEqual(
    (await owner.listVoters()).items.map(({ name, contactStatus, tags }) => [name, contactStatus, tags]),
    [
      ['Adé, Zoey', 'contacted', ['keen']],
      ['Chidi Obi', 'not_contacted', []],
    ],
  );
  assert.equal((await owner.importVoters(answered)).changes.unchanged, 2);
});

const ROLL = `name,serial,constituency,block,polling station,address,phone
Ama,1,${code},101,Town Hall,4 Mill Lane,+1 202 555 0100
Ben,1,${code},102,Town Hall,9 Quay Street,
=Cy,2,${code},102,Library,,`;

test('blocks may repeat a serial number, and address, phone, block and station can be searched', async () => {
  const owner = await ownerWith(ROLL);
  for (const q of ['mill lane', '2025550100', '555 0100', '101'])
    assert.deepEqual(await entriesOf(owner, { q }), ['1 Ama']);
  assert.deepEqual(await entriesOf(owner, { block: '102', station: 'Town Hall' }), ['1 Ben']);
  assert.deepEqual((await owner.listVoterGroups({ by: 'block' })).items, [
    { name: '101', count: 1 },
    { name: '102', count: 2 },
  ]);
});

test('a preview counts what is new, changed and the same, names unread columns, and stores nothing', async () => {
  const owner = await ownerWith(ROLL);
  const file = `name,serial,constituency,block,Street\nAma,1,${code},101,\nBen,1,${code},102,2 Kiln Road\nDee,3,${code},102,`;
  const first = await owner.importVoters({ file, dryRun: true });
  assert.deepEqual(
    [first.changes, first.unreadColumns],
    [{ added: 1, updated: 0, unchanged: 2 }, ['Street']],
  );
  assert.equal((await owner.countVoters()).total, 3);
  const { changes } = await owner.importVoters({ file, columns: { address: 'Street' } });
  assert.deepEqual(changes, { added: 1, updated: 1, unchanged: 1 });
  assert.deepEqual(
    (await owner.listVoters({ station: 'Town Hall' })).items.map(({ address }) => address),
    ['4 Mill Lane', '2 Kiln Road'],
  );
});

test('a list that gains or loses its block column keeps each person once, with their marks', async () => {
  const owner = await server.candidate({ area });
  const withoutBlocks = `name,serial,constituency\nAma,1,${code}`;
  await owner.importVoters({ file: withoutBlocks });
  await owner.updateVoters({ matching: {}, addTag: '#Volunteer' });
  await owner.importVoters({ file: ROLL });
  await owner.importVoters({ file: withoutBlocks });
  assert.equal((await owner.countVoters()).total, 3);
  assert.deepEqual((await owner.listVoters({ block: '101' })).items[0].tags, ['volunteer']);
});

test('a change to all that match reaches beyond one page, and leaves "do not contact" alone', async () => {
  const rows = Array.from({ length: 600 }, (_, serial) => `Voter,${serial},${code},7`);
  const owner = await ownerWith([ROLL, ...rows].join('\n'));
  const [{ id }] = (await owner.listVoters({ block: '7' })).items;
  await owner.updateVoters({ voterIds: [id], contactStatus: 'do_not_contact' });
  assert.deepEqual(await owner.updateVoters({ matching: { block: '7' }, contactStatus: 'contacted' }), {
    changed: 599,
    keptDoNotContact: 1,
    fullOfTags: 0,
  });
  assert.deepEqual(
    (await owner.countVoters()).statuses.map(({ count }) => count),
    [3, 599, 0, 1],
  );
  await refused(owner.deleteVoters({}), 'invalid_input');
  assert.equal((await (await ownerWith(clean)).deleteVoters({ voterIds: [id] })).deleted, 0);
  assert.equal((await owner.deleteVoters({ matching: { block: '7' } })).deleted, 600);
  assert.equal((await owner.countVoters()).total, 3);
});

test('an export holds what the filters show, runs no formula, and imports again unchanged', async () => {
  const owner = await ownerWith(ROLL);
  assert.match(
    String(await owner.exportVoters({ station: 'Library' })),
    /tags\r\n'=Cy,2,na-12,102,Library,,,not_contacted,\r\n$/,
  );
  const file = await owner.exportVoters();
  assert.deepEqual((await owner.importVoters({ file })).changes, { added: 0, updated: 0, unchanged: 3 });
});

test('a number that a spreadsheet rounded is named, and replaces no stored one', async () => {
  const withPhone = (phone) => `name,serial,constituency,phone\nAli,1,${code},${phone}`;
  const owner = await ownerWith(withPhone('923001234567'));
  const { body } = await owner.attempt('importVoters', { file: withPhone('9.23001E+11') });
  assert.match(body.rejectedRows[0].problems[0], /9\.23001E\+11/);
  assert.equal((await owner.listVoters()).items[0].phone, '923001234567');
});

test('a row without a block that fits namesakes in two blocks changes neither', async () => {
  const owner = await ownerWith(`name,serial,constituency,block\nAli,1,${code},101\nAli,1,${code},102`);
  const file = `name,serial,constituency,phone\nAli,1,${code},555 0100`;
  const { body } = await owner.attempt('importVoters', { file });
  assert.deepEqual([body.imported, body.rejected, await entriesOf(owner, { q: '555' })], [0, 1, []]);
});

test("a list closes to the owner's team when it closes to the owner", async () => {
  const [owner, admin] = [await ownerWith(ROLL), await server.admin()];
  const { worker } = await smallTeam(server, owner);
  await owner.setVoterAccess({ memberId: worker.memberId, opens: 'whole' });
  const setRole = (held) =>
    admin.setUserRole({ userId: owner.id, role: 'candidate', held, reason: 'Checked' });
  await setRole(false);
  await refused(worker.listVoters(), 'no_voter_list');
  await setRole(true);
  assert.equal((await worker.countVoters()).total, 3);
  await admin.suspendAccount({ userId: owner.id, reason: 'Forged papers' });
  await refused(worker.listVoters(), 'no_voter_list');
});

test('a member who is given a block or a station sees and changes nothing else', async () => {
  const owner = await ownerWith(ROLL);
  const { worker } = await smallTeam(server, owner);
  const [ben] = (await owner.listVoters({ q: 'ben' })).items;
  await owner.setVoterAccess({
    memberId: worker.memberId,
    opens: 'part',
    blocks: ['101'],
    stations: ['Library'],
  });
  assert.deepEqual(await entriesOf(worker), ['2 =Cy', '1 Ama']);
  assert.equal((await worker.countVoters({ block: '102' })).total, 1);
  assert.equal((await worker.updateVoters({ voterIds: [ben.id], addTag: 'seen' })).changed, 0);
  const [ama] = (await worker.listVoters({ q: 'ama' })).items;
  await refused(worker.updateVoter({ voterId: ama.id, block: '103' }), 'outside_voter_scope');
  await refused(worker.deleteVoter({ voterId: ben.id }), 'outside_voter_scope');
  await refused(worker.importVoters({ file: ROLL, dryRun: true }), 'outside_voter_scope');

  await owner.setVoterAccess({ memberId: worker.memberId, opens: 'whole' });
  assert.equal((await entriesOf(worker)).length, 3);
  await refused(worker.exportVoters(), 'list_owner_only');
  await owner.setVoterAccess({ memberId: worker.memberId, opens: 'nothing' });
  await refused(worker.listVoters(), 'no_voter_list');
});

test("a stale form cannot overwrite a teammate's tags", async () => {
  const owner = await ownerWith(clean);
  const [{ id: voterId, version }] = (await owner.listVoters()).items;
  await owner.updateVoter({ voterId, version, tags: ['lift'] });
  await owner.updateVoter({ voterId, version, tags: ['lift'] });
  await refused(owner.updateVoter({ voterId, version, tags: ['keen'] }), 'stale_form');
});

test('tags that an earlier release stored with a # lose it in the upgrade', async (t) => {
  const folder = await scratchFolder();
  t.after(folder.remove);
  const config = readConfig({ DATA_DIR: folder.path, PUSH: 'off', LOG_LEVEL: 'error' });
  await unpackReleasedFolder(config);
  const earlier = await openContext(config, { migrations: [] });
  await earlier.db.write((tx) =>
    tx.updateTable('voters').set({ tags: '["#keen","keen","no #2"]' }).execute(),
  );
  await earlier.db.close();
  const { db } = await openContext(config);
  const rows = await db.read
    .selectFrom('voters')
    .select('tags')
    .distinct()
    .execute()
    .finally(() => db.close());
  assert.deepEqual(rows, [{ tags: '["keen","no #2"]' }]);
});

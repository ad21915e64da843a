import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import iconv from 'iconv-lite';
import { refused } from './support/client.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

const server = await startTestServer();
after(server.close);

const area = await server.area();
// A fixed code, since the encoding is guessed from the file's bytes.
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
  'Windows-1252': iconv.encode(clean, 'windows-1252'),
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

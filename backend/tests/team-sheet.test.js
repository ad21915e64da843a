import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { refused } from './support/client.js';
import { startTestServer } from './support/server.js';
import { emptyTeam, smallTeam } from './support/teams.js';

const server = await startTestServer({ env: { DEFAULT_COUNTRY: 'NG' } });
after(() => server.close());

const sheet = (...rows) => ['Name,Contact,Lead’s contact,Area', ...rows].join('\n');
const SHEET = sheet(
  'Chi,chi@example.org,8031110002,Docks',
  'Bayo,0803 111 0002,ADA@example.org,Docks',
  'Ada,ada@example.org,,',
);

async function leadsOf(client, teamId) {
  const { items } = await client.listMembers({ teamId });
  return Object.fromEntries(items.map(({ name, leadName }) => [name, leadName]));
}

test('a preview adds nobody; the import builds the tree from rows in any order, with working links', async () => {
  const { teamId, owner } = await emptyTeam(server);
  const preview = await owner.importMembers({ teamId, file: SHEET, dryRun: true });
  assert.deepEqual([preview.imported, preview.levels.length, preview.sample[0].leadName], [3, 3, 'Bayo']);
  assert.deepEqual(await leadsOf(owner, teamId), {});

  const { linksFile } = await owner.importMembers({ teamId, file: SHEET });
  assert.deepEqual(await leadsOf(owner, teamId), { Ada: null, Bayo: 'Ada', Chi: 'Bayo' });
  const [chi] = parse(linksFile, { columns: true, bom: true });
  assert.equal((await (await server.person()).joinTeam({ code: chi.Link.split('#')[1] })).level, 3);
});

test('each bad row is listed with all its problems, and the good rows are added', async () => {
  const { teamId, owner } = await emptyTeam(server);
  const file = sheet(
    'Good,good@example.org,,',
    ',not a number,,',
    'Twin,GOOD@example.org,,',
    'Orphan,orphan@example.org,gone@example.org,',
    'Under orphan,under@example.org,orphan@example.org,',
    'Hen,hen@example.org,egg@example.org,',
    'Egg,egg@example.org,hen@example.org,',
    'Self,self@example.org,self@example.org,',
    'Silent,,,',
  );
  const { imported, rejectedRows } = await owner.importMembers({ teamId, file });
  const expected = {
    3: /Fill this in.*country code/,
    4: /already on row 2/,
    5: /No row or member/,
    6: /on row 5/,
    7: /comes back/,
    8: /comes back/,
    9: /comes back/,
    10: /phone number or an e-mail/,
  };
  assert.equal(imported, 1);
  assert.deepEqual(
    rejectedRows.map(({ row }) => String(row)),
    Object.keys(expected),
  );
  for (const { row, problems } of rejectedRows) assert.match(problems.join(' '), expected[row]);
});

test('a sheet sent twice gives the same links, and a longer copy of it adds only the new rows', async () => {
  const { teamId, owner } = await emptyTeam(server);
  const input = { id: randomUUID(), teamId, file: SHEET };
  const [first, again] = [await owner.importMembers(input), await owner.importMembers(input)];
  assert.deepEqual([again.members, again.imported, again.alreadyInTeam], [first.members, 3, 0]);

  const file = `${SHEET}\nDayo,dayo@example.org,chi@example.org,\nEfe,efe@example.org,${owner.user.email},`;
  const { imported, alreadyInTeam } = await owner.importMembers({ teamId, file });
  assert.deepEqual([imported, alreadyInTeam], [2, 3]);
  const { Dayo, Efe } = await leadsOf(owner, teamId);
  assert.deepEqual([Dayo, Efe], ['Chi', null]);
});

test('a lead’s sheet lands in their own branch, and cannot name leads outside it', async () => {
  const { teamId, worker } = await smallTeam(server);
  const file = sheet('Ada,ada@example.org,,', 'Bayo,bayo@example.org,+2348030000001,');
  const { rejectedRows } = await worker.importMembers({ teamId, file });
  assert.match(rejectedRows[0].problems[0], /No row or member/);
  assert.equal((await leadsOf(worker, teamId)).Ada, 'Wale Worker');
  await refused((await server.person()).importMembers({ teamId, file }), 'not_in_team');
});

test('phones and e-mail addresses may have a column each, and names never become formulas', async () => {
  const { teamId, owner } = await emptyTeam(server);
  const file =
    'Full name;Phone;E-mail;Supervisor\n=1+1;;ada@example.org;-\nBayo;08031110002;bayo@example.org;ada@example.org';
  const { members, linksFile } = await owner.importMembers({ teamId, file });
  assert.deepEqual(
    members.map(({ phone, email }) => [phone, email]),
    [
      [null, 'ada@example.org'],
      ['+2348031110002', 'bayo@example.org'],
    ],
  );
  assert.match(linksFile, /\n'=1\+1,/);
  assert.equal((await leadsOf(owner, teamId)).Bayo, '=1+1');
});

test('rows below level 20 are listed, and a sheet of over 10,000 rows is refused', async () => {
  const { teamId, owner } = await emptyTeam(server);
  const line = (length) =>
    sheet(
      ...Array.from({ length }, (_, at) => `P,p${at}@example.org,${at ? `p${at - 1}@example.org` : ''},`),
    );
  const { imported, rejectedRows } = await owner.importMembers({ teamId, file: line(22) });
  assert.deepEqual([imported, rejectedRows.length], [20, 2]);
  assert.match(rejectedRows[0].problems[0], /20 levels/);
  await refused(owner.importMembers({ teamId, file: line(10_001) }), 'sheet_too_long');
});

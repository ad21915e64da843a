import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { readPhone } from '../src/platform/contacts.js';
import { updateUser } from '../src/services/accounts/users.js';
import { refused } from './support/client.js';
import { pollingDay } from './support/polling.js';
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

test('a member who joined with another number is found by either, and never doubled', async () => {
  const { teamId, owner } = await emptyTeam(server);
  const { members } = await owner.importMembers({ teamId, file: SHEET });
  const bayo = await server.person({ name: 'Bayo' });
  await server.ctx.db.write((tx) => updateUser(tx, bayo.id, { phone: '+2348035550000' }));
  await bayo.joinTeam({ code: members[1].joinCode });
  for (const file of [SHEET, SHEET.replace('0803 111 0002', '0803 555 0000')]) {
    const { imported, changes, rejectedRows } = await owner.importMembers({ teamId, file });
    assert.deepEqual([imported, changes, rejectedRows], [0, [], []]);
  }
  const { warnings } = await owner.importMembers({ teamId, file: sheet('Bayo,08037770000,,'), dryRun: true });
  assert.match(warnings[0], /already in the team with another contact: Bayo/);
});

test('a corrected sheet previews, then applies, new leads and areas, under the headers that people use', async () => {
  for (const headers of ['Mobile number,Team lead', 'Contact number,Manager', 'Phone,Lead phone number']) {
    const { teamId, owner } = await emptyTeam(server);
    await owner.importMembers({ teamId, file: sheet('Ada,08031110001,Bayo,Hill', 'Bayo,08031110002,,Hill') });
    const file = `Name,${headers},Area\nBayo,08031110002,Chi,Docks\nChi,08031110003,08031110001,\nAda,08031110001,,`;
    const { changes } = await owner.importMembers({ teamId, file, dryRun: true });
    assert.deepEqual(changes, [
      { row: 2, name: 'Bayo', moves: true, leadName: 'Chi', areaName: 'Docks' },
      { row: 4, name: 'Ada', moves: true, leadName: null, areaName: null },
    ]);
    assert.deepEqual(await leadsOf(owner, teamId), { Ada: 'Bayo', Bayo: null });
    assert.deepEqual((await owner.importMembers({ teamId, file })).changes, changes);
    assert.deepEqual(await leadsOf(owner, teamId), { Ada: null, Bayo: 'Chi', Chi: 'Ada' });
    for (const again of [file, 'Name,Phone\nBayo,08031110002'])
      assert.deepEqual((await owner.importMembers({ teamId, file: again })).changes, []);
    const circle = await owner.importMembers({ teamId, file: sheet('Ada,08031110001,Bayo,'), dryRun: true });
    assert.match(circle.rejectedRows[0].problems[0], /comes back/);
  }
});

test('a lead’s sheet neither doubles nor changes other branches, and moves nobody who has joined', async () => {
  const { teamId, owner, lead, join, invite } = await smallTeam(server);
  await invite({ name: 'Elsewhere', phone: '+2348031110007' });
  await join({ name: 'Joined', under: lead, phone: '+2348031110008' });
  const before = await leadsOf(owner, teamId);
  const file = sheet('Else,08031110007,Wale Worker,Docks', 'Joined,08031110008,Wale Worker,');
  const { imported, changes, rejectedRows } = await lead.importMembers({ teamId, file });
  assert.deepEqual([imported, changes, rejectedRows.map(({ row }) => row)], [0, [], [3]]);
  assert.deepEqual(await leadsOf(owner, teamId), before);
});

test('a preview does not tell a member who is in other branches, and the owner hears of a sheet that skips them', async () => {
  const { teamId, owner, worker, invite } = await smallTeam(server);
  const input = { teamId, file: sheet('Guess,08031110007,,', 'Under,08031110009,08031110007,') };
  const before = await worker.importMembers({ ...input, dryRun: true });
  await invite({ phone: '+2348031110007' });
  assert.deepEqual(await worker.importMembers({ ...input, dryRun: true }), before);
  assert.equal((await owner.importMembers({ ...input, dryRun: true })).alreadyInTeam, 1);
  assert.equal((await worker.importMembers(input)).imported, 0);
  assert.equal((await owner.listNotifications()).items[0].detail.event, 'overlap');
});

test('a station column posts new and present members, by code or by name', async () => {
  const { teamId, owner, hall, at } = await pollingDay(server);
  const file =
    'Name,Phone,Polling station\nAda,08031110001,s2\nLena,08030000001,town hall\nLost,08031110003,S9';
  for (const dryRun of [true, false, false]) {
    const { posted, rejectedRows } = await owner.importMembers({ teamId, file, dryRun });
    assert.deepEqual([posted, rejectedRows.map(({ name }) => name)], [2, ['Lost']]);
  }
  assert.equal((await owner.getStationWork(at(hall))).people.length, 2);

  const early = await emptyTeam(server);
  const { imported, warnings } = await early.owner.importMembers({ teamId: early.teamId, file });
  assert.equal(imported, 3);
  assert.match(warnings[0], /Stations were not read/);
});

test('a number is read as spreadsheets, contacts and each country’s exit code write it', () => {
  const uk = '+447400123456';
  for (const [defaultCountry, typed, stored] of [
    [undefined, '923001234567', '+923001234567'],
    ['NG', '923001234567', '+923001234567'],
    ['PK', '923001234567', '+923001234567'],
    [undefined, '(+44) 7400 123456', uk],
    [undefined, '\u202D+44 7400 123456\u202C', uk],
    ['AU', '0011 44 7400 123456', uk],
    ['NG', '009447400123456', uk],
    ['KE', '000 44 7400 123456', uk],
    ['TH', '001 44 7400 123456', uk],
    ['NG', '0044 7400 123456', uk],
    ['NG', '009 1 202 555 0100', '+12025550100'],
    ['NG', '0091 98123 45678', '+919812345678'],
    [undefined, '2025550100', null],
  ])
    assert.equal(readPhone({ defaultCountry }, typed), stored, typed);
});

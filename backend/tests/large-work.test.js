import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { sql } from 'kysely';
import { countRows } from '../src/services/elections/queries.js';
import { notify } from '../src/services/notifications/notify.js';
import { boundariesFile, newElection, square } from './support/imports.js';
import { startTestServer } from './support/server.js';
import { teamSheet } from './support/team-sheet.js';
import { emptyTeam, smallTeam } from './support/teams.js';

const MEMBERS = 320;
let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const stored = (table, where) => countRows(server.ctx.db.read.selectFrom(table).where((eb) => eb.and(where)));

async function largeTeam() {
  const team = await smallTeam(server);
  const { teamId, owner } = team;
  const { members } = await owner.importMembers({ teamId, file: teamSheet(MEMBERS) });
  const { count } = await owner.assignTasks({ teamId, title: 'Canvass', audience: 'everyone' });
  await server.runJobs();
  return { ...team, members, count };
}

test('a long sheet keeps everyone under their lead, and gives the same links when sent again', async () => {
  const { teamId, owner } = await emptyTeam(server);
  const input = { id: randomUUID(), teamId, file: teamSheet(MEMBERS) };
  const [first, again] = await Promise.all([owner.importMembers(input), owner.importMembers(input)]);
  assert.deepEqual([first.imported, first.rejectedRows, again.members], [MEMBERS, [], first.members]);
  const { chain } = await owner.getMember({ teamId, memberId: first.members.at(-1).id });
  assert.deepEqual(
    chain.map(({ name }) => name),
    ['Sheet Person30', 'Sheet Person2', 'Olivia Owner'],
  );
  assert.equal((await owner.renewInvitations({ teamId })).members.length, MEMBERS);
});

test('everyone in a large team gets a task once, and deleting it ends access at once and leaves nothing', async () => {
  const { teamId, owner, lead, worker, members, count } = await largeTeam();
  assert.deepEqual([count, (await owner.getTeam({ teamId })).openTasks], [MEMBERS + 2, MEMBERS + 2]);
  const { id: reportId } = await worker.createReport({ teamId, type: 'status', text: 'All calm' });

  await owner.deleteTeam({ teamId });
  const replies = await Promise.all([
    owner.attempt('getTeam', { teamId }),
    lead.attempt('getReport', { reportId }),
    server.visitor.attempt('previewInvitation', { code: members[0].joinCode }),
  ]);
  assert.ok(replies.every(({ status }) => status >= 400 && status < 500));
  assert.deepEqual([(await worker.listTasks()).items, (await worker.listTeams()).items], [[], []]);
  await server.runJobs();
  assert.equal(await stored('teams', { id: teamId }), 0);
  assert.equal(await stored('searchTerms', { scope: `team:${teamId}` }), 0);
});

test('notifications go after 90 days, however many there are', async () => {
  const reader = await server.person();
  const tell = (times) =>
    server.ctx.db.write(async (tx) => {
      for (let time = 0; time < times; time++)
        await notify(tx, [reader.id], { kind: 'team.removed', subjectId: randomUUID() });
    });
  await tell(300);
  server.clock.advance(2 * DAY);
  await tell(1);
  assert.notEqual((await reader.listNotifications()).items.length, 1);
  server.clock.advance(89 * DAY);
  await server.runJobs();
  assert.equal((await reader.listNotifications()).items.length, 1);
});

test('the overview map is drawn after an import, and again when a boundary changes', async () => {
  const { id: electionId, load } = await newElection(server, await server.admin());
  for (const west of [0, 5]) {
    await load('constituencies', boundariesFile([{ code: 'R1', name: 'Riverside' }, square(west, 0, 10)]));
    await server.runJobs();
    assert.equal(await stored('overviews', { electionId }), 1);
    const { topology } = await server.visitor.getOverview({ electionId });
    assert.deepEqual(topology.transform.translate, [west, 0]);
  }
});

test('a long read that fails says why, and the next one works', async () => {
  const { aside } = server.ctx.db;
  await assert.rejects(sql`select * from nothing_here`.execute(aside), /nothing_here/);
  assert.deepEqual((await sql`select 1 as one`.execute(aside)).rows, [{ one: 1 }]);
});

test('pages read at the same moment each get their own rows, also around one that fails', async () => {
  const { lists } = server.ctx.db;
  const texts = Array.from({ length: 20 }, (_, number) => `"page" ${number} محلہ`);
  const queries = texts.map((text) => sql`select cast(${text} as text) as text`);
  const outcomes = await Promise.allSettled(
    queries.toSpliced(10, 0, sql`select * from nothing_here`).map((query) => query.execute(lists)),
  );
  assert.deepEqual(
    outcomes.map(({ value }) => value?.rows[0].text),
    texts.toSpliced(10, 0, undefined),
  );
});

test('the kept index of stations follows an import, a move and a deletion', async () => {
  const admin = await server.admin();
  const { id: electionId, load, stations } = await newElection(server, admin);
  const world = { electionId, west: -10, south: -10, east: 10, north: 10 };
  const pins = async () => (await server.visitor.getStationPins(world)).pins;
  await load('constituencies', 'code,name\nH1,Hilltop');
  assert.deepEqual(await pins(), []);
  await load('stations', 'constituency,name,lat,lng\nH1,Hall,1,2');
  assert.deepEqual(await pins(), [[2, 1, 1]]);
  const [{ id: stationId }] = await stations('Hilltop');
  await admin.updateStation({ stationId, name: 'Hall', lat: 3, lng: 4 });
  assert.deepEqual(await pins(), [[4, 3, 1]]);
  await admin.deleteStation({ stationId });
  assert.deepEqual(await pins(), []);
});

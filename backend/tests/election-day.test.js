import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@election-platform/contract/limits';
import { chunksOf } from '../src/db/rows.js';
import { refused } from './support/client.js';
import { startPushService } from './support/push-service.js';
import { attachPhoto, emergency, feedOf, noticesAbout, report } from './support/reports.js';
import { startTestServer } from './support/server.js';
import { emptyTeam } from './support/teams.js';

const LEVELS = { Region: 4, District: 16, Ward: 64, Worker: 516 };

/** Each person's name with their lead's, workers first so that no row follows its lead. */
function roster() {
  const levels = Object.entries(LEVELS);
  const people = levels.flatMap(([title, count], level) => {
    const [leadTitle, leadCount] = levels[level - 1] ?? [];
    return Array.from({ length: count }, (_, n) => [
      `${title}${n}`,
      leadTitle && `${leadTitle}${n % leadCount}`,
    ]);
  });
  return people.reverse();
}

async function inBatches(items, work) {
  const results = [];
  for (const batch of chunksOf(items, 50)) results.push(...(await Promise.all(batch.map(work))));
  return results;
}

test('600 people on election day: a lead is removed, and an emergency queued under them misses nobody', async (t) => {
  const expo = await startPushService();
  const server = await startTestServer({ env: expo.env });
  t.after(() => server.close().then(expo.close));
  const { teamId, owner } = await emptyTeam(server);

  const contactOf = (name) => (name ? `${name}@example.org` : '');
  const lines = roster().map(([name, lead]) => [name, contactOf(name), contactOf(lead), 'North'].join());
  const sheet = await owner.importMembers({ teamId, file: ['name,contact,lead,area', ...lines].join('\n') });
  assert.deepEqual(
    sheet.levels.map(({ count }) => count),
    Object.values(LEVELS),
  );
  const members = await inBatches(sheet.members, async ({ id, name, joinCode }) => {
    const person = await server.person({ name });
    await person.joinTeam({ code: joinCode });
    return { ...person, name, memberId: id, phone: await expo.phoneOf(person) };
  });
  assert.equal(members.length, 600);
  const everyone = [...members, { ...owner, name: 'Owner', phone: await expo.phoneOf(owner) }];
  const [worker, ward, removed, region] = ['Worker0', 'Ward0', 'District0', 'Region0'].map((name) =>
    members.find((member) => member.name === name),
  );

  // Morning: every worker checks in.
  const workers = members.filter(({ name }) => name.startsWith('Worker'));
  const morning = (await inBatches(workers, (each) => report(each, teamId)))[workers.indexOf(worker)];
  const { mediaId } = await attachPhoto(worker, morning.id);
  await removed.getMedia({ mediaId });
  assert.deepEqual([(await feedOf(owner, teamId)).length, (await feedOf(removed, teamId)).length], [516, 33]);
  const socket = await server.socket(removed);

  // Midday: the worker writes with no signal, and a lead above them is removed before it is sent.
  const queued = { id: randomUUID(), writtenAt: new Date(server.clock.now()).toISOString() };
  await owner.removeMember({ teamId, memberId: removed.memberId });
  await socket.next('team.updated');
  server.clock.advance(HOUR / 2);
  await Promise.all([1, 2, 3].map(() => emergency(worker, teamId, queued)));
  const reportId = queued.id;

  const told = await inBatches(everyone, async (person) =>
    (await noticesAbout(person, reportId)).map(() => person.name),
  );
  assert.deepEqual(told.flat().sort(), ['Owner', 'Region0', 'Ward0']);

  async function pushesAfter(minutes) {
    server.clock.advance(minutes * MINUTE);
    await server.runJobs();
    const alarms = expo.sent.filter(({ data }) => data.subjectId === reportId && data.urgent);
    return alarms.map(({ to }) => everyone.find(({ phone }) => phone === to).name).sort();
  }
  const each = (times) => ['Owner', 'Region0', 'Ward0'].flatMap((name) => Array(times).fill(name));
  assert.deepEqual(await pushesAfter(0), each(1));
  assert.deepEqual(await pushesAfter(5), each(2));
  assert.deepEqual(await pushesAfter(5), each(3));
  await region.takeEmergency({ reportId });
  assert.deepEqual(await pushesAfter(5), each(3));
  assert.deepEqual(await pushesAfter(30), each(3));
  assert.deepEqual(await noticesAbout(ward, reportId), ['report.created']);
  const seen = await worker.getReport({ reportId });
  assert.deepEqual([seen.takenByName, seen.writtenAt], ['Region0', queued.writtenAt]);

  await ward.commentOnReport({ reportId: morning.id, text: 'Thank you' });
  const since = queued.writtenAt;
  for (const call of [
    'listTeamReports',
    'exportReports',
    'getTeamOverview',
    'listQuietMembers',
    'listMembers',
  ])
    await refused(removed[call]({ teamId, since }), 'not_in_team');
  for (const id of [morning.id, reportId]) await refused(removed.getReport({ reportId: id }), 'not_found');
  await refused(removed.getMedia({ mediaId }), 'not_found');
  assert.equal((await removed.listEmergencies({ teamId })).count, 0);
  await socket.settled();
  assert.deepEqual(
    socket.events.filter(({ type }) => type.startsWith('report.')),
    [],
  );
});

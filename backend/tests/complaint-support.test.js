import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { removeSupportsOf } from '../src/services/complaints/withdrawal.js';
import { refused } from './support/client.js';
import { filedComplaint, gatherSupport, WATER_MAIN } from './support/complaints.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.close());

const rowsOf = ({ complaintId }) =>
  server.ctx.db.read.selectFrom('supports').selectAll().where('complaintId', '=', complaintId).execute();

async function eventsOf(person) {
  await server.runJobs();
  const { items } = await person.listNotifications();
  return items.map(({ kind, detail }) => detail.event ?? kind).sort();
}

test('the 50th support makes a petition, and everyone involved hears of it once', async () => {
  const { area, author, ref } = await filedComplaint(server);
  const candidate = await server.candidate({ area });
  await candidate.supportComplaint(ref);
  const [early] = await gatherSupport(server, ref, 48);
  assert.equal((await author.getComplaint(ref)).status, 'open');

  const fiftieth = await server.person();
  assert.deepEqual(await fiftieth.supportComplaint(ref), { supportCount: 50, status: 'petition' });
  await gatherSupport(server, ref, 3);
  for (const person of [author, early, fiftieth, candidate])
    assert.deepEqual(await eventsOf(person), ['petition']);
});

test('a crowd that supports at once is counted exactly, and promotes it once', async () => {
  const { author, ref } = await filedComplaint(server);
  const people = await server.people(120);
  const replies = await Promise.all(
    people.map((person) => person.supportComplaint({ ...ref, id: randomUUID() })),
  );
  assert.equal(new Set(replies.map(({ supportCount }) => supportCount)).size, 120);
  assert.equal(replies.filter(({ status }) => status === 'open').length, 49);
  assert.equal((await author.getComplaint(ref)).supportCount, 120);
  assert.equal((await rowsOf(ref)).length, 120);
  assert.deepEqual(await eventsOf(author), ['petition']);
});

test('one person who sends 20 supports at once counts once', async () => {
  const { ref } = await filedComplaint(server);
  const person = await server.person();
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => person.attempt('supportComplaint', ref)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...Array(19).fill(409)]);
  assert.equal((await rowsOf(ref)).length, 1);
  assert.equal((await person.getComplaint(ref)).supportCount, 1);
});

test('a replayed support gets its first reply, and its id serves nothing else', async () => {
  const [{ ref }, other] = [await filedComplaint(server), await filedComplaint(server)];
  const person = await server.person();
  const support = { ...ref, id: randomUUID() };
  const first = { supportCount: 1, status: 'open' };
  assert.deepEqual(await Promise.all([1, 2, 3].map(() => person.supportComplaint(support))), [
    first,
    first,
    first,
  ]);
  await gatherSupport(server, ref, 2);
  assert.deepEqual(await person.supportComplaint(support), first);
  await refused(person.supportComplaint({ ...ref, id: randomUUID() }), 'already_supported');
  await refused(person.supportComplaint({ ...other.ref, id: support.id }), 'id_reused');
});

test('the author, a visitor and a latecomer cannot support, and are told why beforehand', async () => {
  const { author, ref } = await filedComplaint(server);
  const late = await server.person();
  assert.equal((await author.attempt('supportComplaint', ref)).status, 403);
  assert.equal((await author.getComplaint(ref)).viewer.supportBlocker, 'own_complaint');
  await refused(server.visitor.supportComplaint(ref), 'sign_in_needed');
  await refused(late.supportComplaint({ complaintId: randomUUID() }), 'not_found');
  await author.resolveOwnComplaint({ ...ref, text: 'Mended.' });
  await refused(late.supportComplaint(ref), 'complaint_closed');
  assert.equal((await late.getComplaint(ref)).viewer.supportBlocker, 'complaint_closed');
});

test('whoever has it open is told of each support', async () => {
  const { ref } = await filedComplaint(server);
  const socket = await server.socket();
  socket.send({ type: 'watch', subjectId: ref.complaintId });
  await socket.settled();
  await gatherSupport(server, ref, 1);
  assert.equal((await socket.next('petition.updated')).subjectId, ref.complaintId);
  socket.close();
});

test('muting silences one complaint for one person, until they undo it', async () => {
  const { area, author, ref } = await filedComplaint(server);
  const [quiet, keen] = await gatherSupport(server, ref, 2);
  await Promise.all([quiet, author].map((person) => person.muteComplaint({ ...ref, muted: true })));
  assert.equal((await quiet.getComplaint(ref)).viewer.muted, true);
  await refused((await server.person({ area })).muteComplaint({ ...ref, muted: true }), 'supporters_only');
  await gatherSupport(server, ref, 48);
  assert.deepEqual([await eventsOf(quiet), await eventsOf(author)], [[], []]);
  assert.deepEqual(await eventsOf(keen), ['petition']);

  await quiet.muteComplaint({ ...ref, muted: false });
  await author.resolveOwnComplaint({ ...ref, text: 'Mended.' });
  assert.deepEqual(await eventsOf(quiet), ['resolve']);
  assert.deepEqual(await eventsOf(keen), ['resolve']);
});

test('removing supports lowers every count but never the status', async () => {
  const { area, author, ref } = await filedComplaint(server);
  const [leaver] = await gatherSupport(server, ref, 50, { area });
  assert.equal(await server.ctx.db.write((tx) => removeSupportsOf(tx, leaver.id)), 1);
  const { supportCount, residentCount, trendCount, supportByDay, status, promotedAt } =
    await author.getComplaint(ref);
  assert.deepEqual([supportCount, residentCount, trendCount, status], [49, 49, 49, 'petition']);
  assert.equal(
    supportByDay.reduce((sum, { count }) => sum + count, 0),
    49,
  );

  await gatherSupport(server, ref, 1);
  assert.equal((await author.getComplaint(ref)).promotedAt, promotedAt);
  assert.deepEqual(await eventsOf(author), ['petition']);
});

test('trending counts residents alone, for seven days', async () => {
  server.clock.set('2040-03-01T12:00:00Z');
  const { area, author, ref } = await filedComplaint(server);
  const later = await author.createComplaint({ ...WATER_MAIN, constituencyId: area.id });
  const ranking = async (sort) => {
    await server.runJobs();
    const { items } = await author.listComplaints({ scope: 'areas', sort });
    return items.map(({ id, trendCount }) => [id === later.id ? 'later' : 'first', trendCount]);
  };
  await gatherSupport(server, ref, 3, { area });
  server.clock.advance(6 * DAY);
  await gatherSupport(server, ref, 4);
  await gatherSupport(server, { complaintId: later.id }, 2, { area });
  assert.deepEqual(await ranking('trending'), [
    ['first', 3],
    ['later', 2],
  ]);

  server.clock.advance(DAY);
  assert.deepEqual(await ranking('trending'), [['later', 2]]);
  assert.deepEqual(await ranking('supported'), [
    ['first', 0],
    ['later', 2],
  ]);
  const { residentCount, supportByDay } = await server.visitor.getComplaint(ref);
  assert.equal(residentCount, 3);
  assert.deepEqual(supportByDay, [
    { day: '2040-03-01', count: 3 },
    { day: '2040-03-07', count: 4 },
  ]);
});

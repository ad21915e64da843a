import assert from 'node:assert/strict';
import { after, afterEach, mock, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { calls, PRIORITIES, settingOf } from '@election-platform/contract/calls';
import { WaitingLine } from '../src/platform/waiting-line.js';
import { WATER_MAIN } from './support/complaints.js';
import { eventually } from './support/ports.js';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

const server = await startTestServer();
const { admission, db } = server.ctx;
after(server.close);
afterEach(() => mock.restoreAll());

const times = (length, work) => Array.from({ length }, (_, index) => work(index));
const untilWaiting = (priority, count) =>
  eventually(`${count} to wait`, () => admission.waiting(priority) === count, 10);
const statusesOf = async (replies) => new Set((await Promise.all(replies)).map(({ status }) => status));

/** Makes the server believe that its database is far behind. Gives the function that ends that. */
function fallBehind() {
  const backlog = mock.method(db, 'writesUnderWay', () => Infinity);
  return () => backlog.mock.restore();
}

test('every call has a priority that the server knows', () => {
  for (const call of Object.values(calls))
    assert.ok(PRIORITIES.includes(settingOf(call.priority, {})), call.name);
});

test('an emergency overtakes a crowd, the excess is told when to return, and those who waited are served', async () => {
  const { teamId, lead, join } = await smallTeam(server);
  const [worker, crowd, area] = [await join({ under: lead }), await server.people(4), await server.area()];
  const catchUp = fallBehind();
  const waiting = times(64, (index) => crowd[index % 4].attempt('markNotificationsRead'));
  const status = worker.attempt('createReport', { teamId, type: 'status', text: 'All quiet' });
  await untilWaiting('normal', 64);
  await untilWaiting('field', 1);
  await sleep(1050);

  const excess = await crowd[0].attempt('createComplaint', { ...WATER_MAIN, constituencyId: area.id });
  assert.deepEqual([excess.status, excess.body.error.code], [503, 'overloaded']);
  assert.ok(Number(excess.headers.get('retry-after')) > 0);

  const { id: reportId } = await worker.createReport({ teamId, type: 'emergency', text: 'Help' });
  await lead.takeEmergency({ reportId });
  assert.equal(admission.waiting('normal'), 64);

  catchUp();
  assert.deepEqual(await statusesOf(waiting), new Set([200]));
  assert.equal((await status).body.text, 'All quiet');
  assert.deepEqual((await server.visitor.listComplaints({ constituencyId: area.id })).items, []);
});

test('what one account sends beyond its share waits behind everyone else', async () => {
  const greedy = await server.person();
  const catchUp = fallBehind();
  const replies = times(50, () => greedy.attempt('markNotificationsRead'));
  await untilWaiting('low', 18);
  assert.equal(admission.waiting('normal'), 32);
  catchUp();
  assert.deepEqual(await statusesOf(replies), new Set([200]));
});

test('a burst is taken whole, while a flood is cut to what can be served soon', () => {
  const line = new WaitingLine();
  assert.ok(times(2000, () => line.join({ arrivedAt: 0 })).every(Boolean));
  assert.deepEqual([...line.takeOverdue(2000)], []);
  times(2000, (now) => line.takeNext(now));

  const waits = times(5000, (passed) => {
    const now = 10_000 + passed;
    times(3, () => line.join({ arrivedAt: now }));
    Array.from(line.takeOverdue(now));
    return now - line.takeNext(now).arrivedAt;
  });
  assert.ok(Math.max(...waits) < 1100);
  assert.ok(waits.at(-1) < 100);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { calls, settingOf } from '@election-platform/contract/calls';
import { RATES } from '../src/platform/rates.js';
import { refused } from './support/client.js';
import { filedComplaint, WATER_MAIN } from './support/complaints.js';
import { PASSWORD } from './support/fixtures.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

async function repeat(count, work) {
  for (let done = 0; done < count; done++) await work(done);
}

test('every call names an allowance that exists', () => {
  for (const { name, rate = 'write' } of Object.values(calls))
    for (const user of [null, {}]) assert.ok((settingOf(rate, {}, user) ?? 'write') in RATES, name);
});

test('a day’s queue of complaints is taken at once, replays and mistakes cost nothing, and a loop is stopped', async () => {
  const [area, [author, neighbour]] = [await server.area(), await server.people(2)];
  const complaint = () => ({ ...WATER_MAIN, id: randomUUID(), constituencyId: area.id });
  const queue = Array.from({ length: 100 }, complaint);
  const mistake = await author.attempt('createComplaint', { ...complaint(), constituencyId: randomUUID() });
  assert.notEqual(mistake.status, 200);
  await repeat(3, () => author.createComplaint(queue[0]));
  await Promise.all(queue.map(author.createComplaint));

  const stopped = await author.attempt('createComplaint', complaint());
  assert.deepEqual([stopped.status, stopped.body.error.code], [429, 'too_many_today']);
  assert.match(stopped.body.error.message, /100 a day/);
  assert.ok(Number(stopped.headers.get('retry-after')) > 3600);
  assert.equal((await author.createComplaint(queue[99])).id, queue[99].id);
  const { id: complaintId } = await neighbour.createComplaint(complaint());
  await author.supportComplaint({ complaintId });
});

test('whoever reports content in a loop is stopped, and their town can still report and register', async () => {
  const { ref } = await filedComplaint(server);
  const [looper, neighbour] = await server.people(2);
  const report = { kind: 'complaint', subjectId: ref.complaintId, reason: 'abuse' };
  await repeat(60, () => looper.reportContent(report));
  await refused(looper.reportContent(report), 'too_many_today');
  await repeat(100, () => server.visitor.reportContent(report));
  await refused(server.visitor.reportContent(report), 'too_many_requests');
  await neighbour.reportContent(report);
  await server.visitor.register({
    name: 'New',
    email: 'new@example.org',
    password: PASSWORD,
    acceptTerms: true,
  });
});

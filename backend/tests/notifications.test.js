import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';
import { DAY, MINUTE } from '@election-platform/contract/limits';
import { insertRows } from '../src/db/rows.js';
import { notifyMany } from '../src/services/notifications/fan-out.js';
import { notify, repeatPush } from '../src/services/notifications/notify.js';
import { refused } from './support/client.js';
import { startPushService } from './support/push-service.js';
import { startTestServer } from './support/server.js';

let server, expo, ada, phone;

const task = (more) => ({ kind: 'task.assigned', subjectId: randomUUID(), ...more });
const emergency = () => ({ kind: 'report.created', subjectId: randomUUID(), urgent: true });
const rowsOf = (table) => server.ctx.db.read.selectFrom(table).selectAll().execute();

async function tell(people, notice, send = notify) {
  await server.ctx.db.write((tx) =>
    send(
      tx,
      people.map(({ id }) => id),
      notice,
    ),
  );
  await server.runJobs();
}

async function later(milliseconds) {
  server.clock.advance(milliseconds);
  await server.runJobs();
}

/** Residents of a new area, each with a phone. */
async function town(size) {
  const area = await server.area();
  const ids = Array.from({ length: size }, () => randomUUID());
  await server.ctx.db.write(async (tx) => {
    const add = (table, row) => insertRows(tx, table, ids.map(row));
    await add('users', (id) => ({ id, name: 'Resident', passwordHash: '', createdAt: 0 }));
    await add('residences', (userId) => ({ userId, areaId: area.id }));
    await add('sessions', (id) => ({ id, userId: id, createdAt: 0 }));
    await add('devices', (id) => ({
      id,
      userId: id,
      sessionId: id,
      token: `ExpoPushToken[${id}]`,
      createdAt: 0,
    }));
  });
  return { table: 'residences', where: { areaId: area.id }, except: [ids[0]] };
}

beforeEach(async () => {
  expo = await startPushService();
  server = await startTestServer({ env: { ...expo.env, EXPO_ACCESS_TOKEN: 'access' } });
  ada = await server.person();
  phone = await expo.phoneOf(ada);
});
afterEach(async () => {
  await server.close();
  expo.close();
});

test('a notice reaches its person by feed, socket and push, and nobody else', async () => {
  const ben = await server.person();
  const [mine, his] = [await server.socket(ada), await server.socket(ben)];
  const notice = task();
  await tell([ada, ada], notice);

  assert.equal((await mine.next('task.assigned')).subjectId, notice.subjectId);
  assert.deepEqual(
    (await ada.listNotifications()).items.map(({ subjectId }) => subjectId),
    [notice.subjectId],
  );
  assert.deepEqual(
    expo.sent.map(({ to, body, data }) => [to, body, data]),
    [[phone, 'You have a new task', notice]],
  );
  assert.equal(expo.requests[0].authorization, 'Bearer access');
  await his.settled();
  assert.ok(!his.events.some(({ subjectId }) => subjectId));
  assert.deepEqual(await ben.countUnread(), { count: 0 });
});

test('reading one subject, or everything shown so far, lowers the unread count', async () => {
  const first = task();
  await tell([ada], first);
  await tell([ada], task());
  const upTo = (await ada.listNotifications()).items[0].createdAt;
  server.clock.advance(MINUTE);
  await tell([ada], task());

  assert.deepEqual(await ada.markNotificationsRead({ subjectIds: [first.subjectId] }), { count: 2 });
  assert.deepEqual(await ada.markNotificationsRead({ upTo }), { count: 1 });
  assert.deepEqual(
    (await ada.listNotifications()).items.map(({ read }) => read),
    [false, true, true],
  );
});

test("a toggle stops a topic's pushes but not its feed entries, and never an emergency", async () => {
  const { push } = await ada.updateNotificationSettings({ push: { tasks: false, reports: false } });
  await tell([ada], task());
  await tell([ada], emergency());

  assert.deepEqual([push.tasks, push.petitions], [false, true]);
  assert.deepEqual(
    expo.sent.map(({ channelId, priority }) => [channelId, priority]),
    [['emergency', 'high']],
  );
  assert.deepEqual(await ada.countUnread(), { count: 2 });

  await ada.updateNotificationSettings({ push: { tasks: true } });
  await tell([ada], task());
  assert.equal(expo.sent.length, 2);
});

test("an emergency's push repeats with no second feed entry", async () => {
  const notice = emergency();
  await tell([ada], notice);
  await tell([ada], notice, repeatPush);
  assert.equal(expo.sent.length, 2);
  assert.deepEqual(await ada.countUnread(), { count: 1 });
});

test('a phone gets nothing after signing out, or for its former user', async () => {
  const ben = await server.person();
  await ben.registerDevice({ token: phone });
  await ben.registerDevice({ token: phone });
  await tell([ada], task());
  await ben.logout();
  await tell([ben], task());

  assert.deepEqual(expo.sent, []);
  assert.ok((await refused(ada.registerDevice({ token: 'hello' }), 'invalid_input')).fields.token);
});

test('a push is tried again after a 429 or a 5xx, and arrives once', async () => {
  expo.failures.push(503, 429, 429, 429);
  await tell([ada], task());
  assert.deepEqual(expo.sent, []);
  assert.deepEqual(await ada.countUnread(), { count: 1 });

  for (let round = 0; round < 3; round++) await later(MINUTE);
  assert.equal(expo.sent.length, 1);
});

test('a push that is refused, or cannot be sent for a day, is dropped and its feed entry stays', async () => {
  expo.failures.push(400, 503, 503, 503);
  await tell([ada], task());
  await tell([ada], task());
  await later(DAY);

  assert.deepEqual([expo.sent, await rowsOf('pushes')], [[], []]);
  assert.deepEqual(await ada.countUnread(), { count: 2 });
});

test('an uninstalled phone is forgotten, whether its ticket or its receipt says so', async () => {
  const [ben, cy] = await server.people(2);
  expo.ticketErrors[await expo.phoneOf(ben)] = 'DeviceNotRegistered';
  expo.receiptErrors[await expo.phoneOf(cy)] = 'DeviceNotRegistered';
  await tell([ada, ben, cy], task());
  assert.equal((await rowsOf('devices')).length, 2);

  await later(16 * MINUTE);
  assert.deepEqual(
    (await rowsOf('devices')).map(({ token }) => token),
    [phone],
  );
  assert.deepEqual(await rowsOf('pushes'), []);
});

test("another app's token, or too much detail, costs nobody their push", async () => {
  const ben = await server.person();
  await expo.phoneOf(ben, 'other');
  await tell([ada, ben], task({ detail: { ids: 'x'.repeat(5000) } }));
  assert.equal(expo.sentTo(phone).length, 1);
});

test('a whole town gets one entry and one push each, in batches, and an emergency overtakes it', async () => {
  const audience = await town(1200);
  await server.ctx.db.write((tx) => notifyMany(tx, audience, task()));
  await tell([ada], emergency());

  assert.equal(new Set(expo.sent.map(({ to }) => to)).size, 1200);
  assert.equal(expo.sent.length, 1200);
  assert.equal((await rowsOf('notifications')).length, 1200);
  assert.ok(expo.requests.every(({ count }) => count <= 100));
  assert.ok(expo.sent.findIndex(({ to }) => to === phone) < 1000);

  await later(16 * MINUTE);
  assert.deepEqual(await rowsOf('pushes'), []);
});

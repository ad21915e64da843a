import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@election-platform/contract/limits';
import { scheduleJob, startJobs } from '../src/platform/jobs.js';
import { startTestServer } from './support/server.js';

/** A server with one more job, `post`, which fails until `gateway.isUp`. */
async function withGateway(t, definition) {
  const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  const gateway = { isUp: false, tries: 0, sent: [] };
  async function run(_ctx, payload) {
    gateway.tries += 1;
    if (!gateway.isUp) throw new Error('No route to ada@example.org or +2348030000000');
    gateway.sent.push(payload);
  }
  const jobs = await startJobs(server.ctx, { post: { run, ...definition } });
  t.after(() => jobs.stop().then(server.close));
  async function passHours(hours) {
    for (let hour = 0; hour < hours; hour++) {
      server.clock.advance(HOUR);
      await jobs.runDue();
    }
  }
  return { db: server.ctx.db, admin: await server.admin(), gateway, passHours };
}

test('a job that keeps failing is set aside, shown without contacts, and done when an administrator retries', async (t) => {
  const { db, admin, gateway, passHours } = await withGateway(t);
  await db.write((tx) => scheduleJob(tx, 'post', { letter: 1 }));
  await passHours(15);

  assert.equal(gateway.tries, 12);
  assert.equal((await admin.getAdminOverview()).failedJobs, 1);
  const [{ failedAt, ...job }] = (await admin.listFailedJobs()).items;
  assert.deepEqual(job, { name: 'post', count: 1, error: 'No route to … or …' });

  await admin.retryFailedJobs({ name: 'post' });
  await passHours(1);
  assert.ok((await admin.listFailedJobs()).items[0].failedAt > failedAt);

  gateway.isUp = true;
  await Promise.all([1, 2].map(() => admin.retryFailedJobs({ name: 'post' })));
  await passHours(1);
  assert.deepEqual([gateway.sent, (await admin.listFailedJobs()).items], [[{ letter: 1 }], []]);
});

test('a recurring job that keeps failing is shown, and recovers by itself', async (t) => {
  const { admin, gateway, passHours } = await withGateway(t, { every: HOUR });
  await passHours(14);
  assert.equal((await admin.listFailedJobs()).items.length, 1);

  gateway.isUp = true;
  await passHours(1);
  assert.deepEqual((await admin.listFailedJobs()).items, []);
});

test('a job during which the server keeps dying is set aside too', async (t) => {
  const { db, admin, gateway, passHours } = await withGateway(t);
  await db.write(async (tx) => {
    await scheduleJob(tx, 'post');
    await tx.updateTable('jobs').set({ attempts: 12 }).where('name', '=', 'post').execute();
  });
  await passHours(1);
  assert.deepEqual([gateway.tries, (await admin.listFailedJobs()).items[0].error], [0, null]);
});

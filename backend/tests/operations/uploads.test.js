import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { inWorker, resultOfWorker } from '../../src/platform/tables/in-worker.js';
import { emptyDeployment } from '../support/deployment.js';
import { eventually } from '../support/ports.js';
import { serverProcess } from '../support/processes.js';

const work = (body) => [`data:text/javascript,export function* work() { ${body} }`, 'work', null];

test('a voter list that was being read when the server died is private, and gone after a restart', async (t) => {
  const deployment = await emptyDeployment();
  const server = await serverProcess(deployment.env);
  t.after(() => server.stop().then(deployment.remove));
  const owner = await deployment.inside(
    async (_ctx, { area, candidate }) => candidate({ area: await area() }),
    server.url,
  );
  const folder = path.join(deployment.env.DATA_DIR, 'uploads');
  const file = `name,serial,constituency\n${'Ann,1,X\n'.repeat(900_000)}`;
  const cutOff = assert.rejects(owner.attempt('importVoters', { file }));
  await eventually('the upload', async () => (await readdir(folder)).length);
  await server.stop('SIGKILL');
  await cutOff;
  assert.deepEqual([(await readdir(folder)).length, (await stat(folder)).mode & 0o077], [1, 0]);
  await server.start();
  assert.deepEqual(await readdir(folder), []);
});

test('work that runs out of memory is refused for that reason, and the next is done', async () => {
  const hoard = work('for (const kept = []; ; ) kept.push(Array(1e6).fill(0.5));');
  await assert.rejects(resultOfWorker(...hoard, { lane: 'photos' }), { code: 'file_too_heavy' });
  assert.equal(await resultOfWorker(...work('yield 7'), { lane: 'photos' }), 7);
});

test("one account's files hold up neither another's nor an official import", async () => {
  const endless = (account) => inWorker(...work('for (;;) yield 1'), { lane: 'members', account });
  const readers = ['greedy', 'greedy', 'greedy', 'other'].map(endless);
  const firstValues = readers.map((reader) => reader.next());
  assert.equal((await firstValues.at(-1)).value, 1);
  assert.equal(await resultOfWorker(...work('yield 7')), 7);
  for (const reader of readers) await reader.return();
});

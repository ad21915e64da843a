import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { clientFor, refused } from '../support/client.js';
import { emptyDeployment } from '../support/deployment.js';
import { eventually } from '../support/ports.js';
import { startCluster } from '../support/postgres-cluster.js';
import { serverProcess } from '../support/processes.js';

/** Stands before PostgreSQL. A line for which `isSilent(line)` was ever true stays open and carries nothing more. */
async function startProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const proxy = { isSilent: () => false };
  const server = net.createServer((near) => {
    const far = net.connect(port, hostname);
    const line = {};
    const forward = (from, to) =>
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .on('data', (bytes) => {
          line.listens ||= bytes.includes('listen election_platform');
          line.isDead ||= proxy.isSilent(line);
          if (!line.isDead) to.write(bytes);
        });
    forward(near, far);
    forward(far, near);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(proxy, { url: Object.assign(url, { port: server.address().port }).href });
}

const SILENCES = { 'the event connection': (line) => line.listens, 'every connection': () => true };

async function survives(t, cluster, isSilent) {
  const deployment = await emptyDeployment(cluster);
  const proxy = await startProxy(deployment.env.DATABASE_URL);
  const other = await serverProcess(deployment.env);
  const server = await serverProcess({ ...deployment.env, DATABASE_URL: proxy.url });
  t.after(() => Promise.all([other.stop(), server.stop('SIGKILL')]).then(deployment.remove));
  const person = await deployment.inside((_ctx, fixtures) => fixtures.person(), server.url);
  await person.getMe();

  proxy.isSilent = isSilent;
  await clientFor(other.url, person.token).logout();
  await eventually('the silence to be noticed', () => server.output.includes('stopped answering'), 30);
  await refused(clientFor(server.url).health(), 'unavailable');
  assert.notEqual((await person.attempt('getMe')).status, 200);
  await refused(clientFor(server.url).health(), 'unavailable');

  proxy.isSilent = () => false;
  await eventually('health to pass', () => clientFor(server.url).health());
  await refused(person.getMe(), 'sign_in_needed');
}

test(
  'a server behind a silent proxy fails its health check, forgets a revoked token, and recovers',
  { concurrency: true },
  async (t) => {
    const cluster = await startCluster();
    t.after(cluster.close);
    await Promise.all(
      Object.entries(SILENCES).map(([name, isSilent]) =>
        t.test(`when it drops ${name}`, (each) => survives(each, cluster, isSilent)),
      ),
    );
  },
);

import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { eventually } from '../support/ports.js';

const healthOf = async ({ url }) => {
  const response = await fetch(`${url}/api/health`);
  return { status: response.status, ...(await response.json()) };
};
const untilHealth = (server, what, holds) =>
  eventually(`health to say ${what}`, async () => holds(await healthOf(server)));

/** Each fault strikes, checks that the server says so, ends, and leaves the server to recover by itself. */
export const faults = {
  async kill({ servers }, round) {
    const server = servers[round % servers.length];
    await sleep(Math.random() * 400);
    await server.stop('SIGKILL');
    await server.start();
  },

  async crashPostgres({ servers, cluster }) {
    await cluster.crash();
    await untilHealth(servers[0], 'unavailable', ({ status }) => status === 503);
    await sleep(2000);
    await cluster.start();
    for (const server of servers) await untilHealth(server, 'ready', ({ ok }) => ok);
  },

  async stopStore({ servers, store }) {
    await store.stop();
    await untilHealth(servers[0], 'no files', ({ files }) => files === false);
    await store.start();
    await untilHealth(servers[0], 'files', ({ files }) => files);
  },

  async failPushes({ expo }) {
    expo.failures.push(503, 429, 500, 503, 502);
    await eventually('the push service to fail five times', () => expo.failures.length === 0);
  },

  // Ballast is written, the database is capped at the size that it then has, and removing the ballast frees room.
  async fillDisk({ servers: [server], deployment }) {
    const run = (statement) => deployment.inside(({ db }) => db.write((tx) => statement.execute(tx)));
    await server.stop();
    await run(sql`insert into "rateCounts" (key, points) values ('ballast', zeroblob(100000000))`);
    await server.start({ SQLITE_MAX_PAGES: 1 });
    await untilHealth(server, 'unavailable', ({ status }) => status === 503);
    await sleep(2000);
    await run(sql`delete from "rateCounts"`);
    await untilHealth(server, 'ready', ({ ok }) => ok);
  },
};

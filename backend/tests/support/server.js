import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../../src/config.js';
import { openContext } from '../../src/context.js';
import { startServer } from '../../src/server.js';
import { clientFor } from './client.js';
import { emptyDatabase } from './database.js';
import { fixturesFor } from './fixtures.js';
import { openSocket } from './socket.js';

// A reply must be just what the contract says, so that no field leaks unlisted.
function checkReply(call, reply) {
  if (call.produces) return;
  const sent = JSON.parse(JSON.stringify(reply));
  assert.deepEqual(sent, call.output.parse(sent));
}

function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance: (milliseconds) => (offset += milliseconds),
    set: (time) => (offset = new Date(time) - Date.now()),
  };
}

/** A real server on an empty database and a free port. `env` adds settings, and `parts` joins the context. */
export async function startTestServer({ env, parts } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'election-test-'));
  const database = await emptyDatabase();
  const config = readConfig({
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    LOG_LEVEL: 'error',
    PUSH: 'off',
    ...env,
  });
  const ctx = await openContext(config, { clock: movableClock(), checkReply, ...parts });
  const { url, jobs, close } = await startServer(ctx);
  return {
    url,
    ctx,
    clock: ctx.clock,
    runJobs: jobs.runDue,
    visitor: clientFor(url),
    as: (token) => clientFor(url, token),
    socket: (client) => openSocket(url, client?.token),
    ...fixturesFor(ctx, url),
    async close() {
      await close();
      await database.drop();
      await rm(dataDir, { recursive: true });
    },
  };
}

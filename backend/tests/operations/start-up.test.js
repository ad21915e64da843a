import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { clientFor } from '../support/client.js';
import { emptyDeployment } from '../support/deployment.js';
import { eventually } from '../support/ports.js';
import { serverProcess } from '../support/processes.js';

test('a server that cannot store its set-up link says so, and goes on serving', async (t) => {
  const deployment = await emptyDeployment();
  const refusal = sql`create trigger no_room before insert on "setupCodes" begin select raise(abort, 'No room'); end`;
  await deployment.inside(({ db }) => db.write((tx) => refusal.execute(tx)));
  const server = await serverProcess(deployment.env);
  t.after(() => server.stop('SIGKILL').then(deployment.remove));

  await eventually('the fault to be logged', () => server.output.includes('no set-up link could be stored'));
  assert.deepEqual((await clientFor(server.url).listComplaints()).items, []);
});

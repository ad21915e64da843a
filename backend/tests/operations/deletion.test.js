import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../src/config.js';
import { openContext } from '../../src/context.js';
import { clientFor, refused } from '../support/client.js';
import { emptyDatabase } from '../support/database.js';
import { fixturesFor, PASSWORD as password } from '../support/fixtures.js';
import { eventually } from '../support/ports.js';
import { scratchFolder, serverProcess } from '../support/processes.js';

const VOTERS = 60_000;

test('an account whose deletion is cut short by kill -9 stays closed, and the deletion finishes by itself', async (t) => {
  const [folder, database] = [await scratchFolder(), await emptyDatabase()];
  const env = { DATA_DIR: folder.path, ...(database.url && { DATABASE_URL: database.url }) };
  const server = await serverProcess(env);
  const ctx = await openContext(readConfig({ ...env, PUSH: 'off' }));
  t.after(() => server.stop().then(ctx.db.close).then(database.drop).then(folder.remove));
  const count = async (table) =>
    (
      await ctx.db.read
        .selectFrom(table)
        .select((eb) => eb.fn.countAll().as('rows'))
        .executeTakeFirst()
    ).rows;

  const make = fixturesFor(ctx, server.url);
  const area = await make.area();
  const candidate = await make.candidate({ area });
  const rows = Array.from({ length: VOTERS }, (_, serial) => `${serial + 1},Voter ${serial},${area.code}`);
  await candidate.importVoters({
    file: new File([['serialNo,name,constituencyCode', ...rows].join('\n')], 'voters.csv'),
  });

  const asked = candidate.deleteMe({ password }).catch(() => {});
  await eventually('the deletion to begin', async () => (await count('voters')) < VOTERS);
  await server.stop('SIGKILL');
  await asked;
  assert.ok((await count('voters')) > 0, 'The deletion ended before the kill');

  await server.start();
  await refused(candidate.getMe(), 'sign_in_needed');
  await refused(clientFor(server.url).login({ email: candidate.user.email, password }), 'wrong_sign_in');
  await eventually('the deletion to finish', async () => (await count('users')) === 0);
  assert.equal(await count('voters'), 0);
});

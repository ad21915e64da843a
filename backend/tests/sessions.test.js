import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { PASSWORD as password } from './support/fixtures.js';
import { eventually } from './support/ports.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);
const { clock, ctx } = server;

const rowsOf = (table, { id }) =>
  ctx.db.read.selectFrom(table).selectAll().where('userId', '=', id).execute();

async function useAfter(days, client) {
  clock.advance(days * DAY);
  await client.getMe();
  const isRecorded = ({ usedAt }) => usedAt > clock.now() - DAY;
  await eventually('the use to be recorded', async () => (await rowsOf('sessions', client)).some(isRecorded));
}

for (const [roles, days] of [
  [[], 90],
  [['admin'], 7],
  [['officer'], 7],
]) {
  test(`the session of ${roles[0] ? `an ${roles[0]}` : 'a citizen'} ends after ${days} days unused, and use keeps it`, async () => {
    const [active, absent] = await server.people(2, { roles });
    await absent.getMe();
    await useAfter(days - 1, active);
    await useAfter(1, active);
    await refused(absent.getMe(), 'sign_in_needed');
    await server.runJobs();
    assert.deepEqual(await rowsOf('sessions', absent), []);
    await useAfter(days - 1, active);
  });
}

test('an ended sign-in loses its pushes, and a device is forgotten after a year unused', async () => {
  async function onDevice() {
    const account = { name: 'Ada', email: `${randomUUID()}@example.org`, password, acceptTerms: true };
    const { token, user } = await server.visitor.register({ ...account, deviceKey: randomUUID() });
    await server.as(token).registerDevice({ token: `ExponentPushToken[${user.id}]` });
    return { ...server.as(token), id: user.id };
  }
  const [active, absent] = [await onDevice(), await onDevice()];
  for (let visits = 0; visits < 5; visits++) await useAfter(80, active);
  await server.runJobs();
  const kept = async (client) => [
    (await rowsOf('devices', client)).length,
    (await rowsOf('knownDevices', client)).length,
  ];
  assert.deepEqual(
    [await kept(active), await kept(absent)],
    [
      [1, 1],
      [0, 0],
    ],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { insertRow, newId } from '../src/db/rows.js';
import { codeOfFault } from '../src/db/faults.js';
import { refused } from './support/client.js';
import { eventually } from './support/ports.js';
import { startTestServer } from './support/server.js';

const ON_SQLITE = { env: { DATABASE_URL: '', LOG_LEVEL: 'silent' } };
const addSet = (tx, name) => insertRow(tx, 'areaSets', { id: newId(), name, createdAt: 0 });
const namesIn = async ({ read }) =>
  (await read.selectFrom('areaSets').select('name').orderBy('name').execute()).map(({ name }) => name);

async function started(t, options) {
  const server = await startTestServer(options);
  t.after(server.close);
  return { ...server, db: server.ctx.db };
}

test('a write inside a write throws at once, while one beside it goes ahead', async (t) => {
  const { db } = await started(t);
  const nested = (pause) =>
    db.write(async (tx) => {
      await addSet(tx, 'outer');
      await pause?.();
      await Promise.all([db.write((inner) => addSet(inner, 'inner'))]);
    });

  await assert.rejects(nested(), /inside a write/);
  const beside = sleep(10).then(() => db.write((tx) => addSet(tx, 'beside')));
  await assert.rejects(
    nested(() => sleep(50)),
    /inside a write/,
  );
  await beside;
  assert.deepEqual(await namesIn(db), ['beside']);
});

test('health fails for as long as the writer is stuck', async (t) => {
  const { db, visitor } = await started(t, ON_SQLITE);
  let release;
  const stuck = db.write(() => new Promise((resolve) => (release = resolve)));
  await refused(visitor.health(), 'unavailable').finally(() => release());
  await stuck;
  await eventually('health to pass', () => visitor.health(), 5);
});

test('on a full disk, only the write that does not fit fails', async (t) => {
  const { db } = await started(t, ON_SQLITE);
  const { rows } = await sql`pragma page_count`.execute(db.direct);
  await sql`pragma max_page_count = ${sql.lit(rows[0].page_count + 5)}`.execute(db.direct);

  const outcomes = await Promise.all(
    ['first', 'second', 'x'.repeat(1e6), 'third'].map((name) =>
      db
        .write((tx) => tx.insertInto('areaSets').values({ id: newId(), name, createdAt: 0 }).execute())
        .then(() => 'stored', codeOfFault),
    ),
  );
  assert.deepEqual(outcomes, ['stored', 'stored', 'unavailable', 'stored']);
  assert.deepEqual(await namesIn(db), ['first', 'second', 'third']);
});

test('a write that fails only at the commit fails alone', async (t) => {
  const { db } = await started(t, ON_SQLITE);
  async function orphan(tx) {
    await sql`pragma defer_foreign_keys = on`.execute(tx);
    await insertRow(tx, 'userRoles', { userId: 'nobody', role: 'admin' });
  }
  const outcomes = await Promise.allSettled(
    [(tx) => addSet(tx, 'first'), orphan, (tx) => addSet(tx, 'last')].map(db.write),
  );
  assert.equal(outcomes[1].status, 'rejected');
  assert.deepEqual(await namesIn(db), ['first', 'last']);
});

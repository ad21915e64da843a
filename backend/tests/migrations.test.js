import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { appliedMigrations, applyMigrations } from '../src/db/migrate.js';
import { counter, key, looseReference, nullable, partOf, text } from '../src/db/schema.js';
import { startTestServer } from './support/server.js';

let server, db;
before(async () => ({ db } = (server = await startTestServer()).ctx));
after(() => server.close());

async function migrateWith(up) {
  const applied = await appliedMigrations(db.direct);
  await server.runJobs();
  await applyMigrations(db, {
    ...Object.fromEntries(applied.map((name) => [name])),
    [`z${applied.length + 100}`]: up,
  });
}
const rowsOf = (table) => db.read.selectFrom(table).selectAll().execute();
const insert = (table, row) => db.write((tx) => tx.insertInto(table).values(row).execute());

/** Two tables, each with a row, the second being part of the first. */
async function family(parents, children) {
  await migrateWith(async ({ table }) => {
    await table(parents, { id: key, name: text, visits: counter }, { unique: [['name']] });
    await table(children, { name: text, parentId: partOf(parents) }, { primaryKey: ['name'] });
  });
  await insert(parents, { id: 'p', name: 'One' });
  await insert(children, { name: 'c', parentId: 'p' });
}

test('changing a column keeps the child rows, defaults, unique keys, views and cascades', async () => {
  await family('towns', 'streets');
  await migrateWith(async ({ changeColumns }) => {
    await changeColumns('towns', { name: nullable(text) });
    await changeColumns('stationRows', { name: nullable(text) });
  });

  assert.deepEqual(await rowsOf('streets'), [{ name: 'c', parentId: 'p' }]);
  assert.deepEqual(await rowsOf('stations'), []);
  await insert('towns', { id: 'q' });
  assert.deepEqual((await rowsOf('towns'))[1], { id: 'q', name: null, visits: 0 });
  await assert.rejects(insert('towns', { id: 'r', name: 'One' }), /unique/i);
  await db.write((tx) => tx.deleteFrom('towns').execute());
  assert.deepEqual(await rowsOf('streets'), []);
});

test('a migration can change a reference, a unique key and a primary key', async () => {
  await family('wards', 'blocksOfWards');
  await migrateWith(async ({ addColumns, changeColumns, dropIndex }) => {
    await addColumns('blocksOfWards', { part: counter });
    await changeColumns(
      'blocksOfWards',
      { parentId: looseReference('wards') },
      { primaryKey: ['name', 'part'] },
    );
    await dropIndex('wards', ['name']);
  });

  await insert('wards', { id: 'q', name: 'One' });
  await insert('blocksOfWards', { name: 'c', parentId: 'q', part: 1 });
  await assert.rejects(insert('blocksOfWards', { name: 'c', part: 1 }), /unique/i);
  await db.write((tx) => tx.deleteFrom('wards').execute());
  assert.deepEqual(
    (await rowsOf('blocksOfWards')).map(({ parentId }) => parentId),
    [null, null],
  );
});

test('a migration that would leave a row without its parent changes nothing', async () => {
  await family('regions', 'villages');
  const applied = await appliedMigrations(db.direct);

  await assert.rejects(
    migrateWith(async ({ addColumns, changeColumns }) => {
      await addColumns('villages', { size: counter });
      await changeColumns('villages', { parentId: partOf('users') });
    }),
    /villages/,
  );

  assert.deepEqual(await appliedMigrations(db.direct), applied);
  assert.deepEqual(await rowsOf('villages'), [{ name: 'c', parentId: 'p' }]);
  await assert.rejects(insert('villages', { name: 'd', parentId: 'nobody' }), /foreign key/i);
});

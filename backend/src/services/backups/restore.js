import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { tableNames, withReferencesDeferred } from '../../db/bulk.js';
import { appliedMigrations, migrate } from '../../db/migrate.js';
import { insertRows } from '../../db/rows.js';
import { UsageError } from '../../platform/refusal.js';
import { FORMAT } from './backup.js';

const FILE_KEY = /^[0-9a-f-]{36}(-small)?$/;

async function* entriesOf(file) {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch (error) {
    throw error.syscall
      ? error
      : new UsageError(`${file} is not a whole backup (${error.message}). Nothing was restored.`);
  } finally {
    input.destroy();
  }
}

/** The migrations that a backup was made under. */
async function migrationsOf(file) {
  for await (const { format, version, migrations } of entriesOf(file)) {
    if (format !== FORMAT.format) break;
    if (version > FORMAT.version)
      throw new UsageError(`This backup comes from a newer release: its format is version ${version}.`);
    return migrations;
  }
  throw new UsageError(`${file} is not a backup of this platform.`);
}

async function refuseUnlessEmpty(q, migrations) {
  const tables = await tableNames(q);
  for (const table of ['users', 'areaSets', 'newsSources'].filter((name) => tables.includes(name))) {
    if (await q.selectFrom(table).select('id').limit(1).executeTakeFirst())
      throw new UsageError(
        'This database already holds data. Restore into an empty DATA_DIR or DATABASE_URL.',
      );
  }
  if ((await appliedMigrations(q)).some((name) => !migrations.includes(name)))
    throw new UsageError(
      'This backup is older than the tables here. Restore into a database that no server has opened.',
    );
}

async function load(tx, file, putFile) {
  const totals = { rows: 0, files: 0 };
  // A server that ran with no users leaves its recurring jobs and set-up link behind.
  for (const table of await tableNames(tx)) await tx.deleteFrom(table).execute();
  for await (const entry of entriesOf(file)) {
    if (entry.table) {
      await insertRows(tx, entry.table, entry.rows);
      totals.rows += entry.rows.length;
    } else if (FILE_KEY.test(entry.file)) {
      await putFile(entry.file, Buffer.from(entry.base64, 'base64'));
      totals.files += 1;
    }
  }
  return totals;
}

/** Loads a backup under the tables that it was made with. One that fails leaves neither rows nor files. */
export async function restore(ctx, file) {
  const { db, files } = ctx;
  const migrations = await migrationsOf(file);
  await refuseUnlessEmpty(db.read, migrations);
  await migrate(ctx, migrations);

  const added = [];
  async function putFile(key, bytes) {
    // The bucket may be the one that the backup came from, and its files must outlast a failure.
    if (!(await files.get(key))) added.push(key);
    await files.put(key, bytes);
  }
  let totals;
  try {
    await withReferencesDeferred(db, async (tx) => (totals = await load(tx, file, putFile)));
  } catch (error) {
    for (const key of added) await files.remove(key);
    throw error;
  }
  return totals;
}

import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { schemaFor } from './schema.js';
import { checkKeys, withKeysOff } from './sqlite-keys.js';

const FOLDER = new URL('./migrations/', import.meta.url);

export class NewerDatabaseError extends Error {
  constructor(unknown) {
    super(`This data comes from a newer release: it has ${unknown.join(', ')}. Upgrade, then try again.`);
  }
}

export async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  return (await db.selectFrom('kysely_migration').select('name').execute()).map(({ name }) => name).sort();
}

/** Runs those of `steps` (`{ name: up }`) that are new to this database, all in one transaction. */
export async function applyMigrations({ direct: db, engine }, steps) {
  const isSqlite = engine === 'sqlite';
  const names = Object.keys(steps).sort();
  const migrationOf = (name) => ({
    async up(tx) {
      await steps[name](schemaFor(tx, engine));
      if (isSqlite && name === names.at(-1)) await checkKeys(tx);
    },
  });
  const getMigrations = async () => Object.fromEntries(names.map((name) => [name, migrationOf(name)]));
  const run = () => new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  // With its keys on, SQLite would delete a table's child rows when a rebuild drops it.
  const { error } = await (isSqlite ? withKeysOff(db, run) : run());
  if (error) throw error;
}

/** Applies every migration, or with `only`, just those that a backup was made under. */
export async function migrate(database, only) {
  const known = (await readdir(FOLDER)).map((file) => file.replace(/\.js$/, ''));
  const applied = await appliedMigrations(database.direct);
  const wanted = [...new Set([...applied, ...(only ?? known)])];
  const unknown = wanted.filter((name) => !known.includes(name));
  if (unknown.length) throw new NewerDatabaseError(unknown);
  if (wanted.length === applied.length) return;

  const steps = {};
  for (const name of wanted) steps[name] = (await import(new URL(`${name}.js`, FOLDER))).up;
  await applyMigrations(database, steps);
}

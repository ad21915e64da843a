import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { schemaFor } from './schema.js';

const FOLDER = new URL('./migrations/', import.meta.url);

export class NewerDatabaseError extends Error {
  constructor(unknown) {
    super(`This data comes from a newer release: it has ${unknown.join(', ')}. Upgrade, then try again.`);
  }
}

export async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  return (await db.selectFrom('kysely_migration').select('name').execute()).map(({ name }) => name);
}

/** Applies every migration, or with `only`, just those that a backup was made under. */
export async function migrate(db, engine, only) {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[file.replace(/\.js$/, '')] = { up: (tx) => up(schemaFor(tx, engine)) };
  }
  const applied = await appliedMigrations(db);
  const unknown = [...applied, ...(only ?? [])].filter((name) => !migrations[name]);
  if (unknown.length) throw new NewerDatabaseError(unknown);

  for (const name of Object.keys(migrations)) {
    if (only && !only.includes(name) && !applied.includes(name)) delete migrations[name];
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { schemaFor } from './schema.js';
import { checkKeys, withKeysOff } from './sqlite-keys.js';
import { keepUpgradeCopy } from './upgrade-copy.js';

const FOLDER = new URL('./migrations/', import.meta.url);

/** Data that this release will not open, with what the operator can do about it. */
export class UpgradeError extends Error {}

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
export async function migrate({ db, config, log }, only) {
  const known = (await readdir(FOLDER)).map((file) => file.replace(/\.js$/, '')).sort();
  const applied = await appliedMigrations(db.direct);
  const wanted = [...new Set([...applied, ...(only ?? known)])];
  const unknown = wanted.filter((name) => !known.includes(name));
  if (unknown.length) {
    throw new UpgradeError(
      `This data comes from a newer release: it has ${unknown.join(', ')}. Nothing was changed. Install that release, then try again.`,
    );
  }
  if (wanted.length === applied.length) return;

  if (db.engine === 'sqlite' && applied.length) {
    await keepUpgradeCopy(db.direct, { config, log }, wanted[applied.length]).catch(({ message }) => {
      throw new UpgradeError(
        `The database could not be copied before its upgrade (${message}). Nothing was changed. Make room in ${config.dataDir}, then try again.`,
      );
    });
  }
  const steps = {};
  for (const name of wanted) steps[name] = (await import(new URL(`${name}.js`, FOLDER))).up;
  await applyMigrations(db, steps);
}

import { readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { DAY } from '@election-platform/contract/limits';

const PREFIX = 'before-upgrade-';
// A copy still holds the data of people who have deleted their accounts since.
const KEPT_DAYS = 14;

/** Copies a SQLite database as it is before `migration`. The copy takes its name only when whole. */
export async function keepUpgradeCopy(db, { config, log }, migration) {
  const copy = path.join(config.dataDir, `${PREFIX}${migration.split('-')[0]}.sqlite`);
  const unfinished = `${copy}.${process.pid}.partial`;
  try {
    await writeFile(unfinished, '', { mode: 0o600 });
    await sql`vacuum into ${unfinished}`.execute(db);
    await rename(unfinished, copy);
  } finally {
    await rm(unfinished, { force: true });
  }
  log.info({ copy }, `Upgrading the database. A copy of the old one is kept for ${KEPT_DAYS} days`);
}

export async function removeOldUpgradeCopies({ config, clock }) {
  for (const name of await readdir(config.dataDir)) {
    const file = path.join(config.dataDir, name);
    if (name.startsWith(PREFIX) && (await stat(file)).mtimeMs < clock.now() - KEPT_DAYS * DAY) await rm(file);
  }
}

import { readdir } from 'node:fs/promises';
import { after } from 'node:test';
import { readConfig } from '../../src/config.js';
import { openContext } from '../../src/context.js';
import { emptyDatabase } from './database.js';
import { scratchFolder } from './processes.js';

/** Stores rows, by table, in release 1's schema. Gives the server that `start` makes of them, once its jobs have run. */
export async function upgradedFrom(tables, start) {
  const [folder, database] = [await scratchFolder(), await emptyDatabase()];
  const env = { DATA_DIR: folder.path, DATABASE_URL: database.url, LOG_LEVEL: 'error' };
  const files = await readdir(new URL('../../src/db/migrations', import.meta.url));
  const migrations = files.filter((name) => name < '020').map((name) => name.replace('.js', ''));
  const old = await openContext(readConfig(env), { migrations });
  for (const [table, rows] of Object.entries(tables))
    await old.db.write((tx) => tx.insertInto(table).values(rows).execute());
  await old.db.close();

  const server = await start({ env });
  after(() => server.close().then(database.drop).then(folder.remove));
  await server.runJobs();
  return server;
}

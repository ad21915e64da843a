import { readConfig } from '../../src/config.js';
import { openContext } from '../../src/context.js';
import { emptyDatabase } from './database.js';
import { fixturesFor } from './fixtures.js';
import { scratchFolder } from './processes.js';

/** The settings of an empty installation: on SQLite, or on a new database of `cluster`. */
export async function emptyDeployment(cluster, more) {
  const folder = await scratchFolder();
  const database = await emptyDatabase(cluster ? cluster.url : null);
  const env = { DATA_DIR: folder.path, DATABASE_URL: database.url, ...more };
  return {
    env,
    remove: folder.remove,
    /** Runs `work(ctx, fixtures)` on it from this process. The fixtures' clients call `url`. */
    async inside(work, url) {
      const ctx = await openContext(readConfig({ ...env, PUSH: 'off', LOG_LEVEL: 'silent' }));
      try {
        return await work(ctx, fixturesFor(ctx, url));
      } finally {
        await ctx.db.close();
      }
    },
  };
}

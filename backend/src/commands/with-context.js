import { readConfig } from '../config.js';
import { openContext } from '../context.js';

/** Runs a command's work against the configured database, and closes it. */
export async function withContext(work, parts) {
  const ctx = await openContext(readConfig(), parts);
  try {
    return await work(ctx);
  } finally {
    await ctx.db.close();
  }
}

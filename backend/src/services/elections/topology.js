import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY } from '@election-platform/contract/limits';
import { resultOfWorker } from '../../platform/tables/in-worker.js';
import { eachBoundary } from './each-boundary.js';
import { boundariesOf } from './queries.js';

const DRAWER = new URL('./topology-drawing.js', import.meta.url);
const BYTES_PER_ARC = 1000;

async function storedOrDrawn({ db, config: { dataDir, databaseUrl } }, electionId, digest, ids) {
  const stored = await db.read
    .selectFrom('overviews')
    .select('topology')
    .where('digest', '=', digest)
    .executeTakeFirst();
  if (stored) return JSON.parse(stored.topology);
  const job = { config: { dataDir, databaseUrl }, ids };
  const drawn = { digest, topology: await resultOfWorker(DRAWER, 'drawTopology', job, { lane: 'maps' }) };
  await db.write((tx) =>
    tx
      .insertInto('overviews')
      .values({ electionId, ...drawn })
      .onConflict((conflict) => conflict.column('electionId').doUpdateSet(drawn))
      .execute(),
  );
  return JSON.parse(drawn.topology);
}

// The topology is kept under a digest of its boundaries, so that a new result or profile does not rebuild it.
export async function topologyOf(ctx, electionId) {
  const named = await boundariesOf(ctx.db.read, electionId).select(['id', 'name']).orderBy('id').execute();
  if (!named.length) return { topology: null, named };
  const ids = named.map(({ id }) => id);
  const hash = createHash('sha1');
  for await (const geometry of eachBoundary(ctx.db.read, ids)) {
    hash.update(geometry);
    await nextTurn();
  }
  const options = { tag: 'topology', lifetime: 30 * DAY, size: ({ arcs }) => arcs.length * BYTES_PER_ARC };
  const digest = hash.digest('hex');
  const load = () => storedOrDrawn(ctx, electionId, digest, ids);
  return { topology: await ctx.cache.get(`topology:${digest}`, options, load), named };
}

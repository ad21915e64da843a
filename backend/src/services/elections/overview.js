import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { DAY } from '@election-platform/contract/limits';
import { chunksOf, groupBy } from '../../db/rows.js';
import { boxesOf } from './boundaries.js';
import { boundariesOf, keep, resultsOf } from './queries.js';
import { electionRow } from './views.js';

const BOUNDARIES_PER_READ = 20;
const BYTES_PER_ARC = 1000;

async function simplifiedElsewhere(geometries) {
  // Nearly all that it makes lives until the end, so a small young generation would only be copied again and again.
  const options = { execArgv: [], workerData: geometries, resourceLimits: { maxYoungGenerationSizeMb: 192 } };
  const [topology] = await once(
    new Worker(new URL('./overview-worker.js', import.meta.url), options),
    'message',
  );
  return topology;
}

async function storedOrDrawn({ db }, electionId, digest, geometries) {
  const stored = await db.read
    .selectFrom('overviews')
    .select('topology')
    .where('digest', '=', digest)
    .executeTakeFirst();
  if (stored) return JSON.parse(stored.topology);
  const drawn = { digest, topology: await simplifiedElsewhere(geometries) };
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
  const rows = [];
  const hash = createHash('sha1');
  for (const boxes of chunksOf(await boxesOf(ctx, electionId), BOUNDARIES_PER_READ)) {
    const chunk = await boundariesOf(ctx.db.read, electionId)
      .select(['id', 'name', 'geometry'])
      .where(
        'id',
        'in',
        boxes.map(({ id }) => id),
      )
      .orderBy('id')
      .execute();
    for (const { geometry } of chunk) hash.update(geometry);
    rows.push(...chunk);
    await nextTurn();
  }
  if (!rows.length) return { topology: null, named: [] };
  const options = { tag: 'topology', lifetime: 30 * DAY, size: ({ arcs }) => arcs.length * BYTES_PER_ARC };
  const digest = hash.digest('hex');
  const geometries = rows.map(({ geometry }) => geometry);
  const topology = await ctx.cache.get(`topology:${digest}`, options, () =>
    storedOrDrawn(ctx, electionId, digest, geometries),
  );
  return { topology, named: rows.map(({ id, name }) => ({ id, name })) };
}

export function leadingParty(winners) {
  if (!winners) return null;
  const [first, second] = [...groupBy(winners, 'partyId')].sort(([, a], [, b]) => b.length - a.length);
  return first[1].length === second?.[1].length ? 'shared' : (first[0] ?? 'no-party');
}

async function buildOverview(ctx, electionId) {
  await electionRow(ctx.db.read, electionId);
  const { topology, named } = await topologyOf(ctx, electionId);
  const winners = groupBy(
    await resultsOf(ctx.db.read, electionId)
      .select(['constituencyId', 'partyId'])
      .where('isWinner', '=', 1)
      .execute(),
    'constituencyId',
  );
  return {
    topology,
    constituencies: named.map((area) => ({ ...area, wonBy: leadingParty(winners.get(area.id)) })),
  };
}

export function getOverview(ctx, _visitor, { electionId }) {
  const size = ({ constituencies }) => 500 + constituencies.length * 300;
  return keep(ctx, `overview:${electionId}`, size, () => buildOverview(ctx, electionId));
}

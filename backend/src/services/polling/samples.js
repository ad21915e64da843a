import { createHash, randomBytes } from 'node:crypto';
import { changeRow, insertRows, isoTime } from '../../db/rows.js';
import { once } from '../../platform/once.js';
import { refuse } from '../../platform/refusal.js';
import { anyRow } from '../elections/queries.js';
import { coveredPlaceIds, lockDeployment, stationsIn } from './deployments.js';
import { directoryOf } from './directory.js';
import { JOINED_IDS, splitIds } from './scope.js';

/** A shuffle of the sorted ids, stopped after `size`. The same seed always gives the same stations. */
export function sampleOf(ids, size, seed) {
  const pool = [...ids].sort();
  for (let place = 0; place < size; place++) {
    const chance = createHash('sha256').update(`${seed}:${place}`).digest().readUIntBE(0, 6);
    const other = place + (chance % (pool.length - place));
    [pool[place], pool[other]] = [pool[other], pool[place]];
  }
  return pool.slice(0, size);
}

const sampledStations = (q, { id }) => q.selectFrom('sampledStations').where('deploymentId', '=', id);

export const sampledIds = async (q, deployment) =>
  new Set(
    deployment.sample && splitIds(await sampledStations(q, deployment).select(JOINED_IDS).executeTakeFirst()),
  );

export async function drawSample(ctx, user, { id, size, ...input }) {
  const directory = await directoryOf(ctx, input.electionId);
  await ctx.db.write(async (tx) => {
    const deployment = await lockDeployment(tx, user, input);
    const deploymentId = deployment.id;
    await once(tx, user, id, 'sample.draw', async () => {
      // Drawing until the result pleases would not be random.
      const counted = tx.selectFrom('stationTallies').where('roundId', '=', deploymentId);
      if (deployment.sample && (await anyRow(counted))) refuse('sample_in_use');
      const placeIds = await coveredPlaceIds(tx, deployment, directory);
      const ids = stationsIn(directory, placeIds).map((station) => station.id);
      if (size > ids.length) refuse('sample_too_large', { field: 'size', values: { maximum: ids.length } });

      const seed = randomBytes(8).toString('hex');
      const frame = Object.fromEntries(
        placeIds.map((place) => [place, directory.byPlace.get(place)?.length ?? 0]),
      );
      const sample = JSON.stringify({ seed, size, drawnAt: isoTime(tx.now), frame });
      await changeRow(tx, 'deployments', deploymentId, { sample });
      await tx.deleteFrom('sampledStations').where('deploymentId', '=', deploymentId).execute();
      await insertRows(
        tx,
        'sampledStations',
        sampleOf(ids, size, seed).map((stationId) => ({ deploymentId, stationId })),
      );
    });
  });
}

import { lockRow } from '../../db/rows.js';
import { found, refuse } from '../../platform/refusal.js';
import { refuseStale } from '../../platform/versions.js';
import { announceWork } from './announce.js';
import { requireStation } from './directory.js';
import { findWork, openScope, oversees } from './scope.js';
import { reviseWork } from './visits.js';

export async function settleProblem(ctx, user, { stationId, version, ...input }) {
  const station = await requireStation(ctx, stationId);
  const { electionId } = station;
  const { membership, deployment, roundId } = await openScope(ctx, user, { ...input, electionId });
  await ctx.db.write(async (tx) => {
    const work = await lockRow(tx, 'stationWork', found(await findWork(tx, roundId, stationId)).id);
    if (!(await oversees(tx, membership, deployment.id, work))) refuse('outside_branch');
    if (!work.hasProblem) return;
    refuseStale(version, String(work.revision));
    await reviseWork(tx, { work, station }, { hasProblem: 0 });
    await announceWork(tx, { membership, deployment, work });
  });
}

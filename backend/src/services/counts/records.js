import { prepared, preparedRow } from '../../db/prepared.js';
import { timesOf } from '../polling/attendance.js';
import { withVisitor } from '../polling/visits.js';

const selectCounts = (q) =>
  withVisitor(q.selectFrom('counts').innerJoin('visits', 'visits.id', 'visitId'))
    .selectAll('counts')
    .select('workId');

const parsed = (row) => ({ ...row, votes: JSON.parse(row.votes) });

const rowsAt = prepared((q, workIds) => selectCounts(q).where('workId', 'in', workIds).orderBy('revision'));

/** Every count at these stations, oldest first. */
export const countsAt = async (q, workIds) => (workIds.length ? (await rowsAt(q, workIds)).map(parsed) : []);

const countById = preparedRow((q, countId) =>
  selectCounts(q)
    .innerJoin('stationWork', 'stationWork.id', 'workId')
    .innerJoin('rounds', 'rounds.id', 'roundId')
    .innerJoin('deployments', 'deployments.id', 'deploymentId')
    .select(['stationId', 'deploymentId', 'deployments.teamId'])
    .where('counts.id', '=', countId),
);

/** A count with its `stationId`, `deploymentId` and `teamId`, unless its round has been cleared. */
export async function findCount(q, countId) {
  const row = await countById(q, countId);
  return row && parsed(row);
}

export function viewOfCount(count) {
  const { id, constituencyId, version, standing, votes, spoiltBallots, ballotsCast, note } = count;
  return {
    ...{ id, constituencyId, version, standing, votes, spoiltBallots, ballotsCast, note },
    booth: count.booth || null,
    isDisputed: count.isDisputed === 1,
    isEntered: count.isEntered === 1,
    checks: JSON.parse(count.checks),
    photos: JSON.parse(count.photos),
    ...timesOf(count),
  };
}

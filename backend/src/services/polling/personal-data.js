import { isoTime, withIsoTimes } from '../../db/rows.js';
import { timesOf } from './attendance.js';

export async function exportData({ db }, user) {
  const visits = db.read
    .selectFrom('visits')
    .innerJoin('stationWork', 'stationWork.id', 'workId')
    .select('stationId')
    .where('userId', '=', user.id);
  async function sent(table, columns, jsonColumn) {
    const own = [...columns, 'writtenAt', 'createdAt'].map((column) => `${table}.${column}`);
    const rows = await visits.innerJoin(table, 'visitId', 'visits.id').select(own).execute();
    return rows.map((row) => ({
      ...row,
      ...timesOf(row),
      ...(jsonColumn && { [jsonColumn]: JSON.parse(row[jsonColumn]) }),
    }));
  }
  const postings = await db.read
    .selectFrom('teamMembers')
    .innerJoin('postings', 'memberId', 'teamMembers.id')
    .select(['teamId', 'stationId', 'postings.createdAt'])
    .where('userId', '=', user.id)
    .execute();
  const arrivals = await visits.select(['arrivedAt', 'metres']).where('arrivedAt', 'is not', null).execute();
  return {
    postings: withIsoTimes(postings),
    arrivals: arrivals.map((row) => ({ ...row, arrivedAt: isoTime(row.arrivedAt) })),
    turnoutReadings: await sent('turnoutReadings', ['voters']),
    checklistReplies: await sent('checklistReplies', ['checklistId', 'answers'], 'answers'),
    counts: await sent('counts', ['votes', 'spoiltBallots', 'ballotsCast'], 'votes'),
  };
}

/** The work stays with the team, photos of result sheets included, without a name or a distance. */
export async function erase(tx, user) {
  await tx.updateTable('visits').set({ metres: null }).where('userId', '=', user.id).execute();
  await tx
    .updateTable('media')
    .set({ ownerId: null })
    .where('ownerId', '=', user.id)
    .where('purpose', '=', 'count')
    .execute();
}

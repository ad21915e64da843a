import { MINUTE } from '@election-platform/contract/limits';
import { writeInSteps } from '../../db/steps.js';
import { deleteMedia } from '../media/attachments.js';

const STATIONS_PER_STEP = 40;

async function clearSome(tx, roundId) {
  const rows = await tx
    .selectFrom('stationWork')
    .select('id')
    .where('roundId', '=', roundId)
    .limit(STATIONS_PER_STEP)
    .execute();
  const ids = rows.map(({ id }) => id);
  if (!ids.length) {
    await tx.deleteFrom('rounds').where('id', '=', roundId).execute();
    return false;
  }
  const counts = tx
    .selectFrom('counts')
    .innerJoin('visits', 'visits.id', 'visitId')
    .select('counts.id')
    .where('workId', 'in', ids);
  await deleteMedia(tx, (media) => media.where('subjectId', 'in', counts));
  await tx.deleteFrom('stationWork').where('id', 'in', ids).execute();
  return true;
}

/** Deletes the records of rehearsals that were cleared, and of teams and elections that have gone. */
async function clearRounds({ db }) {
  const rounds = await db.read.selectFrom('rounds').select('id').where('deploymentId', 'is', null).execute();
  for (const { id } of rounds) await writeInSteps(db, (tx) => clearSome(tx, id));
}

export const jobs = {
  clearRehearsal: { run: clearRounds },
  clearRounds: { run: clearRounds, every: 10 * MINUTE },
};

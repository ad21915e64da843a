import { setImmediate as breathe } from 'node:timers/promises';
import { enqueue } from '../../platform/jobs.js';
import { notify } from './notify.js';

export const PEOPLE_PER_STEP = 500;

/**
 * Notifies any number of people, a step at a time after this write commits. The audience is `{ userIds }`, or
 * `{ table, where, except? }`: the `userId` of each row that equals `where`, given an index on those columns then `userId`.
 */
export async function notifyMany(tx, audience, notice) {
  await enqueue(tx, 'fanOut', { audience, notice });
}

async function nextStep(tx, { userIds, table, where }, after) {
  if (userIds) {
    return userIds
      .filter((userId) => userId > after)
      .sort()
      .slice(0, PEOPLE_PER_STEP);
  }
  const rows = await tx
    .selectFrom(table)
    .select('userId')
    .where((eb) => eb.and(where))
    .where('userId', '>', after)
    .orderBy('userId')
    .limit(PEOPLE_PER_STEP)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** One step. The next joins the back of the lane, so a small fan-out never waits for the whole of a large one. */
export async function fanOut({ db }, { audience, notice, after = '' }, job) {
  await db.write(async (tx) => {
    // Removing the job with its work means that a crash can neither repeat a step nor skip one.
    if (!(await tx.deleteFrom('jobs').where('id', '=', job.id).returning('id').executeTakeFirst())) return;
    const step = await nextStep(tx, audience, after);
    // A listed person may have deleted their account since.
    const present = step.length
      ? await tx.selectFrom('users').select('id').where('id', 'in', step).execute()
      : [];
    const recipients = present.map(({ id }) => id).filter((id) => !audience.except?.includes(id));
    await notify(tx, recipients, notice);
    if (step.length === PEOPLE_PER_STEP)
      await enqueue(tx, 'fanOut', { audience, notice, after: step.at(-1) });
  });
  await breathe();
}

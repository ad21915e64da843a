import { prepared } from '../../db/prepared.js';
import { chunksOf } from '../../db/rows.js';
import { scheduleJob } from '../../platform/jobs.js';
import { notify } from './notify.js';

export const PEOPLE_PER_STEP = 200;

/**
 * Notifies any number of people, a step at a time after this write commits. The audience is `{ userIds }`, or
 * `{ table, where, except? }`: the `userId` of each row that equals `where`, given an index on those columns then `userId`.
 */
export async function notifyMany(tx, audience, notice) {
  // Each step stores its list again, so a long one is cut up.
  const parts = audience.userIds
    ? [...chunksOf(audience.userIds, 10 * PEOPLE_PER_STEP)].map((userIds) => ({ userIds }))
    : [audience];
  for (const part of parts) await scheduleJob(tx, 'fanOut', { audience: part, notice });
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

// A listed person may have deleted their account since.
const accountsAmong = prepared((tx, ids) => tx.selectFrom('users').select('id').where('id', 'in', ids));

/** One step. The next joins the back of the lane, so a small fan-out never waits for the whole of a large one. */
export async function fanOut(tx, { audience, notice, after = '' }) {
  const step = await nextStep(tx, audience, after);
  const recipients = (step.length ? await accountsAmong(tx, step) : [])
    .map(({ id }) => id)
    .filter((id) => !audience.except?.includes(id));
  await notify(tx, recipients, notice);
  if (step.length === PEOPLE_PER_STEP)
    await scheduleJob(tx, 'fanOut', { audience, notice, after: step.at(-1) });
}

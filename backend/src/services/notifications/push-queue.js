import { DAY, HOUR, MINUTE } from '@election-platform/contract/limits';
import { describeNotice } from '@election-platform/contract/notice-kinds';
import { prepared } from '../../db/prepared.js';
import { groupBy, insertRows, newId } from '../../db/rows.js';
import { scheduleJob } from '../../platform/jobs.js';
import { fitsInPush } from '../../platform/push.js';
import { translator } from '../../platform/words.js';

/** Expo allows 600 pushes a second. Emergencies keep a share and a job of their own, so they never queue behind others. */
export const LANES = {
  emergency: { job: 'sendEmergencyPushes', perSecond: 100, lifetime: HOUR, longestWait: MINUTE / 2 },
  ordinary: { job: 'sendPushes', perSecond: 500, lifetime: DAY, longestWait: 30 * MINUTE },
};
/** Where a push that Expo has accepted waits for its receipt. */
export const AWAITING_RECEIPT = 'receipt';

const EMERGENCY = { channelId: 'emergency', interruptionLevel: 'time-sensitive' };

export function wakeLane(tx, lane, runAt = tx.now) {
  return scheduleJob(tx, LANES[lane].job, {}, { runAt, uniqueKey: LANES[lane].job });
}

function messageFor(notice, lane, language) {
  const { kind, subjectId, detail, urgent } = notice;
  const message = {
    body: translator(language)(describeNotice(notice).textKeys),
    // A sleeping Android phone holds back any other priority. It is meant for pushes that show, as all of ours do.
    priority: 'high',
    sound: 'default',
    channelId: 'default',
    ttl: LANES[lane].lifetime / 1000,
    ...(urgent && EMERGENCY),
  };
  const whole = JSON.stringify({ ...message, data: { kind, subjectId, detail, urgent } });
  return fitsInPush(whole) ? whole : JSON.stringify({ ...message, data: { urgent } });
}

const devicesOf = prepared((tx, { userIds, topic }) => {
  const devices = tx
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['devices.id', 'language'])
    .where('userId', 'in', userIds);
  if (!topic) return devices;
  const muted = tx
    .selectFrom('mutedTopics')
    .select('topic')
    .whereRef('mutedTopics.userId', '=', 'devices.userId')
    .where('topic', '=', topic);
  return devices.where((eb) => eb.not(eb.exists(muted)));
});

/** Stores a push for each phone of these users, who number 500 at most. */
export async function queuePushes(tx, userIds, notice) {
  if (!userIds.length) return;
  const devices = await devicesOf(tx, {
    userIds,
    topic: notice.urgent ? undefined : describeNotice(notice).topic,
  });
  if (!devices.length) return;

  const lane = notice.urgent ? 'emergency' : 'ordinary';
  const push = {
    lane,
    dueAt: tx.now,
    expiresAt: tx.now + LANES[lane].lifetime,
  };
  const pushes = [...groupBy(devices, 'language')].flatMap(([language, alike]) => {
    const message = messageFor(notice, lane, language);
    return alike.map(({ id }) => ({ id: newId(), deviceId: id, message, ...push }));
  });
  await insertRows(tx, 'pushes', pushes);
  // No unique key here: on PostgreSQL, every write that notifies would wait on that one row.
  await scheduleJob(tx, LANES[lane].job);
}

import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@election-platform/contract/limits';
import { chunksOf } from '../../db/rows.js';
import { PUSHES_PER_REQUEST, sendPushes } from '../../platform/push.js';
import { dropPushes, settlePushes } from './push-outcomes.js';
import { LANES, wakeLane } from './push-queue.js';

const LEASE = MINUTE;
const LONGEST_PAUSE = 5000;

/** Takes a second's worth of due pushes, and the lane's next free moment, which all processes share. */
async function claim(tx, lane) {
  const { job, perSecond } = LANES[lane];
  // This run does the work of every wake-up that has piled up behind it.
  await tx.deleteFrom('jobs').where('name', '=', job).where('runAt', '<=', tx.now).execute();
  const { freeAt } = await tx
    .insertInto('pushLanes')
    .values({ id: lane, freeAt: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: lane }))
    .returning('freeAt')
    .executeTakeFirst();
  const pushes = await tx
    .selectFrom('pushes')
    .innerJoin('devices', 'devices.id', 'pushes.deviceId')
    .selectAll('pushes')
    .select('token')
    .where('lane', '=', lane)
    .where('dueAt', '<=', tx.now)
    .orderBy('dueAt')
    .limit(perSecond)
    .execute();
  if (!pushes.length) return { pushes };

  const pause = Math.min(Math.max(freeAt - tx.now, 0), LONGEST_PAUSE);
  const nextFree = tx.now + pause + Math.ceil((pushes.length * 1000) / perSecond);
  const ids = pushes.map(({ id }) => id);
  await tx.updateTable('pushLanes').set({ freeAt: nextFree }).where('id', '=', lane).execute();
  await tx
    .updateTable('pushes')
    .set({ dueAt: tx.now + LEASE })
    .where('id', 'in', ids)
    .execute();
  return { pushes, pause };
}

async function sendBatch(ctx, lane, batch) {
  const messages = batch.map(({ token, message }) => ({ to: token, ...JSON.parse(message) }));
  const tickets = await sendPushes(ctx.config, messages).catch(({ statusCode, code }) => {
    ctx.log.warn({ statusCode, code }, 'The push service failed');
    const isFinal = statusCode >= 400 && statusCode < 500 && statusCode !== 429;
    return isFinal ? batch.map(() => ({ status: 'error', details: { error: code } })) : [];
  });
  const answered = batch.map((push, index) => ({ ...push, answer: tickets[index] }));
  await settlePushes(ctx, lane, answered);
}

async function scheduleNext(tx, lane) {
  const next = await tx
    .selectFrom('pushes')
    .select('dueAt')
    .where('lane', '=', lane)
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
  if (next) await wakeLane(tx, lane, next.dueAt);
}

export async function sendLane(ctx, lane) {
  const { db, clock, config } = ctx;
  const { pushes, pause } = await db.write((tx) => claim(tx, lane));
  const isWanted = (push) => config.pushUrl && push.expiresAt > clock.now();
  const gap = (PUSHES_PER_REQUEST * 1000) / LANES[lane].perSecond;
  const batches = [...chunksOf(pushes.filter(isWanted), PUSHES_PER_REQUEST)];
  const unwanted = pushes.filter((push) => !isWanted(push));
  await Promise.all(
    batches.map((batch, index) => sleep(pause + index * gap).then(() => sendBatch(ctx, lane, batch))),
  );
  await db.write(async (tx) => {
    await dropPushes(tx, unwanted);
    await scheduleNext(tx, lane);
  });
}

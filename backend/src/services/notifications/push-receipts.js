import { scheduleJob } from '../../platform/jobs.js';
import { fetchReceipts, RECEIPTS_PER_REQUEST } from '../../platform/push.js';
import { dropPushes, RECEIPT_DELAY, settlePushes } from './push-outcomes.js';
import { AWAITING_RECEIPT } from './push-queue.js';

/** A ticket says only that Expo took a push. Its receipt says whether Apple or Google did. */
export async function readReceipts(ctx) {
  const { db, clock, config } = ctx;
  const due = await db.read
    .selectFrom('pushes')
    .selectAll()
    .where('lane', '=', AWAITING_RECEIPT)
    .where('dueAt', '<=', clock.now())
    .orderBy('dueAt')
    .limit(RECEIPTS_PER_REQUEST)
    .execute();
  if (!due.length) return;

  const ticketIds = due.map(({ ticketId }) => ticketId);
  const receipts = config.pushUrl ? await fetchReceipts(config, ticketIds) : {};
  const pushes = due.map((push) => ({ ...push, answer: receipts[push.ticketId] }));
  const unanswered = pushes.filter(({ answer }) => !answer);
  await settlePushes(
    ctx,
    'ordinary',
    pushes.filter(({ answer }) => answer),
  );

  await db.write(async (tx) => {
    const ids = unanswered.map(({ id }) => id);
    if (ids.length)
      await tx
        .updateTable('pushes')
        .set({ dueAt: tx.now + RECEIPT_DELAY })
        .where('id', 'in', ids)
        .execute();
    await dropPushes(
      tx,
      unanswered.filter(({ expiresAt }) => expiresAt <= tx.now),
    );
    if (due.length === RECEIPTS_PER_REQUEST)
      await scheduleJob(tx, 'readMorePushReceipts', {}, { uniqueKey: 'receipts' });
  });
}

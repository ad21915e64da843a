import { MINUTE } from '@election-platform/contract/limits';
import { groupBy } from '../../db/rows.js';
import { AWAITING_RECEIPT, LANES, wakeLane } from './push-queue.js';

// Expo advises reading a receipt about this long after sending.
export const RECEIPT_DELAY = 15 * MINUTE;

const idsOf = (pushes, field = 'id') => pushes.map((push) => push[field]);

function verdictOn(answer) {
  if (!answer || answer.details?.error === 'MessageRateExceeded') return 'retry';
  if (answer.status === 'ok') return answer.id ? 'accepted' : 'delivered';
  return answer.details?.error === 'DeviceNotRegistered' ? 'uninstalled' : 'failed';
}

export async function dropPushes(tx, pushes) {
  if (pushes.length) await tx.deleteFrom('pushes').where('id', 'in', idsOf(pushes)).execute();
}

async function awaitReceipts(tx, pushes) {
  if (!pushes.length) return;
  const ticketOf = (eb) =>
    pushes.reduce((cases, { id, answer }) => cases.when(id).then(answer.id), eb.case(eb.ref('id'))).end();
  await tx
    .updateTable('pushes')
    .set((eb) => ({ lane: AWAITING_RECEIPT, ticketId: ticketOf(eb), dueAt: tx.now + RECEIPT_DELAY }))
    .where('id', 'in', idsOf(pushes))
    .execute();
}

async function retryLater(tx, lane, pushes) {
  for (const [attempts, group] of groupBy(pushes, 'attempts')) {
    const dueAt = tx.now + Math.min(2000 * 2 ** attempts, LANES[lane].longestWait);
    const again = { lane, dueAt, ticketId: null, attempts: attempts + 1 };
    await tx.updateTable('pushes').set(again).where('id', 'in', idsOf(group)).execute();
    await wakeLane(tx, lane, dueAt);
  }
}

/** Acts on each push's `answer`: its ticket, its receipt, or nothing when the request itself failed. */
export async function settlePushes({ db, log }, lane, pushes) {
  const judged = groupBy(
    pushes.map((push) => ({ ...push, verdict: verdictOn(push.answer) })),
    'verdict',
  );
  const those = (verdict) => judged.get(verdict) ?? [];
  // Codes alone, since Expo's messages quote the token.
  const codes = new Set(those('failed').map(({ answer }) => answer.details?.error));
  if (codes.size) log.warn({ codes: [...codes], count: those('failed').length }, 'Expo refused pushes');

  await db.write(async (tx) => {
    await awaitReceipts(tx, those('accepted'));
    await retryLater(tx, lane, those('retry'));
    await dropPushes(tx, [...those('delivered'), ...those('failed')]);
    const gone = idsOf(those('uninstalled'), 'deviceId');
    if (gone.length) await tx.deleteFrom('devices').where('id', 'in', gone).execute();
  });
}

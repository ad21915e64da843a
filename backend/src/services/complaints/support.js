import { canSendCodes } from '../../platform/gateways.js';
import { recordSupports } from './support-batch.js';

const LARGEST_BATCH = 400;

// For each database, the supports that wait on each complaint's row.
const waitingIn = new WeakMap();

async function commit(ctx, complaintId, batch) {
  const rules = { needsConfirming: canSendCodes(ctx.config) };
  try {
    const outcomes = await ctx.db.write((tx) => recordSupports(tx, complaintId, batch, rules));
    batch.forEach(({ resolve, reject }, index) =>
      (outcomes[index] instanceof Error ? reject : resolve)(outcomes[index]),
    );
  } catch (error) {
    if (batch.length === 1) return batch[0].reject(error);
    // One supporter's fault, such as an account deleted just now, must not fail the others.
    for (const request of batch) await commit(ctx, complaintId, [request]);
  }
}

async function drain(ctx, queues, complaintId) {
  const queue = queues.get(complaintId);
  while (queue.length) {
    // Whatever else arrives in this turn of the event loop joins the batch.
    await new Promise(setImmediate);
    await commit(ctx, complaintId, queue.splice(0, LARGEST_BATCH));
  }
  queues.delete(complaintId);
}

/** Supports that arrive while a complaint's row is busy share the next transaction, and are answered after it. */
export function supportComplaint(ctx, user, { id, complaintId }) {
  const { db } = ctx;
  if (!waitingIn.has(db)) waitingIn.set(db, new Map());
  const queues = waitingIn.get(db);
  return new Promise((resolve, reject) => {
    const request = { user, id, resolve, reject };
    if (queues.has(complaintId)) queues.get(complaintId).push(request);
    else drain(ctx, queues.set(complaintId, [request]), complaintId);
  });
}

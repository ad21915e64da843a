import { recordSupports } from './support-batch.js';

const LARGEST_BATCH = 400;

// For each database, the supports that wait on each complaint's row.
const waitingIn = new WeakMap();

async function commit(db, complaintId, take) {
  let batch;
  const taken = () => (batch ??= take());
  try {
    const outcomes = await db.write((tx) => recordSupports(tx, complaintId, taken));
    batch.forEach(({ resolve, reject }, index) =>
      (outcomes[index] instanceof Error ? reject : resolve)(outcomes[index]),
    );
  } catch (error) {
    if (taken().length === 1) return batch[0].reject(error);
    // One supporter's fault, such as an account deleted just now, must not fail the others.
    for (const request of batch) await commit(db, complaintId, () => [request]);
  }
}

async function drain(db, queues, complaintId) {
  const queue = queues.get(complaintId);
  while (queue.length) await commit(db, complaintId, () => queue.splice(0, LARGEST_BATCH));
  queues.delete(complaintId);
}

/** Supports that arrive while a complaint's row is busy share the next transaction, and are answered after it. */
export function supportComplaint({ db }, user, { id, complaintId }) {
  if (!waitingIn.has(db)) waitingIn.set(db, new Map());
  const queues = waitingIn.get(db);
  return new Promise((resolve, reject) => {
    const request = { user, id, resolve, reject };
    if (queues.has(complaintId)) queues.get(complaintId).push(request);
    else drain(db, queues.set(complaintId, [request]), complaintId);
  });
}

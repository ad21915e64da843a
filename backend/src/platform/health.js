import { refuse } from './refusal.js';

const FRESH_MS = 1000;
const WRITE_TROUBLE_MS = 5000;
const DEADLINE_MS = 2000;

/** Whether `check` succeeds in time. A hung dependency must not hang the answer. */
function passes(check) {
  const late = new Promise((resolve) => setTimeout(resolve, DEADLINE_MS, false).unref());
  return Promise.race([
    check.then(
      () => true,
      () => false,
    ),
    late,
  ]);
}

/**
 * Gives the health check. Without its database a server is of no use, so that is a 503. Without its files it
 * still carries emergencies, so that is only reported: every server shares the store, and a proxy would drop them all.
 */
export function watchHealth({ db, files, events }) {
  let writeFailedAt = -Infinity;
  let store = { checkedAt: -Infinity };
  events.on('writeFailed', () => (writeFailedAt = performance.now()));

  return async (draining) => {
    const now = performance.now();
    // Anyone may ask, so the store is not asked each time.
    if (now - store.checkedAt > FRESH_MS) store = { checkedAt: now, reachable: passes(files.check()) };
    const canWrite = !draining && now - writeFailedAt > WRITE_TROUBLE_MS;
    if (!canWrite || !(await passes(db.read.selectFrom('jobs').select('id').limit(1).execute())))
      refuse('unavailable');
    return { ok: true, files: await store.reachable };
  };
}

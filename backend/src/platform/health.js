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

/** Anyone may ask for health, so callers share a check that is under way, or that began within `freshFor`. */
function shared(check, freshFor = 0) {
  let latest = { startedAt: -Infinity };
  return () => {
    if (!latest.isRunning && performance.now() - latest.startedAt >= freshFor) {
      latest = { startedAt: performance.now(), isRunning: true };
      latest.outcome = passes(check().finally(() => (latest.isRunning = false)));
    }
    return latest.outcome;
  };
}

/**
 * Gives the health check. Without its database a server is of no use, so that is a 503. Without its files it
 * still carries emergencies, so that is only reported: every server shares the store, and a proxy would drop them all.
 */
export function watchHealth({ db, files, events }) {
  let writeFailedAt = -Infinity;
  events.on('writeFailed', () => (writeFailedAt = performance.now()));
  const reachesFiles = shared(() => files.check(), FRESH_MS);
  // It takes its turn among the writes, so it notices one that is stuck. It changes nothing, so nothing is synced.
  const reachesDatabase = shared(() =>
    db.write((tx) => tx.selectFrom('jobs').select('id').limit(1).execute()),
  );

  return async (draining) => {
    const hasFiles = reachesFiles();
    const isTroubled = draining || !db.hearsOthers() || performance.now() - writeFailedAt < WRITE_TROUBLE_MS;
    if (isTroubled || !(await reachesDatabase())) refuse('unavailable');
    return { ok: true, files: await hasFiles };
  };
}

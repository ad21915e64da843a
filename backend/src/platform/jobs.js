import { sql } from 'kysely';
import { HOUR } from '@election-platform/contract/limits';
import { insertRows, newId, skipExisting } from '../db/rows.js';

const POLL_MS = 1000;
const LEASE_MS = 20_000;
// The waits between them double, and add up to a little over an hour.
const MOST_ATTEMPTS = 12;
const NEVER = Number.MAX_SAFE_INTEGER;
const UNTRIED = { attempts: 0, lastError: null, setAsideAt: null };

// A gateway's refusal can quote a person's contact, or an address with a password in it.
const withoutSecrets = (message) => message.slice(0, 300).replace(/\S*[@=]\S*|\+?\d{7,}/g, '…');

/**
 * Stores a job with the write that calls for it. A job can run more than once, so its handler must be safe to
 * repeat. Waiting jobs with the same `uniqueKey` merge into one, at the earlier time.
 */
export async function scheduleJob(tx, name, payload = {}, { runAt = tx.now, uniqueKey = null } = {}) {
  const earlier = sql`case when jobs."runAt" < excluded."runAt" then jobs."runAt" else excluded."runAt" end`;
  await tx
    .insertInto('jobs')
    .values({ id: newId(), name, payload: JSON.stringify(payload), uniqueKey, runAt })
    .onConflict((conflict) => conflict.column('uniqueKey').doUpdateSet({ runAt: earlier }))
    .execute();
  if (runAt <= tx.now) tx.signal('job', name);
}

/** False if another process got there first. */
async function finishJob(tx, job) {
  return Boolean(await tx.deleteFrom('jobs').where('id', '=', job.id).returning('id').executeTakeFirst());
}

/** Makes a job of `work(tx, payload)`. It is removed in the same write, so a crash can neither repeat nor skip it. */
export const inOneWrite =
  (work) =>
  ({ db }, payload, job) =>
    db.write(async (tx) => {
      if (await finishJob(tx, job)) await work(tx, payload);
    });

export function cancelJob(tx, uniqueKey) {
  return tx.deleteFrom('jobs').where('uniqueKey', '=', uniqueKey).execute();
}

export const setAsideJobs = (q) => q.selectFrom('jobs').where('setAsideAt', 'is not', null);

/**
 * Gives the set-aside jobs of this name one more attempt, so that any that still fail are shown again at once.
 * Says whether there were any.
 */
export async function retrySetAside(tx, name) {
  const { numUpdatedRows } = await tx
    .updateTable('jobs')
    .set({ runAt: tx.now, attempts: MOST_ATTEMPTS - 1, setAsideAt: null })
    .where('name', '=', name)
    .where('setAsideAt', 'is not', null)
    .executeTakeFirst();
  tx.signal('job', name);
  return numUpdatedRows > 0;
}

/**
 * `definitions` maps a name to `{ run(ctx, payload, job), every? }`. Each name has a lane of its own, so
 * a slow feed never holds up a push. A job that throws is tried again later, and in the end is set aside for an
 * administrator. A recurring one is then shown to them too, but keeps its schedule, so that it recovers by itself.
 */
export async function startJobs(ctx, definitions) {
  const { db, clock, events, log } = ctx;
  const lanes = new Map();
  const woken = new Set();
  let stopped = false;

  const dueJobs = (q, name) =>
    q.selectFrom('jobs').select('id').where('name', '=', name).where('runAt', '<=', clock.now());
  const change = (job, values) =>
    db.write((tx) => tx.updateTable('jobs').set(values).where('id', '=', job.id).execute());

  // Moving `runAt` is the lease: if this process dies, the job falls due again.
  async function claim(name) {
    if (!(await dueJobs(db.read, name).limit(1).executeTakeFirst())) return undefined;
    return db.write((tx) =>
      tx
        .updateTable('jobs')
        .set((eb) => ({ runAt: tx.now + LEASE_MS, uniqueKey: null, attempts: eb('attempts', '+', 1) }))
        .where('id', '=', dueJobs(tx, name).orderBy('runAt').limit(1))
        .where('runAt', '<=', tx.now)
        .returningAll()
        .executeTakeFirst(),
    );
  }

  function recordFailure(job, lastError) {
    const { every } = definitions[job.name];
    const now = clock.now();
    if (job.attempts < MOST_ATTEMPTS)
      return change(job, { lastError, runAt: now + Math.min(1000 * 2 ** job.attempts, every ?? HOUR) });
    return change(job, { lastError, setAsideAt: now, runAt: every ? now + every : NEVER });
  }

  async function perform(job) {
    const { run, every } = definitions[job.name];
    // Its last attempt never ended, so it may be what stops the server.
    if (job.attempts > MOST_ATTEMPTS && !job.setAsideAt) return recordFailure(job, null);
    const renew = () => change(job, { runAt: clock.now() + LEASE_MS }).catch(() => {});
    const renewal = setInterval(renew, LEASE_MS / 4);
    try {
      await run(ctx, JSON.parse(job.payload), job).finally(() => clearInterval(renewal));
    } catch (err) {
      log.error({ err, job: job.name, attempts: job.attempts }, 'A job failed');
      return recordFailure(job, withoutSecrets(String(err.message || err.code)));
    }
    if (every) return change(job, { runAt: clock.now() + every, ...UNTRIED });
    return db.write((tx) => finishJob(tx, job));
  }

  async function runLane(name) {
    try {
      while (!stopped && woken.delete(name)) {
        const job = await claim(name);
        if (job) await perform(job).then(() => woken.add(name));
      }
    } catch (err) {
      log.warn({ err, job: name }, 'Could not reach the job table');
    }
    lanes.delete(name);
  }

  function wake(name) {
    if (stopped || !definitions[name]) return;
    woken.add(name);
    if (!lanes.has(name)) lanes.set(name, runLane(name));
  }

  const wakeAll = () => Object.keys(definitions).forEach(wake);
  async function idle() {
    while (lanes.size) await Promise.all(lanes.values());
  }

  const recurring = Object.keys(definitions).filter((name) => definitions[name].every);
  await db.write((tx) =>
    insertRows(
      tx,
      'jobs',
      recurring.map((name) => ({ id: name, name, payload: '{}', runAt: tx.now })),
      skipExisting,
    ),
  );
  events.on('job', wake);
  const poll = setInterval(wakeAll, POLL_MS);

  return {
    /** Resolves once nothing more is due. */
    runDue() {
      wakeAll();
      return idle();
    },
    stop() {
      stopped = true;
      clearInterval(poll);
      return idle();
    },
  };
}

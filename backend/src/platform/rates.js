import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { refuse } from './refusal.js';
import { hashToken } from './secrets.js';

const WHOLE_DAY = 24 * 60;

/**
 * Tight for an account, and loose for an address (`byAddress`), since a whole town may share one.
 * `inProcess` counts stay out of the database, for a call that otherwise writes nothing.
 */
export const RATES = {
  write: { limit: 300, minutes: 1 },
  upload: { limit: 200, minutes: 10 },
  emergency: { limit: 60, minutes: 1 },
  export: { limit: 10, minutes: 10 },
  complaint: { limit: 100, minutes: WHOLE_DAY },
  contentReport: { limit: 60, minutes: WHOLE_DAY },
  wrongSecret: { limit: 10, minutes: 15 },
  address: { limit: 3000, minutes: 10, byAddress: true },
  visitorReport: { limit: 100, minutes: 60, byAddress: true },
  stationSearch: { limit: 100_000, minutes: 10, byAddress: true, inProcess: true },
};

export const isDaily = (name) => RATES[name].minutes === WHOLE_DAY;

function limiterFor(db, name, { limit, minutes, inProcess }) {
  const options = { keyPrefix: name, points: limit, duration: minutes * 60 };
  if (!db.pool || inProcess) return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: db.pool,
    tableName: 'rateCounts',
    tableCreated: true,
  });
}

export function createRates(db) {
  const limiters = Object.fromEntries(
    Object.entries(RATES).map(([name, rate]) => [name, limiterFor(db, name, rate)]),
  );

  async function spend(name, key) {
    try {
      await limiters[name].consume(key);
    } catch (outcome) {
      if (outcome instanceof Error) throw outcome;
      const { limit, minutes } = RATES[name];
      refuse(isDaily(name) ? 'too_many_today' : 'too_many_requests', {
        values: { limit, minutes, seconds: Math.ceil(outcome.msBeforeNext / 1000) },
      });
    }
  }

  return {
    spend,
    refund: (name, key) => limiters[name].reward(key),
    /** Counts an attempt at a password or code, and clears the count when `attempt` does not throw. */
    async guessing(subject, attempt) {
      // Hashed, because the subject can be someone's contact and the count may be stored.
      const key = hashToken(subject);
      await spend('wrongSecret', key);
      const result = await attempt();
      await limiters.wrongSecret.delete(key);
      return result;
    },
  };
}

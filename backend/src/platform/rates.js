import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { refuse } from './refusal.js';
import { hashToken } from './secrets.js';

// Tight for an account, loose for an address, since a whole town may share one.
const RATES = {
  write: { limit: 300, minutes: 1 },
  upload: { limit: 200, minutes: 10 },
  emergency: { limit: 60, minutes: 1 },
  address: { limit: 3000, minutes: 10 },
  export: { limit: 10, minutes: 10 },
  complaint: { limit: 30, minutes: 60 },
  contentReport: { limit: 60, minutes: 60 },
  wrongSecret: { limit: 10, minutes: 15 },
};

function limiterFor(db, name, { limit, minutes }) {
  const options = { keyPrefix: name, points: limit, duration: minutes * 60 };
  if (!db.pool) return new RateLimiterMemory(options);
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
      refuse('too_many_requests', {
        values: { ...RATES[name], seconds: Math.ceil(outcome.msBeforeNext / 1000) },
      });
    }
  }

  return {
    spend,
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

import { LRUCache } from 'lru-cache';
import { MINUTE } from '@election-platform/contract/limits';

const MOST_BYTES = 64 * 1024 * 1024;
// A country's stations take seconds to index. Kept apart, they are neither pushed out by small entries nor too large to keep.
const LARGE = { bytes: MOST_BYTES / 8, most: 4 };
const MOST_TAGS = 50_000;

/** Drops, in every process, what was cached under a tag, once this write commits. */
export function invalidate(tx, tag) {
  tx.publish('invalidate', tag);
}

export function createCache({ events, clock }) {
  const entries = new LRUCache({ maxSize: MOST_BYTES });
  const largeEntries = new LRUCache({ max: LARGE.most });
  const loading = new Map();
  const changedAt = new Map();
  let tick = 0;
  let resetAt = 0;

  function reset() {
    resetAt = ++tick;
    entries.clear();
    largeEntries.clear();
    changedAt.clear();
  }
  events.on('reset', reset).on('outsideWrite', reset);
  events.on('invalidate', (tag) => (changedAt.size < MOST_TAGS ? changedAt.set(tag, ++tick) : reset()));

  // An entry is stamped before its load starts, so a write that lands during the load still outdates it.
  const isCurrent = ({ stamp, expiresAt }) => stamp >= resetAt && clock.now() < expiresAt;
  const isFresh = (entry) =>
    isCurrent(entry) && entry.tags?.every((tag) => entry.stamp >= (changedAt.get(tag) ?? 0));

  async function fill(key, entry, load, { tag, size }) {
    try {
      const value = await load();
      if (value === undefined) return value;
      entry.tags = [typeof tag === 'function' ? tag(value) : tag].flat();
      const bytes = key.length + (size?.(value) ?? 1000);
      entry.value = value;
      if (bytes > LARGE.bytes) largeEntries.set(key, entry);
      else entries.set(key, entry, { size: bytes });
      return value;
    } finally {
      if (loading.get(key)?.entry === entry) loading.delete(key);
    }
  }

  function get(key, options, load, askedAt) {
    const kept = largeEntries.get(key) ?? entries.get(key);
    if (kept && isFresh(kept)) return kept.value;
    largeEntries.delete(key);

    // One load of a key at a time, however fast writes outdate it. Whoever asked after such a write shares the next.
    const shared = loading.get(key);
    if (shared && isCurrent(shared.entry)) {
      if (shared.entry.stamp >= askedAt) return shared.promise;
      const settled = () => (isFresh(shared.entry) ? shared.promise : get(key, options, load, askedAt));
      return shared.promise.then(settled, settled);
    }

    const { lifetime = MINUTE } = options;
    const entry = { stamp: tick, expiresAt: (Math.floor(clock.now() / lifetime) + 1) * lifetime };
    const promise = Promise.resolve().then(() => fill(key, entry, load, options));
    loading.set(key, { entry, promise });
    return promise;
  }

  return {
    /**
     * The value kept under `key`, or else `load()`'s. `tag` is a text, a list of them, or a function of the value that
     * gives either. An entry ends at a whole multiple of `lifetime`, so by default nothing outlives the minute in
     * which a day turns.
     */
    get: (key, options, load) => get(key, options, load, tick),
  };
}

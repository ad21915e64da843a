import { chunksOf } from '../db/rows.js';

// A PostgreSQL notification holds under 8,000 bytes.
const IDS_PER_EVENT = 150;
const GATHER_MS = 2000;

/** Sends `{ type, subjectId }` to these users' sockets after the commit. It carries ids; the app refetches. */
export function tellUsers(tx, userIds, event) {
  for (const ids of chunksOf(userIds, IDS_PER_EVENT)) tx.publish('live', { keys: ids, event });
}

/**
 * Tells whoever has a public subject open, signed in or not. An event with `figures` holds all that changed, as fields
 * of the subject's own record, so nobody asks again. Without them, each watcher refetches.
 */
export function tellWatchers(tx, event) {
  tx.publish('watched', { event, at: Date.now() });
}

/**
 * Calls `send(event)` with a subject's first event at once, and then with the latest of each kind once an interval.
 * Replies cached under the tag `live:<subjectId>` are dropped just before, so a crowd costs one read an interval.
 */
export function gatherEvents(events, send) {
  const held = new Map();

  function release(subjectId) {
    const latest = [...held.get(subjectId).values()];
    const unsent = latest.filter(({ sent }) => !sent);
    if (!unsent.length) return void held.delete(subjectId);
    setTimeout(release, GATHER_MS, subjectId).unref();
    events.emit('invalidate', `live:${subjectId}`);
    for (const each of unsent) {
      each.sent = true;
      send(each.event);
    }
  }

  events.on('watched', ({ event, at }) => {
    const wasQuiet = !held.has(event.subjectId);
    if (wasQuiet) held.set(event.subjectId, new Map());
    const latest = held.get(event.subjectId);
    const kind = `${event.type} ${'figures' in event}`;
    // Another process's figures can arrive after newer ones of our own.
    if (event.figures && latest.get(kind)?.at > at) return;
    latest.set(kind, { event, at });
    if (wasQuiet) release(event.subjectId);
  });
}

import { chunksOf } from '../db/rows.js';

// A PostgreSQL notification holds under 8,000 bytes.
const IDS_PER_EVENT = 150;

/** Sends `{ type, subjectId }` to these users' sockets after the commit. It carries ids; the app refetches. */
export function tellUsers(tx, userIds, event) {
  for (const ids of chunksOf(userIds, IDS_PER_EVENT)) tx.publish('live', { keys: ids, event });
}

/** The same for whoever has a public subject open, signed in or not. */
export function tellWatchers(tx, event) {
  tx.publish('live', { keys: [`watch:${event.subjectId}`], event });
}

import { insertRows, newId } from '../../db/rows.js';
import { tellUsers } from '../../platform/live.js';

/** Gives each user a feed entry and a socket event. `detail` holds ids and codes, never names or contacts. */
export async function notify(tx, userIds, { kind, subjectId, detail = {} }) {
  const recipients = [...new Set(userIds)];
  const entry = { kind, subjectId, detail: JSON.stringify(detail), createdAt: tx.now };
  await insertRows(
    tx,
    'notifications',
    recipients.map((userId) => ({ id: newId(), userId, ...entry })),
  );
  tellUsers(tx, recipients, { type: kind, subjectId });
}

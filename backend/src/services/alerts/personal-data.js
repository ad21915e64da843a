import { isoTime } from '../../db/rows.js';

// A sender's alerts are part of their account, and go with it.
export async function exportData({ db }, user) {
  const sent = await db.read
    .selectFrom('alerts')
    .select(['text', 'targetName', 'sentAt'])
    .where('senderId', '=', user.id)
    .execute();
  return { alerts: sent.map((alert) => ({ ...alert, sentAt: isoTime(alert.sentAt) })) };
}

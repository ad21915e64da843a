import { isoTime } from '../../db/rows.js';
import { deleteSome, writeInSteps } from '../../db/steps.js';
import { getNotificationSettings } from './settings.js';

export const eraseBulk = (db, user) =>
  writeInSteps(db, (tx) => deleteSome(tx, 'notifications', (rows) => rows.where('userId', '=', user.id)));

// Every other row here is part of its user's, and goes with it.
export async function exportData(ctx, user) {
  const mine = (table, columns) =>
    ctx.db.read
      .selectFrom(table)
      .select([...columns, 'createdAt'])
      .where('userId', '=', user.id)
      .execute();
  const dated = (rows) => rows.map((row) => ({ ...row, createdAt: isoTime(row.createdAt) }));
  return {
    notifications: dated(await mine('notifications', ['kind', 'subjectId'])),
    devices: dated(await mine('devices', ['token'])),
    notificationSettings: await getNotificationSettings(ctx, user),
  };
}

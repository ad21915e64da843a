import { isoTime } from '../../db/rows.js';

// The requests go with their user's row, so there is nothing to erase here.
export async function exportData({ db }, user) {
  const rows = await db.read
    .selectFrom('roleRequests')
    .select(['role', 'orgName', 'status', 'reason', 'createdAt'])
    .where('userId', '=', user.id)
    .execute();
  return { roleRequests: rows.map((row) => ({ ...row, createdAt: isoTime(row.createdAt) })) };
}

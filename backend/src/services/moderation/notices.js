import { isoTime } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';
import { namelessSuspensionOf } from '../complaints/nameless.js';
import { HIDDEN_STATUSES } from './cases.js';
import { pagesOf } from './content.js';

function appealOf({ status, appeal }) {
  if (appeal === null) return 'possible';
  return status === 'appealed' ? 'waiting' : 'used';
}

const viewOfSuspension = (row) => (row ? { ...row, createdAt: isoTime(row.createdAt) } : null);

export async function listModerationNotices({ db }, user, input) {
  const hidden = db.read
    .selectFrom('moderationCases')
    .selectAll()
    .where('authorId', '=', user.id)
    .where('status', 'in', HIDDEN_STATUSES)
    .$if(Boolean(input.pageId), (query) => query.where('pageId', '=', input.pageId));
  const page = await pageOf(hidden, input, { by: ['changedAt', 'id'] }, async (rows) => {
    const pageFor = await pagesOf(db.read, rows);
    return rows.map((row) => {
      const { id, kind, reason } = row;
      return {
        id,
        kind,
        reason,
        page: pageFor(row),
        appeal: appealOf(row),
        createdAt: isoTime(row.changedAt),
      };
    });
  });
  const suspension = await db.read
    .selectFrom('suspensions')
    .select(['reason', 'createdAt'])
    .where('userId', '=', user.id)
    .where('unsignedId', 'is', null)
    .executeTakeFirst();
  return {
    ...page,
    suspension: viewOfSuspension(suspension),
    namelessSuspension: viewOfSuspension(await namelessSuspensionOf(db.read, user)),
  };
}

import { isoTime } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';
import { pagesOf } from './content.js';

export async function listModerationNotices({ db }, user, input) {
  const hidden = db.read
    .selectFrom('moderationCases')
    .selectAll()
    .where((eb) => eb.and({ authorId: user.id, status: 'hidden' }))
    .$if(Boolean(input.pageId), (query) => query.where('pageId', '=', input.pageId));
  const page = await pageOf(hidden, input, { by: ['changedAt', 'id'] }, async (rows) => {
    const pageFor = await pagesOf(db.read, rows);
    return rows.map((row) => {
      const { id, kind, reason } = row;
      return { id, kind, reason, page: pageFor(row), createdAt: isoTime(row.changedAt) };
    });
  });
  const suspension = await db.read
    .selectFrom('suspensions')
    .select(['reason', 'createdAt'])
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return {
    ...page,
    suspension: suspension ? { ...suspension, createdAt: isoTime(suspension.createdAt) } : null,
  };
}

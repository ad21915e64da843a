import { sql } from 'kysely';
import { groupBy, isoTime } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';
import { mediaUrlOf, mediaUrlsOf } from '../media/attachments.js';
import { contentsOf, pagesOf } from './content.js';

const REPORTS_SHOWN = 5;

async function latestReportsOf(q, caseIds) {
  const ranked = q
    .selectFrom('contentReports')
    .select(['id', 'caseId', 'reason', 'note', 'createdAt'])
    .select(sql`row_number() over (partition by "caseId" order by "createdAt" desc)`.as('place'))
    .where('caseId', 'in', caseIds);
  const rows = await q
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('place', '<=', REPORTS_SHOWN)
    .orderBy('place')
    .execute();
  const byCase = groupBy(rows, 'caseId');
  return (caseId) =>
    (byCase.get(caseId) ?? []).map(({ id, reason, note, createdAt }) => ({
      id,
      reason,
      note,
      createdAt: isoTime(createdAt),
    }));
}

function authorOf(row, content, suspensions) {
  if (!row.authorId || !content) return null;
  // A suspension shows only on the side that it came from, or it would join a name to an unsigned complaint.
  const suspended = suspensions.some(
    ({ userId, unsignedId }) => userId === row.authorId && unsignedId === content.unsignedId,
  );
  return { name: content.unsignedId ? null : row.authorName, suspended };
}

async function viewsOfCases(q, rows) {
  const ids = rows.map(({ id }) => id);
  const [contents, pageFor, photosOf, reportsOf, suspensions] = await Promise.all([
    contentsOf(q, rows),
    pagesOf(q, rows),
    mediaUrlsOf(q, ids),
    latestReportsOf(q, ids),
    q
      .selectFrom('suspensions')
      .select(['userId', 'unsignedId'])
      .where(
        'userId',
        'in',
        rows.map(({ authorId }) => authorId),
      )
      .execute(),
  ]);
  return rows.map((row) => {
    const { id, kind, status, reportCount, reason } = row;
    const content = contents.get(id);
    return {
      id,
      kind,
      status,
      page: pageFor(row),
      text: content?.text ?? null,
      photoUrls: kind === 'photo' && content ? [mediaUrlOf(id)] : photosOf(id),
      author: authorOf(row, content, suspensions),
      appeal: row.appeal,
      reportCount,
      reports: reportsOf(id),
      reason,
      createdAt: isoTime(row.changedAt),
    };
  });
}

export function listModerationCases({ db }, _admin, input) {
  const cases = db.read
    .selectFrom('moderationCases')
    .leftJoin('users', 'users.id', 'moderationCases.authorId')
    .selectAll('moderationCases')
    .select('name as authorName')
    .where('status', 'in', input.status === 'open' ? ['open', 'appealed'] : [input.status]);
  const order = {
    by: ['changedAt', 'moderationCases.id'],
    direction: input.status === 'open' ? 'asc' : 'desc',
  };
  return pageOf(cases, input, order, (rows) => viewsOfCases(db.read, rows));
}

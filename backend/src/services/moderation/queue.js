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

function authorOf(row, content) {
  if (!row.authorId || !content) return null;
  // A suspension shows only on the side that it came from, or it would join a name to an unsigned complaint.
  const suspended = row.suspensionId !== null && row.suspendedOver === content.unsignedId;
  return { name: content.unsignedId ? null : row.authorName, suspended };
}

async function viewsOfCases(q, rows) {
  const ids = rows.map(({ id }) => id);
  const [contents, pageFor, photosOf, reportsOf] = await Promise.all([
    contentsOf(q, rows),
    pagesOf(q, rows),
    mediaUrlsOf(q, ids),
    latestReportsOf(q, ids),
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
      photoUrls: kind === 'photo' ? [mediaUrlOf(id)] : photosOf(id),
      author: authorOf(row, content),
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
    .leftJoin('suspensions', 'suspensions.userId', 'moderationCases.authorId')
    .selectAll('moderationCases')
    .select(['name as authorName', 'suspensions.id as suspensionId', 'unsignedId as suspendedOver'])
    .where('status', '=', input.status);
  const order = {
    by: ['changedAt', 'moderationCases.id'],
    direction: input.status === 'open' ? 'asc' : 'desc',
  };
  return pageOf(cases, input, order, (rows) => viewsOfCases(db.read, rows));
}

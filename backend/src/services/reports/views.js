import { groupBy, isoTime } from '../../db/rows.js';
import { mediaUrlsOf } from '../media/attachments.js';

/** Gives a function from each of these users' ids to their name, and from any other value to null. */
export async function namesOf(q, userIds) {
  const ids = [...new Set(userIds)].filter(Boolean);
  const rows = ids.length
    ? await q.selectFrom('users').select(['id', 'name']).where('id', 'in', ids).execute()
    : [];
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  return (userId) => names.get(userId) ?? null;
}

export async function viewsOfReports(q, user, reports) {
  if (!reports.length) return [];
  const ids = reports.map((report) => report.id);
  const [photosOf, nameOf, reads, marks] = await Promise.all([
    mediaUrlsOf(q, ids),
    namesOf(
      q,
      reports.flatMap(({ senderId, takenById }) => [senderId, takenById]),
    ),
    q.selectFrom('reportReads').select(['reportId', 'userId']).where('reportId', 'in', ids).execute(),
    q.selectFrom('reportMarks').select(['teamId', 'seenUpTo']).where('userId', '=', user.id).execute(),
  ]);
  const readsByReport = groupBy(reads, 'reportId');
  const wasCleared = (report) =>
    marks.some((mark) => mark.teamId === report.teamId && mark.seenUpTo >= report.createdAt);

  return reports.map(({ reportId, untakenSince, takenById, ...report }) => {
    const readBy = readsByReport.get(report.id)?.map((read) => read.userId) ?? [];
    return {
      ...report,
      senderName: nameOf(report.senderId),
      takenByName: nameOf(takenById),
      photoUrls: photosOf(report.id),
      writtenAt: isoTime(report.writtenAt),
      createdAt: isoTime(report.createdAt),
      escalatedAt: isoTime(report.escalatedAt),
      takenAt: isoTime(report.takenAt),
      readBy,
      unread: report.senderId !== user.id && !readBy.includes(user.id) && !wasCleared(report),
    };
  });
}

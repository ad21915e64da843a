import { groupBy, isoTime, namesIn } from '../../db/rows.js';
import { mediaUrlsOf } from '../media/attachments.js';

export async function viewsOfReports(q, user, reports) {
  if (!reports.length) return [];
  const ids = reports.map((report) => report.id);
  const [photosOf, nameOf, reads, marks] = await Promise.all([
    mediaUrlsOf(q, ids),
    namesIn(
      q,
      'users',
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

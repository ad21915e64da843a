import { prepared } from '../../db/prepared.js';
import { groupBy, isoTime, namesIn } from '../../db/rows.js';
import { mediaUrlsOf } from '../media/attachments.js';

const readsOf = prepared((q, ids) =>
  q.selectFrom('reportReads').select(['reportId', 'userId']).where('reportId', 'in', ids),
);
const marksOf = prepared((q, userId) =>
  q.selectFrom('reportMarks').select(['teamId', 'seenUpTo']).where('userId', '=', userId),
);

export async function viewsOfReports(q, user, reports) {
  if (!reports.length) return [];
  const ids = reports.map((report) => report.id);
  const [photosOf, nameOf, stationNameOf, reads, marks] = await Promise.all([
    mediaUrlsOf(q, ids),
    namesIn(
      q,
      'users',
      reports.flatMap(({ senderId, takenById }) => [senderId, takenById]),
    ),
    namesIn(
      q,
      'stations',
      reports.map(({ stationId }) => stationId),
    ),
    readsOf(q, ids),
    marksOf(q, user.id),
  ]);
  const readsByReport = groupBy(reads, 'reportId');
  const wasCleared = (report) =>
    marks.some((mark) => mark.teamId === report.teamId && mark.seenUpTo >= report.createdAt);

  return reports.map((report) => {
    const readBy = readsByReport.get(report.id)?.map((read) => read.userId) ?? [];
    return {
      id: report.id,
      teamId: report.teamId,
      gigId: report.gigId,
      taskId: report.taskId,
      stationId: report.stationId,
      stationName: stationNameOf(report.stationId),
      senderId: report.senderId,
      senderMemberId: report.senderMemberId,
      areaName: report.areaName,
      type: report.type,
      text: report.text,
      lat: report.lat,
      lng: report.lng,
      commentCount: report.commentCount,
      senderName: nameOf(report.senderId),
      takenByName: nameOf(report.takenById),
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

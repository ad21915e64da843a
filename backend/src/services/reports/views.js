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

  const lookUps = { photosOf, nameOf, stationNameOf, wasCleared };
  const readerIdsOf = ({ id }) => readsByReport.get(id)?.map((read) => read.userId);
  return reports.map((report) => viewOfReport(report, user, lookUps, readerIdsOf(report)));
}

export function viewOfReport(report, user, { photosOf, nameOf, stationNameOf, wasCleared }, readBy = []) {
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
}

import { sql } from 'kysely';
import { prepared } from '../../db/prepared.js';
import { isoTime, nameAt } from '../../db/rows.js';
import { hasMedia, mediaUrlsOfRows } from '../media/attachments.js';

/** Selects what `viewsOfReports` takes. */
export const selectShown = (reports) =>
  reports
    .selectAll('reports')
    .select([
      nameAt('users', 'reports.senderId').as('senderName'),
      nameAt('users', 'reports.takenById').as('takenByName'),
      nameAt('stations', 'reports.stationId').as('stationName'),
      sql`(select string_agg("userId", ',') from "reportReads" where "reportId" = reports.id)`.as(
        'readerIds',
      ),
      hasMedia('reports.id'),
    ]);

const marksOf = prepared((q, userId) =>
  q.selectFrom('reportMarks').select(['teamId', 'seenUpTo']).where('userId', '=', userId),
);

export async function viewsOfReports(q, user, reports) {
  const photosOf = await mediaUrlsOfRows(q, reports);
  const marks = reports.every(({ senderId }) => senderId === user.id) ? [] : await marksOf(q, user.id);
  const wasCleared = (report) =>
    marks.some((mark) => mark.teamId === report.teamId && mark.seenUpTo >= report.createdAt);

  return reports.map((report) => {
    const readBy = report.readerIds?.split(',') ?? [];
    return {
      id: report.id,
      teamId: report.teamId,
      gigId: report.gigId,
      taskId: report.taskId,
      stationId: report.stationId,
      stationName: report.stationName,
      senderId: report.senderId,
      senderMemberId: report.senderMemberId,
      areaName: report.areaName,
      type: report.type,
      text: report.text,
      lat: report.lat,
      lng: report.lng,
      commentCount: report.commentCount,
      senderName: report.senderName,
      takenByName: report.takenByName,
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

import { sql } from 'kysely';
import { isAuthor } from '@election-platform/contract/complaint-rules';
import { prepared } from '../../db/prepared.js';
import { isoTime, nameAt } from '../../db/rows.js';
import { hasMedia, mediaUrlsOf, mediaUrlsOfRows } from '../media/attachments.js';
import { readerOf, withoutBlocked } from '../blocks/blocks.js';

/** The one place that decides who learns an author's identity. */
const shownAuthorId = (row, user) => (row.hideName && !isAuthor(row, user) ? null : row.authorId);

/** What a view needs besides a complaint's own columns. */
export const LINKED_COLUMNS = [
  nameAt('users', 'complaints.authorId').as('authorName'),
  nameAt('areas', 'complaints.areaId').as('areaName'),
  hasMedia('complaints.id'),
];

export const SHOWN_COLUMNS = [
  ...LINKED_COLUMNS,
  'id',
  'authorId',
  'hideName',
  'areaId',
  'title',
  'body',
  'category',
  'place',
  'lat',
  'lng',
  'status',
  'supportCount',
  'residentCount',
  'confirmedCount',
  'newAccountCount',
  'trendCount',
  'promotedAt',
  'closedAt',
  'reopenedAt',
  'duplicateOfId',
  'hiddenReason',
  'createdAt',
];

/** Turns rows with the SHOWN_COLUMNS into the contract's Complaint, as `user` (null for a visitor) sees it. */
export async function viewsOfComplaints(q, rows, user) {
  const photosOf = await mediaUrlsOfRows(q, rows);
  return rows.map((row) => ({
    id: row.id,
    authorId: shownAuthorId(row, user),
    authorName: shownAuthorId(row, user) && row.authorName,
    hideName: Boolean(row.hideName),
    constituencyId: row.areaId,
    constituencyName: row.areaName,
    title: row.title,
    body: row.body,
    category: row.category,
    photoUrls: photosOf(row.id),
    place: row.place,
    lat: row.lat,
    lng: row.lng,
    status: row.status,
    supportCount: row.supportCount,
    residentCount: row.residentCount,
    confirmedCount: row.confirmedCount,
    newAccountCount: row.newAccountCount,
    trendCount: row.trendCount,
    promotedAt: isoTime(row.promotedAt),
    closedAt: isoTime(row.closedAt),
    reopenedAt: isoTime(row.reopenedAt),
    duplicateOfId: row.duplicateOfId,
    hiddenReason: row.hiddenReason,
    createdAt: isoTime(row.createdAt),
  }));
}

const BY_THE_CLOCK = ['settle', 'lapse'];

const entriesOf = prepared((q, { complaintId, hideName, reader }) => {
  const concealed = (eb) =>
    eb
      .case()
      .when('signedName', 'is', null)
      .then(eb.lit(Number(hideName)))
      .else(eb.lit(0))
      .end();
  const entries = q
    .selectFrom('responses')
    .selectAll()
    .select((eb) => concealed(eb).as('hideName'))
    .where('complaintId', '=', complaintId);
  // Blocking someone hides their remarks. What they did to the petition is its history, and stays.
  const unless = sql`entries.action not in ('respond', 'update')`;
  const columns = { id: 'entries.id', authorId: 'entries.authorId', hideName: 'entries.hideName', unless };
  return withoutBlocked(q.selectFrom(entries.as('entries')).selectAll(), reader, columns)
    .orderBy('createdAt')
    .orderBy('id');
});

/** The timeline's entries, oldest first. `complaint` is already a view, so a hidden name stays hidden. */
export async function viewsOfResponses(q, complaint, user) {
  const rows = await entriesOf(q, {
    complaintId: complaint.id,
    hideName: complaint.hideName,
    reader: readerOf(user),
  });
  const photosOf = await mediaUrlsOf(
    q,
    rows.map((row) => row.id),
  );
  return rows.map((row) => {
    const byAuthor = row.signedName === null && !BY_THE_CLOCK.includes(row.action);
    const isWriter = isAuthor(row, user);
    const readable = !row.hiddenAt || isWriter;
    return {
      id: row.id,
      complaintId: row.complaintId,
      action: row.action,
      text: readable ? row.text : null,
      photoUrls: readable ? photosOf(row.id) : [],
      byAuthor,
      authorId: byAuthor ? complaint.authorId : row.authorId,
      authorName: byAuthor ? complaint.authorName : row.signedName,
      profileId: row.profileId,
      holdsOffice: Boolean(row.holdsOffice),
      assignedMemberId: isWriter ? row.assignedMemberId : null,
      assignedArea: row.assignedArea,
      taskStatus: row.taskStatus,
      passedTo: readable ? row.passedTo : null,
      reference: readable ? row.reference : null,
      credited: Boolean(row.credited),
      hiddenReason: isWriter ? row.hiddenReason : null,
      createdAt: isoTime(row.createdAt),
    };
  });
}

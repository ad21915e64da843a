import { csvFile, everyItem, headersFor } from '../../platform/csv-export.js';
import { pageOf, preparedPage } from '../../platform/paging.js';
import { refuse } from '../../platform/refusal.js';
import { whereMatching, planSearch } from '../../platform/search.js';
import { viewOfGig } from '../gigs/gigs.js';
import { requireMembership } from '../teams/membership.js';
import { readableBy, searchScope } from './readers.js';
import { selectShown, viewsOfReports } from './views.js';

const NEWEST = ['reports.createdAt', 'reports.id'];
const NEWEST_RECEIVED = ['reportRecipients.createdAt', 'reportRecipients.reportId'];

/** What a feed starts from: what a seat received or else, for managers and narrow filters, the team's reports. */
function sourceOf(q, { reader, teamId, manages, seatId }) {
  if (seatId) {
    return q
      .selectFrom('reportRecipients')
      .innerJoin('reports', 'reports.id', 'reportRecipients.reportId')
      .$call(selectShown)
      .select('reportRecipients.reportId')
      .where('memberId', '=', seatId);
  }
  const ofTeam = q.selectFrom('reports').$call(selectShown).where('reports.teamId', '=', teamId);
  return manages ? ofTeam : ofTeam.where(readableBy(reader));
}

const orderOf = ({ seatId }) => (seatId ? NEWEST_RECEIVED : NEWEST);

const unreadBy = (user, teamId, timeColumn) => (eb) => {
  const mark = eb
    .selectFrom('reportMarks')
    .select('seenUpTo')
    .where('userId', '=', user.id)
    .where('reportMarks.teamId', '=', teamId);
  const receipt = eb
    .selectFrom('reportReads')
    .select('readAt')
    .whereRef('reportReads.reportId', '=', 'reports.id')
    .where('userId', '=', user.id);
  return eb.and([
    eb(timeColumn, '>', eb.fn.coalesce(mark, eb.lit(0))),
    eb('senderId', 'is distinct from', user.id),
    eb.not(eb.exists(receipt)),
  ]);
};

const pageOfReports = preparedPage(
  (q, { source, type, memberId, taskId, stationId, located, only, search }) => {
    const [timeColumn, idColumn] = orderOf(source);
    const conditions = [
      type && ['type', '=', type],
      memberId && ['senderMemberId', '=', memberId],
      taskId && ['taskId', '=', taskId],
      stationId && ['stationId', '=', stationId],
      located && ['lat', 'is not', null],
      only === 'escalated' && ['escalatedAt', 'is not', null],
      only === 'unread' && [unreadBy(source.reader, source.teamId, timeColumn)],
    ].filter(Boolean);
    const narrowed = conditions.reduce((query, condition) => query.where(...condition), sourceOf(q, source));
    return whereMatching(narrowed, idColumn, search);
  },
  ['only'],
);

export async function listTeamReports({ db, wordQueue }, user, input) {
  const q = db.read;
  const { teamId, type, only, located, taskId, stationId } = input;
  const { isOwner, manages, member } = await requireMembership(q, teamId, user);
  if (only === 'sent' && isOwner) return { items: [], nextCursor: null };
  const memberId = only === 'sent' ? member.id : input.memberId;
  // Each of these has a shorter index of its own.
  const isNarrow = memberId || taskId || stationId || type === 'emergency' || only === 'escalated';
  const source = {
    reader: { id: user.id },
    teamId,
    manages,
    seatId: manages || isNarrow ? undefined : member.id,
  };
  if (input.q) await wordQueue.catchUp();
  const search = await planSearch(q, searchScope(teamId), input.q);
  // What a seat received has no index by these, so a rare value means going through all of it.
  const mayBeLong = source.seatId && (type || located);
  return pageOfReports(
    mayBeLong ? db.aside : db.lists,
    { source, type, memberId, taskId, stationId, located, only, search },
    input,
    { by: orderOf(source) },
    (rows) => viewsOfReports(q, user, rows),
  );
}

export async function listGigReports({ db }, user, input) {
  const gig = await viewOfGig(db.read, user, input.gigId);
  if (gig.posterId !== user.id && gig.myApplication !== 'accepted') refuse('not_gig_worker');
  const reports = db.read
    .selectFrom('reports')
    .$call(selectShown)
    .where('gigId', '=', gig.id)
    .where(readableBy(user));
  return pageOf(reports, input, { by: NEWEST }, (rows) => viewsOfReports(db.read, user, rows));
}

const COLUMNS = [
  'createdAt',
  'writtenAt',
  'type',
  'senderName',
  'areaName',
  'text',
  'lat',
  'lng',
  'photos',
  'commentCount',
  'escalatedAt',
  'takenAt',
  'takenByName',
  'id',
  'stationName',
];

export async function exportReports(ctx, user, input, req) {
  await requireMembership(ctx.db.read, input.teamId, user);
  async function* rows() {
    for await (const report of everyItem((page) => listTeamReports(ctx, user, { ...input, ...page })))
      yield { ...report, photos: report.photoUrls.length };
  }
  return csvFile('reports.csv', headersFor(req, 'reports:columns', COLUMNS), rows());
}

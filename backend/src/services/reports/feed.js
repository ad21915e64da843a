import { csvFile, everyItem } from '../../platform/csv-export.js';
import { pageOf } from '../../platform/paging.js';
import { matchingWordsOfMany } from '../../platform/search.js';
import { viewOfGig } from '../gigs/gigs.js';
import { requireStanding } from '../teams/standing.js';
import { readableBy, searchScope } from './readers.js';
import { viewsOfReports } from './views.js';

const NEWEST = ['reports.createdAt', 'reports.id'];

/** The query that a feed starts from, and the columns that it walks. A narrow filter has a shorter index of its own. */
function sourceFor(q, user, { team, manages, member }, isNarrow) {
  const ofTeam = q.selectFrom('reports').selectAll('reports').where('reports.teamId', '=', team.id);
  if (manages) return { query: ofTeam, by: NEWEST };
  if (isNarrow) return { query: ofTeam.where(readableBy(user)), by: NEWEST };
  const received = q
    .selectFrom('reportRecipients')
    .innerJoin('reports', 'reports.id', 'reportRecipients.reportId')
    .selectAll('reports')
    .select('reportRecipients.reportId')
    .where('memberId', '=', member.id);
  return { query: received, by: ['reportRecipients.createdAt', 'reportRecipients.reportId'] };
}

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

export async function listTeamReports({ db }, user, input) {
  const { teamId, type, only, located, taskId, q } = input;
  const standing = await requireStanding(db.read, teamId, user);
  if (only === 'sent' && standing.isOwner) return { items: [], nextCursor: null };
  const memberId = only === 'sent' ? standing.member.id : input.memberId;
  const isNarrow = memberId || taskId || type === 'emergency' || only === 'escalated';
  const { query, by } = sourceFor(db.read, user, standing, isNarrow);

  const conditions = [
    type && ['type', '=', type],
    memberId && ['senderMemberId', '=', memberId],
    taskId && ['taskId', '=', taskId],
    located && ['lat', 'is not', null],
    only === 'escalated' && ['escalatedAt', 'is not', null],
    only === 'unread' && [unreadBy(user, teamId, by[0])],
  ].filter(Boolean);
  const narrowed = conditions.reduce((result, condition) => result.where(...condition), query);
  const matching = await matchingWordsOfMany(db.read, narrowed, {
    scope: searchScope(teamId),
    idColumn: by[1],
    text: q,
  });
  return pageOf(matching, input, { by }, (rows) => viewsOfReports(db.read, user, rows));
}

export async function listGigReports({ db }, user, input) {
  const gig = await viewOfGig(db.read, user, input.gigId);
  const reports = db.read
    .selectFrom('reports')
    .selectAll()
    .where('gigId', '=', gig.id)
    .where(readableBy(user));
  return pageOf(reports, input, { by: NEWEST }, (rows) => viewsOfReports(db.read, user, rows));
}

const COLUMNS = {
  createdAt: 'Received',
  writtenAt: 'Written',
  type: 'Type',
  senderName: 'Sender',
  areaName: 'Area',
  text: 'Report',
  lat: 'Latitude',
  lng: 'Longitude',
  'photoUrls.length': 'Photos',
  commentCount: 'Comments',
  escalatedAt: 'Escalated',
  takenAt: 'Taken',
  takenByName: 'Taken by',
  id: 'Id',
};

export async function exportReports(ctx, user, input) {
  await requireStanding(ctx.db.read, input.teamId, user);
  return csvFile(
    'reports.csv',
    COLUMNS,
    everyItem((page) => listTeamReports(ctx, user, { ...input, ...page })),
  );
}

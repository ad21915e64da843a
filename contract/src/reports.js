import * as z from 'zod';
import {
  done,
  flag,
  id,
  latitude,
  longitude,
  optional,
  pageInput,
  pageOf,
  photoUrls,
  position,
  replayId,
  searchText,
  text,
  time,
  wholePosition,
} from './fields.js';

export const REPORT_TYPES = ['status', 'situation', 'emergency'];
export const REPORT_LENGTH = 4000;
export const REPORT_COMMENT_LENGTH = 1000;

const type = z.enum(REPORT_TYPES);
const name = z.string().nullable();
const replayable = z.object({ id: replayId });

const Report = z.object({
  id,
  teamId: id.nullable(),
  gigId: id.nullable(),
  taskId: id.nullable(),
  stationId: id.nullable(),
  stationName: name,
  senderId: id.nullable(),
  senderMemberId: id.nullable(),
  senderName: name,
  areaName: z.string(),
  type,
  text: z.string(),
  photoUrls: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  writtenAt: time,
  createdAt: time,
  escalatedAt: time.nullable(),
  takenAt: time.nullable(),
  takenByName: name,
  commentCount: z.int(),
  readBy: z.array(id),
  unread: z.boolean(),
});

const ReportDetail = Report.extend({
  senderPhone: z.string().nullable(),
  taskTitle: z.string().nullable(),
  receipts: z.array(z.object({ userId: id, name: z.string(), readAt: time })),
  events: z.array(
    z.object({
      id,
      kind: z.enum(['comment', 'escalated', 'taken', 'handedBack', 'reopened']),
      actorName: name,
      targetName: name,
      text: z.string().nullable(),
      createdAt: time,
    }),
  ),
  viewer: z.object({
    isSender: z.boolean(),
    mayTake: z.boolean(),
    mayHandBack: z.boolean(),
    escalatesTo: name,
  }),
});

export const Emergencies = z.object({ items: z.array(Report), count: z.int() });
const Progress = z.object({ name, todo: z.int(), doing: z.int(), blocked: z.int(), done: z.int() });

const filters = {
  type: optional(type),
  only: optional(z.enum(['unread', 'escalated', 'sent'])),
  located: flag.default(false),
  memberId: optional(id),
  taskId: optional(id),
  stationId: optional(id),
  q: searchText,
};

const newReport = replayable
  .extend({
    teamId: optional(id),
    gigId: optional(id),
    taskId: optional(id),
    stationId: optional(id),
    type,
    text: text(1, REPORT_LENGTH),
    photoUrls,
    ...position,
    writtenAt: optional(time),
  })
  .check(wholePosition)
  .refine(({ teamId, gigId }) => Boolean(teamId) !== Boolean(gigId), {
    path: ['teamId'],
    error: 'team_or_gig',
  })
  .refine((report) => !report.gigId || report.type !== 'emergency', {
    path: ['type'],
    error: 'gig_emergency',
  });

// An emergency, and the answer to one, pass whatever else their sender has done.
const urgent = { rate: 'emergency', priority: 'emergency', whileSuspended: true };

export const calls = {
  createReport: {
    route: 'POST /reports',
    summary: 'Send a report to your lead, an emergency to your whole chain, or work to a gig’s poster',
    ...urgent,
    rate: (input) => (input.type === 'emergency' ? 'emergency' : 'write'),
    priority: (input) => (input.type === 'emergency' ? 'emergency' : 'field'),
    input: newReport,
    output: Report,
  },
  addReportPhotos: {
    route: 'POST /reports/:reportId/photos',
    summary: 'Add photos to your report',
    priority: 'field',
    input: replayable.extend({ photoUrls }),
    output: done,
  },
  locateReport: {
    route: 'POST /reports/:reportId/position',
    summary: 'Add your position to a report that went without one',
    ...urgent,
    input: replayable.extend({ lat: latitude, lng: longitude }),
    output: done,
  },
  listTeamReports: {
    route: 'GET /teams/:teamId/reports',
    summary: 'List the reports that you sent or that came from under you, newest first',
    input: z.object({ ...filters, ...pageInput }),
    output: pageOf(Report),
  },
  listGigReports: {
    route: 'GET /gigs/:gigId/reports',
    summary: 'List a gig’s reports: all for its poster, their own for a worker',
    input: z.object(pageInput),
    output: pageOf(Report),
  },
  listEmergencies: {
    route: 'GET /reports/emergencies',
    summary: 'List the newest 20 emergencies under you that nobody has taken, in one team or all',
    priority: 'emergency',
    input: z.object({ teamId: optional(id) }),
    output: Emergencies,
  },
  getReport: {
    route: 'GET /reports/:reportId',
    summary: 'Read a report',
    priority: 'emergency',
    output: ReportDetail,
  },
  getReportConstituency: {
    route: 'GET /reports/:reportId/constituency',
    summary: 'Find the constituency whose boundary holds a report’s position',
    output: z.object({ constituencyId: id.nullable() }),
  },
  markReportRead: {
    route: 'POST /reports/:reportId/read',
    summary: 'Leave your read receipt',
    whileSuspended: true,
    output: done,
  },
  clearUnreadReports: {
    route: 'POST /teams/:teamId/reports/seen',
    summary: 'Clear your unread marks up to a time, leaving no read receipts',
    input: z.object({ upTo: time }),
    output: done,
  },
  commentOnReport: {
    route: 'POST /reports/:reportId/comments',
    summary: 'Comment on a report',
    priority: 'field',
    input: replayable.extend({ text: text(1, REPORT_COMMENT_LENGTH) }),
    output: ReportDetail,
  },
  escalateReport: {
    route: 'POST /reports/:reportId/escalate',
    summary: 'Bring a report to the notice of the next lead up',
    priority: 'field',
    input: replayable,
    output: ReportDetail,
  },
  takeEmergency: {
    route: 'POST /reports/:reportId/take',
    summary: 'Say that you are handling an emergency, which stops its pushes',
    ...urgent,
    input: replayable,
    output: ReportDetail,
  },
  handBackEmergency: {
    route: 'POST /reports/:reportId/hand-back',
    summary: 'Say that you are no longer handling an emergency, which alerts the chain again',
    ...urgent,
    input: replayable,
    output: ReportDetail,
  },
  exportReports: {
    route: 'GET /teams/:teamId/reports.csv',
    summary: 'Download your feed as a spreadsheet',
    input: z.object(filters),
    produces: 'text/csv',
  },
  getTeamOverview: {
    route: 'GET /teams/:teamId/overview',
    summary: 'Sum up your branch; `since` is the start of your day',
    input: z.object({ since: time }),
    output: z.object({
      emergencies: Emergencies,
      memberCount: z.int(),
      quietCount: z.int(),
      overdueCount: z.int(),
      branches: z.array(Progress),
      areas: z.array(Progress),
    }),
  },
  listQuietMembers: {
    route: 'GET /teams/:teamId/quiet-members',
    summary: 'List the people under you who have sent no report since a time',
    input: z.object({ since: time, ...pageInput }),
    output: pageOf(
      z.object({
        id,
        name: z.string(),
        areaName: z.string(),
        phone: z.string().nullable(),
        lastReportAt: time.nullable(),
      }),
    ),
  },
};

export const errors = {
  not_report_sender: 403,
  own_emergency: 403,
  not_the_taker: 403,
  nobody_above: 409,
  already_escalated: 409,
  already_taken: 409,
  not_an_emergency: 409,
  already_located: 409,
  too_many_comments: 409,
  team_or_gig: 422,
  gig_emergency: 422,
};

export const noticeKinds = {
  'report.created': { topic: 'reports', path: '/reports/:id' },
  'report.escalated': { topic: 'reports', path: '/reports/:id' },
  'report.commented': { topic: 'reports', path: '/reports/:id' },
  'report.reopened': { topic: 'reports', path: '/reports/:id' },
  'report.taken': { topic: 'reports', path: '/reports/:id' },
};

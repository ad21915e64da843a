import * as z from 'zod';
import { showing } from './cache-tags.js';
import { CATEGORIES, STATUSES } from './complaint-rules.js';
import {
  day,
  done,
  flag,
  formVersion,
  id,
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
import { EFFECTS } from './inbox-rules.js';

const category = z.enum(CATEGORIES);
const status = z.enum(STATUSES);

export const Complaint = z.object({
  id,
  /** Both are null for a former user, and to everyone else when the author hid their name. */
  authorId: id.nullable(),
  authorName: z.string().nullable(),
  hideName: z.boolean(),
  constituencyId: id,
  constituencyName: z.string(),
  title: z.string(),
  body: z.string(),
  category,
  photoUrls: z.array(z.string()),
  place: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  status,
  supportCount: z.int(),
  /** Of the supporters: who say they live there, who confirmed a contact, and whose account was under a day old. */
  residentCount: z.int(),
  confirmedCount: z.int(),
  newAccountCount: z.int(),
  trendCount: z.int(),
  promotedAt: time.nullable(),
  closedAt: time.nullable(),
  reopenedAt: time.nullable(),
  duplicateOfId: id.nullable(),
  hiddenReason: z.string().nullable(),
  createdAt: time,
});

const Response = z.object({
  id,
  complaintId: id,
  /** `settle` and `lapse` are nobody's: they end a claim whose 14 days have passed. */
  action: z.enum([...EFFECTS, 'unmark', 'update', 'reopen', 'dispute', 'settle', 'lapse']),
  /** Null once a moderator has hidden it, except to its writer. */
  text: z.string().nullable(),
  photoUrls: z.array(z.string()),
  /** Whether the complaint's author wrote it, rather than a representative. */
  byAuthor: z.boolean(),
  authorId: id.nullable(),
  authorName: z.string().nullable(),
  profileId: id.nullable(),
  holdsOffice: z.boolean(),
  /** Known only to the representative who assigned it. */
  assignedMemberId: id.nullable(),
  assignedArea: z.string().nullable(),
  taskStatus: z.string().nullable(),
  passedTo: z.string().nullable(),
  reference: z.string().nullable(),
  /** Whether the resolution is credited to its candidate for this entry. */
  credited: z.boolean(),
  hiddenReason: z.string().nullable(),
  createdAt: time,
});

const STANCES = [
  'silent',
  'acknowledged',
  'answered',
  'passed',
  'working',
  'workDone',
  'claimed',
  'declined',
  'credited',
];

const Recipient = z.object({ profileId: id, name: z.string(), holdsOffice: z.boolean() });

export const ComplaintDetail = Complaint.extend({
  responses: z.array(Response),
  /** Up to 20 complaints that were marked as duplicates of this one. */
  duplicates: z.array(z.object({ id, title: z.string(), supportCount: z.int() })),
  recipients: z.array(Recipient.extend({ stance: z.enum(STANCES) })),
  /** A candidate's word that it is fixed, which closes it at `closesAt` unless that is disputed. */
  claim: z.object({ name: z.string(), closesAt: time }).nullable(),
  /** The bursts of support that an administrator voided. */
  voidings: z.array(z.object({ id, count: z.int(), note: z.string(), createdAt: time })),
  /** Whether a new support waits until its giver has confirmed a contact. */
  confirmsSupport: z.boolean(),
  version: z.string(),
  supportByDay: z.array(z.object({ day, count: z.int() })),
  fixVotes: z.object({ fixed: z.int(), notFixed: z.int() }),
  /** What the caller has done and may do. A blocker is the code of the error that the action would meet. */
  viewer: z.object({
    isAuthor: z.boolean(),
    isRepresentative: z.boolean(),
    supported: z.boolean(),
    supportWaits: z.boolean(),
    hasTestimony: z.boolean(),
    muted: z.boolean(),
    fixVote: z.boolean().nullable(),
    supportBlocker: z.string().nullable(),
    reopenBlocker: z.string().nullable(),
    reopenUntil: time.nullable(),
    canEdit: z.boolean(),
    canUpdate: z.boolean(),
    canVoteOnFix: z.boolean(),
    canDelete: z.boolean(),
    canUnmark: z.boolean(),
  }),
});

const content = { title: text(5, 120), body: text(0, 2000), category, place: optional(text(1, 200)) };
const REMOVALS = ['deleted', 'disowned'];
const statement = z.object({ id: replayId, text: text(1, 2000) });

export const calls = {
  createComplaint: {
    route: 'POST /complaints',
    summary: 'File a public complaint',
    rate: 'complaint',
    input: z
      .object({
        id: replayId,
        ...content,
        body: content.body.default(''),
        constituencyId: id,
        photoUrls,
        ...position,
        hideName: flag.default(false),
      })
      .check(wholePosition),
    output: ComplaintDetail,
  },
  listComplaints: {
    route: 'GET /complaints',
    summary: 'Browse and search complaints and petitions; a `scope` needs an account',
    access: 'public',
    input: z.object({
      constituencyId: optional(id),
      scope: optional(z.enum(['areas', 'mine', 'supported'])),
      q: searchText,
      status: optional(status),
      category: optional(category),
      located: flag.default(false),
      sort: z.enum(['newest', 'trending', 'supported']).default('newest'),
      ...pageInput,
    }),
    output: pageOf(Complaint),
  },
  findSimilarComplaints: {
    route: 'GET /complaints/similar',
    summary: 'Unclosed complaints in a constituency that resemble a new one by words, category and distance',
    input: z
      .object({ constituencyId: id, title: content.title, category: optional(category), ...position })
      .check(wholePosition),
    output: z.object({
      items: z.array(Complaint.extend({ metres: z.int().nullable(), supportBlocker: z.string().nullable() })),
    }),
  },
  listComplaintRecipients: {
    route: 'GET /complaints/recipients',
    summary: 'The representatives who receive the complaints of a constituency',
    access: 'public',
    cache: showing('elections', 'people', 'parties'),
    input: z.object({ constituencyId: id }),
    output: z.object({ constituencyName: z.string(), items: z.array(Recipient) }),
  },
  getComplaint: {
    route: 'GET /complaints/:complaintId',
    summary: 'A complaint with its responses, its support over time and what you may do',
    access: 'public',
    output: ComplaintDetail,
  },
  editComplaint: {
    route: 'PATCH /complaints/:complaintId',
    summary: 'Change your complaint, until its first support',
    input: z
      .object({ ...content, ...position, version: formVersion })
      .partial()
      .check(wholePosition),
    output: ComplaintDetail,
  },
  deleteComplaint: {
    route: 'DELETE /complaints/:complaintId',
    summary:
      'Delete your complaint, or disown it once it has support or a response. `unsent` also stops one that is still on its way',
    whileSuspended: true,
    input: z.object({ id: replayId, unsent: flag.default(false), only: optional(z.enum(REMOVALS)) }),
    output: z.object({ outcome: z.enum(REMOVALS) }),
  },
  removeComplaintLocation: {
    route: 'POST /complaints/:complaintId/location/remove',
    summary: 'Take the exact position, or the place in words, off your complaint at any time',
    whileSuspended: true,
    input: z.object({ part: z.enum(['position', 'place']) }),
    output: done,
  },
  removeDuplicateMark: {
    route: 'DELETE /complaints/:complaintId/duplicate',
    summary: "Remove a duplicate mark, as its maker or the complaint's author",
    input: z.object({ id: replayId }),
    output: done,
  },
  hideComplaintName: {
    route: 'POST /complaints/:complaintId/name',
    summary: 'Hide or show your name on your complaint, at any time',
    whileSuspended: true,
    input: z.object({ hideName: flag }),
    output: done,
  },
  addComplaintPhotos: {
    route: 'POST /complaints/:complaintId/photos',
    summary: 'Add uploaded photos to your complaint',
    input: z.object({ id: replayId, photoUrls }),
    output: ComplaintDetail,
  },
  removeComplaintPhoto: {
    route: 'DELETE /complaints/:complaintId/photos/:mediaId',
    summary: 'Take a photo off your complaint',
    whileSuspended: true,
    output: done,
  },
  supportComplaint: {
    route: 'POST /complaints/:complaintId/support',
    summary:
      'Support a complaint, once. The 50th makes it a petition. It is `waiting` while a contact must be confirmed',
    input: z.object({ id: replayId }),
    output: z.object({ supportCount: z.int(), status, waiting: z.literal(true).optional() }),
  },
  postComplaintUpdate: {
    route: 'POST /complaints/:complaintId/updates',
    summary: 'Post a public update on your complaint',
    input: statement,
    output: ComplaintDetail,
  },
  resolveOwnComplaint: {
    route: 'POST /complaints/:complaintId/resolve',
    summary: 'Mark your complaint resolved, with a public reason',
    input: statement,
    output: ComplaintDetail,
  },
  reopenComplaint: {
    route: 'POST /complaints/:complaintId/reopen',
    summary: 'Reopen your closed complaint, once, within 14 days',
    whileSuspended: true,
    input: statement,
    output: ComplaintDetail,
  },
  muteComplaint: {
    route: 'POST /complaints/:complaintId/mute',
    summary: 'Stop or resume your notifications about a complaint',
    whileSuspended: true,
    input: z.object({ muted: flag }),
    output: done,
  },
  voteOnFix: {
    route: 'POST /complaints/:complaintId/fix-vote',
    summary: "Say whether it is really fixed. The author's answer settles a candidate's claim",
    whileSuspended: true,
    input: z.object({ id: replayId, isFixed: flag }),
    output: done,
  },
};

export const errors = {
  own_complaint: 403,
  not_the_author: 403,
  supporters_only: 403,
  already_supported: 409,
  complaint_closed: 409,
  complaint_hidden: 409,
  complaint_frozen: 409,
  complaint_not_closed: 409,
  complaint_not_resolved: 409,
  already_reopened: 409,
  reopen_too_late: 409,
  too_many_updates: 409,
  removal_changed: 409,
  not_a_duplicate: 409,
  not_your_mark: 403,
};

export const noticeKinds = {
  'petition.updated': { topic: 'petitions', path: '/complaints/:id' },
};

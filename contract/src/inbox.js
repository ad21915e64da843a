import * as z from 'zod';
import { CATEGORIES, STATUSES } from './complaint-rules.js';
import {
  day,
  done,
  formVersion,
  id,
  optional,
  pageInput,
  pageOf,
  photoUrls,
  replayId,
  searchText,
  text,
  time,
} from './fields.js';
import { ACTIONS, ACTIONS_NEEDING_TEXT, EFFECTS } from './inbox-rules.js';
import { LIMITS } from './limits.js';

export const INBOX_SORTS = ['waiting', 'supported', 'newest'];
export const INBOX_VIEWS = ['unhandled', 'overdue', 'workDone', 'drafted'];
export const LONGEST_TEXT = 2000;

const action = z.enum(ACTIONS);
const effect = z.enum(EFFECTS);
const status = z.enum(STATUSES);
const category = z.enum(CATEGORIES);
const maybeText = z.string().nullable();

/** Whose inbox is meant. Without it: your own, or else that of the first candidate whom you aid. */
const whose = { profileId: optional(id) };

const needs = (field, applies) =>
  z.refine((input) => !applies(input.action) || Boolean(input[field]), { path: [field], error: 'required' });

const actionInput = (fields) =>
  z
    .object({
      id: replayId,
      action,
      text: optional(text(1, LONGEST_TEXT)),
      assignedMemberId: optional(id),
      duplicateOfId: optional(id),
      passedTo: optional(text(2, 120)),
      reference: optional(text(1, 60)),
      ...fields,
    })
    .check(
      needs('text', (name) => ACTIONS_NEEDING_TEXT.includes(name)),
      needs('assignedMemberId', (name) => name === 'assign'),
      needs('passedTo', (name) => name === 'pass'),
      needs('duplicateOfId', (name) => name === 'duplicate'),
    );

const filters = {
  ...whose,
  tab: optional(z.enum(['petitions', 'complaints'])),
  status: z.enum(['unclosed', 'any', ...STATUSES]).default('unclosed'),
  category: optional(category),
  constituencyId: optional(id),
  assigneeId: optional(id),
  view: optional(z.enum(INBOX_VIEWS)),
  q: searchText,
};

const Office = z.object({
  profileId: id,
  name: z.string(),
  /** False for an aide, who drafts what only the candidate can send. */
  isCandidate: z.boolean(),
  areas: z.array(z.object({ id, name: z.string() })),
  teams: z.array(z.object({ id, name: z.string() })),
});

const Item = z.object({
  id,
  title: z.string(),
  category,
  status,
  constituencyId: id,
  constituencyName: z.string(),
  supportCount: z.int(),
  residentCount: z.int(),
  isDuplicate: z.boolean(),
  createdAt: time,
  daysWaiting: z.int(),
  handled: z.boolean(),
  overdue: z.boolean(),
  workDone: z.boolean(),
  drafted: z.boolean(),
  assignments: z.array(z.object({ taskId: id, memberName: maybeText, status: z.string() })),
  /** For each action, the code of the error that it would meet. */
  blockers: z.record(action, maybeText),
  /** For each action, what it would really do. */
  effects: z.record(action, effect),
  hasAuthor: z.boolean(),
  reopened: z.boolean(),
  heldUntil: time.nullable(),
});

const Note = z.object({
  id,
  text: z.string(),
  authorName: maybeText,
  canDelete: z.boolean(),
  createdAt: time,
});
const Draft = Note.extend({
  action,
  assignedMemberId: id.nullable(),
  memberName: maybeText,
  duplicateOfId: id.nullable(),
  duplicateTitle: maybeText,
  passedTo: maybeText,
  reference: maybeText,
});
const SavedReply = z.object({ id, title: z.string(), text: z.string(), version: z.string() });
const replyFields = { title: text(1, 40), text: text(1, LONGEST_TEXT) };
const Counts = z.record(z.enum(['petitions', 'complaints', ...INBOX_VIEWS]), z.int());
const Tally = z.record(category, z.int());

const dashboardInput = z.object({ ...whose, constituencyId: optional(id) });

export const calls = {
  respondToPetition: {
    route: 'POST /petitions/:complaintId/respond',
    summary: 'Act in public on a complaint or petition of a constituency that you are linked to',
    input: actionInput({ photoUrls, draftId: optional(id) }),
    output: z.object({ id, complaintId: id, action, effect, status }),
  },
  respondToPetitions: {
    route: 'POST /petitions/respond',
    summary:
      'Take one action on a selection. If any refuse it, the rest still change, and a 409 lists `refused`',
    input: actionInput({ complaintIds: z.array(id).min(1).max(LIMITS.pageItems) }),
    output: z.object({ count: z.int() }),
  },
  addResponsePhotos: {
    route: 'POST /responses/:responseId/photos',
    summary: 'Add uploaded photos to your response',
    input: z.object({ id: replayId, photoUrls }),
    output: done,
  },
  listInbox: {
    route: 'GET /inbox',
    summary:
      "List the complaints and petitions of a candidate's constituencies. The first page has the counts",
    input: z.object({ ...filters, sort: z.enum(INBOX_SORTS).default('waiting'), ...pageInput }),
    output: pageOf(Item, { office: Office, offices: z.array(Office), counts: Counts.nullable() }),
  },
  exportInbox: {
    route: 'GET /inbox/export',
    summary: 'Download the inbox as a spreadsheet',
    input: z.object(filters),
    produces: 'text/csv',
  },
  getInboxItem: {
    route: 'GET /inbox/items/:complaintId',
    summary: 'What a candidate may do with an item, with the assignments, notes and drafts of their office',
    input: z.object(whose),
    output: Item.extend({ office: Office, notes: z.array(Note), drafts: z.array(Draft) }),
  },
  addInboxNote: {
    route: 'POST /inbox/items/:complaintId/notes',
    summary: 'Keep a note that only the candidate and their aides can read',
    input: z.object({ id: replayId, ...whose, text: text(1, LONGEST_TEXT) }),
    output: done,
  },
  draftInboxAction: {
    route: 'POST /inbox/items/:complaintId/drafts',
    summary: 'Draft an action for the candidate to send',
    input: actionInput(whose),
    output: done,
  },
  deleteInboxNote: {
    route: 'DELETE /inbox/notes/:noteId',
    summary: 'Delete a note or draft: your own, or as the candidate any',
    output: done,
  },
  listSavedReplies: {
    route: 'GET /inbox/replies',
    summary: "List an office's saved replies",
    input: z.object(whose),
    output: pageOf(SavedReply),
  },
  saveReply: {
    route: 'POST /inbox/replies',
    summary: 'Save a reply for reuse, under a title of its own',
    input: z.object({ id: replayId, ...whose, ...replyFields }),
    output: done,
  },
  editSavedReply: {
    route: 'PATCH /inbox/replies/:replyId',
    summary: 'Change a saved reply',
    input: z.object({ ...replyFields, version: formVersion }),
    output: done,
  },
  deleteSavedReply: {
    route: 'DELETE /inbox/replies/:replyId',
    summary: 'Delete a saved reply',
    output: done,
  },
  getInboxDashboard: {
    route: 'GET /inbox/dashboard',
    summary: 'Complaints and supports per week by category, where they are, and how fast they are answered',
    input: dashboardInput,
    output: z.object({
      office: Office,
      offices: z.array(Office),
      counts: Counts,
      firstResponse: z.object({ filed: z.int(), responded: z.int(), medianHours: z.number().nullable() }),
      weeks: z.array(z.object({ start: day, complaints: Tally, supports: Tally })),
      places: z.array(
        z.object({
          id,
          title: z.string(),
          category,
          supportCount: z.int(),
          lat: z.number(),
          lng: z.number(),
        }),
      ),
    }),
  },
  exportInboxTrend: {
    route: 'GET /inbox/dashboard/export',
    summary: 'Download complaints and supports per week by category as a spreadsheet',
    input: dashboardInput,
    produces: 'text/csv',
  },
};

export const errors = {
  no_inbox: 403,
  not_a_representative: 403,
  not_yours_to_resolve: 403,
  petitions_only: 409,
  already_acknowledged: 409,
  already_claimed: 409,
  already_declined: 409,
  reply_name_taken: 409,
  rival_at_work: 409,
  already_a_duplicate: 409,
  too_many_responses: 409,
  some_items_refused: 409,
  too_many_notes: 409,
  too_many_saved_replies: 409,
  bad_original: 422,
};

export const noticeKinds = {
  'petition.filed': { topic: 'petitions', path: '/complaints/:id' },
  'petition.handled': { topic: 'petitions', path: '/complaints/:id' },
};

import * as z from 'zod';
import { done, id, optional, pageInput, pageOf, replayId, text, time } from './fields.js';

export const REPORT_REASONS = ['abuse', 'untrue', 'privacy', 'other'];
export const CASE_STATUSES = ['open', 'hidden', 'kept'];
export const LONGEST_REASON = 500;

const kind = z.enum(['complaint', 'response', 'testimony', 'photo', 'profile', 'gig', 'survey', 'alert']);
const subject = { kind, subjectId: id };
const reason = text(3, LONGEST_REASON);
const maybeText = z.string().nullable();
const admin = ['admin'];

/** Where a piece of content is shown. */
const Page = z.object({ kind: kind.exclude(['response', 'testimony', 'photo']), id, title: z.string() });

const Case = z.object({
  id,
  kind,
  /** An `appealed` case is still hidden, and is listed with the open ones. */
  status: z.enum([...CASE_STATUSES, 'appealed']),
  appeal: maybeText,
  page: Page.nullable(),
  text: maybeText,
  photoUrls: z.array(z.string()),
  author: z.object({ name: maybeText, suspended: z.boolean() }).nullable(),
  reportCount: z.int(),
  reports: z.array(z.object({ id, reason: z.enum(REPORT_REASONS), note: maybeText, createdAt: time })),
  reason: maybeText,
  createdAt: time,
});

const Notice = z.object({
  id,
  kind,
  page: Page.nullable(),
  reason: z.string(),
  appeal: z.enum(['possible', 'waiting', 'used']),
  createdAt: time,
});

const Suspension = z.object({ reason: z.string(), createdAt: time }).nullable();

export const calls = {
  reportContent: {
    route: 'POST /moderation/reports',
    summary:
      'Report a complaint, response, photo, profile, gig, survey or an alert that you got. No number of reports hides anything',
    rate: (_input, user) => (user ? 'contentReport' : 'visitorReport'),
    access: 'public',
    input: z.object({ ...subject, reason: z.enum(REPORT_REASONS), note: optional(text(1, LONGEST_REASON)) }),
    output: done,
  },
  listModerationNotices: {
    route: 'GET /moderation/notices',
    summary: 'List what a moderator hid of yours and why, everywhere or on one page, and any suspension',
    input: z.object({ pageId: optional(id), ...pageInput }),
    output: pageOf(Notice, { suspension: Suspension, namelessSuspension: Suspension }),
  },
  appealDecision: {
    route: 'POST /moderation/notices/:caseId/appeal',
    summary: 'Ask the administrators, once, to look again at something of yours that was hidden',
    whileSuspended: true,
    input: z.object({ id: replayId, reason }),
    output: done,
  },
  blockAuthor: {
    route: 'POST /blocks',
    summary: 'Block the author of some content; where their name is hidden, that complaint alone',
    whileSuspended: true,
    input: z.object(subject),
    output: z.object({ itemOnly: z.boolean() }),
  },
  listBlocks: {
    route: 'GET /blocks',
    summary: 'List the people, and the complaints without a name, that you blocked',
    input: z.object(pageInput),
    output: pageOf(z.object({ id, name: maybeText, title: maybeText, createdAt: time })),
  },
  unblock: { route: 'DELETE /blocks/:blockId', summary: 'Undo a block', whileSuspended: true, output: done },
  listModerationCases: {
    route: 'GET /admin/moderation/cases',
    summary: 'List reported content: open cases oldest first, decided ones newest first',
    access: admin,
    input: z.object({ status: z.enum(CASE_STATUSES).default('open'), ...pageInput }),
    output: pageOf(Case),
  },
  moderateContent: {
    route: 'POST /admin/moderation/decisions',
    summary:
      'Hide content with a reason that its author sees, restore it, keep it, or uphold its hiding on appeal',
    access: admin,
    input: z
      .object({
        ...subject,
        decision: z.enum(['hide', 'restore', 'keep', 'uphold']),
        reason: optional(reason),
      })
      .refine((input) => input.decision === 'keep' || input.reason, { path: ['reason'], error: 'required' }),
    output: done.extend({ outcome: z.enum(['done', 'noAuthor', 'gone']) }),
  },
  suspendAccount: {
    route: 'POST /admin/suspensions',
    summary:
      'Suspend an account, by `userId` or by its content, and perhaps void its supports. Nameless content stops only nameless posting',
    access: admin,
    input: z
      .object({
        userId: optional(id),
        content: z.object(subject).optional(),
        reason,
        voidSupports: z.boolean().default(false),
      })
      .refine((input) => input.userId || input.content, { path: ['userId'], error: 'required' }),
    output: z.object({ voidedSupports: z.int() }),
  },
  listSuspensions: {
    route: 'GET /admin/suspensions',
    summary: 'List suspensions. One over content without a name names nobody',
    access: admin,
    input: z.object(pageInput),
    output: pageOf(
      z.object({ id, name: maybeText, reason: z.string(), voidedSupports: z.int(), createdAt: time }),
    ),
  },
  liftSuspension: {
    route: 'POST /admin/suspensions/:suspensionId/lift',
    summary: 'End a suspension. Voided supports stay void',
    access: admin,
    input: z.object({ reason }),
    output: done,
  },
  listAuditEntries: {
    route: 'GET /admin/audit',
    summary: 'List what administrators did, newest first',
    access: admin,
    input: z.object(pageInput),
    output: pageOf(
      z.object({
        id,
        action: z.string(),
        actorId: id.nullable(),
        actorName: maybeText,
        subjectId: maybeText,
        subjectName: maybeText,
        reason: maybeText,
        createdAt: time,
      }),
    ),
  },
};

export const errors = {
  cannot_block_yourself: 409,
  no_account_behind_it: 409,
  content_is_hidden: 409,
  content_is_not_hidden: 409,
  cannot_suspend_admin: 409,
  already_appealed: 409,
  no_appeal: 409,
  nameless_posting_stopped: 403,
};

export const noticeKinds = {
  'content.moderated': { topic: 'account', path: '/moderation' },
  'moderation.needed': { topic: 'account', path: '/admin/moderation' },
  'burst.found': { topic: 'account', path: '/admin/support-bursts' },
};

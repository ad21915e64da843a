import * as z from 'zod';
import { STATUSES } from './complaint-rules.js';
import { done, flag, id, mediaUrl, pageInput, pageOf, replayId, text, time } from './fields.js';

export const LONGEST_TESTIMONY = 500;

const Testimony = z.object({
  id,
  /** Null when its writer hid their name. */
  authorName: z.string().nullable(),
  isOwn: z.boolean(),
  text: z.string(),
  photoUrls: z.array(z.string()),
  hiddenReason: z.string().nullable(),
  createdAt: time,
});

const Burst = z.object({
  id,
  complaintId: id,
  title: z.string(),
  /** The complaint's supports in all. */
  supportCount: z.int(),
  /** A burst holds either accounts that were under a day old, or older ones. */
  ofNewAccounts: z.boolean(),
  size: z.int(),
  confirmedCount: z.int(),
  residentCount: z.int(),
  startsAt: time,
  endsAt: time,
});

export const calls = {
  withdrawSupport: {
    route: 'DELETE /complaints/:complaintId/support',
    summary: 'Withdraw your support, and any testimony with it. No status moves back',
    whileSuspended: true,
    input: z.object({ id: replayId }),
    output: z.object({ supportCount: z.int(), status: z.enum(STATUSES) }),
  },
  addTestimony: {
    route: 'POST /complaints/:complaintId/testimonies',
    summary: 'Say in public, as a supporter, how the problem affects you too',
    input: z.object({
      id: replayId,
      text: text(1, LONGEST_TESTIMONY),
      photoUrls: z.array(mediaUrl).max(1).default([]),
      hideName: flag.default(true),
    }),
    output: done,
  },
  listTestimonies: {
    route: 'GET /complaints/:complaintId/testimonies',
    summary: 'List what supporters added under "This affects me too", newest first',
    access: 'public',
    input: z.object(pageInput),
    output: pageOf(Testimony),
  },
  removeTestimony: {
    route: 'DELETE /complaints/:complaintId/testimonies/mine',
    summary: 'Remove your testimony and keep your support',
    whileSuspended: true,
    output: done,
  },
  listSupportBursts: {
    route: 'GET /admin/support-bursts',
    summary: 'List unusual bursts of support that await a decision. Nobody in them is named',
    access: ['admin'],
    input: z.object(pageInput),
    output: pageOf(Burst),
  },
  voidSupportBurst: {
    route: 'POST /admin/support-bursts/:burstId/void',
    summary: "Remove a burst's supports, with a `reason` that is shown on the complaint's page",
    access: ['admin'],
    input: z.object({ reason: text(3, 500) }),
    output: z.object({ voidedSupports: z.int() }),
  },
  keepSupportBurst: {
    route: 'POST /admin/support-bursts/:burstId/keep',
    summary: "Leave a burst's supports as they are",
    access: ['admin'],
    output: done,
  },
};

export const errors = { already_testified: 409, burst_decided: 409 };

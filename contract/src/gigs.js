import * as z from 'zod';
import { formVersion, id, integer, optional, pageInput, pageOf, replayId, text, time } from './fields.js';
import { LIMITS } from './limits.js';
import { latinDigits } from './text.js';

export const GIG_POSTERS = ['organisation', 'observer', 'news'];
export const GIG_TASK_LENGTH = 2000;
export const GIG_NOTE_LENGTH = 500;

// A comma before three digits may mark thousands, so it is left to be refused.
const withDecimalPoint = (typed) =>
  latinDigits(typed)
    .trim()
    .replace(/٫|,(?=\d{1,2}$)/, '.');

// Kept as text from end to end, so that no fee is ever rounded.
const fee = z.preprocess(
  (value) => (['string', 'number'].includes(typeof value) ? withDecimalPoint(String(value)) : value),
  z.string().regex(/^\d{1,12}(\.\d{1,3})?$/, 'bad_fee'),
);
const currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'bad_currency');

const applicationStatus = z.enum(['applied', 'accepted', 'declined', 'withdrawn', 'released']);
const contact = z.object({ phone: z.string().nullable(), email: z.string().nullable() }).nullable();

const gig = z.object({
  id,
  posterId: id,
  posterName: z.string(),
  area: z.string(),
  task: z.string(),
  fee: z.string(),
  currency: z.string(),
  slots: z.int(),
  acceptedCount: z.int(),
  status: z.enum(['open', 'filled', 'closed']),
  createdAt: time,
  myApplication: applicationStatus.nullable(),
  posterContact: contact,
  editable: z.boolean().describe('Whether it is yours, open, and without applications'),
  version: z.string(),
});

const application = z.object({
  gigId: id,
  userId: id,
  name: z.string(),
  note: z.string().nullable(),
  status: applicationStatus,
  contact,
  createdAt: time,
});

const terms = {
  area: text(1, 120),
  task: text(1, GIG_TASK_LENGTH),
  fee,
  currency,
  slots: integer(1, 10_000),
};
export const GIG_TERMS = Object.keys(terms);

const replayable = z.object({ id: replayId });

export const calls = {
  createGig: {
    route: 'POST /gigs',
    summary: 'Post a gig',
    access: GIG_POSTERS,
    input: replayable.extend(terms),
    output: gig,
  },
  updateGig: {
    route: 'PATCH /gigs/:gigId',
    summary: 'Change your gig, until someone applies',
    access: GIG_POSTERS,
    input: z.object({ ...terms, version: formVersion }).partial(),
    output: gig,
  },
  listGigs: {
    route: 'GET /gigs',
    summary: 'List the open gigs, those that you applied for, or those that you posted',
    input: z.object({ show: z.enum(['open', 'applied', 'posted']).default('open'), ...pageInput }),
    output: pageOf(gig),
  },
  getGig: { route: 'GET /gigs/:gigId', summary: 'Read a gig', output: gig },
  closeGig: { route: 'POST /gigs/:gigId/close', summary: 'Close your gig', input: replayable, output: gig },
  applyForGig: {
    route: 'POST /gigs/:gigId/applications',
    summary: 'Apply for a gig; with its `version`, only on the terms that you read',
    input: replayable.extend({ note: optional(text(1, GIG_NOTE_LENGTH)), version: formVersion }),
    output: application,
  },
  listGigApplications: {
    route: 'GET /gigs/:gigId/applications',
    summary: 'List the applications for your gig, oldest first',
    input: z.object(pageInput),
    output: pageOf(application),
  },
  acceptGigApplication: {
    route: 'POST /gigs/:gigId/applications/:userId/accept',
    summary: 'Give an applicant a slot, and share your contacts with each other',
    access: GIG_POSTERS,
    input: replayable,
    output: application,
  },
  acceptGigApplications: {
    route: 'POST /gigs/:gigId/applications/accept',
    summary: 'Accept several applicants: all of them, or none',
    access: GIG_POSTERS,
    input: replayable.extend({ userIds: z.array(id).min(1).max(LIMITS.pageItems) }),
    output: gig,
  },
  releaseGigWorker: {
    route: 'POST /gigs/:gigId/applications/:userId/release',
    summary: 'Release an accepted worker, which frees their slot',
    input: replayable,
    output: application,
  },
  withdrawFromGig: {
    route: 'POST /gigs/:gigId/withdraw',
    summary: 'Withdraw your application, which frees any slot that you hold',
    input: replayable,
    output: application,
  },
  declineGigApplication: {
    route: 'POST /gigs/:gigId/applications/:userId/decline',
    summary: 'Decline an applicant',
    input: replayable,
    output: application,
  },
};

export const errors = {
  own_gig: 403,
  not_gig_poster: 403,
  not_gig_worker: 403,
  gig_filled: 409,
  gig_closed: 409,
  gig_changed: 409,
  gig_has_applicants: 409,
  too_few_slots: 409,
  already_applied: 409,
  application_decided: 409,
  bad_fee: 422,
  bad_currency: 422,
};

export const noticeKinds = {
  'gig.applied': { topic: 'gigs', path: '/gigs/:id' },
  'gig.accepted': { topic: 'gigs', path: '/gigs/:id' },
  'gig.declined': { topic: 'gigs', path: '/gigs/:id' },
  'gig.filled': { topic: 'gigs', path: '/gigs/:id' },
  'gig.closed': { topic: 'gigs', path: '/gigs/:id' },
  'gig.released': { topic: 'gigs', path: '/gigs/:id' },
  'gig.left': { topic: 'gigs', path: '/gigs/:id' },
  'gig.removed': { topic: 'gigs', path: '/gigs' },
};

/** Why a gig can take nobody more, if it cannot. */
export const vacancyBlocker = ({ status }) =>
  ({ filled: 'gig_filled', closed: 'gig_closed' })[status] ?? null;

/** Someone who withdrew may apply again. */
export const hasApplied = ({ myApplication }) => Boolean(myApplication) && myApplication !== 'withdrawn';

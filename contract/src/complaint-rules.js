import { DAY } from './limits.js';

export const CATEGORIES = ['water', 'power', 'roads', 'sanitation', 'health', 'education', 'safety', 'other'];
export const STATUSES = ['open', 'petition', 'acknowledged', 'in_progress', 'resolved', 'rejected'];
export const CLOSED_STATUSES = ['resolved', 'rejected'];
export const PETITION_THRESHOLD = 50;
const REOPEN_WINDOW = 14 * DAY;
/** How long a candidate's word that it is fixed can be disputed. */
export const CLAIM_WINDOW = 14 * DAY;

export const isClosed = ({ status }) => CLOSED_STATUSES.includes(status);
export const isAuthor = (complaint, user) => Boolean(user) && complaint.authorId === user.id;

const STATUS_OF_ACTION = {
  acknowledge: 'acknowledged',
  assign: 'in_progress',
  resolve: 'resolved',
  settle: 'resolved',
  reject: 'rejected',
};

/** The status after an entry of the timeline. Only a reopening moves it back. */
export function statusAfter({ status, promotedAt }, action) {
  if (action === 'reopen') return promotedAt ? 'petition' : 'open';
  const target = STATUS_OF_ACTION[action];
  if (!target || isClosed({ status })) return status;
  // A complaint that is being handled stays open, so that it can still become a petition.
  if (status === 'open' && target !== 'resolved') return status;
  return STATUSES.indexOf(target) > STATUSES.indexOf(status) ? target : status;
}

// Each blocker gives the code of the error that stops a user, or null. Times are in milliseconds.

export function supportBlocker(complaint, user, hasSupported) {
  if (isAuthor(complaint, user)) return 'own_complaint';
  if (hasSupported) return 'already_supported';
  return isClosed(complaint) ? 'complaint_closed' : null;
}

/** For posting an update, adding photos and marking it resolved. */
export function authorBlocker(complaint, user) {
  if (!isAuthor(complaint, user)) return 'not_the_author';
  if (complaint.hiddenAt) return 'complaint_hidden';
  return isClosed(complaint) ? 'complaint_closed' : null;
}

export function editBlocker(complaint, user) {
  return authorBlocker(complaint, user) ?? (complaint.firstSupportAt ? 'complaint_frozen' : null);
}

export const reopenDeadline = (complaint) => complaint.closedAt + REOPEN_WINDOW;

export function reopenBlocker(complaint, user, now) {
  if (!isAuthor(complaint, user)) return 'not_the_author';
  if (complaint.hiddenAt) return 'complaint_hidden';
  if (!isClosed(complaint)) return 'complaint_not_closed';
  if (complaint.reopenedAt) return 'already_reopened';
  return now > reopenDeadline(complaint) ? 'reopen_too_late' : null;
}

/** The author answers a candidate's word that it is fixed. Supporters answer that, and any resolution. */
export function fixVoteBlocker(complaint, user, hasSupported) {
  if (isAuthor(complaint, user)) return complaint.claimedAt ? null : 'supporters_only';
  if (!hasSupported) return 'supporters_only';
  return complaint.status === 'resolved' || complaint.claimedAt ? null : 'complaint_not_resolved';
}

/** Once others have put something into a complaint, its author can only disown it. */
export const isDeletable = ({ supportCount, firstResponseAt }) => !supportCount && !firstResponseAt;

import { isClosed } from './complaint-rules.js';
import { DAY } from './limits.js';

export const ACTIONS = ['acknowledge', 'assign', 'respond', 'resolve', 'reject', 'duplicate'];
export const ACTIONS_NEEDING_TEXT = ['respond', 'resolve', 'reject'];
export const OVERDUE_AFTER = 14 * DAY;
export const LONGEST_HOLD = 14 * DAY;
export const MOST_ENTRIES = 50;

function closingBlocker(complaint, involvement) {
  if (involvement.holdsOffice) return null;
  if (involvement.hasRivals && complaint.reopenedAt && complaint.closedBy === involvement.profileId)
    return 'closing_was_reopened';
  return involvement.heldUntil ? 'rival_at_work' : null;
}

const BLOCKERS = {
  acknowledge(complaint, involvement) {
    if (complaint.status === 'open') return 'petitions_only';
    return complaint.status !== 'petition' && involvement.tookUp ? 'already_acknowledged' : null;
  },
  resolve(complaint, involvement) {
    if (complaint.status === 'open' && involvement.hasRivals && !involvement.holdsOffice)
      return 'not_yours_to_resolve';
    return closingBlocker(complaint, involvement);
  },
  reject: (complaint, involvement) =>
    complaint.status === 'open' ? 'petitions_only' : closingBlocker(complaint, involvement),
  duplicate: (complaint) => (complaint.duplicateOfId ? 'already_a_duplicate' : null),
};

/**
 * The code of the error that stops a linked candidate's action, or null. `involvement` is theirs on this complaint:
 * `profileId`, `holdsOffice`, `hasRivals`, `tookUp` (acknowledged or assigned), `entryCount`, and `heldUntil`
 * while a rival's unfinished assignment holds it open.
 */
export function actionBlocker(action, complaint, involvement) {
  // One candidate's closing must not silence the others, so a response is always possible.
  if (isClosed(complaint) && action !== 'respond') return 'complaint_closed';
  const closes = action === 'resolve' || action === 'reject';
  if (involvement.entryCount >= MOST_ENTRIES && !closes) return 'too_many_responses';
  return BLOCKERS[action]?.(complaint, involvement) ?? null;
}

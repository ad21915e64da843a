import { effectOf } from './closing-rules.js';
import { isClosed } from './complaint-rules.js';
import { DAY } from './limits.js';

export const ACTIONS = ['acknowledge', 'assign', 'respond', 'pass', 'resolve', 'reject', 'duplicate'];
export const ACTIONS_NEEDING_TEXT = ['respond', 'resolve', 'reject', 'duplicate'];
/** What an action can come to, by the closing rules. */
export const EFFECTS = [...ACTIONS, 'claim', 'decline'];
/** A candidate's entries that do not count as answering. */
export const NOT_ANSWERS = ['acknowledge', 'unmark'];
export const OVERDUE_AFTER = 14 * DAY;
const MOST_ENTRIES = 50;

const holdBlocker = ({ holdsOffice, heldUntil }) => (heldUntil && !holdsOffice ? 'rival_at_work' : null);

const BEFORE_PETITION = {
  acknowledge: () => 'petitions_only',
  reject: () => 'petitions_only',
  resolve: ({ hasRivals, holdsOffice }) => (hasRivals && !holdsOffice ? 'not_yours_to_resolve' : null),
};

const BY_EFFECT = {
  acknowledge: ({ tookUp, stance }, { status }) =>
    status !== 'petition' && tookUp && stance !== 'declined' ? 'already_acknowledged' : null,
  resolve: holdBlocker,
  reject: holdBlocker,
  claim: ({ stance }, { claimedAt }) => (claimedAt && stance === 'claimed' ? 'already_claimed' : null),
  decline: ({ stance }) => (stance === 'declined' ? 'already_declined' : null),
  duplicate: (_involvement, { duplicateOfId }) => (duplicateOfId ? 'already_a_duplicate' : null),
};

/**
 * The code of the error that stops a linked candidate's action, or null. `involvement` is theirs on this complaint:
 * what `effectOf` takes, their `stance`, `tookUp` (acknowledged or assigned), `entryCount`, and `heldUntil` while a
 * rival's assignment holds it open.
 */
export function actionBlocker(action, complaint, involvement) {
  // One candidate's closing must not silence the others, so a response is always possible.
  if (isClosed(complaint) && action !== 'respond') return 'complaint_closed';
  const effect = effectOf(action, complaint, involvement);
  const closes = effect === 'resolve' || effect === 'reject';
  if (involvement.entryCount >= MOST_ENTRIES && !closes) return 'too_many_responses';
  const tooEarly = complaint.status === 'open' ? BEFORE_PETITION[action]?.(involvement) : null;
  return tooEarly ?? BY_EFFECT[effect]?.(involvement, complaint) ?? null;
}

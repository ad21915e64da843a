import { DAY } from './limits.js';

const LONGEST_HOLD = 14 * DAY;
const HOLD_AFTER_WORK = 3 * DAY;
const TAKING_UP = ['acknowledge', 'assign', 'respond', 'pass'];

const STANCE_OF_ENTRY = {
  acknowledge: 'acknowledged',
  pass: 'passed',
  claim: 'claimed',
  resolve: 'claimed',
  decline: 'declined',
  reject: 'declined',
};
const STANCE_OF_TASK = { done: 'workDone', cancelled: 'acknowledged' };

/** A reopening wipes the slate: only the entries after it say where anyone stands. */
export const sinceReopening = (entries) =>
  entries.slice(entries.findLastIndex(({ action }) => action === 'reopen') + 1);

export const entriesOf = (entries, profileId) => entries.filter((entry) => entry.profileId === profileId);

/** Where one candidate stands, given their entries in order. Words alone do not undo a step. */
export function stanceOf(entries) {
  const stance = entries
    .map(({ action, taskStatus }) =>
      action === 'assign' ? (STANCE_OF_TASK[taskStatus] ?? 'working') : STANCE_OF_ENTRY[action],
    )
    .findLast(Boolean);
  if (stance && stance !== 'acknowledged') return stance;
  return entries.some(({ action }) => action === 'respond' || action === 'duplicate')
    ? 'answered'
    : (stance ?? 'silent');
}

/** What the public is told of the candidate whose entries `isTheirs` picks from a whole timeline. */
export const shownStanceOf = (entries, isTheirs) =>
  entries.some((entry) => isTheirs(entry) && entry.credited)
    ? 'credited'
    : stanceOf(sinceReopening(entries).filter(isTheirs));

export const hasTakenUp = (entries) => entries.some(({ action }) => TAKING_UP.includes(action));

/** Until when one candidate's assignments keep their rivals from closing, or 0. Assigning again cannot prolong it. */
export function holdOf(entries) {
  const assignments = entries.filter(({ action }) => action === 'assign');
  if (!assignments.length) return 0;
  const ends = assignments
    .filter(({ taskStatus }) => taskStatus !== 'cancelled')
    .map(({ taskDoneAt }) => (taskDoneAt ? taskDoneAt + HOLD_AFTER_WORK : Infinity));
  return Math.min(assignments[0].createdAt + LONGEST_HOLD, Math.max(0, ...ends));
}

/**
 * What a candidate's action really does. Resolve may be only a `claim` that it is fixed, and Reject only a `decline`.
 * `involvement` has `holdsOffice`, `hasRivals`, `rivalTookUp` and `rivalsDeclined` (all of them).
 */
export function effectOf(action, complaint, involvement) {
  if (!involvement.hasRivals || !['resolve', 'reject'].includes(action)) return action;
  const canBeReopened = Boolean(complaint.authorId) && !complaint.reopenedAt;
  if (action === 'resolve') return canBeReopened ? 'resolve' : 'claim';
  const closes = canBeReopened
    ? involvement.holdsOffice || !involvement.rivalTookUp
    : involvement.rivalsDeclined;
  return closes ? 'reject' : 'decline';
}

import { DateTime, IANAZone } from 'luxon';
import { refuse } from '../../platform/refusal.js';

// Sort keys are never null, so a task without a date falls due after all others.
export const NO_DUE_DAY = { due: null, dueAt: Number.MAX_SAFE_INTEGER, remindAt: null };

/** The columns of a task that falls due when this day ends in this time zone. */
export function dueColumns({ due, timeZone }, now) {
  if (!due) return NO_DUE_DAY;
  if (!IANAZone.isValidZone(timeZone)) refuse('unknown_due_zone', { field: 'timeZone' });
  const dueAt = DateTime.fromISO(due, { zone: timeZone }).endOf('day').toMillis();
  return dueAt < now ? refuse('due_day_passed', { field: 'due' }) : { due, dueAt, remindAt: dueAt };
}

// Sort keys are never null, so a task without a date falls due after all others.
const NEVER = Number.MAX_SAFE_INTEGER;

/** The columns for a due day, such as 2027-03-23, that ends at the time `dueAt`. */
export function dueColumns(due, dueAt) {
  return due ? { due, dueAt, remindAt: dueAt } : { due: null, dueAt: NEVER, remindAt: null };
}

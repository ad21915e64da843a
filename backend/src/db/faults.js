const DUPLICATE = new Set(['23505', 'SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE']);
const MISSING_PARENT = new Set(['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY']);
// PostgreSQL's classes for lost connections, exhausted resources and shutdowns, then SQLite's and the system's.
const OUTAGE = /^(08|53|57P|SQLITE_(BUSY|FULL|IOERR)|ECONN|EPIPE|ETIMEDOUT|ENOSPC)/;

/** The error code to answer with when the fault is a known one of either engine. */
export function codeOfFault(error) {
  if (DUPLICATE.has(error.code)) return 'already_exists';
  if (MISSING_PARENT.has(error.code)) return 'not_found';
  return OUTAGE.test(error.code) ? 'unavailable' : null;
}

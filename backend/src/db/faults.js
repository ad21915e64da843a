const DUPLICATE = new Set(['23505', 'SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE']);
const MISSING_PARENT = new Set(['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY']);
// PostgreSQL's classes for lost connections, exhausted resources and shutdowns, then SQLite's, the system's and the file store's.
const OUTAGE = /^(08|53|57P|SQLITE_(BUSY|FULL|IOERR)|ECONN|EPIPE|ETIMEDOUT|ENOSPC|STORE_DOWN)/;

/** The error code to answer with when the fault is a known one of either engine. */
export function codeOfFault(error) {
  if (DUPLICATE.has(error.code)) return 'already_exists';
  if (MISSING_PARENT.has(error.code)) return 'not_found';
  // pg gives a dropped connection no code.
  if (/^Connection terminated|connection error/.test(error.message)) return 'unavailable';
  return OUTAGE.test(error.code) ? 'unavailable' : null;
}

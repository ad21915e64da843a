const MOST_LISTED_ROWS = 1000;
const MOST_EXAMPLES = 10;
const MOST_NAMES = 15;

export const inWords = (field) => field.replace(/[A-Z]/g, ' $&').toLowerCase();

/** What an import tells its administrator. Rows are counted in full and listed up to a limit. */
export function createReport() {
  const changes = { added: 0, updated: 0, unchanged: 0, corrected: 0 };
  const rejectedRows = [];
  const examples = [];
  const warnings = new Map();
  let rejectedCount = 0;

  function wording([text, names]) {
    const more = names.length > MOST_NAMES ? ` and ${names.length - MOST_NAMES} more` : '';
    return names.length ? `${text}: ${names.slice(0, MOST_NAMES).join(', ')}${more}.` : text;
  }

  return {
    reject(row, problems) {
      if (++rejectedCount <= MOST_LISTED_ROWS) rejectedRows.push({ row, problems });
    },
    hasRejected: () => rejectedCount > 0,
    /** Warnings with the same text become one, followed by their names. */
    warn(text, name) {
      if (!warnings.has(text)) warnings.set(text, []);
      if (name) warnings.get(text).push(name);
    },
    /** Counts one record, and keeps the first few updates as examples. */
    count(label, before, after, fields) {
      const changed = before ? fields.filter((field) => before[field] !== after[field]) : [];
      if (!before) changes.added++;
      else changes[changed.length ? 'updated' : 'unchanged']++;
      if (!changed.length || examples.length === MOST_EXAMPLES) return;
      const steps = changed.map(
        (field) => `${inWords(field)} ${before[field] ?? '(blank)'} → ${after[field] ?? '(blank)'}`,
      );
      examples.push(`${label}: ${steps.join(', ')}`);
    },
    countCorrection: () => changes.corrected++,
    finish: () => ({
      imported: changes.added + changes.updated + changes.unchanged,
      rejectedRows: rejectedRows.sort((a, b) => a.row - b.row),
      rejectedCount,
      warnings: [...warnings].map(wording),
      changes,
      examples,
    }),
  };
}

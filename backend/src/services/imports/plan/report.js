const MOST_LISTED_ROWS = 1000;
const MOST_EXAMPLES = 10;
const MOST_NAMES = 15;

/** What an import tells its administrator. Rows are counted in full and listed up to a limit. */
export function createReport(t) {
  const changes = { added: 0, updated: 0, unchanged: 0, corrected: 0 };
  const listed = new Map();
  const rejected = new Set();
  const examples = [];
  const warnings = new Map();

  function wording([text, { names, count }]) {
    if (!count) return text;
    const more = count - names.length;
    return t(more ? 'imports:report.namedAndMore' : 'imports:report.named', {
      text,
      names: names.join(', '),
      more,
    });
  }

  function stepOf(field, ...sides) {
    const [before, after] = sides.map((side) => side[field] ?? t('imports:report.blank'));
    return t('imports:report.step', { field: t(`imports:fields.${field}`), before, after });
  }

  return {
    /** A wide row holds several candidates, so it may be rejected more than once. */
    reject(row, problems) {
      rejected.add(row);
      if (listed.has(row) || listed.size < MOST_LISTED_ROWS)
        listed.set(row, new Set([...(listed.get(row) ?? []), ...problems]));
    },
    hasRejected: () => rejected.size > 0,
    /** Warnings with the same text become one, followed by their names. */
    warn(text, name) {
      if (!warnings.has(text)) warnings.set(text, { names: [], count: 0 });
      const warning = warnings.get(text);
      if (name && !warning.names.includes(name) && ++warning.count <= MOST_NAMES) warning.names.push(name);
    },
    /** Counts one record, and keeps the first few updates as examples. */
    count(label, before, after, fields) {
      const changed = before ? fields.filter((field) => before[field] !== after[field]) : [];
      if (!before) changes.added++;
      else changes[changed.length ? 'updated' : 'unchanged']++;
      if (!changed.length || examples.length === MOST_EXAMPLES) return;
      const text = changed.map((field) => stepOf(field, before, after)).join(', ');
      examples.push(t('imports:report.about', { name: label, text }));
    },
    countCorrection: () => changes.corrected++,
    finish: () => ({
      imported: changes.added + changes.updated + changes.unchanged,
      rejectedRows: [...listed]
        .map(([row, problems]) => ({ row, problems: [...problems] }))
        .sort((a, b) => a.row - b.row),
      rejectedCount: rejected.size,
      warnings: [...warnings].map(wording),
      changes,
      examples,
    }),
  };
}

/** Rejects every row of a race whose figures cannot all be true. */
export function rejectRace({ report, t }, { name }, rows, problems) {
  const worded = problems.map((text) => t('imports:report.about', { name, text }));
  for (const row of rows) report.reject(row, worded);
}

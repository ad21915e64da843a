import { isoTime } from '../../db/rows.js';
import { csvFile } from '../../platform/csv-export.js';
import { languageOf, translator } from '../../platform/words.js';

/** A spreadsheet whose every row says when and how it was counted, so that a row quoted alone still carries that. */
export function withMethod({ clock }, req, fileName, columns, rows) {
  const t = translator(languageOf(req));
  const parts = ['source', 'received', 'answered', 'resolved', 'medianDaysToAnswer'];
  const about = {
    countedAt: isoTime(clock.now()),
    method: parts.map((part) => t(`publicRecords:method.${part}`)).join(' '),
  };
  async function* explained() {
    for await (const row of rows) yield { ...row, ...about };
  }
  const headers = [...columns, ...Object.keys(about)].map((key) => [key, t(`publicRecords:columns.${key}`)]);
  return csvFile(fileName, Object.fromEntries(headers), explained());
}

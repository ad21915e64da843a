import { languageOf, translator } from '../../platform/words.js';

/** These columns of a spreadsheet, each with its header in the reader's language. */
export function headersOf(req, columns) {
  const t = translator(languageOf(req));
  return Object.fromEntries(columns.map((column) => [column, t(`inbox:columns.${column}`)]));
}

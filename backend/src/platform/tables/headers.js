import { fold } from '@election-platform/contract/text';
import { cellText } from './cells.js';

/** How far down a file its header row may be. */
export const HEAD_ROWS = 40;
/** As many as a spreadsheet has. */
export const MOST_COLUMNS = 16_384;

/** "Serial No.", "serial_no" and "serialNo" are one header. */
export const headerKey = (header) => fold(cellText(header)).replace(/[^\p{L}\p{N}\p{M}%#]/gu, '');

/** The position of a header, or -1. Its exact spelling wins over a look-alike. */
export function columnOf(headers, wanted) {
  if (headers.includes(wanted)) return headers.indexOf(wanted);
  const key = headerKey(wanted);
  return key ? headers.findIndex((header) => headerKey(header) === key) : -1;
}

/** Finds the header below any title rows: the row that holds most of the `expected` headers, else the first wide one. */
export function findHeaderRow(head, expected) {
  const keys = new Set(expected.map(headerKey));
  const filled = head.map((cells) => cells.filter(cellText));
  const widest = Math.max(0, ...filled.map((cells) => cells.length));
  let best = { index: filled.findIndex((cells) => cells.length > widest / 2), matches: 0 };
  filled.forEach((cells, index) => {
    const matches = cells.filter((cell) => keys.has(headerKey(cell))).length;
    if (matches > best.matches) best = { index, matches };
  });
  return best;
}

import { csvRows } from './csv-rows.js';
import { findHeaderRow, HEAD_ROWS, MOST_COLUMNS } from './headers.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_PIECE = 8192;

// Small pieces, so that little is parsed beyond the head.
async function* smaller(pieces) {
  for await (const piece of pieces) {
    for (let at = 0; at < piece.length; at += HEAD_PIECE) yield piece.slice(at, at + HEAD_PIECE);
  }
}

async function headWith(delimiter, readText, expected) {
  const rows = [];
  for await (const batch of csvRows(smaller(readText()), delimiter)) {
    for (const { row, cells } of batch) rows.push({ row, cells: cells.slice(0, MOST_COLUMNS + 1) });
    if (rows.length >= HEAD_ROWS) break;
  }
  const head = rows.slice(0, HEAD_ROWS).map(({ cells }) => cells);
  const { index, matches } = findHeaderRow(head, expected);
  const { row: headerRow = 0, cells: headers = [] } = rows[index] ?? {};
  const evenRows = headers.length > 1 ? head.filter((cells) => cells.length === headers.length).length : 0;
  return { delimiter, headers, headerRow, rowsAbove: index + 1, matches, evenRows };
}

/** The separator that brings out most of the expected headers wins, and then the one that gives the evenest table. */
async function findHeader(readText, expected) {
  const tries = [];
  for (const delimiter of SEPARATORS) tries.push(await headWith(delimiter, readText, expected));
  return tries.sort(
    (a, b) => b.matches - a.matches || b.evenRows - a.evenRows || b.headers.length - a.headers.length,
  )[0];
}

async function countFilledLines(pieces) {
  const filledLine = /[^\s,;|][^\r\n]*/g;
  let lines = 0;
  let isMidLine = false;
  for await (const piece of pieces) {
    const start = isMidLine ? piece.search(/[\r\n]/) : 0;
    if (start < 0) continue;
    isMidLine = false;
    for (filledLine.lastIndex = start; filledLine.test(piece); lines++)
      isMidLine = filledLine.lastIndex === piece.length;
  }
  return lines;
}

/** `readText()` gives the file's text, in pieces, from its start. */
export async function csvSource(readText, expected) {
  const { delimiter, headers, headerRow, rowsAbove } = await findHeader(readText, expected);
  const widthAt = (row) => (row > headerRow ? headers.length : Infinity);
  async function* rows() {
    for await (const batch of csvRows(readText(), delimiter, widthAt)) {
      for (const found of batch) if (found.row > headerRow) yield found;
    }
  }
  return { format: 'csv', headers, total: (await countFilledLines(readText())) - rowsAbove, rows: rows() };
}

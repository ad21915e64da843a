import { parse } from 'csv-parse/sync';
import { refuseFile } from './refuse-file.js';

const LONGEST_ROW = 2_000_000;
const MOST_LINES_IN_A_ROW = 200;
const QUOTED_TEXT = '[^"]*(?:""[^"]*)*';

function quoteRules(delimiter) {
  // Trimming would swallow the tabs of empty cells.
  const space = delimiter === '\t' ? '' : '\\s*';
  const cell = `(?:${space}"${QUOTED_TEXT}"(?!")|(?!${space}"))[^${delimiter}]*`;
  return {
    leavesOpen: new RegExp(`^(?:${cell}[${delimiter}])*${space}"${QUOTED_TEXT}$`),
    continues: new RegExp(`^${QUOTED_TEXT}(?:$|"${space}(?:[${delimiter}]|$))`),
  };
}

/**
 * The last line of a row whose quote is still open at the end of line `first`. Null if that quote is a stray one,
 * which a parser would let swallow the rows below, and undefined if more lines are needed to tell.
 */
function lastLineOf(lines, first, { leavesOpen, continues, isWholeRow, isShortRow }) {
  let wholeRows = Number(isWholeRow(lines[first]));
  let length = 0;
  for (let at = first + 1; at < lines.length; at++) {
    wholeRows += Number(isWholeRow(lines[at]));
    length += lines[at].length;
    const isTooLong = at - first === MOST_LINES_IN_A_ROW || length > LONGEST_ROW;
    if (isTooLong || wholeRows > 1 || !continues.test(lines[at])) return null;
    // A program that writes cells of several lines writes every cell. Rows typed by hand stop early.
    if (!leavesOpen.test(`"${lines[at]}`)) return isShortRow(lines.slice(first, at + 1).join('')) ? null : at;
  }
  return undefined;
}

async function* lineBatches(pieces) {
  let rest = '';
  let lineEnd = '\n';
  for await (const piece of pieces) {
    const text = rest + piece;
    if (text.includes('\r\n')) lineEnd = '\r\n';
    // A return at the very end may be half of a Windows line end.
    const lines = text.split(/\r\n|\n|\r(?!$)/);
    rest = lines.pop();
    if (rest.length > LONGEST_ROW) refuseFile('row_too_long', { limit: LONGEST_ROW });
    yield { lines, lineEnd };
  }
  yield { lines: [rest.replace(/\r$/, '')], lineEnd, isLast: true };
}

function withCells(rows, delimiter) {
  const quoted = rows.filter(({ text }) => text.includes('"')).map(({ text }) => text);
  const options = { delimiter, record_delimiter: '\r', relax_quotes: true, relax_column_count: true };
  const parsed = parse(quoted.join('\r'), { ...options, ltrim: delimiter !== '\t' }).values();
  return rows.map(({ row, text, problem }) => ({
    row,
    problem,
    cells: text.includes('"') ? parsed.next().value : text.split(delimiter),
  }));
}

/**
 * The filled rows of CSV text, in batches of `{ row, cells, problem }`. `widthAt(row)` says how many cells a whole
 * row has there.
 */
export async function* csvRows(pieces, delimiter, widthAt = () => Infinity) {
  const filled = new RegExp(`[^\\s${delimiter}]`);
  let row = 0;
  const isWholeRow = (line) => line.split(delimiter).length >= widthAt(row);
  const isShortRow = (text) => widthAt(row) < Infinity && !isWholeRow(text.replace(/"[^"]*"/g, ''));
  const rules = { ...quoteRules(delimiter), isWholeRow, isShortRow };
  let waiting = [];

  for await (const batch of lineBatches(pieces)) {
    const lines = waiting.concat(batch.lines);
    const rows = [];
    let at = 0;
    for (; at < lines.length; at++) {
      const text = lines[at];
      row++;
      if (!text || !filled.test(text)) continue;
      const isOpen = text.includes('"') && rules.leavesOpen.test(text);
      const last = isOpen ? lastLineOf(lines, at, rules) : at;
      if (last === undefined && !batch.isLast) break;
      if (last == null) rows.push({ row, text: text.replaceAll('"', ''), problem: 'unclosed_quote' });
      else rows.push({ row, text: isOpen ? lines.slice(at, last + 1).join(batch.lineEnd) : text });
      at = last ?? at;
    }
    waiting = lines.slice(at);
    if (waiting.length) row--;
    yield withCells(rows, delimiter);
  }
}

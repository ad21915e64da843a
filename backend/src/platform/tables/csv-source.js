import { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import Papa from 'papaparse';
import { findHeaderRow, HEAD_ROWS } from './headers.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_CHARACTERS = 64 * 1024;
const PIECE_BYTES = 64 * 1024;
const LENIENT = {
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  skip_records_with_error: true,
};

// Title rows can outvote a short table, so a separator that brings out the expected headers beats the guess.
function findHeader(text, expected) {
  const sample = text.slice(0, HEAD_CHARACTERS);
  const guess = Papa.parse(sample, {
    preview: HEAD_ROWS,
    skipEmptyLines: 'greedy',
    delimitersToGuess: SEPARATORS,
  });
  return [...new Set([guess.meta.delimiter, ...SEPARATORS])]
    .map((delimiter) => {
      const head = parseAtOnce(sample, { ...optionsFor(delimiter), to: HEAD_ROWS });
      return { delimiter, head, ...findHeaderRow(head, expected) };
    })
    .reduce((best, other) => (other.matches > best.matches ? other : best));
}

// Trimming would swallow the tabs of empty cells.
const optionsFor = (delimiter) => ({ ...LENIENT, delimiter, ltrim: delimiter !== '\t' });

function countLines(text) {
  const filledLine = /[^\s,;|][^\r\n]*/g;
  let lines = 0;
  while (filledLine.test(text)) lines++;
  return lines;
}

function* piecesOf(bytes) {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES)
    yield bytes.subarray(start, start + PIECE_BYTES);
}

async function* rowsOf(bytes, delimiter, headerRow) {
  const parser = parse(optionsFor(delimiter));
  let row = 0;
  let broken = false;
  parser.on('skip', () => (broken = true));
  for await (const cells of Readable.from(piecesOf(bytes)).pipe(parser)) {
    if (++row > headerRow) yield { row, cells };
  }
  if (broken) yield { row: row + 1, cells: [], problem: 'unclosed_quote' };
}

export function csvSource(text, expected) {
  const { delimiter, head, index } = findHeader(text, expected);
  const linesAbove = head.slice(0, index + 1).filter((cells) => cells.some(Boolean)).length;
  return {
    format: 'csv',
    headers: head[index] ?? [],
    total: countLines(text) - linesAbove,
    rows: rowsOf(Buffer.from(text), delimiter, index + 1),
  };
}

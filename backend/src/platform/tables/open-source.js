import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { LIMITS } from '@election-platform/contract/limits';
import { refuse } from '../refusal.js';
import { cellText } from './cells.js';
import { csvSource } from './csv-source.js';
import { geojsonSource } from './geojson-source.js';
import { errorText } from '../words.js';

// What spreadsheets save. Offered every code page, the detector reads one "Zoë" in a short file as Baltic.
const ENCODINGS = [
  ...['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'],
  ...['windows-1252', 'windows-1251', 'windows-1256', 'gb18030', 'cp932', 'cp949'],
];

const QUOTED = 20;
const CELL_END = /[,;|"\t\r\n]/;

const refuseFile = (code, values) => refuse(code, { field: 'file', values });

function decode(bytes) {
  // The whole file is looked at, since the first accented name may come on its last row.
  const { encoding } = chardet.detect(bytes, { maxBytes: bytes.length, includeEncodings: ENCODINGS });
  if (!encoding) refuseFile('unreadable_file');
  // iconv-lite drops a byte-order mark by itself, and has no name for UTF-8 with one.
  return { encoding, text: iconv.decode(bytes, encoding.replace(/-sig$/i, '')) };
}

/** A file in a code page does not say which, so only a person can tell whether its letters came out right. */
function warningsAbout(text, encoding) {
  const at = /^utf/i.test(encoding) ? -1 : text.search(/\P{ASCII}/u);
  if (at < 0) return [];
  const before = text
    .slice(Math.max(0, at - QUOTED), at)
    .split(CELL_END)
    .at(-1);
  const [after] = text.slice(at, at + QUOTED).split(CELL_END);
  return [errorText('not_unicode', { encoding, example: before + after })];
}

async function sourceOf(bytes, expected, tablesOnly) {
  if (!bytes.length) refuseFile('empty_file');
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04')
    return (await import('./workbook-source.js')).workbookSource(bytes, expected);
  const { text, encoding } = decode(bytes);
  const isGeojson = /^\s*\{/.test(text);
  if (isGeojson && tablesOnly) refuseFile('unreadable_file');
  const source = isGeojson ? geojsonSource(text) : csvSource(text, expected);
  return { ...source, warnings: warningsAbout(text, encoding) };
}

/**
 * Opens a CSV, XLSX or GeoJSON file, told apart by content, as `{ format, headers, total, rows, warnings }`. A row is
 * `{ row, cells, geometry? }`. This blocks its thread, so the server calls it through `inWorker`.
 */
export async function openSource(path, expectedHeaders, tablesOnly) {
  const source = await sourceOf(await readFile(path), expectedHeaders, tablesOnly);
  if (source.total > LIMITS.importRows)
    refuseFile('too_many_rows', { limit: LIMITS.importRows.toLocaleString('en') });
  if (source.total < 1) refuseFile('empty_file');
  return { warnings: [], ...source, headers: source.headers.map(cellText) };
}

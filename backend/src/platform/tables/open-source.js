import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { LIMITS } from '@election-platform/contract/limits';
import { refuse } from '../refusal.js';
import { cellText } from './cells.js';
import { csvSource } from './csv-source.js';
import { geojsonSource } from './geojson-source.js';

// What spreadsheets save. Offered every code page, the detector reads one "Zoë" in a short file as Baltic.
const ENCODINGS = [
  ...['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'],
  ...['windows-1252', 'windows-1251', 'windows-1256', 'gb18030', 'cp932', 'cp949'],
];

const refuseFile = (code, values) => refuse(code, { field: 'file', values });

function textOf(bytes) {
  // The whole file is looked at, since the first accented name may come on its last row.
  const { encoding } = chardet.detect(bytes, { maxBytes: bytes.length, includeEncodings: ENCODINGS });
  // iconv-lite drops a byte-order mark by itself, and has no name for UTF-8 with one.
  return encoding ? iconv.decode(bytes, encoding.replace(/-sig$/i, '')) : refuseFile('unreadable_file');
}

async function sourceOf(bytes, expected, tablesOnly) {
  if (!bytes.length) refuseFile('empty_file');
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04')
    return (await import('./workbook-source.js')).workbookSource(bytes, expected);
  const text = textOf(bytes);
  if (!/^\s*\{/.test(text)) return csvSource(text, expected);
  return tablesOnly ? refuseFile('unreadable_file') : geojsonSource(text);
}

/**
 * Opens a CSV, XLSX or GeoJSON file, told apart by content, as `{ format, headers, total, rows }`. A row is
 * `{ row, cells, geometry? }`. This blocks its thread, so the server calls it through `inWorker`.
 */
export async function openSource(path, expectedHeaders, tablesOnly) {
  const source = await sourceOf(await readFile(path), expectedHeaders, tablesOnly);
  if (source.total > LIMITS.importRows)
    refuseFile('too_many_rows', { limit: LIMITS.importRows.toLocaleString('en') });
  if (source.total < 1) refuseFile('empty_file');
  return { ...source, headers: source.headers.map(cellText) };
}

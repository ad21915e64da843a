import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import { Refusal, refuse } from '../refusal.js';
import { cellText } from './cells.js';
import { findHeaderRow, HEAD_ROWS } from './headers.js';

const MOST_UNPACKED_MB = 250;
// Past about half a million rows read-excel-file slows to a standstill.
const MOST_ROWS = 300_000;
const ROW_TAG = /<(\w+:)?row[ >]/g;

/** A small archive can unpack to gigabytes, and can lie about it. yauzl stops at the size that a part declares. */
async function checkSize(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const tooLarge = (limit) => refuse('workbook_too_large', { field: 'file', values: { limit } });
  let unpacked = 0;
  let rows = 0;
  for await (const entry of archive.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MOST_UNPACKED_MB * 1024 * 1024) tooLarge(`${MOST_UNPACKED_MB} MB unpacked`);
    for await (const piece of await archive.openReadStreamPromise(entry)) {
      rows += piece.toString('latin1').match(ROW_TAG)?.length ?? 0;
    }
    if (rows > MOST_ROWS + HEAD_ROWS) tooLarge(`${MOST_ROWS.toLocaleString('en')} rows`);
  }
}

async function sheetsOf(bytes) {
  try {
    await checkSize(bytes);
    return await readWorkbook(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_file', { field: 'file' });
  }
}

/** Reads the sheet that holds most of the expected headers, since a sheet of notes often comes first. */
export async function workbookSource(bytes, expected) {
  const { data, index } = (await sheetsOf(bytes))
    .map((sheet) => ({ ...sheet, ...findHeaderRow(sheet.data.slice(0, HEAD_ROWS), expected) }))
    .reduce((best, other) => (other.matches > best.matches || best.index < 0 ? other : best), {
      data: [],
      index: -1,
    });
  const rows = data
    .map((cells, position) => ({ row: position + 1, cells }))
    .filter(({ row, cells }) => row > index + 1 && cells.some(cellText));
  return { format: 'xlsx', headers: data[index] ?? [], total: rows.length, rows };
}

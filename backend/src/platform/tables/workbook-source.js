import readWorkbook from 'read-excel-file/node';
import { unpackedSize } from './archive.js';
import { cellText } from './cells.js';
import { findHeaderRow, HEAD_ROWS } from './headers.js';
import { refuseFile } from './refuse-file.js';

const MOST_UNPACKED_MB = 250;
// Past about half a million rows read-excel-file slows to a standstill.
const MOST_ROWS = 300_000;
const ROW_TAG = /<(\w+:)?row[ >]/g;

async function checkSize(entries) {
  const tooLarge = () => refuseFile('workbook_too_large', { rows: MOST_ROWS, megabytes: MOST_UNPACKED_MB });
  if (unpackedSize(entries) > MOST_UNPACKED_MB * 2 ** 20) tooLarge();
  let rows = 0;
  for (const { read } of entries) {
    for await (const piece of await read()) rows += piece.toString('latin1').match(ROW_TAG)?.length ?? 0;
    if (rows > MOST_ROWS + HEAD_ROWS) tooLarge();
  }
}

/** Reads the sheet that holds most of the expected headers, since a sheet of notes often comes first. */
export async function workbookSource(path, entries, expected) {
  await checkSize(entries);
  const [{ data = [], index = -1 } = {}, ...others] = (await readWorkbook(path))
    .map((sheet) => ({ ...sheet, ...findHeaderRow(sheet.data.slice(0, HEAD_ROWS), expected) }))
    .filter((sheet) => sheet.index >= 0)
    .sort((a, b) => b.matches - a.matches);
  const rows = data
    .map((cells, position) => ({ row: position + 1, cells }))
    .filter(({ row, cells }) => row > index + 1 && cells.some(cellText));
  const notes = others.length ? [{ key: 'unreadSheets', names: others.map(({ sheet }) => sheet) }] : [];
  return { format: 'xlsx', headers: data[index] ?? [], total: rows.length, rows, notes };
}

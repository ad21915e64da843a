import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import { Refusal, refuse } from '../refusal.js';
import { cellText } from './cells.js';
import { findHeaderRow, HEAD_ROWS } from './headers.js';

const MOST_UNPACKED_MB = 250;

/** A small archive can unpack to gigabytes, and can lie about it. yauzl stops at the size that a part declares. */
async function checkUnpackedSize(bytes) {
  const archive = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await new Promise((resolve, reject) =>
    archive
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MOST_UNPACKED_MB * 1024 * 1024)
    refuse('workbook_too_large', { field: 'file', values: { limit: MOST_UNPACKED_MB } });
  const open = promisify(archive.openReadStream).bind(archive);
  for (const entry of entries) await finished((await open(entry)).resume());
}

async function sheetsOf(bytes) {
  try {
    await checkUnpackedSize(bytes);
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

import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { press } from './admin.js';

/** The rows of the spreadsheet that a button downloads, by header. */
export async function downloadedRows(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return parse(await readFile(await file.path()), { bom: true, columns: true });
}

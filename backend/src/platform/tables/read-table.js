import { inWorker } from './in-worker.js';

/**
 * Reads an uploaded CSV, XLSX or GeoJSON file off the event loop, in chunks of `{ row, values, problems }`. `row`
 * is the number that a spreadsheet shows, and `problems` are sentences. A blank or bad cell gives null.
 * The first record has `warnings`, for the person to read, when the file's letters may have been misread.
 * A file that is unreadable, over a limit or short of a required column is refused before the first chunk.
 *
 * - `fields`: `{ name: { kind, required, min, max, headers } }`. The kinds are text (the default), integer,
 *   decimal, yesNo and time. `headers` lists other names for the column.
 * - `columns`: `{ name: header }`, or a list of headers to join, or null to leave the field unread.
 * - `tablesOnly`: refuse GeoJSON, which must be parsed whole and so is for administrators alone.
 * - `only`, `except`: `{ header: value }`, the rows to take or leave. `set`: `{ name: value }` for every row.
 */
export function readTable(path, options) {
  return inWorker(new URL('./records.js', import.meta.url), 'recordChunks', { path, ...options });
}

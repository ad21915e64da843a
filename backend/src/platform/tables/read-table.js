import { inWorker } from './in-worker.js';

const READER = new URL('./records.js', import.meta.url);

/**
 * Reads a member's CSV or XLSX file in another process, in chunks of `{ row, values, problems }`. `row` is the number
 * that a spreadsheet shows, and `problems` are sentences. A blank or bad cell gives null. A file that is unreadable,
 * over a limit or short of a required column is refused before the first chunk.
 *
 * - `fields`: `{ name: { kind, required, min, max, headers } }`. The kinds are text (the default), integer,
 *   decimal, yesNo and time. `headers` lists other names for the column. `mayBeBlank` requires only the column.
 * - `columns`: `{ name: header }`, or a list of headers to join, or null to leave the field unread.
 * - `only`, `except`: `{ header: value }`, the rows to take or leave. `set`: `{ name: value }` for every row.
 * - `encoding`: the code page of a file that is not Unicode. `language`: that of the problems and warnings.
 * - `account`: who sent the file, since each has one read at a time.
 * - `onOpen({ headers, columns, unreadColumns, warnings })` is called before the first chunk.
 */
export async function* readTable(path, { onOpen, account, ...options }) {
  const input = { path, tablesOnly: true, ...options };
  for await (const chunk of inWorker(READER, 'recordChunks', input, { lane: 'members', account })) {
    if (Array.isArray(chunk)) yield chunk;
    else onOpen?.(chunk);
  }
}

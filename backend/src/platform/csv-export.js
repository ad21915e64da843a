import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import { languageOf, translator } from './words.js';

const ROWS_PER_TURN = 250;

async function* withPauses(rows) {
  let count = 0;
  for await (const row of rows) {
    yield row;
    if (++count % ROWS_PER_TURN === 0) await new Promise(setImmediate);
  }
}

/**
 * The reply of a call that produces a spreadsheet. `rows` is any iterable, or async iterable, of objects, and
 * `columns` maps their keys to headers. Text that a spreadsheet would run as a formula stays text.
 */
export function csvFile(name, columns, rows) {
  const cast = {
    boolean: (value) => (value ? 'yes' : 'no'),
    number: (value) => ({ value: String(value), escape_formulas: false }),
  };
  const options = {
    header: true,
    columns,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    cast,
  };
  return { name, body: Readable.from(withPauses(rows)).compose(stringify(options)) };
}

/** `columns` for these keys, whose headers are the catalogue's words under `section`, in the caller's language. */
export function headersFor(req, section, keys) {
  const t = translator(languageOf(req));
  return Object.fromEntries(keys.map((key) => [key, t(`${section}.${key}`)]));
}

/** Every item of a list, a page at a time, for an export too large to hold. */
export async function* everyItem(loadPage) {
  let cursor = null;
  do {
    const page = await loadPage({ cursor, limit: 500 });
    yield* page.items;
    cursor = page.nextCursor;
    await new Promise(setImmediate);
  } while (cursor);
}

import { sql } from 'kysely';
import { refuse } from './refusal.js';

const encode = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');
const fieldOf = (column) => column.split('.').pop();
const isKey = (value) => Number.isSafeInteger(value) || (typeof value === 'string' && !value.includes('\0'));

function decode(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (Array.isArray(values) && values.length === length && values.every(isKey)) return values;
  } catch {
    // Refused below.
  }
  return refuse('bad_cursor', { field: 'cursor' });
}

/**
 * One page of a query, by keyset. The columns in `by` are selected, never null, text or whole numbers, and
 * end in a unique one. `present` turns the page's rows into its items.
 */
export async function pageOf(query, { cursor, limit }, { by, direction = 'desc' }, present = (rows) => rows) {
  let paged = by.reduce((sorted, column) => sorted.orderBy(column, direction), query).limit(limit + 1);
  if (cursor) {
    const columns = sql.join(by.map((column) => sql.ref(column)));
    const past = sql.raw(direction === 'desc' ? '<' : '>');
    paged = paged.where(sql`(${columns}) ${past} (${sql.join(decode(cursor, by.length))})`);
  }
  const rows = await paged.execute().catch((error) => {
    // PostgreSQL's "data exception": another list's cursor has text where this one has a number.
    if (cursor && error.code?.startsWith('22')) refuse('bad_cursor', { field: 'cursor' });
    throw error;
  });
  const shown = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encode(by.map((column) => shown.at(-1)[fieldOf(column)])) : null;
  return { items: shown.length ? await present(shown) : [], nextCursor };
}

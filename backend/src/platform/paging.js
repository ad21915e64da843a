import { sql } from 'kysely';
import { prepared } from '../db/prepared.js';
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

function seek(query, { after, limit, by, direction = 'desc' }) {
  const sorted = by.reduce((rest, column) => rest.orderBy(column, direction), query).limit(limit + 1);
  if (!after) return sorted;
  const columns = sql.join(by.map((column) => sql.ref(column)));
  return sorted.where(sql`(${columns}) ${sql.raw(direction === 'desc' ? '<' : '>')} (${sql.join(after)})`);
}

async function readPage(rowsAt, { cursor, limit }, { by, direction }, present = (rows) => rows) {
  const after = cursor ? decode(cursor, by.length) : undefined;
  const rows = await rowsAt({ after, limit, by, direction }).catch((error) => {
    // PostgreSQL's "data exception": another list's cursor has text where this one has a number.
    if (cursor && error.code?.startsWith('22')) refuse('bad_cursor', { field: 'cursor' });
    throw error;
  });
  const shown = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encode(by.map((column) => shown.at(-1)[fieldOf(column)])) : null;
  return { items: shown.length ? await present(shown) : [], nextCursor };
}

/**
 * One page of a query, by keyset. The columns in `order.by` are selected, never null, text or whole numbers, and
 * end in a unique one. `present` turns the page's rows into its items.
 */
export function pageOf(query, paging, order, present) {
  return readPage((place) => seek(query, place).execute(), paging, order, present);
}

/** `pageOf` for a `prepared` query: gives a function that takes `q` and `values` in the query's place. */
export function preparedPage(build, fixed = []) {
  const rowsOf = prepared(
    (q, { values, place }) => seek(build(q, values), place),
    [...fixed, 'limit', 'by', 'direction'],
  );
  return (q, values, ...rest) => readPage((place) => rowsOf(q, { values, place }), ...rest);
}

export { v7 as newId } from 'uuid';

const ROWS_PER_STATEMENT = 500;

export const isoTime = (milliseconds) => (milliseconds == null ? null : new Date(milliseconds).toISOString());

export const withIsoTimes = (rows) => rows.map((row) => ({ ...row, createdAt: isoTime(row.createdAt) }));

export function* chunksOf(items, size = ROWS_PER_STATEMENT) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Inserts any number of rows, none included. `finish` can add a conflict clause. */
export async function insertRows(tx, table, rows, finish = (insert) => insert) {
  for (const chunk of chunksOf(rows)) await finish(tx.insertInto(table).values(chunk)).execute();
}

export const skipExisting = (insert) => insert.onConflict((conflict) => conflict.doNothing());

/** Locks a row until the commit and gives it, or undefined. SQLite has no FOR UPDATE, so this updates it. */
export function lockRow(tx, table, id, column = 'createdAt') {
  return tx
    .updateTable(table)
    .set((eb) => ({ [column]: eb.ref(column) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

/** Gives a function from each of these rows' ids to its name, and from any other value to null. */
export async function namesIn(q, table, ids) {
  const wanted = [...new Set(ids)].filter(Boolean);
  const rows = wanted.length
    ? await q.selectFrom(table).select(['id', 'name']).where('id', 'in', wanted).execute()
    : [];
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? null;
}

/** Rows by the value of one field, in their order. */
export function groupBy(rows, field) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[field])) groups.get(row[field]).push(row);
    else groups.set(row[field], [row]);
  }
  return groups;
}

import { sql } from 'kysely';
import { prepared, preparedRow } from './prepared.js';

export { v7 as newId } from 'uuid';

const ROWS_PER_STATEMENT = 500;

export const isoTime = (milliseconds) => (milliseconds == null ? null : new Date(milliseconds).toISOString());

export const withIsoTimes = (rows) => rows.map((row) => ({ ...row, createdAt: isoTime(row.createdAt) }));

export function* chunksOf(items, size = ROWS_PER_STATEMENT) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

const insertChunk = prepared((tx, { table, rows }) => tx.insertInto(table).values(rows), ['table']);

/** Inserts any number of rows, none included. `finish` can add a conflict clause. */
export async function insertRows(tx, table, rows, finish) {
  for (const chunk of chunksOf(rows)) {
    await (finish
      ? finish(tx.insertInto(table).values(chunk)).execute()
      : insertChunk(tx, { table, rows: chunk }));
  }
}

export const skipExisting = (insert) => insert.onConflict((conflict) => conflict.doNothing());

const touchRow = preparedRow(
  (tx, { table, column, id }) =>
    tx
      .updateTable(table)
      .set((eb) => ({ [column]: eb.ref(column) }))
      .where('id', '=', id)
      .returningAll(),
  ['table', 'column'],
);

/** Locks a row until the commit and gives it, or undefined. SQLite has no FOR UPDATE, so this updates it. */
export const lockRow = (tx, table, id, column = 'createdAt') => touchRow(tx, { table, column, id });

const rowById = preparedRow(
  (q, { table, id }) => q.selectFrom(table).selectAll().where('id', '=', id),
  ['table'],
);

export const findRow = (q, table, id) => rowById(q, { table, id });

const sharedRow = preparedRow(
  (tx, { table, id }) => tx.selectFrom(table).selectAll().where('id', '=', id).forShare(),
  ['table'],
);

/** Gives a row and keeps `lockRow` off it until the commit, without holding up others who only do this. */
export const holdRow = (tx, table, id) => (tx.engine === 'postgres' ? sharedRow : rowById)(tx, { table, id });

const insertedRow = preparedRow(
  (tx, { table, row }) => tx.insertInto(table).values(row).returningAll(),
  ['table'],
);

/** Gives the row as stored. */
export const insertRow = (tx, table, row) => insertedRow(tx, { table, row });

const updateById = prepared(
  (tx, { table, id, changes }) => tx.updateTable(table).set(changes).where('id', '=', id),
  ['table'],
);

/** `changes` are plain values. */
export const changeRow = (tx, table, id, changes) => updateById(tx, { table, id, changes });

/** Selects the name of the row that a column refers to. */
export const nameAt = (table, idColumn) =>
  sql`(select name from ${sql.table(table)} as named where named.id = ${sql.ref(idColumn)})`;

const namesById = prepared(
  (q, { table, ids }) => q.selectFrom(table).select(['id', 'name']).where('id', 'in', ids),
  ['table'],
);

/** Gives a function from each of these rows' ids to its name, and from any other value to null. */
export async function namesIn(q, table, ids) {
  const wanted = [...new Set(ids)].filter(Boolean);
  const rows = wanted.length ? await namesById(q, { table, ids: wanted }) : [];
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

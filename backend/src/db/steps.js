import { sql } from 'kysely';

// Every write waits while SQLite's one writer works, so large changes go a few milliseconds at a time.

const tupleOf = (columns) => sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;

/** Repeats a write for as long as it gives true. */
export async function writeInSteps(db, step) {
  while (await db.write(step));
}

/** Deletes up to `limit` of the rows that `narrow(query)` picks, and says whether there may be more. */
export async function deleteSome(tx, table, narrow, { key = ['id'], limit = 250 } = {}) {
  const some = narrow(tx.selectFrom(table)).select(key).limit(limit);
  const { numDeletedRows } = await tx.deleteFrom(table).where(tupleOf(key), 'in', some).executeTakeFirst();
  return Number(numDeletedRows) === limit;
}

/** The next rows in the order of a unique `key`, after the row `last` if there is one. */
export function rowsAfter(query, key, last, limit = 500) {
  const sorted = key.reduce((rest, column) => rest.orderBy(column), query).limit(limit);
  const isLater = () => sql`${tupleOf(key)} > (${sql.join(key.map((column) => last[column]))})`;
  return (last ? sorted.where(isLater) : sorted).execute();
}

import { sql } from 'kysely';

// Every write waits while SQLite's one writer works, so large changes go a few milliseconds at a time.

/** Repeats a write for as long as it gives true. */
export async function writeInSteps(db, step) {
  while (await db.write(step));
}

/** Deletes up to `limit` of the rows that `narrow(query)` picks, and says whether there may be more. */
export async function deleteSome(tx, table, narrow, { key = ['id'], limit = 250 } = {}) {
  const some = narrow(tx.selectFrom(table)).select(key).limit(limit);
  const { numDeletedRows } = await tx
    .deleteFrom(table)
    .where(sql`(${sql.join(key.map((column) => sql.ref(column)))})`, 'in', some)
    .executeTakeFirst();
  return Number(numDeletedRows) === limit;
}

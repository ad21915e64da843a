import { sql } from 'kysely';

/** SQLite ignores this switch inside a transaction, so `work` begins its own, and ends it with `checkKeys`. */
export async function withKeysOff(db, work) {
  await sql`pragma foreign_keys = off`.execute(db);
  try {
    return await work();
  } finally {
    await sql`pragma foreign_keys = on`.execute(db);
  }
}

export async function checkKeys(tx) {
  const { rows } = await sql`select * from pragma_foreign_key_check limit 1`.execute(tx);
  if (rows.length) throw new Error(`A row of ${rows[0].table} refers to a missing row of ${rows[0].parent}`);
}

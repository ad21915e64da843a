import { sql } from 'kysely';
import { checkKeys, withKeysOff } from './sqlite-keys.js';

const ROWS_PER_CHUNK = 500;

export async function tableNames(q) {
  const tables = await q.introspection.getTables();
  return tables.filter(({ isView }) => !isView).map(({ name }) => name);
}

async function* sqliteChunks(q, table) {
  let chunk = [];
  for await (const row of q.selectFrom(table).selectAll().stream()) {
    if (chunk.push(row) < ROWS_PER_CHUNK) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length) yield chunk;
}

async function* postgresChunks(q, table) {
  await sql`declare every_row no scroll cursor for select * from ${sql.table(table)}`.execute(q);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_PER_CHUNK)} from every_row`.execute(q);
    if (!rows.length) break;
    yield rows;
  }
  await sql`close every_row`.execute(q);
}

/** Runs `work(q, chunksOfTable)` against one moment of the database, while others go on writing. */
export function withSnapshot({ read, engine }, work) {
  const chunks = engine === 'sqlite' ? sqliteChunks : postgresChunks;
  return read
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((q) => work(q, (table) => chunks(q, table)));
}

/** One transaction in which rows may arrive in any order. References are checked at its end. */
export async function withReferencesDeferred({ direct, engine }, work) {
  if (engine === 'postgres') {
    await direct
      .transaction()
      .execute((tx) => sql`set constraints all deferred`.execute(tx).then(() => work(tx)));
    // The rows are committed, so this must not read as their failure. PostgreSQL would analyse them later anyway.
    return sql`analyze`.execute(direct).catch(() => {});
  }
  // SQLite's own deferral searches the referring tables for every row that it is given.
  return withKeysOff(direct, () => direct.transaction().execute((tx) => work(tx).then(() => checkKeys(tx))));
}

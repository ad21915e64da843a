import { sql } from 'kysely';
import { insertRows } from '../../db/rows.js';
import { forgetWords, indexWords, reindexWords } from '../../platform/search.js';
import { COLUMNS, replacing, SEARCHED } from '../official-data/changes.js';

const ROWS_PER_WRITE = 1000;

/** Too many to move in one write: each row belongs to a range of editions, and readers see the current one. */
const EDITIONED = { stations: 'stationRows', districts: 'districtRows', stationResults: 'stationResultRows' };

const stagingTableOf = (table) => `staged${table[0].toUpperCase()}${table.slice(1)}`;

export async function currentEdition(q) {
  const { edition } = await q
    .selectFrom('imports')
    .select((eb) => eb.fn.max('edition').as('edition'))
    .executeTakeFirst();
  return edition ?? 0;
}

async function stageEdition(tx, edition, { table, rows, replaced }) {
  if (replaced.length)
    await tx.updateTable(EDITIONED[table]).set({ replacedIn: edition }).where('id', 'in', replaced).execute();
  await insertRows(
    tx,
    EDITIONED[table],
    rows.map((row) => ({ ...row, addedIn: edition })),
  );
}

// Words that lead to no row find nothing, so those of new rows can go in early and shorten the last write.
async function indexNewRows(tx, table, rows) {
  const { scope, entryOf } = SEARCHED[table];
  const stored = await tx
    .selectFrom(table)
    .select('id')
    .where(
      'id',
      'in',
      rows.map(({ id }) => id),
    )
    .execute();
  const known = new Set(stored.map(({ id }) => id));
  await indexWords(tx, scope, rows.filter(({ id }) => !known.has(id)).map(entryOf));
}

/** Writes one chunk of a plan where readers do not look. */
export async function stage(tx, edition, chunk) {
  const { table, rows } = chunk;
  if (EDITIONED[table]) return stageEdition(tx, edition, chunk);
  // Keys show and go with their districts.
  if (table === 'districtKeys') return insertRows(tx, table, rows);
  if (SEARCHED[table]) await indexNewRows(tx, table, rows);
  return insertRows(tx, stagingTableOf(table), rows);
}

const isStored = (table) => (eb) =>
  eb.exists(
    eb
      .selectFrom(table)
      .select('id')
      .whereRef(`${table}.id`, '=', `${stagingTableOf(table)}.id`),
  );

/** Moves the staged rows into their tables. Staged stations need no move: they show once their edition does. */
export async function publishStaged(tx) {
  for (const [table, { scope, entryOf }] of Object.entries(SEARCHED)) {
    const renamed = await tx.selectFrom(stagingTableOf(table)).selectAll().where(isStored(table)).execute();
    await reindexWords(tx, scope, renamed.map(entryOf));
  }
  for (const [table, columns] of Object.entries(COLUMNS)) {
    // SQLite needs a WHERE between a SELECT and ON CONFLICT.
    const staged = tx
      .selectFrom(stagingTableOf(table))
      .select(columns)
      .where(sql`true`);
    await replacing(table)(tx.insertInto(table).columns(columns).expression(staged)).execute();
  }
}

async function emptyStagingTables(tx) {
  for (const [table, { scope }] of Object.entries(SEARCHED)) {
    const unpublished = await tx
      .selectFrom(stagingTableOf(table))
      .select('id')
      .where((eb) => eb.not(isStored(table)(eb)))
      .execute();
    await forgetWords(
      tx,
      scope,
      unpublished.map(({ id }) => id),
    );
  }
  for (const table of Object.keys(COLUMNS)) await tx.deleteFrom(stagingTableOf(table)).execute();
  return currentEdition(tx);
}

/** Removes what readers cannot see: an unfinished stage, and the rows that a published one replaced. */
export async function clearStage(write) {
  const edition = await write(emptyStagingTables);

  async function inSteps(table, condition, change) {
    const step = (tx) => {
      const some = tx
        .selectFrom(table)
        .select('id')
        .where(...condition)
        .limit(ROWS_PER_WRITE);
      // The unary plus keeps SQLite on the id's index.
      const [column, ...test] = condition;
      return change(tx)
        .where('id', 'in', some)
        .where(sql`+${sql.ref(column)}`, ...test)
        .returning('id')
        .execute();
    };
    while ((await write(step)).length);
  }
  for (const table of Object.values(EDITIONED)) {
    await inSteps(table, ['addedIn', '>', edition], (tx) => tx.deleteFrom(table));
    await inSteps(table, ['replacedIn', '>', edition], (tx) =>
      tx.updateTable(table).set({ replacedIn: null }),
    );
    await inSteps(table, ['replacedIn', '<=', edition], (tx) => tx.deleteFrom(table));
  }
}

import { sql } from 'kysely';
import { insertRows } from '../../db/rows.js';
import { COLUMNS, replacing } from '../official-data/changes.js';

const ROWS_PER_WRITE = 1000;

const twinOf = (table) => `staged${table[0].toUpperCase()}${table.slice(1)}`;

export async function currentEdition(q) {
  const { edition } = await q.selectFrom('imports').select((eb) => eb.fn.max('edition').as('edition')).executeTakeFirst();
  return edition ?? 0;
}

/** Writes one chunk of a plan where readers do not look. */
export async function stage(tx, edition, { table, rows, replaced }) {
  if (table !== 'stations') return insertRows(tx, twinOf(table), rows);
  if (replaced.length) await tx.updateTable('stationRows').set({ replacedIn: edition }).where('id', 'in', replaced).execute();
  return insertRows(tx, 'stationRows', rows.map((row) => ({ ...row, addedIn: edition })));
}

/** Moves the staged rows into their tables. Staged stations need no move: they show once their edition does. */
export async function publishStaged(tx) {
  // SQLite needs a WHERE between a SELECT and ON CONFLICT.
  const copy = (table, columns) =>
    tx.insertInto(table).columns(columns).expression(tx.selectFrom(twinOf(table)).select(columns).where(sql`true`));
  for (const [table, columns] of Object.entries(COLUMNS)) await replacing(table)(copy(table, columns)).execute();

  for (const [table, scope] of [['areas', 'area'], ['profiles', 'profile']]) {
    const subjects = tx.selectFrom(twinOf(table)).select('id');
    await tx.deleteFrom('searchTerms').where('subjectId', 'in', subjects).where('scope', '=', scope).execute();
  }
  await copy('searchTerms', ['scope', 'term', 'subjectId']).execute();
}

/** Removes what readers cannot see: an unfinished stage, and the stations that a published one replaced. */
export async function clearStage(write) {
  const edition = await write(async (tx) => {
    for (const table of [...Object.keys(COLUMNS), 'searchTerms']) await tx.deleteFrom(twinOf(table)).execute();
    return currentEdition(tx);
  });

  async function inSteps(condition, change) {
    const step = (tx) => {
      const some = tx.selectFrom('stationRows').select('id').where(...condition).limit(ROWS_PER_WRITE);
      // The unary plus keeps SQLite on the id's index.
      const [column, ...test] = condition;
      return change(tx).where('id', 'in', some).where(sql`+${sql.ref(column)}`, ...test).returning('id').execute();
    };
    while ((await write(step)).length);
  }
  await inSteps(['addedIn', '>', edition], (tx) => tx.deleteFrom('stationRows'));
  await inSteps(['replacedIn', '>', edition], (tx) => tx.updateTable('stationRows').set({ replacedIn: null }));
  await inSteps(['replacedIn', '<=', edition], (tx) => tx.deleteFrom('stationRows'));
}

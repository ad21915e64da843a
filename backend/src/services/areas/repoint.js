import { sql } from 'kysely';
import { tablesWithColumn } from '../../db/catalogue.js';
import { chunksOf } from '../../db/rows.js';
import { forgetWords } from '../../platform/search.js';

const PAIRS_PER_STATEMENT = 200;

/** The tables that attach something to an area. They are found by their column, so a new feature is never missed. */
export async function attachedTables(tx, engine) {
  return (await tablesWithColumn(tx, engine, 'areaId')).filter(({ name }) => !name.startsWith('staged'));
}

export async function deleteAreas(tx, areaIds) {
  for (const ids of chunksOf(areaIds)) await tx.deleteFrom('areas').where('id', 'in', ids).execute();
  await forgetWords(tx, 'area', areaIds);
}

/** Moves everything from each `[from, to]` pair's first area to its second. A row that both have is kept once. */
export async function joinAreas(tx, engine, pairs) {
  for (const { name, uniqueWith } of await attachedTables(tx, engine)) {
    for (const some of chunksOf(pairs, PAIRS_PER_STATEMENT)) {
      const cases = sql.join(
        some.map(([from, to]) => sql`when ${from} then ${to}`),
        sql` `,
      );
      const target = sql`case ${sql.ref(`${name}.areaId`)} ${cases} end`;
      const moving = (query) =>
        query.where(
          `${name}.areaId`,
          'in',
          some.map(([from]) => from),
        );
      for (const columns of uniqueWith) {
        const duplicate = columns.reduce(
          (query, column) => query.whereRef(`duplicate.${column}`, '=', `${name}.${column}`),
          tx
            .selectFrom(`${name} as duplicate`)
            .select('duplicate.areaId')
            .where('duplicate.areaId', '=', target),
        );
        await moving(tx.deleteFrom(name))
          .where((eb) => eb.exists(duplicate))
          .execute();
      }
      await moving(tx.updateTable(name).set({ areaId: target })).execute();
    }
  }
  await deleteAreas(
    tx,
    pairs.map(([from]) => from),
  );
}

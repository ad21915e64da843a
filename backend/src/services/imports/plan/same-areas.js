import { groupBy } from '../../../db/rows.js';

/** Warns when most of the new areas have the name of a current area in another set. */
export async function warnOfSameAreas(q, { election, changes, areas, t }, report) {
  const added = Object.fromEntries(changes.byTable()).areas.filter(({ id }) => !areas.has(id));
  if (!added.length) return;
  const others = await q
    .selectFrom('areas')
    .select(['setId', 'sortName'])
    .where('setId', '!=', election.setId)
    .where('retired', '=', 0)
    .execute();

  for (const [setId, rows] of groupBy(others, 'setId')) {
    const names = new Set(rows.map(({ sortName }) => sortName));
    const sameNamed = added.filter(({ sortName }) => names.has(sortName)).length;
    if (sameNamed * 2 < Math.min(added.length, rows.length)) continue;
    const elections = q.selectFrom('elections').select('title').where('setId', '=', setId);
    const other = await elections.orderBy('date', 'desc').executeTakeFirst();
    if (!other) continue;
    report.warn(t('imports:warnings.sameAreas', { count: sameNamed, title: other.title }));
  }
}

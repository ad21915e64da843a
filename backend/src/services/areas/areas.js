import { preparedRow } from '../../db/prepared.js';
import { pageOf } from '../../platform/paging.js';
import { refuse } from '../../platform/refusal.js';
import { matchingNames } from '../../platform/search.js';

/** The lasting area that an area's or any constituency's id stands for, or undefined. */
export const findArea = preparedRow((q, id) => {
  const ofConstituency = q.selectFrom('constituencies').select('areaId').where('id', '=', id);
  return q
    .selectFrom('areas')
    .selectAll()
    .where('id', '=', (eb) => eb.fn.coalesce(ofConstituency, eb.val(id)));
});

/** The same for a write, which refuses an unknown or redrawn area and names the input's field. */
export async function currentArea(q, id, field = 'constituencyId') {
  const area = await findArea(q, id);
  return area && !area.retired ? area : refuse('unknown_constituency', { field });
}

/** The areas that these ids of areas or constituencies stand for, in their order. */
export async function areaIdsOf(q, ids) {
  if (!ids.length) return [];
  const rows = await q.selectFrom('constituencies').select(['id', 'areaId']).where('id', 'in', ids).execute();
  return ids.map((id) => rows.find((row) => row.id === id)?.areaId ?? id);
}

export function listAreas({ db }, _visitor, input) {
  const areas = db.read
    .selectFrom('areas')
    .innerJoin('areaSets', 'areaSets.id', 'areas.setId')
    .select(['areas.id', 'code', 'areas.name', 'sortName', 'setId', 'areaSets.name as setName'])
    .where('retired', '=', 0)
    .$if(Boolean(input.setId), (query) => query.where('setId', '=', input.setId));
  return pageOf(
    matchingNames(areas, 'area', 'areas', input.q),
    input,
    { by: ['sortName', 'areas.id'], direction: 'asc' },
    (rows) => rows.map(({ sortName, ...area }) => area),
  );
}

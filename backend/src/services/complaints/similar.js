import { supportBlocker } from '@election-platform/contract/complaint-rules';
import { currentArea } from '../areas/areas.js';
import { listedComplaints, unclosed } from './lists.js';
import { resembling } from './resemblance.js';
import { LINKED_COLUMNS, viewsOfComplaints } from './views.js';

const COMPARED = { createdAt: 500, supportCount: 200 };
const SHOWN = 3;

/** The newest and the most supported, so that the cost has a ceiling however busy the area is. */
async function candidatesIn(q, user, areaId) {
  const open = unclosed(listedComplaints(q, user))
    .select(['id', 'title', 'place', 'category', 'lat', 'lng'])
    .where('areaId', '=', areaId);
  const lists = await Promise.all(
    Object.entries(COMPARED).map(([column, limit]) => open.orderBy(column, 'desc').limit(limit).execute()),
  );
  return [...new Map(lists.flat().map((row) => [row.id, row])).values()];
}

export async function findSimilarComplaints({ db: { read: q } }, user, draft) {
  const area = await currentArea(q, draft.constituencyId);
  const matches = resembling(draft, await candidatesIn(q, user, area.id)).slice(0, SHOWN);
  if (!matches.length) return { items: [] };

  const found = await q
    .selectFrom('complaints')
    .leftJoin('supports', (join) => join.onRef('complaintId', '=', 'id').on('userId', '=', user.id))
    .selectAll('complaints')
    .select([...LINKED_COLUMNS, 'userId as supporterId'])
    .where(
      'id',
      'in',
      matches.map(({ id }) => id),
    )
    .execute();
  const rows = matches.map(({ id }) => found.find((row) => row.id === id));
  const views = await viewsOfComplaints(q, rows, user);
  return {
    items: views.map((view, index) => ({
      ...view,
      metres: matches[index].metres,
      supportBlocker: supportBlocker(rows[index], user, Boolean(rows[index].supporterId)),
    })),
  };
}

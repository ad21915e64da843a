import { chunksOf } from '../../db/rows.js';

const BOUNDARIES_PER_READ = 10;
const NO_BOUNDARY = '{"type":"MultiPolygon","coordinates":[]}';

/** The GeoJSON text of each of these constituencies' boundaries, in order. A country's are too large to hold. */
export async function* eachBoundary(q, constituencyIds) {
  for (const ids of chunksOf(constituencyIds, BOUNDARIES_PER_READ)) {
    const rows = await q
      .selectFrom('boundaries')
      .select(['constituencyId', 'geometry'])
      .where('constituencyId', 'in', ids)
      .execute();
    for (const id of ids) yield rows.find((row) => row.constituencyId === id)?.geometry ?? NO_BOUNDARY;
  }
}

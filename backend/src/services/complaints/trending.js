import { prepared } from '../../db/prepared.js';
import { readerOf } from '../blocks/blocks.js';
import { inAreas, listedComplaints, unclosed } from './lists.js';
import { SHOWN_COLUMNS, viewsOfComplaints } from './views.js';

const mostTrending = prepared(
  (q, { reader, limit }) => {
    const listed = unclosed(listedComplaints(q, reader));
    return (reader ? inAreas(listed, reader.areaIds) : listed)
      .select(SHOWN_COLUMNS)
      .orderBy('trendCount', 'desc')
      .orderBy('createdAt', 'desc')
      .limit(limit);
  },
  ['limit'],
);

/** The unclosed complaints of a user's areas that residents supported most this week. A visitor gets every area's. */
export async function trendingComplaints(q, user, limit) {
  const rows = await mostTrending(q, { reader: readerOf(user), limit });
  const trending = rows.filter(({ trendCount }) => trendCount > 0);
  return { complaints: await viewsOfComplaints(q, trending, user), hasComplaints: rows.length > 0 };
}

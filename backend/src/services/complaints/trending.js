import { prepared, preparedRow } from '../../db/prepared.js';
import { readerOf } from '../blocks/blocks.js';
import { inAreas, listedComplaints, trendingOnly, unclosed } from './lists.js';
import { SHOWN_COLUMNS, viewsOfComplaints } from './views.js';

function unclosedFor(q, reader) {
  const listed = unclosed(listedComplaints(q, reader));
  return reader ? inAreas(listed, reader.areaIds) : listed;
}

const mostTrending = prepared(
  (q, { reader, limit }) =>
    trendingOnly(unclosedFor(q, reader))
      .select(SHOWN_COLUMNS)
      .orderBy('trendCount', 'desc')
      .orderBy('createdAt', 'desc')
      .limit(limit),
  ['limit'],
);
const anyUnclosed = preparedRow((q, reader) => unclosedFor(q, reader).select('id').limit(1));

/** The unclosed complaints of a user's areas that residents supported most this week. A visitor gets every area's. */
export async function trendingComplaints(q, user, limit) {
  const reader = readerOf(user);
  const rows = await mostTrending(q, { reader, limit });
  return {
    complaints: await viewsOfComplaints(q, rows, user),
    hasComplaints: Boolean(rows[0] ?? (await anyUnclosed(q, reader))),
  };
}

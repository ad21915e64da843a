import { inAreas, listedComplaints, unclosed } from './lists.js';
import { viewsOfComplaints } from './views.js';

/** The unclosed complaints of a user's areas that residents supported most this week. A visitor gets every area's. */
export async function trendingComplaints(q, user, limit) {
  const listed = unclosed(listedComplaints(q, user));
  const rows = await (user ? inAreas(listed, user.areaIds) : listed)
    .selectAll()
    .orderBy('trendCount', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return viewsOfComplaints(q, rows, user);
}

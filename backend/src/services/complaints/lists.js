import { CLOSED_STATUSES } from '@election-platform/contract/complaint-rules';
import { pageOf } from '../../platform/paging.js';
import { refuse } from '../../platform/refusal.js';
import { findArea } from '../areas/areas.js';
import { withoutBlocked } from '../moderation/blocks.js';
import { matchingComplaints } from './search.js';
import { viewsOfComplaints } from './views.js';

const RANKED_BY = { newest: [], trending: ['trendCount'], supported: ['supportCount'] };
const AUTHORSHIP = { id: 'complaints.id', authorId: 'complaints.authorId', hideName: 'complaints.hideName' };

/** What lists show this user: nothing hidden by a moderator or blocked by them. */
export function listedComplaints(q, user) {
  return withoutBlocked(q.selectFrom('complaints').where('hiddenAt', 'is', null), user, AUTHORSHIP);
}

export const unclosed = (query) => query.where('status', 'not in', CLOSED_STATUSES);

export const inAreas = (query, areaIds) =>
  areaIds.length ? query.where('areaId', 'in', areaIds) : query.where((eb) => eb.lit(false));

function complaintsIn(q, user, scope) {
  if (scope && !user) refuse('sign_in_needed');
  if (scope === 'mine') return q.selectFrom('complaints').where('authorId', '=', user.id);
  const listed = listedComplaints(q, user);
  if (scope === 'areas') return inAreas(listed, user.areaIds);
  if (!scope) return listed;
  return listed.where(
    'id',
    'in',
    q.selectFrom('supports').select('complaintId').where('userId', '=', user.id),
  );
}

export async function listComplaints({ db: { read: q } }, user, input) {
  const { scope, constituencyId, status, category, located, sort } = input;
  const areaId = constituencyId && ((await findArea(q, constituencyId))?.id ?? constituencyId);
  const filtered = complaintsIn(q, user, scope)
    .selectAll()
    .$if(Boolean(areaId), (query) => query.where('areaId', '=', areaId))
    .$if(Boolean(status), (query) => query.where('status', '=', status))
    .$if(Boolean(category), (query) => query.where('category', '=', category))
    .$if(located, (query) => query.where('lat', 'is not', null));
  const found = await matchingComplaints(q, filtered, input.q);
  return pageOf(found, input, { by: [...RANKED_BY[sort], 'createdAt', 'id'] }, (rows) =>
    viewsOfComplaints(q, rows, user),
  );
}

import { CLOSED_STATUSES } from '@election-platform/contract/complaint-rules';
import { prepared } from '../../db/prepared.js';
import { preparedPage } from '../../platform/paging.js';
import { refuse } from '../../platform/refusal.js';
import { whereMatching, NEWEST_HOLDERS, newestHolders } from '../../platform/search.js';
import { findArea } from '../areas/areas.js';
import { readerOf, withoutBlocked } from '../blocks/blocks.js';
import { planComplaintSearch, planNewestComplaintSearch } from './search.js';
import { SHOWN_COLUMNS, viewsOfComplaints } from './views.js';

const RANKED_BY = { newest: [], trending: ['trendCount'], supported: ['supportCount'] };
const AUTHORSHIP = { id: 'complaints.id', authorId: 'complaints.authorId', hideName: 'complaints.hideName' };

/** What lists show this user: nothing hidden by a moderator or blocked by them. */
export function listedComplaints(q, user) {
  return withoutBlocked(q.selectFrom('complaints').where('hiddenAt', 'is', null), user, AUTHORSHIP);
}

export const unclosed = (query) => query.where('status', 'not in', CLOSED_STATUSES);

// The number is written into the query, so that either engine sees that its partial index fits.
export const trendingOnly = (query) => query.where((eb) => eb('trendCount', '>', eb.lit(0)));

export const inAreas = (query, areaIds) =>
  areaIds.length ? query.where('areaId', 'in', areaIds) : query.where((eb) => eb.lit(false));

function complaintsIn(q, user, scope) {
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

function filtered(q, { reader, scope, areaId, status, category, located, trending }) {
  return complaintsIn(q, reader, scope)
    .$if(Boolean(areaId), (query) => query.where('areaId', '=', areaId))
    .$if(Boolean(status), (query) => query.where('status', '=', status))
    .$if(Boolean(category), (query) => query.where('category', '=', category))
    .$if(located, (query) => query.where('lat', 'is not', null))
    .$if(trending, trendingOnly);
}

const pageOfComplaints = preparedPage(
  (q, { filters, search }) =>
    whereMatching(filtered(q, filters), 'complaints.id', search).select(SHOWN_COLUMNS),
  ['scope'],
);
const pageOfNewestFound = preparedPage((q, { filters, search }) =>
  newestHolders(q, filtered(q, filters), 'complaints.id', search),
);
const newestAmong = prepared((q, ids) =>
  q
    .selectFrom('complaints')
    .select(SHOWN_COLUMNS)
    .where('id', 'in', ids)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc'),
);

export async function listComplaints({ db: { read: q, lists }, wordQueue }, user, input) {
  const { scope, constituencyId, status, category, located, sort, q: words } = input;
  if (scope && !user) refuse('sign_in_needed');
  const areaId = constituencyId && ((await findArea(q, constituencyId))?.id ?? constituencyId);
  const filters = {
    reader: readerOf(user),
    scope,
    areaId,
    status,
    category,
    located,
    trending: sort === 'trending',
  };
  const present = (rows) => viewsOfComplaints(q, rows, user);

  if (words) await wordQueue.catchUp();
  const newest =
    words && sort === 'newest' && !scope && !areaId && (await planNewestComplaintSearch(q, words));
  if (newest) {
    return pageOfNewestFound(lists, { filters, search: newest }, input, NEWEST_HOLDERS, async (found) =>
      present(
        await newestAmong(
          lists,
          found.map(({ subjectId }) => subjectId),
        ),
      ),
    );
  }
  const search = await planComplaintSearch(q, words);
  return pageOfComplaints(
    lists,
    { filters, search },
    input,
    { by: [...RANKED_BY[sort], 'createdAt', 'id'] },
    present,
  );
}

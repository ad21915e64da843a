import { sql } from 'kysely';
import { csvFile, everyItem } from '../../platform/csv-export.js';
import { pageOf } from '../../platform/paging.js';
import { matchingComplaints } from '../complaints/search.js';
import { withoutBlocked } from '../moderation/blocks.js';
import { isUnclosed, itemsOf, shownIn, tasksBy, viewsOf, withWaitingSince } from './items.js';
import { openInbox } from './offices.js';

const TABS = {
  petitions: sql`complaints."promotedAt" is not null`,
  complaints: sql`complaints."promotedAt" is null`,
};
const SORTS = {
  waiting: { by: ['waitingSince', 'id'], direction: 'asc' },
  supported: { by: ['supportCount', 'id'] },
  newest: { by: ['createdAt', 'id'] },
};
// A petition speaks for 50 people, so blocking its author does not take it out of the inbox.
const BLOCKABLE = {
  id: 'complaints.id',
  authorId: 'complaints.authorId',
  hideName: 'complaints.hideName',
  unless: TABS.petitions,
};

/** Everything but the tab and the view, which are what the counts tell apart. */
export function filtered(q, user, { office, areaIds }, { status, category, assigneeId, q: words }) {
  let query = withoutBlocked(shownIn(q, areaIds), user, BLOCKABLE);
  if (status === 'unclosed') query = query.where(isUnclosed);
  else if (status !== 'any') query = query.where('complaints.status', '=', status);
  if (category) query = query.where('category', '=', category);
  if (assigneeId)
    query = query.where((eb) => eb.exists(tasksBy(q, office.profileId).where('assigneeId', '=', assigneeId)));
  return matchingComplaints(q, query, words);
}

export function countsOf(query, views, tab) {
  const countOf = ([name, holds]) => sql`count(case when ${holds} then 1 end)`.as(name);
  const inTab = ([name, holds]) => [name, tab ? sql`${TABS[tab]} and ${holds}` : holds];
  return query
    .select([...Object.entries(TABS), ...Object.entries(views).map(inTab)].map(countOf))
    .executeTakeFirst();
}

async function openList({ db: { read: q }, clock }, user, input) {
  const now = clock.now();
  const inbox = await openInbox(q, user, input);
  const views = viewsOf(q, inbox.office.profileId, now);
  const query = await filtered(q, user, inbox, input);
  const chosen = [TABS[input.tab], views[input.view]]
    .filter(Boolean)
    .reduce((rest, holds) => rest.where(holds), query);
  const keys = withWaitingSince(chosen.select(['complaints.id', 'supportCount', 'complaints.createdAt']));
  const present = (rows) =>
    itemsOf(
      q,
      inbox.office,
      rows.map(({ id }) => id),
      now,
    );
  return {
    header: inbox.header,
    counts: () => countsOf(query, views, input.tab),
    page: (paging, sort) => pageOf(q.selectFrom(keys.as('keys')).selectAll(), paging, SORTS[sort], present),
  };
}

export async function listInbox(ctx, user, input) {
  const list = await openList(ctx, user, input);
  const [page, counts] = await Promise.all([
    list.page(input, input.sort),
    input.cursor ? null : list.counts(),
  ]);
  return { ...page, ...list.header, counts };
}

const COLUMNS = {
  id: 'Id',
  title: 'Title',
  constituencyName: 'Constituency',
  category: 'Category',
  status: 'Status',
  supportCount: 'Supports',
  residentCount: 'Supports from residents',
  createdAt: 'Filed',
  daysWaiting: 'Days waiting',
  handled: 'Handled by this office',
  overdue: 'Overdue',
  assignees: 'Assigned to',
};

export async function exportInbox(ctx, user, input) {
  const list = await openList(ctx, user, input);
  async function* rows() {
    for await (const item of everyItem((paging) => list.page(paging, 'newest'))) {
      const assignees = item.assignments.map(({ memberName }) => memberName).filter(Boolean);
      yield { ...item, assignees: assignees.join(', ') };
    }
  }
  return csvFile('inbox.csv', COLUMNS, rows());
}

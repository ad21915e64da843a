import { sql } from 'kysely';
import { preparedRow } from '../../db/prepared.js';
import { csvFile, everyItem, headersFor } from '../../platform/csv-export.js';
import { preparedPage } from '../../platform/paging.js';
import { whereMatching } from '../../platform/search.js';
import { planComplaintSearch } from '../complaints/search.js';
import { readerOf, withoutBlocked } from '../blocks/blocks.js';
import { isUnclosed, itemsOf, shownIn, tasksBy, viewpointOf, viewsOf, withWaitingSince } from './items.js';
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

const CHOICES = ['status', 'tab', 'view'];

/** What the queries below are asked for. */
export async function selectionOf(q, user, { office, areaIds }, input, now) {
  const { status, category, assigneeId, tab, view } = input;
  const search = await planComplaintSearch(q, input.q);
  const viewpoint = viewpointOf(office, now);
  return { reader: readerOf(user), areaIds, viewpoint, status, category, assigneeId, search, tab, view };
}

/** Everything but the tab and the view, which are what the counts tell apart. */
export function filtered(q, { reader, areaIds, viewpoint, status, category, assigneeId, search }) {
  let query = withoutBlocked(shownIn(q, areaIds), reader, BLOCKABLE);
  if (status === 'unclosed') query = query.where(isUnclosed);
  else if (status !== 'any') query = query.where('complaints.status', '=', status);
  if (category) query = query.where('category', '=', category);
  if (assigneeId)
    query = query.where((eb) =>
      eb.exists(tasksBy(q, viewpoint.profileId).where('assigneeId', '=', assigneeId)),
    );
  return whereMatching(query, 'complaints.id', search);
}

export const countsOf = preparedRow((q, selection) => {
  const { tab, viewpoint } = selection;
  const countOf = ([name, holds]) => sql`count(*) filter (where ${holds})`.as(name);
  const inTab = ([name, holds]) => [name, tab ? sql`${TABS[tab]} and ${holds}` : holds];
  return filtered(q, selection).select(
    [...Object.entries(TABS), ...Object.entries(viewsOf(q, viewpoint)).map(inTab)].map(countOf),
  );
}, CHOICES);

const pageOfKeys = preparedPage(
  (q, selection) => {
    const chosen = [TABS[selection.tab], viewsOf(q, selection.viewpoint)[selection.view]]
      .filter(Boolean)
      .reduce((rest, holds) => rest.where(holds), filtered(q, selection));
    const keys = withWaitingSince(chosen.select(['complaints.id', 'supportCount', 'complaints.createdAt']));
    return q.selectFrom(keys.as('keys')).select(SORTS[selection.sort].by);
  },
  [...CHOICES, 'sort'],
);

async function openList({ db: { read: q, lists }, clock, wordQueue }, user, input) {
  const now = clock.now();
  const inbox = await openInbox(q, user, input);
  if (input.q) await wordQueue.catchUp();
  const selection = await selectionOf(q, user, inbox, input, now);
  const present = (rows) =>
    itemsOf(
      lists,
      inbox.office,
      rows.map(({ id }) => id),
      now,
    );
  return {
    header: inbox.header,
    counts: () => countsOf(lists, selection),
    page: (paging, sort) => pageOfKeys(lists, { sort, ...selection }, paging, SORTS[sort], present),
  };
}

export async function listInbox(ctx, user, input) {
  const list = await openList(ctx, user, input);
  const [page, counts] = await Promise.all([
    list.page(input, input.sort),
    input.cursor ? null : list.counts(),
  ]);
  return { counts, ...page, ...list.header };
}

const COLUMNS = [
  'id',
  'title',
  'constituencyName',
  'category',
  'status',
  'supportCount',
  'residentCount',
  'createdAt',
  'daysWaiting',
  'handled',
  'overdue',
  'assignees',
];

export async function exportInbox(ctx, user, input, req) {
  const list = await openList(ctx, user, input);
  async function* rows() {
    for await (const item of everyItem((paging) => list.page(paging, 'newest'))) {
      const assignees = item.assignments.map(({ memberName }) => memberName).filter(Boolean);
      yield { ...item, assignees: assignees.join(', ') };
    }
  }
  return csvFile('inbox.csv', headersFor(req, 'inbox:columns', COLUMNS), rows());
}

import { fold } from '@election-platform/contract/text';
import { CONTACT_STATUSES } from '@election-platform/contract/voters';
import { refuse } from '../../platform/refusal.js';
import { openList } from './access.js';
import { isFilled, votersOf, wasApproached } from './queries.js';

const MOST_GROUPS = 20_000;

const counted = (query) => query.select((eb) => eb.fn.countAll().as('count'));
// Block 9 comes before block 10.
const { compare } = new Intl.Collator('en', { numeric: true });

export async function countVoters({ db }, user, { contactStatus: wanted, ...input }) {
  const matching = counted(votersOf(db.aside, await openList(db.read, user, input.ownerId), input));
  // Most of a list is never approached, and is counted from an index as the remainder.
  const approached = await matching
    .select('contactStatus')
    .where(wasApproached)
    .groupBy('contactStatus')
    .execute();
  const { count: all } = await matching.executeTakeFirst();
  const counts = new Map(approached.map(({ contactStatus, count }) => [contactStatus, count]));
  counts.set(
    'not_contacted',
    Math.max(
      0,
      approached.reduce((rest, { count }) => rest - count, all),
    ),
  );
  return {
    total: wanted ? (counts.get(wanted) ?? 0) : all,
    statuses: CONTACT_STATUSES.map((contactStatus) => ({
      contactStatus,
      count: counts.get(contactStatus) ?? 0,
    })),
  };
}

export async function listVoterGroups({ db }, user, { ownerId, by, q, cursor, limit }) {
  const column = by === 'tag' ? 'tags' : by;
  const rows = await counted(votersOf(db.aside, await openList(db.read, user, ownerId)))
    .select(`${column} as value`)
    .where((eb) => isFilled(eb, column))
    .groupBy(column)
    .limit(MOST_GROUPS)
    .execute();
  const counts = new Map();
  for (const { value, count } of rows) {
    for (const name of by === 'tag' ? JSON.parse(value) : [value])
      counts.set(name, (counts.get(name) ?? 0) + count);
  }

  const wanted = fold(q ?? '');
  const names = [...counts.keys()].filter((name) => !wanted || fold(name).includes(wanted)).sort(compare);
  const start = /^\d{0,9}$/.test(cursor ?? '')
    ? Number(cursor ?? 0)
    : refuse('bad_cursor', { field: 'cursor' });
  return {
    items: names.slice(start, start + limit).map((name) => ({ name, count: counts.get(name) })),
    nextCursor: names.length > start + limit ? String(start + limit) : null,
  };
}

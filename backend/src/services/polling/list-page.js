import { refuse } from '../../platform/refusal.js';

/** One page of a list in memory. `rankOf` rises along it, and keeps an item's place while others come and go. */
export function pageOfList(list, { cursor, limit }, rankOf = (_item, index) => index) {
  if (cursor && !/^\d{1,9}$/.test(cursor)) refuse('bad_cursor', { field: 'cursor' });
  const start = list.findIndex((item, index) => rankOf(item, index) >= Number(cursor ?? 0));
  if (start < 0) return { items: [], nextCursor: null };
  const end = start + limit;
  return {
    items: list.slice(start, end),
    nextCursor: end < list.length ? String(rankOf(list[end], end)) : null,
  };
}

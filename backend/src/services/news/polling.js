import pLimit from 'p-limit';
import { MINUTE } from '@election-platform/contract/limits';
import { insertRows, newId } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';
import { FetchFailure, fetchPublic } from '../../platform/public-fetch.js';

const REFETCH_AFTER = 15 * MINUTE;
const KEPT_PER_SOURCE = 200;
const FEEDS_AT_ONCE = 4;

export async function keepArticles(tx, sourceId, items) {
  // An undated item counts from when it was first seen, and none may date itself to the top of the list.
  const rows = [...new Map(items.map((item) => [item.url, item])).values()]
    .map((item) => ({
      ...item,
      id: newId(),
      sourceId,
      publishedAt: Math.min(item.publishedAt ?? tx.now, tx.now),
    }))
    .sort((a, b) => b.publishedAt - a.publishedAt)
    .slice(0, KEPT_PER_SOURCE);
  await insertRows(tx, 'articles', rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict.columns(['sourceId', 'url']).doUpdateSet((eb) => ({ title: eb.ref('excluded.title') })),
    ),
  );
  const newest = tx
    .selectFrom('articles')
    .select('id')
    .where('sourceId', '=', sourceId)
    .orderBy('publishedAt', 'desc')
    .limit(KEPT_PER_SOURCE);
  await tx.deleteFrom('articles').where('sourceId', '=', sourceId).where('id', 'not in', newest).execute();
  invalidate(tx, 'news');
}

/** An `error` is a key under the `problems` of the news strings, followed by any HTTP status. */
async function fetchSource({ config }, { feedUrl, etag, lastModified }) {
  const headers = {
    'user-agent': 'election-platform',
    ...(etag && { 'if-none-match': etag }),
    ...(lastModified && { 'if-modified-since': lastModified }),
  };
  try {
    const response = await fetchPublic(feedUrl, { headers, allowed: config.feedAllowedAddresses });
    if (response.status === 304) return { error: null };
    if (response.status !== 200) return { error: `status ${response.status}` };
    const items = (await import('./feed.js')).readFeed(response);
    return {
      items,
      error: null,
      etag: response.headers.etag ?? null,
      lastModified: response.headers['last-modified'] ?? null,
    };
  } catch (error) {
    return { error: error instanceof FetchFailure ? error.message : 'unreadable' };
  }
}

async function pollSource(ctx, source) {
  const { items, ...outcome } = await fetchSource(ctx, source);
  await ctx.db.write(async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('newsSources')
      .set({ ...outcome, fetchedAt: tx.now })
      .where((eb) => eb.and({ id: source.id, feedUrl: source.feedUrl }))
      .executeTakeFirst();
    if (numUpdatedRows && items) await keepArticles(tx, source.id, items);
  });
}

export async function pollSources(ctx) {
  const due = await ctx.db.read
    .selectFrom('newsSources')
    .selectAll()
    .where('paused', '=', 0)
    .where((eb) => eb('fetchedAt', 'is', null).or('fetchedAt', '<=', ctx.clock.now() - REFETCH_AFTER))
    .execute();
  const inTurn = pLimit(FEEDS_AT_ONCE);
  await Promise.all(due.map((source) => inTurn(pollSource, ctx, source)));
}

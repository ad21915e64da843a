import { groupBy, isoTime } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';
import { found } from '../../platform/refusal.js';

const NEWEST_PER_SOURCE = 3;

const articles = (q) =>
  q
    .selectFrom('articles')
    .innerJoin('newsSources', 'newsSources.id', 'articles.sourceId')
    .selectAll('articles')
    .select('name as sourceName');
const viewOf = (row) => ({ ...row, publishedAt: isoTime(row.publishedAt) });

export async function getNews({ db }) {
  const oldestShown = (eb) =>
    eb
      .selectFrom('articles as own')
      .select('own.publishedAt')
      .whereRef('own.sourceId', '=', 'newsSources.id')
      .orderBy('own.publishedAt', 'desc')
      .limit(1)
      .offset(NEWEST_PER_SOURCE - 1);
  // A cross join makes SQLite start from the sources, and not read every article.
  const rows = await db.read
    .selectFrom('newsSources')
    .crossJoin('articles')
    .selectAll('articles')
    .select('name as sourceName')
    .whereRef('sourceId', '=', 'newsSources.id')
    .where('publishedAt', '>=', (eb) => eb.fn.coalesce(oldestShown(eb), eb.lit(Number.MIN_SAFE_INTEGER)))
    .orderBy('sortName')
    .orderBy('publishedAt', 'desc')
    .execute();
  return {
    sources: [...groupBy(rows, 'sourceId')].map(([id, own]) => ({
      id,
      name: own[0].sourceName,
      articles: own.slice(0, NEWEST_PER_SOURCE).map(viewOf),
    })),
  };
}

/** The newest article of each source, alphabetically, so that a busy source gets no more room than a quiet one. */
export function newsForHome(ctx, limit) {
  return ctx.cache.get(`news strip ${limit}`, { tag: 'news' }, async () =>
    (await getNews(ctx)).sources.slice(0, limit).map((source) => source.articles[0]),
  );
}

export function listArticles({ db }, _visitor, input) {
  const query = input.sourceId ? articles(db.read).where('sourceId', '=', input.sourceId) : articles(db.read);
  return pageOf(query, input, { by: ['publishedAt', 'articles.id'] }, (rows) => rows.map(viewOf));
}

export async function getArticle({ db }, _visitor, { articleId }) {
  return viewOf(found(await articles(db.read).where('articles.id', '=', articleId).executeTakeFirst()));
}

import * as z from 'zod';
import {
  done,
  formVersion,
  id,
  optional,
  pageInput,
  pageOf,
  replayId,
  text,
  time,
  webUrl,
} from './fields.js';

export const Article = z.object({
  id,
  sourceId: id,
  sourceName: z.string(),
  title: z.string(),
  url: z.string(),
  publishedAt: time,
});

const NewsSource = z.object({
  id,
  name: z.string(),
  feedUrl: z.string(),
  paused: z.boolean(),
  fetchedAt: time.nullable(),
  error: z.string().nullable(),
  articleCount: z.int(),
  version: z.string(),
});

const sourceFields = { name: text(1, 80), feedUrl: webUrl };
const forEveryone = { access: 'public', cache: 'news' };
const access = ['admin'];

export const calls = {
  getNews: {
    route: 'GET /news',
    summary: 'List the sources alphabetically, each with its three newest articles',
    ...forEveryone,
    output: z.object({ sources: z.array(z.object({ id, name: z.string(), articles: z.array(Article) })) }),
  },
  listArticles: {
    route: 'GET /news/articles',
    summary: 'List articles, newest first',
    ...forEveryone,
    input: z.object({ sourceId: optional(id), ...pageInput }),
    output: pageOf(Article),
  },
  getArticle: {
    route: 'GET /news/articles/:articleId',
    summary: 'Read the title and link of an article',
    ...forEveryone,
    output: Article,
  },
  listNewsSources: {
    route: 'GET /admin/news-sources',
    summary: 'List the sources with the outcome of their last fetch',
    access,
    input: z.object(pageInput),
    output: pageOf(NewsSource),
  },
  addNewsSource: {
    route: 'POST /admin/news-sources',
    summary: 'Add an RSS or Atom feed',
    access,
    input: z.object({ id: replayId, ...sourceFields }),
    output: NewsSource,
  },
  updateNewsSource: {
    route: 'PATCH /admin/news-sources/:sourceId',
    summary:
      'Rename, pause, resume or move a source. Moving drops its articles; unless paused, it is fetched at once',
    access,
    input: z.object({ ...sourceFields, paused: z.boolean(), version: formVersion }).partial(),
    output: NewsSource,
  },
  removeNewsSource: {
    route: 'DELETE /admin/news-sources/:sourceId',
    summary: 'Remove a source and its articles',
    access,
    output: done,
  },
};

export const errors = {
  feed_listed: 409,
};

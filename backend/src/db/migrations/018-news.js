import { flag, key, nullable, partOf, text, time } from '../schema.js';

export async function up({ table }) {
  await table(
    'newsSources',
    {
      id: key,
      name: text,
      sortName: text,
      feedUrl: text,
      paused: flag,
      etag: nullable(text),
      lastModified: nullable(text),
      fetchedAt: nullable(time),
      error: nullable(text),
    },
    { unique: [['feedUrl']] },
  );
  await table(
    'articles',
    { id: key, sourceId: partOf('newsSources'), title: text, url: text, publishedAt: time },
    {
      unique: [['sourceId', 'url']],
      indexes: [
        ['sourceId', 'publishedAt', 'id'],
        ['publishedAt', 'id'],
      ],
    },
  );
}

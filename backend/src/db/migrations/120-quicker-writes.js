import { sql } from 'kysely';
import { counter, nullable, text } from '../schema.js';

const FILTERS = ['status', 'category', 'hiddenAt'];

export async function up({ db, table, index, dropIndex }) {
  // A subject's terms, each after a space. `queueId` is set until they are also in `searchTerms`.
  await table('searchTexts', {
    subjectId: text,
    scope: text,
    subjectTime: counter,
    queueId: nullable(text),
    terms: text,
  });
  await sql`insert into "searchTexts" ("subjectId", scope, "subjectTime", terms)
    select "subjectId", scope, max("subjectTime"), string_agg(' ' || term, '') from "searchTerms"
    group by "subjectId", scope`.execute(db);
  await dropIndex('searchTerms', ['subjectId', 'scope', 'term']);
  await index('searchTexts', ['subjectId', 'scope'], { unique: true });
  await index('searchTexts', ['queueId'], { where: '"queueId" is not null' });

  // Few complaints trend, and no new one does.
  const trending = { complaints_by_trendCount: [], complaints_in_area_by_trendCount: ['areaId'] };
  for (const [name, start] of Object.entries(trending)) {
    const columns = [...start, 'trendCount', 'createdAt', 'id', ...FILTERS];
    await dropIndex('complaints', columns, { name });
    await index('complaints', columns, { name, where: '"trendCount" > 0' });
  }
}

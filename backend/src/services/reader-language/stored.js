import { LANGUAGES } from '@election-platform/contract/languages';
import { SCRIPTS } from '@election-platform/contract/translation-rules';
import { prepared } from '../../db/prepared.js';
import { chunksOf, insertRows } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';

/** The cache tag of whatever was put into a reader's language. */
export const TRANSLATED = 'translations';

async function valuesInUse(q, table, column, values) {
  const rows = await Promise.all(
    values.map((value) => q.selectFrom(table).select(column).where(column, '=', value).limit(1).execute()),
  );
  return rows.flat().map((row) => row[column]);
}

/** What there is to translate with, so that a reply costs no query in a language that has nothing. */
export const stockOf = ({ cache, db: { read: q } }) =>
  cache.get('translation stock', { tag: TRANSLATED }, async () => {
    const stated = q.selectFrom('elections').select(['id', 'language']).where('language', 'is not', null);
    return {
      languages: await valuesInUse(q, 'translations', 'language', Object.keys(LANGUAGES)),
      scripts: await valuesInUse(q, 'spellings', 'script', SCRIPTS),
      electionLanguages: new Map((await stated.execute()).map(({ id, language }) => [id, language])),
    };
  });

const translationRows = prepared((q, { language, ids }) =>
  q.selectFrom('translations').selectAll().where('language', '=', language).where('subjectId', 'in', ids),
);

export async function translationsOf(q, language, ids) {
  const rows = ids.length ? await translationRows(q, { language, ids }) : [];
  return new Map(rows.map((row) => [row.subjectId, row]));
}

const spellingRows = prepared((q, { script, names }) =>
  q
    .selectFrom('spellings')
    .select(['original', 'spelling'])
    .where('original', 'in', names)
    .where('script', '=', script),
);

export async function spellingsOf(q, script, originals) {
  const spellings = new Map();
  for (const names of chunksOf([...new Set(originals)]))
    for (const row of await spellingRows(q, { script, names })) spellings.set(row.original, row.spelling);
  return spellings;
}

/** A translation is compared with the original at each reading, so no way of editing can leave a stale one showing. */
export function stateOf(row, original) {
  if (!row) return 'missing';
  if (row.translatedFrom !== JSON.stringify(original)) return 'outdated';
  return row.byModel ? 'model' : 'current';
}

/** `subject` has the `subjectId` and `language`, and the `electionId` or `alertId` with which the translation goes. */
export async function storeTranslation(tx, subject, { original, wording, byModel = false }) {
  const content = {
    wording: JSON.stringify(wording),
    translatedFrom: JSON.stringify(original),
    byModel: Number(byModel),
  };
  await insertRows(tx, 'translations', [{ ...subject, ...content }], (insert) =>
    insert.onConflict((conflict) => conflict.columns(['language', 'subjectId']).doUpdateSet(content)),
  );
  invalidate(tx, TRANSLATED);
}

import { setImmediate as nextTurn } from 'node:timers/promises';
import { csvFile } from '../../platform/csv-export.js';
import { languageOf, translator } from '../../platform/words.js';
import { publishedDistricts } from '../districts/published.js';
import { constituenciesOf } from '../elections/queries.js';
import { electionRow } from '../elections/views.js';
import { publishedParts } from '../guides/guide.js';
import { spellingsOf } from '../reader-language/stored.js';

const namedIn = (q) => [
  q
    .selectFrom('results')
    .leftJoin('parties', 'parties.id', 'results.partyId')
    .leftJoin('profiles', 'profiles.id', 'results.candidateProfileId')
    .select(['results.name', 'profiles.name as profile', 'parties.name as party', 'shortName']),
  q.selectFrom('stations').select(['name', 'address', 'accessibility']).orderBy('sortName'),
  publishedDistricts(q).select('name'),
];

/** Every name in an election, once each: a list of its sources, then one for each constituency. */
export async function* namesOf(q, electionId) {
  const seen = new Set();
  const unseen = (names) => names.filter((name) => name && !seen.has(name) && seen.add(name));
  const sourced = [await electionRow(q, electionId), ...(await publishedParts(q, electionId))];
  yield unseen(sourced.map(({ sourceName }) => sourceName));
  const races = await constituenciesOf(q, electionId)
    .innerJoin('areas', 'areas.id', 'constituencies.areaId')
    .select(['constituencies.id', 'constituencies.name', 'areas.name as area', 'office'])
    .orderBy('constituencies.sortName')
    .execute();
  for (const { id, ...race } of races) {
    const rows = await Promise.all(
      namedIn(q).map((query) => query.where('constituencyId', '=', id).execute()),
    );
    yield unseen([race, ...rows.flat()].flatMap(Object.values));
    await nextTurn();
  }
}

export async function downloadNames({ db: { read: q } }, _admin, { electionId, script }, req) {
  await electionRow(q, electionId);
  async function* rows() {
    for await (const names of namesOf(q, electionId)) {
      const spellings = await spellingsOf(q, script, names);
      yield* names.map((name) => ({ name, spelling: spellings.get(name) }));
    }
  }
  const t = translator(languageOf(req));
  const columns = {
    name: t('translations:names.column.name'),
    spelling: t('translations:names.column.spelling'),
  };
  return csvFile(`names-${script}.csv`, columns, rows());
}

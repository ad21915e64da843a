import { chunksOf, groupBy } from '../../db/rows.js';
import { forgetWords } from '../../platform/search.js';
import { joinProfiles } from '../profiles/joining.js';
import { isSamePerson } from './figures.js';
import { unseatEarlierWinners } from './offices.js';
import { resultsOfSet } from './set-results.js';

/** Deletes those of these profiles that only an import made: no account, no words of their own and no ballot. */
export async function dropUnusedProfiles(tx, profileIds) {
  for (const ids of chunksOf(profileIds.filter(Boolean))) {
    const stands = tx.selectFrom('results').select('id').whereRef('candidateProfileId', '=', 'profiles.id');
    const dropped = await tx
      .deleteFrom('profiles')
      .where('id', 'in', ids)
      .where((eb) =>
        eb
          .and({ bio: '', experience: '[]' })
          .and('userId', 'is', null)
          .and(eb.not(eb.exists(stands))),
      )
      .returning('id')
      .execute();
    await forgetWords(
      tx,
      'profile',
      dropped.map(({ id }) => id),
    );
  }
}

/** Pairs of `[going, staying]` profiles that are one person. A claimed profile always stays. */
function duplicatesIn(results) {
  const coded = groupBy(
    results.filter((result) => result.candidateCode),
    'candidateCode',
  );
  const inArea = groupBy(results, 'areaId');
  const replacement = new Map();
  const kept = new Set();
  for (const result of results.filter(({ userId }) => !userId)) {
    const id = result.candidateProfileId;
    const same = [...(coded.get(result.candidateCode) ?? []), ...inArea.get(result.areaId)].filter(
      (other) => other.constituencyId !== result.constituencyId && isSamePerson(result, other),
    );
    const isTarget = (other) => other.candidateProfileId !== id && !replacement.has(other.candidateProfileId);
    const duplicate = same.find((other) => other.userId) ?? same.find(isTarget);
    if (!duplicate || kept.has(id) || replacement.has(id)) continue;
    replacement.set(id, duplicate.candidateProfileId);
    kept.add(duplicate.candidateProfileId);
  }
  return [...replacement];
}

/** Once two elections share areas, those who stood in both get one profile, and only the latest winners hold office. */
export async function joinPeople(tx, election) {
  const stood = await resultsOfSet(tx, election.setId).where('candidateProfileId', 'is not', null).execute();
  const duplicates = duplicatesIn(stood);
  for (const [going, staying] of duplicates) await joinProfiles(tx, going, staying);
  await dropUnusedProfiles(
    tx,
    duplicates.map(([going]) => going),
  );
  await unseatEarlierWinners(tx, election);
}

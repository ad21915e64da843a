import { fold } from '@election-platform/contract/text';
import { newId } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';
import { indexWords } from '../../platform/search.js';

/** Candidacies that carry powers: those of a verified profile that belongs to an account. */
export function representatives(q) {
  return q
    .selectFrom('candidacies')
    .innerJoin('profiles', 'profiles.id', 'candidacies.profileId')
    .select(['candidacies.areaId', 'holdsOffice', 'profileId', 'profiles.userId', 'profiles.name'])
    .where('verified', '=', 1)
    .where('profiles.userId', 'is not', null);
}

/** The id of a user's profile, made if they have none, and now verified. */
export async function verifiedProfileOf(tx, { id: userId, name }) {
  const fresh = { id: newId(), userId, name, sortName: fold(name), verified: 1, createdAt: tx.now };
  const { id } = await tx
    .insertInto('profiles')
    .values(fresh)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ verified: 1 }))
    .returning('id')
    .executeTakeFirst();
  if (id === fresh.id) await indexWords(tx, 'profile', [[id, name]]);
  invalidate(tx, 'people');
  return id;
}

export async function linkCandidacy(tx, { profileId, areaId, holdsOffice }) {
  const office = { holdsOffice: holdsOffice ? 1 : 0 };
  await tx
    .insertInto('candidacies')
    .values({ id: newId(), profileId, areaId, ...office, createdAt: tx.now })
    .onConflict((conflict) => conflict.columns(['profileId', 'areaId']).doUpdateSet(office))
    .execute();
  invalidate(tx, 'people');
}

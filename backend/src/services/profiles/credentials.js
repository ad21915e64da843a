import { fold } from '@election-platform/contract/text';
import { invalidate } from '../../platform/cache.js';
import { reindexWords } from '../../platform/search.js';

export const indexProfile = (tx, { id, name, orgName }) =>
  reindexWords(tx, 'profile', [[id, `${name} ${orgName ?? ''}`]]);

/** Keeps what an administrator vouched for on a profile, its badge and organisation, in step with the roles held. */
export async function followRoles(tx, userId) {
  const held = tx.selectFrom('userRoles').select('role').where('userId', '=', userId);
  const orgName = tx
    .selectFrom('roleRequests')
    .select('orgName')
    .where((eb) => eb.and({ userId, status: 'approved' }))
    .where('role', 'in', held.where('role', '!=', 'candidate'))
    .orderBy('createdAt', 'desc')
    .limit(1);
  const isCandidate = await held.where('role', '=', 'candidate').executeTakeFirst();
  const profile = await tx
    .updateTable('profiles')
    .set({ orgName, verified: isCandidate ? 1 : 0 })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (!profile) return;
  await indexProfile(tx, profile);
  invalidate(tx, 'people');
}

/** Gives a profile without a party the one that its owner typed. Typed words never make an official party. */
export async function adoptTypedParty(tx, profileId, typed) {
  const parties = await tx.selectFrom('parties').select(['id', 'name', 'shortName']).execute();
  const called = (field) => parties.filter((party) => fold(party[field] ?? '') === fold(typed));
  const [party] = [called('name'), called('shortName')].find(({ length }) => length === 1) ?? [];
  await tx
    .updateTable('profiles')
    .set(party ? { partyId: party.id, typedParty: null } : { typedParty: typed })
    .where('id', '=', profileId)
    .where('partyId', 'is', null)
    .execute();
}

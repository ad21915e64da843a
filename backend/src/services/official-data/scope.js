import { refuse } from '../../platform/refusal.js';

/**
 * The constituencies of an election that this user may edit: null for all of them, or else their ids. Refuses
 * an officer of other elections. The command line has no user.
 */
export async function scopeIn(q, user, electionId) {
  if (!user || user.roles.includes('admin')) return null;
  const grants = await q
    .selectFrom('officerGrants')
    .select('constituencyId')
    .where((eb) => eb.and({ userId: user.id, electionId }))
    .orderBy('id')
    .execute();
  if (!grants.length) refuse('not_allowed');
  const ids = grants.map(({ constituencyId }) => constituencyId);
  return ids.includes(null) ? null : ids;
}

/** An area's further races go with its first. */
export const isInScope = (scope, { id, firstRaceId }) => !scope || scope.includes(firstRaceId ?? id);

/** Refuses an officer who was given neither this constituency nor its election. */
export async function refuseOutsideScope(q, user, constituency) {
  if (!isInScope(await scopeIn(q, user, constituency.electionId), constituency)) refuse('not_allowed');
}

/** Refuses an officer who was not given the whole of this election. */
export async function refuseUnlessWholeElection(q, user, electionId) {
  if (await scopeIn(q, user, electionId)) refuse('not_allowed');
}

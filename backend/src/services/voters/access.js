import { refuse } from '../../platform/refusal.js';
import { mayUseRole } from '../accounts/roles.js';

export const namesOfKind = (scopes, wanted) =>
  scopes.filter(({ kind }) => kind === wanted).map(({ name }) => name);

/**
 * The list that `ownerId` asks for, or the first of the `ownerIds` that open to this user. `access` is owner, whole
 * or part. A part is the entries in any of the `blocks` or at any of the `stations`.
 */
export async function openList(q, user, ownerId) {
  const grants = await q
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .innerJoin('users', 'users.id', 'teams.ownerId')
    .leftJoin('voterScopes', 'voterScopes.memberId', 'teamMembers.id')
    .select(['teams.ownerId', 'voterScopes.kind', 'voterScopes.name'])
    .where('teamMembers.userId', '=', user.id)
    .where('usesVoterLists', '=', 1)
    .where(mayUseRole(['candidate']))
    .execute();
  const own = user.roles.includes('candidate') ? [user.id] : [];
  const ownerIds = [...new Set([...own, ...grants.map((grant) => grant.ownerId).sort()])];
  const list = { ownerId: ownerId ?? ownerIds[0], ownerIds };
  if (!ownerIds.includes(list.ownerId)) refuse('no_voter_list');
  if (list.ownerId === user.id) return { ...list, access: 'owner' };

  const scopes = grants.filter((grant) => grant.ownerId === list.ownerId);
  if (scopes.some(({ kind }) => !kind)) return { ...list, access: 'whole' };
  return {
    ...list,
    access: 'part',
    blocks: namesOfKind(scopes, 'block'),
    stations: namesOfKind(scopes, 'station'),
  };
}

export async function openOwnList(q, user, ownerId) {
  const list = await openList(q, user, ownerId);
  return list.access === 'owner' ? list : refuse('list_owner_only');
}

export function refuseOutsideScope({ access, blocks, stations }, { block, station }) {
  if (access === 'part' && !blocks.includes(block) && !stations.includes(station))
    refuse('outside_voter_scope');
}

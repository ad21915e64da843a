import { refuse } from '../../platform/refusal.js';
import { ownersWhoAllow } from '../teams/membership.js';

/** The owners whose lists this user may open, their own first, and the one that `ownerId` asks for. */
export async function openList(q, user, ownerId) {
  const own = user.roles.includes('candidate') ? [user.id] : [];
  const ownerIds = [...own, ...(await ownersWhoAllow(q, user.id, 'usesVoterLists'))];
  const chosen = ownerId ?? ownerIds[0];
  return ownerIds.includes(chosen) ? { ownerId: chosen, ownerIds } : refuse('no_voter_list');
}

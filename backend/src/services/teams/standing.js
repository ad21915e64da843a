import { lockRow } from '../../db/rows.js';
import { found, refuse } from '../../platform/refusal.js';

async function standingAt(q, team, userId) {
  const isOwner = team.ownerId === userId;
  const member = isOwner
    ? null
    : await q
        .selectFrom('teamMembers')
        .selectAll()
        .where('userId', '=', userId)
        .where('teamId', '=', team.id)
        .executeTakeFirst();
  if (!isOwner && !member) return undefined;
  const manages = isOwner || member.isManager === 1;
  return { team, member, isOwner, manages, branch: { teamId: team.id, path: manages ? '' : member.path } };
}

export const findTeam = (q, teamId) =>
  q.selectFrom('teams').selectAll().where('id', '=', teamId).executeTakeFirst();

/**
 * A user's place in a team, or undefined. `member` is their seat, null for the owner. `manages` holds for the
 * owner and managers. `branch` is the part of the tree that they may read, for `inBranch`.
 */
export async function standingIn(q, teamId, userId) {
  const team = await findTeam(q, teamId);
  return team && standingAt(q, team, userId);
}

/** The same, refusing an outsider. */
export async function requireStanding(q, teamId, user) {
  return (await standingAt(q, found(await findTeam(q, teamId)), user.id)) ?? refuse('not_in_team');
}

/** The same, and the tree cannot change until the commit. */
export async function lockStanding(tx, teamId, user) {
  return (await standingAt(tx, found(await lockRow(tx, 'teams', teamId)), user.id)) ?? refuse('not_in_team');
}

export const reaches = (standing, seat) => seat.path.startsWith(standing.branch.path);

export function findSeat(q, teamId, memberId) {
  return q
    .selectFrom('teamMembers')
    .selectAll()
    .where('id', '=', memberId)
    .where('teamId', '=', teamId)
    .executeTakeFirst();
}

/** A seat of the caller's branch. With `field`, the id came from that input and not from the path. */
export async function seatInReach(q, standing, memberId, field) {
  const seat = await findSeat(q, standing.team.id, memberId);
  if (!seat) refuse(field ? 'unknown_member' : 'not_found', { field });
  return reaches(standing, seat) ? seat : refuse('outside_branch', { field });
}

/** The ids of the team owners who gave this user `readsInbox` or `usesVoterLists`. */
export async function ownersWhoAllow(q, userId, permission) {
  const rows = await q
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .select('ownerId')
    .distinct()
    .where('userId', '=', userId)
    .where(permission, '=', 1)
    .execute();
  return rows.map((row) => row.ownerId);
}

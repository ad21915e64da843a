import { prepared, preparedRow } from '../../db/prepared.js';
import { findRow, holdRow, lockRow } from '../../db/rows.js';
import { found, refuse } from '../../platform/refusal.js';

const seatOfUser = preparedRow((q, seat) =>
  q
    .selectFrom('teamMembers')
    .selectAll()
    .where((eb) => eb.and(seat)),
);

async function membershipAt(q, team, userId) {
  const isOwner = team.ownerId === userId;
  const member = isOwner ? null : await seatOfUser(q, { userId, teamId: team.id });
  if (!isOwner && !member) return undefined;
  const manages = isOwner || member.isManager === 1;
  return { team, member, isOwner, manages, branch: { teamId: team.id, path: manages ? '' : member.path } };
}

export const findTeam = (q, teamId) => findRow(q, 'teams', teamId);

/**
 * A user's place in a team, or undefined. `member` is their seat, null for the owner. `manages` holds for the
 * owner and managers. `branch` is the part of the tree that they may read, for `inBranch`.
 */
export async function membershipIn(q, teamId, userId) {
  const team = await findTeam(q, teamId);
  return team && membershipAt(q, team, userId);
}

const membershipBy = (read) => async (q, teamId, user) =>
  (await membershipAt(q, found(await read(q, 'teams', teamId)), user.id)) ?? refuse('not_in_team');

/** The same, refusing an outsider. */
export const requireMembership = membershipBy(findRow);

/** The same for a write that only needs the tree to stay as it is. Many can run at once. */
export const holdMembership = membershipBy(holdRow);

/** The same, and nobody else can change the tree until the commit. */
export const lockMembership = membershipBy(lockRow);

export const reaches = (membership, seat) => seat.path.startsWith(membership.branch.path);

/** Anyone may leave, and a lead may take back a seat of their branch that nobody has filled. */
export const mayRemove = (membership, seat) =>
  membership.manages || !seat.userId || seat.id === membership.member.id;

export async function lockOwnTeam(tx, teamId, user) {
  const membership = await lockMembership(tx, teamId, user);
  return membership.isOwner ? membership : refuse('owner_only');
}

export function findSeat(q, teamId, memberId) {
  return q
    .selectFrom('teamMembers')
    .selectAll()
    .where('id', '=', memberId)
    .where('teamId', '=', teamId)
    .executeTakeFirst();
}

/** A seat of the caller's branch. With `field`, the id came from that input and not from the path. */
export async function seatInReach(q, membership, memberId, field) {
  const seat = await findSeat(q, membership.team.id, memberId);
  if (!seat) refuse(field ? 'unknown_member' : 'not_found', { field });
  return reaches(membership, seat) ? seat : refuse('outside_branch', { field });
}

const teamsAllowing = prepared(
  (q, { userId, permission }) =>
    q
      .selectFrom('teamMembers')
      .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
      .select('ownerId')
      .distinct()
      .where('userId', '=', userId)
      .where(permission, '=', 1),
  ['permission'],
);

/** The ids of the team owners who gave this user `readsInbox` or `usesVoterLists`. */
export async function ownersWhoAllow(q, userId, permission) {
  return (await teamsAllowing(q, { userId, permission })).map((row) => row.ownerId);
}

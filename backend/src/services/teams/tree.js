import { prepared } from '../../db/prepared.js';
import { inBranch, pathsAbove } from './paths.js';

const seatsAt = prepared((q, { teamId, paths }) =>
  q
    .selectFrom('teamMembers')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('path', 'in', paths)
    .orderBy('path', 'desc'),
);

/** The seats above this one, nearest first, pending ones included. */
export const seatsAbove = (q, seat) => seatsAboveAny(q, seat.teamId, [seat]);

export async function seatsAboveAny(q, teamId, seats) {
  const paths = [...new Set(seats.flatMap(({ path }) => pathsAbove(path)))];
  return paths.length ? seatsAt(q, { teamId, paths }) : [];
}

/** The owner in the shape of a link of a chain. */
export async function ownerOf(q, team) {
  const owner = await q
    .selectFrom('users')
    .select(['name', 'phone', 'email'])
    .where('id', '=', team.ownerId)
    .executeTakeFirst();
  return { memberId: null, userId: team.ownerId, ...owner };
}

/** The people above a seat who have joined, nearest first and ending in the owner, whose `memberId` is null. */
export async function chainAbove(q, team, seat) {
  const leads = (await seatsAbove(q, seat))
    .filter((lead) => lead.userId)
    .map(({ id, userId, name, phone, email }) => ({ memberId: id, userId, name, phone, email }));
  return [...leads, await ownerOf(q, team)];
}

/** A query for the `userId` of everyone who has joined in a branch, its head included. */
function branchUsers(q, branch) {
  return q.selectFrom('teamMembers').select('userId').where(inBranch(branch)).where('userId', 'is not', null);
}

export async function branchUserIds(q, branch) {
  return (await branchUsers(q, branch).execute()).map((row) => row.userId);
}

export const managersOf = prepared((q, teamId) =>
  q
    .selectFrom('teamMembers')
    .select(['id as memberId', 'userId'])
    .where('teamId', '=', teamId)
    .where('isManager', '=', 1),
);

import { sql } from 'kysely';
import { TEAM_LIMITS } from '@election-platform/contract/teams';
import { refuse } from '../../platform/refusal.js';
import { rerouteEmergencies } from '../reports/rerouting.js';
import { announceAbove, announceTo } from '../teams/announce.js';
import { outdateBranches } from '../teams/branch-tag.js';
import { findSeat } from '../teams/membership.js';
import { inBranch, leadPathOf, levelOf } from '../teams/paths.js';
import { branchUserIds, chainAbove } from '../teams/tree.js';
import { tellOfChange } from './notices.js';

/** Swaps the start of every path in a branch. Each keeps its own last step, so none can collide. */
export function rewritePaths(tx, branch, cutLength, start) {
  outdateBranches(tx, branch.teamId);
  return tx
    .updateTable('teamMembers')
    .set({ path: sql`cast(${start} as text) || substr(path, ${sql.lit(cutLength + 1)})` })
    .where(inBranch(branch))
    .execute();
}

async function placeBranch(tx, seat, lead) {
  const field = 'parentMemberId';
  if (lead?.path.startsWith(seat.path)) refuse('tree_cycle', { field });
  const [from, to] = [leadPathOf(seat.path), lead?.path ?? ''];
  const { longest } = await tx
    .selectFrom('teamMembers')
    .select(sql`max(length(path))`.as('longest'))
    .where(inBranch(seat))
    .executeTakeFirst();
  if (levelOf(longest - from.length + to.length) > TEAM_LIMITS.levels) refuse('team_too_deep', { field });

  await rewritePaths(tx, seat, from.length, to);
  await tx
    .updateTable('teamMembers')
    .set({ parentMemberId: lead?.id ?? null })
    .where('id', '=', seat.id)
    .execute();
}

/** Puts a seat of a locked team, with its branch, under `lead`, or at the top level for null. It refuses before it writes. */
export async function moveBranch(tx, team, seat, lead, actorId) {
  await placeBranch(tx, seat, lead);
  const moved = await findSeat(tx, team.id, seat.id);
  await announceAbove(tx, team, [seat, moved]);
  const userIds = await branchUserIds(tx, moved);
  if (!userIds.length) return;

  announceTo(tx, team, userIds);
  await tellOfChange(tx, team, seat, 'moved', actorId);
  const [[before], [after]] = [await chainAbove(tx, team, seat), await chainAbove(tx, team, moved)];
  if (before.userId !== after.userId) {
    await tellOfChange(tx, team, before, 'movedAway', actorId);
    await tellOfChange(tx, team, after, 'movedHere', actorId);
  }
  await rerouteEmergencies(tx, moved);
}

import { sql } from 'kysely';
import { TEAM_LIMITS } from '@election-platform/contract/teams';
import { refuse } from '../../platform/refusal.js';
import { inBranch, leadPathOf, levelOf } from './paths.js';

/** Swaps the start of every path in a branch. Each keeps its own last step, so none can collide. */
export function rewritePaths(tx, branch, cutLength, start) {
  return tx
    .updateTable('teamMembers')
    .set({ path: sql`cast(${start} as text) || substr(path, ${sql.lit(cutLength + 1)})` })
    .where(inBranch(branch))
    .execute();
}

/** Puts a seat of a locked team, with its branch, under `lead`, or at the top level for null. */
export async function moveBranch(tx, seat, lead) {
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

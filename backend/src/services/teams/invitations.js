import { TEAM_LIMITS } from '@election-platform/contract/teams';
import { refuse } from '../../platform/refusal.js';
import { endInvitation, joinLinksOf, replaceCodes, withLink } from './join-codes.js';
import { viewOfMember } from './member-view.js';
import { inBranch } from './paths.js';
import { lockStanding, seatInReach } from './standing.js';

async function lockPendingSeat(tx, user, { teamId, memberId }) {
  const seat = await seatInReach(tx, await lockStanding(tx, teamId, user), memberId);
  return seat.userId ? refuse('already_joined') : seat;
}

export function resendInvitation(ctx, user, input, req) {
  return ctx.db.write(async (tx) => {
    const [seat] = await replaceCodes(tx, [await lockPendingSeat(tx, user, input)]);
    return { ...viewOfMember(seat, tx.now), ...withLink(ctx, req, seat.joinCode) };
  });
}

export function revokeInvitation({ db }, user, input) {
  return db.write(async (tx) =>
    viewOfMember(await endInvitation(tx, await lockPendingSeat(tx, user, input), 'revoked'), tx.now),
  );
}

export async function renewInvitations(ctx, user, { teamId }, req) {
  const seats = await ctx.db.write(async (tx) => {
    const { branch } = await lockStanding(tx, teamId, user);
    const waiting = await tx
      .selectFrom('teamMembers')
      .selectAll()
      .where(inBranch(branch))
      .where('invitation', '=', 'open')
      .orderBy('invitedAt')
      .orderBy('path')
      .limit(TEAM_LIMITS.sheetRows)
      .execute();
    return replaceCodes(tx, waiting);
  });
  return joinLinksOf(ctx, req, seats);
}

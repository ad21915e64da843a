import { TEAM_LIMITS } from '@election-platform/contract/teams';
import { chunksOf } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { endInvitation, joinLinksOf, replaceCodes, withLink } from './join-codes.js';
import { viewOfMember } from './member-view.js';
import { inBranch } from './paths.js';
import { lockMembership, reaches, requireMembership, seatInReach } from './membership.js';

const SEATS_PER_STEP = 250;

async function lockPendingSeat(tx, user, { teamId, memberId }) {
  const seat = await seatInReach(tx, await lockMembership(tx, teamId, user), memberId);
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
  const { db } = ctx;
  const { branch } = await requireMembership(db.read, teamId, user);
  const oldest = await db.read
    .selectFrom('teamMembers')
    .select('id')
    .where(inBranch(branch))
    .where('invitation', '=', 'open')
    .orderBy('invitedAt')
    .orderBy('path')
    .limit(TEAM_LIMITS.sheetRows)
    .execute();
  const seats = [];
  for (const step of chunksOf(
    oldest.map(({ id }) => id),
    SEATS_PER_STEP,
  )) {
    const renewed = await db.write(async (tx) => {
      const membership = await lockMembership(tx, teamId, user);
      const some = await tx
        .selectFrom('teamMembers')
        .selectAll()
        .where('id', 'in', step)
        .orderBy('invitedAt')
        .orderBy('path')
        .execute();
      return replaceCodes(
        tx,
        some.filter((seat) => seat.invitation === 'open' && reaches(membership, seat)),
      );
    });
    seats.push(...renewed);
  }
  return joinLinksOf(ctx, req, seats);
}

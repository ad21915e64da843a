import { deleteSome, writeInSteps } from '../../db/steps.js';
import { refuse } from '../../platform/refusal.js';
import { forgetWords } from '../../platform/search.js';
import { notify } from '../notifications/notify.js';
import { handOverTasks } from '../tasks/hand-over.js';
import { announceSeat, announceTo } from './announce.js';
import { rewritePaths } from './moves.js';
import { leadPathOf } from './paths.js';
import { searchScope } from './seats.js';
import { lockMembership, seatInReach } from './membership.js';
import { branchUserIds, chainAbove } from './tree.js';

/** Takes a seat out of a locked team. Its members and tasks pass to its lead. */
export async function removeSeat(tx, team, seat) {
  await announceSeat(tx, team, seat);
  announceTo(tx, team, await branchUserIds(tx, seat));
  const [nearestLead] = await chainAbove(tx, team, seat);
  await handOverTasks(tx, seat, nearestLead);

  await tx
    .updateTable('teamMembers')
    .set({ parentMemberId: seat.parentMemberId })
    .where('parentMemberId', '=', seat.id)
    .execute();
  await tx.deleteFrom('teamMembers').where('id', '=', seat.id).execute();
  await rewritePaths(tx, seat, seat.path.length, leadPathOf(seat.path));
  await forgetWords(tx, searchScope(team.id), [seat.id]);
}

/** Anyone may leave, and a lead may take back a seat of their branch that nobody has filled. */
export const mayRemove = (membership, seat) =>
  membership.manages || !seat.userId || seat.id === membership.member.id;

export function removeMember({ db }, user, { teamId, memberId }) {
  const received = (recipients) => recipients.where('memberId', '=', memberId);
  return writeInSteps(db, async (tx) => {
    const membership = await lockMembership(tx, teamId, user);
    const seat = await seatInReach(tx, membership, memberId);
    if (user.suspended && seat.userId !== user.id) refuse('account_suspended');
    if (!mayRemove(membership, seat)) refuse('managers_only');
    // The head of a large branch has received too many reports to lose in one write.
    if (await deleteSome(tx, 'reportRecipients', received, { key: ['memberId', 'createdAt', 'reportId'] }))
      return true;
    await removeSeat(tx, membership.team, seat);
    if (seat.userId !== user.id) await notify(tx, [seat.userId], { kind: 'team.removed', subjectId: teamId });
    return false;
  });
}

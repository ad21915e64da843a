import { deleteSome, writeInSteps } from '../../db/steps.js';
import { refuse } from '../../platform/refusal.js';
import { forgetWords } from '../../platform/search.js';
import { notifyMany } from '../notifications/fan-out.js';
import { notify } from '../notifications/notify.js';
import { handOverVisits } from '../polling/visits.js';
import { reopenTakenBy } from '../reports/rerouting.js';
import { handOverTasks } from '../tasks/hand-over.js';
import { announceSeat, announceTo } from '../teams/announce.js';
import { leadPathOf } from '../teams/paths.js';
import { searchScope } from '../teams/seats.js';
import { lockMembership, mayRemove, seatInReach } from '../teams/membership.js';
import { branchUserIds, chainAbove } from '../teams/tree.js';
import { rewritePaths } from './moves.js';
import { teamNotice, tellOfChange } from './notices.js';

/** Takes a seat out of a locked team. Its members, tasks and work at stations pass to its lead. */
export async function removeSeat(tx, team, seat, actorId = seat.userId) {
  await announceSeat(tx, team, seat);
  announceTo(tx, team, await branchUserIds(tx, seat));
  const [nearestLead] = await chainAbove(tx, team, seat);
  await handOverTasks(tx, seat, nearestLead);
  await handOverVisits(tx, seat);

  const members = await tx
    .updateTable('teamMembers')
    .set({ parentMemberId: seat.parentMemberId })
    .where('parentMemberId', '=', seat.id)
    .returning('userId')
    .execute();
  await tx.deleteFrom('teamMembers').where('id', '=', seat.id).execute();
  await rewritePaths(tx, seat, seat.path.length, leadPathOf(seat.path));
  await forgetWords(tx, searchScope(team.id), [seat.id]);
  if (!seat.userId) return;

  await reopenTakenBy(tx, seat);
  await tellOfChange(tx, team, nearestLead, actorId === seat.userId ? 'left' : 'removed', actorId);
  const userIds = members.map(({ userId }) => userId).filter((userId) => userId && userId !== actorId);
  await notifyMany(tx, { userIds }, teamNotice(team, 'moved'));
}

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
    await removeSeat(tx, membership.team, seat, user.id);
    if (seat.userId !== user.id) await notify(tx, [seat.userId], { kind: 'team.removed', subjectId: teamId });
    return false;
  });
}

import { deleteSome } from '../../db/steps.js';
import { scheduleJob } from '../../platform/jobs.js';
import { forgetSomeOf } from '../../platform/search.js';
import { notifyMany } from '../notifications/fan-out.js';
import { searchScope as reportScope } from '../reports/readers.js';
import { deleteSomeReports } from '../reports/removal.js';
import { followLinkedTasks } from '../complaints/assignments.js';
import { announceTo } from '../teams/announce.js';
import { lockOwnTeam } from '../teams/membership.js';
import { searchScope } from '../teams/seats.js';
import { branchUserIds } from '../teams/tree.js';

/** Deletes some of a disbanded team's records, and in the end the team. Says whether there may be more. */
export async function clearSome(tx, teamId) {
  const ofTeam = (rows) => rows.where('teamId', '=', teamId);
  const isUnfinished =
    (await deleteSomeReports(tx, { teamId })) ||
    (await forgetSomeOf(tx, reportScope(teamId))) ||
    (await forgetSomeOf(tx, searchScope(teamId))) ||
    (await deleteSome(tx, 'tasks', ofTeam)) ||
    // Members go before their leads.
    (await deleteSome(tx, 'teamMembers', (seats) => ofTeam(seats).orderBy('path', 'desc'), { limit: 100 }));
  if (!isUnfinished) await tx.deleteFrom('teams').where('id', '=', teamId).execute();
  return isUnfinished;
}

export async function clearTeam(tx, { teamId }) {
  if (await clearSome(tx, teamId)) await scheduleJob(tx, 'clearTeam', { teamId });
}

/** Ends a locked team for everybody at once. What a large one holds is deleted in the minutes after. */
export async function disband(tx, team) {
  const userIds = await branchUserIds(tx, { teamId: team.id, path: '' });
  announceTo(tx, team, [team.ownerId, ...userIds]);
  await notifyMany(tx, { userIds }, { kind: 'team.removed', subjectId: team.id });
  const linked = tx
    .selectFrom('tasks')
    .selectAll()
    .where('teamId', '=', team.id)
    .where('complaintId', 'is not', null);
  await followLinkedTasks(tx, await linked.execute(), 'deleted');
  await tx.updateTable('teams').set({ ownerId: null }).where('id', '=', team.id).execute();
  await tx
    .updateTable('teamMembers')
    .set({ userId: null, invitation: 'revoked' })
    .where('teamId', '=', team.id)
    .execute();
  await clearTeam(tx, { teamId: team.id });
}

export function deleteTeam({ db }, user, { teamId }) {
  return db.write(async (tx) => disband(tx, (await lockOwnTeam(tx, teamId, user)).team));
}

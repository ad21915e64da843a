import { DAY } from '@election-platform/contract/limits';
import { newId } from '../rows.js';

const HANDLED_WITHIN = 3 * DAY;

/** Reopens recent emergencies whose taker has left the team, since nobody else can take them or hand them back. */
export async function up({ db }) {
  const now = Date.now();
  const taker = (table, teamId, userId) =>
    db
      .selectFrom(table)
      .select(`${table}.id`)
      .whereRef(`${table}.${teamId}`, '=', 'reports.teamId')
      .whereRef(userId, '=', 'reports.takenById');
  const stayers = [taker('teams', 'id', 'ownerId'), taker('teamMembers', 'teamId', 'userId')];
  const reports = await db
    .updateTable('reports')
    .set({ untakenSince: now, takenAt: null, takenById: null })
    .where('teamId', 'is not', null)
    .where('takenAt', '>', now - HANDLED_WITHIN)
    .where((eb) => eb.not(eb.or(stayers.map((query) => eb.exists(query)))))
    .returning('id')
    .execute();
  for (const { id: reportId } of reports) {
    const payload = JSON.stringify({ reportId });
    await db.insertInto('jobs').values({ id: newId(), name: 'repeatEmergency', payload, runAt: 0 }).execute();
  }
}

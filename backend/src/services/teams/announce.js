import { tellUsers } from '../../platform/live.js';
import { chainAbove, managersOf } from './tree.js';

/** Refreshes the team on the screens of those who can see this seat. */
export async function announceSeat(tx, team, seat) {
  const watchers = [seat, ...(await chainAbove(tx, team, seat)), ...(await managersOf(tx, team.id))];
  announceTo(
    tx,
    team,
    watchers.map((person) => person.userId),
  );
}

export function announceTo(tx, team, userIds) {
  tellUsers(tx, [...new Set(userIds)].filter(Boolean), { type: 'team.updated', subjectId: team.id });
}

import { tellUsers } from '../../platform/live.js';
import { managersOf, seatsAboveAny } from './tree.js';

/** Refreshes the team on the screens of the owner, the managers, and everyone above any of these seats. */
export async function announceAbove(tx, team, seats) {
  const leads = [...(await seatsAboveAny(tx, team.id, seats)), ...(await managersOf(tx, team.id))];
  announceTo(tx, team, [team.ownerId, ...leads.map((lead) => lead.userId)]);
}

/** Refreshes the team on the screens of those who can see this seat. */
export async function announceSeat(tx, team, seat) {
  announceTo(tx, team, [seat.userId]);
  await announceAbove(tx, team, [seat]);
}

export function announceTo(tx, team, userIds) {
  tellUsers(tx, [...new Set(userIds)].filter(Boolean), { type: 'team.updated', subjectId: team.id });
}

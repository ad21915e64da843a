import { isoTime, lockRow } from '../../db/rows.js';
import { removeSeat } from './removal.js';
import { holdsContact } from './seats.js';
import { findSeat } from './standing.js';
import { disband } from './teams.js';

const ownedBy = (q, user) => q.selectFrom('teams').where('ownerId', '=', user.id);

// Pending seats are left out: a contact proves nothing, so they would tell an impostor who invited its holder.
export async function exportData({ db }, user) {
  const owned = await ownedBy(db.read, user).select(['name', 'createdAt']).execute();
  const seats = await db.read
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .select(['teams.name as team', 'teamMembers.name', 'phone', 'email', 'areaName', 'joinedAt'])
    .where('userId', '=', user.id)
    .execute();
  return {
    teamsOwned: owned.map((team) => ({ ...team, createdAt: isoTime(team.createdAt) })),
    teamMemberships: seats.map((seat) => ({ ...seat, joinedAt: isoTime(seat.joinedAt) })),
  };
}

export async function erase(tx, user) {
  for (const { id } of await ownedBy(tx, user).select('id').execute())
    await disband(tx, await lockRow(tx, 'teams', id));

  const seats = await tx
    .selectFrom('teamMembers')
    .select(['id', 'teamId'])
    .where((eb) =>
      eb.or([eb('userId', '=', user.id), eb.and([eb('joinedAt', 'is', null), holdsContact(user)(eb)])]),
    )
    .execute();
  for (const { id, teamId } of seats) {
    const team = await lockRow(tx, 'teams', teamId);
    // Its path may have changed before the lock.
    const seat = await findSeat(tx, teamId, id);
    if (seat) await removeSeat(tx, team, seat);
  }
}

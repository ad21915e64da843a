import { isoTime, lockRow } from '../../db/rows.js';
import { writeInSteps } from '../../db/steps.js';
import { clearSome, disband } from './disbanding.js';
import { removeSeat } from './removal.js';
import { holdsContact } from '../teams/seats.js';
import { findSeat } from '../teams/membership.js';

const ownedBy = (q, user) => q.selectFrom('teams').where('ownerId', '=', user.id);

// Pending seats are left out: a contact proves nothing, so they would tell an impostor who invited its holder.
export async function exportData({ db }, user) {
  const owned = await ownedBy(db.read, user).select(['name', 'createdAt']).execute();
  const seats = await db.read
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .select([
      'teams.name as team',
      'teamMembers.name',
      'phone',
      'invitedPhone',
      'email',
      'areaName',
      'joinedAt',
    ])
    .where('userId', '=', user.id)
    .execute();
  return {
    teamsOwned: owned.map((team) => ({ ...team, createdAt: isoTime(team.createdAt) })),
    teamMemberships: seats.map((seat) => ({ ...seat, joinedAt: isoTime(seat.joinedAt) })),
  };
}

async function disbandOwn(tx, user) {
  const teams = await ownedBy(tx, user).select('id').execute();
  for (const { id } of teams) await disband(tx, await lockRow(tx, 'teams', id));
  return teams;
}

export async function eraseBulk(db, user) {
  for (const { id } of await db.write((tx) => disbandOwn(tx, user)))
    await writeInSteps(db, (tx) => clearSome(tx, id));
}

export async function erase(tx, user) {
  await disbandOwn(tx, user);

  const seats = await tx
    .selectFrom('teamMembers')
    .select(['id', 'teamId'])
    .where((eb) =>
      eb.or([
        eb('userId', '=', user.id),
        eb.and([
          eb('joinedAt', 'is', null),
          eb.or([holdsContact(user)(eb), eb('offeredToId', '=', user.id)]),
        ]),
      ]),
    )
    .execute();
  for (const { id, teamId } of seats) {
    const team = await lockRow(tx, 'teams', teamId);
    // Its path may have changed before the lock.
    const seat = await findSeat(tx, teamId, id);
    if (seat) await removeSeat(tx, team, seat);
  }
}

import { announceSeat, announceTo } from './announce.js';
import { findTeam } from './membership.js';
import { changeSeat } from './seats.js';
import { branchUserIds } from './tree.js';

/** Shows a person's new name or number, or that they no longer have one, in each of their teams. */
export async function followAccount(tx, userId, { name, phone }) {
  if (name === undefined && phone === undefined) return;
  const before = await tx
    .selectFrom('users')
    .select(['name', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirst();
  // A form sends its unchanged fields too, which must not undo the name that a lead gave the seat.
  const changed = Object.entries({ name, phone }).filter(
    ([field, value]) => value !== undefined && value !== before?.[field],
  );
  if (!changed.length) return;
  for (const seat of await tx.selectFrom('teamMembers').selectAll().where('userId', '=', userId).execute()) {
    const followed = await changeSeat(tx, seat, Object.fromEntries(changed));
    const team = await findTeam(tx, seat.teamId);
    await announceSeat(tx, team, followed);
    // Those below keep their lead's number on the phone, to dial without a signal.
    announceTo(tx, team, await branchUserIds(tx, seat));
  }
}

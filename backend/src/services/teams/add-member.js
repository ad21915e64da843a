import { readContact } from '../../platform/contacts.js';
import { once } from '../../platform/once.js';
import { refuse } from '../../platform/refusal.js';
import { announceSeat } from './announce.js';
import { firstCodes, withLink } from './join-codes.js';
import { viewOfMember } from './member-view.js';
import { holdsContact, insertSeats } from './seats.js';
import { lockStanding, reaches, seatInReach } from './standing.js';

/** The seat to add under, or null for the top level. */
export function leadFor(tx, standing, parentMemberId) {
  if (parentMemberId) return seatInReach(tx, standing, parentMemberId, 'parentMemberId');
  if (standing.manages) return null;
  return parentMemberId === null ? refuse('outside_branch', { field: 'parentMemberId' }) : standing.member;
}

// Only the caller's own branch counts, or a refusal would tell them who else is in the team.
async function refuseTwin(tx, standing, contact) {
  const seats = await tx.selectFrom('teamMembers').selectAll().where(holdsContact(contact)).execute();
  const twin = seats.find((seat) => seat.teamId === standing.team.id && reaches(standing, seat));
  if (twin)
    refuse('contact_in_team', { field: contact.phone && twin.phone === contact.phone ? 'phone' : 'email' });
}

export function addMember(ctx, user, input, req) {
  const { teamId, name, areaName } = input;
  const contact = readContact(ctx.config, input);
  return ctx.db.write(async (tx) => {
    const standing = await lockStanding(tx, teamId, user);
    const memberId = await once(tx, user, input.id, 'team.add', async (id) => {
      const lead = await leadFor(tx, standing, input.parentMemberId);
      await refuseTwin(tx, standing, contact);
      const [added] = await insertSeats(tx, standing.team, [{ id, name, areaName, ...contact, lead }]);
      await announceSeat(tx, standing.team, added);
      return id;
    });
    const [seat] = await firstCodes(tx, req, [await seatInReach(tx, standing, memberId)]);
    return { ...viewOfMember(seat, tx.now), ...withLink(ctx, req, seat.joinCode) };
  });
}

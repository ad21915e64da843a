import { readContact } from '../../platform/contacts.js';
import { once } from '../../platform/once.js';
import { refuse } from '../../platform/refusal.js';
import { announceSeat } from './announce.js';
import { firstCodes, withLink } from './join-codes.js';
import { viewOfMember } from './member-view.js';
import { holdsContact, insertSeats } from './seats.js';
import { lockMembership, reaches, seatInReach } from './membership.js';

/** The seat to add under, or null for the top level. */
export function leadFor(tx, membership, parentMemberId) {
  if (parentMemberId) return seatInReach(tx, membership, parentMemberId, 'parentMemberId');
  if (membership.manages) return null;
  return parentMemberId === null ? refuse('outside_branch', { field: 'parentMemberId' }) : membership.member;
}

// Only the caller's own branch counts, or a refusal would tell them who else is in the team.
export async function refuseTakenContact(tx, membership, contact, exceptId) {
  const seats = await tx.selectFrom('teamMembers').selectAll().where(holdsContact(contact)).execute();
  const sameContact = seats.find(
    (seat) => seat.teamId === membership.team.id && seat.id !== exceptId && reaches(membership, seat),
  );
  if (sameContact)
    refuse('contact_in_team', {
      field: contact.phone && sameContact.phone === contact.phone ? 'phone' : 'email',
    });
}

export function addMember(ctx, user, input, req) {
  const { teamId, name, areaName } = input;
  const contact = readContact(ctx.config, input);
  return ctx.db.write(async (tx) => {
    const membership = await lockMembership(tx, teamId, user);
    const memberId = await once(tx, user, input.id, 'team.add', async (id) => {
      const lead = await leadFor(tx, membership, input.parentMemberId);
      await refuseTakenContact(tx, membership, contact);
      const [added] = await insertSeats(tx, membership, [{ id, name, areaName, ...contact, lead }]);
      await announceSeat(tx, membership.team, added);
      return id;
    });
    const [seat] = await firstCodes(tx, req, [await seatInReach(tx, membership, memberId)]);
    return { ...viewOfMember(seat, tx.now), ...withLink(ctx, req, seat.joinCode) };
  });
}

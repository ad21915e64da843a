import { DAY } from '@election-platform/contract/limits';
import { findRow, lockRow } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { hashContact, holdersOf, isConfirmed, setContact } from '../accounts/contacts.js';
import { loadUser } from '../accounts/users.js';
import { notify } from '../notifications/notify.js';
import { CONTACT_REST } from './limits.js';

/** An administrator keeps even an unconfirmed contact, or a server could lose its last one. */
export const keepsContact = async (q, holder, channel) =>
  isConfirmed(holder, channel) || (await loadUser(q, holder.id)).roles.includes('admin');

async function refuseResting(tx, userId, channel, address) {
  const former = await findRow(tx, 'formerContacts', hashContact(channel, address));
  const wait = former && former.userId !== userId ? former.createdAt + CONTACT_REST - tx.now : 0;
  if (wait > 0) refuse('contact_resting', { values: { days: Math.ceil(wait / DAY) } });
}

/** Clears the way for someone who has proved a contact. `userId` is their account, if they have one yet. */
export async function freeContact(tx, userId, channel, address) {
  for (const { id } of await holdersOf(tx, channel, address)) await lockRow(tx, 'users', id);
  const holders = await holdersOf(tx, channel, address);
  const others = holders.filter(({ id }) => id !== userId);
  await refuseResting(tx, userId, channel, address);
  if (others.some((holder) => isConfirmed(holder, channel))) refuse('contact_confirmed_elsewhere');
  // Old accounts that share a mailbox all stay, though only one can confirm it.
  if (others.length < holders.length) return;

  for (const holder of others) {
    if (await keepsContact(tx, holder, channel)) refuse('contact_in_use');
    await setContact(tx, holder.id, channel, null);
    await notify(tx, [holder.id], { kind: 'contact.taken', subjectId: holder.id });
  }
}

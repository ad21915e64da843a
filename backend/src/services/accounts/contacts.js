import { mailboxOf } from '@election-platform/contract/accounts';
import { prepared } from '../../db/prepared.js';
import { hashToken } from '../../platform/secrets.js';
import { updateUser, userChanged } from './users.js';

export const CHANNELS = ['email', 'phone'];

/** The one contact that stands for `{ email, phone }`, as `[channel, address]`. */
export const firstContact = ({ email, phone }) => (email ? ['email', email] : ['phone', phone]);

/** The same for every alias of a mailbox. */
export const hashContact = (channel, address) =>
  hashToken(channel === 'email' ? mailboxOf(address) : address);

export const isConfirmed = (account, channel) => account[`${channel}ConfirmedAt`] !== null;

const spellingsOf = (channel, address) =>
  channel === 'email' ? { email: address, mailbox: mailboxOf(address) } : { phone: address };

export const byContact = (channel, address) => (eb) => eb.or(spellingsOf(channel, address));

const accountsWith = prepared((q, spellings) =>
  q
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.or(spellings)),
);

/** The accounts that a contact reaches, its exact spelling first. Only old accounts can share a mailbox. */
export async function holdersOf(q, channel, address) {
  const holders = await accountsWith(q, spellingsOf(channel, address));
  const isExact = (account) => account[channel] === address;
  return holders.sort((a, b) => isExact(b) - isExact(a) || a.createdAt - b.createdAt);
}

/** Which of these contacts another account holds, `email` or `phone`, if either. The unique indexes decide a race. */
export async function takenContact(q, userId, contacts) {
  for (const channel of CHANNELS.filter((name) => contacts[name])) {
    if ((await holdersOf(q, channel, contacts[channel])).some(({ id }) => id !== userId)) return channel;
  }
  return undefined;
}

/** Ends the codes that `match` picks, sent or still waiting. */
export const endCodes = (tx, match) =>
  tx
    .updateTable('contactCodes')
    .set({ state: 'ended', codeHash: null, recipient: null })
    .where((eb) => eb.and(match))
    .execute();

/** Gives an account an unconfirmed contact, or with null, none. */
export async function setContact(tx, userId, channel, address) {
  const mailbox = channel === 'email' && { mailbox: address && mailboxOf(address), aliasKey: '' };
  await updateUser(tx, userId, { [channel]: address, [`${channel}ConfirmedAt`]: null, ...mailbox });
  await endCodes(tx, { userId, channel });
  userChanged(tx, userId);
}

/** `setContact` by the owner's choice. A confirmed contact is remembered, so that it cannot confirm account after account. */
export async function replaceContact(tx, account, channel, address) {
  await setContact(tx, account.id, channel, address);
  if (!isConfirmed(account, channel)) return;
  const former = { userId: account.id, createdAt: tx.now };
  await tx
    .insertInto('formerContacts')
    .values({ id: hashContact(channel, account[channel]), ...former })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(former))
    .execute();
}

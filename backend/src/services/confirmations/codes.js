import { CODE_TRIES } from '@election-platform/contract/confirmations';
import { newId } from '../../db/rows.js';
import { endCodes, hashContact } from '../accounts/contacts.js';
import { refuseUnreachable, spendAllowances } from './limits.js';
import { hashOfCode, scheduleSending } from './sending.js';

/**
 * Has a code sent to a contact, in place of any earlier one. Without a `recipient` nothing is sent, but the request
 * counts all the same, so that the limits tell nobody who is registered.
 */
export async function requestCode(tx, config, { address, recipient = null, userId = null, ...request }) {
  const { channel, purpose } = request;
  const contactHash = hashContact(channel, address);
  const asker = purpose === 'confirm' ? { userId, purpose } : null;
  refuseUnreachable(config, channel, address);
  await spendAllowances(tx, config, { contactHash, asker, sends: Boolean(recipient) });
  await endCodes(tx, asker ? { ...asker, channel } : { contactHash, purpose });

  const code = { id: newId(), ...request, userId, contactHash, recipient, createdAt: tx.now };
  await tx
    .insertInto('contactCodes')
    .values({ ...code, state: recipient ? 'waiting' : 'ended' })
    .execute();
  if (recipient) await scheduleSending(tx, code);
}

/**
 * Uses one try of the live code that `match` picks. Gives `{ code }` when `digits` are right, and otherwise `{ problem }`.
 * It is a write of its own, since a refusal would roll the try back.
 */
export async function tryCode(db, match, digits) {
  const code = await db.write((tx) =>
    tx
      .updateTable('contactCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where((eb) => eb.and(match))
      .where('codeHash', 'is not', null)
      .where('tries', '<', CODE_TRIES)
      .where('expiresAt', '>', tx.now)
      .returningAll()
      .executeTakeFirst(),
  );
  if (!code) return { problem: 'code_ended' };
  return code.codeHash === hashOfCode(code, digits) ? { code } : { problem: 'code_mismatch' };
}

/** False if the code has ended since it was tried. */
export async function spendCode(tx, { id, codeHash }) {
  const [{ numUpdatedRows }] = await endCodes(tx, { id, codeHash });
  return numUpdatedRows > 0;
}

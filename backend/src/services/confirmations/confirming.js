import { CODE_TRIES } from '@election-platform/contract/confirmations';
import { lockRow } from '../../db/rows.js';
import { readContact } from '../../platform/contacts.js';
import { isReplay, once } from '../../platform/once.js';
import { found, refuse, refuseIf } from '../../platform/refusal.js';
import { replaceContact } from '../accounts/contacts.js';
import { confirmPassword } from '../accounts/passwords.js';
import { changedUser, getMe, updateUser } from '../accounts/users.js';
import { countWaitingSupports } from '../complaints/waiting-supports.js';
import { requestCode, spendCode, tryCode } from './codes.js';
import { freeContact } from './taking.js';

async function pendingOf(q, user, now) {
  const code = await q
    .selectFrom('contactCodes')
    .selectAll()
    .where((eb) => eb.and({ userId: user.id, purpose: 'confirm' }))
    .where('state', '!=', 'ended')
    .where('tries', '<', CODE_TRIES)
    .where((eb) => eb('state', '=', 'waiting').or('expiresAt', '>', now))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  if (!code) return { pending: null };
  const state = code.state === 'waiting' && code.problem ? 'delayed' : code.state;
  return { pending: { channel: code.channel, contact: code.recipient, state } };
}

export const getConfirmation = ({ db, clock }, user) => pendingOf(db.read, user, clock.now());

export async function sendConfirmation(ctx, user, { id, channel, password, ...contacts }) {
  const address =
    readContact(ctx.config, contacts)[channel] ?? user[channel] ?? refuse('required', { field: channel });
  // A confirmed contact resets the password, so whoever merely holds the phone must not add their own.
  if (address !== user[channel])
    await confirmPassword(ctx, user, password ?? refuse('required', { field: 'password' }));
  else if (user[`${channel}Confirmed`]) refuse('already_confirmed');

  const request = { purpose: 'confirm', channel, address, recipient: address, language: user.language };
  return ctx.db.write(async (tx) => {
    await once(tx, user, id, 'confirmation.send', () =>
      requestCode(tx, ctx.config, { ...request, userId: user.id }),
    );
    return pendingOf(tx, user, tx.now);
  });
}

async function confirmContact(tx, userId, code) {
  const { channel, recipient } = code;
  const account = found(await lockRow(tx, 'users', userId));
  if (!(await spendCode(tx, code))) refuse('code_ended', { field: 'code' });
  await freeContact(tx, userId, channel, recipient);
  if (account[channel] !== recipient) await replaceContact(tx, account, channel, recipient);
  await updateUser(tx, userId, { [`${channel}ConfirmedAt`]: tx.now });
  await countWaitingSupports(tx, userId);
}

export async function checkConfirmation(ctx, user, { id, channel, code: digits }) {
  if (await isReplay(ctx.db.read, user, id, 'confirmation.check')) return getMe(ctx, user);
  const { code, problem } = await tryCode(ctx.db, { userId: user.id, purpose: 'confirm', channel }, digits);
  return ctx.db.write(async (tx) => {
    await once(tx, user, id, 'confirmation.check', () => {
      refuseIf(problem, { field: 'code' });
      return confirmContact(tx, user.id, code);
    });
    return changedUser(tx, user.id);
  });
}

import { sentCode } from '@election-platform/contract/accounts';
import { lockRow } from '../../db/rows.js';
import { readContact } from '../../platform/contacts.js';
import { refuse } from '../../platform/refusal.js';
import { hashCode, hashPassword, hashToken, passwordMatches } from '../../platform/secrets.js';
import { firstContact, hashContact } from '../accounts/contacts.js';
import { setPassword } from '../accounts/passwords.js';
import { startSession } from '../accounts/sessions.js';
import { guessAt } from '../accounts/sign-in.js';
import { spendCode, tryCode } from './codes.js';

const refuseCode = () => refuse('wrong_code', { field: 'code' });

/** Ties a used code to the device that used it. */
const spentHashOf = ({ code, deviceKey }) =>
  deviceKey ? hashToken(`${sentCode.safeParse(code).data ?? hashCode(code)} ${deviceKey}`) : null;

/** An account that lost its only contact is found by its code alone. */
const findAccount = (q, holder, hashes) =>
  q
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where((eb) => eb.or(hashes))
    .where((eb) => eb('id', '=', holder?.id ?? '').or(eb('email', 'is', null).and('phone', 'is', null)))
    .executeTakeFirst();

// Each of these two checks a kind of code, and gives `spend(tx)`, which uses it up and gives its account's id.

async function checkSavedCode({ db }, holder, typed) {
  const hash = hashCode(typed);
  const { id } =
    (await findAccount(db.read, holder, { recoveryCodeHash: hash, resetCodeHash: hash })) ?? refuseCode();
  return async (tx) => {
    const { recoveryCodeHash, resetCodeHash, resetExpiresAt } = (await lockRow(tx, 'users', id)) ?? {};
    return recoveryCodeHash === hash || (resetCodeHash === hash && resetExpiresAt > tx.now)
      ? id
      : refuseCode();
  };
}

async function checkSentCode({ db, config }, input, digits) {
  const contactHash = hashContact(...firstContact(readContact(config, input)));
  const code = (await tryCode(db, { contactHash, purpose: 'reset' }, digits)).code ?? refuseCode();
  return async (tx) =>
    (await lockRow(tx, 'users', code.userId)) && (await spendCode(tx, code)) ? code.userId : refuseCode();
}

/** The account that this very request has reset already, when its reply was lost. */
async function alreadyReset({ db }, holder, input) {
  const spentCodeHash = spentHashOf(input);
  const account = spentCodeHash && (await findAccount(db.read, holder, { spentCodeHash }));
  return account && (await passwordMatches(account.passwordHash, input.password)) && account;
}

export function resetPassword(ctx, _visitor, input, { ip }) {
  return guessAt(ctx, 'code', input, ip, async (holder) => {
    const done = await alreadyReset(ctx, holder, input);
    if (done) return ctx.db.write((tx) => startSession(tx, done.id, input.deviceKey));

    const digits = sentCode.safeParse(input.code).data;
    const spend = await (digits
      ? checkSentCode(ctx, input, digits)
      : checkSavedCode(ctx, holder, input.code));
    const passwordHash = await hashPassword(input.password);
    return ctx.db.write(async (tx) => {
      const userId = await spend(tx);
      await setPassword(tx, userId, passwordHash, { spentCodeHash: spentHashOf(input) });
      return startSession(tx, userId, input.deviceKey);
    });
  });
}

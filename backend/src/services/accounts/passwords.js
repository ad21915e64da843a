import { isReplay, once } from '../../platform/once.js';
import { refuse } from '../../platform/refusal.js';
import { hashCode, hashPassword, newCode, passwordMatches } from '../../platform/secrets.js';
import { endCodes } from './contacts.js';
import { endSessions } from './sessions.js';
import { updateUser, userChanged } from './users.js';

/** Phones are shared, so being signed in is not enough for what could take over or end an account. */
export function confirmPassword({ db, rates }, user, password) {
  return rates.guessing(user.id, async () => {
    const account = await db.read
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .executeTakeFirst();
    if (!(await passwordMatches(account?.passwordHash, password)))
      refuse('wrong_password', { field: 'password' });
  });
}

/** Also ends every code, since whoever knew the old password could have got one, and every session but `except`. */
export async function setPassword(tx, userId, passwordHash, { except, spentCodeHash = null } = {}) {
  const noCodes = { recoveryCodeHash: null, resetCodeHash: null, resetExpiresAt: null };
  await updateUser(tx, userId, { passwordHash, spentCodeHash, ...noCodes });
  await endCodes(tx, { userId });
  await endSessions(tx, userId, { except });
}

export async function changePassword(ctx, user, { id, password, newPassword }) {
  // After a lost reply, the repeat's current password is no longer current.
  if (await isReplay(ctx.db.read, user, id, 'password.change')) return;
  await confirmPassword(ctx, user, password);
  const passwordHash = await hashPassword(newPassword);
  await ctx.db.write((tx) =>
    once(tx, user, id, 'password.change', () =>
      setPassword(tx, user.id, passwordHash, { except: user.sessionId }),
    ),
  );
}

export async function makeRecoveryCode(ctx, user, { password }) {
  await confirmPassword(ctx, user, password);
  const code = newCode(4);
  await ctx.db.write(async (tx) => {
    await updateUser(tx, user.id, { recoveryCodeHash: hashCode(code) });
    userChanged(tx, user.id);
  });
  return { code };
}

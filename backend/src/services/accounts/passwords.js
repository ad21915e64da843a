import { refuse } from '../../platform/refusal.js';
import { hashCode, hashPassword, newCode, passwordMatches } from '../../platform/secrets.js';
import { endSessions, startSession } from './sessions.js';
import { guessAt } from './sign-in.js';
import { updateUser, userChanged } from './users.js';

const NO_RESET_CODE = { resetCodeHash: null, resetExpiresAt: null };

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

export async function changePassword(ctx, user, { password, newPassword }) {
  await confirmPassword(ctx, user, password);
  const passwordHash = await hashPassword(newPassword);
  await ctx.db.write(async (tx) => {
    // Whoever knew the old password could have made a recovery code with it.
    await updateUser(tx, user.id, { passwordHash, recoveryCodeHash: null, ...NO_RESET_CODE });
    await endSessions(tx, user.id, { except: user.sessionId });
  });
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

export function resetPassword(ctx, _visitor, input, { ip }) {
  return guessAt(ctx, input, ip, async (account) => {
    const passwordHash = await hashPassword(input.password);
    const hash = hashCode(input.code);
    return ctx.db.write(async (tx) => {
      const reset = await tx
        .updateTable('users')
        .set({ passwordHash, recoveryCodeHash: null, ...NO_RESET_CODE })
        .where('id', '=', account?.id ?? '')
        .where((eb) =>
          eb('recoveryCodeHash', '=', hash).or(
            eb('resetCodeHash', '=', hash).and('resetExpiresAt', '>', tx.now),
          ),
        )
        .returning('id')
        .executeTakeFirst();
      if (!reset) refuse('wrong_code', { field: 'code' });
      await endSessions(tx, reset.id);
      return startSession(tx, reset.id, input.deviceKey);
    });
  });
}

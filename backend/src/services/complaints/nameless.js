import { refuse } from '../../platform/refusal.js';

/** The earliest suspension over something that this user posted without a name. It shows on no account. */
export const namelessSuspensionOf = (q, user) =>
  q
    .selectFrom('suspensions')
    .select(['reason', 'createdAt'])
    .where('userId', '=', user.id)
    .where('unsignedId', 'is not', null)
    .orderBy('createdAt')
    .executeTakeFirst();

/** Call before a user adds words or photos under this `hideName`. What they wrote before the suspension is exempt. */
export async function requireMayPost(tx, user, { hideName }, writtenAt = tx.now) {
  const suspension = hideName && (await namelessSuspensionOf(tx, user));
  if (suspension && suspension.createdAt <= writtenAt) refuse('nameless_posting_stopped');
}

import { refuse } from '../../platform/refusal.js';
import { hashToken, newToken } from '../../platform/secrets.js';
import { languageOf } from '../../platform/words.js';
import { createAccount } from './registration.js';

const anyAdmin = (q) =>
  q.selectFrom('userRoles').select('userId').where('role', '=', 'admin').limit(1).executeTakeFirst();

/** A link that makes the first administrator, or nothing once there is one. */
export async function setupLink({ db, config }) {
  if (await anyAdmin(db.read)) return undefined;
  const code = newToken();
  await db.write((tx) =>
    tx
      .insertInto('setupCodes')
      .values({ id: hashToken(code) })
      .execute(),
  );
  return `${config.publicUrl}/setup?code=${code}`;
}

export function setUpAdmin(ctx, _visitor, input, req) {
  return createAccount(ctx, { ...input, language: languageOf(req) }, ['admin'], async (tx) => {
    // Each start prints a link of its own, and using one spends them all.
    const spent = await tx.deleteFrom('setupCodes').returning('id').execute();
    if (!spent.some(({ id }) => id === hashToken(input.code)) || (await anyAdmin(tx))) refuse('setup_closed');
  });
}

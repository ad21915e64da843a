import { hashToken } from '../../platform/secrets.js';

// Hashed with the account, so that the table cannot tell which accounts share a phone.
const idOf = (userId, deviceKey) => hashToken(`${userId} ${deviceKey}`);

export async function rememberDevice(tx, userId, deviceKey) {
  const id = idOf(userId, deviceKey);
  await tx
    .insertInto('knownDevices')
    .values({ id, userId, usedAt: tx.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ usedAt: tx.now }))
    .execute();
  return id;
}

export async function isKnownDevice(q, userId, deviceKey) {
  const known = q.selectFrom('knownDevices').select('id').where('id', '=', idOf(userId, deviceKey));
  return Boolean(await known.executeTakeFirst());
}

import { skipExisting } from '../../db/rows.js';
import { hashToken } from '../../platform/secrets.js';

// Hashed with the account, so that the table cannot tell which accounts share a phone.
const idOf = (userId, deviceKey) => hashToken(`${userId} ${deviceKey}`);

export function rememberDevice(tx, userId, deviceKey) {
  return skipExisting(
    tx.insertInto('knownDevices').values({ id: idOf(userId, deviceKey), userId }),
  ).execute();
}

export async function isKnownDevice(q, userId, deviceKey) {
  const known = q.selectFrom('knownDevices').select('id').where('id', '=', idOf(userId, deviceKey));
  return Boolean(await known.executeTakeFirst());
}

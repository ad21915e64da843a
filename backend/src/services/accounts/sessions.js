import { HOUR } from '@election-platform/contract/limits';
import { hashToken, newToken } from '../../platform/secrets.js';
import { rememberDevice } from './known-devices.js';
import { loadUser, loadUserOfSession, userChanged, viewOfUser } from './users.js';

const KEEP = { tag: (user) => user.id, lifetime: HOUR };

export const bearerToken = (req) => /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

/** The user whom a token belongs to, with its `sessionId`, or undefined. */
export function userOfToken({ db, cache }, token) {
  return cache.get(`token ${token}`, KEEP, async () => {
    const sessionId = hashToken(token);
    const user = await loadUserOfSession(db.read, sessionId);
    return user && { ...user, sessionId };
  });
}

export async function startSession(tx, userId, deviceKey) {
  if (deviceKey) await rememberDevice(tx, userId, deviceKey);
  const token = newToken();
  await tx
    .insertInto('sessions')
    .values({ id: hashToken(token), userId, createdAt: tx.now })
    .execute();
  return { token, user: viewOfUser(await loadUser(tx, userId)) };
}

export async function endSessions(tx, userId, { except = '' } = {}) {
  await tx.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', except).execute();
  userChanged(tx, userId);
}

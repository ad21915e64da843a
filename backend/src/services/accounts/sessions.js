import { DAY, HOUR } from '@election-platform/contract/limits';
import { holdRow } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { hashToken, newToken } from '../../platform/secrets.js';
import { rememberDevice } from './known-devices.js';
import { loadSession, loadUser, userChanged, viewOfUser } from './users.js';

const KEEP = { tag: (user) => user.id, lifetime: HOUR };

/** How long a session may lie unused. Those who can change official figures get less. */
export const IDLE_LIMITS = { ordinary: 90 * DAY, official: 7 * DAY };
export const OFFICIAL_ROLES = ['admin', 'officer'];

export const bearerToken = (req) => /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

async function recordUse(tx, sessionId) {
  const usedAt = tx.now;
  const device = tx.selectFrom('sessions').select('knownDeviceId').where('id', '=', sessionId);
  await tx.updateTable('knownDevices').set({ usedAt }).where('id', '=', device).execute();
  await tx.updateTable('sessions').set({ usedAt }).where('id', '=', sessionId).execute();
}

async function openSession({ db, clock, log }, sessionId) {
  const { user, usedAt } = await loadSession(db.read, sessionId);
  if (!user) return undefined;
  const limit =
    IDLE_LIMITS[user.roles.some((role) => OFFICIAL_ROLES.includes(role)) ? 'official' : 'ordinary'];
  const idle = clock.now() - usedAt;
  if (idle >= limit) return undefined;
  // Seldom, and without waiting: reading must not cost a write each, nor fail on a full disk.
  if (idle > limit / 100)
    db.write((tx) => recordUse(tx, sessionId)).catch((err) =>
      log.warn({ err }, "Could not record a session's use"),
    );
  return { sessionId, ...user };
}

/** The user whom a token belongs to, with its `sessionId`, or undefined. */
export const userOfToken = (ctx, token) =>
  ctx.cache.get(`token ${token}`, KEEP, () => openSession(ctx, hashToken(token)));

export async function startSession(tx, userId, deviceKey) {
  // The account may have closed while its password was being checked.
  if ((await holdRow(tx, 'users', userId))?.closedAt !== null) refuse('wrong_sign_in');
  const knownDeviceId = deviceKey ? await rememberDevice(tx, userId, deviceKey) : null;
  const token = newToken();
  await tx
    .insertInto('sessions')
    .values({ id: hashToken(token), userId, knownDeviceId, usedAt: tx.now, createdAt: tx.now })
    .execute();
  return { token, user: viewOfUser(await loadUser(tx, userId)) };
}

export async function endSessions(tx, userId, { except = '' } = {}) {
  await tx.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', except).execute();
  userChanged(tx, userId);
}

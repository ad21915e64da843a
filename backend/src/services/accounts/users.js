import { prepared } from '../../db/prepared.js';
import { isoTime } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';
import { followAccount } from '../teams/follow-account.js';

const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]).filter(Boolean))];

const accounts = (q) =>
  q
    .selectFrom('users')
    .leftJoin('userRoles', 'userRoles.userId', 'users.id')
    .leftJoin('residences', 'residences.userId', 'users.id')
    .leftJoin('areas', 'areas.id', 'residences.areaId')
    .selectAll('users')
    .select(['role', 'areaId', 'isHome', 'areas.name as areaName', 'retired']);

const rowsOfUser = prepared((q, { userId }) => accounts(q).where('users.id', '=', userId));

const rowsOfSession = prepared((q, { sessionId }) =>
  accounts(q)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('sessions.usedAt')
    .where('sessions.id', '=', sessionId)
    .where('closedAt', 'is', null),
);

/** The `user` that every service receives: the account with its `roles`, home `areaId` and all `areaIds`. */
export const loadUser = async (q, userId) => userOfRows(await rowsOfUser(q, { userId }));

export async function loadSession(q, sessionId) {
  const rows = await rowsOfSession(q, { sessionId });
  return { user: userOfRows(rows), usedAt: rows[0]?.usedAt };
}

function userOfRows(rows) {
  if (!rows.length) return undefined;
  const { id, name, phone, email, birthYear, gender, themes, recoveryCodeHash, suspendedAt, createdAt } =
    rows[0];
  const { language, emailConfirmedAt, phoneConfirmedAt } = rows[0];
  const areaIds = distinct(rows, 'areaId').sort();
  const residences = areaIds.map((areaId) => rows.find((row) => row.areaId === areaId));
  const home = residences.find((row) => row.isHome);
  return {
    id,
    name,
    phone,
    email,
    birthYear,
    gender,
    createdAt,
    language,
    emailConfirmed: emailConfirmedAt !== null,
    phoneConfirmed: phoneConfirmedAt !== null,
    confirmed: emailConfirmedAt !== null || phoneConfirmedAt !== null,
    themes: JSON.parse(themes),
    suspended: suspendedAt !== null,
    roles: ['citizen', ...distinct(rows, 'role').sort()],
    areaId: home?.areaId ?? null,
    areaName: home?.areaName ?? null,
    areaIds,
    homeRedrawn: Boolean(home?.retired),
    otherAreas: residences
      .filter((row) => !row.isHome)
      .map((row) => ({ id: row.areaId, name: row.areaName, redrawn: Boolean(row.retired) })),
    hasRecoveryCode: recoveryCodeHash !== null,
  };
}

/** Call after changing anything that `loadUser` reads, or ending a session. */
export function userChanged(tx, userId) {
  invalidate(tx, userId);
}

export function viewOfUser(user) {
  const { id, name, phone, email, roles, birthYear, gender, themes, hasRecoveryCode, suspended } = user;
  return {
    id,
    name,
    phone,
    email,
    roles,
    birthYear,
    gender,
    themes,
    hasRecoveryCode,
    suspended,
    language: user.language,
    emailConfirmed: user.emailConfirmed,
    phoneConfirmed: user.phoneConfirmed,
    confirmed: user.confirmed,
    constituencyId: user.areaId,
    constituencyName: user.areaName,
    constituencyRedrawn: user.homeRedrawn,
    otherConstituencies: user.otherAreas,
    createdAt: isoTime(user.createdAt),
  };
}

export async function changedUser(tx, userId) {
  userChanged(tx, userId);
  return viewOfUser(await loadUser(tx, userId));
}

export async function updateUser(tx, userId, changes) {
  await followAccount(tx, userId, changes);
  await tx.updateTable('users').set(changes).where('id', '=', userId).execute();
}

// Read afresh, because a redraw changes many people at once and tells none of their cached sessions.
export const getMe = async ({ db }, user) => viewOfUser(await loadUser(db.read, user.id));

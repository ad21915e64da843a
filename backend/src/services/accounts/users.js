import { prepared } from '../../db/prepared.js';
import { isoTime } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';

const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]).filter(Boolean))];

const accountRows = prepared((q, { userId, sessionId }) =>
  q
    .selectFrom('users')
    .leftJoin('userRoles', 'userRoles.userId', 'users.id')
    .leftJoin('residences', 'residences.userId', 'users.id')
    .leftJoin('areas', 'areas.id', 'residences.areaId')
    .selectAll('users')
    .select(['role', 'areaId', 'isHome', 'areas.name as areaName', 'retired'])
    .where('users.id', '=', userId ?? q.selectFrom('sessions').select('userId').where('id', '=', sessionId)),
);

/** The `user` that every service receives: the account with its `roles`, home `areaId` and all `areaIds`. */
export const loadUser = async (q, userId) => userOfRows(await accountRows(q, { userId }));

export const loadUserOfSession = async (q, sessionId) => userOfRows(await accountRows(q, { sessionId }));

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

/** `user.confirmed`, for a query that joins `users`. */
export const hasConfirmedContact = (eb) =>
  eb.or([eb('users.emailConfirmedAt', 'is not', null), eb('users.phoneConfirmedAt', 'is not', null)]);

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

export const updateUser = (tx, userId, changes) =>
  tx.updateTable('users').set(changes).where('id', '=', userId).execute();

export const byContact =
  ({ email, phone }) =>
  (eb) =>
    email ? eb('email', '=', email) : eb('phone', '=', phone);

/** Which of these contacts another account holds, `email` or `phone`, if either. */
export async function takenContact(q, userId, contacts) {
  for (const field of ['email', 'phone'].filter((name) => contacts[name])) {
    const holder = await q
      .selectFrom('users')
      .select('id')
      .where(field, '=', contacts[field])
      .executeTakeFirst();
    if (holder && holder.id !== userId) return field;
  }
  return undefined;
}

// Read afresh, because a redraw changes many people at once and tells none of their cached sessions.
export const getMe = async ({ db }, user) => viewOfUser(await loadUser(db.read, user.id));

import { isoTime } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';

const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]).filter(Boolean))];

/** The `user` that every service receives: the account with its `roles`, home `areaId` and all `areaIds`. */
export async function loadUser(q, userId) {
  const rows = await q
    .selectFrom('users')
    .leftJoin('userRoles', 'userRoles.userId', 'users.id')
    .leftJoin('residences', 'residences.userId', 'users.id')
    .leftJoin('areas', 'areas.id', 'residences.areaId')
    .selectAll('users')
    .select(['role', 'areaId', 'isHome', 'areas.name as areaName'])
    .where('users.id', '=', userId)
    .execute();
  if (!rows.length) return undefined;
  const { id, name, phone, email, birthYear, gender, themes, suspendedAt, createdAt } = rows[0];
  const home = rows.find((row) => row.isHome);
  return {
    id,
    name,
    phone,
    email,
    birthYear,
    gender,
    createdAt,
    themes: JSON.parse(themes),
    suspended: suspendedAt !== null,
    roles: ['citizen', ...distinct(rows, 'role')],
    areaId: home?.areaId ?? null,
    areaName: home?.areaName ?? null,
    areaIds: distinct(rows, 'areaId'),
  };
}

/** Call after changing anything that `loadUser` reads, or ending a session. */
export function userChanged(tx, userId) {
  invalidate(tx, userId);
}

export function viewOfUser(user) {
  const { id, name, phone, email, roles, birthYear, gender, suspended } = user;
  return {
    id,
    name,
    phone,
    email,
    roles,
    birthYear,
    gender,
    suspended,
    constituencyId: user.areaId,
    constituencyName: user.areaName,
    createdAt: isoTime(user.createdAt),
  };
}

export const getMe = (_ctx, user) => viewOfUser(user);

import { insertRows, skipExisting } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { userChanged } from './users.js';

export async function grantRoles(tx, userId, roles) {
  await insertRows(
    tx,
    'userRoles',
    roles.map((role) => ({ userId, role })),
    skipExisting,
  );
  if (roles.length) userChanged(tx, userId);
}

/** Locks every administrator's row, so that two cannot remove each other at once. */
async function refuseLastAdmin(tx, userId) {
  const admins = await tx
    .updateTable('userRoles')
    .set({ role: 'admin' })
    .where('role', '=', 'admin')
    .returning('userId')
    .execute();
  if (admins.length === 1 && admins[0].userId === userId) refuse('last_admin');
}

export async function removeRole(tx, userId, role) {
  if (role === 'admin') await refuseLastAdmin(tx, userId);
  await tx.deleteFrom('userRoles').where('userId', '=', userId).where('role', '=', role).execute();
  userChanged(tx, userId);
}

/** A condition on a query that joins `users`: the person holds one of these roles, and is not suspended. */
export const mayUseRole = (roles) => (eb) => {
  const held = eb.selectFrom('userRoles').select('role').whereRef('userRoles.userId', '=', 'users.id');
  return eb.and([eb('users.suspendedAt', 'is', null), eb.exists(held.where('role', 'in', roles))]);
};

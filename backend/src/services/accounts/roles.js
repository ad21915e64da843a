import { insertRows, skipExisting } from '../../db/rows.js';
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

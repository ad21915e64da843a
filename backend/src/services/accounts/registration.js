import { newId, skipExisting } from '../../db/rows.js';
import { readContact } from '../../platform/contacts.js';
import { refuse } from '../../platform/refusal.js';
import { hashPassword } from '../../platform/secrets.js';
import { currentArea } from '../areas/areas.js';
import { grantRoles } from './roles.js';
import { startSession } from './sessions.js';

export async function insertUser(tx, { constituencyId, roles = [], ...account }) {
  const userId = newId();
  const added = await skipExisting(
    tx.insertInto('users').values({ ...account, id: userId, createdAt: tx.now }),
  )
    .returning('id')
    .executeTakeFirst();
  if (!added) refuse('contact_taken', { field: account.email ? 'email' : 'phone' });
  if (constituencyId) {
    const area = await currentArea(tx, constituencyId);
    await tx.insertInto('residences').values({ userId, areaId: area.id, isHome: 1 }).execute();
  }
  await grantRoles(tx, userId, roles);
  return userId;
}

export async function createAccount({ db, config }, input, roles) {
  const { name, constituencyId } = input;
  const account = { name, constituencyId, roles, ...readContact(config, input) };
  const passwordHash = await hashPassword(input.password);
  return db.write(async (tx) => startSession(tx, await insertUser(tx, { ...account, passwordHash })));
}

export const register = (ctx, _visitor, input) => createAccount(ctx, input);

import { looseReference, nullable, text } from '../schema.js';

export async function up({ db, addColumns, index }) {
  // `phone` follows the member's account, and `invitedPhone` stays the number by which a sheet knows them.
  await addColumns('teamMembers', { invitedPhone: nullable(text), offeredToId: looseReference('users') });
  for (const column of ['invitedPhone', 'offeredToId'])
    await index('teamMembers', [column], { where: `"${column}" is not null` });

  const ownPhone = (eb) =>
    eb.selectFrom('users').select('users.phone').whereRef('users.id', '=', 'teamMembers.userId');
  await db
    .updateTable('teamMembers')
    .set((eb) => ({ invitedPhone: eb.ref('phone'), phone: eb.fn.coalesce(ownPhone(eb), 'phone') }))
    .execute();
}

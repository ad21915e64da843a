import { sql } from 'kysely';
import { mailboxOf } from '@election-platform/contract/accounts';
import { chunksOf } from '../rows.js';
import { counter, key, looseReference, nullable, partOf, text, time, withDefault } from '../schema.js';

async function fillMailboxes(db) {
  await sql`update users set mailbox = email`.execute(db);
  const aliases = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where((eb) =>
      eb.or(['%+%', '%.%@gmail.com', '%@googlemail.com'].map((like) => eb('email', 'like', like))),
    )
    .execute();
  for (const chunk of chunksOf(aliases, 100)) {
    const cases = chunk.map(({ id, email }) => sql`when ${id} then ${mailboxOf(email)}`);
    await sql`update users set mailbox = case id ${sql.join(cases, sql` `)} end
      where id in (${sql.join(chunk.map(({ id }) => id))})`.execute(db);
  }
  const shared = sql`from users where mailbox is not null group by mailbox having count(*) > 1`;
  await sql`update users set "aliasKey" = id where mailbox in (select mailbox ${shared})`.execute(db);
  await sql`update users set "aliasKey" = '' where id in (select min(id) ${shared})`.execute(db);
}

export async function up({ db, table, index, addColumns }) {
  await addColumns('users', {
    mailbox: nullable(text),
    // Empty, except on accounts that shared a mailbox with an older one before that was refused.
    aliasKey: withDefault(text, ''),
    emailConfirmedAt: nullable(time),
    phoneConfirmedAt: nullable(time),
    spentCodeHash: nullable(text),
    language: withDefault(text, 'en'),
    closedAt: nullable(time),
  });
  await fillMailboxes(db);
  await index('users', ['mailbox', 'aliasKey'], { unique: true });
  await index('users', ['mailbox'], { unique: true, where: '"emailConfirmedAt" is not null' });
  for (const column of ['recoveryCodeHash', 'resetCodeHash', 'spentCodeHash'])
    await index('users', [column], { where: `"${column}" is not null` });

  // Nothing says when the existing ones were last used, so their time starts now.
  const usedAt = withDefault(time, Date.now());
  await addColumns('sessions', { usedAt, knownDeviceId: nullable(text) });
  await addColumns('knownDevices', { usedAt });
  await index('sessions', ['usedAt']);
  await index('knownDevices', ['usedAt']);

  // A row outlasts its code and its account by a day, since the limits on sending count rows.
  await table(
    'contactCodes',
    {
      id: key,
      userId: looseReference('users'),
      purpose: text,
      channel: text,
      contactHash: text,
      recipient: nullable(text),
      language: text,
      state: text,
      problem: nullable(text),
      codeHash: nullable(text),
      tries: counter,
      expiresAt: nullable(time),
      createdAt: time,
    },
    {
      indexes: [
        ['contactHash', 'createdAt'],
        ['userId', 'createdAt'],
        ['channel', 'state', 'createdAt'],
        ['createdAt'],
      ],
    },
  );
  // An id is a day in UTC.
  await table('codeDays', { id: key, codes: counter });
  // Confirmed contacts that an account gave up, by their hash.
  await table(
    'formerContacts',
    { id: key, userId: partOf('users'), createdAt: time },
    { indexes: [['userId'], ['createdAt']] },
  );
}

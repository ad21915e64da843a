import { flag, integer, key, nullable, partOf, reference, text, time, withDefault } from '../schema.js';

export async function up({ table }) {
  await table(
    'users',
    {
      id: key,
      name: text,
      phone: nullable(text),
      email: nullable(text),
      passwordHash: text,
      recoveryCodeHash: nullable(text),
      resetCodeHash: nullable(text),
      resetExpiresAt: nullable(time),
      birthYear: nullable(integer),
      gender: nullable(text),
      themes: withDefault(text, '[]'),
      suspendedAt: nullable(time),
      createdAt: time,
    },
    { unique: [['phone'], ['email']] },
  );
  // Everyone is a citizen; only further roles have rows.
  await table(
    'userRoles',
    { userId: partOf('users'), role: text },
    { primaryKey: ['userId', 'role'], indexes: [['role', 'userId']] },
  );
  // A person's home, and the other areas that they belong to.
  await table(
    'residences',
    { userId: partOf('users'), areaId: reference('areas'), isHome: flag },
    { primaryKey: ['userId', 'areaId'], indexes: [['areaId', 'userId']] },
  );
  // The area that a person last had in each set. It outlasts leaving, so that leaving does not lift the wait.
  await table(
    'areaChoices',
    { userId: partOf('users'), setId: partOf('areaSets'), areaId: text, changedAt: nullable(time) },
    { primaryKey: ['userId', 'setId'], indexes: [['setId']] },
  );
  // An id is the hash of a code that a server without an administrator printed.
  await table('setupCodes', { id: key });
  // A session's id is the hash of its token.
  await table(
    'sessions',
    { id: text, userId: partOf('users'), createdAt: time },
    { primaryKey: ['id'], indexes: [['userId']] },
  );
}

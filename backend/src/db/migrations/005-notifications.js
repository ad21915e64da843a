import { key, nullable, partOf, text, time } from '../schema.js';

export async function up({ table }) {
  await table(
    'notifications',
    {
      id: key,
      userId: partOf('users'),
      kind: text,
      subjectId: text,
      detail: text,
      readAt: nullable(time),
      createdAt: time,
    },
    { indexes: [['userId', 'createdAt', 'id']] },
  );
}

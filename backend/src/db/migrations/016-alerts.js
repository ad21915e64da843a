import { flag, integer, key, nullable, partOf, text, time } from '../schema.js';

export async function up({ table }) {
  await table(
    'alerts',
    {
      id: key,
      senderId: partOf('users'),
      text,
      official: flag,
      targetKind: text,
      targetId: text,
      targetName: text,
      teamId: nullable(partOf('teams')),
      audienceSize: integer,
      sentAt: time,
    },
    { indexes: [['senderId', 'sentAt', 'id'], ['teamId']] },
  );
}

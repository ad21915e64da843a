import { counter, flag, key, nullable, partOf, text, time } from '../schema.js';

export async function up({ table, index }) {
  await table(
    'notifications',
    {
      id: key,
      userId: partOf('users'),
      kind: text,
      subjectId: text,
      detail: text,
      urgent: flag,
      readAt: nullable(time),
      createdAt: time,
    },
    { indexes: [['userId', 'createdAt', 'id'], ['createdAt']] },
  );
  await index('notifications', ['userId', 'subjectId'], { where: '"readAt" is null' });

  await table('mutedTopics', { userId: partOf('users'), topic: text }, { primaryKey: ['userId', 'topic'] });
  await table(
    'mutedSenders',
    { userId: partOf('users'), senderId: partOf('users') },
    { primaryKey: ['userId', 'senderId'], indexes: [['senderId']] },
  );

  // A device goes with its session, so signing out ends its pushes, queued ones included.
  await table(
    'devices',
    { id: key, sessionId: partOf('sessions'), userId: partOf('users'), token: text, createdAt: time },
    { unique: [['token'], ['sessionId']], indexes: [['userId']] },
  );
  await table(
    'pushes',
    {
      id: key,
      deviceId: partOf('devices'),
      lane: text,
      message: text,
      ticketId: nullable(text),
      attempts: counter,
      dueAt: time,
      expiresAt: time,
    },
    { indexes: [['lane', 'dueAt'], ['deviceId']] },
  );
  await table('pushLanes', { id: key, freeAt: time });
}

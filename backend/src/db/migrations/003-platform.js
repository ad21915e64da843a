import { counter, integer, key, looseReference, nullable, partOf, text, time } from '../schema.js';

export async function up({ table, index }) {
  await table(
    'jobs',
    { id: key, name: text, payload: text, uniqueKey: nullable(text), runAt: time, attempts: counter },
    { unique: [['uniqueKey']], indexes: [['name', 'runAt']] },
  );
  await table(
    'receipts',
    { userId: partOf('users'), id: text, kind: text, result: nullable(text) },
    { primaryKey: ['userId', 'id'] },
  );
  await table(
    'searchTerms',
    { scope: text, term: text, subjectTime: counter, subjectId: text },
    { primaryKey: ['scope', 'term', 'subjectTime', 'subjectId'], indexes: [['subjectId', 'scope', 'term']] },
  );
  await table(
    'media',
    {
      id: key,
      ownerId: looseReference('users'),
      purpose: text,
      fileKey: text,
      contentType: text,
      bytes: integer,
      subjectId: nullable(text),
      position: counter,
      hiddenAt: nullable(time),
      createdAt: time,
    },
    { indexes: [['subjectId', 'position'], ['ownerId']] },
  );
  await index('media', ['createdAt'], { where: '"subjectId" is null' });
  await table(
    'auditEntries',
    {
      id: key,
      actorId: looseReference('users'),
      action: text,
      subjectId: nullable(text),
      reason: nullable(text),
      createdAt: time,
    },
    { indexes: [['createdAt', 'id'], ['actorId'], ['subjectId']] },
  );
  // The columns that rate-limiter-flexible expects, in its order.
  await table('rateCounts', { key, points: counter, expire: nullable(time) });
}

import { counter, key, looseReference, nullable, partOf, text, time } from '../schema.js';

export async function up({ table }) {
  // `targetId` is the blocked author's id, or the complaint's when its author's name is hidden.
  await table(
    'blocks',
    {
      id: key,
      userId: partOf('users'),
      targetId: text,
      authorId: nullable(partOf('users')),
      createdAt: time,
    },
    { unique: [['userId', 'targetId']], indexes: [['authorId']] },
  );
  // A case takes the id of the complaint, response, photo or profile that it is about.
  await table(
    'moderationCases',
    {
      id: key,
      kind: text,
      pageId: text,
      authorId: looseReference('users'),
      status: text,
      reportCount: counter,
      reason: nullable(text),
      changedAt: time,
    },
    { indexes: [['status', 'changedAt', 'id'], ['authorId']] },
  );
  await table(
    'contentReports',
    {
      id: key,
      caseId: partOf('moderationCases'),
      reporterId: looseReference('users'),
      reason: text,
      note: nullable(text),
      createdAt: time,
    },
    { unique: [['reporterId', 'caseId']], indexes: [['caseId', 'createdAt']] },
  );
  // With `unsignedId`, the account was reached through that complaint, and is never named beside it.
  await table(
    'suspensions',
    {
      id: key,
      userId: partOf('users'),
      unsignedId: nullable(text),
      reason: text,
      voidedSupports: counter,
      createdAt: time,
    },
    { unique: [['userId']], indexes: [['createdAt', 'id']] },
  );
}

import { key, looseReference, nullable, partOf, text, time } from '../schema.js';

export async function up({ table, index }) {
  await table(
    'roleRequests',
    {
      id: key,
      userId: partOf('users'),
      role: text,
      orgName: text,
      areaId: looseReference('areas'),
      profileId: looseReference('profiles'),
      status: text,
      reason: nullable(text),
      reviewedBy: looseReference('users'),
      createdAt: time,
    },
    {
      indexes: [
        ['status', 'createdAt', 'id'],
        ['userId', 'createdAt', 'id'],
        ['areaId'],
        ['profileId'],
        ['reviewedBy'],
      ],
    },
  );
  await index('roleRequests', ['userId', 'role'], { unique: true, where: `"status" = 'pending'` });
}

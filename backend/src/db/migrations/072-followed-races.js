import { partOf, time } from '../schema.js';

export async function up({ table }) {
  await table(
    'raceFollows',
    { constituencyId: partOf('constituencies'), userId: partOf('users'), createdAt: time },
    { primaryKey: ['constituencyId', 'userId'], indexes: [['userId', 'createdAt']] },
  );
}

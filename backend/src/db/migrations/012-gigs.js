import { counter, integer, key, nullable, partOf, text, time } from '../schema.js';

export async function up({ table }) {
  await table(
    'gigs',
    {
      id: key,
      posterId: partOf('users'),
      area: text,
      task: text,
      fee: text,
      currency: text,
      slots: integer,
      acceptedCount: counter,
      status: text,
      hiddenAt: nullable(time),
      createdAt: time,
    },
    {
      indexes: [
        ['status', 'createdAt', 'id'],
        ['posterId', 'createdAt', 'id'],
      ],
    },
  );
  await table(
    'gigApplications',
    { gigId: partOf('gigs'), userId: partOf('users'), status: text, createdAt: time },
    { primaryKey: ['gigId', 'userId'], indexes: [['gigId', 'createdAt', 'userId'], ['userId']] },
  );
}

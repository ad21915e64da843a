import { counter, integer, key, looseReference, nullable, partOf, real, text, time } from '../schema.js';

const NEWEST = ['createdAt', 'id'];

export async function up({ table, index }) {
  // A report belongs to a team or to a gig. `createdAt` is when it arrived.
  await table(
    'reports',
    {
      id: key,
      teamId: nullable(partOf('teams')),
      gigId: nullable(partOf('gigs')),
      taskId: looseReference('tasks'),
      senderId: looseReference('users'),
      senderMemberId: looseReference('teamMembers'),
      areaName: text,
      type: text,
      text,
      lat: nullable(real),
      lng: nullable(real),
      commentCount: counter,
      escalatedAt: nullable(time),
      untakenSince: nullable(time),
      takenAt: nullable(time),
      takenById: looseReference('users'),
      writtenAt: time,
      createdAt: time,
    },
    {
      indexes: [
        ['teamId', ...NEWEST],
        ['teamId', 'type', ...NEWEST],
        ['senderMemberId', 'teamId', ...NEWEST],
        ['senderId'],
      ],
    },
  );
  const sparse = {
    gigId: ['gigId', ...NEWEST],
    taskId: ['taskId', 'teamId', ...NEWEST],
    takenById: ['takenById'],
    lat: ['teamId', ...NEWEST],
    escalatedAt: ['teamId', ...NEWEST],
    untakenSince: ['teamId', ...NEWEST],
  };
  for (const [column, columns] of Object.entries(sparse)) {
    await index('reports', columns, { name: `reports_with_${column}`, where: `"${column}" is not null` });
  }

  // The seats that may read a report, written when it arrives: the sender's at step 0, then each lead upwards.
  // They go with the seat, so leaving ends access, and joining again does not bring it back.
  await table(
    'reportRecipients',
    { memberId: partOf('teamMembers'), createdAt: time, reportId: partOf('reports'), step: integer },
    { primaryKey: ['memberId', 'createdAt', 'reportId'], indexes: [['reportId']] },
  );
  await table(
    'reportReads',
    { reportId: partOf('reports'), userId: partOf('users'), readAt: time },
    { primaryKey: ['reportId', 'userId'], indexes: [['userId']] },
  );
  // Reports up to `seenUpTo` carry no unread mark for this user.
  await table(
    'reportMarks',
    { userId: partOf('users'), teamId: partOf('teams'), seenUpTo: time },
    { primaryKey: ['userId', 'teamId'], indexes: [['teamId']] },
  );
  await table(
    'reportEvents',
    {
      id: key,
      reportId: partOf('reports'),
      kind: text,
      actorId: looseReference('users'),
      targetId: looseReference('users'),
      text: nullable(text),
      createdAt: time,
    },
    { indexes: [['reportId', ...NEWEST], ['actorId'], ['targetId']] },
  );
}

import { counter, flag, key, nullable, partOf, reference, text, time } from '../schema.js';

export async function up({ table }) {
  // A deleted team has no owner while its records are cleared away.
  await table(
    'teams',
    { id: key, ownerId: nullable(partOf('users')), name: text, seatsMade: counter, createdAt: time },
    { indexes: [['ownerId']] },
  );
  // A seat is pending until it has a `userId`. Its `path` is its lead's path plus one step, so a branch is a
  // range of the index and a chain is the path's prefixes.
  await table(
    'teamMembers',
    {
      id: key,
      teamId: partOf('teams'),
      userId: nullable(reference('users')),
      parentMemberId: nullable(reference('teamMembers')),
      path: text,
      name: text,
      sortName: text,
      phone: nullable(text),
      email: nullable(text),
      areaName: text,
      areaKey: text,
      isManager: flag,
      readsInbox: flag,
      usesVoterLists: flag,
      invitation: nullable(text),
      invitedAt: time,
      joinedAt: nullable(time),
      lastReportAt: nullable(time),
      createdAt: time,
    },
    {
      unique: [
        ['teamId', 'path'],
        ['userId', 'teamId'],
      ],
      indexes: [
        ['parentMemberId', 'teamId', 'sortName', 'id'],
        ['teamId', 'sortName', 'id'],
        ['teamId', 'areaKey'],
        ['teamId', 'isManager'],
        ['phone'],
        ['email'],
      ],
    },
  );
  // A code's id is its hash.
  await table('joinCodes', { id: key, memberId: partOf('teamMembers') }, { indexes: [['memberId']] });
}

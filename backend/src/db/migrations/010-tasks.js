import { flag, key, looseReference, nullable, partOf, text, time } from '../schema.js';

export async function up({ table, index }) {
  // A task without an assignee is with the team's owner.
  await table(
    'tasks',
    {
      id: key,
      teamId: partOf('teams'),
      assigneeId: looseReference('teamMembers'),
      assignerId: looseReference('users'),
      complaintId: nullable(text),
      title: text,
      instructions: text,
      area: text,
      areaKey: text,
      due: nullable(text),
      dueAt: time,
      remindAt: nullable(time),
      status: text,
      isDone: flag,
      blockedReason: nullable(text),
      inherited: flag,
      byFormerMember: flag,
      createdAt: time,
      updatedAt: time,
    },
    {
      indexes: [
        ['teamId', 'isDone', 'dueAt', 'id'],
        ['assigneeId', 'teamId', 'isDone', 'dueAt', 'id'],
        ['assignerId'],
        ['complaintId'],
      ],
    },
  );
  await index('tasks', ['remindAt'], { where: '"remindAt" is not null' });
  // A task's history and its comments.
  await table(
    'taskEvents',
    {
      id: key,
      taskId: partOf('tasks'),
      actorId: looseReference('users'),
      kind: text,
      text: nullable(text),
      memberId: looseReference('teamMembers'),
      createdAt: time,
    },
    { indexes: [['taskId', 'createdAt', 'id'], ['actorId'], ['memberId']] },
  );
}

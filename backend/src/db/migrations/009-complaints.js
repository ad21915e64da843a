import {
  counter,
  flag,
  integer,
  key,
  looseReference,
  nullable,
  partOf,
  real,
  reference,
  text,
  time,
} from '../schema.js';

const moderation = { hiddenAt: nullable(time), hiddenReason: nullable(text) };
const person = { complaintId: partOf('complaints'), userId: partOf('users') };
const oneEach = { primaryKey: ['complaintId', 'userId'], indexes: [['userId']] };

export async function up({ table, index }) {
  await table(
    'complaints',
    {
      id: key,
      authorId: looseReference('users'),
      hideName: flag,
      authorMuted: flag,
      areaId: reference('areas'),
      title: text,
      body: text,
      category: text,
      place: nullable(text),
      lat: nullable(real),
      lng: nullable(real),
      status: text,
      supportCount: counter,
      residentCount: counter,
      // Residents' supports in the last seven days.
      trendCount: counter,
      firstSupportAt: nullable(time),
      promotedAt: nullable(time),
      firstResponseAt: nullable(time),
      // The latest closing, which a reopening leaves on record. `closedBy` is null when the author closed it.
      closedAt: nullable(time),
      closedBy: nullable(text),
      reopenedAt: nullable(time),
      fixedCount: counter,
      notFixedCount: counter,
      duplicateOfId: looseReference('complaints'),
      ...moderation,
      createdAt: time,
    },
    { indexes: [['authorId', 'createdAt', 'id']] },
  );
  await index('complaints', ['duplicateOfId', 'id'], { where: '"duplicateOfId" is not null' });
  // The filters trail each sort, so that lists skip rows, and an inbox counts them, without reading them.
  const filters = ['status', 'category', 'hiddenAt', 'promotedAt', 'reopenedAt', 'firstResponseAt'];
  for (const sort of ['createdAt', 'supportCount', 'trendCount']) {
    const columns = [...new Set([sort, 'createdAt', 'id', ...filters])];
    await index('complaints', columns, { name: `complaints_by_${sort}` });
    await index('complaints', ['areaId', ...columns], { name: `complaints_in_area_by_${sort}` });
  }
  await index('complaints', ['areaId', 'createdAt', 'id', 'supportCount', ...filters], {
    name: 'petitions_in_area',
    where: '"promotedAt" is not null',
  });

  await table('supports', { ...person, isResident: flag, muted: flag, createdAt: time }, oneEach);
  // `day` counts days since 1970 in UTC. `trending` is 1 while the day is part of `trendCount`.
  await table(
    'supportDays',
    {
      complaintId: partOf('complaints'),
      day: integer,
      areaId: text,
      category: text,
      supportCount: counter,
      residentCount: counter,
      trending: flag,
    },
    { primaryKey: ['complaintId', 'day'], indexes: [['areaId', 'day']] },
  );
  await index('supportDays', ['day'], { where: 'trending = 1' });

  // What representatives and the author said and did. A representative's entry keeps the name as signed.
  await table(
    'responses',
    {
      id: key,
      complaintId: partOf('complaints'),
      action: text,
      text,
      authorId: looseReference('users'),
      profileId: looseReference('profiles'),
      signedName: nullable(text),
      holdsOffice: flag,
      assignedMemberId: nullable(text),
      assignedArea: nullable(text),
      taskId: nullable(text),
      taskStatus: nullable(text),
      ...moderation,
      createdAt: time,
    },
    { indexes: [['complaintId', 'createdAt', 'id'], ['authorId'], ['profileId', 'complaintId'], ['taskId']] },
  );
  await table('fixVotes', { ...person, isFixed: flag }, oneEach);
}

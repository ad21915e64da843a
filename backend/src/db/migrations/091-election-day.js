import { counter, flag, integer, key, looseReference, nullable, partOf, text, time } from '../schema.js';

// `writtenAt` is the time on the phone, and `createdAt` the time that the record arrived.
const SENT = { id: key, visitId: partOf('visits'), writtenAt: time, createdAt: time };

async function addPreparation({ table }) {
  // A team at one election. `sample` is JSON: its seed, size and time, and the stations that each constituency then had.
  await table(
    'deployments',
    {
      id: key,
      teamId: partOf('teams'),
      electionId: partOf('elections'),
      coversAll: flag,
      sample: nullable(text),
      createdAt: time,
    },
    { unique: [['teamId', 'electionId']], indexes: [['electionId']] },
  );
  const deploymentId = partOf('deployments');
  await table(
    'coveredPlaces',
    { deploymentId, constituencyId: partOf('constituencies') },
    { primaryKey: ['deploymentId', 'constituencyId'], indexes: [['constituencyId']] },
  );
  await table(
    'sampledStations',
    { deploymentId, stationId: text },
    { primaryKey: ['deploymentId', 'stationId'] },
  );
  await table(
    'postings',
    { deploymentId, stationId: text, memberId: partOf('teamMembers'), remindedAt: counter, createdAt: time },
    { primaryKey: ['deploymentId', 'stationId', 'memberId'], indexes: [['memberId', 'deploymentId']] },
  );
  // The real day, which has its deployment's id, or a rehearsal. One without a deployment is being cleared away.
  await table(
    'rounds',
    { id: key, deploymentId: looseReference('deployments'), isRehearsal: flag, createdAt: time },
    { unique: [['deploymentId', 'isRehearsal']] },
  );
}

async function addStationWork({ table }) {
  await table(
    'stationWork',
    {
      id: key,
      roundId: partOf('rounds'),
      stationId: text,
      constituencyId: text,
      state: text,
      countOutcome: nullable(text),
      hasProblem: flag,
      voters: nullable(integer),
      revision: counter,
      createdAt: time,
    },
    { unique: [['roundId', 'stationId']] },
  );
  // One person at one station. Once they leave the team, their work stays in the branch of `leadId`.
  await table(
    'visits',
    {
      id: key,
      workId: partOf('stationWork'),
      memberId: looseReference('teamMembers'),
      userId: looseReference('users'),
      leadId: looseReference('teamMembers'),
      arrivedAt: nullable(time),
      arrivalReceivedAt: nullable(time),
      metres: nullable(integer),
    },
    { indexes: [['workId'], ['memberId', 'workId'], ['userId'], ['leadId', 'memberId']] },
  );
  await table('turnoutReadings', { ...SENT, voters: integer }, { indexes: [['visitId']] });
}

async function addChecklists({ table }) {
  await table(
    'checklists',
    { id: key, teamId: partOf('teams'), edition: integer, isRemoved: flag, createdAt: time },
    { indexes: [['teamId']] },
  );
  await table(
    'checklistEditions',
    { checklistId: partOf('checklists'), edition: integer, stage: text, title: text, questions: text },
    { primaryKey: ['checklistId', 'edition'] },
  );
  await table(
    'checklistReplies',
    { ...SENT, checklistId: text, edition: integer, isLatest: flag, answers: text, problems: text },
    { indexes: [['visitId', 'checklistId']] },
  );
}

async function addCounts({ table }) {
  // The figures never change. `revision` orders a station's counts, and booth 0 is the whole station.
  await table(
    'counts',
    {
      ...SENT,
      authorId: looseReference('users'),
      isEntered: flag,
      constituencyId: text,
      booth: integer,
      version: integer,
      revision: integer,
      votes: text,
      spoiltBallots: nullable(integer),
      ballotsCast: nullable(integer),
      checks: text,
      photos: text,
      standing: text,
      isDisputed: flag,
      note: nullable(text),
    },
    { indexes: [['visitId'], ['authorId']] },
  );
  await table(
    'countDecisions',
    {
      id: key,
      countId: partOf('counts'),
      actorId: looseReference('users'),
      action: text,
      reason: nullable(text),
      createdAt: time,
    },
    { indexes: [['countId'], ['actorId']] },
  );
  // What a station's counts of one race come to, and the running sum of those by result's id.
  await table(
    'stationTallies',
    {
      workId: partOf('stationWork'),
      constituencyId: text,
      roundId: text,
      stationId: text,
      outcome: text,
      figures: nullable(text),
    },
    {
      unique: [
        ['workId', 'constituencyId'],
        ['roundId', 'stationId', 'constituencyId'],
      ],
    },
  );
  await table(
    'runningTotals',
    { roundId: partOf('rounds'), constituencyId: text, figure: text, total: integer },
    { primaryKey: ['roundId', 'constituencyId', 'figure'] },
  );
}

export async function up(schema) {
  for (const add of [addPreparation, addStationWork, addChecklists, addCounts]) await add(schema);
}

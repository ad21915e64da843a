import {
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
  withDefault,
} from '../schema.js';

export async function up({ table }) {
  await table('elections', {
    id: key,
    setId: reference('areaSets'),
    title: text,
    level: text,
    date: text,
    timeZone: text,
    // scheduled, postponed or cancelled
    schedule: withDefault(text, 'scheduled'),
    sourceName: nullable(text),
    sourceUrl: nullable(text),
    createdAt: time,
    updatedAt: time,
  });
  await table(
    'constituencies',
    {
      id: key,
      electionId: partOf('elections'),
      areaId: reference('areas'),
      code: text,
      name: text,
      sortName: text,
      registeredVoters: nullable(integer),
      ballotsCast: nullable(integer),
      spoiltBallots: nullable(integer),
      seats: nullable(integer),
      schedule: withDefault(text, 'scheduled'),
    },
    { unique: [['electionId', 'code']], indexes: [['electionId', 'sortName', 'id'], ['areaId']] },
  );
  // `geometry` is a GeoJSON Polygon or MultiPolygon.
  await table('boundaries', {
    constituencyId: { ...partOf('constituencies'), primary: true },
    geometry: text,
    west: real,
    south: real,
    east: real,
    north: real,
  });
  await table('parties', {
    id: key,
    name: text,
    sortName: text,
    shortName: nullable(text),
    colour: nullable(text),
    symbolUrl: nullable(text),
    bio: withDefault(text, ''),
  });
  await table(
    'profiles',
    {
      id: key,
      userId: looseReference('users'),
      partyId: looseReference('parties'),
      name: text,
      sortName: text,
      bio: withDefault(text, ''),
      photoUrl: nullable(text),
      experience: withDefault(text, '[]'),
      verified: flag,
      selfPublished: flag,
      hiddenAt: nullable(time),
      createdAt: time,
    },
    {
      unique: [['userId']],
      indexes: [
        ['sortName', 'id'],
        ['partyId', 'sortName', 'id'],
      ],
    },
  );
  await table(
    'candidacies',
    {
      id: key,
      profileId: partOf('profiles'),
      areaId: reference('areas'),
      holdsOffice: flag,
      createdAt: time,
    },
    { unique: [['profileId', 'areaId']], indexes: [['areaId']] },
  );
  // A row without votes is a name on the ballot.
  await table(
    'results',
    {
      id: key,
      constituencyId: partOf('constituencies'),
      candidateProfileId: looseReference('profiles'),
      partyId: looseReference('parties'),
      name: text,
      votes: nullable(integer),
      isWinner: flag,
    },
    { indexes: [['constituencyId'], ['candidateProfileId'], ['partyId']] },
  );
  // `previous` and `corrected` hold the figures as JSON.
  await table(
    'corrections',
    {
      id: key,
      constituencyId: partOf('constituencies'),
      reason: text,
      previous: text,
      corrected: text,
      createdAt: time,
    },
    { indexes: [['constituencyId']] },
  );
  await table(
    'stations',
    {
      id: key,
      electionId: partOf('elections'),
      constituencyId: partOf('constituencies'),
      code: nullable(text),
      name: text,
      sortName: text,
      address: nullable(text),
      lat: nullable(real),
      lng: nullable(real),
      booths: nullable(integer),
      opens: nullable(text),
      closes: nullable(text),
      accessibility: nullable(text),
    },
    { indexes: [['constituencyId', 'sortName', 'id'], ['electionId']] },
  );
}

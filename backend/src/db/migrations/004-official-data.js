import { sql } from 'kysely';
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
  withDefault,
} from '../schema.js';

const CONSTITUENCY = {
  id: key,
  electionId: partOf('elections'),
  areaId: reference('areas'),
  code: text,
  name: text,
  sortName: text,
  registeredVoters: nullable(integer),
  ballotsCast: nullable(integer),
  spoiltBallots: nullable(integer),
  statedSeats: nullable(integer),
  // The stated seats, else the number of winners, else 1.
  seats: nullable(integer),
  schedule: withDefault(text, 'scheduled'),
};
// `geometry` is a GeoJSON Polygon or MultiPolygon.
const BOUNDARY = {
  constituencyId: { ...partOf('constituencies'), primary: true },
  geometry: text,
  west: real,
  south: real,
  east: real,
  north: real,
};
// The imported names let a file find its party again after an administrator renames it.
const PARTY = {
  id: key,
  name: text,
  sortName: text,
  shortName: nullable(text),
  importedName: nullable(text),
  importedShortName: nullable(text),
};
const CANDIDACY = {
  id: key,
  profileId: partOf('profiles'),
  areaId: reference('areas'),
  holdsOffice: flag,
  createdAt: time,
};
// A row without votes is a name on the ballot.
const RESULT = {
  id: key,
  constituencyId: partOf('constituencies'),
  candidateProfileId: looseReference('profiles'),
  candidateCode: nullable(text),
  partyId: looseReference('parties'),
  name: text,
  votes: nullable(integer),
  isWinner: flag,
};
// `previous` and `corrected` hold the figures as JSON.
const CORRECTION = {
  id: key,
  constituencyId: partOf('constituencies'),
  reason: text,
  previous: text,
  corrected: text,
  createdAt: time,
};
const STATION = {
  id: text,
  electionId: partOf('elections'),
  constituencyId: text,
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
};

// An import fills a twin of each table in chunks, then moves the rows across in one write.
const STAGED = {
  stagedAreas: { id: key, setId: text, code: text, name: text, sortName: text },
  stagedConstituencies: { ...CONSTITUENCY, electionId: text, areaId: text },
  stagedBoundaries: { ...BOUNDARY, constituencyId: key },
  stagedParties: PARTY,
  stagedProfiles: { id: key, partyId: nullable(text), name: text, sortName: text, createdAt: time },
  stagedCandidacies: { ...CANDIDACY, profileId: text, areaId: text },
  stagedResults: {
    ...RESULT,
    constituencyId: text,
    candidateProfileId: nullable(text),
    partyId: nullable(text),
  },
  stagedCorrections: { ...CORRECTION, constituencyId: text },
};

async function addElections({ table }) {
  await table('operators', {
    id: key,
    name: text,
    isAuthority: flag,
    contact: nullable(text),
    url: nullable(text),
  });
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
  await table('constituencies', CONSTITUENCY, {
    unique: [['electionId', 'code']],
    indexes: [['electionId', 'sortName', 'id'], ['areaId']],
  });
  await table('boundaries', BOUNDARY);
  // An election's simplified map, and a digest of the boundaries that it was drawn from.
  await table('overviews', {
    electionId: { ...partOf('elections'), primary: true },
    digest: text,
    topology: text,
  });
}

async function addPeople({ table }) {
  await table('parties', {
    ...PARTY,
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
  await table('candidacies', CANDIDACY, { unique: [['profileId', 'areaId']], indexes: [['areaId']] });
  await table('results', RESULT, { indexes: [['constituencyId'], ['candidateProfileId'], ['partyId']] });
  await table('corrections', CORRECTION, { indexes: [['constituencyId']] });
}

async function addImports({ table }) {
  // `running` is 1 or null, and unique, so imports take turns. A published one has the next `edition`.
  await table(
    'imports',
    {
      id: key,
      electionId: looseReference('elections'),
      actorId: looseReference('users'),
      kind: text,
      fileName: text,
      holder: text,
      running: nullable(integer),
      progress: withDefault(real, 0),
      edition: nullable(integer),
      report: nullable(text),
      updatedAt: time,
    },
    { unique: [['running'], ['edition']], indexes: [['electionId', 'edition'], ['actorId']] },
  );
  for (const [name, columns] of Object.entries(STAGED)) await table(name, columns);
}

// Stations are too many to move in one write. Each row belongs to a range of editions, and readers use the view.
async function addStations({ db, table, index }) {
  await table(
    'stationRows',
    { ...STATION, addedIn: counter, replacedIn: nullable(integer) },
    {
      unique: [['id', 'addedIn']],
      indexes: [['constituencyId', 'sortName', 'id'], ['electionId', 'addedIn', 'replacedIn'], ['addedIn']],
    },
  );
  await index('stationRows', ['replacedIn'], { where: '"replacedIn" is not null' });
  const edition = sql`(select coalesce(max(edition), 0) from imports)`;
  const published = db
    .selectFrom('stationRows')
    .select(Object.keys(STATION))
    .where(sql`"addedIn" + 0 <= ${edition} and coalesce("replacedIn" > ${edition}, true)`);
  await db.schema.createView('stations').as(published).execute();
}

export async function up(schema) {
  for (const add of [addElections, addPeople, addImports, addStations]) await add(schema);
}

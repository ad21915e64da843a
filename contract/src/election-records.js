import * as z from 'zod';
import { day, id, time } from './fields.js';

export const LEVELS = ['national', 'provincial', 'local', 'union', 'bar', 'other'];
export const SCHEDULES = ['scheduled', 'postponed', 'cancelled'];
export const STAGES = ['provisional', 'final'];

const words = z.string().nullable();
const figure = z.number().nullable();

export const Election = z.object({
  id,
  setId: id,
  title: z.string(),
  level: z.enum(LEVELS),
  date: day,
  timeZone: z.string(),
  status: z.enum(['upcoming', 'past']),
  schedule: z.enum(SCHEDULES),
  sourceName: words,
  sourceUrl: words,
  updatedAt: time,
});

export const Constituency = z.object({
  id,
  electionId: id,
  areaId: id,
  code: z.string(),
  name: z.string(),
  registeredVoters: figure,
  ballotsCast: figure,
  spoiltBallots: figure,
  seats: figure,
  schedule: z.enum(SCHEDULES),
  office: z.string().describe('What is elected, where an area has several races. `name` includes it'),
  firstRaceId: id.nullable().describe("The area's first race, which holds the boundary and the stations"),
  stage: z.enum(STAGES).nullable().describe('Null until there are figures'),
  stationsCounted: z.int(),
});

export const Station = z.object({
  id,
  constituencyId: id,
  code: words,
  name: z.string(),
  address: words,
  lat: figure,
  lng: figure,
  booths: figure,
  opens: words,
  closes: words,
  accessibility: words,
});

export const Candidate = z.object({
  id,
  constituencyId: id,
  candidateProfileId: id.nullable(),
  name: z.string(),
  partyId: id.nullable(),
  party: words,
  partyShort: words,
  colour: z.string(),
  votes: figure,
  isWinner: z.boolean(),
});

const PartyTotal = z.object({
  id: id.nullable(),
  name: z.string(),
  shortName: words,
  colour: z.string(),
  seats: z.int(),
  votes: z.int(),
  share: figure,
});

export const Summary = z.object({
  totalVotes: z.int(),
  turnout: figure,
  turnoutCount: z.int().describe('How many constituencies the turnout covers'),
  constituencyCount: z.int(),
  declaredCount: z.int(),
  candidateCount: z.int(),
  stationCount: z.int(),
  hasBoundaries: z.boolean(),
  parties: z.array(PartyTotal),
});

const correctedValue = z.union([z.number(), z.boolean(), z.null()]);
const Correction = z.object({
  id,
  reason: z.string(),
  createdAt: time,
  changes: z.array(
    z.object({ name: words, field: z.string(), before: correctedValue, after: correctedValue }),
  ),
});

export const Race = z.object({
  election: Election,
  constituency: Constituency,
  outcome: z.enum(['awaited', 'counted', 'tied', 'declared', 'unopposed']),
  seats: z.int(),
  totalVotes: z.int(),
  turnout: figure,
  majority: figure,
  results: z.array(Candidate.extend({ share: figure, rank: figure, change: figure })),
  previous: z
    .object({
      constituencyId: id,
      title: z.string(),
      date: day,
      turnout: figure,
      winners: z.array(Candidate),
    })
    .nullable(),
  corrections: z.array(Correction),
  stationCount: z.int(),
  hasBoundary: z.boolean(),
});

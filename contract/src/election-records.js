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
  stationVotes: figure.describe("The sum of the stations' own figures"),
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
  otherVotes: z.int().describe('Those of `totalVotes` that went to candidates who are not listed'),
  turnout: figure,
  turnoutCount: z.int().describe('How many constituencies the turnout covers'),
  constituencyCount: z.int().describe('Its races. Features of a boundary file that are no seat are left out'),
  areaCount: z.int(),
  cancelledCount: z.int(),
  declaredCount: z.int(),
  provisionalCount: z.int().describe('Races whose votes, counted in these totals, are provisional'),
  candidateCount: z.int(),
  stationCount: z.int(),
  stationsCounted: z.int(),
  hasBoundaries: z.boolean(),
  parties: z.array(PartyTotal),
});

const correctedValue = z.union([z.number(), z.boolean(), z.string(), z.null()]);
const Correction = z.object({
  id,
  reason: z.string(),
  createdAt: time,
  changes: z.array(
    z.object({
      name: words,
      station: z.string().optional(),
      field: z.string(),
      before: correctedValue,
      after: correctedValue,
    }),
  ),
});

export const Race = z.object({
  election: Election,
  constituency: Constituency,
  stage: Constituency.shape.stage,
  stationsCounted: z.int(),
  figuresAt: time.nullable(),
  otherVotes: figure.describe('Those of `totalVotes` that went to candidates who are not listed'),
  outcome: z.enum(['awaited', 'counted', 'tied', 'declared', 'unopposed']),
  seats: z.int(),
  totalVotes: z.int(),
  turnout: figure,
  majority: figure,
  results: z.array(Candidate.extend({ share: figure, rank: figure, change: figure })),
  atStations: z
    .object({
      stations: z.int(),
      votes: z.int(),
      spoiltBallots: figure,
      votesElsewhere: z
        .int()
        .describe('The totals less these votes: postal votes, and any stations without figures'),
    })
    .nullable(),
  previous: z
    .object({
      constituencyId: id,
      title: z.string(),
      date: day,
      turnout: figure,
      winners: z.array(Candidate),
      held: z
        .boolean()
        .nullable()
        .describe('Whether the same party, or the same independent, won a single seat again'),
    })
    .nullable(),
  corrections: z.array(Correction),
  stationCount: z.int(),
  hasBoundary: z.boolean(),
  hasSteps: z.boolean(),
  otherRaces: z.array(Constituency),
});

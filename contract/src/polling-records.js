import * as z from 'zod';
import { Station } from './election-records.js';
import { flag, id, integer, optional, replayId, time } from './fields.js';
import { areaName } from './teams.js';

export const STATION_STATES = ['empty', 'awaited', 'arrived', 'problem', 'counted', 'disputed'];

export const words = z.string().nullable();
export const figure = z.number().nullable();
export const ballotFigure = integer(0, 9_999_999);

/** What every record made at a station carries. */
export const stationInput = {
  id: replayId,
  stationId: id,
  rehearsalId: optional(id).describe('The open rehearsal that this is practice for'),
  writtenAt: optional(time).describe('The time on the phone'),
};

/** Which of a team's records a lead is reading. */
export const scopeInput = {
  electionId: optional(id).describe("By default, the team's election that is nearest to today"),
  constituencyId: optional(id),
  rehearsal: flag.default(false),
  branchOf: optional(id),
  area: optional(areaName).describe("The members' area"),
};

export const STATION_FIELDS = ['id', 'constituencyId', 'code', 'name', 'address', 'lat', 'lng', 'booths'];

export const WorkStation = Station.pick(
  Object.fromEntries(STATION_FIELDS.map((name) => [name, true])),
).extend({
  registeredVoters: figure,
  mostVoters: figure.describe('The voters of all its districts, including those that it shares'),
});

export const Ballot = z.object({
  id,
  placeId: id.describe('The constituency whose stations hold this race'),
  name: z.string(),
  seats: z.int(),
  registeredVoters: figure,
  candidates: z.array(z.object({ id, name: z.string(), party: words, colour: z.string(), symbolUrl: words })),
});

export const Sheet = z.object({ votes: z.record(id, figure), spoiltBallots: figure, ballotsCast: figure });

export const Count = Sheet.extend({
  id,
  constituencyId: id,
  booth: figure,
  version: z.int(),
  standing: z.enum(['received', 'accepted', 'questioned', 'notChosen', 'setAside', 'replaced']),
  isDisputed: z.boolean(),
  isEntered: z.boolean().describe('A lead entered it for the member'),
  checks: z.record(z.string(), z.enum(['passed', 'unknown', 'flagged', 'failed'])),
  note: words.describe('The reason that a lead last gave'),
  photos: z.array(z.object({ url: z.string(), sha256: z.string(), createdAt: time })),
  writtenAt: time,
  createdAt: time,
});

export const ChecklistReply = z.object({
  checklistId: id,
  answers: z.record(z.string(), z.union([z.string(), z.number(), z.array(z.string())])),
  problems: z.array(z.string()),
  writtenAt: time,
  createdAt: time,
});

export const TurnoutReading = z.object({ voters: z.int(), writtenAt: time, createdAt: time });

/** What `checkSheet` needs to know of a race at a station. */
export const limitsAt = (station, ballot, booth) => ({
  seats: ballot.seats,
  registeredVoters: booth ? null : station.registeredVoters,
  mostVoters: station.mostVoters ?? ballot.registeredVoters,
});

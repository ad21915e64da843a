import * as z from 'zod';
import { day, done, flag, id, integer, optional, pageInput, pageOf, position, replayId, searchText, text, webUrl, wholePosition } from './fields.js';
import { IMPORT_FIELDS, PastImport } from './imports.js';

export const ELECTION_LEVELS = ['national', 'provincial', 'local', 'union', 'bar', 'other'];
export const SCHEDULES = ['scheduled', 'postponed', 'cancelled'];

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const access = ['admin'];
const figure = ({ min, max }) => optional(integer(min, max));
const clockTime = optional(z.string().trim().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'not_a_clock_time'));
const schedule = z.enum(SCHEDULES).default('scheduled');
const reason = optional(text(1, 500));
const someText = z.string().nullable();
const someCount = z.int().nullable();

const electionInput = z.object({
  title: text(1, 200),
  level: z.enum(ELECTION_LEVELS),
  date: day,
  timeZone: text(1, 64).refine(isTimeZone, 'unknown_time_zone'),
  schedule,
  sourceName: optional(text(1, 200)),
  sourceUrl: optional(webUrl),
});
const constituencyInput = z.object({
  code: text(1, 200),
  name: text(1, 200),
  registeredVoters: figure(IMPORT_FIELDS.constituencies.registeredVoters),
  ballotsCast: figure(IMPORT_FIELDS.constituencies.ballotsCast),
  spoiltBallots: figure(IMPORT_FIELDS.constituencies.spoiltBallots),
  seats: figure(IMPORT_FIELDS.constituencies.seats),
  schedule,
});
const ballotLine = z.object({
  id: optional(id),
  name: text(1, 200),
  party: optional(text(1, 200)),
  votes: figure(IMPORT_FIELDS.results.votes),
  isWinner: flag.default(false),
});
const stationInput = z.object({
  code: optional(text(1, 200)),
  name: text(1, 200),
  address: optional(text(1, 500)),
  ...position,
  booths: figure(IMPORT_FIELDS.stations.booths),
  opens: clockTime,
  closes: clockTime,
  accessibility: optional(text(1, 500)),
});

const Election = z.object({
  id,
  setId: id,
  title: z.string(),
  level: z.enum(ELECTION_LEVELS),
  date: day,
  timeZone: z.string(),
  status: z.enum(['upcoming', 'past']),
  schedule: z.enum(SCHEDULES),
  sourceName: someText,
  sourceUrl: someText,
});
const Contest = z.object({
  id,
  electionId: id,
  code: z.string(),
  name: z.string(),
  registeredVoters: someCount,
  ballotsCast: someCount,
  spoiltBallots: someCount,
  seats: someCount,
  schedule: z.enum(SCHEDULES),
  published: z.boolean(),
  results: z.array(z.object({ id, name: z.string(), party: someText, votes: someCount, isWinner: z.boolean() })),
});
const Station = z.object({
  id,
  constituencyId: id,
  code: someText,
  name: z.string(),
  address: someText,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  booths: someCount,
  opens: someText,
  closes: someText,
  accessibility: someText,
});

export const calls = {
  createElection: {
    route: 'POST /admin/elections',
    summary: 'Create an election; `sameAreasAs` names one, earlier or later, that has the same areas',
    access,
    input: electionInput.extend({ id: replayId, sameAreasAs: optional(id) }),
    output: Election,
  },
};

export const errors = {
  unknown_time_zone: [422, 'Enter a time zone such as Africa/Lagos or Asia/Karachi.'],
  unknown_election: [422, 'Choose another election from the list.'],
  correction_needs_reason: [422, 'This changes published figures. Give the reason, which the public will see.'],
  impossible_figures: [422, '{{problems}}'],
  constituency_code_taken: [409, 'Another constituency of this election has that code.'],
  election_has_results: [409, 'Published results stay on the record. Correct them, or mark the race cancelled.'],
  areas_already_shared: [409, 'These elections share their areas already.'],
  area_codes_clash: [409, 'Both elections use the code {{code}}, for different constituencies.'],
};

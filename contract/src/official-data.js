import * as z from 'zod';
import { ElectionCounts } from './admin.js';
import { Constituency, Election, LEVELS, SCHEDULES, STAGES } from './election-records.js';
import { day, done, flag, formVersion, id, integer, optional, replayId, text, webUrl } from './fields.js';
import { IMPORT_FIELDS, PastImport } from './imports.js';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Who may edit official data. An officer is further limited to what an administrator gave them. */
export const EDITOR_ROLES = ['admin', 'officer'];

const access = ['admin'];
const figure = ({ min, max }) => optional(integer(min, max));
const schedule = z.enum(SCHEDULES).default('scheduled');
const reason = optional(text(1, 500));

const electionInput = z.object({
  title: text(1, 200),
  level: z.enum(LEVELS),
  date: day,
  timeZone: text(1, 64).refine(isTimeZone, 'unknown_time_zone'),
  schedule,
  sourceName: optional(text(1, 200)),
  sourceUrl: optional(webUrl),
});
const constituencyInput = z.object({
  code: text(1, 200),
  name: text(1, 200),
  office: optional(text(1, 100)),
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

const Named = z.object({ id, name: z.string() });
const editing = {
  version: z.string(),
  editsElection: z.boolean().describe('False for an officer of some of its constituencies'),
};
const Contest = Constituency.extend({
  statedSeats: z.int().nullable(),
  otherVotes: z.int().nullable(),
  published: z.boolean().describe('Whether its figures are final, so that changing them needs a reason'),
  ...editing,
  otherRaces: z.array(Named),
  results: z.array(
    Named.extend({ party: z.string().nullable(), votes: z.int().nullable(), isWinner: z.boolean() }),
  ),
});
const preview = { dryRun: flag.default(false) };

export const calls = {
  createElection: {
    route: 'POST /admin/elections',
    summary: 'Create an election; `sameAreasAs` names one, earlier or later, that has the same areas',
    access,
    input: electionInput.extend({ id: replayId, sameAreasAs: optional(id) }),
    output: Election,
  },
  getElectionSetup: {
    route: 'GET /admin/elections/:electionId',
    summary: 'Say what an election has and what it still lacks',
    access: EDITOR_ROLES,
    output: Election.extend({
      ...editing,
      counts: ElectionCounts,
      unusedAreas: z.int().describe('Current areas of its set on which it has no constituency'),
      sharedWith: z.array(Election),
      undecided: z.array(Named).describe('Constituencies with votes and a seat that nobody has won'),
      imports: z.array(PastImport),
    }),
  },
  updateElection: {
    route: 'PUT /admin/elections/:electionId',
    summary: "Change an election's details, or postpone or cancel it",
    access: EDITOR_ROLES,
    input: electionInput.extend({ reason, version: formVersion }),
    output: Election,
  },
  deleteElection: {
    route: 'DELETE /admin/elections/:electionId',
    summary: 'Delete an election that was made by mistake',
    access,
    input: z.object({ reason: text(1, 500) }),
    output: done,
  },
  copyConstituencies: {
    route: 'POST /admin/elections/:electionId/copy-constituencies',
    summary: 'Give an election a constituency, with its boundary, on every current area that it shares',
    access: EDITOR_ROLES,
    output: z.object({ added: z.int() }),
  },
  linkElections: {
    route: 'POST /admin/elections/:electionId/link',
    summary:
      "Make an election share another's areas, joining the matching ones and all that is attached to them",
    access,
    input: z.object({ sameAreasAs: id, matchBy: z.enum(['code', 'name']).default('code'), ...preview }),
    output: z.object({ matched: z.int(), unmatched: z.int(), renamed: z.array(z.array(z.string())) }),
  },
  redrawAreas: {
    route: 'POST /admin/elections/:electionId/redraw',
    summary: 'Retire the areas of another election that this one does not use',
    access,
    input: z.object({ replaces: id, ...preview }),
    output: z.object({ retired: z.int(), residents: z.int() }),
  },
  addConstituency: {
    route: 'POST /admin/elections/:electionId/constituencies',
    summary: 'Add one constituency by hand, or with its code and an `office`, another race to its area',
    access: EDITOR_ROLES,
    input: constituencyInput.extend({ id: replayId }),
    output: Contest,
  },
  getContest: {
    route: 'GET /admin/constituencies/:constituencyId',
    summary: 'Read a constituency and its ballot for editing',
    access: EDITOR_ROLES,
    output: Contest,
  },
  updateConstituency: {
    route: 'PUT /admin/constituencies/:constituencyId',
    summary: "Change a constituency's name, figures or schedule",
    access: EDITOR_ROLES,
    input: constituencyInput.omit({ code: true }).extend({ reason, version: formVersion }),
    output: Contest,
  },
  saveBallot: {
    route: 'PUT /admin/constituencies/:constituencyId/results',
    summary: "Replace a constituency's candidates, votes and winners",
    access: EDITOR_ROLES,
    input: z.object({
      id: replayId,
      results: z.array(ballotLine).max(500),
      stage: optional(z.enum(STAGES)),
      stationsCounted: figure(IMPORT_FIELDS.results.stationsCounted),
      otherVotes: figure(IMPORT_FIELDS.results.otherVotes),
      confirmWinner: flag
        .default(false)
        .describe('The winner stands although these votes cost them the lead'),
      reason,
      version: formVersion,
    }),
    output: Contest,
  },
  deleteConstituency: {
    route: 'DELETE /admin/constituencies/:constituencyId',
    summary: 'Delete a constituency that was added by mistake',
    access,
    input: z.object({ reason: text(1, 500) }),
    output: done,
  },
};

export const errors = {
  unknown_time_zone: 422,
  unknown_election: 422,
  correction_needs_reason: 422,
  impossible_figures: 422,
  constituency_code_taken: 409,
  station_code_taken: 409,
  office_taken: 409,
  first_race_in_use: 409,
  area_in_use: 409,
  ballot_changed: 409,
  no_new_areas: 409,
  areas_already_shared: 409,
  area_codes_clash: 409,
};

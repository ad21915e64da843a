import * as z from 'zod';
import { Checklist } from './checklists.js';
import {
  day,
  done,
  flag,
  formVersion,
  id,
  integer,
  latitude,
  longitude,
  optional,
  pageInput,
  pageOf,
  position,
  replayId,
  searchText,
  time,
  wholePosition,
} from './fields.js';
import {
  Ballot,
  ballotFigure,
  ChecklistReply,
  Count,
  figure,
  scopeInput,
  Sheet,
  STATION_STATES,
  stationInput,
  TurnoutReading,
  words,
  WorkStation,
} from './polling-records.js';

export const LARGEST_SAMPLE = 5000;
export const BOARD_GROUPS = ['constituency', 'area', 'branch'];
export const POLLING_TABLES = ['stations', 'people', 'counts', 'totals', 'differences', 'answers', 'turnout'];

const state = z.enum(STATION_STATES);
const Tally = z.object(Object.fromEntries(STATION_STATES.map((name) => [name, z.int()])));
const ElectionName = z.object({ id, title: z.string(), date: day, timeZone: z.string() });
const inRehearsal = z.object({ rehearsal: scopeInput.rehearsal });
const boardInput = { ...scopeInput, sampled: flag.default(false), state: optional(state), q: searchText };

/** Somebody outside the reader's branch has no id, name or number. */
const Person = z.object({
  memberId: id.nullable(),
  name: words,
  phone: words,
  isOutside: z.boolean(),
  hasJoined: z.boolean(),
  isPosted: z.boolean(),
  isPresent: z.boolean(),
  arrivedAt: time.nullable(),
  arrivalReceivedAt: time.nullable(),
  metres: figure.describe('How far from the station they were on arriving'),
  elsewhereName: words.describe('The other station that they are reporting from'),
});

const BoardRow = WorkStation.extend({
  constituencyName: words,
  state,
  isSampled: z.boolean(),
  people: z.array(Person),
});

const signed = { senderName: words, isOutside: z.boolean() };

const StationWork = BoardRow.extend({
  electionId: id,
  rehearsalId: id.nullable(),
  version: z.string(),
  hasProblem: z.boolean(),
  races: z.array(
    Ballot.extend({
      outcome: z.enum(['partial', 'counted', 'questioned', 'disputed']).nullable(),
      figures: Sheet.nullable(),
      official: Sheet.omit({ ballotsCast: true }).extend({ updatedAt: time }).nullable(),
    }),
  ),
  counts: z.array(
    Count.extend({
      ...signed,
      enteredByName: words,
      isConfirmed: z.boolean().describe('Another witness gives the same figures'),
      canDecide: z.boolean(),
      decisions: z.array(z.object({ action: z.string(), reason: words, actorName: words, createdAt: time })),
    }).describe('One that `isOutside` the reader’s branch comes without its figures and photos'),
  ),
  replies: z.array(ChecklistReply.extend({ id, isLatest: z.boolean(), ...signed, checklist: Checklist })),
  turnout: z.array(TurnoutReading.extend({ id, ...signed })),
});

const Progress = z.object({
  stationId: id,
  rehearsalId: id.nullable(),
  arrivedAt: time.nullable(),
  replies: z.array(ChecklistReply),
  turnout: TurnoutReading.nullable(),
  counts: z.array(Count),
});

const Duty = z.object({
  teamId: id,
  election: ElectionName,
  rehearsalId: id.nullable(),
  postedIds: z.array(id),
  stations: z.array(WorkStation).describe('Your own, then those nearest to them, in case you are sent on'),
  ballots: z.array(Ballot),
  checklists: z.array(Checklist),
  progress: z.array(Progress),
});

const AT_ELECTION = '/teams/:teamId/elections/:electionId';
const AT_STATION = '/teams/:teamId/stations/:stationId';

export const calls = {
  listDeployments: {
    route: 'GET /teams/:teamId/elections',
    summary: 'List the elections that a team works at, the nearest to today first',
    output: pageOf(
      z.object({
        election: ElectionName,
        constituencies: z.array(z.object({ id, name: z.string() })).describe('None stands for all'),
        stationCount: z.int(),
        sample: z.object({ size: z.int(), seed: z.string(), drawnAt: time }).nullable(),
        rehearsalId: id.nullable(),
        version: z.string(),
      }),
    ),
  },
  saveDeployment: {
    route: `PUT ${AT_ELECTION}`,
    summary: 'Say which constituencies of an election the team covers; none stands for all',
    input: z.object({ constituencyIds: z.array(id).max(1000).default([]), version: formVersion }),
    output: done,
  },
  deleteDeployment: {
    route: `DELETE ${AT_ELECTION}`,
    summary: 'Drop an election and its postings, if nobody has reported from a station',
    output: done,
  },
  drawSample: {
    route: `POST ${AT_ELECTION}/sample`,
    summary: 'Draw a random sample of the stations covered; it cannot be replaced once counts arrive',
    input: z.object({ id: replayId, size: integer(1, LARGEST_SAMPLE) }),
    output: done,
  },
  startRehearsal: {
    route: `POST ${AT_ELECTION}/rehearsal`,
    summary: 'Open a rehearsal, and invite everyone who is posted',
    output: z.object({ rehearsalId: id }),
  },
  clearRehearsal: {
    route: `DELETE ${AT_ELECTION}/rehearsal`,
    summary: 'End the rehearsal and delete its records',
    output: done,
  },
  listRehearsers: {
    route: `GET ${AT_ELECTION}/rehearsal`,
    summary: 'List the posted members of your branch by how far they got in the rehearsal',
    input: z.object({ completed: flag.optional(), ...pageInput }),
    output: pageOf(
      z.object({ id, name: z.string(), phone: words, stage: z.enum(['waiting', 'started', 'completed']) }),
      { postedCount: z.int(), completedCount: z.int() },
    ),
  },
  searchTeamStations: {
    route: 'GET /teams/:teamId/stations',
    summary: "Search the stations of a team's election by name, code or address",
    priority: 'field',
    input: z.object({ electionId: scopeInput.electionId, q: searchText, ...pageInput }),
    output: pageOf(WorkStation),
  },
  postMember: {
    route: 'POST /teams/:teamId/postings',
    summary: 'Post a member of your branch to a station',
    input: z.object({ id: replayId, memberId: id, stationId: id }),
    output: z.object({ memberId: id, stationId: id }),
  },
  withdrawPosting: {
    route: `DELETE ${AT_STATION}/postings/:memberId`,
    summary: 'Take a member off a station; what they sent from it stays',
    output: done,
  },
  listDuties: {
    route: 'GET /me/duties',
    summary: 'Read all that you need at your stations without a signal; `stationId` adds one more',
    priority: 'field',
    input: z.object({ stationId: optional(id) }),
    output: pageOf(Duty),
  },
  reportArrival: {
    route: 'POST /teams/:teamId/arrivals',
    summary: 'Say that you are at a station; of a position, only its distance is kept',
    priority: 'field',
    input: z.object({ ...stationInput, ...position }).check(wholePosition),
    output: done,
  },
  reportTurnout: {
    route: 'POST /teams/:teamId/turnout',
    summary: 'Say how many people have voted at a station so far',
    priority: 'field',
    input: z.object({ ...stationInput, voters: ballotFigure }),
    output: done,
  },
  getBoard: {
    route: 'GET /teams/:teamId/board',
    summary: 'List the stations of your branch with their state, largest first',
    input: z.object({ ...boardInput, ...pageInput }),
    output: pageOf(BoardRow, { tally: Tally }),
  },
  listBoardGroups: {
    route: 'GET /teams/:teamId/board/groups',
    summary: "Sum up the board by constituency, by members' area or by branch",
    input: z.object({ ...scopeInput, sampled: boardInput.sampled, by: z.enum(BOARD_GROUPS), ...pageInput }),
    output: pageOf(z.object({ id: z.string(), name: z.string(), tally: Tally })),
  },
  getBoardPins: {
    route: 'GET /teams/:teamId/board/pins',
    summary: 'Place the board on a map; too many stations are merged on a grid',
    input: z.object({
      ...boardInput,
      west: longitude.default(-180),
      south: latitude.default(-90),
      east: longitude.default(180),
      north: latitude.default(90),
    }),
    output: z.object({
      merged: z.boolean(),
      pins: z.array(
        z.object({ id, name: z.string(), lat: z.number(), lng: z.number(), state, count: z.int() }),
      ),
    }),
  },
  getStationWork: {
    route: `GET ${AT_STATION}`,
    summary: 'Read all that the team sent from a station of your branch',
    input: inRehearsal,
    output: StationWork,
  },
  remindStation: {
    route: `POST ${AT_STATION}/reminders`,
    summary: 'Ask your people at a station for news, at most once in ten minutes',
    output: z.object({ reminded: z.int() }),
  },
  settleProblem: {
    route: `POST ${AT_STATION}/problem/settle`,
    summary: "Mark the problems in a station's checklists as dealt with",
    input: inRehearsal.extend({ version: formVersion }),
    output: done,
  },
  exportPolling: {
    route: 'GET /teams/:teamId/election-day.csv',
    summary: "Download one table of your branch's work at stations",
    priority: 'low',
    input: z.object({ ...scopeInput, table: z.enum(POLLING_TABLES) }),
    produces: 'text/csv',
  },
};

export const errors = {
  leads_only: 403,
  no_election_chosen: 409,
  deployment_in_use: 409,
  rehearsal_over: 409,
  sample_in_use: 409,
  too_many_postings: 409,
  sample_too_large: 422,
  outside_election: 422,
};

export const noticeKinds = {
  'posting.updated': { topic: 'team', path: '/polling/:id/duty' },
  'posting.attention': {
    topic: 'reports',
    path: '/polling/:id/stations/:stationId?rehearsal=:rehearsal',
  },
};

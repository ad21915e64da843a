import * as z from 'zod';
import { electionTag, showing } from './cache-tags.js';
import { Constituency } from './election-records.js';
import {
  done,
  formVersion,
  id,
  integer,
  optional,
  pageInput,
  pageOf,
  replayId,
  searchText,
  text,
  time,
} from './fields.js';
import { IMPORT_FIELDS } from './imports.js';
import { EDITOR_ROLES } from './official-data.js';

const figure = optional(integer(0, IMPORT_FIELDS.stationResults.votes.max));

const StationFigures = z.object({
  constituency: Constituency,
  updatedAt: time.nullable().describe('Null until the station has figures'),
  spoiltBallots: z.int().nullable(),
  totalVotes: z.int(),
  results: z.array(
    z.object({
      id,
      name: z.string(),
      party: z.string().nullable(),
      partyShort: z.string().nullable(),
      colour: z.string(),
      votes: z.int().nullable(),
    }),
  ),
});

const StationResults = StationFigures.extend({
  version: z.string(),
  otherRaces: z.array(StationFigures).describe('The other races that are held at this station'),
});

const Appointment = z.object({
  id,
  userId: id,
  userName: z.string(),
  electionId: id,
  electionTitle: z.string(),
  constituencyId: id.nullable().describe('Null for the whole election'),
  constituencyName: z.string().nullable(),
});

export const calls = {
  getStationResults: {
    route: 'GET /stations/:stationId/results',
    summary: "Read a polling station's own figures. `constituencyId` picks one of its area's several races",
    access: 'public',
    cache: (_, { constituency }) => showing(electionTag(constituency.electionId), 'parties'),
    input: z.object({ constituencyId: optional(id) }),
    output: StationResults,
  },
  listCountSteps: {
    route: 'GET /constituencies/:constituencyId/count-steps',
    summary: "List each step of a race's provisional figures, latest first",
    access: 'public',
    cache: showing('elections'),
    input: z.object(pageInput),
    output: pageOf(
      z.object({
        id,
        stationsCounted: z.int(),
        votes: z.record(z.string(), z.int().nullable()),
        createdAt: time,
      }),
    ),
  },
  listStationFigures: {
    route: 'GET /admin/constituencies/:constituencyId/station-results',
    summary: "Search a race's stations by name or code, with the votes that each has reported",
    access: EDITOR_ROLES,
    input: z.object({ q: searchText, ...pageInput }),
    output: pageOf(
      z.object({ id, code: z.string().nullable(), name: z.string(), totalVotes: z.int().nullable() }),
    ),
  },
  saveStationResults: {
    route: 'PUT /admin/stations/:stationId/results',
    summary: "Replace a station's figures: `votes` by result's id. With none at all, it is uncounted again",
    access: EDITOR_ROLES,
    input: z.object({
      id: replayId,
      constituencyId: optional(id),
      votes: z.record(id, figure),
      spoiltBallots: figure,
      reason: optional(text(1, 500)),
      version: formVersion,
    }),
    output: done,
  },
  listOfficers: {
    route: 'GET /admin/elections/:electionId/officers',
    summary: "List an election's officers, latest first",
    access: ['admin'],
    input: z.object(pageInput),
    output: pageOf(Appointment),
  },
  appointOfficer: {
    route: 'POST /admin/elections/:electionId/officers',
    summary: 'Let an account edit an election, or just these constituencies of it',
    access: ['admin'],
    input: z.object({ id: replayId, userId: id, constituencyIds: z.array(id).max(500).default([]) }),
    output: done,
  },
  endAppointment: {
    route: 'DELETE /admin/appointments/:appointmentId',
    summary: "End an election officer's appointment",
    access: ['admin'],
    output: done,
  },
  listMyAppointments: {
    route: 'GET /me/appointments',
    summary: 'List the elections and constituencies that you may edit',
    access: EDITOR_ROLES,
    input: z.object(pageInput),
    output: pageOf(Appointment),
  },
};

export const errors = { stale_form: 409, station_has_results: 409 };

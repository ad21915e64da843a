import * as z from 'zod';
import { electionTag, showing } from './cache-tags.js';
import { Constituency } from './election-records.js';
import { id, optional, time } from './fields.js';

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

export const calls = {
  getStationResults: {
    route: 'GET /stations/:stationId/results',
    summary: "Read a polling station's own figures. `constituencyId` picks one of its area's several races",
    access: 'public',
    cache: (_, { constituency }) => showing(electionTag(constituency.electionId), 'parties'),
    input: z.object({ constituencyId: optional(id) }),
    output: StationResults,
  },
};

export const errors = { stale_form: 409 };

import * as z from 'zod';
import { showing } from './cache-tags.js';
import { Election, STAGES } from './election-records.js';
import { done, id, optional, time } from './fields.js';

const words = z.string().nullable();

const RaceBrief = z.object({
  id,
  name: z.string(),
  stage: z.enum(STAGES).nullable(),
  declared: z.boolean(),
  stationsCounted: z.int(),
  stationCount: z.int(),
  totalVotes: z.int(),
  seats: z.int().default(1),
  margin: z.int().nullable().describe('The votes between the last place that elects and the next'),
  figuresAt: time.nullable(),
  top: z.array(
    z.object({
      id,
      name: z.string(),
      party: words,
      colour: z.string(),
      votes: z.int().nullable(),
      share: z.number().nullable(),
      isWinner: z.boolean(),
    }),
  ),
});

const LiveResults = z.object({
  election: Election,
  figuresAt: time.nullable().describe('When any figure last moved'),
  provisional: z.boolean().describe('Whether any of these votes are provisional'),
  seats: z.object({ total: z.int(), declared: z.int(), leading: z.int() }),
  stations: z.object({ total: z.int(), counted: z.int() }),
  totalVotes: z.int(),
  parties: z.array(
    z.object({
      id: id.nullable(),
      name: z.string(),
      shortName: words,
      colour: z.string(),
      seats: z.int(),
      leading: z.int(),
      votes: z.int(),
      share: z.number().nullable(),
    }),
  ),
  latest: z.array(RaceBrief),
  closest: z.array(RaceBrief),
  places: z
    .array(z.object({ id, wonBy: z.string(), declared: z.boolean() }))
    .nullable()
    .describe('Who has won or leads in each constituency, named as in the overview. Null without boundaries'),
});

export const calls = {
  getLiveResults: {
    route: 'GET /elections/:electionId/live',
    summary: 'Read a count as it stands: seats declared and leading, and the latest and closest races',
    access: 'public',
    cache: ({ electionId }) => showing(`live:${electionId}`, 'parties'),
    output: LiveResults,
  },
  downloadStationResults: {
    route: 'GET /elections/:electionId/station-results.csv',
    summary: "Download each polling station's votes",
    access: 'public',
    input: z.object({ constituencyId: optional(id) }),
    produces: 'text/csv',
  },
  listFollowedRaces: {
    route: 'GET /me/followed-races',
    summary: 'List the races that you follow, newest first',
    output: z.object({ items: z.array(z.object({ constituencyId: id, electionId: id })) }),
  },
  followRace: {
    route: 'POST /constituencies/:constituencyId/follow',
    summary: 'Get one notice when this race is declared',
    refreshes: ['listFollowedRaces'],
    output: done,
  },
  unfollowRace: {
    route: 'DELETE /constituencies/:constituencyId/follow',
    summary: 'Stop following a race',
    refreshes: ['listFollowedRaces'],
    whileSuspended: true,
    output: done,
  },
};

export const errors = { race_declared: 409 };

export const noticeKinds = { 'race.declared': { topic: 'results', path: '/constituencies/:id' } };

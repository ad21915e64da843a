import * as z from 'zod';
import {
  done,
  formVersion,
  id,
  integer,
  optional,
  pageInput,
  pageOf,
  photoUrls,
  replayId,
  text,
} from './fields.js';
import { ballotFigure, Count, figure, scopeInput, stationInput, words } from './polling-records.js';

const gives = (votes) => Object.values(votes).some((value) => value != null);

export const calls = {
  sendCount: {
    route: 'POST /teams/:teamId/counts',
    summary: "Send a result sheet's figures; one that does not add up is kept, and waits for a lead",
    priority: 'field',
    input: z.object({
      ...stationInput,
      votes: z.record(id, optional(ballotFigure)).refine(gives, 'no_votes_given'),
      spoiltBallots: optional(ballotFigure),
      ballotsCast: optional(ballotFigure),
      booth: optional(integer(1, 999)).describe('Without it, the count is for the whole station'),
      memberId: optional(id).describe('The member of your branch who phoned or texted it'),
      photoUrls,
    }),
    output: Count.extend({ stationId: id }),
  },
  addCountPhotos: {
    route: 'POST /counts/:countId/photos',
    summary: 'Add photos of the sheet, uploaded with the purpose `report`, to a count that you sent',
    priority: 'field',
    input: z.object({ id: replayId, photoUrls }),
    output: done,
  },
  decideCount: {
    route: 'POST /counts/:countId/decisions',
    summary: 'Accept a count, question it or set it aside; accepting one of a disputed pair chooses it',
    priority: 'field',
    input: z.object({
      id: replayId,
      action: z.enum(['accept', 'question', 'setAside']),
      reason: optional(text(1, 500)).describe('Needed unless you accept a count that nobody disputes'),
      version: formVersion,
    }),
    output: done,
  },
  getCountTotals: {
    route: 'GET /teams/:teamId/counts/totals',
    summary: "Add up your branch's unofficial counts: by candidate in a constituency, or else by party",
    input: z.object(scopeInput),
    output: z.object({
      unofficial: z.literal(true),
      stationCount: z.int(),
      stationsCounted: z.int(),
      stationsPartial: z.int().describe('Stations of which only some booths are in the totals'),
      stationsQuestioned: z.int(),
      stationsDisputed: z.int(),
      totalVotes: z.int(),
      spoiltBallots: z.int(),
      sample: z.object({ size: z.int(), counted: z.int() }).nullable(),
      results: z.array(
        z.object({
          id,
          name: z.string(),
          party: words,
          colour: z.string(),
          votes: z.int(),
          share: figure,
          estimate: z.object({ share: figure, margin: figure }).nullable(),
        }),
      ),
    }),
  },
  listCountDifferences: {
    route: 'GET /teams/:teamId/counts/differences',
    summary: "List the stations where the team's and the official figures differ, largest first",
    priority: 'low',
    input: z.object({ ...scopeInput, ...pageInput }),
    output: pageOf(
      z.object({
        stationId: id,
        stationName: z.string(),
        stationCode: words,
        constituencyId: id,
        constituencyName: z.string(),
        size: z.int().describe("The candidates' differences added up, whatever their sign"),
        lines: z.array(
          z.object({ name: words.describe('Null for spoilt ballots'), team: z.int(), official: z.int() }),
        ),
      }),
      {
        stationsCompared: z.int(),
        races: z.array(z.object({ id, name: z.string(), size: z.int(), winningMargin: figure })),
      },
    ),
  },
  getCountEvidence: {
    route: 'GET /teams/:teamId/stations/:stationId/evidence.html',
    summary: "Download a printable page of a station's figures, photos, hashes, times and versions",
    priority: 'low',
    input: z.object({ rehearsal: scopeInput.rehearsal }),
    produces: 'text/html',
  },
};

export const errors = {
  not_count_sender: 403,
  not_above_senders: 403,
  count_replaced: 409,
  too_many_versions: 409,
  no_votes_given: 422,
  not_on_station_ballot: 422,
  decision_needs_reason: 422,
};

export const noticeKinds = {
  'posting.questioned': {
    topic: 'team',
    path: '/polling/:id/duty?stationId=:stationId&rehearsal=:rehearsal',
  },
};

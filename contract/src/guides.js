import * as z from 'zod';
import { showing, showingElection } from './cache-tags.js';
import { Candidate, Constituency, Election } from './election-records.js';
import {
  day,
  done,
  flag,
  formVersion,
  id,
  optional,
  replayId,
  text,
  time,
  typedTime,
  webUrl,
} from './fields.js';
import { LONGEST_PART, termsOf, TOPICS } from './guide-rules.js';
import { translated } from './translation-rules.js';

export const MOST_KEY_DATES = 30;
export const MOST_AREAS = 20;

const admin = { access: ['admin'] };
const words = z.string().nullable();
const topic = z.enum(TOPICS);
const idList = z.preprocess((list) => String(list).split(',').filter(Boolean), z.array(id).max(MOST_AREAS));

const Part = z.object({
  topic,
  body: z.string(),
  sourceName: z.string(),
  sourceUrl: words,
  checkedOn: day,
  publishedAt: time,
  ...translated,
});
const Draft = z.object({
  body: z.string(),
  sourceName: words,
  sourceUrl: words,
  checkedOn: day.nullable(),
  savedAt: time,
});
// A version without a body records that the part was withdrawn.
const Version = Draft.omit({ savedAt: true }).extend({
  id,
  body: words,
  publishedAt: time,
  authorName: words,
});

const draftInput = z.object({
  topic,
  body: text(1, LONGEST_PART),
  sourceName: optional(text(1, 120)),
  sourceUrl: optional(webUrl.pipe(z.string().max(300))),
  checkedOn: optional(day),
  version: formVersion,
});
const publishInput = draftInput
  .extend({ id: replayId, sourceName: text(1, 120), checkedOn: day })
  .refine((part) => part.topic !== 'glossary' || termsOf(part.body).every(({ meaning }) => meaning), {
    path: ['body'],
    error: 'bad_glossary',
  });

const KeyDate = z.object({
  id: id.describe("Election day has the election's own id"),
  title: words.describe('Null for election day'),
  note: words,
  date: day,
  time: words,
  endsAt: time,
  remindAt: time,
  version: z.string(),
  ...translated,
});
const keyDateInput = z.object({
  title: text(2, 80),
  date: day,
  time: optional(typedTime(/^([01]\d|2[0-3]):[0-5]\d$/, 'bad_key_date_time')),
  note: optional(text(1, 120)),
});

const BallotPaper = z.array(Candidate.extend({ photoUrl: words, symbolUrl: words }));

export const calls = {
  getGuide: {
    route: 'GET /elections/:electionId/guide',
    summary: 'Read the published parts of an election\'s "How to vote"',
    access: 'public',
    cache: showingElection('guides'),
    output: z.object({ election: Election, parts: z.array(Part) }),
  },
  getKeyDates: {
    route: 'GET /elections/:electionId/dates',
    summary: "Read an election's key dates in order, election day among them",
    access: 'public',
    cache: showingElection('guides'),
    output: z.object({ election: Election, items: z.array(KeyDate) }),
  },
  downloadCalendar: {
    route: 'GET /elections/:electionId/dates.ics',
    summary: 'Download the key dates as a calendar, with or without reminders',
    access: 'public',
    input: z.object({ reminders: flag.default(false), lang: optional(text(2, 20)) }),
    produces: 'text/calendar',
  },
  getElectionDay: {
    route: 'GET /election-day',
    summary: "Read a voter's next election, or a chosen one, with their ballots and what to bring",
    access: 'public',
    cache: showing('elections', 'guides', 'parties', 'people'),
    input: z.object({ constituencyIds: idList.default([]), electionId: optional(id) }),
    output: z.object({
      election: Election.nullable(),
      upcoming: z.array(Election),
      constituency: Constituency.nullable(),
      candidates: BallotPaper,
      ballots: z
        .array(z.object({ election: Election, constituency: Constituency, candidates: BallotPaper }))
        .describe('Every race that the voter has that day, in any election'),
      hasDistricts: z.boolean().describe('Whether polling districts say who votes at which station'),
      checklist: Part.nullable(),
    }),
  },
  getGuideEditor: {
    route: 'GET /admin/guides/:electionId',
    summary: "Read a guide's outline, with each part's draft and latest versions",
    ...admin,
    output: z.object({
      election: Election,
      parts: z.array(
        z.object({ topic, version: z.string(), draft: Draft.nullable(), versions: z.array(Version) }),
      ),
    }),
  },
  saveGuideDraft: {
    route: 'POST /admin/guides/:electionId/drafts',
    summary: 'Save a draft of one part, which the public does not see',
    ...admin,
    input: draftInput,
    output: done,
  },
  discardGuideDraft: {
    route: 'POST /admin/guides/:electionId/drafts/discard',
    summary: "Discard one part's draft",
    ...admin,
    input: z.object({ topic, version: formVersion }),
    output: done,
  },
  copyGuide: {
    route: 'POST /admin/guides/:electionId/copy',
    summary: "Fill the blank parts with drafts from another election's guide",
    ...admin,
    input: z.object({ id: replayId, fromElectionId: id }),
    output: z.object({ copied: z.int() }),
  },
  publishGuidePart: {
    route: 'POST /admin/guides/:electionId/publish',
    summary: 'Publish one part, with its source and the day it was checked',
    ...admin,
    input: publishInput,
    output: done,
  },
  withdrawGuidePart: {
    route: 'POST /admin/guides/:electionId/withdraw',
    summary: 'Take a published part down, keeping its history',
    ...admin,
    input: z.object({ id: replayId, topic, version: formVersion }),
    output: done,
  },
  addKeyDate: {
    route: 'POST /admin/elections/:electionId/dates',
    summary: "Add a key date, in the election's time zone",
    ...admin,
    input: keyDateInput.extend({ id: replayId }),
    output: z.object({ id }),
  },
  updateKeyDate: {
    route: 'PATCH /admin/dates/:keyDateId',
    summary: 'Change a key date',
    ...admin,
    input: keyDateInput.extend({ version: formVersion }),
    output: done,
  },
  deleteKeyDate: {
    route: 'DELETE /admin/dates/:keyDateId',
    summary: 'Remove a key date',
    ...admin,
    output: done,
  },
};

export const errors = {
  bad_glossary: 422,
  bad_key_date_time: 422,
  checked_in_future: 422,
  too_many_key_dates: 422,
};

export const noticeKinds = {
  // Set by the phone itself, so it never reaches the feed.
  'keyDate.due': { topic: 'dates', path: '/vote/dates?electionId=:electionId' },
};

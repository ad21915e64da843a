import * as z from 'zod';
import { GENDERS } from './accounts.js';
import {
  done,
  formVersion,
  id,
  integer,
  optional,
  pageInput,
  pageOf,
  replayId,
  text,
  time,
} from './fields.js';
import { BREAKDOWNS, MOST_QUESTIONS, QUESTION_KINDS, hasOptions } from './survey-rules.js';

export const SURVEY_ROLES = ['candidate', 'organisation', 'observer', 'news'];

const allDistinct = (values) => new Set(values).size === values.length;
const rule = (holds, field, error) => z.refine(holds, { path: [field], error });

const questionOf = (kinds, more) =>
  z
    .object({
      id: optional(z.string().regex(/^[a-z0-9][\w-]{0,63}$/i)),
      kind: z.enum(kinds),
      text: text(1, 300),
      options: z.array(text(1, 120)).max(20).default([]),
      ...more,
    })
    .check(
      rule(
        (question) => !hasOptions(question) || question.options.length > 1,
        'options',
        'two_options_needed',
      ),
      rule((question) => allDistinct(question.options), 'options', 'option_repeated'),
    );

/** A list of questions of these kinds, each with any `more` fields. */
export const questionsOf = (kinds, more) =>
  z
    .array(questionOf(kinds, more))
    .min(1)
    .max(MOST_QUESTIONS)
    .refine((questions) => allDistinct(questions.flatMap((each) => each.id ?? [])), 'question_id_repeated');

const TargetInput = z
  .object({
    constituencyIds: z.array(id).max(100).default([]),
    themes: z.array(text(1, 40).toLowerCase()).max(20).default([]),
    ageMin: optional(integer(0, 120)),
    ageMax: optional(integer(0, 120)),
    gender: optional(z.enum(GENDERS)),
  })
  .check(rule(({ ageMin, ageMax }) => (ageMin ?? 0) <= (ageMax ?? 120), 'ageMax', 'ages_reversed'));

const draftFields = {
  title: text(1, 120),
  questions: questionsOf(QUESTION_KINDS),
  opensAt: time,
  closesAt: time,
};

export const SurveyInput = z
  .object({ id: replayId, ...draftFields, target: TargetInput.prefault({}) })
  .check(
    rule(
      ({ opensAt, closesAt }) => !(Date.parse(closesAt) <= Date.parse(opensAt)),
      'closesAt',
      'closes_before_opening',
    ),
  );

const Question = z.object({
  id: z.string(),
  kind: z.enum(QUESTION_KINDS),
  text: z.string(),
  options: z.array(z.string()),
});

export const SurveySummary = z.object({
  id,
  ownerId: id,
  ownerName: z.string(),
  title: z.string(),
  questionCount: z.int(),
  opensAt: time,
  closesAt: time,
  status: z.enum(['draft', 'open', 'closed']),
});

const Survey = SurveySummary.extend({
  questions: z.array(Question),
  target: z.object({
    constituencyIds: z.array(id),
    themes: z.array(z.string()),
    ageMin: z.int().nullable(),
    ageMax: z.int().nullable(),
    gender: z.enum(GENDERS).nullable(),
  }),
});

const OwnSurvey = Survey.extend({
  responseCount: z.int(),
  isPublic: z.boolean(),
  version: z.string(),
  constituencies: z.array(z.object({ id, name: z.string() })),
});

/** For a free-text question, `counts` holds the words that five or more people used. */
const QuestionFigure = Question.omit({ options: true }).extend({
  counts: z.array(z.object({ option: z.string(), count: z.int() })),
  mean: z.number().nullable(),
});

export const calls = {
  createSurvey: {
    route: 'POST /surveys',
    summary: 'Save a draft survey',
    access: SURVEY_ROLES,
    input: SurveyInput,
    output: OwnSurvey,
  },
  updateSurvey: {
    route: 'PATCH /surveys/:surveyId',
    summary: 'Change a draft',
    access: SURVEY_ROLES,
    input: z.object({ ...draftFields, target: TargetInput, version: formVersion }).partial(),
    output: OwnSurvey,
  },
  deleteSurvey: {
    route: 'DELETE /surveys/:surveyId',
    summary: 'Delete a draft',
    access: SURVEY_ROLES,
    output: done,
  },
  publishSurvey: {
    route: 'POST /surveys/:surveyId/publish',
    summary: 'Publish a survey, which freezes its questions, target and dates',
    access: SURVEY_ROLES,
    output: OwnSurvey,
  },
  closeSurvey: {
    route: 'POST /surveys/:surveyId/close',
    summary: 'Close your survey now, for good',
    access: SURVEY_ROLES,
    output: OwnSurvey,
  },
  setSurveyPage: {
    route: 'POST /surveys/:surveyId/page',
    summary: 'Publish the totals of your survey at /plain/surveys/{surveyId}, or take that page down',
    access: SURVEY_ROLES,
    input: z.object({ isPublic: z.boolean() }),
    output: OwnSurvey,
  },
  listMySurveys: {
    route: 'GET /surveys/mine',
    summary: 'List the surveys that you made',
    access: SURVEY_ROLES,
    input: z.object(pageInput),
    output: pageOf(OwnSurvey),
  },
  listEligibleSurveys: {
    route: 'GET /surveys/eligible',
    summary: 'List the open surveys that are meant for you and that you have not answered',
    input: z.object(pageInput),
    output: pageOf(Survey),
  },
  getSurvey: {
    route: 'GET /surveys/:surveyId',
    summary: 'Read a survey that you made or that is meant for you',
    output: OwnSurvey.partial({
      responseCount: true,
      isPublic: true,
      version: true,
      constituencies: true,
    }).extend({
      answerBlocker: z.string().nullable(),
    }),
  },
  answerSurvey: {
    route: 'POST /surveys/:surveyId/responses',
    summary: "Answer a survey once; a choice is its option's text, and free text may be left out",
    input: z.object({ id: replayId, answers: z.record(z.string().max(64), z.unknown()) }),
    output: z.object({ surveyId: id, submittedAt: time }),
  },
  getSurveyResults: {
    route: 'GET /surveys/:surveyId/results',
    summary: 'Read the totals of your survey, leaving out any figure that could single someone out',
    access: SURVEY_ROLES,
    input: z.object({ by: optional(z.enum(BREAKDOWNS)) }),
    output: z.object({
      responseCount: z.int(),
      counted: z.int(),
      questions: z.array(QuestionFigure),
      groups: z.array(
        z.object({
          key: z.string(),
          name: z.string().nullable(),
          responseCount: z.int().describe('Everyone in the group who has answered, counted or not'),
          counted: z.int(),
          questions: z.array(QuestionFigure),
        }),
      ),
      groupsHidden: z.boolean(),
    }),
  },
  exportSurveyResults: {
    route: 'GET /surveys/:surveyId/results.csv',
    summary: 'Download the totals of your survey with every breakdown, leaving out the same figures',
    access: SURVEY_ROLES,
    produces: 'text/csv',
  },
  getSurveyTrend: {
    route: 'GET /surveys/trend',
    summary: 'Read the totals of your last twelve closed surveys, oldest first',
    access: SURVEY_ROLES,
    output: z.object({
      items: z.array(
        SurveySummary.extend({
          responseCount: z.int(),
          counted: z.int(),
          questions: z.array(QuestionFigure),
        }),
      ),
    }),
  },
};

export const errors = {
  survey_not_for_you: 403,
  survey_not_open: 409,
  survey_closed: 409,
  survey_answered: 409,
  survey_frozen: 409,
  survey_is_draft: 409,
  closing_time_passed: 422,
  closes_before_opening: 422,
  ages_reversed: 422,
  two_options_needed: 422,
  option_repeated: 422,
  question_id_repeated: 422,
  unknown_question: 422,
};

export const noticeKinds = {
  'survey.published': { topic: 'surveys', path: '/surveys/:id' },
};

import * as z from 'zod';
import { done, id, integer, optional, pageOf, replayId, text } from './fields.js';
import { ballotFigure, ChecklistReply, figure, scopeInput, stationInput } from './polling-records.js';
import { answerSchema, QUESTION_KINDS } from './survey-rules.js';
import { questionsOf } from './surveys.js';
import { latinDigits } from './text.js';

export const CHECKLIST_STAGES = ['opening', 'voting', 'closing'];
export const CHECKLIST_KINDS = ['yesNo', 'number', 'time', ...QUESTION_KINDS];
export const YES_NO = ['yes', 'no'];

/** A number pad has no colon, so 730, 7.30 and 07:30 are all half past seven. */
const clockTime = z
  .string()
  .transform((typed) =>
    latinDigits(typed)
      .trim()
      .replace(/^(\d?\d)\D?(\d\d)$/, '$1:$2')
      .padStart(5, '0'),
  )
  .pipe(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'bad_answer_time'));

const ADDED_KINDS = { yesNo: z.enum(YES_NO), number: ballotFigure, time: clockTime };

export const checklistAnswer = (question) => ADDED_KINDS[question.kind] ?? answerSchema(question);

const stage = z.enum(CHECKLIST_STAGES);

export const Checklist = z.object({
  id,
  edition: z.int(),
  stage,
  title: z.string(),
  questions: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(CHECKLIST_KINDS),
      text: z.string(),
      options: z.array(z.string()),
      problemAnswer: z.enum(YES_NO).nullable(),
    }),
  ),
});

const fields = {
  stage,
  title: text(1, 80),
  questions: questionsOf(CHECKLIST_KINDS, { problemAnswer: optional(z.enum(YES_NO)) }),
};

export const calls = {
  listChecklists: {
    route: 'GET /teams/:teamId/checklists',
    summary: "List a team's checklists in the order of the day",
    output: pageOf(Checklist),
  },
  createChecklist: {
    route: 'POST /teams/:teamId/checklists',
    summary: 'Add a checklist; a yes-or-no question can name the answer that is a problem',
    input: z.object({ id: replayId, ...fields }),
    output: Checklist,
  },
  addStarterChecklists: {
    route: 'POST /teams/:teamId/starter-checklists',
    summary: 'Give a team that has no checklists a generic one for opening, voting and closing',
    output: done,
  },
  updateChecklist: {
    route: 'PUT /teams/:teamId/checklists/:checklistId',
    summary: 'Make a new edition of a checklist; `edition` is the one that you started from',
    input: z.object({ ...fields, edition: optional(integer(1, 1_000_000)) }),
    output: Checklist,
  },
  deleteChecklist: {
    route: 'DELETE /teams/:teamId/checklists/:checklistId',
    summary: 'Stop asking for a checklist; its answers stay',
    output: done,
  },
  answerChecklist: {
    route: 'POST /teams/:teamId/checklists/:checklistId/replies',
    summary: 'Answer some or all of a checklist, in the `edition` that the phone had',
    priority: 'field',
    input: z.object({
      ...stationInput,
      edition: optional(integer(1, 1_000_000)),
      answers: ChecklistReply.shape.answers,
      problems: z.array(text(1, 64)).max(100).default([]).describe('Questions whose answer is a problem'),
    }),
    output: done,
  },
  getChecklistFigures: {
    route: 'GET /teams/:teamId/checklist-figures',
    summary: "Sum up your branch's latest answers and turnout",
    priority: 'low',
    input: z.object({ ...scopeInput, checklistId: optional(id) }),
    output: z.object({
      turnout: z.object({ stations: z.int(), voters: z.int(), share: figure }),
      replyCount: z.int(),
      questions: z.array(
        z.object({
          id: z.string(),
          kind: z.enum(CHECKLIST_KINDS),
          text: z.string(),
          answered: z.int(),
          problems: z.int(),
          mean: figure,
          counts: z.array(z.object({ option: z.string(), count: z.int() })),
        }),
      ),
    }),
  },
};

export const errors = { too_many_checklists: 409, nothing_answered: 422, bad_answer_time: 422 };

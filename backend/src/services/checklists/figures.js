import { YES_NO } from '@election-platform/contract/checklists';
import { sumOf } from '@election-platform/contract/count-rules';
import { SCALE } from '@election-platform/contract/survey-rules';
import { chunksOf } from '../../db/rows.js';
import { openScope, rowsInScope } from '../polling/scope.js';
import { requireChecklist } from './editing.js';

const MOST_BANDS = 8;
const MOST_TEXTS = 10;
const NUMBER_STEPS = Array.from({ length: 8 }, (_, power) =>
  [1, 2, 5].map((step) => step * 10 ** power),
).flat();
const MINUTE_STEPS = [5, 15, 30, 60, 180];

function countsOf(values, options = []) {
  const counts = new Map(options.map((option) => [option, 0]));
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].map(([option, count]) => ({ option: String(option), count }));
}

/** Numbers in a few bands of one round width. */
function bandsOf(values, steps, write) {
  if (!values.length) return [];
  const [least, most] = [Math.min, Math.max].map((pick) => values.reduce((a, b) => pick(a, b)));
  const step = steps.find((width) => Math.floor(most / width) - Math.floor(least / width) < MOST_BANDS);
  const bandOf = (value) => Math.floor(value / step);
  const bands = Array.from({ length: bandOf(most) - bandOf(least) + 1 }, (_, index) => bandOf(least) + index);
  return countsOf(values.map(bandOf), bands).map(({ option, count }) => ({
    option: [...new Set([option * step, option * step + step - 1])].map(write).join('–'),
    count,
  }));
}

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const clockOf = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
const choices = (values, { options }) => countsOf(values.flat(), options);

const CHARTS = {
  single: choices,
  multiple: choices,
  yesNo: (values) => countsOf(values, YES_NO),
  scale: (values) => countsOf(values, SCALE),
  number: (values) => bandsOf(values, NUMBER_STEPS, String),
  time: (values) => bandsOf(values.map(minutesOf), MINUTE_STEPS, clockOf),
  text: (values) =>
    countsOf(values)
      .sort((a, b) => b.count - a.count)
      .slice(0, MOST_TEXTS),
};

function figureOf(question, replies) {
  const { id, kind, text } = question;
  const values = replies
    .filter(({ answers }) => Object.hasOwn(answers, id))
    .map(({ answers }) => answers[id]);
  return {
    id,
    kind,
    text,
    answered: values.length,
    problems: replies.filter(({ problems }) => problems.includes(id)).length,
    mean: ['number', 'scale'].includes(kind) && values.length ? sumOf(values) / values.length : null,
    counts: CHARTS[kind](values, question),
  };
}

async function latestReplies(q, checklistId, work) {
  const replies = [];
  for (const some of chunksOf(work, 1000)) {
    const visits = q
      .selectFrom('visits')
      .select('id')
      .where(
        'workId',
        'in',
        some.map(({ id }) => id),
      );
    const rows = await q
      .selectFrom('checklistReplies')
      .select(['answers', 'problems'])
      .where('visitId', 'in', visits)
      .where((eb) => eb.and({ checklistId, isLatest: 1 }))
      .execute();
    replies.push(
      ...rows.map((row) => ({ answers: JSON.parse(row.answers), problems: JSON.parse(row.problems) })),
    );
  }
  return replies;
}

/** The share covers only the stations whose registered voters are known. */
function turnoutOf(work, directory) {
  const reporting = work.filter(({ voters }) => voters !== null);
  const registered = ({ stationId }) => directory.byId.get(stationId)?.registeredVoters;
  const known = reporting.filter(registered);
  const voters = (rows) => sumOf(rows.map((row) => row.voters));
  return {
    stations: reporting.length,
    voters: voters(reporting),
    share: known.length ? voters(known) / sumOf(known.map(registered)) : null,
  };
}

export async function getChecklistFigures(ctx, user, { checklistId, ...input }) {
  const q = ctx.db.aside;
  const scope = await openScope(ctx, user, input);
  const checklist = checklistId && (await requireChecklist(q, input.teamId, checklistId));
  const work = await rowsInScope(q, 'stationWork', scope)
    .select(['id', 'stationId', 'voters'])
    .$if(Boolean(scope.placeId), (rows) => rows.where('constituencyId', '=', scope.placeId))
    .execute();
  const replies = checklist ? await latestReplies(q, checklistId, work) : [];
  return {
    turnout: turnoutOf(work, scope.directory),
    replyCount: replies.length,
    questions: checklist ? checklist.questions.map((question) => figureOf(question, replies)) : [],
  };
}

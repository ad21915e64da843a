import { DAY, MINUTE } from '@election-platform/contract/limits';
import { hasOptions } from '@election-platform/contract/survey-rules';

export const BLANK_QUESTION = { kind: 'single', text: '', options: '' };
const BLANK = {
  title: '',
  questions: [{ ...BLANK_QUESTION, options: [] }],
  target: { constituencyIds: [], themes: [], ageMin: '', ageMax: '', gender: null },
};

function comingWeek() {
  const now = Math.floor(Date.now() / MINUTE) * MINUTE;
  return { opensAt: new Date(now).toISOString(), closesAt: new Date(now + 7 * DAY).toISOString() };
}

export const questionValues = (questions) =>
  questions.map((each) => ({ ...each, options: each.options.join('\n') }));

/** The builder's values. A draft keeps its dates, and a copy of a published survey gets new ones. */
export function valuesOf({ title, questions, target, status, opensAt, closesAt } = BLANK) {
  return {
    title,
    target,
    questions: questionValues(questions),
    ...(status === 'draft' ? { opensAt, closesAt } : comingWeek()),
  };
}

const linesOf = (text) => text.split('\n').filter((line) => line.trim());

export const toInput = (values) => ({
  ...values,
  questions: values.questions.map((each) => ({
    ...each,
    options: hasOptions(each) ? linesOf(each.options) : [],
  })),
});

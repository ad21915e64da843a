import { SCALE, SMALLEST_GROUP } from '@election-platform/contract/survey-rules';
import { plainSpelling } from '@election-platform/contract/text';
import { groupBy } from '../../db/rows.js';
import { tellingWords } from './words.js';

const MOST_WORDS = 30;

// Ties go alphabetically, since the order of first use would tell who wrote what.
const commonestFirst = (a, b) => b.count - a.count || a.option.localeCompare(b.option);

function valuesOf({ kind }, answer) {
  if (kind !== 'text') return new Set([answer].flat().map(String));
  return new Map(tellingWords(answer ?? '').map((word) => [plainSpelling(word), word])).values();
}

/** "Café" and "cafe" are one word, shown as most people spelt it. */
function commonWords(tally) {
  const spellings = [...tally].map(([option, count]) => ({ option, count, word: plainSpelling(option) }));
  return [...groupBy(spellings, 'word').values()]
    .map((alike) => ({
      option: alike.sort(commonestFirst)[0].option,
      count: alike.reduce((sum, { count }) => sum + count, 0),
    }))
    .filter(({ count }) => count >= SMALLEST_GROUP)
    .sort(commonestFirst)
    .slice(0, MOST_WORDS);
}

function figureOf({ options, ...question }, tally, counted) {
  if (question.kind === 'text') return { ...question, counts: commonWords(tally), mean: null };
  const isScale = question.kind === 'scale';
  const counts = (isScale ? SCALE.map(String) : options).map((option) => ({
    option,
    count: tally.get(option) ?? 0,
  }));
  const mean = isScale ? counts.reduce((sum, { option, count }) => sum + option * count, 0) / counted : null;
  return { ...question, counts, mean };
}

/** Adds up the answers of one group. */
export function createTally(questions) {
  const tallies = questions.map(() => new Map());
  let counted = 0;
  return {
    add(answers) {
      counted += 1;
      tallies.forEach((tally, index) => {
        for (const value of valuesOf(questions[index], answers[index]))
          tally.set(value, (tally.get(value) ?? 0) + 1);
      });
    },
    totals: () => ({
      counted,
      questions: questions.map((question, index) => figureOf(question, tallies[index], counted)),
    }),
  };
}

import { groupsToAdvance, SCALE, SMALLEST_GROUP } from '@election-platform/contract/survey-rules';
import { distinctWords, plainSpelling } from '@election-platform/contract/text';

const RESPONSES_PER_READ = 500;
const MOST_WORDS = 30;
export const WHOLE = 'whole';

/** A group's running totals: how many are `counted`, up to which response, and a map of counts per question. */
const groupFrom = ({ counted, upTo, tallies }) => ({
  counted,
  upTo,
  tallies: tallies.map((entries) => new Map(entries)),
});
const emptyGroup = ({ questions }) => groupFrom({ counted: 0, upTo: 0, tallies: questions.map(() => []) });
const asJson = (groups) => JSON.stringify(groups, (_, value) => (value instanceof Map ? [...value] : value));

// These are shown, and folding them as a search does would misspell them.
const wordsOf = (answer) => distinctWords(plainSpelling(answer));

function count(group, { questions }, response) {
  JSON.parse(response.answers).forEach((answer, index) => {
    const values =
      questions[index].kind === 'text' ? wordsOf(answer ?? '') : new Set([answer].flat().map(String));
    for (const value of values) group.tallies[index].set(value, (group.tallies[index].get(value) ?? 0) + 1);
  });
  group.counted += 1;
  group.upTo = response.position;
}

async function* responsesBetween(q, surveyId, after, upTo) {
  for (let from = after; from < upTo; from += RESPONSES_PER_READ) {
    const last = Math.min(from + RESPONSES_PER_READ, upTo);
    yield* await q
      .selectFrom('surveyResponses')
      .selectAll()
      .where('surveyId', '=', surveyId)
      .where('position', '>', from)
      .where('position', '<=', last)
      .orderBy('position')
      .execute();
    await new Promise(setImmediate);
  }
}

/** Counts each group's waiting responses, and keeps the new totals only where that singles nobody out. */
async function advance(q, survey, dimension, shown, upTo) {
  const waiting = new Map();
  // Only groups that were held back have responses before the last cut.
  for await (const response of responsesBetween(q, survey.id, shown.allCountedTo, upTo)) {
    const key = dimension === WHOLE ? WHOLE : response[dimension];
    const before = shown.groups.get(key);
    if (response.position <= before?.upTo) continue;
    if (!waiting.has(key))
      waiting.set(key, {
        key,
        count: 0,
        first: response.position,
        group: before ? groupFrom(before) : emptyGroup(survey),
      });
    waiting.get(key).count += 1;
    count(waiting.get(key).group, survey, response);
  }
  const groups = new Map(shown.groups);
  for (const { key, group } of groupsToAdvance([...waiting.values()])) {
    groups.set(key, group);
    waiting.delete(key);
  }
  return { groups, allCountedTo: Math.min(upTo, ...[...waiting.values()].map(({ first }) => first - 1)) };
}

/** The groups of a dimension that the owner may see, having considered responses up to `upTo`. */
export async function shownGroups({ db }, survey, dimension, upTo) {
  const figure = { surveyId: survey.id, dimension };
  const stored = await db.read
    .selectFrom('surveyFigures')
    .selectAll()
    .where((eb) => eb.and(figure))
    .executeTakeFirst();
  const { groups = [], allCountedTo = 0 } = stored ? JSON.parse(stored.groups) : {};
  const shown = { allCountedTo, groups: new Map(groups.map(([key, group]) => [key, groupFrom(group)])) };
  if (upTo <= (stored?.upTo ?? 0)) return shown.groups;

  const next = await advance(db.read, survey, dimension, shown, upTo);
  const values = { upTo, groups: asJson(next) };
  const saved = await db.write((tx) =>
    tx
      .insertInto('surveyFigures')
      .values({ ...figure, ...values })
      .onConflict((conflict) =>
        conflict
          .columns(['surveyId', 'dimension'])
          .doUpdateSet(values)
          .where('surveyFigures.upTo', '=', stored?.upTo ?? 0),
      )
      .returning('upTo')
      .executeTakeFirst(),
  );
  // Two readers at once must not each see a cut of their own, one response apart.
  return saved ? next.groups : shownGroups({ db }, survey, dimension, upTo);
}

function countsOf({ kind, options }, tally) {
  if (kind === 'text') {
    const common = [...tally].filter(([, people]) => people >= SMALLEST_GROUP);
    // Ties go alphabetically, since the order of first use would tell who wrote what.
    return common.sort(([a, x], [b, y]) => y - x || a.localeCompare(b)).slice(0, MOST_WORDS);
  }
  return (kind === 'scale' ? SCALE.map(String) : options).map((option) => [option, tally.get(option) ?? 0]);
}

export function answerTotals({ questions }, group) {
  if (!group) return { counted: 0, questions: [] };
  const figures = questions.map(({ options, ...question }, index) => {
    const counts = countsOf({ ...question, options }, group.tallies[index]).map(([option, people]) => ({
      option,
      count: people,
    }));
    const mean =
      question.kind === 'scale'
        ? counts.reduce((sum, each) => sum + each.option * each.count, 0) / group.counted
        : null;
    return { ...question, counts, mean };
  });
  return { counted: group.counted, questions: figures };
}

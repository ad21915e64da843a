import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY } from '@election-platform/contract/limits';
import { BREAKDOWNS } from '@election-platform/contract/survey-rules';
import { holdRow } from '../../db/rows.js';
import { found } from '../../platform/refusal.js';
import { cutsOf, keyIn, releasedGroups, WHOLE } from './release.js';
import { createTally } from './tallies.js';

const RESPONSES_PER_READ = 500;

async function* responsesUpTo(q, surveyId, upTo, columns) {
  for (let after = 0; after < upTo; after += RESPONSES_PER_READ) {
    yield* await q
      .selectFrom('surveyResponses')
      .select(['position', ...columns])
      .where('surveyId', '=', surveyId)
      .where('position', '>', after)
      .where('position', '<=', Math.min(after + RESPONSES_PER_READ, upTo))
      .orderBy('position')
      .execute();
    await nextTurn();
  }
}

/** The last figures that release 1.0 showed, the whole first. */
async function seenFigures(q, surveyId) {
  const rows = await q
    .selectFrom('surveyFigures')
    .select(['dimension', 'groups'])
    .where('surveyId', '=', surveyId)
    .orderBy('dimension', 'desc')
    .execute();
  return rows.flatMap(({ dimension, groups }) =>
    JSON.parse(groups).groups.map(([key, { upTo }]) => ({ dimension, key, upTo })),
  );
}

/** The responses up to a cut never change, so neither does anything that is worked out from them. */
const remembered = ({ cache }, key, load) =>
  cache.get(
    `survey ${key}`,
    { tag: [], lifetime: DAY, size: (value) => 3 * JSON.stringify(value).length },
    load,
  );

async function reachOf(ctx, surveyId, dimension, { cuts, seen }) {
  const upTo = cuts.at(-1);
  if (dimension === WHOLE) return { [WHOLE]: upTo };
  const released = await remembered(ctx, `${surveyId} ${upTo}`, () =>
    releasedGroups(responsesUpTo(ctx.db.read, surveyId, upTo, BREAKDOWNS), cuts, seen),
  );
  return released[dimension];
}

async function countAndStore(ctx, { id: surveyId, questions }, dimension, history) {
  const upTo = history.cuts.at(-1);
  const reach = await reachOf(ctx, surveyId, dimension, history);
  const tallies = new Map(Object.keys(reach).map((key) => [key, createTally(questions)]));
  for await (const response of responsesUpTo(ctx.db.read, surveyId, upTo, [...BREAKDOWNS, 'answers'])) {
    const key = keyIn(dimension, response);
    if (response.position <= reach[key]) tallies.get(key).add(JSON.parse(response.answers));
  }
  const figures = [...tallies].map(([key, tally]) => ({ key, ...tally.totals() }));
  const values = { upTo, groups: JSON.stringify(figures) };
  await ctx.db.write(async (tx) => {
    found(await holdRow(tx, 'surveys', surveyId));
    await tx
      .insertInto('surveyTotals')
      .values({ surveyId, dimension, ...values })
      .onConflict((conflict) => conflict.columns(['surveyId', 'dimension']).doUpdateSet(values))
      .execute();
  });
  return figures;
}

/** The released figures of one dimension, as `{ key, counted, questions }`. */
export async function releasedFigures(ctx, survey, dimension) {
  const seen = await seenFigures(ctx.db.read, survey.id);
  const cuts = cutsOf(survey, seen);
  const upTo = cuts.at(-1);
  if (!upTo) return [];
  return remembered(ctx, `${survey.id} ${upTo} ${dimension}`, async () => {
    const stored = await ctx.db.read
      .selectFrom('surveyTotals')
      .select('groups')
      .where((eb) => eb.and({ surveyId: survey.id, dimension, upTo }))
      .executeTakeFirst();
    return stored ? JSON.parse(stored.groups) : countAndStore(ctx, survey, dimension, { cuts, seen });
  });
}

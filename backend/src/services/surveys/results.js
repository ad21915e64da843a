import { namesIn } from '../../db/rows.js';
import { found } from '../../platform/refusal.js';
import { releasedFigures } from './figures.js';
import { WHOLE } from './release.js';
import { hasClosed, loadOwnSurvey, ownViewOf, summaryOf, surveyRows, withDetails } from './views.js';

const TREND_LENGTH = 12;

/** An answer sent just before the close may still be on its way. Counted after a first look, it would stand alone. */
async function sealedIfClosed({ db, clock }, survey) {
  if (survey.sealed || !survey.publishedAt || !hasClosed(survey, clock.now())) return survey;
  const final = await db.write((tx) =>
    tx
      .updateTable('surveys')
      .set({ sealed: 1 })
      .where('id', '=', survey.id)
      .returning(['sealed', 'responseCount'])
      .executeTakeFirst(),
  );
  return { ...survey, ...found(final) };
}

export const surveyToCount = async (ctx, user, surveyId) =>
  sealedIfClosed(ctx, await loadOwnSurvey(ctx.db.read, user, surveyId));

export async function wholeOf(ctx, survey) {
  const [{ counted = 0, questions = [] } = {}] = await releasedFigures(ctx, survey, WHOLE);
  return { responseCount: survey.responseCount, counted, questions };
}

async function groupSizes({ db }, { id, responseCount }, by) {
  const rows = await db.aside
    .selectFrom('surveyResponses')
    .select(({ fn }) => [`${by} as key`, fn.countAll().as('people')])
    .where('surveyId', '=', id)
    .where('position', '<=', responseCount)
    .groupBy(by)
    .execute();
  return new Map(rows.map(({ key, people }) => [key, people]));
}

export async function breakdownOf(ctx, survey, by) {
  const figures = await releasedFigures(ctx, survey, by);
  if (!figures.length) return [];
  const sizes = await groupSizes(ctx, survey, by);
  const nameOf = await namesIn(
    ctx.db.read,
    'areas',
    by === 'constituency' ? figures.map(({ key }) => key) : [],
  );
  return figures
    .map((figure) => ({ ...figure, name: nameOf(figure.key), responseCount: sizes.get(figure.key) }))
    .sort((a, b) => (a.name ?? a.key).localeCompare(b.name ?? b.key));
}

export async function getSurveyResults(ctx, user, { surveyId, by }) {
  const survey = await surveyToCount(ctx, user, surveyId);
  const groups = by ? await breakdownOf(ctx, survey, by) : [];
  const inGroups = groups.reduce((sum, group) => sum + group.responseCount, 0);
  return {
    ...(await wholeOf(ctx, survey)),
    groups,
    groupsHidden: Boolean(by) && inGroups < survey.responseCount,
  };
}

/** A survey with its totals, if its owner has made them public. */
export async function publicResults(ctx, surveyId) {
  const rows = await surveyRows(ctx.db.read)
    .where('surveys.id', '=', surveyId)
    .where('isPublic', '=', 1)
    .where('surveys.hiddenAt', 'is', null)
    .where('users.suspendedAt', 'is', null)
    .execute();
  const survey = await sealedIfClosed(ctx, found((await withDetails(ctx.db.read, rows))[0]));
  return { ...ownViewOf(survey, ctx.clock.now()), ...(await wholeOf(ctx, survey)) };
}

export async function getSurveyTrend(ctx, user) {
  const { db, clock } = ctx;
  const closed = await surveyRows(db.read)
    .where('ownerId', '=', user.id)
    .where('publishedAt', 'is not', null)
    .where('closesAt', '<=', clock.now())
    .orderBy('closesAt', 'desc')
    .limit(TREND_LENGTH)
    .execute();
  const items = [];
  for (const survey of await withDetails(db.read, closed))
    items.unshift({
      ...summaryOf(survey, clock.now()),
      ...(await wholeOf(ctx, await sealedIfClosed(ctx, survey))),
    });
  return { items };
}

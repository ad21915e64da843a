import { namesIn } from '../../db/rows.js';
import { answerTotals, shownGroups, WHOLE } from './tallies.js';
import { loadOwnSurvey, summaryOf, surveyRows, withDetails } from './views.js';

const TREND_LENGTH = 12;

const wholeOf = async (ctx, survey) =>
  (await shownGroups(ctx, survey, WHOLE, survey.responseCount)).get(WHOLE);

export async function getSurveyResults(ctx, user, { surveyId, by }) {
  const survey = await loadOwnSurvey(ctx.db.read, user, surveyId);
  const whole = await wholeOf(ctx, survey);
  // A breakdown stops where the whole does, or the difference between them would be a few people's answers.
  const shown = by && whole ? await shownGroups(ctx, survey, by, whole.upTo) : new Map();
  const nameOf = await namesIn(ctx.db.read, 'areas', by === 'constituency' ? [...shown.keys()] : []);
  const groups = [...shown]
    .map(([key, group]) => ({ key, name: nameOf(key), ...answerTotals(survey, group) }))
    .sort((a, b) => (a.name ?? a.key).localeCompare(b.name ?? b.key));
  const inGroups = groups.reduce((sum, group) => sum + group.counted, 0);
  return {
    responseCount: survey.responseCount,
    ...answerTotals(survey, whole),
    groups,
    groupsHidden: Boolean(by) && inGroups < survey.responseCount,
  };
}

export async function getSurveyTrend(ctx, user) {
  const { db, clock } = ctx;
  const closed = surveyRows(db.read)
    .where('ownerId', '=', user.id)
    .where('publishedAt', 'is not', null)
    .where('closesAt', '<=', clock.now());
  const items = [];
  for (const survey of await withDetails(
    db.read,
    await closed.orderBy('closesAt', 'desc').limit(TREND_LENGTH).execute(),
  )) {
    items.unshift({
      ...summaryOf(survey, clock.now()),
      responseCount: survey.responseCount,
      ...answerTotals(survey, await wholeOf(ctx, survey)),
    });
  }
  return { items };
}

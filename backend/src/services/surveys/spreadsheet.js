import { BREAKDOWNS, groupName } from '@election-platform/contract/survey-rules';
import { csvFile } from '../../platform/csv-export.js';
import { languageOf, translator } from '../../platform/words.js';
import { breakdownOf, surveyToCount, wholeOf } from './results.js';

function* rowsOf(figures) {
  for (const { questions, ...figure } of figures)
    for (const { text, counts } of questions) for (const count of counts) yield { ...figure, text, ...count };
}

export async function exportSurveyResults(ctx, user, { surveyId }, req) {
  const t = translator(languageOf(req));
  const survey = await surveyToCount(ctx, user, surveyId);
  const figures = [{ ...(await wholeOf(ctx, survey)), by: t('surveys:results.by.everyone') }];
  for (const by of BREAKDOWNS)
    for (const group of await breakdownOf(ctx, survey, by))
      figures.push({ ...group, by: t(`surveys:results.by.${by}`), name: groupName(t, by, group) });
  const columns = {
    by: t('surveys:results.breakdown'),
    name: t('surveys:results.groups'),
    responseCount: t('surveys:csv.answered'),
    counted: t('surveys:csv.counted'),
    text: t('surveys:csv.question'),
    option: t('surveys:results.answer'),
    count: t('surveys:results.people'),
  };
  return csvFile('survey.csv', columns, rowsOf(figures));
}

import { groupBy, isoTime } from '../../db/rows.js';
import { found, refuse } from '../../platform/refusal.js';
import { versionOfFields } from '../../platform/versions.js';
import { publicName } from '../role-requests/public-name.js';

export const surveyRows = (q) =>
  q
    .selectFrom('surveys')
    .innerJoin('users', 'users.id', 'surveys.ownerId')
    .selectAll('surveys')
    .select(publicName('ownerName'));

/** Rows as surveys: with their `questions`, `target` and the names of its `constituencies`. */
export async function withDetails(q, rows) {
  if (!rows.length) return [];
  const areas = await q
    .selectFrom('surveyAreas')
    .innerJoin('areas', 'areas.id', 'surveyAreas.areaId')
    .select(['surveyId', 'areas.id', 'areas.name'])
    .where(
      'surveyId',
      'in',
      rows.map((row) => row.id),
    )
    .orderBy('areas.sortName')
    .execute();
  const areasOf = groupBy(areas, 'surveyId');
  return rows.map(({ questions, themes, ageMin, ageMax, gender, ...row }) => {
    const constituencies = (areasOf.get(row.id) ?? []).map(({ id, name }) => ({ id, name }));
    const target = {
      constituencyIds: constituencies.map(({ id }) => id),
      themes: JSON.parse(themes),
      ageMin,
      ageMax,
      gender,
    };
    return { ...row, questions: JSON.parse(questions), constituencies, target };
  });
}

export async function loadSurvey(q, surveyId) {
  return found((await withDetails(q, await surveyRows(q).where('surveys.id', '=', surveyId).execute()))[0]);
}

export async function loadOwnSurvey(q, user, surveyId) {
  const survey = await loadSurvey(q, surveyId);
  if (survey.ownerId !== user.id) refuse(survey.publishedAt ? 'not_allowed' : 'not_found');
  return survey;
}

export const hasClosed = ({ sealed, closesAt }, now) => Boolean(sealed) || closesAt <= now;

export function summaryOf(survey, now) {
  const { id, ownerId, ownerName, title, questions, opensAt, closesAt, publishedAt } = survey;
  const published = hasClosed(survey, now) ? 'closed' : 'open';
  return {
    id,
    ownerId,
    ownerName,
    title,
    questionCount: questions.length,
    opensAt: isoTime(opensAt),
    closesAt: isoTime(closesAt),
    status: publishedAt ? published : 'draft',
  };
}

export const viewOf = (survey, now) => ({
  ...summaryOf(survey, now),
  questions: survey.questions,
  target: survey.target,
});

export const ownViewOf = (survey, now) => ({
  ...viewOf(survey, now),
  responseCount: survey.responseCount,
  isPublic: Boolean(survey.isPublic),
  version: versionOfFields(survey, ['title', 'questions', 'target', 'opensAt', 'closesAt']),
  constituencies: survey.constituencies,
});

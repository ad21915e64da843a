import { validate } from '@election-platform/contract/errors';
import { ageOf, answerSchema, matchesTarget, NOT_GIVEN } from '@election-platform/contract/survey-rules';
import { SURVEY_ROLES } from '@election-platform/contract/surveys';
import { isoTime, lockRow } from '../../db/rows.js';
import { once } from '../../platform/once.js';
import { pageOf } from '../../platform/paging.js';
import { refuse, refuseIf } from '../../platform/refusal.js';
import { mayUseRole } from '../accounts/roles.js';
import { withoutBlocked } from '../blocks/blocks.js';
import { hasClosed, loadSurvey, ownViewOf, summaryOf, surveyRows, viewOf, withDetails } from './views.js';

const AGE_BANDS = [
  [65, '65+'],
  [55, '55–64'],
  [45, '45–54'],
  [35, '35–44'],
  [25, '25–34'],
  [18, '18–24'],
  [0, '0–17'],
];

const responsesBy = (q, user) =>
  q.selectFrom('surveyResponses').select('surveyId').where('userId', '=', user.id);

async function answerBlocker(q, survey, user, now) {
  if (!survey.publishedAt || survey.hiddenAt) return 'not_found';
  if (await responsesBy(q, user).where('surveyId', '=', survey.id).executeTakeFirst())
    return 'survey_answered';
  if (!matchesTarget(survey.target, user, now)) return 'survey_not_for_you';
  if (now < survey.opensAt) return 'survey_not_open';
  return hasClosed(survey, now) ? 'survey_closed' : null;
}

/** The answers in the questions' order. */
function readAnswers({ questions }, answers) {
  const given = new Map(Object.entries(answers));
  const fields = {};
  const values = questions.map((question) => {
    const { data, problems } = validate(answerSchema(question), given.get(question.id));
    if (problems) [fields[`answers.${question.id}`]] = Object.values(problems);
    given.delete(question.id);
    return data ?? null;
  });
  for (const id of given.keys()) fields[`answers.${id}`] = { code: 'unknown_question' };
  return Object.keys(fields).length ? refuse('invalid_input', { problems: fields }) : values;
}

function groupsOf(user, { target }, now) {
  const age = ageOf(user, now) ?? NaN;
  return {
    gender: user.gender ?? NOT_GIVEN,
    age: AGE_BANDS.find(([from]) => age >= from)?.[1] ?? NOT_GIVEN,
    constituency: target.constituencyIds.find((id) => user.areaIds.includes(id)) ?? user.areaId ?? NOT_GIVEN,
  };
}

export function answerSurvey({ db }, user, { id, surveyId, answers }) {
  return db.write((tx) =>
    once(tx, user, id, 'survey.answer', async () => {
      await lockRow(tx, 'surveys', surveyId);
      const survey = await loadSurvey(tx, surveyId);
      refuseIf(await answerBlocker(tx, survey, user, tx.now));

      const position = survey.responseCount + 1;
      const response = {
        surveyId,
        position,
        userId: user.id,
        answers: JSON.stringify(readAnswers(survey, answers)),
        submittedAt: tx.now,
      };
      await tx
        .insertInto('surveyResponses')
        .values({ ...response, ...groupsOf(user, survey, tx.now) })
        .execute();
      await tx.updateTable('surveys').set({ responseCount: position }).where('id', '=', surveyId).execute();
      return { surveyId, submittedAt: isoTime(tx.now) };
    }),
  );
}

export async function getSurvey({ db, clock }, user, { surveyId }) {
  const survey = await loadSurvey(db.read, surveyId);
  const now = clock.now();
  const blocker = await answerBlocker(db.read, survey, user, now);
  if (survey.ownerId === user.id) return { ...ownViewOf(survey, now), answerBlocker: blocker };
  if (blocker && !['survey_answered', 'survey_closed'].includes(blocker)) refuse(blocker);
  return { ...viewOf(survey, now), answerBlocker: blocker };
}

// A country has few surveys running at once, so they are matched in memory, by the contract's own rule.
async function eligibleSurveys({ db, cache, clock }, user, input, present) {
  const now = clock.now();
  const running = await cache.get('running surveys', { tag: 'surveys' }, async () => {
    const published = surveyRows(db.read).where('publishedAt', 'is not', null).where('closesAt', '>', now);
    return withDetails(db.read, await published.where(mayUseRole(SURVEY_ROLES)).execute());
  });
  const open = running.filter(
    (survey) =>
      !survey.hiddenAt &&
      survey.opensAt <= now &&
      now < survey.closesAt &&
      matchesTarget(survey.target, user, now),
  );
  if (!open.length) return { items: [], nextCursor: null };

  const byId = new Map(open.map((survey) => [survey.id, survey]));
  const unanswered = db.read
    .selectFrom('surveys')
    .select(['id', 'closesAt'])
    .where('id', 'in', [...byId.keys()])
    .where('id', 'not in', responsesBy(db.read, user));
  const wanted = withoutBlocked(unanswered, user, { id: 'surveys.id', authorId: 'surveys.ownerId' });
  return pageOf(wanted, input, { by: ['closesAt', 'id'], direction: 'asc' }, (rows) =>
    rows.map(({ id }) => present(byId.get(id), now)),
  );
}

export const listEligibleSurveys = (ctx, user, input) => eligibleSurveys(ctx, user, input, viewOf);

/** The surveys that close soonest, for Home. */
export const surveysForHome = async (ctx, user, limit) =>
  (await eligibleSurveys(ctx, user, { limit }, summaryOf)).items;

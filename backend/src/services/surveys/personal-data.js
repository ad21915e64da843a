import { isoTime } from '../../db/rows.js';
import { deleteSome, writeInSteps } from '../../db/steps.js';
import { invalidate } from '../../platform/cache.js';
import { ownViewOf, surveyRows, withDetails } from './views.js';

export async function exportData({ db, clock }, user) {
  const own = await withDetails(db.read, await surveyRows(db.read).where('ownerId', '=', user.id).execute());
  const answered = await db.read
    .selectFrom('surveyResponses')
    .innerJoin('surveys', 'surveys.id', 'surveyResponses.surveyId')
    .select(['title', 'questions', 'answers', 'submittedAt'])
    .where('userId', '=', user.id)
    .execute();
  return {
    surveys: own.map((survey) => ownViewOf(survey, clock.now())),
    surveyAnswers: answered.map(({ title, questions, answers, submittedAt }) => ({
      survey: title,
      submittedAt: isoTime(submittedAt),
      answers: JSON.parse(questions).map(({ text }, index) => ({
        question: text,
        answer: JSON.parse(answers)[index],
      })),
    })),
  };
}

export function eraseBulk(db, user) {
  const own = db.read.selectFrom('surveys').select('id').where('ownerId', '=', user.id);
  const toOwn = (responses) => responses.where('surveyId', 'in', own);
  return writeInSteps(db, (tx) =>
    deleteSome(tx, 'surveyResponses', toOwn, { key: ['surveyId', 'position'] }),
  );
}

// The user's own surveys go with their row, and their answers lose the link to it.
export async function erase(tx) {
  invalidate(tx, 'surveys');
}

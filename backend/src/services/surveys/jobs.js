import { matchesTarget } from '@election-platform/contract/survey-rules';
import { scheduleJob, inOneWrite } from '../../platform/jobs.js';
import { PEOPLE_PER_STEP } from '../notifications/fan-out.js';
import { notify } from '../notifications/notify.js';
import { surveyRows, withDetails } from './views.js';

function nextPeople(tx, { constituencyIds }, after) {
  const people = tx
    .selectFrom('users')
    .select(['users.id', 'birthYear', 'gender', 'themes'])
    .limit(PEOPLE_PER_STEP);
  if (!constituencyIds.length) return people.where('id', '>', after).orderBy('id').execute();
  const residents = tx
    .selectFrom('residences')
    .select('userId')
    .distinct()
    .where('areaId', 'in', constituencyIds)
    .where('userId', '>', after);
  return people.where('id', 'in', residents.orderBy('userId').limit(PEOPLE_PER_STEP)).orderBy('id').execute();
}

async function announceSurvey(tx, { surveyId, after = '' }) {
  const [survey] = await withDetails(tx, await surveyRows(tx).where('surveys.id', '=', surveyId).execute());
  if (!survey || survey.hiddenAt || survey.closesAt <= tx.now) return;
  const { target, ownerId } = survey;
  const people = await nextPeople(tx, target, after);
  const isMeant = (person) =>
    matchesTarget(
      target,
      { ...person, themes: JSON.parse(person.themes), areaIds: target.constituencyIds },
      tx.now,
    );
  const userIds = people.filter((person) => person.id !== ownerId && isMeant(person)).map(({ id }) => id);
  await notify(tx, userIds, { kind: 'survey.published', subjectId: surveyId });
  if (people.length === PEOPLE_PER_STEP)
    await scheduleJob(tx, 'announceSurvey', { surveyId, after: people.at(-1).id });
}

export const jobs = { announceSurvey: { run: inOneWrite(announceSurvey) } };

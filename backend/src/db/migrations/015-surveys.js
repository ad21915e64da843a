import { counter, integer, key, looseReference, nullable, partOf, text, time } from '../schema.js';

export async function up({ table }) {
  await table(
    'surveys',
    {
      id: key,
      ownerId: partOf('users'),
      title: text,
      questions: text,
      themes: text,
      ageMin: nullable(integer),
      ageMax: nullable(integer),
      gender: nullable(text),
      opensAt: time,
      closesAt: time,
      publishedAt: nullable(time),
      hiddenAt: nullable(time),
      responseCount: counter,
      createdAt: time,
    },
    { indexes: [['ownerId', 'createdAt', 'id'], ['closesAt']] },
  );
  await table(
    'surveyAreas',
    { surveyId: partOf('surveys'), areaId: partOf('areas') },
    { primaryKey: ['surveyId', 'areaId'] },
  );
  // `position` is the order of arrival. The last three are the groups that the person was in when they answered.
  await table(
    'surveyResponses',
    {
      surveyId: partOf('surveys'),
      position: integer,
      userId: looseReference('users'),
      answers: text,
      submittedAt: time,
      gender: text,
      age: text,
      constituency: text,
    },
    { primaryKey: ['surveyId', 'position'], unique: [['userId', 'surveyId']] },
  );
  // What the owner has been shown, for the whole or for one breakdown, as JSON.
  await table(
    'surveyFigures',
    { surveyId: partOf('surveys'), dimension: text, upTo: integer, groups: text },
    { primaryKey: ['surveyId', 'dimension'] },
  );
}

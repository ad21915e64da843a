import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { startTestServer } from './support/server.js';
import { publishedSurvey, surveyInput } from './support/surveys.js';

const server = await startTestServer();
after(server.close);

const owner = await server.person({ roles: ['organisation'] });
const publish = (changes) => publishedSurvey(server, owner, changes);
const sees = async (person, survey) =>
  (await person.listEligibleSurveys({ limit: 100 })).items.some(({ id }) => id === survey.id);
const results = (survey, by) => owner.getSurveyResults({ surveyId: survey.id, by });

test('a survey reaches only those who match every set field, once each', async () => {
  const [a, b] = [await server.area('A'), await server.area('B')];
  const year = new Date().getUTCFullYear();
  const fits = { area: b, gender: 'female', birthYear: year - 30, themes: '["health","jobs"]' };
  const match = await server.person(fits);
  const misses = [
    { area: a },
    { gender: 'male' },
    { gender: null },
    { birthYear: year - 41 },
    { birthYear: null },
    { themes: '[]' },
  ];
  const others = await Promise.all(misses.map((miss) => server.person({ ...fits, ...miss })));
  const survey = await publish({
    target: {
      constituencyIds: [b.id],
      themes: ['health', 'housing'],
      ageMin: 18,
      ageMax: 40,
      gender: 'female',
    },
  });
  await owner.publishSurvey({ surveyId: survey.id });
  await server.runJobs();

  assert.ok(await sees(match, survey));
  assert.deepEqual(
    (await match.listNotifications()).items.map(({ kind }) => kind),
    ['survey.published'],
  );
  for (const other of others) {
    assert.equal(await sees(other, survey), false);
    assert.deepEqual((await other.listNotifications()).items, []);
    await refused(
      other.answerSurvey({ surveyId: survey.id, answers: { buses: 'Yes' } }),
      'survey_not_for_you',
    );
  }
});

test('a person answers once, and a replay is the same answer', async () => {
  const [survey, person] = [await publish(), await server.person()];
  const answer = { id: randomUUID(), surveyId: survey.id, answers: { buses: 'No' } };
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => person.answerSurvey(answer)));
  assert.deepEqual(repeats, [first, first]);
  await refused(person.answerSurvey({ ...answer, id: randomUUID() }), 'survey_answered');
  assert.equal(await sees(person, survey), false);
  assert.equal((await results(survey)).responseCount, 1);
});

test('a wrong, missing or unknown answer is named', async () => {
  const [survey, person] = [await publish(), await server.person()];
  const fieldsOf = async (answers) =>
    Object.keys(
      (await refused(person.answerSurvey({ surveyId: survey.id, answers }), 'invalid_input')).fields,
    );
  assert.deepEqual(await fieldsOf({ buses: 'Maybe' }), ['answers.buses']);
  assert.deepEqual(await fieldsOf({ trams: 'Yes' }), ['answers.buses', 'answers.trams']);
});

test('a draft can change, within the limits, until publishing freezes it', async () => {
  const draft = await owner.createSurvey(surveyInput(server));
  const surveyId = draft.id;
  await refused((await server.person()).getSurvey({ surveyId }), 'not_found');
  await refused((await server.person()).createSurvey(surveyInput(server)), 'not_allowed');
  const questions = Array.from({ length: 31 }, () => ({ kind: 'scale', text: 'How good?' }));
  assert.match(
    (await refused(owner.updateSurvey({ surveyId, questions }), 'invalid_input')).fields.questions,
    /30/,
  );
  assert.ok(
    (await refused(owner.updateSurvey({ surveyId, closesAt: draft.opensAt }), 'invalid_input')).fields
      .closesAt,
  );
  assert.equal((await owner.updateSurvey({ surveyId, questions: questions.slice(1) })).questionCount, 30);
  await owner.publishSurvey({ surveyId });
  await refused(owner.updateSurvey({ surveyId, target: { gender: 'male' } }), 'survey_frozen');
  await refused(owner.deleteSurvey({ surveyId }), 'survey_frozen');
});

test('an owner closes a survey early, after which nobody is offered it or can answer', async () => {
  const other = await server.person({ roles: ['news'] });
  const [{ id: surveyId }, person] = [await publishedSurvey(server, other), await server.person()];
  assert.ok(await sees(person, { id: surveyId }));
  await refused(owner.closeSurvey({ surveyId }), 'not_allowed');
  const closed = await other.closeSurvey({ surveyId });
  assert.equal(closed.status, 'closed');
  assert.deepEqual(await other.closeSurvey({ surveyId }), closed);
  assert.equal(await sees(person, closed), false);
  await refused(person.answerSurvey({ surveyId, answers: { buses: 'Yes' } }), 'survey_closed');
});

test('a draft saved from an older form is refused, and a draft cannot be closed', async () => {
  const { id: surveyId, version } = await owner.createSurvey(surveyInput(server));
  await owner.updateSurvey({ surveyId, version, title: 'First' });
  await refused(owner.updateSurvey({ surveyId, version, title: 'Second' }), 'stale_form');
  await refused(owner.closeSurvey({ surveyId }), 'survey_is_draft');
});

test('a survey closing at 23:00 in UTC+5 closes at 18:00Z however often it is saved', async () => {
  const day = new Date(server.clock.now() + 2 * DAY).toISOString().slice(0, 10);
  const draft = await owner.createSurvey(surveyInput(server, { closesAt: `${day}T23:00:00+05:00` }));
  const surveyId = draft.id;
  assert.equal(
    (await owner.updateSurvey({ surveyId, closesAt: draft.closesAt })).closesAt,
    `${day}T18:00:00.000Z`,
  );
  await owner.publishSurvey({ surveyId });
  server.clock.set(`${day}T18:00:01Z`);
  await refused(
    (await server.person()).answerSurvey({ surveyId, answers: { buses: 'Yes' } }),
    'survey_closed',
  );
  assert.deepEqual(
    (await owner.getSurveyTrend()).items.map(({ id, status }) => [id, status]),
    [[surveyId, 'closed']],
  );
});

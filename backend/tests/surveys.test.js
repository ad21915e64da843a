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

async function answerAs(count, gender, survey, answers = { buses: 'Yes' }) {
  for (const person of await server.people(count, { gender }))
    await person.answerSurvey({ surveyId: survey.id, answers });
}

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

test('figures move on five respondents at a time, while the count stays exact', async () => {
  const survey = await publish();
  await answerAs(3, 'female', survey);
  assert.deepEqual(await results(survey, 'gender'), {
    responseCount: 3,
    counted: 0,
    questions: [],
    groups: [],
    groupsHidden: true,
  });
  await answerAs(7, 'female', survey);
  const atTen = await results(survey);
  assert.deepEqual(atTen.questions[0].counts, [
    { option: 'Yes', count: 10 },
    { option: 'No', count: 0 },
  ]);
  await answerAs(1, 'female', survey, { buses: 'No' });
  assert.deepEqual(await results(survey), { ...atTen, responseCount: 11 });
  assert.equal((await results(survey, 'gender')).groups[0].counted, 10);
  await answerAs(4, 'female', survey, { buses: 'No' });
  assert.equal((await results(survey)).questions[0].counts[1].count, 5);
});

test('no small group can be found by subtracting the others from the whole', async () => {
  const survey = await publish();
  const shown = async () =>
    (await results(survey, 'gender')).groups.map(({ key, counted }) => `${key} ${counted}`);
  await answerAs(8, 'female', survey);
  await answerAs(6, 'male', survey);
  await answerAs(1, 'other', survey);
  assert.deepEqual(await shown(), ['female 8']);
  await answerAs(5, 'other', survey);
  assert.deepEqual(await shown(), ['female 8', 'male 6', 'other 6']);
  await answerAs(5, 'female', survey);
  await answerAs(1, 'male', survey);
  assert.deepEqual(await shown(), ['female 8', 'male 6', 'other 6']);
  await refused(
    (await server.person({ roles: ['news'] })).getSurveyResults({ surveyId: survey.id }),
    'not_allowed',
  );
});

test('each kind of question is totalled, and free text shows only words that five people used', async () => {
  const questions = [
    { id: 'needs', kind: 'multiple', text: 'What is needed?', options: ['Water', 'Roads'] },
    { id: 'trust', kind: 'scale', text: 'How much do you trust the council?' },
    { id: 'why', kind: 'text', text: 'Why?' },
  ];
  const survey = await publish({ questions });
  await answerAs(4, 'male', survey, {
    needs: ['Water', 'Roads'],
    trust: 2,
    why: 'Potholes, potholes and bribes',
  });
  await answerAs(1, 'male', survey, { needs: ['Water', 'Water'], trust: 5, why: 'POTHOLES near my house' });
  const [needs, trust, why] = (await results(survey)).questions;
  assert.deepEqual(
    needs.counts.map(({ count }) => count),
    [5, 4],
  );
  assert.equal(trust.mean, 2.6);
  assert.deepEqual(why.counts, [{ option: 'potholes', count: 5 }]);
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

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { MINUTE } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { startTestServer } from './support/server.js';
import { publishedSurvey } from './support/surveys.js';

const server = await startTestServer();
after(server.close);

const owner = await server.person({ name: 'Open Polls', roles: ['organisation'] });
const [YES, NO] = [{ buses: 'Yes' }, { buses: 'No' }];
const aged = (age) => ({ birthYear: new Date().getUTCFullYear() - age });
const countsIn = ({ questions }) => questions[0].counts.map(({ count }) => count);

async function runSurvey(changes) {
  const { id: surveyId } = await publishedSurvey(server, owner, changes);
  const results = (by) => owner.getSurveyResults({ surveyId, by });
  return {
    surveyId,
    results,
    close: () => owner.closeSurvey({ surveyId }),
    groups: async (by) =>
      (await results(by)).groups.map(
        ({ key, counted, responseCount }) => `${key} ${counted}/${responseCount}`,
      ),
    async answer(count, details, answers = YES) {
      for (const person of await server.people(count, { gender: null, birthYear: null, ...details }))
        await person.answerSurvey({ surveyId, answers });
    },
  };
}

test('three responses show their number and nothing else, even once closed', async () => {
  const survey = await runSurvey();
  await survey.answer(3, { gender: 'female' });
  await survey.close();
  assert.deepEqual(await survey.results('gender'), {
    responseCount: 3,
    counted: 0,
    questions: [],
    groups: [],
    groupsHidden: true,
  });
});

test('a closed survey counts everyone, whenever its owner looked', async () => {
  const survey = await runSurvey();
  await survey.answer(11, {}, YES);
  await survey.answer(9, {}, NO);
  assert.deepEqual(countsIn(await survey.results()), [11, 4]);
  await survey.answer(3, {}, NO);
  await survey.close();
  assert.deepEqual(countsIn(await survey.results()), [11, 12]);
});

test('two breakdowns whose groups differ by one person are not both shown', async () => {
  const survey = await runSurvey();
  await survey.answer(17, { gender: 'female', ...aged(30) });
  await survey.answer(5, {});
  await survey.answer(1, { gender: 'female' }, NO);
  await survey.close();
  assert.deepEqual(await survey.groups('age'), ['25–34 15/17']);
  assert.deepEqual(await survey.groups('gender'), ['female 18/18', 'unknown 5/5']);
});

test('an earlier whole less a later group is never one person', async () => {
  const survey = await runSurvey();
  await survey.answer(17, aged(30));
  await survey.answer(1, aged(40), NO);
  assert.equal((await survey.results()).counted, 10);
  await survey.answer(5, aged(40));
  await survey.close();
  assert.deepEqual(await survey.groups('age'), ['25–34 17/17', '35–44 6/6']);
});

test('each group says how many of its people it counts', async () => {
  const survey = await runSurvey();
  await survey.answer(5, { gender: 'female' });
  await survey.answer(5, { gender: 'male' });
  assert.deepEqual(await survey.groups('gender'), ['female 5/5']);
  await survey.answer(9, { gender: 'female' });
  await survey.answer(4, { gender: 'male' });
  assert.deepEqual(await survey.groups('gender'), ['female 10/14', 'male 5/9']);
  await survey.close();
  assert.deepEqual(await survey.groups('gender'), ['female 14/14', 'male 9/9']);
});

test('a small group takes the next smallest with it, in the spreadsheet too', async () => {
  const survey = await runSurvey({
    questions: [{ id: 'buses', kind: 'single', text: '=1+1', options: ['Yes', 'No'] }],
  });
  await survey.answer(8, { gender: 'female' });
  await survey.answer(6, { gender: 'male' });
  await survey.answer(1, { gender: 'other' }, NO);
  await survey.close();
  assert.deepEqual(await survey.groups('gender'), ['female 8/8']);
  const rows = parse(await owner.exportSurveyResults({ surveyId: survey.surveyId }), {
    columns: true,
    bom: true,
  });
  assert.deepEqual(
    rows
      .filter((row) => ['All', 'Gender'].includes(row.Breakdown))
      .map((row) => [row['People counted'], row.Answer, row.People].join()),
    ['15,Yes,14', '15,No,1', '8,Yes,8', '8,No,0'],
  );
  assert.equal(rows[0].Question, "'=1+1");
});

test('once final figures are seen, a server whose clock is behind takes no more answers', async () => {
  const start = server.clock.now();
  const survey = await runSurvey({ closesAt: new Date(start + MINUTE).toISOString() });
  await survey.answer(6, {});
  server.clock.advance(MINUTE);
  assert.equal((await survey.results()).counted, 6);
  server.clock.set(new Date(start).toISOString());
  await refused(survey.answer(1, {}), 'survey_closed');
});

test('figures seen under release 1.0 count as released', async () => {
  async function seenAtEighteen() {
    const survey = await runSurvey();
    await survey.answer(17, aged(30));
    await survey.answer(1, aged(40), NO);
    const groups = JSON.stringify({ groups: [['whole', { counted: 18, upTo: 18 }]], allCountedTo: 18 });
    const seen = { surveyId: survey.surveyId, dimension: 'whole', upTo: 18, groups };
    await server.ctx.db.write((tx) => tx.insertInto('surveyFigures').values(seen).execute());
    return survey;
  }
  const [grown, oneMore] = [await seenAtEighteen(), await seenAtEighteen()];
  assert.deepEqual(countsIn(await grown.results()), [17, 1]);
  await grown.answer(5, aged(40));
  await grown.close();
  assert.equal((await grown.results()).counted, 23);
  assert.deepEqual(await grown.groups('age'), []);

  await oneMore.answer(1, aged(40));
  await oneMore.close();
  assert.equal((await oneMore.results()).counted, 18);
});

test('each kind of question is totalled, and free text shows only telling words that five people used', async () => {
  const questions = [
    { id: 'needs', kind: 'multiple', text: 'What is needed?', options: ['Water', 'Roads'] },
    { id: 'trust', kind: 'scale', text: 'How much do you trust the council?' },
    { id: 'why', kind: 'text', text: 'Why?' },
    { id: 'more', kind: 'text', text: 'What else?' },
  ];
  const survey = await runSurvey({ questions });
  const more = 'پانی کی کمی ہے';
  await survey.answer(
    4,
    {},
    { needs: ['Water', 'Roads'], trust: 2, why: "The café isn't a café, and bribes", more },
  );
  await survey.answer(1, {}, { needs: ['Water', 'Water'], trust: 5, why: "The CAFE isn't near", more });
  await survey.close();
  const results = await survey.results();
  const [, trust, why, inUrdu] = results.questions;
  assert.deepEqual(countsIn(results), [5, 4]);
  assert.equal(trust.mean, 2.6);
  assert.deepEqual(why.counts, [{ option: 'café', count: 5 }]);
  assert.deepEqual(
    inUrdu.counts.map(({ option }) => option),
    ['پانی', 'کمی'],
  );
});

test('a public page says who asked whom and when, for as long as the owner wants', async () => {
  const { surveyId, answer, close } = await runSurvey({ title: '<b>Buses</b>', target: { ageMin: 21 } });
  await answer(6, aged(30));
  await close();
  const visit = () => fetch(`${server.url}/plain/surveys/${surveyId}`);
  assert.equal((await visit()).status, 404);
  await owner.setSurveyPage({ surveyId, isPublic: true });
  const page = await (await visit()).text();
  for (const words of [
    /&lt;b&gt;Buses/,
    /Asked by Open Polls/,
    /Youngest age: <bdi>21/,
    /\d{4} to .*\d{4}/,
    /6 responses/,
    /chose to take part/,
    /100.0%/,
  ])
    assert.match(page, words);
  await owner.setSurveyPage({ surveyId, isPublic: false });
  assert.equal((await visit()).status, 404);
});

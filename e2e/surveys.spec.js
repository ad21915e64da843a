import { publishedSurvey } from '../backend/tests/support/surveys.js';
import { expect, shot, shown, test } from './support/test.js';

test('Acceptance check 7: a survey for constituency B is not listed for a user in A', async ({
  server,
  open,
}) => {
  const [a, b] = [await server.area('Alder'), await server.area('Birch')];
  await publishedSurvey(server, await server.person({ roles: ['news'] }), {
    target: { constituencyIds: [b.id] },
  });
  await expect(
    shown(await open(await server.person({ area: b }), '/surveys'), 'Getting around'),
  ).toBeVisible();
  const page = await open(await server.person({ area: a }), '/surveys');
  await expect(shown(page, 'No surveys for you right now')).toBeVisible();
  await expect(shown(page, 'Getting around')).toHaveCount(0);
});

test('Acceptance check 8: with 3 responses the breakdown is hidden behind the notice', async ({
  server,
  open,
}) => {
  const owner = await server.person({ roles: ['organisation'] });
  const { id: surveyId } = await publishedSurvey(server, owner);
  for (const person of await server.people(3, { gender: 'female' }))
    await person.answerSurvey({ surveyId, answers: { buses: 'Yes' } });
  const page = await open(owner, '/surveys/mine');
  await shown(page, 'Getting around').click();
  await page.getByRole('tab', { name: 'Gender' }).click();
  await expect(shown(page, 'Groups of fewer than 5 are hidden')).toBeVisible();
  await expect(shown(page, '3', { exact: true })).toBeVisible();
  await expect(shown(page, /buses|Female|Woman/)).toHaveCount(0);
  await shot(page, 'survey-hidden');
});

test('a pollster builds and publishes a survey, a citizen answers it, and the totals show', async ({
  server,
  open,
}) => {
  const owner = await server.person({ name: 'Open Polls', roles: ['organisation'] });
  const page = await open(owner, '/surveys/mine');
  await page.getByRole('link', { name: 'New survey' }).click();
  await page.getByLabel('Survey title').fill('Buses');
  await page.getByLabel('What do you ask?').fill('Which line do you use?');
  await page.getByLabel('Options').fill('North');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(shown(page, 'Give at least two options.')).toBeVisible();
  await page.getByLabel('Options').fill('North\nSouth');
  await page.getByRole('button', { name: 'Add a question' }).click();
  await page.getByLabel('What do you ask?').last().fill('How good is it?');
  await page.getByRole('radio', { name: 'Scale 1–5' }).last().click();
  await shot(page, 'survey-builder');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('link', { name: /Buses/ }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Publish survey' }).click();
  await expect(shown(page, 'Survey published')).toBeVisible();

  const citizen = await open(await server.person(), '/surveys');
  await shown(citizen, 'Buses').click();
  await citizen.getByRole('button', { name: 'Next question' }).click();
  await expect(shown(citizen, 'Fill this in.')).toBeVisible();
  await citizen.getByRole('radio', { name: 'South' }).click();
  await shot(citizen, 'survey-answer');
  await citizen.getByRole('button', { name: 'Next question' }).click();
  await citizen.getByRole('radio', { name: '5 (highest)' }).click();
  await citizen.getByRole('button', { name: 'Send my answers' }).click();
  await expect(shown(citizen, 'Thank you for answering')).toBeVisible();

  const [{ id: surveyId, questions }] = (await owner.listMySurveys()).items;
  for (const person of await server.people(4))
    await person.answerSurvey({ surveyId, answers: { [questions[0].id]: 'North', [questions[1].id]: 3 } });
  await page.goto(`/surveys/${surveyId}/results`);
  await expect(shown(page, 'figures start at 10 responses')).toBeVisible();
  await page.getByRole('button', { name: 'Close this survey now' }).click();
  await page.getByRole('button', { name: 'Close it for good' }).click();
  await expect(shown(page, 'Average: 3.4 out of 5')).toBeVisible();
  await shot(page, 'survey-results');

  await page.getByRole('button', { name: 'About this survey' }).click();
  await expect(shown(page, 'Single choice · North · South')).toBeVisible();
  await page.getByRole('button', { name: 'Copy it to ask again' }).click();
  await page.getByRole('button', { name: 'Remove question 1' }).click();
  await page.getByRole('button', { name: 'Remove it' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(shown(page, 'Draft saved')).toBeVisible();
  const { items } = await owner.listMySurveys();
  expect(items.map((survey) => [survey.status, survey.questions.length])).toEqual([
    ['draft', 1],
    ['closed', 2],
  ]);
});

test('an owner sees every bar labelled, downloads the totals and publishes them', async ({
  server,
  open,
}) => {
  const owner = await server.person({ name: 'Open Polls', roles: ['organisation'] });
  const options = [
    'Water supply',
    'Roads',
    'Clinics',
    'Schools',
    'Street lighting',
    'Buses',
    'Parks',
    'Drains',
  ];
  const { id: surveyId } = await publishedSurvey(server, owner, {
    questions: [{ id: 'needs', kind: 'multiple', text: 'What is needed?', options }],
  });
  for (const [index, person] of (await server.people(12, { gender: 'female' })).entries())
    await person.answerSurvey({ surveyId, answers: { needs: options.slice(0, 2 * index + 1) } });
  const page = await open(owner, `/surveys/${surveyId}/results`, { colorScheme: 'dark' });
  await page.getByRole('tab', { name: 'Gender' }).click();
  await expect(shown(page, 'Woman (5 of 12)')).toBeVisible();
  for (const option of options) await expect(shown(page, option, { exact: true })).toBeVisible();
  await shot(page, 'survey-bars');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download as CSV' }).click();
  expect((await download).suggestedFilename()).toBe('survey.csv');
  await page.getByRole('switch', { name: 'Public page' }).click();
  await page.getByRole('button', { name: 'Publish the page' }).click();
  await page.getByRole('button', { name: 'Share the page’s link' }).scrollIntoViewIfNeeded();
  await shot(page, 'survey-actions');
  await page.goto(`/plain/surveys/${surveyId}`);
  await expect(shown(page, 'chose to take part')).toBeVisible();
  await shot(page, 'survey-public');
});

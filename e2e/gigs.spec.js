import { expect, shot, shown, test } from './support/test.js';

const TASK = 'Count the queue at three stations at noon.';
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('Acceptance check 11: a gig with its one slot taken shows filled, and blocks another acceptance', async ({
  server,
  open,
}) => {
  const poster = await server.person({ name: 'Vote Watch', roles: ['observer'] });
  const { id: gigId } = await poster.createGig({
    area: 'North ward',
    task: TASK,
    fee: '25.50',
    currency: 'USD',
    slots: 1,
  });
  const [first, second] = [
    await server.person({ name: 'Ada First' }),
    await server.person({ name: 'Ben Second' }),
  ];
  for (const person of [first, second]) await person.applyForGig({ gigId });

  const [page, stale] = [
    await open(poster, `/gigs/${gigId}`),
    await open(poster, `/gigs/${gigId}`, { colorScheme: 'dark' }),
  ];
  await expect(button(stale, 'Accept Ben Second')).toBeEnabled();
  await button(page, 'Accept Ada First').click();
  await button(page.getByRole('dialog'), 'Accept').click();
  await expect(shown(page, 'Filled', { exact: true })).toBeVisible();
  await expect(button(page, 'Accept Ben Second')).toBeDisabled();
  await expect(shown(page, 'Every slot is taken.')).toBeVisible();
  await shot(page, 'gig-filled');

  // A second device still shows the slot as free, so there it is the server that refuses.
  await button(stale, 'Accept Ben Second').click();
  await button(stale.getByRole('dialog'), 'Accept').click();
  await expect(shown(stale, 'This gig is filled')).toBeVisible();
  await expect(shown(stale, 'Filled', { exact: true })).toBeVisible();
  expect((await second.getGig({ gigId })).myApplication).toBe('applied');
  await shot(stale, 'gig-refused');
});

test('an observer posts a gig, and a citizen applies and delivers the work as a report', async ({
  server,
  open,
}) => {
  const poster = await open(await server.person({ name: 'Vote Watch', roles: ['observer'] }), '/gigs');
  await poster.getByRole('link', { name: 'Post a gig' }).click();
  const answers = {
    'What needs doing': TASK,
    Area: 'North ward',
    'Fee for each worker': '25.50',
    Currency: 'usd',
  };
  for (const [label, value] of Object.entries(answers))
    await poster.getByLabel(label, { exact: true }).fill(value);
  await shot(poster, 'gig-new');
  await button(poster, 'Post this gig').click();
  await expect(shown(poster, 'Nobody has applied yet')).toBeVisible();

  const worker = await open(await server.person({ name: 'Ada First' }), '/gigs');
  await expect(shown(worker, 'USD 25.50')).toBeVisible();
  await shot(worker, 'gig-list');
  await shown(worker, TASK).click();
  await expect(shown(worker, 'Payment is arranged outside the app')).toBeVisible();
  await button(worker, 'Apply for this gig').click();
  await button(worker, 'Send my application').click();
  await button(poster, 'Accept Ada First').click();
  await button(poster.getByRole('dialog'), 'Accept').click();

  await worker.getByRole('link', { name: 'Send a report' }).click();
  await worker.getByLabel('What is happening?').fill('The queues were 14, 31 and 9 people long.');
  await button(worker, 'Send report').click();
  await poster.getByRole('link', { name: 'Reports from your workers' }).click();
  await expect(shown(poster, 'The queues were 14, 31 and 9')).toBeVisible();
});

test('a poster edits a gig, accepts several at once and releases one, and a worker withdraws', async ({
  server,
  open,
}) => {
  const poster = await server.person({ name: 'Vote Watch', roles: ['observer'] });
  const { id: gigId } = await poster.createGig({
    area: 'North ward',
    task: TASK,
    fee: '20',
    currency: 'EUR',
    slots: 2,
  });
  const page = await open(poster, `/gigs/${gigId}`);
  await page.getByRole('link', { name: 'Edit this gig' }).click();
  await page.getByLabel('Fee for each worker', { exact: true }).fill('25,50');
  await button(page, 'Save the gig').click();
  await expect(shown(page, 'EUR 25.50')).toBeVisible();

  const worker = await open(await server.person({ name: 'Ada First' }), `/gigs/${gigId}`, {
    colorScheme: 'dark',
  });
  await button(worker, 'Apply for this gig').click();
  await worker.getByLabel('Note to the poster').fill('I live next to the school.');
  await shot(worker, 'gig-apply');
  await button(worker, 'Send my application').click();
  await expect(shown(page, 'I live next to the school.')).toBeVisible();
  for (const name of ['Ben Second', 'Cy Third']) await (await server.person({ name })).applyForGig({ gigId });
  await button(page, 'Choose several').click();
  await button(page, 'Choose the first 2').click();
  await shot(page, 'gig-choosing');
  await button(page, 'Accept 2 applicants').click();
  await button(page.getByRole('dialog'), 'Accept').click();
  await expect(shown(page, '2 of 2')).toBeVisible();

  await button(page, 'Release Ben Second').scrollIntoViewIfNeeded();
  await shot(page, 'gig-workers');
  await button(page, 'Release Ben Second').click();
  await button(page.getByRole('dialog'), 'Release').click();
  await expect(worker.getByRole('link', { name: 'Send a report' })).toBeVisible();
  await button(worker, 'Withdraw').click();
  await button(worker, 'Withdraw from it').click();
  await expect(shown(page, '0 of 2')).toBeVisible();
});

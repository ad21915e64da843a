import { filedComplaint, WATER_MAIN } from '../backend/tests/support/complaints.js';
import { button, describeProblem, photos, pickPhotos, reviewAndSend } from './support/complaints.js';
import { expect, OFFLINE_READY, shot, shown, test } from './support/test.js';

const exact = { exact: true };
const ownComplaints = async (client) => (await client.listComplaints({ scope: 'mine' })).items;

async function composer(server, open, options) {
  const area = await server.area('Hendon');
  const citizen = await server.person({ area, name: 'Amara Lindo' });
  return { area, citizen, page: await open(citizen, '/complaints/new', options) };
}

test('Acceptance check 2: a complaint with two photos opens as open, with no support', async ({
  server,
  open,
}) => {
  const { area, citizen, page } = await composer(server, open, {
    permissions: ['geolocation'],
    geolocation: { latitude: 51.59, longitude: -0.23 },
  });
  await server.candidate({ area, name: 'Miriam Okafell', holdsOffice: true });
  await describeProblem(page);
  await page.getByLabel('Place in words').fill('Opposite the bakery');
  await page.getByRole('switch', { name: 'Add my location' }).click();
  await pickPhotos(page, 2);
  await shot(page, 'complaint-place');
  await button(page, 'Next: review').click();
  await expect(shown(page, 'Miriam Okafell')).toBeVisible();
  await expect(
    shown(page, /Anyone can see the exact position.\s+It carries your name, Amara Lindo/),
  ).toBeVisible();
  await shot(page, 'complaint-review');
  await button(page, 'Send complaint').click();

  await expect(shown(page, 'Open', exact)).toBeVisible();
  await expect(shown(page, '0 supports')).toBeVisible();
  await expect(shown(page, /Sending \d photo/)).toHaveCount(0);
  await expect(photos(page)).toHaveCount(2);
  await shot(page, 'complaint-filed');
  const [filed] = await ownComplaints(citizen);
  expect(filed).toMatchObject({
    ...WATER_MAIN,
    place: 'Opposite the bakery',
    lat: 51.59,
    photoUrls: { length: 2 },
  });
  await page.goto('/complaints/new');
  await expect(page.getByLabel('Title')).toHaveValue('');
});

test('Acceptance check 9: a complaint filed offline shows as pending, then syncs with its photos', async ({
  server,
  open,
}) => {
  const { citizen, page } = await composer(server, open, OFFLINE_READY);
  await page.getByLabel('Title').waitFor();
  await page.context().setOffline(true);
  await describeProblem(page);
  await pickPhotos(page, 2);
  await reviewAndSend(page);
  await expect(shown(page, 'Pending', exact)).toBeVisible();
  await shot(page, 'complaint-pending');

  await page.goto('/complaints');
  await expect(shown(page, 'Pending', exact)).toBeVisible();
  await shown(page, WATER_MAIN.title).click();
  await expect(shown(page, 'Saved on this device', exact)).toBeVisible();
  expect(await ownComplaints(citizen)).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, 'Open', exact)).toBeVisible();
  await expect(shown(page, 'Pending', exact)).toHaveCount(0);
  await expect.poll(() => ownComplaints(citizen)).toMatchObject([{ photoUrls: { length: 2 } }]);
});

test('a draft comes back with its photo after the app is closed, and can be discarded', async ({
  server,
  open,
}) => {
  const { page } = await composer(server, open);
  await describeProblem(page);
  await pickPhotos(page, 1);
  await button(page, 'Next: review').click();
  await expect(photos(page)).toHaveCount(1);
  await page.reload();

  await expect(page.getByLabel('Title')).toHaveValue(WATER_MAIN.title);
  await shot(page, 'complaint-draft');
  await button(page, 'Next: place and photos').click();
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Start again').click();
  await button(page, 'Discard draft').click();
  await expect(page.getByLabel('Title')).toHaveValue('');
  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue('');
});

test('a problem shows beside its field, from the form or from the server, and the text is kept', async ({
  server,
  open,
}) => {
  const { area, citizen, page } = await composer(server, open);
  await page.getByLabel('Title').fill('Pipe');
  await button(page, 'Next: place and photos').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await page.getByLabel('Title').fill('Pipe burst');
  await expect(page.getByRole('alert')).toHaveCount(1);

  await describeProblem(page);
  await server.ctx.db.write((tx) =>
    tx.updateTable('areas').set({ retired: 1 }).where('id', '=', area.id).execute(),
  );
  await reviewAndSend(page);
  await expect(page.getByRole('alert')).toHaveText('Choose a constituency from the list.');
  await server.area('Hendon North');
  await page.getByRole('button', { name: /Constituency/ }).click();
  await shown(page, 'Hendon North').click();
  await reviewAndSend(page);
  await expect(shown(page, '0 supports')).toBeVisible();
  expect(await ownComplaints(citizen)).toMatchObject([{ ...WATER_MAIN, constituencyName: 'Hendon North' }]);
});

test('someone about to repeat a complaint supports the first one instead', async ({ server, open }) => {
  const { area } = await filedComplaint(server);
  const neighbour = await server.person({ area });
  const page = await open(neighbour, '/complaints/new');
  await describeProblem(page, { title: 'Mill Lane water pipe has burst', body: '' });
  await button(page, 'Next: review').click();
  await expect(shown(page, WATER_MAIN.title)).toBeVisible();
  await shot(page, 'complaint-similar');
  await button(page, 'Support this instead').click();
  await expect(shown(page, '1 support', exact)).toBeVisible();
  await expect(button(page, 'Supported')).toBeDisabled();
  expect(await ownComplaints(neighbour)).toEqual([]);
  await page.goto('/complaints/new');
  await expect(shown(page, 'Your unfinished complaint was kept')).toBeVisible();
});

test('a photo that fails leaves the complaint saved, and a retry adds it', async ({ server, open }) => {
  const { citizen, page } = await composer(server, open);
  const error = { code: 'upload_quota', message: 'You have reached the limit.', values: { limit: 200 } };
  await page.route('**/api/media', (route) => route.fulfill({ status: 413, json: { error } }), { times: 1 });
  await describeProblem(page);
  await pickPhotos(page, 1);
  await reviewAndSend(page);
  await expect(shown(page, 'Saved, but 1 photo was not sent')).toBeVisible();
  expect(await ownComplaints(citizen)).toMatchObject([{ title: WATER_MAIN.title, photoUrls: [] }]);

  await button(page, 'Retry photos').click();
  await expect(shown(page, 'Saved, but 1 photo was not sent')).toHaveCount(0);
  await expect.poll(() => ownComplaints(citizen)).toMatchObject([{ photoUrls: { length: 1 } }]);
});

test('an author who hides their name is nameless to a neighbour', async ({ server, open }) => {
  const { area, page } = await composer(server, open);
  await describeProblem(page);
  await button(page, 'Next: review').click();
  await page.getByRole('switch', { name: 'Hide my name' }).click();
  await button(page, 'Send complaint').click();
  await expect(shown(page, 'You, with your name hidden')).toBeVisible();

  const neighbour = await open(await server.person({ area }), page.url());
  await expect(shown(neighbour, 'Name hidden')).toBeVisible();
  await expect(neighbour.getByText('Amara')).toHaveCount(0);
});

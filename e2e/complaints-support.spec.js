import { filedComplaint, gatherSupport, WATER_MAIN } from '../backend/tests/support/complaints.js';
import { PASSWORD } from '../backend/tests/support/fixtures.js';
import { button, figure } from './support/complaints.js';
import { expect, shown, test } from './support/test.js';

const exact = { exact: true };
const pathOf = ({ complaintId }) => `/complaints/${complaintId}`;

test('Acceptance check 3: the 50th support makes a petition, live on every screen that shows it', async ({
  server,
  open,
}) => {
  const { area, ref } = await filedComplaint(server);
  await gatherSupport(server, ref, 49);
  const onlooker = await open(null, pathOf(ref));
  const page = await open(await server.person({ area }), pathOf(ref));
  for (const each of [onlooker, page]) await expect(shown(each, '1 more makes it a petition')).toBeVisible();

  await button(page, 'Support').click();
  for (const each of [onlooker, page]) {
    await expect(each.getByRole('heading', { name: 'Petition', level: 1 })).toBeVisible();
    await expect(shown(each, 'Open', exact)).toHaveCount(0);
    await expect(shown(each, '50 supports', exact)).toBeVisible();
    await expect(figure(each, 1, 'Say they live there')).toBeVisible();
  }
});

test('Acceptance check 4: the author finds the Support button disabled, with the reason', async ({
  server,
  open,
}) => {
  const { author, ref } = await filedComplaint(server);
  const page = await open(author, pathOf(ref));
  await expect(button(page, 'Support')).toBeDisabled();
  await expect(shown(page, 'You cannot support your own complaint.')).toBeVisible();
});

test('five fast taps on a slow network add one support', async ({ server, open }) => {
  const { author, ref } = await filedComplaint(server);
  await gatherSupport(server, ref, 3);
  const page = await open(await server.person(), pathOf(ref));
  const held = [];
  await page.route('**/support', (route) => held.push(route));
  await button(page, 'Support').evaluate((element) => [1, 2, 3, 4, 5].forEach(() => element.click()));

  await expect(shown(page, '4 supports')).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(figure(page, 4, 'Accounts under a day old')).toBeVisible();
  await expect(button(page, 'Mute notifications')).toBeVisible();
  await expect(shown(page, '4 supports')).toBeVisible();
  expect([held.length, (await author.getComplaint(ref)).supportCount]).toEqual([1, 4]);
});

test('a support given offline is counted on reconnecting', async ({ server, open }) => {
  const { author, ref } = await filedComplaint(server);
  const page = await open(await server.person(), pathOf(ref));
  await button(page, 'Support').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Support').click();
  await expect(shown(page, 'Your support is sent as soon as the app gets through.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'You support this.')).toBeVisible();
  expect((await author.getComplaint(ref)).supportCount).toBe(1);
});

test('a neighbour follows a shared link, signs in, comes back to it, supports it and mutes it', async ({
  server,
  open,
}) => {
  const { area, author, ref } = await filedComplaint(server);
  const sharer = await open(author, pathOf(ref), { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(sharer, 'Share').click();
  await expect(shown(sharer, 'Link copied')).toBeVisible();

  const neighbour = await server.person({ area });
  const page = await open(null, await sharer.evaluate('navigator.clipboard.readText()'));
  await expect(page.getByRole('heading', { name: WATER_MAIN.title })).toBeVisible();
  await page.getByRole('link', { name: 'Read and support' }).click();
  await button(page, 'Support').click();
  await page.getByLabel(/phone/i).fill(neighbour.user.email);
  await page.getByLabel('Password', exact).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(figure(sharer, 1, 'Say they live there')).toBeVisible();

  await button(page, 'Mute notifications').click();
  await expect(button(page, 'Turn notifications back on')).toBeVisible();
  expect((await neighbour.getComplaint(ref)).viewer.muted).toBe(true);
});

test('a citizen browses their area, searches, filters, sorts and opens a pin', async ({ server, open }) => {
  const { area, author, ref } = await filedComplaint(server, { lat: 10, lng: 10 });
  await author.createComplaint({ title: 'Café lamps are out', category: 'safety', constituencyId: area.id });
  await filedComplaint(server, { title: 'Far away fault' });
  const [reader] = await gatherSupport(server, ref, 1, { area });
  const page = await open(reader, '/complaints');
  const rows = page.getByRole('link', { name: /of 50/ });
  await expect(rows).toHaveText([/Café/, /Burst/]);

  await page.getByRole('textbox', { name: /Search/ }).fill('CAFE lam');
  await expect(rows).toHaveText([/Café/]);
  await button(page, 'Clear the search').click();
  await page.getByRole('button', { name: /Filter/ }).click();
  await page.getByRole('radio', { name: 'Trending' }).click();
  await page.getByRole('radio', { name: 'Roads' }).click();
  await button(page, 'Show the list').click();
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Remove the filter Roads').click();
  await expect(rows).toHaveText([/Burst/]);
  await button(page, 'Remove the filter Trending').click();

  for (const [tab, count] of [
    ['All', 3],
    ['Mine', 0],
    ['Supported', 1],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(rows).toHaveCount(count);
  }
  await button(page, 'Show the map').click();
  await page.getByTestId('map-pin').click({ force: true });
  await expect(shown(page, 'At this pin')).toBeVisible();
  await rows.first().click();
  await expect(shown(page, WATER_MAIN.body)).toBeVisible();
});

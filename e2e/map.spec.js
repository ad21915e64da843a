import { votingCountry } from '../backend/tests/support/voting.js';
import { button } from './support/complaints.js';
import { expect, shot, shown, test } from './support/test.js';

const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

async function openMap({ server, open }, options) {
  const { west } = await votingCountry(server);
  const page = await open(await server.person({ area: west }), '/map', options);
  await expect(shown(page, 'Mill School').last()).toBeVisible();
  return page;
}

async function distanceFromHome(page) {
  const [map, home] = await Promise.all(
    ['svg-map', 'map-selected-area'].map(async (id) => centreOf(await page.getByTestId(id).boundingBox())),
  );
  return Math.hypot(map.x - home.x, map.y - home.y);
}

test('Acceptance check 10: with location denied, the map centres on the home constituency with no error', async ({
  server,
  open,
}) => {
  const page = await openMap({ server, open }, { permissions: [] });
  await expect.poll(() => distanceFromHome(page)).toBeLessThan(5);
  await button(page, 'Near me').click();
  await expect(shown(page, 'Your location is not available, so the map shows Westfield.')).toBeVisible();
  await expect.poll(() => distanceFromHome(page)).toBeLessThan(5);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await shot(page, 'map-denied');
});

test('a tapped pin gives its station’s name, booths, hours and access', async ({ server, open }) => {
  const page = await openMap({ server, open });
  await expect(async () => {
    await page.getByTestId('svg-map').click();
    await expect(page.getByRole('dialog')).toContainText('Mill School', { timeout: 2000 });
  }).toPass();
  for (const fact of ['1 Mill Lane', 'Booths', '7:00 to 22:00', 'Step-free'])
    await expect(page.getByRole('dialog')).toContainText(fact);
  await shot(page, 'map-pin');
});

test('a nearest station that serves another constituency says so', async ({ server, open }) => {
  const page = await openMap(
    { server, open },
    { permissions: ['geolocation'], geolocation: { latitude: 10.5, longitude: 10.99 } },
  );
  await button(page, 'Near me').click();
  await expect(shown(page, 'You are in Westfield')).toBeVisible();
  await expect(shown(page, 'Serves Eastmoor')).toBeVisible();
  await expect(shown(page, '2.2 km')).toBeVisible();
  await expect(shown(page, /your station/i)).toHaveCount(0);
  await shot(page, 'map-near');
});

import AxeBuilder from '@axe-core/playwright';
import { directionOf, LANGUAGES } from '@election-platform/contract/languages';
import { translator } from '../backend/src/platform/words.js';
import { startDemoServer } from '../backend/tests/support/demo.js';
import { pollingDay } from '../backend/tests/support/polling.js';
import { startPushService } from '../backend/tests/support/push-service.js';
import { button } from './support/complaints.js';
import { test as base, expect, OFFLINE_READY, shot, shown, storageOf } from './support/test.js';

const t = translator('ur');
const SMALL_URDU_PHONE = { locale: 'ur-PK', viewport: { width: 320, height: 568 } };
// The fixtures' own names are the only Latin words that may show.
const NAMES =
  /\b(Mill|School|Lane|Westfield|Assembly election|Amara|Joss|Zofia|Pell|Party|Wale|Worker|Lena|Lead|Riverside|campaign)\b/g;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async pushes({}, provide) {
    const service = await startPushService();
    await provide(service);
    service.close();
  },
  serverOptions: ({ pushes }, provide) => provide({ env: pushes.env }),
});

async function expectUrdu(page, text, name) {
  await expect(shown(page, text).first()).toBeVisible();
  await shot(page, `urdu-${name}`);
  const words = await page.getByRole('main').innerText();
  expect(words.replace(NAMES, '').match(/[A-Za-z]{3,}/g)).toBeNull();
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test('a visitor picks Urdu on the first screen, finds their station, and still has both offline', async ({
  server,
  open,
}) => {
  await pollingDay(server);
  const page = await open(null, '/', { ...SMALL_URDU_PHONE, ...OFFLINE_READY, locale: 'en-GB' });
  await shot(page, 'language-welcome');
  await page.getByRole('radio', { name: 'اردو' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await shot(page, 'urdu-welcome');
  await button(page, t('accounts:welcome.browse')).click();
  await expectUrdu(page, t('home:questions.where'), 'home');
  await page.getByRole('link', { name: t('home:questions.where') }).click();
  await page.getByLabel(t('stations:finder.search')).fill('D۱');
  await shown(page, 'Mill', { exact: true }).click();
  await expectUrdu(page, t('stations:openInMaps'), 'station');

  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('Mill School');
  await page.context().setOffline(true);
  await page.reload();
  await expectUrdu(page, t('stations:openInMaps'), 'offline');
});

test('a citizen with an Urdu phone files a complaint, supports another, and is answered in Urdu', async ({
  server,
  open,
  pushes,
}) => {
  const area = await server.area('گلبرگ');
  const [citizen, neighbour] = await Promise.all(
    ['ثمینہ', 'بلال'].map((name) => server.person({ area, name })),
  );
  const candidate = await server.candidate({ area, name: 'مریم' });
  const other = await neighbour.createComplaint({
    title: 'گلی 12 کی سڑک ٹوٹی ہوئی ہے',
    body: 'بارش میں پانی کھڑا ہو جاتا ہے۔',
    category: 'roads',
    constituencyId: area.id,
  });
  const phone = await pushes.phoneOf(citizen);
  const page = await open(citizen, '/complaints/new', SMALL_URDU_PHONE);

  await button(page, t('complaints:compose.next.problem')).click();
  await expectUrdu(page, t('general:errors.required'), 'problems');
  await page.getByLabel(t('complaints:fields.title')).fill('تین دن سے پانی نہیں آ رہا');
  await page.getByRole('radio', { name: t('complaints:category.water') }).click();
  await button(page, t('complaints:compose.next.problem')).click();
  await button(page, t('complaints:compose.next.place')).click();
  await expectUrdu(page, t('complaints:compose.send'), 'review');
  await button(page, t('complaints:compose.send')).click();
  await expect(page).toHaveURL(/complaints\/[\da-f-]{36}/);

  await page.goto(`/complaints/${other.id}`);
  await button(page, t('complaints:support.action')).click();
  await expect.poll(async () => (await citizen.getComplaint({ complaintId: other.id })).supportCount).toBe(1);
  await candidate.respondToPetition({ complaintId: other.id, action: 'respond', text: 'کام کل شروع ہوگا۔' });
  await expectUrdu(page, 'کام کل شروع ہوگا۔', 'supported');
  await server.runJobs();
  await expect
    .poll(() => pushes.sentTo(phone).map(({ body }) => body))
    .toEqual([t('complaints:noticeKinds.petition.updated.respond')]);
});

test('a member sends a count in Urdu, typed in Urdu digits', async ({ server, open }) => {
  const { teamId, worker, totals } = await pollingDay(server);
  const page = await open(worker, `/polling/${teamId}/duty`, SMALL_URDU_PHONE);
  await expectUrdu(page, t('polling:duty.arrive'), 'duty');
  await page.getByRole('link', { name: t('counts:title') }).click();
  await button(page, t('counts:form.noPhoto')).click();
  await page.getByLabel('Amara Joss', { exact: true }).fill('۱۲۵');
  await page.getByLabel('Zofia Pell', { exact: true }).fill('۸۰');
  await expectUrdu(page, t('counts:spoiltBallots'), 'count');
  await button(page, t('counts:form.toReview')).click();
  await expectUrdu(page, t('counts:form.send'), 'count-review');
  await button(page, t('counts:form.send')).click();
  await expect.poll(totals).toEqual([125, 80]);
});

test('each language’s reader gets the main screens in it, and downloads no other language or font', async ({
  open,
}) => {
  test.slow();
  const demo = await startDemoServer();
  const { candidate, elections } = demo.world;
  const storageState = storageOf(demo.url, await demo.signIn(candidate));
  for (const [locale, { script }] of Object.entries(LANGUAGES)) {
    const page = await open(null, 'about:blank', { locale, storageState, baseURL: demo.url });
    const fetched = new Set();
    page.on('request', (request) => fetched.add(request.url()));
    for (const [name, path] of Object.entries({
      results: `/elections/${elections.past.id}`,
      guide: '/vote/eligibility',
      inbox: '/inbox',
      home: '/',
    })) {
      await page.goto(path);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('progressbar', { name: translator(locale)('common:loading') })).toHaveCount(
        0,
      );
      await shot(page, `language-${locale}-${name}`);
    }
    await expect(shown(page, translator(locale)('home:questions.where'))).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('dir', directionOf(locale));
    const matching = (pattern) => new Set([...fetched].flatMap((url) => url.match(pattern) ?? [])).size;
    expect([matching(/strings-\w+/), matching(/Noto[A-Za-z]+/)]).toEqual([1, script === 'latin' ? 0 : 1]);
    await page.close();
  }
  await demo.close();
});

test.describe('where the operator offers only French and Arabic', () => {
  test.use({ serverOptions: { env: { LANGUAGES: 'fr,ar' } } });

  test('an English phone gets French, and a choice of the two', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('radio', { name: 'Français' })).toBeChecked();
    await expect(page.getByRole('radio')).toHaveCount(2);
  });
});

import { translator } from '../backend/src/platform/words.js';
import { boundariesFile, newElection, square } from '../backend/tests/support/imports.js';
import { byStation, MOST_VOTES, table } from '../backend/tests/support/races.js';
import { dayIn, partOf } from '../backend/tests/support/voting.js';
import { button, link, seen } from './support/polling.js';
import { expect, OFFLINE_READY, shot, shown, test } from './support/test.js';

const t = translator('ur');
// A phone's browser enlarges text by zooming: this is 320 by 568 at 125%.
const LARGE_TEXT = { viewport: { width: 256, height: 454 }, deviceScaleFactor: 1.25 };
const POOR_SIGNAL = { offline: false, latency: 400, downloadThroughput: 50_000, uploadThroughput: 50_000 };
const URDU = {
  'Assembly election': 'اسمبلی کے انتخابات',
  'Town council': 'ٹاؤن کونسل',
  'Polls close': 'پولنگ کا اختتام',
  'Stamp one symbol.': 'صرف ایک نشان پر مہر لگائیں۔',
  '- Identity card': '- شناختی کارڈ',
  'Electoral Office': 'انتخابی دفتر',
  Westfield: 'ویسٹ فیلڈ',
  'Mill Ward': 'مل وارڈ',
  'Mill Village': 'مل گاؤں',
  'Mill School': 'مل اسکول',
  '1 Mill Lane': '1 مل لین',
  'Hill Party': 'پہاڑ پارٹی',
  'River Party': 'دریا پارٹی',
  'Amara Joss': 'عمارہ جوس',
  'Zofia Pell': 'صوفیہ پیل',
  'Ida Roe': 'عائدہ رو',
};
const ballot = (amara = '', zofia = '') =>
  table(`W,Amara Joss,Hill Party,${amara}`, `W,Zofia Pell,River Party,${zofia}`);

/** Two elections today, which the authority wrote in English and then put into Urdu. */
async function translatedElections(server) {
  const admin = await server.admin();
  const assembly = await newElection(server, admin, { date: dayIn(0) });
  await assembly.load('constituencies', boundariesFile([{ code: 'W', name: 'Westfield' }, square(10, 10)]));
  await assembly.load('results', ballot());
  await assembly.load(
    'stations',
    'constituency,code,name,address,opens,closes\nW,1,Mill School,1 Mill Lane,08:00,17:00',
  );
  await assembly.load('districts', 'constituency,code,name,station\nW,41,Mill Village,1');
  const electionId = assembly.id;
  await admin.addKeyDate({ electionId, title: 'Polls close', date: dayIn(0), time: '17:00' });
  await admin.publishGuidePart({ electionId, ...partOf('ballot', 'Stamp one symbol.') });
  await admin.publishGuidePart({ electionId, ...partOf('checklist', '- Identity card') });
  const council = await newElection(server, admin, { title: 'Town council', level: 'local', date: dayIn(0) });
  await council.load('constituencies', 'code,name\nM,Mill Ward');
  await council.load('results', 'constituency,name\nM,Ida Roe');

  const file = ['Name,Spelling', ...Object.entries(URDU).map(String)].join('\n');
  for (const { id: electionId } of [assembly, council]) {
    await admin.importNames({ electionId, script: 'arabic', file });
    for (const { subjectId, original } of (await admin.getTranslations({ electionId })).texts) {
      const wording = { title: URDU[original.title], body: URDU[original.body] };
      await admin.saveTranslation({ electionId, subjectId, language: 'ur', ...wording });
    }
  }
  return assembly;
}

/** Texts that hold English, are cut short, or run off the screen. */
function unreadable(texts) {
  const fits = (text) => {
    const { left, right } = text.getBoundingClientRect();
    const hidden = Math.max(text.scrollWidth - text.clientWidth, text.scrollHeight - text.clientHeight);
    return Math.max(hidden, -left, right - innerWidth) < 2;
  };
  return texts
    .filter((text) => /(?<![.\w])[a-z]{2}/i.test(text.innerText.replace(/UTC|CSV/, '')) || !fits(text))
    .map((text) => text.innerText);
}

test('a first-time voter who reads only Urdu, with large text and a poor signal, votes and follows the result', async ({
  server,
  open,
}) => {
  const assembly = await translatedElections(server);
  const page = await open(null, '/', { ...LARGE_TEXT, ...OFFLINE_READY });
  const device = await page.context().newCDPSession(page);
  await device.send('Network.enable');
  await device.send('Network.emulateNetworkConditions', POOR_SIGNAL);
  const back = () => button(page, t('common:back')).click();
  async function reads(name, ...texts) {
    for (const text of texts) await seen(page, text);
    await shot(page, `voter-${name}`);
    const everyText = page.locator('[dir=auto]').filter({ visible: true });
    expect.soft(await everyText.evaluateAll(unreadable), name).toEqual([]);
  }

  await page.getByRole('radio', { name: 'اردو' }).click();
  await button(page, t('accounts:welcome.browse')).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await reads('home', URDU['Assembly election']);

  await link(page, t('home:questions.how')).click();
  await reads('how', t('guides:question.ballot'));
  await link(page, t('guides:topic.ballot')).click();
  await reads('marking', URDU['Stamp one symbol.']);
  await back();
  await back();
  await link(page, t('home:questions.when')).click();
  await reads('when', URDU['Polls close']);
  await back();
  await link(page, t('home:questions.where')).click();
  await page.getByLabel(t('stations:finder.search')).fill('گاؤں');
  await reads('finder', URDU['Mill Village']);
  await shown(page, URDU['Mill Village']).click();
  await reads('station', URDU['Mill School'], URDU['1 Mill Lane']);
  await link(page, t('guides:day.title')).click();
  await shown(page, URDU['Town council']).click();
  await page.getByRole('radio', { name: URDU['Mill Ward'] }).click();
  const myDay = ['Mill School', 'Amara Joss', 'Ida Roe'].map((name) => URDU[name]);
  await reads('ballots', ...myDay, 'شناختی کارڈ');

  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain(URDU['Ida Roe']);
  await device.detach();
  await page.context().setOffline(true);
  await page.goto('/');
  await reads('offline-home', URDU['Assembly election']);
  await link(page, t('home:modules.day'))
    .filter({ hasText: t('elections:countdown.today') })
    .click();
  await reads('offline-day', ...myDay);
  await back();

  await assembly.load('stationResults', byStation('W,1,Amara Joss,30', 'W,1,Zofia Pell,20'));
  await page.context().setOffline(false);
  await link(page, t('liveResults:title')).click();
  await reads('lead', t('liveResults:mine'), t('liveResults:race.lead', { count: 10 }));
  await assembly.load('results', ballot(100, 125), MOST_VOTES);
  await reads('win', t('liveResults:race.wonBy', { count: 25 }));
  await link(page, URDU.Westfield).first().click();
  await expect(page.getByRole('row', { name: URDU['Zofia Pell'] })).toContainText(
    t('elections:race.elected'),
  );
  await reads('race');
});

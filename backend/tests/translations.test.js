import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { LANGUAGES } from '@election-platform/contract/languages';
import { sheddingLoad } from '../src/http/shedding.js';
import { translator } from '../src/platform/words.js';
import { refused } from './support/client.js';
import { startPushService } from './support/push-service.js';
import { startTestServer } from './support/server.js';
import { dayIn, partOf, votingCountry } from './support/voting.js';

const RULE = '18 سال یا زیادہ عمر کے شہری ووٹ ڈال سکتے ہیں۔';
const NAMES = `Name,Spelling
westfield,ویسٹ فیلڈ
Mill School,مل اسکول
1 Mill Lane,چکی گلی
Zofia Pell,زوفیہ پیل
River Party,دریا پارٹی
Old Quarter,پرانا محلہ
Eastmoor,`;

let server, expo, admin, coming, past, electionId, west, urdu;

beforeEach(async () => {
  expo = await startPushService();
  server = await startTestServer({ env: expo.env });
  ({ admin, coming, past, electionId, west } = await votingCountry(server));
  urdu = server.visitor.reading('ur');
});
afterEach(() => server.close().then(expo.close));

const translate = (subjectId, wording) =>
  admin.saveTranslation({ electionId, subjectId, language: 'ur', ...wording });
const translateRule = (more) => translate(`${electionId}:eligibility`, { body: RULE, ...more });
const ruleFor = async (reader, id = electionId) => (await reader.getGuide({ electionId: id })).parts[0];
const importNames = (file, more) => admin.importNames({ electionId, script: 'arabic', file, ...more });
const pageAt = async (path) => (await fetch(server.url + path)).text();

async function editorsView() {
  const { texts } = await admin.getTranslations({ electionId });
  return texts
    .find(({ topic }) => topic === 'eligibility')
    .translations.find(({ language }) => language === 'ur');
}

test('each reader gets their own language from a cached guide, or the original with a notice', async () => {
  assert.equal((await ruleFor(urdu)).translation, 'missing');
  await translateRule({ byModel: true });
  const { body, translation, original } = await ruleFor(server.visitor.reading('ur-PK,en;q=0.5'));
  assert.deepEqual([body, translation], [RULE, 'model']);
  const stored = await ruleFor(server.visitor);
  assert.equal(original.body, stored.body);
  assert.deepEqual(await ruleFor(server.visitor.reading('en')), stored);
  assert.deepEqual(await ruleFor(server.visitor.reading('fr')), { ...stored, translation: 'missing' });
  assert.match((await urdu.attempt('getGuide', { electionId })).headers.get('vary'), /Accept-Language/);

  await admin.removeTranslation({ electionId, subjectId: `${electionId}:eligibility`, language: 'ur' });
  assert.equal((await ruleFor(urdu)).translation, 'missing');
});

test('once the original changes, no voter sees its translation until it is published again', async () => {
  await translateRule();
  await ruleFor(urdu);
  const { version } = await editorsView();
  await admin.publishGuidePart({ electionId, ...partOf('eligibility', 'You must be 21.') });
  const { body, translation } = await ruleFor(urdu);
  assert.deepEqual(
    [body, translation, (await editorsView()).state],
    ['You must be 21.', 'outdated', 'outdated'],
  );
  const page = await pageAt(`/plain/elections/${electionId}/guide/eligibility?lang=ur`);
  assert.ok(page.includes(translator('ur')('translations:notice.outdated')) && !page.includes(RULE));

  await refused(translateRule({ version }), 'stale_form');
  const mended = { body: 'عمر 21 سال ہو۔', version: (await editorsView()).version };
  await translateRule(mended);
  await translateRule(mended);
  assert.equal((await ruleFor(urdu)).body, mended.body);
});

test('a copied guide brings its translations, and an original can be in any language', async () => {
  await translateRule();
  await admin.copyGuide({ electionId: past.id, fromElectionId: electionId });
  await admin.publishGuidePart({
    electionId: past.id,
    ...partOf('eligibility', (await ruleFor(admin)).body),
  });
  assert.equal((await ruleFor(urdu, past.id)).body, RULE);

  await refused(translateRule({ language: 'en' }), 'same_language');
  await admin.setOriginalLanguage({ electionId, language: 'fr' });
  assert.equal((await ruleFor(admin.reading('en'))).translation, 'missing');
  assert.equal((await ruleFor(admin.reading('fr'))).translation, undefined);
});

test('titles and key dates reach Home and the calendar, which takes them as a newer revision', async () => {
  const calendar = async () =>
    String(await server.visitor.downloadCalendar({ electionId, lang: 'ur-PK' })).replaceAll('\r\n ', '');
  const sequenceOf = (file) => Number(/SEQUENCE:(\d+)/.exec(file)[1]);
  const { id } = await admin.addKeyDate({
    electionId,
    title: 'Postal votes',
    note: 'Use P2',
    date: dayIn(5),
    time: '۹:۳۰',
  });
  const before = await calendar();
  await refused(translate(id, { title: 'ڈاک ووٹ' }), 'required');
  await translate(id, { title: 'ڈاک ووٹ', note: 'فارم بھریں' });
  await translate(electionId, { title: 'آئندہ الیکشن' });

  assert.equal((await urdu.getHome()).elections[0].title, 'آئندہ الیکشن');
  assert.equal((await server.visitor.getHome()).elections[0].title, 'Coming election');
  assert.equal((await urdu.getKeyDates({ electionId })).items[0].time, '09:30');
  const file = await calendar();
  assert.match(file, /SUMMARY:.*ڈاک ووٹ/);
  assert.ok(sequenceOf(file) > sequenceOf(before));
});

test('an official alert is pushed, listed and read in the language of each resident', async () => {
  const area = { id: west.areaId };
  const [sana, luc] = [
    await server.person({ area, language: 'ur' }),
    await server.person({ area, language: 'fr' }),
  ];
  const phones = { ur: await expo.phoneOf(sana), fr: await expo.phoneOf(luc) };
  const translations = { ur: { text: 'اسٹیشن بدل گیا' } };
  const { id: alertId } = await admin.sendAlert({
    targetKind: 'constituency',
    targetId: area.id,
    text: 'Moved',
    translations,
  });
  await server.runJobs();

  for (const [language, phone] of Object.entries(phones))
    assert.equal(expo.sentTo(phone)[0].body, translator(language)('alerts:noticeKinds.alert.sent.official'));
  assert.match(expo.sentTo(phones.ur)[0].body, /\p{sc=Arabic}/u);
  assert.equal((await sana.reading('ur').listNotifications()).items[0].title, translations.ur.text);
  assert.equal((await sana.reading('ur').getAlert({ alertId })).text, translations.ur.text);
  const { text, translation } = await luc.reading('fr').getAlert({ alertId });
  assert.deepEqual([text, translation], ['Moved', 'missing']);
});

test('an account starts in the language in which it was registered, with a number pasted from Urdu text', async () => {
  const phone = '\u202a+۹۲ ۳۰۰ ۱۲۳۴۵۶۷\u202c';
  const { user } = await urdu.register({
    name: 'Sana',
    phone,
    password: 'a long password',
    acceptTerms: true,
  });
  assert.deepEqual([user.language, user.phone], ['ur', '+923001234567']);
});

test('imported spellings are shown to readers of their script, and find every kind of name', async () => {
  await coming.load('districts', 'code,name,constituency,station\nD1,Old Quarter,W,Mill School');
  await urdu.getResults({ constituencyId: west.id });
  assert.equal((await importNames(NAMES, { dryRun: true })).imported, 6);
  assert.equal((await importNames(NAMES)).imported, 6);
  const searches = [
    ['listConstituencies', { electionId }, 'ویسٹ فیلڈ'],
    ['listAreas', {}, 'ویسٹ فیلڈ'],
    ['listStations', { constituencyId: west.id }, 'مل اسکول'],
    ['listDistricts', { electionId }, 'پرانا محلہ'],
    ['listProfiles', {}, 'زوفیہ پیل'],
    ['listParties', {}, 'دریا پارٹی'],
  ];
  for (const [call, input, spelling] of searches) {
    const { items } = await urdu[call]({ ...input, q: spelling.slice(0, -1) });
    assert.deepEqual(
      items.map(({ name }) => name),
      [spelling],
      call,
    );
  }
  const { results } = await server.visitor.reading('ar').getResults({ constituencyId: west.id });
  assert.deepEqual(results.find(({ party }) => party === 'دریا پارٹی').original, {
    name: 'Zofia Pell',
    party: 'River Party',
  });
  assert.equal(
    (await admin.reading('hi').getResults({ constituencyId: west.id })).constituency.name,
    'Westfield',
  );
  assert.match(await pageAt(`/plain/constituencies/${west.id}/stations?lang=ur`), /مل اسکول.*چکی گلی/);
});

test('the downloaded list imports unchanged, bad rows are named, and a dash removes a spelling', async () => {
  await importNames(NAMES);
  const again = await importNames(await admin.reading('ur').downloadNames({ electionId, script: 'arabic' }));
  assert.deepEqual([again.imported, again.unchanged, again.rejectedCount], [0, 5, 0]);

  const { rejectedRows } = await importNames(
    'Name,Spelling\nNowhere,کہیں\nEastmoor,East\nWestfield,-\nWestfield,مغرب',
  );
  assert.deepEqual(
    rejectedRows.map(({ row }) => row),
    [2, 3, 5],
  );
  assert.deepEqual((await urdu.listAreas({ q: 'ویسٹ' })).items, []);
});

test('a script-free page keeps its language across links and forms, offers the others, and fails in it too', async () => {
  for (const language of Object.keys(LANGUAGES)) {
    const page = await pageAt(`/plain/elections/${electionId}?lang=${language}`);
    for (const [, href] of page.matchAll(/href="(\/[^"]*)"/g))
      assert.ok(href.endsWith(`lang=${language}`), href);
    assert.ok(page.includes(`name="lang" value="${language}"`));
    assert.equal(page.match(/href="\?lang=/g).length, Object.keys(LANGUAGES).length - 1);
  }
  const missing = await fetch(`${server.url}/p/nothing`, { headers: { 'accept-language': 'ur' } });
  assert.equal(missing.status, 404);
  assert.match(missing.headers.get('vary'), /Accept-Language/);
  assert.match(await missing.text(), /lang="ur" dir="rtl".*<h1>\p{sc=Arabic}/u);
});

test('a browser that a busy server turns away is told so in its language', () => {
  const admission = { isKeepingUp: () => false, wait: ({ turnAway }) => turnAway() };
  const req = { method: 'GET', url: '/plain', headers: { accept: 'text/html', 'accept-language': 'ur-PK' } };
  let sent;
  sheddingLoad(admission)(req, { writeHead: () => ({ end: (page) => (sent = String(page)) }) });
  assert.match(sent, /dir="rtl".*<h1>\p{sc=Arabic}/u);
});

import { partOf, votingCountry } from '../backend/tests/support/voting.js';
import { translator } from '../backend/src/platform/words.js';
import { chooseFile, field, press } from './support/admin.js';
import { expect, shot, shown, test } from './support/test.js';

const URDU = { locale: 'ur-PK' };
const RULE = 'اٹھارہ سال یا زیادہ عمر کے شہری ووٹ ڈال سکتے ہیں۔';
const inUrdu = translator('ur');

test('a guide is translated, read in Urdu, and falls back when its original changes', async ({
  server,
  open,
}) => {
  const { admin, electionId } = await votingCountry(server);
  const editor = await open(admin, `/admin/elections/${electionId}/translations`);
  await shown(editor, translator()('guides:topic.eligibility')).click();
  await field(editor, /^Text/).fill(RULE);
  await shot(editor, 'translate');
  await press(editor, 'Publish translation');
  await expect(shown(editor, 'Translated: 1 of 4')).toBeVisible();

  const voter = await open(null, `/vote/eligibility?electionId=${electionId}`, {
    ...URDU,
    colorScheme: 'dark',
  });
  await expect(shown(voter, RULE)).toBeVisible();
  await shot(voter, 'guide-urdu');
  await press(voter, inUrdu('translations:showOriginal'));
  await expect(shown(voter, 'Citizens aged 18')).toBeVisible();

  await admin.publishGuidePart({ electionId, ...partOf('eligibility', 'You must be 21.') });
  await voter.reload();
  await expect(shown(voter, inUrdu('translations:notice.outdated'))).toBeVisible();
  await expect(shown(voter, 'You must be 21.')).toBeVisible();
  await editor.reload();
  await expect(shown(editor, 'Out of date', { exact: true })).toBeVisible();
  await shot(editor, 'translations');

  await voter.goto(`/plain/elections/${electionId}/dates`);
  await shot(voter, 'plain-urdu');
  await voter.getByRole('link', { name: 'हिन्दी' }).click();
  await expect(voter.getByRole('heading', { level: 1 })).toHaveText(translator('hi')('guides:dates.title'));
  await voter.getByRole('link', { name: translator('hi')('guides:plain.app') }).click();
  await expect(shown(voter, translator('hi')('guides:dates.remember'))).toBeVisible();
  await shot(voter, 'dates-hindi');
});

test('imported names show in Urdu, and an editor who reads Urdu still edits the original', async ({
  server,
  open,
}) => {
  const { admin, electionId, west } = await votingCountry(server);
  const editor = await open(admin, `/admin/elections/${electionId}/names`);
  await chooseFile(editor, 'names.csv', 'Name,Spelling\nMill School,مل اسکول\nNowhere,کہیں');
  await expect(shown(editor, 'Nothing in this election has this name.')).toBeVisible();
  await shot(editor, 'names');
  await press(editor, 'Save these names');
  await expect(shown(editor, 'Names saved')).toBeVisible();

  const page = await open(admin, `/admin/constituencies/${west.id}/stations`, URDU);
  await shown(page, 'مل اسکول').click();
  await expect(page.locator('input[value="Mill School"]')).toBeVisible();
});

test('an official alert is written in two languages', async ({ server, open }) => {
  const { admin, west } = await votingCountry(server);
  const resident = await server.person({ area: { id: west.areaId } });
  const t = translator();
  const page = await open(admin, '/alerts/new');
  await shown(page, t('alerts:compose.wholeElection')).click();
  await press(page, t('alerts:compose.election'));
  await shown(page, 'Coming election').click();
  await field(page, t('alerts:compose.message')).fill('Polls stay open until ten.');
  await page.getByRole('checkbox', { name: 'اردو' }).click();
  await field(page, /^Message \(/).fill('پولنگ دس بجے تک جاری رہے گی۔');
  await shot(page, 'alert');
  await press(page, t('alerts:compose.send'));
  await press(page, t('alerts:compose.sendNow'));
  await expect(page).toHaveURL(/alerts\/[\da-f-]{36}/);
  await server.runJobs();
  await expect(shown(await open(resident, '/alerts', URDU), 'پولنگ دس بجے')).toBeVisible();
});

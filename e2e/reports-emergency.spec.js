import { startPushService } from '../backend/tests/support/push-service.js';
import { smallTeam } from '../backend/tests/support/teams.js';
import { test as base, expect, OFFLINE_READY, shot, shown } from './support/test.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async expo({}, provide) {
    const expo = await startPushService();
    await provide(expo);
    expo.close();
  },
  serverOptions: ({ expo }, provide) => provide({ env: expo.env }),
});

const TEXT = 'A crowd is forcing the school gate';
const banner = (page) => page.getByRole('link', { name: /Emergency from Wale Worker/ });

/** Three taps and the text, from any tab. */
async function sendEmergency(page) {
  await page.getByRole('button', { name: 'Speak up', exact: true }).click();
  await page.getByRole('link', { name: /Report an emergency/ }).click();
  await expect(page.getByLabel('What is happening, and where?')).toBeFocused();
  await expect(shown(page, 'This is not an emergency service')).toBeVisible();
  await page.keyboard.type(TEXT);
  await shot(page, 'emergency-compose');
  await page.getByRole('button', { name: 'Send emergency' }).click();
}

test('Acceptance check 6: a field member’s emergency notifies the lead and the owner', async ({
  server,
  open,
  expo,
}) => {
  const team = await smallTeam(server);
  const phones = [await expo.phoneOf(team.lead), await expo.phoneOf(team.owner)];
  const lead = await open(team.lead, '/alerts');
  const owner = await open(team.owner, '/alerts', { colorScheme: 'dark' });
  const worker = await open(team.worker, '/menu');
  for (const page of [lead, owner]) await expect(page.getByRole('heading', { name: 'Alerts' })).toBeVisible();

  await sendEmergency(worker);
  await expect(shown(worker, 'Received. Nobody has taken it yet')).toBeVisible();
  await shot(worker, 'emergency-received');
  for (const page of [lead, owner]) {
    await expect(shown(page, 'Emergency: someone needs help now')).toBeVisible();
    await expect(banner(page)).toBeVisible();
  }
  const alarmsTo = (phone) => expo.sentTo(phone).filter((push) => push.channelId === 'emergency').length;
  await expect.poll(() => phones.map(alarmsTo)).toEqual([1, 1]);
  await shot(owner, 'emergency-banner');

  await banner(lead).click();
  await expect(shown(lead, 'Nobody has taken this yet')).toBeVisible();
  await shot(lead, 'emergency-waiting');
  await lead.getByRole('button', { name: "I'm handling this" }).click();
  await expect(shown(worker, 'Lena Lead is handling this')).toBeVisible();
  await expect(banner(owner)).toBeHidden();
});

test('offline, an emergency says Not sent and offers to dial the lead, then goes on reconnecting', async ({
  server,
  open,
}) => {
  const team = await smallTeam(server);
  const worker = await open(team.worker, '/menu', OFFLINE_READY);
  await expect(worker.getByRole('link', { name: /Field reports/ })).toBeVisible();
  await worker.context().setOffline(true);

  await sendEmergency(worker);
  await expect(shown(worker, 'Nobody has been alerted yet')).toBeVisible();
  await expect(shown(worker, 'Not sent', { exact: true }).first()).toBeVisible();
  await expect(worker.getByRole('button', { name: 'Call Lena Lead on +2348030000001' })).toBeVisible();
  await shot(worker, 'emergency-unsent');
  await worker.getByRole('button', { name: 'Back' }).click();
  const reminder = worker.getByRole('link', { name: /Your emergency has not been sent/ });
  await reminder.click();
  expect((await team.lead.listEmergencies()).count).toBe(0);

  await worker.context().setOffline(false);
  await expect(shown(worker, 'Received. Nobody has taken it yet')).toBeVisible();
  expect((await team.lead.listEmergencies()).items.map(({ text }) => text)).toEqual([TEXT]);
});

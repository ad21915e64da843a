import { smallTeam } from '../backend/tests/support/teams.js';
import { expect, shot, shown, test } from './support/test.js';

async function send(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send alert' }).click();
  await page.getByRole('button', { name: 'Send now' }).click();
  await expect(page).toHaveURL(/alerts\/[0-9a-f-]{36}/);
}

test("a candidate's alert reaches a resident's open feed, and the resident mutes and unmutes them", async ({
  server,
  open,
}) => {
  const area = await server.area();
  const resident = await open(await server.person({ area }), '/alerts', { colorScheme: 'dark' });
  await expect(shown(resident, 'No alerts yet')).toBeVisible();

  const candidate = await open(await server.candidate({ area, name: 'Mira Vale' }), '/alerts/new');
  await expect(shown(candidate, 'Reaches 1 person in Riverside')).toBeVisible();
  await candidate.getByRole('button', { name: 'Send alert' }).click();
  await expect(shown(candidate, 'Fill this in.')).toBeVisible();
  await shot(candidate, 'alert-composer');
  await send(candidate, 'Open meeting on Thursday at six.');

  const entry = resident.getByRole('link', { name: /Mira Vale.*Open meeting.*Campaign message/ });
  await expect(entry).toContainText('New');
  await shot(resident, 'alert-feed');
  await entry.click();
  await resident.getByRole('button', { name: 'Mute this sender' }).click();
  await resident.getByRole('button', { name: 'Mute sender' }).click();
  await expect(shown(resident, 'You muted Mira Vale.')).toBeVisible();
  await shot(resident, 'alert-muted');
  await resident.goBack();
  await expect(entry).not.toContainText('New');

  await resident.getByRole('link', { name: 'Notification settings' }).click();
  await resident.getByRole('switch', { name: 'Surveys' }).click();
  await shot(resident, 'notification-settings');
  await resident.getByRole('button', { name: 'Unmute Mira Vale' }).click();
  await expect(shown(resident, 'Muted senders')).toBeHidden();
  await resident.reload();
  await expect(resident.getByRole('switch', { name: 'Surveys' })).not.toBeChecked();
});

test("an owner alerts one lead's branch, after seeing how many that is", async ({ server, open }) => {
  const { owner, worker, join } = await smallTeam(server);
  await join({ name: 'Pat Peer' });
  const page = await open(owner, '/alerts/new');
  await page.getByRole('radio', { name: /Riverside campaign/ }).click();
  await expect(shown(page, 'Reaches 3 people')).toBeVisible();
  await page.getByRole('button', { name: /Who in the team/ }).click();
  await shown(page, 'Lena Lead').first().click();
  await expect(shown(page, 'Reaches 2 people')).toBeVisible();
  await shot(page, 'alert-branch');
  await send(page, 'Meet at the depot.');

  const feed = await open(worker, '/alerts');
  await expect(shown(feed, 'Meet at the depot.')).toBeVisible();
  await feed.getByRole('button', { name: 'Mark all as read' }).click();
  await expect.poll(() => worker.countUnread()).toEqual({ count: 0 });
});

test('a resident reports an alert, and an administrator finds its words in the queue', async ({
  server,
  open,
}) => {
  const area = await server.area();
  const [candidate, resident] = [await server.candidate({ area }), await server.person({ area })];
  const text = 'Voting has moved to Friday';
  const { id } = await candidate.sendAlert({ targetKind: 'constituency', targetId: area.id, text });
  const page = await open(resident, `/alerts/${id}`);
  await page.getByRole('button', { name: 'Report this alert' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: /^Report/ }).click();
  await sheet.getByRole('radio').first().click();
  await sheet.getByRole('button', { name: /^Send/ }).click();
  await expect(sheet).toHaveCount(0);
  await expect(shown(await open(await server.admin(), '/admin/moderation'), text)).toBeVisible();
});

import { button } from './support/complaints.js';
import { expect, shot, shown, test } from './support/test.js';

async function tabTo(page, target) {
  await target.waitFor();
  for (let presses = 0; presses < 40; presses += 1) {
    if (await target.evaluate((node) => node.matches(':focus'))) return;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function press(page, target, key = 'Enter') {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

test('a citizen files a complaint with the keyboard alone', async ({ server, open }) => {
  const page = await open(await server.person({ area: await server.area('Hendon') }));
  const { keyboard } = page;
  const speakUp = button(page, 'Speak up');
  const sheet = page.getByRole('dialog');

  await press(page, speakUp);
  await expect(button(sheet, 'Close')).toBeFocused();
  for (let presses = 0; presses < 6; presses += 1) {
    await keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await keyboard.press('Escape');
  await expect(speakUp).toBeFocused();
  await shot(page, 'keyboard-focus');

  await keyboard.press('Enter');
  await press(page, sheet.getByRole('link', { name: /File a complaint/ }));
  const title = page.getByLabel('Title');
  await title.waitFor();
  await expect(page.locator(':focus')).toHaveText('New complaint');
  await press(page, title);
  await expect(title).toHaveAttribute('aria-invalid', 'true');
  await keyboard.type('No water on Mill Lane');
  const water = page.getByRole('radio', { name: 'Water' });
  await press(page, water, 'ArrowLeft');
  await expect(page.getByRole('radio', { name: 'Other' })).toBeFocused();
  await keyboard.press('ArrowRight');
  await keyboard.press('Space');
  await expect(water).toBeChecked();
  await keyboard.press('Shift+Tab');
  await keyboard.press('Enter');

  await press(page, page.getByLabel('Place in words'));
  await press(page, button(page, 'Send complaint'));
  await expect(shown(page, '0 supports')).toBeVisible();
  await expect(button(page, 'Invite your neighbours')).toBeVisible();
});

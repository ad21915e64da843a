import { PASSWORD } from '../backend/tests/support/fixtures.js';
import { box, button, link, signIn, title } from './support/accounts.js';
import { expect, OFFLINE_READY, shown, test } from './support/test.js';

const NEW_PASSWORD = 'a newer password';
const stored = (page) => page.evaluate('JSON.stringify(localStorage)');
/** Covered screens included. */
const everything = (page) =>
  page.evaluate(
    `document.body.textContent + [...document.querySelectorAll('input, textarea')].map((field) => field.value)`,
  );

async function signedIn(page, server) {
  const person = await server.person({ name: 'Ada Obi', area: await server.area() });
  await page.goto('/sign-in');
  await signIn(page, person.user.email);
  await expect(title(page)).toHaveText('Hello, Ada Obi');
  return person;
}

async function endFromElsewhere(page, person) {
  await person.changePassword({ password: PASSWORD, newPassword: NEW_PASSWORD });
  await expect(shown(page, 'You were signed out.')).toBeVisible();
}

const LEFT_OPEN = {
  async 'a filled form with its question'(page) {
    await page.goto('/role-request');
    await page.getByRole('radio', { name: /^Observer/ }).click();
    await box(page, 'Organisation name').fill('Quiet Watch');
    await button(page, 'Send my request').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    return /Quiet Watch|Send without proof/;
  },
  async 'a recovery code'(page) {
    await link(page, 'Get my code').click();
    await box(page, 'Your password').fill(PASSWORD);
    await button(page, 'Make my code').click();
    return new RegExp(`${await page.getByTestId('secret-code').textContent()}|${PASSWORD}`);
  },
  async 'a draft'(page) {
    await page.goto('/complaints/new');
    await page.getByRole('textbox').first().fill('The landlord next door');
    await expect.poll(() => stored(page)).toContain('landlord');
    return /landlord/;
  },
};

for (const [what, leaveOpen] of Object.entries(LEFT_OPEN)) {
  test(`the next person finds nothing of ${what} after the server ends a session`, async ({
    page,
    server,
  }) => {
    const ada = await signedIn(page, server);
    const secret = await leaveOpen(page);
    await endFromElsewhere(page, ada);
    expect(await everything(page)).not.toMatch(secret);

    await signIn(page, (await server.person()).user.email);
    await expect(page).not.toHaveURL(/sign-in/);
    expect((await everything(page)) + (await stored(page))).not.toMatch(secret);
    expect(await stored(page)).not.toContain(ada.id);
  });
}

for (const [who, heading] of [
  ['the same person', 'Recovery code'],
  ['another', 'Hello, Ben'],
]) {
  test(`after an expiry, ${who} lands on "${heading}"`, async ({ page, server }) => {
    const [ada, ben] = [await signedIn(page, server), await server.person({ name: 'Ben' })];
    await link(page, 'Get my code').click();
    await expect(title(page)).toHaveText('Recovery code');
    await endFromElsewhere(page, ada);
    await (who === 'another' ? signIn(page, ben.user.email) : signIn(page, ada.user.email, NEW_PASSWORD));
    await expect(title(page)).toHaveText(heading);
  });
}

test('a sign-out made offline clears other tabs, and reaches the server when the signal returns', async ({
  open,
  server,
}) => {
  const person = await server.person();
  const page = await open(person, '/settings', OFFLINE_READY);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/settings/password');
  await box(otherTab, 'Current password').fill(PASSWORD);

  // Chromium's offline mode now and then lets a request through.
  await page.context().route('**/api/auth/logout*', (route) => route.abort());
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(link(page, 'Sign in')).toBeVisible();
  await expect.poll(() => everything(otherTab)).not.toContain(PASSWORD);
  await page.reload();
  expect((await person.attempt('getMe')).status).toBe(200);
  expect(await stored(page)).not.toContain(person.token);

  await page.context().unrouteAll();
  await page.context().setOffline(false);
  await expect.poll(async () => (await person.attempt('getMe')).status).toBe(401);
});

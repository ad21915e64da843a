import { setupLink } from '../backend/src/services/accounts/setup.js';
import { PASSWORD, samplePhoto } from '../backend/tests/support/fixtures.js';
import { box, button, fillAccount, link, signIn, title } from './support/accounts.js';
import { expect, shot, shown, test } from './support/test.js';

test('Acceptance check 1: registering on a fresh install lands on Home as a citizen, with empty sections', async ({
  page,
}) => {
  await page.goto('/');
  await link(page, 'Create an account').click();
  await fillAccount(page, '+44 7400 123456');
  await shot(page, 'register');
  await button(page, 'Create my account').click();

  await expect(title(page)).toHaveText('Hello, Ada Obi');
  await expect(shown(page, 'Citizen', { exact: true })).toBeVisible();
  for (const sentence of [
    'No complaints in your area yet',
    'No surveys for you right now',
    'No upcoming elections yet',
    'No news yet',
  ])
    await expect(shown(page, sentence)).toBeVisible();
  await shot(page, 'home-empty');
  await page.reload();
  await expect(title(page)).toHaveText('Hello, Ada Obi');
});

test('a refused registration says why beside the field and keeps what was typed', async ({
  page,
  server,
}) => {
  await server.area('Riverside');
  const { user } = await server.person();
  await page.goto('/register');
  await fillAccount(page, user.email.toUpperCase());
  await page.getByRole('button', { name: /^Home constituency/ }).click();
  await box(page, 'Search by name or code').fill('river');
  await shot(page, 'area-picker');
  await page.getByRole('radio', { name: /Riverside/ }).click();
  await button(page, 'Create my account').click();

  await expect(shown(page, 'An account already uses this. Sign in instead.')).toBeVisible();
  await expect(box(page, 'Your name')).toHaveValue('Ada Obi');
  await shot(page, 'register-refused');
  await box(page, 'Phone number or e-mail').fill('ada@example.org');
  await button(page, 'Create my account').click();
  await expect(shown(page, 'Citizen · Riverside')).toBeVisible();
});

test('a link to a private screen leads through sign-in and back, as does a session that the server ended', async ({
  page,
  server,
}) => {
  const person = await server.person({ name: 'Ada Obi' });
  await page.goto('/settings/details');
  await signIn(page, person.user.email, 'not the password');
  await expect(shown(page, 'That contact and password do not match.')).toBeVisible();
  await shot(page, 'sign-in');
  await signIn(page, person.user.email);
  await expect(box(page, 'Your name')).toHaveValue('Ada Obi');

  await person.changePassword({ password: PASSWORD, newPassword: 'a newer password' });
  await expect(shown(page, 'You were signed out.')).toBeVisible();
  await signIn(page, person.user.email, 'a newer password');
  await expect(title(page)).toHaveText('Name and details');
});

test('signing in never follows a link to another site', async ({ page, server }) => {
  const { user } = await server.person();
  await page.goto('/sign-in?next=//elsewhere.invalid/x');
  await signIn(page, user.email);
  await expect(page).toHaveURL(`${server.url}/`);
});

test('the recovery code offered on Home resets a forgotten password after signing out', async ({
  open,
  server,
}) => {
  const person = await server.person({ name: 'Ada Obi' });
  const page = await open(person);
  await link(page, 'Get my code').click();
  await box(page, 'Your password').fill(PASSWORD);
  await button(page, 'Make my code').click();
  const code = await page.getByTestId('secret-code').textContent();
  await shot(page, 'recovery');
  await button(page, 'I have saved it').click();
  await expect(link(page, 'Get my code')).toBeHidden();

  await link(page, 'Menu').click();
  await link(page, 'Settings').click();
  await shot(page, 'settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(async () => (await person.attempt('getMe')).status).toBe(401);

  await link(page, 'Sign in').click();
  await button(page, 'Forgot your password?').click();
  await box(page, 'Recovery or reset code').fill(code);
  await box(page, 'Phone number or e-mail').fill(person.user.email);
  await box(page, 'New password').fill('a newer password');
  await button(page, 'Set my new password').click();
  await expect(title(page)).toHaveText('Hello, Ada Obi');
});

test('settings save details and constituencies, ask before losing an edit, and give the data as a file', async ({
  open,
  server,
}) => {
  const person = await server.person({ area: await server.area('Riverside') });
  await server.area('Dockers union', { ownSet: true });
  const page = await open(person, '/settings');
  await link(page, 'Name and details').click();
  await box(page, 'Birth year').fill('١٩٩٠');
  await page.getByRole('checkbox', { name: 'Health' }).click();
  await shot(page, 'details');
  await button(page, 'Back').click();
  await shot(page, 'leave');
  await button(page, 'Keep editing').click();
  await button(page, 'Save changes').click();

  await link(page, 'Constituencies').click();
  await button(page, 'Add a constituency').click();
  await page.getByRole('radio', { name: /Dockers union/ }).click();
  await button(page, 'Join it').click();
  await expect(button(page, 'Remove Dockers union')).toBeVisible();
  await shot(page, 'constituencies');
  expect(await person.getMe()).toMatchObject({ birthYear: 1990, themes: ['health'] });

  await button(page, 'Back').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect((await download).suggestedFilename()).toBe('my-data.json');
});

test('the chosen theme outlasts a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(8, 20, 14)');
});

test('an account is deleted in the app, or on a page without scripts', async ({ open, server }) => {
  const [first, second] = await server.people(2);
  const app = await open(first, '/settings/delete');
  await box(app, 'Your password').fill(PASSWORD);
  await shot(app, 'delete');
  await button(app, 'Delete my account').click();
  await button(app, 'Delete it for good').click();
  await expect(shown(app, 'Your account is deleted.')).toBeVisible();
  await expect(link(app, 'Sign in')).toBeVisible();

  const web = await open(null, '/delete-account', { javaScriptEnabled: false });
  await web.getByLabel('Phone number or e-mail').fill(second.user.email);
  await web.getByLabel('Password').fill(PASSWORD);
  await button(web, 'Delete my account for good').click();
  await expect(title(web)).toHaveText('Your account is deleted');
  expect(await server.ctx.db.read.selectFrom('users').select('id').execute()).toEqual([]);
});

test('the first administrator sets the server up, reads a proof, approves a candidate and issues a reset code', async ({
  open,
  page,
  server,
}) => {
  const person = await server.person({ name: 'Miriam Oka', area: await server.area('Riverside') });
  const phone = await open(person, '/role-request');
  await phone.getByRole('radio', { name: /^Candidate/ }).click();
  await phone.getByRole('button', { name: /^Constituency that you stand in/ }).click();
  await phone.getByRole('radio', { name: /Riverside/ }).click();
  await button(phone, 'Send my request').click();
  await button(phone, 'Add proof first').click();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Add a file').click();
  await (
    await chooser
  ).setFiles({ name: 'nomination.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await expect(shown(phone, 'nomination.jpg')).toBeVisible();
  await shot(phone, 'role-request');
  await button(phone, 'Send my request').click();
  await expect(shown(phone, 'Your request is sent')).toBeVisible();

  await page.goto(await setupLink(server.ctx));
  await fillAccount(page, 'admin@example.org');
  await button(page, 'Become the administrator').click();
  await expect(page).toHaveURL(/\/admin$/);
  await page.goto('/admin/role-requests');
  await link(page, 'Miriam Oka').click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty('naturalWidth', 320);
  await shot(page, 'review');
  await button(page, 'Approve').click();
  await expect(shown(page, 'No requests are waiting')).toBeVisible();

  await link(phone, 'Go to Home').click();
  await expect(shown(phone, 'No team members — add one')).toBeVisible();
  await shot(phone, 'home-candidate');

  await page.goto('/admin/users');
  await box(page, 'Name, phone or e-mail').fill('miriam');
  await link(page, 'Miriam Oka').click();
  await page.getByRole('button', { name: /^Issue a reset code/ }).click();
  await box(page, 'Reason').fill('Came to the office');
  await button(page, 'Issue the code').click();
  const code = await page.getByTestId('secret-code').textContent();
  await shot(page, 'user');
  await server.visitor.resetPassword({ email: person.user.email, code, password: 'a newer password' });
});

test('a mis-tap does not change the home constituency, and the recovery offer returns after "Not now"', async ({
  open,
  server,
}) => {
  const person = await server.person({ area: await server.area('Riverside') });
  await server.area('Hilltop');
  const page = await open(person, '/settings/constituencies');
  for (const [answer, home] of [
    ['Cancel', 'Riverside'],
    ['Make it my home', 'Hilltop'],
  ]) {
    await page.getByRole('button', { name: /^Riverside/ }).click();
    await page.getByRole('radio', { name: /Hilltop/ }).click();
    await button(page, answer).click();
    await expect(page.getByRole('button', { name: home })).toBeVisible();
    expect((await person.getMe()).constituencyName).toBe(home);
  }

  await page.goto('/');
  await button(page, 'Not now').click();
  await expect(link(page, 'Get my code')).toBeHidden();
  await page.reload();
  await expect(link(page, 'Get my code')).toBeVisible();
});

test('a refused proof is named', async ({ open, server }) => {
  const page = await open(await server.person(), '/role-request');
  await page.getByRole('radio', { name: /^Candidate/ }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a file').click();
  await (
    await chooser
  ).setFiles([
    { name: 'good.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() },
    { name: 'broken.pdf', mimeType: 'application/pdf', buffer: Buffer.from('not a PDF') },
  ]);
  await expect(shown(page, 'good.jpg')).toBeVisible();
  await button(page, 'Send my request').click();
  await expect(shown(page, /^broken\.pdf: /)).toBeVisible();
});

test("an account's page lifts its suspension, and fits a very long name and address", async ({
  open,
  server,
}) => {
  const admin = await server.admin();
  const person = await server.person({
    name: 'W'.repeat(100),
    email: `${'w'.repeat(64)}@${'m'.repeat(60)}.org`,
  });
  await admin.suspendAccount({ userId: person.id, reason: 'Spam' });
  const page = await open(admin, `/admin/users/${person.id}`, { viewport: { width: 320, height: 640 } });
  await expect(shown(page, 'Spam')).toBeVisible();
  await shot(page, 'user-suspended');
  await button(page, 'End suspension').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Apologised');
  await button(page, 'End it').click();
  await expect.poll(async () => (await person.getMe()).suspended).toBe(false);

  await page.getByRole('button', { name: /^Release / }).click();
  const { x, width } = await shown(page, /can no longer sign in/).boundingBox();
  await shot(page, 'release');
  expect(x + width).toBeLessThanOrEqual(320);
  await expect(button(page, 'Release the contact')).toBeInViewport();
});

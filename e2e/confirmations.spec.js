import { startServerWithCodes } from '../backend/tests/support/codes.js';
import { PASSWORD } from '../backend/tests/support/fixtures.js';
import { box, button, fillAccount, link, title } from './support/accounts.js';
import { expect, shot, shown, test } from './support/test.js';

test.use({
  async server({ serverOptions }, provide) {
    const server = await startServerWithCodes(serverOptions);
    await provide(server);
    await server.close();
  },
});

test('a contact is confirmed through a mail outage and a reload, and then resets the password', async ({
  open,
  page: visitor,
  server,
}) => {
  const email = 'ada.obi@example.org';
  const page = await open(await server.person({ name: 'Ada Obi', email }), '/settings/contacts');
  await expect(link(page, 'Not confirmed')).toBeVisible();
  await shot(page, 'contacts');
  await link(page, 'Not confirmed').click();
  await expect(box(page, 'E-mail address')).toHaveValue(email);
  await server.mail.stop();
  await button(page, 'Send me a code').click();
  await expect(shown(page, 'Sending is delayed.')).toBeVisible();
  const overview = await open(await server.admin(), '/admin', { colorScheme: 'dark' });
  await expect(shown(overview, 'The mail server is down')).toBeVisible();
  await shot(overview, 'gateway-down');

  await server.mail.start();
  server.clock.advance(30_000);
  const code = await server.codeFor(email);
  await page.goto('/confirm?next=/settings/contacts');
  await box(page, 'Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'That is not the code.')).toBeVisible();
  await shot(page, 'confirm-code');
  await box(page, 'Six-digit code').fill(code);
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Confirmed', { exact: true })).toBeVisible();

  await visitor.goto('/reset');
  await box(visitor, 'Phone number or e-mail').fill(email);
  await button(visitor, 'Send me a code').click();
  await expect(shown(visitor, 'a code is on its way')).toBeVisible();
  await box(visitor, 'Recovery or reset code').fill(await server.codeFor(email));
  await box(visitor, 'New password').fill('a newer password');
  await shot(visitor, 'reset');
  await button(visitor, 'Set my new password').click();
  await expect(title(visitor)).toHaveText('Hello, Ada Obi');
});

test('someone with only a phone number adds an address to confirm, and asks for a second code', async ({
  open,
  server,
}) => {
  const person = await server.person({ email: null, phone: '+447400123456' });
  const page = await open(person, '/confirm?next=/terms', { colorScheme: 'dark' });
  await box(page, 'E-mail address').fill('ada@example.org');
  await box(page, 'Your password').fill(PASSWORD);
  await shot(page, 'confirm-new');
  await button(page, 'Send me a code').click();
  await button(page, 'Send a new code').click();
  await expect(shown(page, 'A new code is on its way.')).toBeVisible();
  await box(page, 'Six-digit code').fill(await server.codeFor('ada@example.org'));
  await button(page, 'Confirm').click();
  await expect(title(page)).toHaveText('Terms of use');
  expect(await person.getMe()).toMatchObject({ emailConfirmed: true, phone: '+447400123456' });
});

test('the real owner of a taken address registers with a code', async ({ page, server }) => {
  const squatter = await server.person({ email: 'ada@example.org' });
  await page.goto('/register');
  await fillAccount(page, 'ada@example.org');
  await button(page, 'Create my account').click();
  await button(page, 'It is mine: send me a code').click();
  await expect(box(page, 'Six-digit code')).toBeVisible();
  await box(page, 'Six-digit code').fill(await server.codeFor('ada@example.org'));
  await shot(page, 'register-claim');
  await button(page, 'Create my account').click();
  await expect(title(page)).toHaveText('Hello, Ada Obi');
  expect((await squatter.getMe()).email).toBeNull();
});

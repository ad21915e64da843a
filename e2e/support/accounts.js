import { PASSWORD } from '../../backend/tests/support/fixtures.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const link = (page, name) => page.getByRole('link', { name });
export const box = (page, name) => page.getByRole('textbox', { name, exact: true });
export const title = (page) => page.getByRole('heading', { level: 1 });

export async function fillAccount(page, contact) {
  await box(page, 'Your name').fill('Ada Obi');
  await box(page, 'Phone number or e-mail').fill(contact);
  await box(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
}

export async function signIn(page, contact, password = PASSWORD) {
  await box(page, 'Phone number or e-mail').fill(contact);
  await box(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

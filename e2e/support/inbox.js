import { expect } from './test.js';
import { button } from './complaints.js';

/** Opens an action's sheet, fills its fields by label, and sends it. */
export async function takeAction(page, name, fields, send) {
  await button(page, name).click();
  for (const [label, text] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(text);
  await finish(page, send);
}

export async function finish(page, send) {
  await button(page, send).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function pickFrom(page, field, name) {
  await page.getByRole('button', { name: new RegExp(`^${field}:`) }).click();
  await page.getByRole('radio', { name }).click();
}

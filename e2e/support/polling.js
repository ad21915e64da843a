import { expect, shown } from './test.js';

export const button = (page, name) => page.getByRole('button', { name });
export const link = (page, name) => page.getByRole('link', { name });
export const seen = (page, text) => expect(shown(page, text).first()).toBeVisible();

export async function typeFigures(page, figures) {
  await expect(page.getByLabel('Amara Joss', { exact: true })).toBeFocused();
  for (const figure of figures) await page.keyboard.type(`${figure}\n`);
}

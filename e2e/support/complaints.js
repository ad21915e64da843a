import { samplePhoto } from '../../backend/tests/support/fixtures.js';
import { WATER_MAIN } from '../../backend/tests/support/complaints.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const figure = (page, value, label) => page.getByText(`${value}${label}`, { exact: true });
export const photos = (page) => page.getByRole('button', { name: /^Photo \d of \d$/ });

export async function describeProblem(page, { title, body } = WATER_MAIN) {
  await page.getByLabel('Title').fill(title);
  await page.getByRole('radio', { name: 'Water' }).click();
  await page.getByLabel('Details (optional)').fill(body);
  await button(page, 'Next: place and photos').click();
}

export async function pickFiles(page, name, buffers) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (
    await choosing
  ).setFiles(buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

export async function pickPhotos(page, count) {
  const backgrounds = ['#3b82a0', '#a0683b', '#5ba03b', '#7a3ba0'].slice(0, count);
  await pickFiles(
    page,
    'Add photos',
    await Promise.all(backgrounds.map((background) => samplePhoto({ background }))),
  );
  await button(page, `Remove photo ${count}`).waitFor();
}

export async function reviewAndSend(page) {
  await button(page, 'Next: review').click();
  await button(page, 'Send complaint').click();
}

import { readFileSync } from 'node:fs';
import { button, describeProblem, photos, reviewAndSend } from './support/complaints.js';
import { expect, shot, test } from './support/test.js';

test('a HEIC photo that the browser cannot decode is still shown and sent', async ({ server, open }) => {
  test.skip(!process.env.REAL_DATA_DIR, 'REAL_DATA_DIR is not set');
  const buffer = readFileSync(`${process.env.REAL_DATA_DIR}/photos/HMD_Nokia_8.3_5G_hdr.heif`);
  const page = await open(await server.person({ area: await server.area() }), '/complaints/new');
  await describeProblem(page);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await choosing).setFiles({ name: 'street.heic', mimeType: 'image/heic', buffer });
  await button(page, 'Remove photo 1').waitFor({ timeout: 40_000 });
  await reviewAndSend(page);
  await expect(photos(page)).toHaveCount(1);
  await shot(page, 'heic');
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { refused } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const skip = !process.env.REAL_DATA_DIR && 'REAL_DATA_DIR is not set';

test("a phone's HEIC photo is served upright and without its position", { skip }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const person = await server.person();
  const file = readFileSync(path.join(process.env.REAL_DATA_DIR, 'photos/HMD_Nokia_8.3_5G_hdr.heif'));
  const { url } = await person.uploadMedia({ purpose: 'complaint', file });
  const served = sharp(await person.getMedia({ mediaId: url.slice(-36) }));
  const { format, width, height, exif, xmp } = await served.metadata();
  assert.deepEqual([format, width, height, exif, xmp], ['jpeg', 1600, 1200, undefined, undefined]);
  assert.ok((await served.stats()).entropy > 6);
  await refused(
    person.uploadMedia({ purpose: 'complaint', file: file.subarray(0, 5000) }),
    'unsupported_photo',
  );
});

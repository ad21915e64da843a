import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { DAY } from '@election-platform/contract/limits';
import { refused } from './support/client.js';
import { samplePhoto } from './support/fixtures.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

const mediaId = ({ url }) => url.slice(-36);
const PDF = Buffer.from('%PDF-1.4\n%%EOF');

for (const purpose of ['complaint', 'report', 'proof', 'profile']) {
  test(`a ${purpose} photo is served upright and without its position`, async () => {
    const person = await server.person();
    const file = await sharp(await samplePhoto({ width: 2400, height: 1200 }))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .toBuffer();
    const served = await person.getMedia({ mediaId: mediaId(await person.uploadMedia({ purpose, file })) });
    const { width, height, exif } = await sharp(served).metadata();
    assert.deepEqual({ width, height, exif }, { width: 800, height: 1600, exif: undefined });
  });
}

test('a file is judged by its content, and a PDF serves only as proof', async () => {
  const person = await server.person();
  const drawing = new File(['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'], 'photo.jpg');
  await refused(person.uploadMedia({ purpose: 'complaint', file: drawing }), 'unsupported_photo');
  await refused(person.uploadMedia({ purpose: 'proof', file: drawing }), 'unsupported_proof');
  await refused(person.uploadMedia({ purpose: 'complaint', file: PDF }), 'unsupported_photo');
  await refused(person.uploadMedia({ purpose: 'complaint' }), 'bad_upload');
  const proof = await person.uploadMedia({ purpose: 'proof', file: PDF });
  assert.deepEqual(await person.getMedia({ mediaId: mediaId(proof) }), PDF);
});

test("an upload sent again is one file, and nobody else's upload can take its id or see it", async () => {
  const [owner, other] = await server.people(2);
  const upload = { id: randomUUID(), purpose: 'complaint', file: await samplePhoto() };
  const replies = await Promise.all([owner.uploadMedia(upload), owner.uploadMedia(upload)]);
  assert.deepEqual(replies[0], replies[1]);
  await refused(other.uploadMedia({ ...upload, file: await samplePhoto({ width: 10 }) }), 'id_reused');
  await refused(other.getMedia({ mediaId: upload.id }), 'not_found');
  await refused(server.visitor.getMedia({ mediaId: upload.id }), 'not_found');
  server.clock.advance(2 * DAY);
  await server.runJobs();
  assert.equal((await sharp(await owner.getMedia({ mediaId: upload.id })).metadata()).width, 640);
});

test('an account past its quota is told the limit', async () => {
  const person = await server.person();
  const upload = { purpose: 'proof', file: PDF };
  await person.uploadMedia(upload);
  await server.ctx.db.write((tx) =>
    tx
      .updateTable('media')
      .set({ bytes: 200 * 2 ** 20 })
      .where('ownerId', '=', person.id)
      .execute(),
  );
  assert.match((await refused(person.uploadMedia(upload), 'upload_quota')).message, /200 MB/);
});

test('the quota holds against uploads that arrive together', async () => {
  const person = await server.person();
  const upload = { purpose: 'proof', file: PDF };
  await person.uploadMedia(upload);
  const bytes = 200 * 2 ** 20 - 3 * PDF.length;
  await server.ctx.db.write((tx) =>
    tx.updateTable('media').set({ bytes }).where('ownerId', '=', person.id).execute(),
  );
  const replies = await Promise.all(Array.from({ length: 12 }, () => person.attempt('uploadMedia', upload)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    ...Array(3).fill(200),
    ...Array(9).fill(413),
  ]);
});

test('a large interlaced picture is read, and one that no memory would hold is refused for that reason', async () => {
  const person = await server.person();
  const create = { width: 4000, height: 3000, channels: 4, background: '#246' };
  const file = await sharp({ create }).png({ progressive: true, compressionLevel: 1 }).toBuffer();
  const served = await person.getMedia({
    mediaId: mediaId(await person.uploadMedia({ purpose: 'report', file })),
  });
  assert.equal((await sharp(served).metadata()).width, 1600);

  // The header now says 10,000 by 10,000, at 16 bits.
  file.write('000027100000271010', 16, 'hex');
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  await refused(person.uploadMedia({ purpose: 'report', file }), 'photo_too_heavy');
});

test('uploads that were never attached leave the disk after 30 days', async () => {
  const person = await server.person();
  const upload = await person.uploadMedia({ purpose: 'complaint', file: await samplePhoto() });
  server.clock.advance(31 * DAY);
  await server.runJobs();
  await refused(person.getMedia({ mediaId: mediaId(upload) }), 'not_found');
  const left = await readdir(path.join(server.ctx.config.dataDir, 'media'), {
    recursive: true,
    withFileTypes: true,
  });
  assert.deepEqual(
    left.filter((entry) => entry.isFile()),
    [],
  );
});

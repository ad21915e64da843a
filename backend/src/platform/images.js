import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { LIMITS } from '@election-platform/contract/limits';
import { refuse } from './refusal.js';
import { resultOfWorker } from './tables/in-worker.js';

const DECODER = new URL('./photo-decoding.js', import.meta.url);
const FORMATS = ['jpeg', 'png', 'webp'];
const ROWS_HELD_WHILE_STREAMING = 1000;
const LIGHT_BYTES = 40e6;
const MOST_BYTES = 400e6;
// Leaves threads free for files and passwords during a burst of uploads.
const inTurn = pLimit(2);

const refuseHeavy = () => refuse('photo_too_heavy', { field: 'file' });

/** Roughly the memory that decoding takes. An interlaced picture, or a WebP, cannot be read a few rows at a time. */
function bytesToDecode({ format, width, height, channels, depth, isProgressive }) {
  const rows = isProgressive || format === 'webp' ? height : Math.min(height, ROWS_HELD_WHILE_STREAMING);
  return width * rows * channels * (depth === 'uchar' ? 1 : 2);
}

const reencodeElsewhere = (photo) =>
  resultOfWorker(DECODER, 'reencodeInWorker', photo, { lane: 'photos', account: photo.account }).catch(
    (error) => (error.code === 'file_too_heavy' ? refuseHeavy() : Promise.reject(error)),
  );

/** A photo as upright JPEGs with no metadata, in two sizes. Null if its content is no JPEG, PNG, WebP or HEIC. */
export async function cleanPhoto(file, account) {
  const brand = await text(createReadStream(file, { start: 4, end: 11 }));
  if (/^ftyp(hei[cx]|mif1)/.test(brand)) return reencodeElsewhere({ file, account, isHeic: true });

  // Loaded at first use: it costs memory and start-up time that most commands never need.
  const { describePhoto, reencode } = await import('./photo-decoding.js');
  const about = await inTurn(describePhoto, file);
  if (!FORMATS.includes(about?.format)) return null;
  if (about.width * about.height > LIMITS.mediaPixels) refuse('too_many_pixels', { field: 'file' });
  const bytes = bytesToDecode(about);
  if (bytes > MOST_BYTES) refuseHeavy();
  return bytes > LIGHT_BYTES ? reencodeElsewhere({ file, account }) : inTurn(reencode, { file });
}

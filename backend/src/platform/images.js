import pLimit from 'p-limit';
import { LIMITS } from '@election-platform/contract/limits';
import { Refusal, refuse } from './refusal.js';

const FORMATS = ['jpeg', 'png', 'webp'];
// Leaves threads free for files and passwords during a burst of uploads.
const inTurn = pLimit(2);

// Loaded at first use: it costs memory and start-up time that most commands never need.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}

const fitted = (image, side) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 78 }).toBuffer();

async function reencode(file) {
  const sharp = await loadSharp();
  const { format, width, height } = await sharp(file, { limitInputPixels: false }).metadata();
  if (!FORMATS.includes(format)) return null;
  if (width * height > LIMITS.mediaPixels) refuse('too_many_pixels', { field: 'file' });
  const full = await fitted(sharp(file).rotate().flatten({ background: '#ffffff' }), 1600);
  return { full, small: await fitted(sharp(full), 320) };
}

/** A photo as upright JPEGs with no metadata, in two sizes. Null if its content is no JPEG, PNG or WebP. */
export function cleanPhoto(file) {
  return inTurn(reencode, file).catch((error) => {
    if (error instanceof Refusal) throw error;
    return null;
  });
}

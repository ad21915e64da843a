import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { LIMITS } from '@election-platform/contract/limits';
import { Refusal, refuse } from './refusal.js';

sharp.cache(false);

const fitted = (image, side) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 78 }).toBuffer();

function nullIfBroken(error) {
  if (error instanceof Refusal) throw error;
  return null;
}

// sharp's builds leave out HEIC's codec. libheif turns the picture upright as it decodes.
async function openHeic(file) {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: await readFile(file) });
  try {
    if (images[0].width * images[0].height > LIMITS.heicPixels) refuse('photo_too_heavy', { field: 'file' });
    const { data, width, height } = await images[0].decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function bothSizes({ file, isHeic }) {
  const image = isHeic ? await openHeic(file) : sharp(file).autoOrient();
  const full = await fitted(image.flatten({ background: '#ffffff' }), 1600);
  return { full, small: await fitted(sharp(full), 320) };
}

export const describePhoto = (file) =>
  sharp(file, { limitInputPixels: false }).metadata().catch(nullIfBroken);

export const reencode = (photo) => bothSizes(photo).catch(nullIfBroken);

export async function* reencodeInWorker(photo) {
  yield await reencode(photo);
}

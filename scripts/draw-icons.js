// Redraws the icon, splash and logo in native/assets from the palette: a ticked ballot that is also a speech bubble.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { palettes } from '../native/src/lib/theme/palette.js';

const { brand, accent, onBrand } = palettes.light;

const mark = (scale, ballot = accent, box = onBrand) => `
  <mask id="tick">
    <rect width="100" height="100" fill="white"/>
    <path d="M39.5 39 47 46.5 61 31.5" fill="none" stroke="black" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path mask="url(#tick)" fill="${ballot}" d="M36 18h28a9 9 0 0 1 9 9v23a9 9 0 0 1-9 9H51L38 70V59h-2a9 9 0 0 1-9-9V27a9 9 0 0 1 9-9z"/>
    <path d="M20 66v5a9 9 0 0 0 9 9h42a9 9 0 0 0 9-9v-5" fill="none" stroke="${box}" stroke-width="6" stroke-linecap="round"/>
  </g>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${brand}"/>`;

const PICTURES = {
  icon: [1024, ground(0) + mark(0.95)],
  // Android crops an adaptive icon to the middle two thirds.
  'adaptive-icon': [1024, mark(0.66)],
  splash: [512, mark(1)],
  'notification-icon': [96, mark(1.3, onBrand)],
  logo: [288, ground(26) + mark(1)],
};

for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${shapes}</svg>`;
  const file = fileURLToPath(new URL(`../native/assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(file);
}

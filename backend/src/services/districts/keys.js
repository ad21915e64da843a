import { bbox } from '@turf/bbox';
import { fold } from '@election-platform/contract/text';
import { wordsOf } from '../../platform/search.js';

// A district is found through its keys: its code, the words of its name, and the map's cells that its boundary touches.

/** The sides of the cells, in degrees: from about 400 metres to the whole world. */
const CELL_SIZES = Array.from({ length: 18 }, (_, level) => 2 ** (level - 8));

const cellKey = (level, lng, lat) =>
  `@${level}/${Math.floor(lng / CELL_SIZES[level])}/${Math.floor(lat / CELL_SIZES[level])}`;

/** At the first size that is as large as the boundary, its corners' cells cover it. */
function cellsUnder(geometry) {
  const [west, south, east, north] = bbox(geometry);
  const level = CELL_SIZES.findIndex((size) => size >= Math.max(east - west, north - south));
  return [west, east].flatMap((lng) => [south, north].map((lat) => cellKey(level, lng, lat)));
}

export const cellsAt = (lng, lat) => CELL_SIZES.map((_, level) => cellKey(level, lng, lat));

/** People copy a code from a card in any case, and with spaces of their own. */
export const codeKey = (code) => `=${fold(code).replaceAll(' ', '')}`;

export function keyRowsOf({ id, electionId, code, name, geometry }) {
  const cells = geometry ? cellsUnder(JSON.parse(geometry)) : [];
  const keys = new Set([codeKey(code), ...wordsOf(`${name} ${code}`), ...cells]);
  return [...keys].map((key) => ({ electionId, key, districtId: id }));
}

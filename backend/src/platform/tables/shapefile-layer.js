import { parseDbf, parseShp } from 'shpjs';
import { refuseFile } from './refuse-file.js';
import { encodingOf } from './text.js';

const HEADER_BYTES = 100;
const BATCH_BYTES = 1024 * 1024;
// A .cpg file often holds only the number that Windows gives the page.
const NUMBERED_PAGES = { 65001: 'utf-8', 932: 'shift_jis', 936: 'gb18030', 949: 'euc-kr', 950: 'big5' };

/** The name by which the library's decoder knows a page, if it does. Given any other, it falls back to UTF-8. */
function knownPage(name) {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    return undefined;
  }
}

function declaredPage(cpg) {
  const name = String(cpg ?? '')
    .trim()
    .replace(/^ANSI /i, '');
  return knownPage(NUMBERED_PAGES[name] ?? name.replace(/^8859-?/, 'iso-8859-').replace(/^\d/, 'windows-$&'));
}

// A batch of records behind the file's header is a shapefile of its own.
function* geometriesOf(shp, prj) {
  for (let start = HEADER_BYTES, end = start; end + 8 <= shp.length; start = end) {
    while (end + 8 <= shp.length && end - start < BATCH_BYTES) end += 8 + 2 * shp.readUInt32BE(end + 4);
    yield* parseShp(Buffer.concat([shp.subarray(0, HEADER_BYTES), shp.subarray(start, end)]), prj);
  }
}

function countRecords(shp) {
  let [count, at] = [0, HEADER_BYTES];
  for (; at + 8 <= shp.length; count++) at += 8 + 2 * shp.readUInt32BE(at + 4);
  return at > shp.length ? NaN : count;
}

const isInDegrees = (shp) => [36, 44, 52, 60].every((at) => Math.abs(shp.readDoubleLE(at)) <= 360);

/** A shapefile's features, reprojected to WGS 84 as its `.prj` directs. */
export async function shapefileLayer({ shp, dbf, prj, cpg }, encoding, name) {
  if (!dbf) refuseFile('shapefile_part_missing', { part: `${name}.dbf` });
  if (!prj && !isInDegrees(shp)) refuseFile('shapefile_part_missing', { part: `${name}.prj` });
  const stated = encoding ? (knownPage(encoding) ?? refuseFile('unknown_encoding', { encoding })) : undefined;
  // Padding and the end mark are not text.
  const cells = dbf.subarray(dbf.readUInt16LE(8)).map((byte) => Math.max(byte, 32));
  const properties = parseDbf(dbf, await encodingOf(() => [cells], stated ?? declaredPage(cpg)));
  if (properties.length !== countRecords(shp)) refuseFile('not_geojson');
  return { name, properties, geometries: geometriesOf(shp, prj && String(prj).trim()) };
}

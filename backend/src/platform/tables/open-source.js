import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { LIMITS } from '@election-platform/contract/limits';
import { Refusal } from '../refusal.js';
import { archiveLayers, inArchive } from './archive.js';
import { cellText } from './cells.js';
import { csvSource } from './csv-source.js';
import { featureSource } from './feature-source.js';
import { MOST_COLUMNS } from './headers.js';
import { refuseFile } from './refuse-file.js';
import { encodingOf, firstPiece, textPieces, wholeText } from './text.js';

const PIECE_BYTES = 64 * 1024;
const ZIP = '504b0304';
// An .xls or a workbook with a password, a .shp by itself, and a PDF.
const REFUSED = {
  d0cf11e0: 'other_spreadsheet',
  '0000270a': 'shapefile_not_zipped',
  25504446: 'unreadable_file',
};

/** Libraries throw what they like at a broken file. A failing disk is no fault of the file's. */
const refuseAs = (code) => (error) => {
  if (error instanceof Refusal || error.syscall) throw error;
  refuseFile(code);
};

async function boundarySource(loadLayers, { tablesOnly }) {
  if (tablesOnly) refuseFile('unreadable_file');
  const refuseBroken = refuseAs('not_geojson');
  const source = featureSource(await loadLayers().catch(refuseBroken));
  function* rows() {
    try {
      yield* source.rows;
    } catch (error) {
      refuseBroken(error);
    }
  }
  return { ...source, rows: rows() };
}

async function archiveSource(path, entries, expected, options) {
  const has = (pattern) => entries.some(({ name }) => pattern.test(name));
  if (has(/^\/?xl\//)) return (await import('./workbook-source.js')).workbookSource(path, entries, expected);
  if (has(/^content\.xml$|\.iwa$/)) refuseFile('other_spreadsheet');
  return boundarySource(() => archiveLayers(entries, options.encoding), options);
}

async function sourceOf(path, expected, options) {
  const read = () => createReadStream(path, { highWaterMark: PIECE_BYTES });
  const start = await firstPiece(read());
  const signature = start.toString('hex', 0, 4);
  if (REFUSED[signature]) refuseFile(REFUSED[signature]);
  if (signature === ZIP) {
    const open = (entries) => archiveSource(path, entries, expected, options);
    return inArchive(path, open).catch(refuseAs('unreadable_file'));
  }

  // What is left of any encoding once its mark and its wider letters are gone.
  const opening = start.toString('latin1').replace(/[^!-~]/g, '');
  if (opening.startsWith('<') && /<(\w+:)?kml/.test(opening)) {
    const { kmlLayer } = await import('./kml-layer.js');
    return boundarySource(async () => [await kmlLayer(read, options.encoding)], options);
  }
  const encoding = await encodingOf(read, options.encoding);
  if (!opening.startsWith('{')) return csvSource(() => textPieces(read, encoding), expected);
  const { jsonLayers } = await import('./json-layers.js');
  const asUtf8 = async () =>
    encoding === 'utf-8' ? readFile(path) : Buffer.from(await wholeText(read, encoding));
  return boundarySource(async () => jsonLayers(await asUtf8()), options);
}

/**
 * Opens a table or a boundary file, told apart by content, as `{ format, headers, total, rows, notes }`. A row is
 * `{ row, cells, geometry?, problem? }`. Every kind of boundary file has the format `geojson`, which it is turned
 * into. This is heavy work, so the server calls it through `inWorker`. `readTable` describes the options.
 */
export async function openSource(path, expectedHeaders, options = {}) {
  const source = await sourceOf(path, expectedHeaders, options);
  if (source.total > LIMITS.importRows) refuseFile('too_many_rows', { limit: LIMITS.importRows });
  if (source.headers.length > MOST_COLUMNS) refuseFile('too_many_columns', { limit: MOST_COLUMNS });
  if (source.total < 1) refuseFile('empty_file');
  return { notes: [], ...source, headers: source.headers.map(cellText) };
}

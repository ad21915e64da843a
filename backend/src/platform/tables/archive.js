import path from 'node:path';
import yauzl from 'yauzl';
import { LIMITS } from '@election-platform/contract/limits';
import { refuseFile } from './refuse-file.js';

const MOST_ENTRIES = 10_000;
const SHAPEFILE_PARTS = ['shp', 'dbf', 'prj', 'cpg'];

/** Runs `use(entries)` on a zip file. An entry is `{ name, size, read() }`, and yauzl stops one that outgrows its size. */
export async function inArchive(file, use) {
  const archive = await yauzl.openPromise(file, { autoClose: false });
  try {
    if (archive.entryCount > MOST_ENTRIES) refuseFile('unreadable_file');
    const entries = [];
    for await (const entry of archive.eachEntry()) {
      const read = () => archive.openReadStreamPromise(entry);
      // macOS packs a hidden twin of each file.
      if (!/(^|\/)(__MACOSX\/|\._)/.test(entry.fileName))
        entries.push({ name: entry.fileName, size: entry.uncompressedSize, read });
    }
    return await use(entries);
  } finally {
    archive.close();
  }
}

export const unpackedSize = (entries) => entries.reduce((sum, { size }) => sum + size, 0);

async function bytesOf({ size, read }) {
  const bytes = Buffer.alloc(size);
  let at = 0;
  for await (const piece of await read()) at += piece.copy(bytes, at);
  return bytes;
}

const kindOf = ({ name }) => path.extname(name).slice(1).toLowerCase();
const stemOf = ({ name }) => name.slice(0, -4).toLowerCase();

/** The layers of a zipped shapefile or a KMZ. */
export async function archiveLayers(entries, encoding) {
  const used = entries.filter((entry) => [...SHAPEFILE_PARTS, 'kml'].includes(kindOf(entry)));
  if (unpackedSize(used) > LIMITS.importBytes)
    refuseFile('archive_too_large', { limit: LIMITS.importBytes / 2 ** 20 });
  const groups = new Map();
  for (const entry of used) {
    const group = groups.get(stemOf(entry)) ?? { name: path.parse(entry.name).name };
    groups.set(stemOf(entry), { ...group, [kindOf(entry)]: await bytesOf(entry) });
  }

  const layers = [];
  for (const { name, kml, ...parts } of groups.values()) {
    if (parts.shp)
      layers.push(await (await import('./shapefile-layer.js')).shapefileLayer(parts, encoding, name));
    else if (kml) layers.push(await (await import('./kml-layer.js')).kmlLayer(() => [kml], encoding, name));
  }
  return layers.length ? layers : refuseFile('unknown_archive');
}

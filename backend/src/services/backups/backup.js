import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { tableNames, withSnapshot } from '../../db/bulk.js';
import { appliedMigrations } from '../../db/migrate.js';
import { UsageError } from '../../platform/refusal.js';
import { smallKeyOf } from '../media/files.js';

export const FORMAT = { format: 'election-platform backup', version: 1 };

async function* fileEntries({ files }, mediaRows, totals) {
  for (const { fileKey, contentType } of mediaRows) {
    for (const key of contentType === 'image/jpeg' ? [fileKey, smallKeyOf(fileKey)] : [fileKey]) {
      const bytes = await files.get(key);
      totals[bytes ? 'files' : 'missingFiles'] += 1;
      if (bytes) yield { file: key, base64: bytes.toString('base64') };
    }
  }
}

async function* entries(ctx, q, chunksOf, totals) {
  yield { ...FORMAT, migrations: await appliedMigrations(q) };
  for (const table of await tableNames(q)) {
    for await (const rows of chunksOf(table)) {
      totals.rows += rows.length;
      yield { table, rows };
      if (table === 'media') yield* fileEntries(ctx, rows, totals);
    }
  }
}

async function* asLines(values) {
  for await (const value of values) yield `${JSON.stringify(value)}\n`;
}

/** Writes every table and file as gzipped JSON lines, which either engine can load. The file appears only when whole. */
export async function backUp(ctx, file) {
  if (existsSync(file)) throw new UsageError(`${file} already exists. Choose another name.`);
  if (!(await appliedMigrations(ctx.db.read)).length)
    throw new UsageError('There is no data here. Check DATA_DIR and DATABASE_URL.');
  const totals = { rows: 0, files: 0, missingFiles: 0 };
  const unfinished = `${file}.partial`;
  try {
    await withSnapshot(ctx.db, (q, chunksOf) =>
      pipeline(
        entries(ctx, q, chunksOf, totals),
        asLines,
        createGzip({ level: 1 }),
        createWriteStream(unfinished, { mode: 0o600, flush: true }),
      ),
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
  return totals;
}

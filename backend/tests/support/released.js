import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { tableNames } from '../../src/db/bulk.js';
import { CHANGES } from '../released/changes.js';

const fileOf = (name) => path.join(import.meta.dirname, '../released/1.0.0', name);

export const RELEASED_BACKUP = fileOf('backup.gz');
export const releasedPhone = () => JSON.parse(readFileSync(fileOf('phone.json')));
export const releasedInterface = () => JSON.parse(gunzipSync(readFileSync(fileOf('interface.json.gz'))));
export const unpackReleasedFolder = ({ dataDir }) =>
  promisify(execFile)('tar', ['-xzf', fileOf('data.tar.gz'), '-C', dataDir]);

/** What the release stored: `tables` maps a name to its rows, and `files` a key to its bytes. */
export function releasedContents() {
  const contents = { tables: {}, files: {} };
  for (const line of gunzipSync(readFileSync(RELEASED_BACKUP)).toString().trim().split('\n')) {
    const { table, rows, file, base64 } = JSON.parse(line);
    if (table) (contents.tables[table] ??= []).push(...rows);
    if (file) contents.files[file] = Buffer.from(base64, 'base64');
  }
  return contents;
}

/** For each table that no longer holds all its released rows, how many it lacks, and the first. */
export async function lostRows(q, changes = CHANGES) {
  const present = await tableNames(q);
  const lost = {};
  for (const [table, rows] of Object.entries(releasedContents().tables)) {
    const expected = changes
      .filter(([name]) => name === table)
      .reduce((rest, [, change]) => rest.map((row) => change(row)).filter(Boolean), rows);
    const columns = Object.keys(expected[0] ?? {});
    const stored = present.includes(table) ? await q.selectFrom(table).selectAll().execute() : [];
    const kept = new Set(stored.map((row) => JSON.stringify(row, columns)));
    const missing = expected.filter((row) => !kept.has(JSON.stringify(row, columns)));
    if (missing.length) lost[table] = { count: missing.length, first: missing[0] };
  }
  return lost;
}

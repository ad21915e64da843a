import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { openSource } from '../../src/platform/tables/open-source.js';

const skip = !process.env.REAL_DATA_DIR && 'REAL_DATA_DIR is not set';

test('every csv-spectrum case is read as its JSON says', { skip }, async () => {
  const folder = path.join(process.env.REAL_DATA_DIR, 'csv-spectrum');
  const cases = readdirSync(path.join(folder, 'csvs'));
  assert.equal(cases.length, 11);
  for (const name of cases) {
    const { headers, rows } = await openSource(path.join(folder, 'csvs', name), []);
    const read = [];
    for await (const { cells } of rows)
      read.push(Object.fromEntries(headers.map((header, at) => [header, cells[at]])));
    assert.deepEqual(
      read,
      JSON.parse(readFileSync(path.join(folder, 'json', name.replace('.csv', '.json')))),
      name,
    );
  }
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { startTestServer } from '../support/server.js';

const skip = !process.env.REAL_DATA_DIR && 'REAL_DATA_DIR is not set';
const KNOWN = { firework: 8, fireworks: 7, referendum: 7, NHS: 9, "don't": 5, 'don’t': 5, '£': 5 };

test('searching 205 real petition titles finds the known number of each word', { skip }, async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const area = await server.area();
  const file = path.join(process.env.REAL_DATA_DIR, 'petitions', 'uk-petition-titles.csv');
  for (const { title } of parse(readFileSync(file), { columns: true })) {
    const author = await server.person({ area });
    await author.createComplaint({ title, category: 'other', constituencyId: area.id });
  }

  const found = {};
  for (const q of Object.keys(KNOWN)) found[q] = (await server.visitor.listComplaints({ q })).items.length;
  assert.deepEqual(found, KNOWN);
});

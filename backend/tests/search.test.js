import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from './support/server.js';

const SPELLINGS = [
  ['محلہ', 'محله'],
  ['مدرسة', 'مدرسه'],
  ['مستشفى', 'مستشفي'],
  ['کھیل', 'كهيل'],
  ['ƙofa', 'kofa'],
  ['Ɗan Ɓauna ƴar', 'dan bauna yar'],
  ['کتاب\u200cخانه', 'کتابخانه'],
  ['Trink\u00adwasser', '\u202dtrinkwasser\u202c'],
];

test('a word is found by each way of typing it, both ways round', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const area = await server.area();
  for (const spellings of SPELLINGS) {
    const titles = spellings.map((word) => `About ${word}`);
    const author = await server.person({ area });
    for (const title of titles)
      await author.createComplaint({ title, category: 'other', constituencyId: area.id });
    for (const q of spellings) assert.equal((await server.visitor.listComplaints({ q })).items.length, 2, q);
  }
});

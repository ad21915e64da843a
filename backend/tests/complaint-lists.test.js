import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { insertRows } from '../src/db/rows.js';
import { indexWords } from '../src/platform/search.js';
import { refused } from './support/client.js';
import { gatherSupport } from './support/complaints.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.close());

async function neighbourhood() {
  const area = await server.area();
  const [author, reader] = await server.people(2, { area });
  async function file(title, fields) {
    server.clock.advance(1000);
    const { id } = await author.createComplaint({
      title,
      category: 'other',
      constituencyId: area.id,
      ...fields,
    });
    return { complaintId: id };
  }
  const titlesOf = ({ items }) => items.map(({ title }) => title);
  return {
    area,
    author,
    reader,
    file,
    list: (input) => reader.listComplaints({ constituencyId: area.id, ...input }).then(titlesOf),
    similar: (input) =>
      reader.findSimilarComplaints({ constituencyId: area.id, ...input }).then(({ items }) => items),
  };
}

test('lists narrow by area, author, support, status, category and position', async () => {
  const { author, reader, file, list } = await neighbourhood();
  const leak = await file('A leak', { category: 'water', lat: 1, lng: 1 });
  const lamp = await file('A lamp', { category: 'safety' });
  await file('Elsewhere', { constituencyId: (await server.area()).id });
  await reader.supportComplaint(leak);
  await author.resolveOwnComplaint({ ...lamp, text: 'Mended.' });

  assert.deepEqual(await list({ constituencyId: null, scope: 'areas' }), ['A lamp', 'A leak']);
  assert.deepEqual(await list({ sort: 'supported' }), ['A leak', 'A lamp']);
  assert.deepEqual(await list({ status: 'resolved' }), ['A lamp']);
  for (const input of [{ scope: 'supported' }, { category: 'water' }, { located: true }])
    assert.deepEqual(await list(input), ['A leak']);
  assert.deepEqual(await list({ scope: 'mine' }), []);
  assert.deepEqual(await list({ constituencyId: randomUUID() }), []);
  assert.equal((await author.listComplaints({ scope: 'mine' })).items.length, 3);
  assert.deepEqual((await (await server.person()).listComplaints({ scope: 'areas' })).items, []);
  await refused(server.visitor.listComplaints({ scope: 'mine' }), 'sign_in_needed');
});

test('every sort pages through ties without a gap or a repeat', async () => {
  const { area, file } = await neighbourhood();
  for (let number = 0; number < 7; number++)
    await gatherSupport(server, await file(`Fault ${number}`), number % 2, { area });
  for (const sort of ['newest', 'trending', 'supported']) {
    const numbers = [];
    let cursor = null;
    do {
      const page = await server.visitor.listComplaints({ constituencyId: area.id, sort, limit: 2, cursor });
      numbers.push(...page.items.map(({ title }) => title.at(-1)));
      cursor = page.nextCursor;
    } while (cursor);
    assert.equal(numbers.join(''), { newest: '6543210', supported: '5316420', trending: '531' }[sort]);
  }
});

test('search matches the starts of words in any script, ignoring case and accents', async () => {
  const { file, list } = await neighbourhood();
  const titles = ['Café ROOF leaks', 'پانی کی لائن ٹوٹ گئی', '学校门口的路灯坏了', 'Don’t close the library'];
  for (const title of titles) await file(title);
  await file('Smell at night', { body: 'From the tannery', place: 'Canal bridge' });
  const searches = { 'cafe roo': 0, پانی: 1, 路灯: 2, "don't": 3 };
  for (const [q, index] of Object.entries(searches)) assert.deepEqual(await list({ q }), [titles[index]]);
  assert.deepEqual(await list({ q: 'tann canal' }), ['Smell at night']);
  for (const q of ['oof', '%', 'cafe library']) assert.deepEqual(await list({ q }), []);
});

test('a word that thousands of complaints hold gives the same answers as a rare one', async () => {
  const { area, list } = await neighbourhood();
  const rows = Array.from({ length: 3200 }, (_, number) => ({
    id: randomUUID(),
    areaId: area.id,
    body: '',
    category: 'other',
    status: 'open',
    createdAt: number,
    title: number === 3198 ? 'Nothing' : `Ubiquitous potholes pothole n${number}`,
  }));
  await server.ctx.db.write(async (tx) => {
    await insertRows(tx, 'complaints', rows);
    await indexWords(
      tx,
      'complaint',
      rows.map(({ id, title, createdAt }) => [id, title, createdAt]),
    );
  });
  assert.deepEqual(await list({ q: 'ubiq poth', limit: 2 }), [rows[3199].title, rows[3197].title]);
  assert.deepEqual(await list({ q: 'ubiq n3000' }), [rows[3000].title]);
  const anywhere = (q) => list({ q, limit: 2, constituencyId: undefined });
  assert.deepEqual(await anywhere('poth ubiq'), [rows[3199].title, rows[3197].title]);
  assert.deepEqual(await anywhere('n31'), [rows[3199].title, rows[3197].title]);
});

test('a search of the whole country pages newest first, each complaint once, and follows filters and edits', async () => {
  const { author, reader, file } = await neighbourhood();
  const filed = [];
  for (const title of ['Culvert 1', 'Culverts and a culvert 2', 'Kerb 3', 'Culverting 4', 'Culverts 5'])
    filed.push(await file(title, { category: title.endsWith('4') ? 'roads' : 'other' }));
  await author.editComplaint({ ...filed[2], title: 'Culvert kerb 3' });
  await author.editComplaint({ ...filed[4], title: 'Drain 5' });

  async function found(input) {
    const { items, nextCursor: cursor } = await reader.listComplaints({ limit: 1, ...input });
    return (
      items.map(({ title }) => title.at(-1)).join('') + (cursor ? await found({ ...input, cursor }) : '')
    );
  }
  assert.equal(await found({ q: 'culv' }), '4321');
  assert.equal(await found({ q: 'culv', category: '' }), '4321');
  assert.equal(await found({ q: 'culv', category: 'other' }), '321');
  assert.equal(await found({ q: 'culv kerb' }), '3');
  assert.equal(await found({ q: 'culv drain' }), '');
});

test('similar complaints are found by words, or by category and distance, and are never closed ones', async () => {
  const { author, reader, file, similar } = await neighbourhood();
  const main = await file('Burst water main on Mill Lane', { category: 'water', lat: 10, lng: 10 });
  await file('The school roof is falling in', { category: 'education', lat: 10, lng: 10 });
  await file('Bills for the meter are wrong', { category: 'water', lat: 11, lng: 10 });
  const mended = await file('Burst water pipe, Mill Lane', { category: 'water' });
  await author.resolveOwnComplaint({ ...mended, text: 'Mended.' });
  const found = async (draft) =>
    (await similar(draft)).map(({ id, metres, supportBlocker }) => [id, metres, supportBlocker]);

  assert.deepEqual(await found({ title: 'The mains burst in mill lane', category: 'roads' }), [
    [main.complaintId, null, null],
  ]);
  assert.deepEqual(await found({ title: 'The dogs are on the loose', category: 'water' }), []);
  await reader.supportComplaint(main);
  assert.deepEqual(await found({ title: 'Street is flooded', category: 'water', lat: 10.001, lng: 10 }), [
    [main.complaintId, 111, 'already_supported'],
  ]);
});

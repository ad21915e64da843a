import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DAY } from '@election-platform/contract/limits';
import { PASSWORD } from './support/fixtures.js';
import { act, contestedSeat } from './support/inbox.js';
import { startTestServer } from './support/server.js';

let server;
let seat;
before(async () => {
  server = await startTestServer();
  seat = await contestedSeat(server);
  const { ref, stefan, file, promote } = seat;
  await promote(ref);
  await promote(await file({ title: '=Unanswered' }));
  const answered = await promote(await file({ title: 'Answered <b>only</b>' }));
  seat.answered = answered;
  await file({ title: 'Not a petition' });
  server.clock.advance(2 * DAY);
  await act(stefan, ref, 'resolve');
  await act(stefan, answered, 'pass', { passedTo: 'Water Board', reference: 'WB/41' });
});
after(() => server.close());

const fetchText = async (path) => (await fetch(server.url + path)).text();
const rowsAt = async (path) => parse(await fetchText(`/api${path}`), { columns: true, bom: true });

test('each figure of a record opens exactly the petitions that it counts', async () => {
  const { profileId } = seat.stefan;
  const { record } = await server.visitor.getProfile({ profileId });
  assert.deepEqual(record, { received: 3, answered: 2, resolved: 1, medianDaysToAnswer: 2 });
  for (const figure of ['received', 'answered', 'resolved']) {
    const { items } = await server.visitor.listRecordPetitions({ profileId, figure });
    const rows = await rowsAt(`/profiles/${profileId}/record/export?figure=${figure}`);
    assert.deepEqual([items.length, rows.length], [record[figure], record[figure]]);
    assert.ok(rows.every((row) => row.Method.includes('50 supports') && !row.Petition.startsWith('=')));
  }
});

test("a seat's candidates are compared in alphabetical order, whoever has done more", async () => {
  const rows = await rowsAt(`/constituencies/${seat.area.id}/records/export`);
  assert.deepEqual(
    rows.map((row) => [
      row.Candidate,
      row['Petitions received'],
      row['Petitions answered'],
      row['Median days to answer'],
    ]),
    [
      ['Miriam Okafell', '3', '0', ''],
      ['Stefan Adeyar', '3', '2', '2'],
    ],
  );
  assert.match(rows[0].Method, /bare acknowledgement/);
});

test('the letter and the poster carry a QR code and no script, and keep typed text as text', async () => {
  const path = `/p/${seat.answered.complaintId}`;
  for (const sheet of ['letter', 'poster']) {
    const page = await fetchText(`${path}/${sheet}`);
    for (const part of ['<svg', '@media print', server.url + path, '&lt;b&gt;only'])
      assert.ok(page.includes(part), part);
    assert.ok(!page.includes('<script'));
  }
  assert.match(await fetchText(`${path}/letter`), /Passed to Water Board, reference WB\/41/);
});

test('the letter keeps the answer of a candidate who has left the seat, and then the app', async () => {
  const { stefan, ref } = seat;
  const letter = () => fetchText(`/p/${ref.complaintId}/letter`);
  const admin = await server.admin();
  await admin.setUserRole({ userId: stefan.id, role: 'candidate', held: false, reason: 'Retired' });
  assert.match(await letter(), /Stefan Adeyar.*Words to resolve/s);
  await stefan.deleteMe({ password: PASSWORD });
  assert.match(await letter(), /Stefan Adeyar.*Words to resolve/s);
});

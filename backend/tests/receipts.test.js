import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '@election-platform/contract/limits';
import { isoTime } from '../src/db/rows.js';
import { PASSWORD } from './support/fixtures.js';
import { startTestServer } from './support/server.js';

test('only the receipts of long-closed subjects go, and a late replay of any write changes nothing', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const { read } = server.ctx.db;
  const area = await server.area();
  const [author, person] = await server.people(2, { area, roles: ['organisation'] });
  const complaint = (title) => ({ title, category: 'water', constituencyId: area.id });
  const [open, closed] = [
    await author.createComplaint(complaint('No water')),
    await author.createComplaint(complaint('A burst pipe')),
  ];
  const { id: surveyId } = await author.createSurvey({
    title: 'Local services',
    questions: [{ id: 'water', kind: 'scale', text: 'How is the water?' }],
    opensAt: isoTime(server.clock.now()),
    closesAt: isoTime(server.clock.now() + DAY),
  });
  await author.publishSurvey({ surveyId });
  const writes = [
    ['createComplaint', complaint('A dry well')],
    ['supportComplaint', { complaintId: open.id }],
    ['supportComplaint', { complaintId: closed.id }],
    ['answerSurvey', { surveyId, answers: { water: 2 } }],
  ].map(([call, input]) => [call, { ...input, id: randomUUID() }]);
  for (const [call, input] of writes) await person[call](input);
  await author.resolveOwnComplaint({ complaintId: closed.id, text: 'It was mended.' });

  async function keptAfter(days) {
    server.clock.advance(days * DAY);
    await server.runJobs();
    const kept = await read.selectFrom('receipts').select('id').execute();
    return writes.map(([, input]) => kept.some(({ id }) => id === input.id));
  }
  assert.deepEqual(await keptAfter(80), [true, true, true, true]);
  assert.deepEqual(await keptAfter(300), [true, true, false, false]);

  const effects = () =>
    Promise.all(
      ['complaints', 'supports', 'surveyResponses'].map((table) =>
        read.selectFrom(table).selectAll().execute(),
      ),
    );
  const before = await effects();
  const late = server.as(
    (await server.visitor.login({ email: person.user.email, password: PASSWORD })).token,
  );
  const replies = await Promise.all(writes.map((write) => late.attempt(...write)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 409, 409],
  );
  assert.deepEqual(
    (await effects()).map((rows) => new Set(rows)),
    before.map((rows) => new Set(rows)),
  );
});

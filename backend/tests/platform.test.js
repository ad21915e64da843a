import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { calls } from '@election-platform/contract/calls';
import { handlers } from '../src/http/handlers.js';
import { csvFile } from '../src/platform/csv-export.js';
import { tellUsers, tellWatchers } from '../src/platform/live.js';
import { once } from '../src/platform/once.js';
import { refused } from './support/client.js';
import { PASSWORD } from './support/fixtures.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
const { db } = server.ctx;
after(server.close);

test('every call has a handler and a place in the API document', async () => {
  const names = Object.keys(calls).sort();
  assert.deepEqual(Object.keys(handlers).sort(), names);
  const { paths } = await server.visitor.openApi();
  const described = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map((each) => each.operationId),
  );
  assert.deepEqual(described.sort(), names);
});

test('a write that fails leaves nothing and harms no write beside it', async () => {
  const addSet = (tx, name) =>
    tx.insertInto('areaSets').values({ id: randomUUID(), name, createdAt: 0 }).execute();
  const outcomes = await Promise.allSettled([
    db.write((tx) => addSet(tx, 'first')),
    db.write((tx) => addSet(tx, 'failed').then(() => Promise.reject(new Error('no')))),
    db.write((tx) => addSet(tx, 'last')),
  ]);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  const rows = await db.read
    .selectFrom('areaSets')
    .select('name')
    .where('createdAt', '=', 0)
    .orderBy('name')
    .execute();
  assert.deepEqual(
    rows.map(({ name }) => name),
    ['first', 'last'],
  );
});

test('the same id sent ten times at once has one effect and one answer', async () => {
  const person = await server.person();
  const id = randomUUID();
  let runs = 0;
  const send = () => db.write((tx) => once(tx, person, id, 'count', async () => ({ run: ++runs })));
  assert.deepEqual(await Promise.all(Array.from({ length: 10 }, send)), Array(10).fill({ run: 1 }));
});

test('the picker finds areas by word starts in any script, a page at a time', async () => {
  for (const name of ['Ynys Môn', 'St Mary’s North', 'North Vale', '北京市朝阳区']) await server.area(name);
  const names = async (q) => (await server.visitor.listAreas({ q })).items.map(({ name }) => name);
  assert.deepEqual(await names('MON'), ['Ynys Môn']);
  assert.deepEqual(await names("mary's nor"), ['St Mary’s North']);
  assert.deepEqual(await names('朝阳'), ['北京市朝阳区']);
  assert.deepEqual(await names('%'), []);
  const first = await server.visitor.listAreas({ q: 'north', limit: 1 });
  const second = await server.visitor.listAreas({ q: 'north', limit: 1, cursor: first.nextCursor });
  assert.deepEqual(
    [first.items[0].name, second.items[0].name, second.nextCursor],
    ['North Vale', 'St Mary’s North', null],
  );
  await refused(server.visitor.listAreas({ cursor: 'nonsense' }), 'bad_cursor');
});

test('a socket hears only its own events and those it watches, and closes at sign-out', async () => {
  const [first, second] = await server.people(2);
  const [mine, theirs] = await Promise.all([server.socket(first), server.socket(second)]);
  const subjectId = randomUUID();
  theirs.send({ type: 'watch', subjectId });
  await theirs.settled();
  await db.write(async (tx) => {
    tellUsers(tx, [first.id], { type: 'task.assigned', subjectId });
    tellWatchers(tx, { type: 'petition.updated', subjectId });
  });
  await Promise.all([mine.next('task.assigned'), theirs.next('petition.updated')]);
  assert.ok(!theirs.events.some(({ type }) => type === 'task.assigned'));
  await first.logout();
  assert.equal(await mine.closed, 4401);
  await refused(first.getMe(), 'sign_in_needed');
});

test('wrong passwords are slowed down', async () => {
  const { user } = await server.person();
  const tryPassword = (password) => server.visitor.login({ email: user.email, password });
  assert.equal((await tryPassword(PASSWORD)).user.id, user.id);
  for (let tries = 0; tries < 10; tries++) await refused(tryPassword('a wrong guess'), 'wrong_sign_in');
  await refused(tryPassword('a wrong guess'), 'too_many_requests');
});

test('formulas stay text in a spreadsheet, and numbers stay numbers', async () => {
  const { body } = csvFile('a.csv', { title: 'Title', lng: 'Longitude' }, [{ title: '=1+1;=2', lng: -1.5 }]);
  assert.equal(await text(body), 'Title,Longitude\r\n"\'=1+1;=2",-1.5\r\n');
});

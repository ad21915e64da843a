import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { prepared } from '../src/db/prepared.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
const { read } = server.ctx.db;
after(server.close);
const people = [await server.person({ name: 'Ada' }), await server.person({ name: "O'Neil ?" })];
const ids = people.map(({ id }) => id);

test('a prepared query is built once a shape, and each call gets its own values', async () => {
  let builds = 0;
  const named = prepared(
    (q, { among, name, direction }) => {
      builds++;
      const users = q.selectFrom('users').select('name').where('id', 'in', among).orderBy('name', direction);
      return name ? users.where('name', '=', name) : users;
    },
    ['direction'],
  );
  const names = async (values) =>
    (await named(read, { among: ids, direction: 'asc', ...values })).map(({ name }) => name);

  await names({ name: 'Nobody' });
  builds = 0;
  assert.deepEqual(await Promise.all([names({ name: 'Ada' }), names({ name: "O'Neil ?" })]), [
    ['Ada'],
    ["O'Neil ?"],
  ]);
  assert.equal(builds, 0);
  assert.deepEqual(await names({ name: null }), ['Ada', "O'Neil ?"]);
  assert.deepEqual(await names({ name: null, direction: 'desc' }), ["O'Neil ?", 'Ada']);
  assert.deepEqual(await names({ name: null, among: [ids[1]] }), ["O'Neil ?"]);
});

test('a prepared query that computes with a value fails, and never keeps the first caller’s', async () => {
  const since = prepared((q, { now }) =>
    q
      .selectFrom('users')
      .select('id')
      .where('createdAt', '>', now - 1),
  );
  await assert.rejects(since(read, { now: 5 }), /cannot compute/);
});

test('in a prepared query, 0 and the empty text take the branch that they would anywhere else', async () => {
  const named = prepared((q, { name, since }) => {
    const users = q.selectFrom('users').select('name');
    if (since) return users.where('createdAt', '>', since);
    return name ? users.where('name', '=', name) : users;
  });
  assert.equal((await named(read, { name: 'Ada', since: 1 })).length, 2);
  assert.equal((await named(read, { name: 'Ada', since: 0 })).length, 1);
  assert.equal((await named(read, { name: '', since: 0 })).length, 2);
});

test('a prepared query that tests a value inside an array fails', async () => {
  const named = prepared((q, names) =>
    q.selectFrom('users').select('id').where('name', 'in', names.filter(Boolean)),
  );
  await assert.rejects(named(read, ['Ada', '']), /inside an array/);
});

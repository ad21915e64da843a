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

  assert.deepEqual(await Promise.all([names({ name: 'Ada' }), names({ name: "O'Neil ?" })]), [
    ['Ada'],
    ["O'Neil ?"],
  ]);
  assert.equal(builds, 1);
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

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { after, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { calls } from '@election-platform/contract/calls';
import { CHANGES } from '@election-platform/contract/changes';
import { features } from '@election-platform/contract/features';
import { createCache } from '../src/platform/cache.js';
import { gatherEvents } from '../src/platform/live.js';
import { notify } from '../src/services/notifications/notify.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.close);

function emptyCache() {
  const events = new EventEmitter();
  return { events, cache: createCache({ events, clock: { now: () => 0 } }) };
}

test('a hundred changes cost a subject’s watchers two events and two reads, and the last is right', async (t) => {
  const timers = [];
  t.mock.method(
    globalThis,
    'setTimeout',
    (run, _ms, ...values) => ({ unref: () => timers.push(() => run(...values)) }),
    { times: 1 },
  );
  const { events, cache } = emptyCache();
  const sent = [];
  let [count, reads] = [0, 0];
  const read = () => cache.get('page', { tag: 'live:race' }, () => ++reads && count);
  gatherEvents(events, ({ figures }) => sent.push(figures.count));
  const tell = (at) =>
    events.emit('watched', { at, event: { type: 'counted', subjectId: 'race', figures: { count: at } } });

  while (count < 100) {
    tell(++count);
    await read();
  }
  tell(99);
  timers[0]();
  assert.deepEqual([sent, await read(), reads], [[1, 100], 100, 2]);
});

test('a write drops only the replies that carry its tag', async () => {
  const { events, cache } = emptyCache();
  let loads = 0;
  const both = () =>
    Promise.all(['north', 'south'].map((key) => cache.get(key, { tag: ['all', key] }, () => ++loads)));
  await both();
  events.emit('invalidate', 'south');
  assert.deepEqual(await both(), [1, 3]);
  events.emit('invalidate', 'all');
  assert.deepEqual(await both(), [4, 5]);
});

test('those who ask after a write never get what was being read before it, and share one more read', async () => {
  const { events, cache } = emptyCache();
  let [stored, loads] = [0, 0];
  const read = () => cache.get('page', { tag: 'page' }, () => ++loads && nextTurn(stored));
  const replies = [read()];
  await null;
  while (stored < 3) {
    stored++;
    events.emit('invalidate', 'page');
    replies.push(read());
  }
  assert.deepEqual([await Promise.all(replies), loads], [[0, 3, 3, 3], 2]);
});

test('a cached reply comes compressed, and not at all to a client that holds it', async () => {
  const url = `${server.url}/api/elections`;
  const first = await fetch(url);
  assert.equal(first.headers.get('content-encoding'), 'gzip');
  const plain = await fetch(url, { headers: { 'accept-encoding': 'gzip;q=0' } });
  assert.equal(plain.headers.get('content-encoding'), null);
  assert.deepEqual(await plain.json(), await first.json());
  const holding = async (etags) => (await fetch(url, { headers: { 'if-none-match': etags } })).status;
  assert.deepEqual(
    [await holding(`"old", ${first.headers.get('etag')}`), await holding('"old"')],
    [304, 200],
  );
});

test('every feature says what it changes, and names only features and calls', () => {
  for (const { feature } of Object.values(calls)) assert.ok(feature in CHANGES, feature);
  const named = [Object.entries(CHANGES), Object.values(calls).map((call) => call.refreshes)].flat(3);
  assert.deepEqual(
    named.filter((name) => name && !features[name] && !calls[name]),
    [],
  );
});

test('unread notices about one subject merge, but never emergencies, read ones or different decisions', async () => {
  const [reader, idler] = await server.people(2);
  const subjectId = randomUUID();
  const tell = (kind, event, more) =>
    server.ctx.db.write((tx) =>
      notify(tx, [reader.id, idler.id], { kind, subjectId, detail: { event }, ...more }),
    );
  const feedOf = async (person, kind) =>
    (await person.listNotifications()).items
      .filter((notice) => notice.kind === kind)
      .map(({ detail, earlierCount }) => `${detail.event}+${earlierCount}`);

  for (let sent = 0; sent < 29; sent++) await tell('petition.updated', 'update');
  await reader.markNotificationsRead();
  await tell('petition.updated', 'resolve');
  await tell('petition.updated', 'respond', { subjectId: randomUUID() });
  assert.deepEqual(await feedOf(idler, 'petition.updated'), ['respond+0', 'resolve+29']);
  assert.deepEqual(await feedOf(reader, 'petition.updated'), ['respond+0', 'resolve+0', 'update+28']);

  for (const urgent of [true, true, false]) await tell('report.escalated', 'up', { urgent });
  assert.deepEqual(await feedOf(idler, 'report.escalated'), ['up+0', 'up+0', 'up+0']);
  for (const event of ['hidden', 'suspended', 'hidden']) await tell('content.moderated', event);
  assert.deepEqual(await feedOf(idler, 'content.moderated'), ['hidden+1', 'suspended+0']);
});

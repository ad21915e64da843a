import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { expectations } from './support/access/expectations.js';
import { changed, changesAt, placesIn, sendAsItIs } from './support/access/odd-values.js';
import { startScene } from './support/access/scene.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 2030);
const RUNS_PER_FIELD = Number(process.env.PROPERTY_RUNS ?? 6);

const scene = await startScene();
after(() => scene.close());

/** The valid input's own places, and the fields that it leaves out. */
function placesOf(call, valid) {
  const absent = Object.keys(call.input.shape).filter((field) => !(field in valid));
  const isRead = ([field]) => field in call.input.shape || call.params.includes(field) || field === 'file';
  return [...placesIn(valid).filter(isRead), ...absent.map((field) => [field])];
}

for (const [turn, { name, call, readers, inputFor, clientFor }] of expectations.entries()) {
  const reader = readers[0] ?? 'visitor';
  if (!call.params.length && !Object.keys(call.input.shape).length) continue;

  test(`${name} answers odd input without a fault`, async () => {
    const { token } = await clientFor(scene, reader);
    let valid = await inputFor(scene, reader);
    for (const [index, place] of placesOf(call, valid).entries()) {
      const neverFails = fc.asyncProperty(changesAt(place), async (change) => {
        const status = await sendAsItIs(scene.server.url, token, call, changed(valid, place, change));
        // An accepted write may have used its record up, and the next try must get as far.
        if (status === 200 && call.method !== 'GET') valid = await inputFor(scene, reader);
        assert.ok(status < 500, `${place.join('.')} got ${status}`);
      });
      await fc.assert(neverFails, {
        seed: SEED + turn * 100 + index,
        numRuns: RUNS_PER_FIELD,
        endOnFailure: true,
      });
    }
  });
}

test('a body that is no JSON object is refused by every call that takes one', async () => {
  const bodies = ['[]', '"text"', '{"a":', '\0', `${'['.repeat(50_000)}${']'.repeat(50_000)}`];
  const admin = await scene.server.admin({ roles: ['admin', 'candidate', 'observer'] });
  const headers = { authorization: `Bearer ${admin.token}` };
  for (const [turn, { name, call }] of expectations.entries()) {
    if (call.method === 'GET') continue;
    const path = call.path.replace(/:\w+/g, admin.id);
    const request = { method: call.method, headers, body: bodies[turn % bodies.length] };
    assert.equal((await fetch(`${scene.server.url}/api${path}`, request)).status, 422, name);
  }
});

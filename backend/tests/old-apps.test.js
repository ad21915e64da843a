import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from './support/server.js';
import { smallTeam } from './support/teams.js';

const APP_UPDATE_URL = 'https://vote.example.org/app';
const server = await startTestServer({ env: { MIN_APP_VERSION: '2.10.0', APP_UPDATE_URL } });
const { teamId, lead } = await smallTeam(server);
after(server.close);

function fromApp(version, path, body) {
  const headers = { authorization: `Bearer ${lead.token}`, ...(version && { 'x-app-version': version }) };
  return fetch(`${server.url}/api${path}`, {
    headers,
    ...(body && { method: 'POST', body: JSON.stringify(body) }),
  });
}

test('an app that is too old is told where to update, while newer apps and programs are served', async () => {
  for (const path of ['/me', '/elections']) {
    const replies = await Promise.all(
      ['2.9.9', '2.10.0', '10.0.0', null].map((version) => fromApp(version, path)),
    );
    assert.deepEqual(
      replies.map(({ status }) => status),
      [426, 200, 200, 200],
    );
    assert.equal((await replies[0].json()).error.values.url, APP_UPDATE_URL);
  }
});

test('its queued writes are not judged by newer rules, and its emergencies go through', async () => {
  assert.equal((await fromApp('2.0.0', '/reports', { teamId, type: 'retired' })).status, 426);
  assert.equal((await fromApp('2.0.0', '/reports', { teamId, type: 'emergency', text: 'Help' })).status, 200);
});

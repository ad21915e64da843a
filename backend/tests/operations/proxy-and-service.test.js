// The nginx and systemd examples of docs/operations.md.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import WebSocket from 'ws';
import { LIMITS } from '@election-platform/contract/limits';
import { clientFor } from '../support/client.js';
import { documentedExample, startNginx } from '../support/nginx.js';
import { scratchFolder } from '../support/processes.js';
import { startTestServer } from '../support/server.js';
import { smallTeam } from '../support/teams.js';

const unit = await documentedExample('ini');
const { PUBLIC_URL, TRUST_PROXY } = Object.fromEntries(
  /^Environment=(.*)/m
    .exec(unit)[1]
    .split(' ')
    .map((setting) => setting.split('=')),
);
const server = await startTestServer({ env: { PUBLIC_URL, TRUST_PROXY } });
const nginx = await startNginx(server.url);
const trusting = { ca: nginx.certificate };
after(() => nginx.close().then(server.close));

async function post(route, body, options) {
  const request = https.request(`${nginx.secureUrl}/api${route}`, {
    method: 'POST',
    ...trusting,
    ...options,
  });
  const [reply] = await once(request.end(JSON.stringify(body)), 'response');
  return { headers: reply.headers, body: await json(reply) };
}

test('over HTTPS, an emergency reaches its lead’s socket', async () => {
  const { teamId, lead, join } = await smallTeam(server);
  const as = ({ token }) => ({ headers: { authorization: `Bearer ${token}` } });
  const worker = await join({ under: lead });
  const socket = new WebSocket(`${nginx.secureUrl}/ws`, { ...trusting, ...as(lead) });
  await once(socket, 'message');
  const [[event], { body, headers }] = await Promise.all([
    once(socket, 'message'),
    post('/reports', { teamId, type: 'emergency', text: 'Help' }, as(worker)),
  ]);
  socket.terminate();
  assert.deepEqual(JSON.parse(event), { type: 'report.created', subjectId: body.id });
  assert.match(headers['strict-transport-security'], /max-age/);
});

test('the server counts against the caller’s true address, whatever the caller claims', async (t) => {
  const spend = t.mock.method(server.ctx.rates, 'spend');
  const from = { localAddress: '127.0.0.9', headers: { 'x-forwarded-for': '127.0.0.66' } };
  await post('/auth/login', { email: 'nobody@example.org', password: 'not the one' }, from);
  assert.deepEqual(spend.mock.calls[0].arguments, ['address', 'login 127.0.0.9']);
});

test('requests share their connections to the server', async (t) => {
  const connections = new Set();
  const note = ({ socket }) => connections.add(socket);
  subscribe('http.server.request.start', note);
  t.after(() => unsubscribe('http.server.request.start', note));
  for (let sent = 0; sent < 40; sent++) await clientFor(nginx.url).listElections();
  assert.ok(connections.size > 0 && connections.size < 10, `${connections.size} connections`);
});

test('a proof of 20 MB and an import of nearly 100 MB arrive whole', async () => {
  const admin = clientFor(nginx.url, (await server.admin()).token);
  const proof = Buffer.alloc(LIMITS.mediaBytes, 'x');
  proof.write('%PDF-1.7\n');
  const { url } = await admin.uploadMedia({ purpose: 'proof', file: proof });
  assert.ok(proof.equals(await admin.getMedia({ mediaId: path.basename(url) })));

  const election = await admin.createElection({
    title: 'Large',
    level: 'national',
    date: '2040-05-01',
    timeZone: 'UTC',
  });
  const note = 'x'.repeat(LIMITS.importBytes / 25_000 - 20);
  const rows = Array.from({ length: 25_000 }, (_, row) => `C${row % 100},Seat ${row % 100},${note}\n`);
  const file = `code,name,note\n${rows.join('')}`;
  await admin.importFile({ electionId: election.id, kind: 'constituencies', file });
  assert.equal((await admin.listConstituencies({ electionId: election.id, limit: 100 })).items.length, 100);
});

test('systemd finds nothing wrong with the unit', async (t) => {
  const folder = await scratchFolder();
  t.after(folder.remove);
  const file = path.join(folder.path, 'election-platform.service');
  // It insists on a program that exists.
  await writeFile(file, unit.replace('/opt/election/node_modules/.bin/election-platform', process.execPath));
  const { status, stderr } = spawnSync('systemd-analyze', ['verify', '--recursive-errors=no', file], {
    encoding: 'utf8',
  });
  assert.equal(status, 0, stderr);
  assert.doesNotMatch(stderr, /election-platform/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filedComplaint } from './support/complaints.js';
import { startTestServer } from './support/server.js';

const METRICS_TOKEN = 'a-token-for-this-test';
const scrape = ({ url }, token) =>
  fetch(`${url}/metrics`, { headers: token && { authorization: `Bearer ${token}` } });

test('metrics are closed by default, even to an administrator', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  assert.equal((await scrape(server)).status, 404);
  assert.equal((await scrape(server, (await server.admin()).token)).status, 404);
});

test('with its token, Prometheus reads counts by call, and nothing about anyone', async (t) => {
  const server = await startTestServer({ env: { METRICS_TOKEN } });
  t.after(server.close);
  const { author, ref } = await filedComplaint(server);
  await server.socket(author);
  await Promise.all([author.getComplaint(ref), server.visitor.getComplaint(ref)]);

  for (const token of [undefined, author.token]) assert.equal((await scrape(server, token)).status, 401);
  const text = await (await scrape(server, METRICS_TOKEN)).text();
  assert.match(text, /^election_request_duration_seconds_count{call="getComplaint",status="200"} 2$/m);
  assert.match(text, /^election_sockets 1$/m);
  assert.match(text, /^election_healthy 1$/m);
  assert.match(text, /^nodejs_eventloop_lag_p99_seconds /m);
  assert.doesNotMatch(text, /[0-9a-f]{8}-[0-9a-f]{4}|127\.0\.0\.1/);
});

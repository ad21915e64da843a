import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';

const refuse = (res, status, code, details) =>
  res.status(status).json({ errors: [{ code, message: code, details }] });
const failure = (error) => ({ status: 'error', message: error, details: { error } });

/**
 * Expo's push service on a loopback port, with its documented limits and errors. Start the server with its `env`.
 * `sent` holds the accepted messages. A token that starts `ExponentPushToken[other` belongs to another app.
 */
export async function startPushService() {
  const receipts = {};
  const service = {
    sent: [],
    requests: [],
    /** Statuses to answer the next requests with. */
    failures: [],
    /** An error code by token, for its tickets or for its receipts. */
    ticketErrors: {},
    receiptErrors: {},
    sentTo: (token) => service.sent.filter(({ to }) => to === token),
    /** Registers a phone for a signed-in client, and gives its token. */
    async phoneOf(client, name = randomUUID()) {
      const token = `ExponentPushToken[${name}]`;
      await client.registerDevice({ token });
      return token;
    },
  };

  function ticketFor(message) {
    if (Buffer.byteLength(JSON.stringify(message)) > 4096) return failure('MessageTooBig');
    if (service.ticketErrors[message.to]) return failure(service.ticketErrors[message.to]);
    const id = randomUUID();
    const error = service.receiptErrors[message.to];
    receipts[id] = error ? failure(error) : { status: 'ok' };
    service.sent.push(message);
    return { status: 'ok', id };
  }

  const app = express().use(express.json({ limit: '1mb' }));
  app.post('/--/api/v2/push/send', ({ body: messages, headers }, res) => {
    service.requests.push({ count: messages.length, authorization: headers.authorization });
    service.onBatch?.(messages);
    if (service.failures.length) return refuse(res, service.failures.shift(), 'REQUEST_FAILED');
    if (messages.length > 100) return refuse(res, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const tokens = messages.map(({ to }) => to);
    const theirs = tokens.filter((token) => token.startsWith('ExponentPushToken[other'));
    const ours = tokens.filter((token) => !theirs.includes(token));
    if (ours.length && theirs.length) {
      return refuse(res, 400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', { '@us/app': ours, '@them/app': theirs });
    }
    return res.json({ data: messages.map(ticketFor) });
  });
  app.post('/--/api/v2/push/getReceipts', ({ body: { ids } }, res) => {
    if (ids.length > 1000) return refuse(res, 400, 'PUSH_TOO_MANY_RECEIPTS');
    return res.json({ data: Object.fromEntries(ids.map((id) => [id, receipts[id]])) });
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  service.env = { EXPO_BASE_URL: `http://127.0.0.1:${server.address().port}`, PUSH: 'on' };
  service.close = () => server.close().closeAllConnections();
  return service;
}

import { once } from 'node:events';
import WebSocket from 'ws';

/** A signed-in socket. `events` holds what has arrived, and `next(type)` waits for one not yet taken. */
export async function openSocket(baseUrl, token) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws`);
  const events = [];
  const taken = new Set();
  socket.on('message', (data) => events.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  const send = (message) => socket.send(JSON.stringify(message));

  async function next(type) {
    const signal = AbortSignal.timeout(15_000);
    for (;;) {
      const event = events.find((each) => each.type === type && !taken.has(each));
      if (event) return taken.add(event) && event;
      await once(socket, 'message', { signal });
    }
  }

  /** Resolves once everything that the server had already sent has arrived. */
  function settled() {
    send({ type: 'ping' });
    return next('pong');
  }

  await once(socket, 'open');
  if (token) {
    send({ type: 'auth', token });
    await next('ready');
  }
  return { events, next, send, settled, closed, close: () => socket.close() };
}

import { MINUTE } from '@election-platform/contract/limits';
import { absoluteUrl } from '../api';
import { backoff } from '../backoff';
import { expireSession } from '../session';

const SIGNED_OUT = 4401;
const HEARTBEAT = 25_000;

/** Keeps one socket open for a token, or for a visitor, until `close`. `onReady(isReturn)` follows each connect. */
export function keepSocketOpen({ token, isReturn, onReady, onEvent }) {
  let socket, heartbeat, retry;
  let failures = 0;
  let heard = false;
  let reconnectWithinMs = 0;

  const send = (message) => socket?.readyState === WebSocket.OPEN && socket.send(JSON.stringify(message));

  function close() {
    clearInterval(heartbeat);
    clearTimeout(retry);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function dropped({ code } = {}) {
    close();
    isReturn = true;
    if (code === SIGNED_OUT && token) expireSession(token);
    else
      retry = setTimeout(
        connect,
        backoff(failures++, MINUTE) + Math.random() * Math.min(reconnectWithinMs, MINUTE),
      );
  }

  function ready() {
    failures = 0;
    onReady(isReturn);
  }

  function received({ data }) {
    heard = true;
    const message = JSON.parse(data);
    if (!['ready', 'pong'].includes(message.type)) return onEvent(message);
    // The more sockets a server holds, the longer they take to come back after its restart.
    reconnectWithinMs = message.reconnectWithinMs ?? 0;
    if (message.type === 'ready') ready();
  }

  // A socket that lost its signal stays "open" for minutes, so silence counts as a drop.
  function checkPulse() {
    if (!heard) return dropped();
    heard = false;
    send({ type: 'ping' });
  }

  function connect() {
    close();
    heard = false;
    socket = new WebSocket(absoluteUrl('/ws').replace(/^http/, 'ws'));
    socket.onopen = () => {
      heard = true;
      if (token) return send({ type: 'auth', token });
      ready();
      send({ type: 'ping' });
    };
    socket.onmessage = received;
    socket.onclose = dropped;
    heartbeat = setInterval(checkPulse, HEARTBEAT);
  }

  connect();
  return { send, close };
}

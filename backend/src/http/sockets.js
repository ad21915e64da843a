import { setImmediate as nextTurn } from 'node:timers/promises';
import { WebSocketServer } from 'ws';
import * as z from 'zod';
import { id } from '@election-platform/contract/fields';
import { gatherEvents } from '../platform/live.js';
import { bearerToken, userOfToken } from '../services/accounts/sessions.js';
import { OVERLOADED } from './shedding.js';

const HEARTBEAT_MS = 30_000;
const MOST_WATCHED = 20;
const SENDS_PER_TURN = 20;
const MOST_MESSAGES_PER_HEARTBEAT = 1000;
// Apps are given this long each, so that a larger crowd refetches or reconnects no faster than a small one.
const SPREAD_MS_EACH = 6;
const SIGNED_OUT = 4401;
const TRY_LATER = 1013;
const GOING_AWAY = 1001;
const NOT_ALLOWED = 1008;

const Message = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.enum(['watch', 'unwatch']), subjectId: id }),
  z.object({ type: z.literal('ping') }),
]);

/** Serves `/ws`. A socket listens on keys: its user's id, and `watch:<id>` for each public subject it has open. */
export function attachSockets(ctx, server) {
  const verifyClient = (_request, decide) =>
    ctx.admission.wait({
      priority: 'normal',
      needs: 'read',
      serve: () => decide(true),
      turnAway: () => decide(false, OVERLOADED.status, OVERLOADED.body, OVERLOADED.headers),
    });
  const sockets = new WebSocketServer({ server, path: '/ws', maxPayload: 1024, verifyClient });
  const listeners = new Map();

  // A server that is killed cannot say how to come back, so each answer says it beforehand.
  function answer(socket, type) {
    const seconds = Math.floor((sockets.clients.size * SPREAD_MS_EACH) / 1000);
    socket.send(JSON.stringify({ type, reconnectWithinMs: seconds * 1000 || undefined }));
  }

  function join(socket, key) {
    if (socket.readyState !== socket.OPEN) return;
    socket.keys.add(key);
    listeners.set(key, (listeners.get(key) ?? new Set()).add(socket));
  }

  function leave(socket, key) {
    socket.keys.delete(key);
    listeners.get(key)?.delete(socket);
    if (!listeners.get(key)?.size) listeners.delete(key);
  }

  async function userOf(socket) {
    try {
      return (await userOfToken(ctx, socket.token)) ?? socket.close(SIGNED_OUT);
    } catch {
      return socket.close(TRY_LATER);
    }
  }

  async function signIn(socket, token) {
    if (socket.token) return;
    socket.token = token;
    const user = await userOf(socket);
    if (!user) return;
    join(socket, user.id);
    answer(socket, 'ready');
  }

  function receive(socket, data) {
    const message = Message.parse(JSON.parse(data));
    if (message.type === 'auth') signIn(socket, message.token);
    if (message.type === 'ping') answer(socket, 'pong');
    if (message.type === 'unwatch') leave(socket, `watch:${message.subjectId}`);
    if (message.type === 'watch' && socket.keys.size <= MOST_WATCHED)
      join(socket, `watch:${message.subjectId}`);
  }

  const tellCount = () => ctx.events.emit('socketCount', sockets.clients.size);
  sockets.on('error', () => {});
  sockets.on('connection', (socket, req) => {
    Object.assign(socket, { keys: new Set(), answered: true, messages: 0 });
    tellCount();
    socket.on('close', tellCount);
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => (socket.answered = true));
    socket.on('close', () => socket.keys.forEach((key) => leave(socket, key)));
    socket.on('message', (data) => {
      if (++socket.messages > MOST_MESSAGES_PER_HEARTBEAT) return socket.terminate();
      try {
        receive(socket, data);
      } catch {
        socket.close(NOT_ALLOWED);
      }
    });
    if (bearerToken(req)) signIn(socket, bearerToken(req));
  });

  ctx.events.on('live', ({ keys, event }) => {
    const text = JSON.stringify(event);
    for (const key of keys) listeners.get(key)?.forEach((socket) => socket.send(text));
  });
  gatherEvents(ctx.events, async (event) => {
    const watchers = [...(listeners.get(`watch:${event.subjectId}`) ?? [])];
    const text = JSON.stringify({ ...event, spreadMs: watchers.length * SPREAD_MS_EACH });
    for (const [index, socket] of watchers.entries()) {
      if (index && index % SENDS_PER_TURN === 0) await nextTurn();
      socket.send(text);
    }
  });
  // A user's cache tag is their id, so a sign-out anywhere arrives here.
  ctx.events.on('invalidate', (tag) => listeners.get(tag)?.forEach(userOf));
  // Events may have been missed, and an app refetches when it reconnects.
  ctx.events.on('reset', () => sockets.clients.forEach((socket) => socket.close(TRY_LATER)));

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (socket.answered) socket.ping();
      else socket.terminate();
      Object.assign(socket, { answered: false, messages: 0 });
    }
  }, HEARTBEAT_MS).unref();

  return () => {
    clearInterval(heartbeat);
    for (const socket of sockets.clients) {
      socket.close(GOING_AWAY);
      setTimeout(() => socket.terminate(), 500).unref();
    }
  };
}

import { calls } from '@election-platform/contract/calls';
import { Refusal } from '../platform/refusal.js';
import { busyPage } from './failure-pages.js';

const { status, code, message } = new Refusal('overloaded');
const body = JSON.stringify({ error: { code, message } });

/** The answer to what there is no room for. It is made once and sent without Express, to cost as little as it can. */
export const OVERLOADED = {
  status,
  body,
  headers: {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(body),
    'Cache-Control': 'no-store',
    'Retry-After': '3',
  },
};

const routes = Object.values(calls)
  .sort((a, b) => a.params.length - b.params.length)
  .map((call) => ({ call, segments: `/api${call.path}`.split('/') }));
const shapeOf = (method, segments) => `${method} ${segments[2]} ${segments.length}`;
const routesByShape = new Map();
for (const route of routes) {
  const shape = shapeOf(route.call.method, route.segments);
  routesByShape.set(shape, [...(routesByShape.get(shape) ?? []), route]);
}

/** The call that a request is for, found before Express has routed it. */
export function callOf(method, url) {
  const asked = url.split('?', 1)[0].split('/');
  const fits = (segment, index) => segment === asked[index] || segment.startsWith(':');
  return routesByShape.get(shapeOf(method, asked))?.find(({ segments }) => segments.every(fits))?.call;
}

// What has arrived of the body is put back for its parser. One that is not whole yet gets the benefit of the doubt.
function priorityByBody(call, req) {
  const start = req.read();
  if (start) req.unshift(start);
  try {
    return call.priority(JSON.parse(start));
  } catch {
    return 'emergency';
  }
}

function turnAway(req, res) {
  if (!req.headers.accept?.startsWith('text/html'))
    return res.writeHead(status, OVERLOADED.headers).end(body);
  const page = busyPage(req);
  const ofPage = { 'Content-Type': 'text/html; charset=utf-8', 'Content-Length': page.length };
  return res.writeHead(status, { ...OVERLOADED.headers, ...ofPage }).end(page);
}

/** Wraps a request listener, so that when the server falls behind each request waits by its call's priority. */
export function sheddingLoad(admission, listener) {
  function wait(req, res, priority, isCached) {
    const use = req.method === 'GET' ? 'read' : 'write';
    admission.wait({
      priority,
      needs: isCached ? 'nothing' : use,
      caller: req.headers.authorization,
      serve: () => req.socket.destroyed || listener(req, res),
      turnAway: () => turnAway(req, res),
    });
  }

  return (req, res) => {
    if (admission.isKeepingUp()) return listener(req, res);
    const call = callOf(req.method, req.url) ?? { priority: 'normal' };
    if (typeof call.priority === 'string') return wait(req, res, call.priority, call.cache);
    return req.once('readable', () => wait(req, res, priorityByBody(call, req)));
  };
}

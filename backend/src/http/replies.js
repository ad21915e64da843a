import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';

const JSON_TYPE = 'application/json; charset=utf-8';
const SMALLEST_TO_COMPRESS = 1024;
// A stream would cost more than a small reply's compression, and wait for several turns of a busy event loop.
const LARGEST_AT_ONCE = 32 * 1024;
const compress = promisify(gzip);

const isWorthCompressing = (req, bytes) =>
  bytes >= SMALLEST_TO_COMPRESS && req.headers['accept-encoding'] && req.acceptsEncodings('gzip');

export function sendJson(res, status, value) {
  let body = JSON.stringify(value);
  const headers = {
    'Content-Type': JSON_TYPE,
    'Content-Length': Buffer.byteLength(body),
    'Cache-Control': 'no-store',
  };
  if (body.length < LARGEST_AT_ONCE && isWorthCompressing(res.req, body.length)) {
    body = gzipSync(body);
    Object.assign(headers, {
      'Content-Encoding': 'gzip',
      'Content-Length': body.length,
      Vary: 'Accept-Encoding',
    });
  }
  res.writeHead(status, headers).end(body);
}

/** Sends what a call that `produces` a file gives: `{ body, name?, type?, cacheControl? }`. */
export async function sendFile(res, call, { body, name, type = call.produces, cacheControl = 'no-store' }) {
  if (name) res.attachment(name);
  res.type(type).set('Cache-Control', cacheControl);
  if (body.pipe) await pipeline(body, res);
  else res.send(body);
}

/** A JSON reply in the form in which it is cached. */
export function freezeReply(value) {
  const body = Buffer.from(JSON.stringify(value));
  return { body, etag: `W/"${createHash('sha1').update(body).digest('base64url')}"` };
}

export async function sendFrozen(req, res, reply) {
  // "no-cache" lets a client keep the reply but ask each time, so a correction shows at once.
  const headers = {
    'Content-Type': JSON_TYPE,
    'Cache-Control': 'no-cache',
    ETag: reply.etag,
    Vary: 'Accept-Encoding',
  };
  if (req.headers['if-none-match'] === reply.etag) return res.writeHead(304, headers).end();

  let { body } = reply;
  if (isWorthCompressing(req, body.length)) {
    body = await (reply.gzipped ??= compress(body));
    headers['Content-Encoding'] = 'gzip';
  }
  headers['Content-Length'] = body.length;
  return res.writeHead(200, headers).end(body);
}

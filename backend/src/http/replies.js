import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import etagOf from 'etag';
import fresh from 'fresh';

const JSON_TYPE = 'application/json; charset=utf-8';
const gzip = promisify(zlib.gzip);

// Not `req.fresh`, which says no to the `Cache-Control: no-cache` that `fetch` adds to every conditional request.
const clientHolds = (req, etag) => fresh({ 'if-none-match': req.headers['if-none-match'] }, { etag });

export function sendJson(res, status, value) {
  const body = JSON.stringify(value);
  res
    .writeHead(status, {
      'Content-Type': JSON_TYPE,
      'Content-Length': Buffer.byteLength(body),
      'Cache-Control': 'no-store',
    })
    .end(body);
}

/** Sends what a call that `produces` a file gives: `{ body, name?, type?, cacheControl?, etag? }`. */
export async function sendFile(
  res,
  call,
  { body, name, type = call.produces, cacheControl = 'no-store', etag },
) {
  res.set('Cache-Control', cacheControl);
  if (etag && clientHolds(res.req, res.set('ETag', etagOf(etag)).get('ETag'))) {
    body.destroy?.();
    return void res.status(304).end();
  }
  if (name) res.attachment(name);
  res.type(type);
  if (body.pipe) await pipeline(body, res);
  else res.send(body);
}

/** A JSON reply in the form in which it is cached. */
export function freezeReply(value) {
  const body = Buffer.from(JSON.stringify(value));
  return { body, etag: etagOf(body, { weak: true }) };
}

export async function sendFrozen(req, res, reply) {
  // "no-cache" lets a client keep the reply but ask each time, so a correction shows at once.
  const headers = {
    'Content-Type': JSON_TYPE,
    'Cache-Control': 'no-cache',
    ETag: reply.etag,
    Vary: reply.varies ? 'Accept-Encoding, Accept-Language' : 'Accept-Encoding',
  };
  if (clientHolds(req, reply.etag)) return res.writeHead(304, headers).end();

  let { body } = reply;
  // The `compression` middleware would compress the same bytes again for every reader.
  if (req.headers['accept-encoding'] && req.acceptsEncodings('gzip')) {
    body = await (reply.gzipped ??= gzip(body));
    headers['Content-Encoding'] = 'gzip';
  }
  headers['Content-Length'] = body.length;
  return res.writeHead(200, headers).end(body);
}

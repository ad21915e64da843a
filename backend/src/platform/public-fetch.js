import http from 'node:http';
import https from 'node:https';
import { createBrotliDecompress, createUnzip } from 'node:zlib';
import { useAgent as guardedAgent } from 'request-filtering-agent';

export const FETCH_LIMITS = { megabytes: 5, seconds: 15, redirects: 5 };

const DECODERS = new Map([
  ['gzip', createUnzip],
  ['x-gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
]);

/** Its message is `private`, `large`, `slow`, `redirects` or `unreachable`. */
export class FetchFailure extends Error {}

// Global fetch ignores `agent`, and the agent is what checks each address as it connects.
function request(url, options, allowIPAddressList) {
  const client = { 'http:': http, 'https:': https }[url.protocol];
  if (!client) throw new FetchFailure('private');
  const agent = guardedAgent(url.href, { allowIPAddressList });
  return new Promise((resolve, reject) =>
    client.get(url, { ...options, agent }, resolve).on('error', reject),
  );
}

async function readWithinLimit(stream) {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of stream) {
    bytes += chunk.length;
    if (bytes > FETCH_LIMITS.megabytes * 2 ** 20) throw new FetchFailure('large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function readBody(response) {
  const sent = await readWithinLimit(response);
  const createDecoder = DECODERS.get(response.headers['content-encoding']?.toLowerCase());
  return createDecoder && sent.length ? readWithinLimit(createDecoder().end(sent)) : sent;
}

function failureOf(cause, signal) {
  if (cause instanceof FetchFailure) return cause;
  if (signal.aborted) return new FetchFailure('slow', { cause });
  // The agent's refusals have no code.
  return new FetchFailure(cause.message.includes('is not allowed') ? 'private' : 'unreachable', { cause });
}

/** Gets a URL from a public address, or one of `allowed`, as `{ url, status, headers, body }`. */
export async function fetchPublic(address, { headers, allowed }) {
  const signal = AbortSignal.timeout(FETCH_LIMITS.seconds * 1000);
  const options = { headers: { 'accept-encoding': 'gzip, br', ...headers }, signal };
  let url = new URL(address);
  try {
    for (let redirects = 0; redirects <= FETCH_LIMITS.redirects; redirects++) {
      const response = await request(url, options, allowed);
      const { statusCode: status, headers: replied } = response;
      if (!(status >= 300 && status < 400 && replied.location))
        return { url, status, headers: replied, body: await readBody(response) };
      response.destroy();
      url = new URL(replied.location, url);
    }
  } catch (error) {
    throw failureOf(error, signal);
  }
  throw new FetchFailure('redirects');
}

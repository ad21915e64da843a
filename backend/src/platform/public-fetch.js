import http from 'node:http';
import https from 'node:https';
import { useAgent as guardedAgent } from 'request-filtering-agent';

const MOST_MB = 5;
const MOST_SECONDS = 15;
const MOST_REDIRECTS = 5;

// Global fetch ignores `agent`, and the agent is what checks each address as it connects.
function request(url, options, allowIPAddressList) {
  const client = { 'http:': http, 'https:': https }[url.protocol];
  if (!client) throw new Error('Only http and https addresses are fetched.');
  const agent = guardedAgent(url.href, { allowIPAddressList });
  return new Promise((resolve, reject) =>
    client.get(url, { ...options, agent }, resolve).on('error', reject),
  );
}

async function readBody(response) {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of response) {
    bytes += chunk.length;
    if (bytes > MOST_MB * 2 ** 20) throw new Error(`It is larger than the limit of ${MOST_MB} MB.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Gets a URL from a public address, or one of `allowed`, as `{ url, status, headers, body }`. */
export async function fetchPublic(address, { headers, allowed }) {
  const signal = AbortSignal.timeout(MOST_SECONDS * 1000);
  let url = new URL(address);
  try {
    for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
      const response = await request(url, { headers, signal }, allowed);
      const { statusCode: status, headers: replied } = response;
      if (!(status >= 300 && status < 400 && replied.location))
        return { url, status, headers: replied, body: await readBody(response) };
      response.destroy();
      url = new URL(replied.location, url);
    }
  } catch (error) {
    throw signal.aborted ? new Error(`It took longer than the limit of ${MOST_SECONDS} s.`) : error;
  }
  throw new Error(`It redirects more than the limit of ${MOST_REDIRECTS} times.`);
}

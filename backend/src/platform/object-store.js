import { AwsClient } from 'aws4fetch';

const DEADLINE_MS = 20_000;

const outage = (reason) =>
  Object.assign(new Error(`The object store failed: ${reason}`), { code: 'STORE_DOWN' });

/** The disk store's twin, on an S3-compatible bucket addressed by path. */
export function objectStore({ url, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function send(method, key, { body, mayBeMissing } = {}) {
    try {
      const response = await client.fetch(`${url}/${key}`, {
        method,
        body,
        signal: AbortSignal.timeout(DEADLINE_MS),
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.ok) return bytes;
      if (response.status === 404 && mayBeMissing) return null;
      throw new Error(`it answered ${response.status}`);
    } catch (error) {
      throw outage(error.cause?.code ?? error.message);
    }
  }

  return {
    put: (key, body) => send('PUT', key, { body }),
    get: (key) => send('GET', key, { mayBeMissing: true }),
    remove: (key) => send('DELETE', key, { mayBeMissing: true }),
    check: () => send('HEAD', ''),
  };
}

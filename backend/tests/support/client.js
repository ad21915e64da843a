import assert from 'node:assert/strict';
import { calls, fillPath } from '@election-platform/contract/calls';

const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

function formOf({ file, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, asText(value));
  if (file) form.append('file', file instanceof Blob ? file : new Blob([file]), file.name ?? 'upload');
  return form;
}

/** Makes one call over HTTP and gives `{ status, headers, body }`. */
export async function send(baseUrl, token, name, input, language) {
  const call = calls[name];
  const { path, rest } = fillPath(call, input);
  const request = { method: call.method, headers: token ? { authorization: `Bearer ${token}` } : {} };
  if (language) request.headers['accept-language'] = language;
  let query = '';
  if (call.method === 'GET')
    query = `?${new URLSearchParams(Object.entries(rest).filter(([, value]) => value !== null))}`;
  else if (call.upload) request.body = formOf(rest);
  else Object.assign(request, { body: JSON.stringify(rest) }).headers['content-type'] = 'application/json';

  const response = await fetch(`${baseUrl}/api${path}${query}`, request);
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body };
}

/** `client.<call>(input)` gives the reply or throws. `client.attempt(call, input)` gives the whole response. */
export function clientFor(baseUrl, token, language) {
  const attempt = (name, input) => send(baseUrl, token, name, input, language);
  const methods = Object.keys(calls).map((name) => [
    name,
    async (input) => {
      const { status, body } = await attempt(name, input);
      if (status === 200) return body;
      throw Object.assign(new Error(`${name} answered ${status}: ${JSON.stringify(body)}`), { status, body });
    },
  ]);
  return {
    ...Object.fromEntries(methods),
    attempt,
    token,
    reading: (other) => clientFor(baseUrl, token, other),
  };
}

/** Asserts that a call is refused with this code, and gives the error. */
export async function refused(pending, code) {
  const failure = await pending.then(
    () => assert.fail(`Expected ${code}, but the call succeeded`),
    (error) => error,
  );
  assert.equal(failure.body?.error?.code, code, failure.message);
  return failure.body.error;
}

import { fillPath } from '@election-platform/contract/calls';
import Constants from 'expo-constants';
import { uploadPart } from '../files/upload-part';
import { currentLanguage } from '../i18n';
import { absoluteUrl } from './address';

const DEADLINES = { read: 12_000, write: 30_000, upload: 180_000 };

const asFields = (values) =>
  Object.entries(values)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => [name, typeof value === 'object' ? JSON.stringify(value) : String(value)]);

/** The full address of a call, with the query of a GET. */
export function callUrl(call, input) {
  const { path, rest } = fillPath(call, input);
  const query = call.method === 'GET' ? new URLSearchParams(asFields(rest)).toString() : '';
  return absoluteUrl(`/api${path}${query && `?${query}`}`);
}

export const headersFor = (token) => ({
  'X-App-Version': Constants.expoConfig?.version,
  'Accept-Language': currentLanguage(),
  ...(token && { Authorization: `Bearer ${token}` }),
});

async function multipart({ file, ...values }) {
  const form = new FormData();
  for (const [name, value] of asFields(values)) form.append(name, value);
  if (file) form.append('file', await uploadPart(file));
  return form;
}

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Makes one request, and gives `{ status, body, retryAfter }`; the status is 0 when no reply came.
 * It uses XMLHttpRequest, which has a deadline, reports progress and streams a file from disk, unlike `fetch`.
 */
export async function exchange(call, input, { token, signal, onProgress }) {
  const { rest } = fillPath(call, input);
  const request = new XMLHttpRequest();
  const headers = headersFor(token);
  let body;
  request.open(call.method, callUrl(call, input));
  if (call.upload) {
    body = await multipart(rest);
    request.timeout = DEADLINES.upload;
    if (onProgress) request.upload.onprogress = ({ loaded, total }) => onProgress(total ? loaded / total : 0);
  } else if (call.method === 'GET') {
    request.timeout = DEADLINES.read;
  } else {
    body = JSON.stringify(rest);
    headers['Content-Type'] = 'application/json';
    request.timeout = DEADLINES.write;
  }
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);

  return new Promise((resolve) => {
    request.onload = () =>
      resolve({
        status: request.status,
        body: parsed(request.responseText),
        retryAfter: request.getResponseHeader('Retry-After'),
      });
    request.onerror = request.ontimeout = request.onabort = () => resolve({ status: 0 });
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

import { calls } from '@election-platform/contract/calls';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError } from '../api';
import { callUrl, headersFor } from '../api/transport';
import { expireSession, useSession } from '../session';
import { describePicked, saveFile } from './device-files';

export { saveFile };

const DOWNLOAD_DEADLINE = 180_000;

/** Documents as `{ uri, name, type, size }`, each ready to be a call's `file`; none if the person backs out. */
export async function pickDocuments({ types = '*/*', limit = 1 } = {}) {
  const { assets } = await getDocumentAsync({ type: types, multiple: limit > 1, base64: false });
  return (assets ?? []).slice(0, limit).map(describePicked);
}

async function fetchFile(url, token) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), DOWNLOAD_DEADLINE);
  try {
    const response = await fetch(url, { headers: headersFor(token), signal: deadline.signal });
    if (!response.ok) return { status: response.status, body: await response.json().catch(() => undefined) };
    const type = response.headers.get('Content-Type')?.split(';')[0];
    return { type, content: new Uint8Array(await response.arrayBuffer()) };
  } catch {
    return { status: 0 };
  } finally {
    clearTimeout(timer);
  }
}

/** Fetches a GET call's file as the signed-in user, then saves or shares it under the given name. */
export async function downloadCall(name, input, fileName) {
  const { token } = useSession.getState();
  const reply = await fetchFile(callUrl(calls[name], input), token);
  if (reply.content) return saveFile({ name: fileName, ...reply });
  if (reply.status === 401) await expireSession(token);
  throw new ApiError(reply);
}

import { calls } from '@election-platform/contract/calls';
import { MINUTE } from '@election-platform/contract/limits';
import { exchange } from '../api/transport';
import { backoff } from '../backoff';
import { onWake } from '../connection';
import { reportCrash } from '../crash';
import { takingTurns } from '../waiting';
import { endSession, useSession } from '.';
import { forgetSecret, readSecret, saveSecret } from './token-store';

const KEY = 'tokens-to-revoke';
const inTurn = takingTurns();
let retry;
let failures = 0;

const unrevoked = async () => JSON.parse((await readSecret(KEY)) ?? '[]');

const change = (update) =>
  inTurn(async () => {
    const tokens = update(await unrevoked());
    await (tokens.length ? saveSecret(KEY, JSON.stringify(tokens)) : forgetSecret(KEY));
  });

async function revokeAll() {
  clearTimeout(retry);
  for (const token of await unrevoked()) {
    const { body } = await exchange(calls.logout, {}, { token });
    // A status alone could be a Wi-Fi portal's.
    if (!body?.ok && body?.error?.code !== 'sign_in_needed') {
      clearTimeout(retry);
      retry = setTimeout(tellServer, backoff(++failures, 5 * MINUTE));
      return;
    }
    await change((tokens) => tokens.filter((other) => other !== token));
  }
  failures = 0;
}

const tellServer = () => revokeAll().catch(reportCrash);

/** Ends the session here at once, since someone who must clear a phone cannot wait for a signal. The server follows. */
export async function signOut() {
  const { token } = useSession.getState();
  if (token) await change((tokens) => [...tokens, token]).catch(reportCrash);
  await endSession();
  tellServer();
}

/** Sends the sign-outs that were made offline. Gives the function that stops it. */
export function startSignOuts() {
  tellServer();
  const stop = onWake(tellServer);
  return () => {
    stop();
    clearTimeout(retry);
  };
}

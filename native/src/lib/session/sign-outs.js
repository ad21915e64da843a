import { calls } from '@election-platform/contract/calls';
import { MINUTE } from '@election-platform/contract/limits';
import { exchange } from '../api/transport';
import { backoff } from '../backoff';
import { onWake } from '../connection';
import { reportCrash } from '../crash';
import { takingTurns } from '../waiting';
import { endSession, useSession } from '.';
import { forgetSecret, readSecret, revocationOf, saveSecret } from './token-store';

const KEY = 'tokens-to-revoke';
const inTurn = takingTurns();
let retry;
let failures = 0;

const unrevoked = async () => JSON.parse((await readSecret(KEY)) ?? '[]');

const change = (update) =>
  inTurn(async () => {
    const left = update(await unrevoked());
    await (left.length ? saveSecret(KEY, JSON.stringify(left)) : forgetSecret(KEY));
  });

async function revokeAll() {
  clearTimeout(retry);
  for (const { token, tokenHash } of await unrevoked()) {
    const { body } = await exchange(token ? calls.logout : calls.logoutByHash, { tokenHash }, { token });
    // A status alone could be a Wi-Fi portal's.
    if (!body?.ok && body?.error?.code !== 'sign_in_needed') {
      clearTimeout(retry);
      retry = setTimeout(tellServer, backoff(++failures, 5 * MINUTE));
      return;
    }
    await change((kept) => kept.filter((other) => other.token !== token || other.tokenHash !== tokenHash));
  }
  failures = 0;
}

const tellServer = () => revokeAll().catch(reportCrash);

/** Ends the session here at once, since someone who must clear a phone cannot wait for a signal. The server follows. */
export async function signOut() {
  const { token } = useSession.getState();
  const keep = (revocation) => change((kept) => [...kept, revocation]);
  if (token) await revocationOf(token).then(keep).catch(reportCrash);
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

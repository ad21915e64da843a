import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { forgetSecret, readSecret, saveSecret } from './token-store';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';
const SIGNED_OUT = { ready: true, user: null, token: null, expired: false };

/** `{ ready, user, token, expired }`. `expired` says that the server, not the person, ended the last session. */
export const useSession = create(() => ({ ...SIGNED_OUT, ready: false }));

export const currentUserId = () => useSession.getState().user?.id ?? null;
export const useUserId = () => useSession((session) => session.user?.id ?? null);

/** Calls back with the new and the former user's id whenever somebody signs in or out. */
export const onUserChange = (listener) =>
  useSession.subscribe((now, before) => {
    if (now.user?.id !== before.user?.id) listener(now.user?.id ?? null, before.user?.id ?? null);
  });

/** Grows whenever a session ends. As a React key, it drops whatever the last person left in a component. */
export const useSessionsEnded = create(() => 0);
onUserChange((_userId, formerId) => formerId && useSessionsEnded.setState((ended) => ended + 1));

/** Reads the saved session without the network, so that the app opens offline. */
export async function restoreSession() {
  try {
    const [token, user] = await Promise.all([readSecret(TOKEN_KEY), AsyncStorage.getItem(USER_KEY)]);
    // The iOS keychain outlives an uninstall, so a token alone is not a session.
    useSession.setState(token && user ? { ...SIGNED_OUT, token, user: JSON.parse(user) } : SIGNED_OUT);
  } catch {
    useSession.setState(SIGNED_OUT);
  }
}

export async function startSession({ token, user }) {
  await Promise.all([saveSecret(TOKEN_KEY, token), AsyncStorage.setItem(USER_KEY, JSON.stringify(user))]);
  useSession.setState({ ...SIGNED_OUT, token, user });
}

/** Keeps a newer copy of the signed-in user's account. */
export async function setUser(user) {
  if (user.id !== currentUserId()) return;
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

async function clearSession(state) {
  useSession.setState(state);
  await Promise.all([forgetSecret(TOKEN_KEY), AsyncStorage.removeItem(USER_KEY)]);
}

/** Forgets the session on this device. Private caches go with it; unsent items wait for their owner. */
export const endSession = () => clearSession(SIGNED_OUT);

let endIsExpected = false;

/** For `work` that ends the session on the server. The socket can learn of that before the reply, and it is no expiry. */
export function expectingSessionEnd(work) {
  endIsExpected = true;
  return work().finally(() => (endIsExpected = false));
}

/** Ends the session that the server refused, unless a newer one has replaced it meanwhile. */
export async function expireSession(token) {
  if (endIsExpected) return;
  if (token && token === useSession.getState().token) await clearSession({ ...SIGNED_OUT, expired: true });
}

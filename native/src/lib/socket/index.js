import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { flush } from '../outbox/sender';
import { queryClient } from '../query/client';
import { useSession } from '../session';
import { keepSocketOpen } from './connection';

const REFRESH_GAP = 1000;

const watchers = new Map();
let link = null;
let reconsider = () => {};
let refreshing = false;
let refreshAgain = false;

/** An event carries only ids, so the app refetches. A burst of them costs one refresh at a time. */
export async function refreshSoon() {
  refreshAgain = true;
  if (refreshing) return;
  refreshing = true;
  while (refreshAgain) {
    refreshAgain = false;
    // A request already under way may have been answered before the event.
    refreshAgain ||= queryClient.isFetching() > 0;
    await queryClient.invalidateQueries({}, { cancelRefetch: false });
    await new Promise((resolve) => setTimeout(resolve, REFRESH_GAP));
  }
  refreshing = false;
}

function onReady(isReturn) {
  for (const subjectId of watchers.keys()) link.send({ type: 'watch', subjectId });
  if (!isReturn) return;
  refreshSoon();
  flush();
}

/** Holds a socket while there is something to hear and the means to hear it. Gives the function that stops it. */
export function startSocket() {
  let linkedToken;
  reconsider = () => {
    const { token } = useSession.getState();
    // A phone in the background gets pushes instead; a hidden browser tab has only its socket.
    const awake = Platform.OS === 'web' || focusManager.isFocused();
    const wanted = Boolean(token || watchers.size) && onlineManager.isOnline() && awake;
    if (link && wanted && token === linkedToken) return;
    link?.close();
    const isReturn = token === linkedToken;
    if (wanted) linkedToken = token;
    link = wanted ? keepSocketOpen({ token, isReturn, onReady, onEvent: refreshSoon }) : null;
  };
  const stops = [useSession, onlineManager, focusManager].map((source) =>
    source.subscribe(() => reconsider()),
  );
  reconsider();
  return () => {
    stops.forEach((stop) => stop());
    reconsider = () => {};
    link?.close();
    link = null;
  };
}

function countWatcher(subjectId, change) {
  const count = (watchers.get(subjectId) ?? 0) + change;
  if (count) watchers.set(subjectId, count);
  else watchers.delete(subjectId);
  link?.send({ type: count ? 'watch' : 'unwatch', subjectId });
  reconsider();
}

/** Keeps the screen live while a public subject, such as a petition, changes. Works signed out too. */
export function useLiveSubject(subjectId) {
  useEffect(() => {
    if (!subjectId) return undefined;
    countWatcher(subjectId, 1);
    return () => countWatcher(subjectId, -1);
  }, [subjectId]);
}

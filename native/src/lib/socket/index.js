import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { flush } from '../outbox/sender';
import { useSession } from '../session';
import { keepSocketOpen } from './connection';
import { applyOwnEvent, applyPublicEvent, refreshSoon } from './refresh';

export { refreshSoon };

const watchers = new Set();
let link = null;
let reconsider = () => {};

const watchersOf = (subjectId) => [...watchers].filter((watcher) => watcher.subjectId === subjectId);

function onEvent(event) {
  if (event.spreadMs === undefined) return applyOwnEvent(event);
  return applyPublicEvent(
    event,
    watchersOf(event.subjectId).flatMap(({ also }) => also),
  );
}

function onReady(isReturn) {
  for (const { subjectId } of watchers) link.send({ type: 'watch', subjectId });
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
    link = wanted ? keepSocketOpen({ token, isReturn, onReady, onEvent }) : null;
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

/**
 * Keeps the screen live while a public subject, such as a petition, changes. Works signed out too. Its events refresh
 * the reads whose input holds the subject's id, and any calls named in `also`.
 */
export function useLiveSubject(subjectId, also = []) {
  const names = also.join();
  useEffect(() => {
    if (!subjectId) return undefined;
    const watcher = { subjectId, also: names.split(',') };
    watchers.add(watcher);
    link?.send({ type: 'watch', subjectId });
    reconsider();
    return () => {
      watchers.delete(watcher);
      if (!watchersOf(subjectId).length) link?.send({ type: 'unwatch', subjectId });
      reconsider();
    };
  }, [subjectId, names]);
}

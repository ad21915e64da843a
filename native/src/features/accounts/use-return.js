import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useUserId } from '@/lib/session';

// Anyone can write a link, so only a path of this app is followed.
const isOwnPath = (path) => typeof path === 'string' && /^\/(?![/\\])\S*$/.test(path);

let interrupted = null;

/** Remembers where someone was when the server ended their session. */
export const keepPlace = (userId, path) => (interrupted = { userId, path });

export const returnTo = (path) => router.dismissTo(isOwnPath(path) ? path : '/');

/** Leaves for the screen that the person wanted once they are signed in. Gives a way to hop to a sibling screen. */
export function useReturn() {
  const { next } = useLocalSearchParams();
  const userId = useUserId();
  useFocusEffect(
    useCallback(() => {
      if (!userId) return;
      returnTo(next ?? (interrupted?.userId === userId && interrupted.path));
      interrupted = null;
    }, [userId, next]),
  );
  return (pathname) => router.replace({ pathname, params: next ? { next } : {} });
}

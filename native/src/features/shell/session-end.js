import { router } from 'expo-router';
import { Fragment, useEffect, useEffectEvent, useState } from 'react';
import { keepPlace } from '@/features/accounts/use-return';
import { onUserChange, useSession, useSessionsEnded } from '@/lib/session';
import { useSignInHref } from '@/lib/sign-in-gate';

/** Starts a screen afresh when a session ends, so nothing typed is left. */
export function OfThisSession({ children }) {
  return <Fragment key={useSessionsEnded()}>{children}</Fragment>;
}

/** However a session ends, its screens close. If the server ended it, sign-in opens, and leads only that person back. */
export function useLeaveOnSessionEnd() {
  const ended = useSessionsEnded();
  const signIn = useSignInHref();
  const here = signIn.params.next;
  const [launch] = useState({ ended, here });

  const notePlace = useEffectEvent((formerId) => useSession.getState().expired && keepPlace(formerId, here));
  useEffect(() => onUserChange((_userId, formerId) => notePlace(formerId)), []);

  const leave = useEffectEvent(() => {
    const { expired } = useSession.getState();
    // The link that opened the app belongs to whoever holds the phone.
    if (expired && here === launch.here) {
      if (!here.startsWith(signIn.pathname)) router.push(signIn);
    } else if (ended !== launch.ended) {
      router.dismissTo('/');
      if (expired) router.push(signIn.pathname);
    }
  });
  useEffect(() => leave(), [ended]);
}

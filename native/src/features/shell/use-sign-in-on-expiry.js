import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/lib/session';
import { useSignInHref } from '@/lib/sign-in-gate';

/** When the server ends a session, sign-in opens over the current screen and leads back to it. */
export function useSignInOnExpiry() {
  const expired = useSession((session) => session.expired);
  const href = useSignInHref();
  const pathname = usePathname();
  const open = useEffectEvent(() => pathname !== href.pathname && router.push(href));
  useEffect(() => {
    if (expired) open();
  }, [expired]);
}

import { router, useUnstableGlobalHref } from 'expo-router';
import { useSession } from './session';

/** The address of the sign-in screen that leads back to the current one. */
export function useSignInHref() {
  return { pathname: '/sign-in', params: { next: useUnstableGlobalHref() } };
}

export function useRequireUser() {
  const { user } = useSession();
  const href = useSignInHref();
  return () => {
    if (!user) router.push(href);
    return Boolean(user);
  };
}

/** The same for the screen that confirms a contact. */
export function useConfirmHref() {
  return { pathname: '/confirm', params: { next: useUnstableGlobalHref() } };
}

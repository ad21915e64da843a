import { MINUTE } from '@election-platform/contract/limits';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useUserId } from '@/lib/session';
import { useSupport } from '@/features/complaints/use-support';
import { useConfirmHref, useRequireUser } from '@/lib/sign-in-gate';

// When a visitor tapped Support, by complaint. It is kept out of the address, where any link could claim it.
const tappedAt = new Map();
// Long enough to register, and too short for the next person on a shared phone to inherit the tap.
const TAP_LASTS = 15 * MINUTE;

/** `useSupport` for one tap that leads through signing in and confirming a contact, and back here. */
export function useSupportJourney(complaint) {
  const { support: send, ...state } = useSupport(complaint);
  const requireUser = useRequireUser();
  const confirmHref = useConfirmHref();
  const userId = useUserId();
  const isFocused = useIsFocused();

  async function support() {
    if (!requireUser()) tappedAt.set(complaint.id, Date.now());
    else if ((await send())?.waiting) router.push(confirmHref);
  }

  const resume = useEffectEvent(() => {
    const wanted = Date.now() - tappedAt.get(complaint.id) < TAP_LASTS;
    tappedAt.clear();
    if (wanted && userId && !complaint.viewer.supportBlocker) support();
  });
  useEffect(() => void (isFocused && resume()), [isFocused]);

  return { ...state, support };
}

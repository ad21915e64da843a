import { useEffect, useState } from 'react';
import { onWake } from '@/lib/connection';
import { enablePush, pushStatus } from '@/lib/push';

/** This device's push status, checked again on return from the phone's settings, and the way to turn pushes on. */
export function usePushStatus() {
  const [status, setStatus] = useState(null);
  useEffect(() => {
    const check = () => pushStatus().then(setStatus);
    check();
    return onWake(check);
  }, []);
  return { status, enable: () => enablePush().then(setStatus) };
}

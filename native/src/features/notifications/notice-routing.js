import { usePushTaps } from '@/lib/push';
import { openNotice } from './open-notice';

/** Mounted beside the root navigator, so that a push which launched the app has somewhere to go. */
export function NoticeRouting() {
  usePushTaps(openNotice);
  return null;
}

import { describeNotice } from '@election-platform/contract/notice-kinds';
import { router } from 'expo-router';
import { api } from '@/lib/api';
import { refreshAll } from '@/lib/query';

/** A receipt that fails leaves the entry unread, which needs no message. */
export function markRead({ subjectId }) {
  if (subjectId) api.markNotificationsRead({ subjectIds: [subjectId] }).then(refreshAll, () => {});
}

/** Opens the subject of a tapped push, or the feed when it names none. */
export function openNotice(notice) {
  router.navigate(describeNotice(notice).path);
  markRead(notice);
}

import { usePagedCall, useShell } from '@/lib/query';

/** The user's own tasks. The shell's page holds nearly anyone's, so they are on the device before they are needed. */
export function useMyTasks({ enabled = true } = {}) {
  const first = useShell('tasks');
  const isLong = Boolean(first.data?.nextCursor);
  const all = usePagedCall('listTasks', { limit: 100 }, { enabled: enabled && isLong });
  return isLong && all.data ? all : { ...first, items: first.data?.items ?? [] };
}

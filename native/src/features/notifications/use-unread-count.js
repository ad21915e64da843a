import { useShell } from '@/lib/query';

export const useUnreadCount = () => useShell('unreadCount').data ?? 0;

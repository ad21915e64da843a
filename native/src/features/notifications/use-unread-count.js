import { useCall } from '@/lib/query';

export const useUnreadCount = () => useCall('countUnread').data?.count ?? 0;

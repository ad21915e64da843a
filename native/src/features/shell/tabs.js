import { useUnreadCount } from '@/features/notifications/use-unread-count';

export function useTabs() {
  const unread = useUnreadCount();
  return [
    { key: 'home', icon: 'home', href: '/' },
    { key: 'elections', icon: 'bar-chart-2', href: '/elections' },
    { key: 'alerts', icon: 'bell', href: '/alerts', count: unread },
    { key: 'menu', icon: 'menu', href: '/menu' },
  ];
}

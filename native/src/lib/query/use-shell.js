import { MINUTE } from '@election-platform/contract/limits';
import { useCall } from './reads';

/**
 * One part of `getShell`, as a query: `user`, `unreadCount`, `operator`, `teams`, `emergencies` or `tasks`.
 * Socket events keep it fresh, so opening a screen seldom needs to ask again.
 */
export const useShell = (part, options) =>
  useCall('getShell', {}, { staleTime: MINUTE, select: (shell) => shell[part], ...options });

import { calls } from '@election-platform/contract/calls';
import { changedByWrite } from '@election-platform/contract/changes';
import { DAY, MINUTE } from '@election-platform/contract/limits';
import { QueryClient } from '@tanstack/react-query';
import { backoff } from '../backoff';
import { isOnline } from '../connection';
import { currentUserId } from '../session';

function retriesFor({ code, temporary, retryAfterMs }) {
  if (code === 'overloaded') return 2;
  return temporary && !retryAfterMs ? 1 : 0;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Failing at once, instead of pausing, lets a screen say that it is offline.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 15_000,
      gcTime: DAY,
      retry: (failures, error) => failures < retriesFor(error) && isOnline(),
      retryDelay: (failures, error) => backoff(failures, MINUTE, error.retryAfterMs),
    },
    mutations: { networkMode: 'always' },
  },
});

/** A reply belongs to the user who asked, unless the contract says that it is the same for everyone. */
export function callKey(name, input = {}, userId = currentUserId()) {
  const shared = calls[name].cache && calls[name].access === 'public';
  return [name, input, shared ? null : userId];
}

export const ownerOf = (query) => query.queryKey[2] ?? null;

/** Whether the server has said that this reader may no longer have what the cache holds. */
export const isWithdrawn = (error) => [403, 404].includes(error?.status) && !error.temporary;

/** Refetches what is on screen now, and everything else when it is next shown. */
export const refreshAll = () => queryClient.invalidateQueries();

/** The same, for only the replies that this write can change. */
export function refreshAfter(name) {
  const isChanged = changedByWrite(name);
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => isChanged(queryKey[0]) });
}

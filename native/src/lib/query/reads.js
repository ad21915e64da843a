import { calls } from '@election-platform/contract/calls';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useDeferredValue, useMemo } from 'react';
import { api } from '../api';
import { useSession, useUserId } from '../session';
import { callKey, isWithdrawn } from './client';

const InView = createContext(true);

/** Goes around each screen. Pausing its reads redraws it, so that waits until the screen that covers it is drawn. */
export function ScreenReads({ children }) {
  const isFocused = useIsFocused();
  const wasFocused = useDeferredValue(isFocused);
  return <InView value={isFocused || wasFocused}>{children}</InView>;
}

function useReadOptions(name, input, { enabled = true, persist, ...options }) {
  const ready = useSession((session) => session.ready);
  const userId = useUserId();
  return {
    queryKey: callKey(name, input, userId),
    enabled: Boolean(enabled && ready && (userId || calls[name].access === 'public')),
    // Covered screens stay mounted. They catch up when shown, instead of refetching with every change.
    subscribed: use(InView),
    meta: { persist },
    ...options,
  };
}

/** Reads one call. Takes TanStack Query's options, and `persist: false` for a reply that must stay off the disk. */
export function useCall(name, input = {}, options = {}) {
  const query = useQuery({
    ...useReadOptions(name, input, options),
    queryFn: ({ signal }) => api[name](input, { signal }),
  });
  return { ...query, data: isWithdrawn(query.error) ? undefined : query.data };
}

/** Reads a list page by page. Adds flat `items`, `firstPage` for a list's other fields, and `loadMore`. */
export function usePagedCall(name, input = {}, options = {}) {
  const { queryKey, ...readOptions } = useReadOptions(name, input, options);
  const query = useInfiniteQuery({
    ...readOptions,
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam, signal }) => api[name]({ ...input, cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const data = isWithdrawn(query.error) ? undefined : query.data;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return { ...query, data, items, firstPage: data?.pages[0], loadMore };
}

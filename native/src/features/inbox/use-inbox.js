import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { usePagedCall } from '@/lib/query';
import { NO_FILTERS } from './filters';

/** The inbox's filters, which start from the link that opened it, and its list. */
export function useInbox() {
  const { tab, view, profileId, constituencyId } = useLocalSearchParams();
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    tab: tab === 'complaints' ? tab : 'petitions',
    sort: 'waiting',
    view,
    profileId,
    constituencyId,
  });
  const { assigneeName, ...input } = filters;
  const query = usePagedCall(
    'listInbox',
    { ...input, limit: 50 },
    { placeholderData: keepPreviousData, persist: !input.q },
  );
  return {
    filters,
    input,
    query,
    change: (changes) => setFilters((current) => ({ ...current, ...changes })),
  };
}

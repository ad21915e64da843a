import { useState } from 'react';

const LONGEST_SPIN = 12_000;

/** The props for pull-to-refresh. It spins for the person's own pull only, not for background refetches. */
export function useRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    // A refetch that is paused while offline never settles.
    const timer = setTimeout(() => setRefreshing(false), LONGEST_SPIN);
    Promise.resolve(refetch()).finally(() => {
      clearTimeout(timer);
      setRefreshing(false);
    });
  }
  return { refreshing, onRefresh };
}

import { Failed, Loading, Offline } from './states';

/** Saved data outlasts a failed refresh. */
export function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused' || query.error?.offline) return <Offline onRetry={query.refetch} />;
  if (query.isError) return <Failed error={query.error} onRetry={query.refetch} />;
  return <Loading />;
}

import { Failed, Loading, Offline } from './states';

const GONE = [403, 404];

/** Saved data outlasts a failed refresh, unless the server now says that it is gone or closed to this person. */
export const hasData = (query) => query.data !== undefined && !GONE.includes(query.error?.status);

export function QueryState({ query, children }) {
  if (hasData(query)) return children(query.data);
  if (query.fetchStatus === 'paused' || query.error?.offline) return <Offline onRetry={query.refetch} />;
  if (query.isError) return <Failed error={query.error} onRetry={query.refetch} />;
  return <Loading />;
}

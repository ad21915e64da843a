import { MINUTE } from '@election-platform/contract/limits';
import { useMemo } from 'react';
import { feature } from 'topojson-client';
import { useKeptCall } from './use-kept-call';

function areasOf(overview) {
  if (!overview?.topology) return [];
  const { features } = feature(overview.topology, 'areas');
  return overview.constituencies
    .map((constituency, index) => ({
      ...constituency,
      label: constituency.name,
      geometry: features[index].geometry,
    }))
    .filter(({ geometry }) => geometry);
}

/** An election's simplified boundaries, as `areas` that the map can draw. With `outlines`, new results do not refetch them. */
export function useOverview(electionId, { outlines } = {}) {
  const standIn = ([kept]) => (kept?.input.electionId === electionId ? kept.data : undefined);
  const query = useKeptCall(
    'getOverview',
    { electionId, outlines },
    { standIn, staleTime: outlines ? 'static' : MINUTE },
  );
  const areas = useMemo(() => areasOf(query.data), [query.data]);
  return { query, areas };
}

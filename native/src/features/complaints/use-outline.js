import { useMemo } from 'react';
import { useCall } from '@/lib/query';
import { useColors } from '@/lib/theme';

/** A constituency's boundary as the map's `areas`, which is empty when there is none to draw. */
export function useOutline(constituencyId) {
  const { positiveFill } = useColors();
  const options = { enabled: Boolean(constituencyId), staleTime: 'static', persist: false };
  const geometry = useCall('getBoundary', { constituencyId }, options).data?.geometry;
  return useMemo(
    () => (geometry ? [{ id: constituencyId, geometry, fill: positiveFill }] : []),
    [constituencyId, geometry, positiveFill],
  );
}

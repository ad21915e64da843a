import { MINUTE } from '@election-platform/contract/limits';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useKeptCall } from '@/features/elections/use-kept-call';
import { useCall } from '@/lib/query';

const SMALLEST_STEP = 0.125;

/** Widens a view to a coarse grid, so that requests repeat and none of them says where someone is standing. */
function snapped([west, south, east, north]) {
  const step = Math.max(SMALLEST_STEP, 2 ** Math.floor(Math.log2(east - west) - 1));
  const down = (value, limit) => Math.max(-limit, Math.min(limit, Math.floor(value / step) * step));
  // A view across the 180th meridian takes its whole band of latitude.
  const wraps = west < -180 || east > 180;
  return {
    west: wraps ? -180 : down(west, 180),
    south: down(south, 90),
    east: wraps ? 180 : down(east + step, 180),
    north: down(north + step, 90),
  };
}

/** Every station's pin at once, unless there are too many, when they are fetched for the part in view. */
export function useStationPins(electionId) {
  const [box, setBox] = useState(null);
  const whole = useKeptCall('getStationPins', { electionId }, { staleTime: MINUTE }).data;
  const byView = Boolean(whole?.merged && box);
  const inView = useCall(
    'getStationPins',
    { electionId, ...box },
    { enabled: byView, persist: false, placeholderData: keepPreviousData },
  ).data;
  const shown = (byView && inView) || whole;
  const pins = useMemo(() => shown?.pins.map(([lng, lat, count]) => ({ lng, lat, count })) ?? [], [shown]);

  function onViewChange(bounds) {
    if (whole && !whole.merged) return;
    const next = snapped(bounds);
    setBox((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
  }

  return { pins, onViewChange };
}

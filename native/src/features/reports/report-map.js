import { useMemo } from 'react';
import { GeoMap } from '@/components/map';
import { boundsOfPoints } from '@/components/map/camera';
import { useOutline } from '@/features/complaints/use-outline';
import { useSession } from '@/lib/session';
import { useColors } from '@/lib/theme';
import { LOOKS } from './looks';

const LEAST_MARGIN = 0.02;

/** A view of the pins with enough room around them that none lies under the map's buttons. */
function boundsAround(pins) {
  const [west, south, east, north] = boundsOfPoints(pins.map(({ lng, lat }) => [lng, lat]));
  const margin = Math.max(LEAST_MARGIN, (east - west) / 4, (north - south) / 4);
  return [west - margin, south - margin, east + margin, north + margin];
}

/** Pins one or more located reports. Without tiles a pin needs something around it, so the reader's constituency is drawn too. */
export function ReportMap({ reports, ...props }) {
  const colors = useColors();
  const areas = useOutline(useSession().user?.constituencyId);
  const pins = useMemo(
    () =>
      reports.map(({ id, lat, lng, type }) => ({
        id,
        lat,
        lng,
        color: colors[LOOKS[type]?.tone] ?? colors.positive,
        urgent: type === 'emergency',
      })),
    [reports, colors],
  );
  // Several pins give each other a scale, and are spread out. One alone shows only where it lies in the outline.
  const bounds = useMemo(
    () => (pins.length === 1 && areas.length ? undefined : boundsAround(pins)),
    [pins, areas],
  );
  return <GeoMap pins={pins} areas={areas} selectedArea={areas[0]} bounds={bounds} {...props} />;
}

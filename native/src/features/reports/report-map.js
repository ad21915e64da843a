import { useMemo } from 'react';
import { GeoMap } from '@/components/map';
import { boundsOfPoints } from '@/components/map/camera';
import { hasStreetMap } from '@/components/map/engine';
import { useOutline } from '@/features/complaints/use-outline';
import { useCall } from '@/lib/query';
import { useColors } from '@/lib/theme';
import { LOOKS } from './looks';

const LEAST_MARGIN = 0.02;

/** A view of the pins with enough room around them that none lies under the map's buttons. */
function boundsAround(pins) {
  const [west, south, east, north] = boundsOfPoints(pins.map(({ lng, lat }) => [lng, lat]));
  const margin = Math.max(LEAST_MARGIN, (east - west) / 4, (north - south) / 4);
  return [west - margin, south - margin, east + margin, north + margin];
}

/** Pins one or more located reports. Without tiles a pin needs something around it, so the first one's constituency is drawn too. */
export function ReportMap({ reports, ...props }) {
  const colors = useColors();
  const around = useCall('getReportConstituency', { reportId: reports[0].id }, { staleTime: 'static' });
  const areas = useOutline(around.data?.constituencyId);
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
  if (pins.length === 1 && !areas.length && !hasStreetMap()) return null;
  return <GeoMap pins={pins} areas={areas} selectedArea={areas[0]} bounds={bounds} {...props} />;
}

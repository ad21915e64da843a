import { useMemo } from 'react';
import { GeoMap } from '@/components/map';
import { useCall } from '@/lib/query';
import { useSession } from '@/lib/session';
import { useColors } from '@/lib/theme';
import { LOOKS } from './looks';

/** Pins located reports. Without tiles a pin needs something around it, so the reader's constituency is drawn too. */
export function ReportMap({ reports, ...props }) {
  const colors = useColors();
  const constituencyId = useSession().user?.constituencyId;
  const home = useCall(
    'getBoundary',
    { constituencyId },
    { enabled: Boolean(constituencyId), staleTime: 'static' },
  ).data;
  const pins = useMemo(
    () => reports.map(({ id, lat, lng, type }) => ({ id, lat, lng, color: colors[LOOKS[type].tone] })),
    [reports, colors],
  );
  const areas = useMemo(
    () => (home?.geometry ? [{ id: constituencyId, geometry: home.geometry }] : []),
    [home, constituencyId],
  );
  return <GeoMap pins={pins} areas={areas} fitKey={areas.length} {...props} />;
}

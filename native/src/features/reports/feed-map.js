import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip, Text } from '@/components';
import { ReportMap } from './report-map';

/** A pin opens its report. Several at one `spot` narrow the list under the map instead. */
export function FeedMap({ reports, spot, onSpot }) {
  const { t } = useTranslation('reports');
  if (!reports.length) return null;
  const press = (pin, pins) =>
    pins.length > 1 ? onSpot(pins.map(({ id }) => id)) : router.navigate(`/reports/${pin.id}`);
  return (
    <>
      <ReportMap label={t('feed.map')} height={300} reports={reports} onPressPin={press} />
      {spot ? (
        <Chip selected icon="x" label={t('feed.spot', { count: spot.length })} onPress={() => onSpot(null)} />
      ) : (
        <Text variant="caption" tone="muted" className="px-1">
          {t('feed.mapped', { count: reports.length })}
        </Text>
      )}
    </>
  );
}

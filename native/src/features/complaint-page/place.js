import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '@/components';
import { GeoMap } from '@/components/map';
import { useOutline } from '@/features/complaints/use-outline';

export function Place({ complaint: { lat, lng, constituencyId, constituencyName } }) {
  const { t } = useTranslation('complaints');
  const areas = useOutline(lat === null ? undefined : constituencyId);
  const pins = useMemo(() => [{ lat, lng }], [lat, lng]);
  if (lat === null) return null;
  return (
    <Section title={t('place.title')}>
      <GeoMap
        label={t('place.map')}
        height={240}
        areas={areas}
        selectedArea={areas[0]}
        pins={pins}
        fitKey={areas.length}
      />
      <Text selectable variant="caption" tone="muted" className="px-1">
        {t('place.position', { name: constituencyName, lat: lat.toFixed(5), lng: lng.toFixed(5) })}
      </Text>
    </Section>
  );
}

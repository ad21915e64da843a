import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '@/components';
import { GeoMap } from '@/components/map';
import { ComplaintRow } from '../complaint-row';
import { useOutline } from '../use-outline';

export function ComplaintsMap({ complaints, constituencyId, partial }) {
  const { t } = useTranslation('complaints');
  const [chosenIds, setChosenIds] = useState([]);
  const areas = useOutline(constituencyId || undefined);
  const pins = useMemo(() => complaints.map(({ id, lat, lng }) => ({ id, lat, lng })), [complaints]);
  const chosen = complaints.filter(({ id }) => chosenIds.includes(id));
  return (
    <>
      <GeoMap
        label={t('browse.map')}
        height={300}
        areas={areas}
        selectedArea={areas[0]}
        pins={pins}
        fitKey={`${areas.length}/${pins.length}/${pins[0].id}`}
        selectedPin={chosen[0]}
        onPressPin={(pin, here = [pin]) => setChosenIds(here.map(({ id }) => id))}
      />
      {chosen.length > 0 && (
        <Section title={t('browse.atPin')}>
          {chosen.map((complaint) => (
            <ComplaintRow key={complaint.id} complaint={complaint} />
          ))}
        </Section>
      )}
      <Text variant="caption" tone="muted" className="px-1">
        {t(partial ? 'browse.mappedSoFar' : 'browse.mapped', { count: pins.length })}
      </Text>
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, MenuGroup, Row, Section, Text } from '@/components';
import { GeoMap } from '@/components/map';
import { CATEGORY_ICONS } from '@/features/complaints/categories';
import { useOutline } from '@/features/complaints/use-outline';

const LISTED = 5;

export function Places({ places, areaId }) {
  const { t } = useTranslation('inbox');
  const areas = useOutline(areaId);
  const [tapped, setTapped] = useState(null);
  return (
    <Section title={t('dashboard.map')}>
      {places.length === 0 ? (
        <Empty compact icon="map-pin" title={t('dashboard.noPlaces')} />
      ) : (
        <>
          <GeoMap
            label={t('dashboard.mapLabel')}
            height={280}
            areas={areas}
            selectedArea={areas[0]}
            pins={places}
            fitKey={areas.length}
            selectedPin={tapped?.[0]}
            onPressPin={(pin, here = [pin]) => setTapped(here)}
          />
          <Text variant="caption" tone="muted" className="px-1">
            {t('dashboard.listed')}
          </Text>
          <MenuGroup>
            {(tapped ?? places.slice(0, LISTED)).map(({ id, title, category, supportCount }) => (
              <Row
                key={id}
                icon={CATEGORY_ICONS[category]}
                label={title}
                hint={t('row.supports', { count: supportCount })}
                href={`/complaints/${id}`}
              />
            ))}
          </MenuGroup>
        </>
      )}
    </Section>
  );
}

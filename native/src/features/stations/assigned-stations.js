import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, Hero, Icon, Text } from '@/components';
import { canOpenInMaps, openInMaps } from '@/lib/share';
import { hoursOf } from './station-card';

function Line({ icon, text, strong }) {
  if (!text) return null;
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-0.5">
        <Icon name={icon} size={16} tone="accent" />
      </View>
      <Text variant={strong ? 'label' : 'body'} tone="onBrand" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function StationHero({ station, overline }) {
  const { t } = useTranslation('stations');
  return (
    <Hero overline={overline} title={station.name} text={station.address}>
      <View className="mt-3 gap-2 border-t border-white/20 pt-4">
        <Line strong icon="clock" text={hoursOf(station) ?? t('mine.noHours')} />
        <Line icon="heart" text={station.accessibility ?? t('mine.noAccess')} />
        <Line icon="columns" text={station.booths && t('booths', { count: station.booths })} />
      </View>
      {canOpenInMaps(station) && (
        <Button
          variant="accent"
          icon="navigation"
          role="link"
          label={t('openInMaps')}
          className="mt-4"
          onPress={() => openInMaps(station)}
        />
      )}
    </Hero>
  );
}

/** The stations that the authority assigns to a district: the only ones that are ever called "yours". */
export function AssignedStations({ stations }) {
  const { t } = useTranslation('stations');
  const total = stations.length;
  if (total === 0) return <Callout tone="attention" title={t('mine.unserved')} text={t('checkAssigned')} />;
  return (
    <>
      {total > 1 && <Callout text={t('mine.several')} />}
      {stations.map((station, index) => (
        <StationHero
          key={station.id}
          station={station}
          overline={total > 1 ? t('mine.numbered', { number: index + 1, total }) : t('mine.yours')}
        />
      ))}
    </>
  );
}

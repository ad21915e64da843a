import { dayIn } from '@election-platform/contract/election-rules';
import { stationsLine } from '@election-platform/contract/live-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero, ProgressBar, Text } from '@/components';
import { useNow } from '@/features/elections/countdown';
import { formatDateTime, formatTime } from '@/lib/format';

export function CountHero({ live: { seats, stations, figuresAt, provisional } }) {
  const { t } = useTranslation('liveResults');
  const isDone = seats.declared >= seats.total;
  const isToday = dayIn(undefined, useNow()) === dayIn(undefined, Date.parse(figuresAt));
  const counted = !isDone && stationsLine(t, stations.counted, stations.total);
  return (
    <Hero
      role="status"
      overline={t(isDone ? 'state.done' : 'state.counting')}
      title={t('declaredOf', { declared: seats.declared, count: seats.total })}
      text={provisional && t('provisionalNote')}
      strip={t('updated', { time: (isToday ? formatTime : formatDateTime)(figuresAt) })}
    >
      {counted ? (
        <View className="mt-3 gap-2">
          <ProgressBar onBrand value={stations.counted / stations.total} />
          <Text variant="label" tone="onBrand">
            {counted}
          </Text>
        </View>
      ) : null}
    </Hero>
  );
}

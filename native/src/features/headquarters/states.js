import { sumOf } from '@election-platform/contract/count-rules';
import { STATION_STATES } from '@election-platform/contract/polling-records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusBadge, Tappable, Text } from '@/components';
import { formatNumber } from '@/lib/format';
import { useColors, useIsWide } from '@/lib/theme';

const LOOKS = {
  counted: { tone: 'positive', icon: 'check', color: 'positive' },
  arrived: { tone: 'neutral', icon: 'user-check', color: 'mapMe' },
  problem: { tone: 'attention', icon: 'alert-triangle', color: 'attention' },
  disputed: { tone: 'danger', icon: 'git-pull-request', color: 'destructive' },
  awaited: { tone: 'neutral', icon: 'clock', color: 'muted' },
  empty: { tone: 'neutral', icon: 'user-x', color: 'mapBorder' },
};

export const colorOfState = (colors, state) => colors[LOOKS[state]?.color ?? 'muted'];

export function StateBadge({ state }) {
  const { t } = useTranslation('polling');
  if (!LOOKS[state]) return null;
  const { tone, icon } = LOOKS[state];
  return <StatusBadge tone={tone} icon={icon} label={t(`states.${state}`)} />;
}

export function TallyBar({ tally }) {
  const colors = useColors();
  return (
    <View aria-hidden className="h-2 w-full flex-row gap-px overflow-hidden rounded-full bg-line">
      {Object.keys(LOOKS)
        .filter((state) => tally[state])
        .map((state) => (
          <View
            key={state}
            style={{ flex: tally[state], minWidth: 3, backgroundColor: colorOfState(colors, state) }}
          />
        ))}
    </View>
  );
}

export const countedOf = (t, tally) =>
  t('polling:board.countedOf', {
    counted: formatNumber(tally.counted),
    total: formatNumber(sumOf(Object.values(tally))),
  });

/** How many stations are in each state. A tile narrows the board to its state, and a second tap undoes that. */
export function StateTiles({ tally, value, onChange, countsEmpty }) {
  const { t } = useTranslation('polling');
  const colors = useColors();
  const width = useIsWide() ? 'w-1/6' : 'w-1/3';
  const isLink = (state) => state === 'empty' && !countsEmpty;
  const figureOf = (state) => (tally ? formatNumber(tally[state]) : '…');
  return (
    <View role="group" aria-label={t('columns.state')} className="-m-1 flex-row flex-wrap">
      {STATION_STATES.map((state) => {
        const chosen = state === value;
        return (
          <View key={state} className={`p-1 ${width}`}>
            <Tappable
              role="checkbox"
              aria-checked={chosen}
              onPress={() => onChange(chosen ? undefined : state)}
              className={`grow rounded-2xl border px-2.5 py-2 ${chosen ? 'border-brand-edge bg-brand' : 'border-transparent bg-card'}`}
            >
              <View className="flex-row items-center gap-1.5">
                <View
                  className="h-2.5 w-2.5 rounded-full"
                  style={{ backgroundColor: colorOfState(colors, state) }}
                />
                <Text variant="heading" tone={chosen ? 'accent' : 'ink'} className="shrink">
                  {isLink(state) ? t('board.see') : figureOf(state)}
                </Text>
              </View>
              <Text variant="caption" tone={chosen ? 'onBrand' : 'muted'}>
                {t(`states.${state}`)}
              </Text>
            </Tappable>
          </View>
        );
      })}
    </View>
  );
}

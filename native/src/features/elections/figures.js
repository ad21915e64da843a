import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stat, Text } from '@/components';
import { formatNumber, formatPercent } from '@/lib/format';
import { i18n } from '@/lib/i18n';

const ALIGNED = { fontVariant: ['tabular-nums'] };

/** A change of share, in percentage points with its sign. */
export function formatChange(change) {
  const points = Math.round(change * 1000) / 10;
  return i18n.t('elections:figures.points', {
    points: `${points < 0 ? '−' : '+'}${formatNumber(Math.abs(points))}`,
  });
}

/** Votes over their share and its change. */
export function Figures({ votes, share, change }) {
  const lines = [share !== null && formatPercent(share), change != null && formatChange(change)];
  return (
    <View className="items-end gap-0.5">
      <Text variant="label" style={ALIGNED}>
        {votes === null ? '–' : formatNumber(votes)}
      </Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="caption" tone="muted" style={ALIGNED}>
          {line}
        </Text>
      ))}
    </View>
  );
}

export function TurnoutStat({ turnout }) {
  const { t } = useTranslation('elections');
  return (
    <Stat
      value={turnout === null ? t('figures.notReported') : formatPercent(turnout)}
      tone={turnout === null ? 'muted' : 'ink'}
      label={t('figures.turnout')}
    />
  );
}

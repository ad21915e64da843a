import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ProgressBar, Text } from '@/components';
import { BarChart, DonutChart } from '@/components/charts';
import { formatNumber, formatPercent } from '@/lib/format';

/** Bars that lie under their labels, since upright ones leave no room for many or long ones. */
function LabelledBars({ rows, total }) {
  return (
    <Card>
      {rows.map(({ label, value }) => (
        <View key={label} className="gap-1 py-0.5">
          <View className="flex-row items-end gap-3">
            <Text className="flex-1">{label}</Text>
            <Text variant="label">{`${formatNumber(value)} · ${formatPercent(value / total)}`}</Text>
          </View>
          <ProgressBar value={value / total} />
        </View>
      ))}
    </Card>
  );
}

const CHARTS = { single: DonutChart, scale: BarChart };

export function QuestionFigure({ question: { kind, text, counts, mean }, counted }) {
  const { t } = useTranslation('surveys');
  const Chart = CHARTS[kind] ?? LabelledBars;
  const rows = counts.map(({ option, count }) => ({ label: option, value: count }));
  return (
    <View className="gap-2 pt-2">
      <Text variant="strong" level={2}>
        {text}
      </Text>
      {mean !== null && <Text tone="muted">{t('results.mean', { mean: mean.toFixed(1) })}</Text>}
      {kind === 'text' && <Text tone="muted">{t(rows.length ? 'results.words' : 'results.noWords')}</Text>}
      {rows.length > 0 && (
        <Chart
          label={text}
          rows={rows}
          total={counted}
          labelTitle={t(kind === 'text' ? 'results.word' : 'results.answer')}
          valueTitle={t('results.people')}
        />
      )}
    </View>
  );
}

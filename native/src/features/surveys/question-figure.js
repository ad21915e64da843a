import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';
import { BarChart, DonutChart } from '@/components/charts';

export function QuestionFigure({ question: { kind, text, counts, mean }, counted }) {
  const { t } = useTranslation('surveys');
  const Chart = kind === 'single' ? DonutChart : BarChart;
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

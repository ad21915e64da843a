import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Section, Segmented } from '@/components';
import { StackedBarChart } from '@/components/charts';
import { formatNumber } from '@/lib/format';
import { useColors } from '@/lib/theme';

// More names than this do not fit under a phone's bars, so the bars take their rows' numbers.
const MOST_NAMED_BARS = 4;

export function TaskProgress({ teamId, overview }) {
  const { t } = useTranslation('reports');
  const colors = useColors();
  const [by, setBy] = useState('branches');
  const paints = {
    done: colors.positive,
    doing: colors.accent,
    blocked: colors.destructive,
    todo: colors.mapBorder,
  };
  const series = Object.entries(paints).map(([key, color]) => ({
    key,
    color,
    label: t(`overview.status.${key}`),
  }));
  const numbered = overview[by].length > MOST_NAMED_BARS;
  const rows = overview[by].map(({ name, ...counts }, index) => {
    const label = name ?? t('overview.others');
    const number = formatNumber(index + 1);
    return {
      label,
      ...counts,
      ...(numbered && { label: t('overview.numbered', { number, label }), shortLabel: number }),
    };
  });
  const options = ['branches', 'areas'].map((value) => ({ value, label: t(`overview.${value}.by`) }));

  return (
    <Section
      title={t('overview.progress')}
      action={{ label: t('overview.board'), href: `/teams/${teamId}/tasks` }}
    >
      {rows.length ? (
        <>
          <Segmented label={t('overview.progress')} options={options} value={by} onChange={setBy} />
          <StackedBarChart
            label={t(`overview.${by}.chart`)}
            labelTitle={t(`overview.${by}.column`)}
            series={series}
            rows={rows}
          />
        </>
      ) : (
        <Empty compact title={t('overview.noTasks')} text={t('overview.noTasksText')} />
      )}
    </Section>
  );
}

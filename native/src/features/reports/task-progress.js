import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Section, Segmented } from '@/components';
import { StackedBarChart } from '@/components/charts';
import { useColors } from '@/lib/theme';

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
  const rows = overview[by].map(({ name, ...counts }) => ({
    label: name ?? t('overview.others'),
    ...counts,
  }));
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Empty, Section, Segmented, Table } from '@/components';
import { DownloadButton } from '@/components/download';
import { BarChart, StackedBarChart, useSeriesColors } from '@/components/charts';
import { sumOf } from '@/components/charts/columns';
import { categoryOptions } from '@/features/complaints/categories';
import { formatDay } from '@/lib/format';

function Figures({ weeks, measure }) {
  const { t } = useTranslation('inbox');
  const colorAt = useSeriesColors();
  const [chosen, setChosen] = useState();
  const label = t(`dashboard.chart.${measure}`);
  const rows = weeks.map((week) => ({ ...week[measure], label: formatDay(week.start) }));
  const series = categoryOptions(t)
    .map(({ value: key, label: name }, index) => ({
      key,
      label: name,
      color: colorAt(index),
      thisWeek: rows.at(-1)[key],
      lastWeek: rows.at(-2)[key],
      total: sumOf(rows.map((row) => row[key])),
    }))
    .filter(({ total }) => total > 0);
  if (!series.length) return <Empty compact icon="bar-chart-2" title={t('dashboard.quiet')} />;

  const one = series.find(({ key }) => key === chosen);
  const columns = [
    { key: 'label', title: t('dashboard.category'), flex: 1.4 },
    ...['thisWeek', 'lastWeek', 'total'].map((key) => ({ key, title: t(`dashboard.${key}`), numeric: true })),
  ];
  return (
    <>
      <ChipGroup
        scroll
        label={t('dashboard.category')}
        options={[
          { label: t('dashboard.allCategories') },
          ...series.map((each) => ({ value: each.key, label: each.label })),
        ]}
        value={one?.key}
        onChange={setChosen}
      />
      {one ? (
        <BarChart
          label={label}
          labelTitle={t('dashboard.week')}
          valueTitle={one.label}
          rows={rows.map((row) => ({ label: row.label, value: row[one.key] }))}
        />
      ) : (
        <>
          <StackedBarChart label={label} series={series} rows={rows} table={false} />
          <Table label={label} columns={columns} rows={[...series].sort((a, b) => b.total - a.total)} />
        </>
      )}
    </>
  );
}

export function WeeklyTrend({ weeks, scope }) {
  const { t } = useTranslation('inbox');
  const [measure, setMeasure] = useState('complaints');
  const measures = ['complaints', 'supports'].map((value) => ({
    value,
    label: t(`dashboard.measures.${value}`),
  }));
  return (
    <Section title={t('dashboard.weekly')}>
      <Segmented label={t('dashboard.weekly')} options={measures} value={measure} onChange={setMeasure} />
      <Figures weeks={weeks} measure={measure} />
      <DownloadButton
        call="exportInboxTrend"
        input={scope}
        fileName="complaints-by-week.csv"
        label={t('dashboard.export')}
      />
    </Section>
  );
}

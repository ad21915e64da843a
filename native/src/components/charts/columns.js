import { useTranslation } from 'react-i18next';
import { formatNumber, formatPercent } from '@/lib/format';
import { Key } from './frame';

export const sumOf = (values) => values.reduce((sum, value) => sum + (value ?? 0), 0);

/** The table of a chart with one value a row. With a `total`, each row shows its share of it. */
export function useValueColumns({ labelTitle, valueTitle, format = formatNumber, total }) {
  const { t } = useTranslation('reports');
  const share = {
    key: 'share',
    title: t('chart.share'),
    numeric: true,
    render: (row) => formatPercent(total ? row.value / total : 0),
  };
  return [
    {
      key: 'label',
      title: labelTitle ?? t('chart.name'),
      flex: 2,
      render: (row) => (row.color ? <Key label={row.label} color={row.color} /> : row.label),
    },
    {
      key: 'value',
      title: valueTitle ?? t('chart.count'),
      numeric: true,
      render: (row) => format(row.value),
    },
    ...(total === undefined ? [] : [share]),
  ];
}

/** The table of a chart with a column a series. */
export function useSeriesColumns({ labelTitle, series, format = formatNumber }) {
  const { t } = useTranslation('reports');
  return [
    { key: 'label', title: labelTitle ?? t('chart.name'), flex: 1.8 },
    ...series.map(({ key, label }) => ({
      key,
      title: label,
      numeric: true,
      render: (row) => (row[key] == null ? t('chart.noFigure') : format(row[key])),
    })),
  ];
}

import { DAY } from '@election-platform/contract/limits';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components';
import { LineChart } from '@/components/charts';
import { formatDay } from '@/lib/format';
import { currentLocale } from '@/lib/i18n';

const MOST_POINTS = 12;

const shortDay = (time) =>
  new Date(time).toLocaleDateString(currentLocale(), { day: 'numeric', month: 'short', timeZone: 'UTC' });

/** Running totals at even steps that end on the last day, so that a quiet month looks like one. */
function totalsOver(days) {
  const [first, last] = [days[0], days.at(-1)].map(({ day }) => Date.parse(day));
  const step = Math.ceil((last - first) / DAY / (MOST_POINTS - 1)) * DAY;
  const steps = Math.ceil((last - first) / step);
  return Array.from({ length: steps + 1 }, (_, index) => {
    const time = last - (steps - index) * step;
    const total = days.reduce((sum, { day, count }) => (Date.parse(day) <= time ? sum + count : sum), 0);
    return { label: formatDay(time, { timeZone: 'UTC' }), shortLabel: shortDay(time), total };
  });
}

export function SupportChart({ complaint: { supportByDay } }) {
  const { t } = useTranslation('complaints');
  if (supportByDay.length < 2) return null;
  return (
    <Section title={t('chart.title')}>
      <LineChart
        label={t('chart.title')}
        labelTitle={t('chart.day')}
        series={[{ key: 'total', label: t('chart.total') }]}
        rows={totalsOver(supportByDay)}
        table="folded"
      />
    </Section>
  );
}

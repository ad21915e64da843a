import { SURVEY_ROLES } from '@election-platform/contract/surveys';
import { useTranslation } from 'react-i18next';
import { Empty, MenuGroup, QueryState, Row, Section } from '@/components';
import { LineChart } from '@/components/charts';
import { formatDay, formatPercent } from '@/lib/format';
import { useCall } from '@/lib/query';
import { useSession } from '@/lib/session';

/** A scale question asked in the same words more than once, with its average each time. */
function repeatedScales(surveys) {
  const asked = surveys.flatMap(({ questions, closesAt }) =>
    questions
      .filter(({ mean }) => mean !== null)
      .map(({ text, mean }) => ({ text, mean, label: formatDay(closesAt) })),
  );
  return [...new Set(asked.map(({ text }) => text))]
    .map((text) => ({ text, rows: asked.filter((each) => each.text === text) }))
    .filter(({ rows }) => rows.length > 1);
}

function Trend({ surveys }) {
  const { t } = useTranslation('surveys');
  if (!surveys.length)
    return <Empty compact title={t('trend.none')} action={{ label: t('build.new'), href: '/surveys/new' }} />;

  function headline({ questions, counted }) {
    const question = questions.find(({ kind }) => kind !== 'text');
    if (!question) return t('results.hidden');
    if (question.mean !== null)
      return t('trend.mean', { question: question.text, mean: question.mean.toFixed(1) });
    const top = question.counts.reduce((best, each) => (each.count > best.count ? each : best));
    return t('trend.top', {
      question: question.text,
      option: top.option,
      share: formatPercent(top.count / counted, 0),
    });
  }

  return (
    <>
      {repeatedScales(surveys).map(({ text, rows }) => (
        <LineChart
          key={text}
          label={text}
          labelTitle={t('trend.closed')}
          series={[{ key: 'mean', label: text }]}
          rows={rows}
          maxValue={5}
          format={(mean) => mean.toFixed(1)}
          table="folded"
        />
      ))}
      <MenuGroup>
        {surveys.map((survey) => (
          <Row
            key={survey.id}
            href={`/surveys/${survey.id}/results`}
            label={survey.title}
            hint={headline(survey)}
            value={formatDay(survey.closesAt)}
          />
        ))}
      </MenuGroup>
    </>
  );
}

/** The closed surveys of whoever is signed in, over time. Nothing for an aide, who has none. */
export function SurveyTrend() {
  const { t } = useTranslation('surveys');
  const { user } = useSession();
  const enabled = SURVEY_ROLES.some((role) => user?.roles.includes(role));
  const trend = useCall('getSurveyTrend', {}, { enabled });
  if (!enabled) return null;
  return (
    <Section title={t('trend.title')}>
      <QueryState query={trend}>{({ items }) => <Trend surveys={items} />}</QueryState>
    </Section>
  );
}

import { SURVEY_ROLES } from '@election-platform/contract/surveys';
import { useTranslation } from 'react-i18next';
import { Button, FeedRow, PagedList, Screen, StatusBadge, Text } from '@/components';
import { formatDay } from '@/lib/format';
import { usePagedCall } from '@/lib/query';

const TONES = { draft: 'attention', scheduled: 'neutral', open: 'positive', closed: 'neutral' };

function OwnSurveyRow({ survey }) {
  const { t } = useTranslation('surveys');
  const isDraft = survey.status === 'draft';
  const status =
    survey.status === 'open' && new Date(survey.opensAt) > new Date() ? 'scheduled' : survey.status;
  return (
    <FeedRow
      href={`/surveys/${survey.id}/${isDraft ? 'edit' : 'results'}`}
      icon={isDraft ? 'edit-3' : 'bar-chart-2'}
      title={survey.title}
      detail={t('period', { from: formatDay(survey.opensAt), to: formatDay(survey.closesAt) })}
    >
      <StatusBadge label={t(`status.${status}`)} tone={TONES[status]} />
      {!isDraft && <Text variant="label">{t('responses', { count: survey.responseCount })}</Text>}
    </FeedRow>
  );
}

export function MySurveysScreen() {
  const { t } = useTranslation('surveys');
  const surveys = usePagedCall('listMySurveys');
  return (
    <Screen
      title={t('mine.title')}
      access={SURVEY_ROLES}
      scroll={false}
      footer={<Button label={t('build.new')} icon="plus" href="/surveys/new" />}
    >
      <PagedList
        query={surveys}
        renderItem={({ item }) => <OwnSurveyRow survey={item} />}
        empty={{ icon: 'bar-chart-2', title: t('mine.none'), text: t('mine.next') }}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '@/components';
import { usePagedCall } from '@/lib/query';
import { SurveyRow } from './survey-row';

export function SurveysScreen() {
  const { t } = useTranslation('surveys');
  const surveys = usePagedCall('listEligibleSurveys');
  const action = { label: t('none.action'), href: '/settings/details', variant: 'secondary' };
  return (
    <Screen title={t('title')} access="user" scroll={false}>
      <PagedList
        query={surveys}
        renderItem={({ item }) => <SurveyRow survey={item} />}
        empty={{ icon: 'bar-chart-2', title: t('none.title'), text: t('none.text'), action }}
      />
    </Screen>
  );
}

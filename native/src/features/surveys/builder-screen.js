import { SURVEY_ROLES } from '@election-platform/contract/surveys';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '@/components';
import { useCall } from '@/lib/query';
import { Builder } from './builder';

/** A new survey, the draft `id`, or a copy `from` a published one. */
export function BuilderScreen() {
  const { t } = useTranslation('surveys');
  const { id, from } = useLocalSearchParams();
  const surveyId = id ?? from;
  // A stored copy could be older than the draft, and saving would then undo changes.
  const survey = useCall(
    'getSurvey',
    { surveyId },
    { enabled: Boolean(surveyId), persist: false, gcTime: 0 },
  );
  if (!surveyId || survey.data?.status === 'draft' || (from && survey.data))
    return <Builder source={survey.data} />;
  return (
    <Screen title={t(id ? 'build.edit' : 'build.new')} access={SURVEY_ROLES}>
      <QueryState query={survey}>{() => <Redirect href={`/surveys/${surveyId}/results`} />}</QueryState>
    </Screen>
  );
}

import { BREAKDOWNS, groupName, SMALLEST_GROUP } from '@election-platform/contract/survey-rules';
import { SURVEY_ROLES } from '@election-platform/contract/surveys';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChipGroup, QueryState, Screen, Segmented, Stat, StatRow, Text } from '@/components';
import { ModerationNotice } from '@/features/moderation/moderation-notice';
import { formatNumber } from '@/lib/format';
import { useCall } from '@/lib/query';
import { QuestionFigure } from './question-figure';
import { SurveyActions } from './survey-actions';
import { SurveyDetails } from './survey-details';

const EVERYONE = 'everyone';

const countsOf = ({ counted, responseCount }) => ({
  counted: formatNumber(counted),
  total: formatNumber(responseCount),
});

function Figures({ results, by, isOpen }) {
  const { t } = useTranslation('surveys');
  const [chosen, choose] = useState(null);
  const { responseCount, groups, groupsHidden } = results;
  const shown = by ? (groups.find(({ key }) => key === chosen) ?? groups[0]) : results;
  const isHiding = responseCount < SMALLEST_GROUP || (groupsHidden && results.counted > 0);
  const options = groups.map((group) => ({
    value: group.key,
    label: t('results.group', { name: groupName(t, by, group), ...countsOf(group) }),
  }));

  return (
    <>
      <StatRow>
        <Stat value={responseCount} label={t('results.responses', { count: responseCount })} />
      </StatRow>
      {isHiding && <Callout title={t('results.hidden')} text={t('results.hiddenText')} />}
      {isOpen && responseCount >= SMALLEST_GROUP && <Text tone="muted">{t('results.steps')}</Text>}
      {options.length > 0 && (
        <ChipGroup label={t('results.groups')} options={options} value={shown.key} onChange={choose} scroll />
      )}
      {shown?.counted > 0 && <Text variant="label">{t('results.counted', countsOf(shown))}</Text>}
      {!isOpen && shown?.counted > 0 && shown.counted < shown.responseCount && (
        <Text tone="muted">{t('results.heldBack')}</Text>
      )}
      {shown?.questions.map((question) => (
        <QuestionFigure key={question.id} question={question} counted={shown.counted} />
      ))}
    </>
  );
}

export function SurveyResultsScreen() {
  const { t } = useTranslation('surveys');
  const { id: surveyId } = useLocalSearchParams();
  const [view, setView] = useState(EVERYONE);
  const by = view === EVERYONE ? undefined : view;
  const survey = useCall('getSurvey', { surveyId });
  const results = useCall('getSurveyResults', { surveyId, by });
  const options = [EVERYONE, ...BREAKDOWNS].map((value) => ({ value, label: t(`results.by.${value}`) }));
  return (
    <Screen
      title={t('results.title')}
      subtitle={survey.data?.title}
      actions={survey.data?.constituencies && <SurveyDetails survey={survey.data} />}
      access={SURVEY_ROLES}
      onRefresh={results.refetch}
      pinned={<Segmented label={t('results.breakdown')} options={options} value={view} onChange={setView} />}
    >
      <ModerationNotice pageId={surveyId} />
      <QueryState query={results}>
        {(data) => <Figures results={data} by={by} isOpen={survey.data?.status !== 'closed'} />}
      </QueryState>
      {results.data && survey.data && survey.data.status !== 'draft' && (
        <SurveyActions survey={survey.data} />
      )}
    </Screen>
  );
}

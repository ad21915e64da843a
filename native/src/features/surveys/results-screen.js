import { BREAKDOWNS } from '@election-platform/contract/survey-rules';
import { SURVEY_ROLES } from '@election-platform/contract/surveys';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChipGroup, QueryState, Screen, Segmented, Stat, StatRow, Text } from '@/components';
import { ModerationNotice } from '@/features/moderation/moderation-notice';
import { useCall } from '@/lib/query';
import { QuestionFigure } from './question-figure';
import { SurveyDetails } from './survey-details';

const EVERYONE = 'everyone';

function Figures({ results, by }) {
  const { t } = useTranslation('surveys');
  const [chosen, choose] = useState(null);
  const { responseCount, groups, groupsHidden } = results;
  const shown = by ? (groups.find(({ key }) => key === chosen) ?? groups[0]) : results;

  function nameOf({ key, name }) {
    if (key === 'unknown') return t('results.notGiven');
    return by === 'gender' ? t(`common:genders.${key}`) : (name ?? key);
  }
  const options = groups.map((group) => ({
    value: group.key,
    label: t('results.group', { name: nameOf(group), counted: group.counted }),
  }));

  return (
    <>
      <StatRow>
        <Stat value={responseCount} label={t('results.responses', { count: responseCount })} />
      </StatRow>
      {(groupsHidden || !shown?.counted) && (
        <Callout title={t('results.hidden')} text={t('results.hiddenText')} />
      )}
      {results.counted > 0 && results.counted < responseCount && (
        <Text tone="muted">{t('results.counted', { counted: results.counted, total: responseCount })}</Text>
      )}
      {options.length > 0 && (
        <ChipGroup label={t('results.groups')} options={options} value={shown.key} onChange={choose} scroll />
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
      <QueryState query={results}>{(data) => <Figures results={data} by={by} />}</QueryState>
    </Screen>
  );
}

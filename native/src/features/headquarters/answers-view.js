import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  ChipGroup,
  ChipRow,
  Empty,
  ProgressBar,
  QueryState,
  Section,
  Stat,
  StatRow,
  StatusBadge,
  Text,
} from '@/components';
import { formatNumber, formatPercent } from '@/lib/format';
import { useCall } from '@/lib/query';
import { useIsWide } from '@/lib/theme';
import { ScopeChips } from './scope-chips';
import { ViewBody } from './view-body';

export const answerText = (t, kind, value) =>
  kind === 'yesNo' ? t(`checklists:values.${value}`, { defaultValue: value }) : [value].flat().join(', ');

function AnswerChart({ question: { kind, text, answered, problems, mean, counts } }) {
  const { t } = useTranslation('checklists');
  return (
    <Card className="grow gap-3">
      <Text variant="strong" level={3}>
        {text}
      </Text>
      {problems > 0 && (
        <StatusBadge tone="attention" icon="flag" label={t('figures.problems', { count: problems })} />
      )}
      {mean !== null && (
        <Text tone="muted">{t('figures.mean', { mean: formatNumber(Math.round(mean * 10) / 10) })}</Text>
      )}
      {!answered && <Text tone="muted">{t('figures.none')}</Text>}
      {answered > 0 &&
        counts.map(({ option, count }) => (
          <View key={option} className="gap-1">
            <View className="flex-row justify-between gap-3">
              <Text className="flex-1">{answerText(t, kind, option)}</Text>
              <Text variant="label">{`${formatNumber(count)} · ${formatPercent(count / answered, 0)}`}</Text>
            </View>
            <ProgressBar value={count / answered} />
          </View>
        ))}
    </Card>
  );
}

export function AnswersView({ scope }) {
  const { t } = useTranslation('polling');
  const checklists = useCall('listChecklists', { teamId: scope.teamId }).data?.items ?? [];
  const [chosen, setChosen] = useState(null);
  const checklistId = chosen ?? checklists[0]?.id;
  const query = useCall(
    'getChecklistFigures',
    { ...scope, checklistId },
    { placeholderData: keepPreviousData },
  );
  const width = useIsWide() ? 'w-1/2' : 'w-full';
  return (
    <ViewBody>
      <ChipRow>
        <ScopeChips scope={scope} />
      </ChipRow>
      <QueryState query={query}>
        {({ turnout, replyCount, questions }) => (
          <>
            <StatRow>
              <Stat value={turnout.voters} label={t('turnout.voted')} />
              <Stat value={turnout.stations} label={t('turnout.stations')} />
              {turnout.share !== null && (
                <Stat value={formatPercent(turnout.share)} label={t('turnout.share')} />
              )}
            </StatRow>
            <Section title={t('checklists:title')}>
              {checklists.length > 0 && (
                <ChipGroup
                  scroll
                  label={t('checklists:one')}
                  options={checklists.map(({ id, title }) => ({ value: id, label: title }))}
                  value={checklistId}
                  onChange={setChosen}
                />
              )}
              {replyCount ? (
                <View className="-m-1 flex-row flex-wrap">
                  {questions.map((question) => (
                    <View key={question.id} className={`p-1 ${width}`}>
                      <AnswerChart question={question} />
                    </View>
                  ))}
                </View>
              ) : (
                <Empty icon="check-square" title={t('checklists:figures.none')} />
              )}
            </Section>
          </>
        )}
      </QueryState>
    </ViewBody>
  );
}

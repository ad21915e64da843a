import { useTranslation } from 'react-i18next';
import { FeedRow, Text } from '@/components';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { formatDay } from '@/lib/format';
import { useOutbox } from '@/lib/outbox';

export function SurveyRow({ survey }) {
  const { t } = useTranslation('surveys');
  const [unsent] = useOutbox({ call: 'answerSurvey', surveyId: survey.id });
  return (
    <FeedRow
      href={`/surveys/${survey.id}`}
      icon="bar-chart-2"
      title={survey.title}
      detail={t('askedBy', { name: survey.ownerName })}
    >
      <Text variant="caption" tone="muted">
        {t('length', { count: survey.questionCount, day: formatDay(survey.closesAt) })}
      </Text>
      {unsent && <PendingBadge item={unsent} />}
    </FeedRow>
  );
}

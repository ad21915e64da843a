import { answerSchema } from '@election-platform/contract/survey-rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, Done, Empty, QueryState, Screen, Text, useConfirmExit, Wizard } from '@/components';
import { ContentMenu } from '@/features/moderation/content-menu';
import { useCallForm } from '@/lib/form';
import { sendOrQueue, useOutbox } from '@/lib/outbox';
import { useCall } from '@/lib/query';
import { useUserId } from '@/lib/session';
import { AnswerField } from './answer-field';

// An API client may choose question ids that a form would read as paths.
const fieldOf = (index) => `question${index}`;

function Questions({ survey: { id: surveyId, title, ownerId, ownerName, questions } }) {
  const { t } = useTranslation('surveys');
  const userId = useUserId();
  const [step, setStep] = useState(0);
  const form = useCallForm(
    z.object(
      Object.fromEntries(questions.map((question, index) => [fieldOf(index), answerSchema(question)])),
    ),
    { mode: 'onChange' },
  );
  useConfirmExit(form.formState.isDirty);

  const send = form.submit((input) => {
    const answers = Object.fromEntries(questions.map(({ id }, index) => [id, input[fieldOf(index)]]));
    return sendOrQueue('answerSurvey', { surveyId, answers }, { label: title });
  });
  const next = async () => (await form.trigger(fieldOf(step))) && setStep(step + 1);
  const isLast = step === questions.length - 1;

  return (
    <Wizard
      title={title}
      actions={<ContentMenu kind="survey" id={surveyId} own={ownerId === userId} />}
      steps={questions.length}
      step={step}
      instruction={questions[step].text}
      onBack={step ? () => setStep(step - 1) : undefined}
      error={form.formError}
      footer={
        <Button
          label={t(isLast ? 'answer.send' : 'answer.next')}
          onPress={isLast ? send : next}
          busy={form.submitting}
        />
      }
    >
      <AnswerField key={step} control={form.control} name={fieldOf(step)} question={questions[step]} />
      <Text variant="caption" tone="muted">
        {t('answer.privacy', { name: ownerName })}
      </Text>
    </Wizard>
  );
}

function Outcome({ survey: { id, ownerId, answerBlocker: blocker }, queued }) {
  const { t } = useTranslation('surveys');
  const isOwn = ownerId === useUserId();
  const more = {
    label: t(isOwn ? 'results.title' : 'answer.more'),
    href: isOwn ? `/surveys/${id}/results` : '/surveys',
    variant: 'secondary',
  };
  if (!queued && blocker !== 'survey_answered')
    return <Empty icon="lock" title={t(`answer.blocked.${blocker}`)} action={more} />;
  return (
    <Done
      queued={queued}
      title={t(queued ? 'answer.saved' : 'answer.sent')}
      text={t(queued ? 'answer.savedText' : 'answer.sentText')}
    >
      <Button {...more} />
    </Done>
  );
}

export function AnswerScreen() {
  const { t } = useTranslation('surveys');
  const { id: surveyId } = useLocalSearchParams();
  const survey = useCall('getSurvey', { surveyId });
  const queued = useOutbox({ call: 'answerSurvey', surveyId, state: 'pending' }).length > 0;
  if (survey.data && !survey.data.answerBlocker && !queued) return <Questions survey={survey.data} />;
  return (
    <Screen title={survey.data?.title ?? t('title')} access="user">
      <QueryState query={survey}>{(data) => <Outcome survey={data} queued={queued} />}</QueryState>
    </Screen>
  );
}

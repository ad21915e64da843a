import { checklistAnswer, YES_NO } from '@election-platform/contract/checklists';
import { id } from '@election-platform/contract/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import {
  Card,
  Chip,
  ChipRow,
  Field,
  NumberField,
  Screen,
  Segmented,
  SubmitButton,
  useField,
} from '@/components';
import { toggled } from '@/components/chips';
import { StationField } from '@/features/station-picker/station-field';
import { AnswerField } from '@/features/surveys/answer-field';
import { useDraft } from '@/lib/drafts';
import { useCallForm } from '@/lib/form';
import { RehearsalMark } from './marks';
import { NoPost } from './no-post';
import { hrefAt, recordsOf, sendFrom, usePost } from './use-post';
import { useSavedForm } from './use-saved-form';

// A form would read an id made of digits as a place in a list.
const fieldOf = (question) => `answer-${question.id}`;
const isGiven = (value) => String(value ?? '').trim() !== '';
const timeNow = () => new Date().toTimeString().slice(0, 5);

function Answer({ control, question }) {
  const { t } = useTranslation('checklists');
  const { kind, text: label } = question;
  const field = { control, name: fieldOf(question), label };
  const { value, onChange } = useField(field);
  if (kind === 'yesNo') {
    const options = YES_NO.map((each) => ({ value: each, label: t(`values.${each}`) }));
    return (
      <Field label={label}>
        <View className="rounded-2xl border border-field-edge">
          <Segmented
            {...{ label, options, value }}
            onChange={(next) => onChange(next === value ? null : next)}
          />
        </View>
      </Field>
    );
  }
  if (['number', 'time'].includes(kind))
    return <NumberField {...field} maxLength={7} hint={kind === 'time' ? t('answer.timeHint') : undefined} />;
  return <AnswerField {...field} question={question} hint={undefined} />;
}

function Question({ control, question }) {
  const { t } = useTranslation('checklists');
  const answer = useField({ control, name: fieldOf(question) });
  const problems = useField({ control, name: 'problems' });
  const isBad = isGiven(answer.value) && answer.value === question.problemAnswer;
  const isProblem = isBad || problems.value.includes(question.id);
  return (
    <Card>
      <Answer control={control} question={question} />
      {(isGiven(answer.value) || question.kind === 'time') && (
        <ChipRow>
          {question.kind === 'time' && (
            <Chip icon="clock" label={t('answer.now')} onPress={() => answer.onChange(timeNow())} />
          )}
          {isGiven(answer.value) && (
            <Chip
              role="checkbox"
              icon="flag"
              selected={isProblem}
              disabled={isBad}
              label={t(isProblem ? 'answer.marked' : 'answer.mark')}
              onPress={() => problems.onChange(toggled(problems.value, question.id))}
            />
          )}
        </ChipRow>
      )}
    </Card>
  );
}

function ChecklistForm({ post, checklist, drafts }) {
  const { t } = useTranslation('checklists');
  const { id: checklistId, edition, title, questions } = checklist;
  const { station, teamId } = post;
  const sent = recordsOf(post, 'answerChecklist', { checklistId }).at(-1);
  const byField = (valueOf) =>
    Object.fromEntries(questions.map((question) => [fieldOf(question), valueOf(question)]));
  const form = useCallForm(
    z.object({ stationId: id, ...byField((question) => checklistAnswer(question).optional()) }),
    {
      defaultValues: {
        stationId: station.id,
        problems: sent?.problems ?? [],
        ...byField((question) => sent?.answers[question.id] ?? null),
        ...drafts.draft,
      },
      toInput: (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => isGiven(value))),
    },
  );
  const { control } = form;
  useSavedForm(form, drafts);
  const answered = useWatch({ control, name: questions.map(fieldOf) }).filter(isGiven).length;

  const send = form.submit(async ({ stationId, ...input }, { problems }) => {
    const given = questions.filter((question) => isGiven(input[fieldOf(question)]));
    const answers = Object.fromEntries(given.map((question) => [question.id, input[fieldOf(question)]]));
    await sendFrom(
      post,
      'answerChecklist',
      { stationId, checklistId, edition, answers, problems },
      { label: title, draft: drafts },
    );
    router.dismissTo(hrefAt(post, 'duty', { stationId }));
  });
  return (
    <Screen
      access="user"
      title={title}
      subtitle={t('answer.progress', { answered, total: questions.length })}
      pinned={post.rehearsalId && <RehearsalMark />}
      footer={
        <SubmitButton
          form={form}
          label={t('answer.send')}
          disabled={!answered}
          reason={t('errors.nothing_answered')}
          onPress={send}
        />
      }
    >
      {questions.map((question) => (
        <Question key={question.id} control={control} question={question} />
      ))}
      <StationField {...{ control, teamId }} electionId={post.duty.election.id} known={station} required />
    </Screen>
  );
}

function WithDraft({ post, checklist }) {
  const drafts = useDraft(`checklist-${post.rehearsalId}-${post.station.id}-${checklist.id}`);
  return drafts.ready && <ChecklistForm {...{ post, checklist, drafts }} />;
}

export function ChecklistScreen() {
  const { t } = useTranslation('checklists');
  const { checklistId, ...params } = useLocalSearchParams();
  const found = usePost(params);
  const checklist = found.post?.duty.checklists.find((each) => !checklistId || each.id === checklistId);
  return checklist ? (
    <WithDraft post={found.post} checklist={checklist} />
  ) : (
    <NoPost found={found} title={t('answer.gone')} />
  );
}

import { DAY, MINUTE } from '@election-platform/contract/limits';
import { hasOptions } from '@election-platform/contract/survey-rules';
import { SURVEY_ROLES } from '@election-platform/contract/surveys';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  DateField,
  FormError,
  QueryState,
  Screen,
  Section,
  TextField,
  toast,
  useConfirm,
  useLeaveGuard,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { useCallForm } from '@/lib/form';
import { useAction, useCall } from '@/lib/query';
import { AudienceFields } from './audience-fields';
import { BLANK_QUESTION, QuestionEditor } from './question-editor';

function valuesOf(draft) {
  if (draft) {
    const { title, questions, target, opensAt, closesAt } = draft;
    return {
      title,
      target,
      opensAt,
      closesAt,
      questions: questions.map((each) => ({ ...each, options: each.options.join('\n') })),
    };
  }
  const now = Math.floor(Date.now() / MINUTE) * MINUTE;
  return {
    title: '',
    questions: [BLANK_QUESTION],
    target: { constituencyIds: [], themes: [], ageMin: '', ageMax: '', gender: null },
    opensAt: new Date(now).toISOString(),
    closesAt: new Date(now + 7 * DAY).toISOString(),
  };
}

const linesOf = (text) => text.split('\n').filter((line) => line.trim());
const toInput = (values) => ({
  ...values,
  questions: values.questions.map((each) => ({
    ...each,
    options: hasOptions(each) ? linesOf(each.options) : [],
  })),
});

function Builder({ draft }) {
  const { t } = useTranslation('surveys');
  const confirm = useConfirm();
  const [surveyId, setSurveyId] = useState(draft?.id);
  const [defaultValues] = useState(() => valuesOf(draft));
  const form = useCallForm('createSurvey', { defaultValues, toInput });
  const { control } = form;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [create, update, publish, remove] = [
    useAction('createSurvey'),
    useAction('updateSurvey'),
    useAction('publishSurvey'),
    useAction('deleteSurvey', { refresh: false }),
  ];

  function leave(message) {
    allowLeaving();
    toast(t(message));
    router.dismissTo('/surveys/mine');
  }

  async function save(input) {
    const { id } = await (surveyId ? update.mutateAsync({ ...input, surveyId }) : create.mutateAsync(input));
    setSurveyId(id);
    return id;
  }

  const saveDraft = form.submit((input) => save(input).then(() => leave('build.saved')));
  const saveAndPublish = form.submit(async (input) => {
    if (
      !(await confirm({
        icon: 'send',
        title: t('build.publishTitle'),
        text: t('build.publishText'),
        action: t('build.publishNow'),
      }))
    )
      return;
    await publish.mutateAsync({ surveyId: await save(input) });
    leave('build.published');
  });
  async function discard() {
    if (
      !(await confirm({
        danger: true,
        title: t('build.deleteTitle'),
        text: t('build.deleteText'),
        action: t('build.delete'),
      }))
    )
      return;
    remove.mutate({ surveyId }, { onSuccess: () => leave('build.deleted'), onError: showFailure });
  }

  const footer = (
    <>
      <FormError form={form} />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button variant="secondary" label={t('build.save')} onPress={saveDraft} />
        </View>
        <View className="flex-1">
          <Button label={t('build.publish')} onPress={saveAndPublish} busy={form.submitting} />
        </View>
      </View>
    </>
  );
  return (
    <Screen title={t(draft ? 'build.edit' : 'build.new')} access={SURVEY_ROLES} footer={footer}>
      <TextField control={control} name="title" label={t('build.title')} maxLength={120} />
      <QuestionEditor control={control} />
      <AudienceFields control={control} known={draft?.constituencies} />
      <Section title={t('build.when')}>
        <DateField control={control} name="opensAt" label={t('build.opensAt')} withTime />
        <DateField control={control} name="closesAt" label={t('build.closesAt')} withTime />
      </Section>
      {surveyId && <Button variant="quiet" icon="trash-2" label={t('build.delete')} onPress={discard} />}
    </Screen>
  );
}

export const NewSurveyScreen = () => <Builder />;

export function EditSurveyScreen() {
  const { t } = useTranslation('surveys');
  const { id: surveyId } = useLocalSearchParams();
  // A stored copy could be older than the draft, and saving would then undo changes.
  const survey = useCall('getSurvey', { surveyId }, { persist: false, gcTime: 0 });
  if (survey.data?.status === 'draft') return <Builder draft={survey.data} />;
  return (
    <Screen title={t('build.edit')} access={SURVEY_ROLES}>
      <QueryState query={survey}>{() => <Redirect href={`/surveys/${surveyId}/results`} />}</QueryState>
    </Screen>
  );
}

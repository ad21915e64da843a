import { SURVEY_ROLES } from '@election-platform/contract/surveys';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  DateField,
  FormError,
  Screen,
  Section,
  TextField,
  toast,
  useConfirmExit,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { AudienceFields } from './audience-fields';
import { toInput, valuesOf } from './form-values';
import { QuestionEditor } from './question-editor';
import { useAsk } from './use-ask';

/** Starts blank, or from a `source`: a draft to edit, or a published survey to copy. */
export function Builder({ source }) {
  const draft = source?.status === 'draft' ? source : null;
  const { t } = useTranslation('surveys');
  const ask = useAsk();
  const [{ id: surveyId, version }, setSaved] = useState(draft ?? {});
  const [defaultValues] = useState(() => valuesOf(source));
  const form = useCallForm('createSurvey', { defaultValues, toInput });
  const { control } = form;
  const allowLeaving = useConfirmExit(form.formState.isDirty);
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
    const saved = await (surveyId
      ? update.mutateAsync({ ...input, surveyId, version })
      : create.mutateAsync(input));
    setSaved(saved);
    return saved.id;
  }

  const saveDraft = form.submit((input) => save(input).then(() => leave('build.saved')));
  const saveAndPublish = form.submit(async (input) => {
    if (!(await ask('publishing', { icon: 'send' }))) return;
    await publish.mutateAsync({ surveyId: await save(input) });
    leave('build.published');
  });
  async function discard() {
    if (await ask('deleting', { danger: true }))
      remove.mutate({ surveyId }, { onSuccess: () => leave('build.deleted'), onError: showFailure });
  }

  const footer = (
    <>
      <FormError form={form} />
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" variant="secondary" label={t('build.save')} onPress={saveDraft} />
        <Button className="grow" label={t('build.publish')} onPress={saveAndPublish} busy={form.submitting} />
      </View>
    </>
  );
  return (
    <Screen title={t(draft ? 'build.edit' : 'build.new')} access={SURVEY_ROLES} footer={footer}>
      <TextField control={control} name="title" label={t('build.title')} maxLength={120} />
      <QuestionEditor control={control} getValues={form.getValues} />
      <AudienceFields control={control} known={source?.constituencies} />
      <Section title={t('build.when')}>
        <DateField control={control} name="opensAt" label={t('build.opensAt')} withTime />
        <DateField control={control} name="closesAt" label={t('build.closesAt')} withTime />
      </Section>
      {surveyId && <Button variant="quiet" icon="trash-2" label={t('build.delete')} onPress={discard} />}
    </Screen>
  );
}

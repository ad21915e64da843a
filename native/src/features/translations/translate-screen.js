import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, CheckboxField, Empty, goBack, Screen, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { ADMIN, FormScreen, Loaded, useFreshCall } from '@/features/admin/frames';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { labelOf } from './text-label';
import { TranslationFields } from './translation-fields';

function TranslationForm({ electionId, title, ...current }) {
  const { t } = useTranslation('translations');
  const confirm = useConfirm();
  // The reply refreshes under an open form, which must go on showing the original that its version stands for.
  const [{ text, translation }] = useState(current);
  const { language, version, state, wording, translatedFrom, byModel } = translation;
  const subject = { electionId, subjectId: text.subjectId, language, version };
  const fields = Object.keys(text.original).map((field) => [field, wording[field] ?? '']);
  const form = useCallForm('saveTranslation', {
    defaultValues: { ...subject, ...Object.fromEntries(fields), byModel },
  });
  const remove = useAction('removeTranslation', { onSuccess: () => goBack(), onError: showFailure });

  async function askToRemove() {
    const question = { title: t('remove.title'), text: t('remove.text'), action: t('remove.action') };
    if (await confirm({ ...question, danger: true })) remove.mutate(subject);
  }

  return (
    <FormScreen
      form={form}
      call="saveTranslation"
      action={t('publish')}
      title={labelOf(t, text)}
      subtitle={title}
    >
      {state === 'outdated' && <Callout tone="attention" text={t('changed')} />}
      <TranslationFields
        control={form.control}
        kind={text.kind}
        language={language}
        original={text.original}
        translatedFrom={translatedFrom}
      />
      <CheckboxField control={form.control} name="byModel" label={t('byModel')} />
      {state !== 'missing' && (
        <Button
          variant="secondary"
          icon="trash-2"
          label={t('remove.action')}
          busy={remove.isPending}
          onPress={askToRemove}
        />
      )}
    </FormScreen>
  );
}

export function TranslateScreen() {
  const { t } = useTranslation('translations');
  const { electionId, subjectId, language } = useLocalSearchParams();

  function formOf({ title, texts }) {
    const text = texts.find((each) => each.subjectId === subjectId);
    const translation = text?.translations.find((each) => each.language === language);
    if (translation) return <TranslationForm {...{ electionId, title, text, translation }} />;
    return (
      <Screen access={ADMIN} title={t('title')}>
        <Empty title={t('common:notFound.heading')} />
      </Screen>
    );
  }
  return (
    <Loaded title={t('title')} query={useFreshCall('getTranslations', { electionId })}>
      {formOf}
    </Loaded>
  );
}

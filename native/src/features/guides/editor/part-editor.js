import { LONGEST_PART } from '@election-platform/contract/guide-rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  DateField,
  Empty,
  FormError,
  goBack,
  MenuGroup,
  Row,
  Screen,
  Segmented,
  TextField,
  toast,
  useConfirm,
  useConfirmExit,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { useCallForm } from '@/lib/form';
import { localDay } from '@/lib/local-time';
import { useAction } from '@/lib/query';
import { PartText } from '../part-text';
import { PartBadge, publishedOf } from './part-badge';
import { PartHistory } from './part-history';

const TABS = ['write', 'preview', 'history'];
const TEXT_FIELDS = ['body', 'sourceName', 'sourceUrl'];

const valuesOf = (content) => ({
  ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, content[field] ?? ''])),
  checkedOn: content.checkedOn ?? null,
});

function Fields({ form: { control, setValue }, topic }) {
  const { t } = useTranslation('guides');
  const checkedToday = () =>
    setValue('checkedOn', localDay(new Date()), { shouldDirty: true, shouldValidate: true });
  return (
    <>
      <TextField
        multiline
        control={control}
        name="body"
        label={t(`question.${topic}`)}
        hint={t([`editor.format.${topic}`, 'editor.format.any'])}
        maxLength={LONGEST_PART}
        style={{ minHeight: 240 }}
      />
      <TextField control={control} name="sourceName" label={t('editor.sourceName')} maxLength={120} />
      <TextField control={control} name="sourceUrl" kind="url" label={t('editor.sourceUrl')} />
      <DateField control={control} name="checkedOn" label={t('editor.checkedOn')} />
      <Button
        small
        variant="quiet"
        icon="check"
        className="self-start"
        label={t('editor.checkedToday')}
        onPress={checkedToday}
      />
    </>
  );
}

function Preview({ control, topic }) {
  const { t } = useTranslation('guides');
  const { body, sourceName, sourceUrl, checkedOn } = useWatch({ control });
  if (!body.trim()) return <Empty icon="edit-3" title={t('editor.nothingYet')} />;
  return (
    <PartText
      part={{ topic, body, checkedOn, sourceName: sourceName || null, sourceUrl: sourceUrl || null }}
    />
  );
}

export function PartEditor({ election, part }) {
  const { t } = useTranslation('guides');
  const confirm = useConfirm();
  const [tab, setTab] = useState('write');
  const { topic } = part;
  // The reply refreshes under an open form, whose text is still that of the version it opened with.
  const [version] = useState(part.version);
  const subject = { electionId: election.id, topic, version };
  const blank = { sourceName: election.sourceName, sourceUrl: election.sourceUrl };
  // A draft may lack its source, so the form checks a draft's rules and the server adds those of publishing.
  const form = useCallForm('saveGuideDraft', {
    defaultValues: valuesOf(part.draft ?? publishedOf(part) ?? blank),
    toInput: (values) => ({ ...values, ...subject }),
  });
  const allowLeaving = useConfirmExit(form.formState.isDirty);
  const save = useAction('saveGuideDraft');
  const publish = useAction('publishGuidePart');
  const discard = useAction('discardGuideDraft');
  const withdraw = useAction('withdrawGuidePart');

  function leave(message) {
    toast(t(message), 'positive');
    allowLeaving();
    goBack();
  }

  async function send(action, message) {
    setTab('write');
    await form.submit((input) => action.mutateAsync(input).then(() => leave(message)))();
  }

  async function remove(action, key) {
    const question = {
      title: t(`editor.${key}.title`),
      text: t(`editor.${key}.text`),
      action: t(`editor.${key}.action`),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await action.mutateAsync(subject).then(() => leave(`editor.${key}.done`), showFailure);
  }

  function restore(version) {
    form.reset(valuesOf(version), { keepDefaultValues: true });
    setTab('write');
  }

  const footer = (
    <>
      <FormError form={form} />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="secondary"
          label={t('editor.saveDraft')}
          busy={save.isPending}
          onPress={() => send(save, 'editor.draftSaved')}
        />
        <Button
          className="flex-1"
          label={t('editor.publish')}
          busy={publish.isPending}
          onPress={() => send(publish, 'editor.published')}
        />
      </View>
    </>
  );
  const tabs = TABS.map((value) => ({ value, label: t(`editor.tab.${value}`) }));
  return (
    <Screen
      access={['admin']}
      title={t(`topic.${topic}`)}
      subtitle={election.title}
      pinned={<Segmented label={t('editor.show')} options={tabs} value={tab} onChange={setTab} />}
      footer={footer}
    >
      <PartBadge part={part} />
      {tab === 'write' && <Fields form={form} topic={topic} />}
      {tab === 'preview' && <Preview control={form.control} topic={topic} />}
      {tab === 'history' && <PartHistory versions={part.versions} onRestore={restore} />}
      <MenuGroup>
        {part.draft && (
          <Row
            icon="trash-2"
            tone="danger"
            label={t('editor.discard.action')}
            onPress={() => remove(discard, 'discard')}
          />
        )}
        {publishedOf(part) && (
          <Row
            icon="eye-off"
            tone="danger"
            label={t('editor.withdraw.action')}
            onPress={() => remove(withdraw, 'withdraw')}
          />
        )}
      </MenuGroup>
    </Screen>
  );
}

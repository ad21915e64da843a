import { originalOf } from '@election-platform/contract/translation-rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Callout,
  Chip,
  DateField,
  MenuGroup,
  QueryState,
  Row,
  Screen,
  SubmitButton,
  TextField,
  useConfirm,
  useConfirmExit,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { useMayDiscard } from '@/components/use-confirm-exit';
import { TranslationsRow } from '@/features/admin/translations-row';
import { useCallForm } from '@/lib/form';
import { useAction, useCall } from '@/lib/query';
import { whenOf } from '../when';

const SUGGESTIONS = ['register', 'postal', 'nominations', 'early', 'results'];

function KeyDateForm({ election, keyDate, onDone }) {
  const { t } = useTranslation('guides');
  const confirm = useConfirm();
  const mayDiscard = useMayDiscard();
  const { id: keyDateId, title = '', date = null, time, note, version } = keyDate;
  const call = keyDateId ? 'updateKeyDate' : 'addKeyDate';
  const form = useCallForm(call, {
    defaultValues: { title, date, time: time ?? '', note: note ?? '' },
    toInput: (values) => ({ ...values, keyDateId, version, electionId: election.id }),
  });
  const { isDirty } = form.formState;
  const save = useAction(call, { onSuccess: onDone });
  const remove = useAction('deleteKeyDate', {
    onSuccess: onDone,
    onError: showFailure,
  });
  useConfirmExit(isDirty);

  async function askToRemove() {
    const question = {
      title: t('datesEditor.removeTitle', { title }),
      text: t('datesEditor.removeText'),
      action: t('datesEditor.remove'),
    };
    if (await confirm({ ...question, danger: true })) remove.mutate({ keyDateId });
  }

  async function close() {
    if (!isDirty || (await mayDiscard())) onDone();
  }

  const suggest = (label) => form.setValue('title', label, { shouldDirty: true, shouldValidate: true });
  const footer = (
    <SubmitButton
      form={form}
      label={t('datesEditor.save')}
      onPress={form.submit((input) => save.mutateAsync(input))}
    />
  );
  return (
    <Screen
      access={['admin']}
      title={t(keyDateId ? 'datesEditor.edit' : 'datesEditor.add')}
      subtitle={election.title}
      onBack={close}
      footer={footer}
    >
      <TextField control={form.control} name="title" label={t('datesEditor.what')} maxLength={80} />
      {!keyDateId && (
        <View className="flex-row flex-wrap gap-x-2">
          {SUGGESTIONS.map((key) => t(`datesEditor.suggestion.${key}`)).map((label) => (
            <Chip key={label} label={label} onPress={() => suggest(label)} />
          ))}
        </View>
      )}
      <DateField control={form.control} name="date" label={t('datesEditor.date')} />
      <TextField
        control={form.control}
        name="time"
        label={t('datesEditor.time')}
        hint={t('datesEditor.timeHint', { zone: election.timeZone })}
        maxLength={5}
        keyboardType="numbers-and-punctuation"
      />
      <TextField multiline control={form.control} name="note" label={t('datesEditor.note')} maxLength={120} />
      {keyDateId && (
        <Button
          variant="secondary"
          icon="trash-2"
          label={t('datesEditor.remove')}
          busy={remove.isPending}
          onPress={askToRemove}
        />
      )}
    </Screen>
  );
}

export function DatesEditorScreen() {
  const { t } = useTranslation('guides');
  const { electionId } = useLocalSearchParams();
  const query = useCall('getKeyDates', { electionId });
  const [editing, setEditing] = useState(null);
  const election = query.data?.election;
  if (editing && election)
    return <KeyDateForm election={election} keyDate={editing} onDone={() => setEditing(null)} />;

  const rowOf = (item) =>
    item.title ? (
      <Row
        key={item.id}
        icon="calendar"
        label={item.title}
        hint={whenOf(item, election)}
        onPress={() => setEditing(item)}
      />
    ) : (
      <Row key={item.id} icon="flag" label={t('dates.electionDay')} hint={whenOf(item, election)} />
    );
  return (
    <Screen
      access={['admin']}
      title={t('datesEditor.title')}
      subtitle={election?.title}
      footer={election && <Button icon="plus" label={t('datesEditor.add')} onPress={() => setEditing({})} />}
    >
      <Callout text={t('datesEditor.intro')} />
      <QueryState query={query}>
        {({ items }) => <MenuGroup>{items.map(originalOf).map(rowOf)}</MenuGroup>}
      </QueryState>
      <MenuGroup>
        <TranslationsRow electionId={electionId} />
        <Row icon="eye" label={t('admin:seePublic')} href={`/vote/dates?electionId=${electionId}`} />
      </MenuGroup>
    </Screen>
  );
}

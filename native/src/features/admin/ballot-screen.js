import { useLocalSearchParams } from 'expo-router';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, CheckboxField, IconButton, NumberField, Text, TextField } from '@/components';
import { useCallForm } from '@/lib/form';
import { FormScreen, Loaded, useFreshCall } from './frames';
import { ReasonField } from './reason-field';

const BLANK_LINE = { id: null, name: '', party: '', votes: '', isWinner: false };

function BallotLine({ control, index, onRemove }) {
  const { t } = useTranslation('admin');
  const field = (name) => ({ control, name: `results.${index}.${name}`, label: t(`imports:fields.${name}`) });
  const number = index + 1;
  return (
    <Card role="group" aria-label={t('ballot.numbered', { number })}>
      <View className="-my-2 -mr-2 flex-row items-center justify-between">
        <Text variant="overline" tone="muted">
          {t('ballot.numbered', { number })}
        </Text>
        <IconButton icon="trash-2" tone="muted" label={t('ballot.remove', { number })} onPress={onRemove} />
      </View>
      <TextField {...field('name')} />
      <View className="flex-row gap-3">
        <View className="flex-[3]">
          <TextField {...field('party')} />
        </View>
        <View className="flex-[2]">
          <NumberField {...field('votes')} />
        </View>
      </View>
      <CheckboxField {...field('isWinner')} />
    </Card>
  );
}

function BallotForm({ contest: { id, name, published, results } }) {
  const { t } = useTranslation('admin');
  const form = useCallForm('saveBallot', {
    defaultValues: { results: results.length ? results : [BLANK_LINE], reason: '' },
  });
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'results',
    keyName: 'key',
  });
  return (
    <FormScreen
      title={t('ballot.title')}
      subtitle={name}
      form={form}
      call="saveBallot"
      params={{ constituencyId: id }}
    >
      <Text tone="muted">{t('ballot.intro')}</Text>
      {fields.map(({ key }, index) => (
        <BallotLine key={key} control={form.control} index={index} onRemove={() => remove(index)} />
      ))}
      <Button variant="secondary" icon="plus" label={t('ballot.add')} onPress={() => append(BLANK_LINE)} />
      {published && <ReasonField control={form.control} />}
    </FormScreen>
  );
}

export function BallotScreen() {
  const { t } = useTranslation('admin');
  const { constituencyId } = useLocalSearchParams();
  return (
    <Loaded title={t('ballot.title')} query={useFreshCall('getContest', { constituencyId })}>
      {(contest) => <BallotForm contest={contest} />}
    </Loaded>
  );
}

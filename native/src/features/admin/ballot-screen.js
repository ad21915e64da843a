import { hasTrailingWinner } from '@election-platform/contract/ballot-rules';
import { STAGES } from '@election-platform/contract/election-records';
import { typedDigits } from '@election-platform/contract/text';
import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useLocalSearchParams } from 'expo-router';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Callout,
  CheckboxField,
  ChoiceField,
  IconButton,
  NumberField,
  Text,
  TextField,
  useConfirm,
} from '@/components';
import { useCallForm } from '@/lib/form';
import { useIsWide } from '@/lib/theme';
import { FormScreen, Loaded, useFreshCall } from './frames';
import { ReasonField } from './reason-field';

const BLANK_LINE = { id: null, name: '', party: '', votes: '', isWinner: false };

function BallotLine({ control, index, canWin, onRemove }) {
  const { t } = useTranslation('admin');
  const field = (name) => ({ control, name: `results.${index}.${name}`, label: t(`imports:fields.${name}`) });
  const number = index + 1;
  const remove = (
    <IconButton icon="trash-2" tone="muted" label={t('ballot.remove', { number })} onPress={onRemove} />
  );
  if (useIsWide()) {
    return (
      <Card role="group" aria-label={t('ballot.numbered', { number })} className="flex-row items-start">
        <View className="flex-[3]">
          <TextField {...field('name')} />
        </View>
        <View className="flex-[3]">
          <TextField {...field('party')} />
        </View>
        <View className="flex-[1.5]">
          <NumberField {...field('votes')} />
        </View>
        <View className="mt-6 min-h-[52px] flex-row items-center">
          {canWin && (
            <View className="w-36">
              <CheckboxField {...field('isWinner')} />
            </View>
          )}
          {remove}
        </View>
      </Card>
    );
  }
  return (
    <Card role="group" aria-label={t('ballot.numbered', { number })}>
      <View className="-my-2 -me-2 flex-row items-center justify-between">
        <Text variant="overline" tone="muted">
          {t('ballot.numbered', { number })}
        </Text>
        {remove}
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
      {canWin && <CheckboxField {...field('isWinner')} />}
    </Card>
  );
}

/** Puts a winner who lacks the most votes to whoever is typing. */
function TrailingWinner({ control }) {
  const { t } = useTranslation('results');
  const lines = useWatch({ control, name: 'results' });
  const typed = ({ votes }) => (votes === null || votes === '' ? null : Number(typedDigits(String(votes))));
  if (!hasTrailingWinner(lines.map((line) => ({ ...line, votes: typed(line) })))) return null;
  return (
    <Callout tone="attention" title={t('ballot.trails')} text={t('ballot.trailsText')}>
      <CheckboxField control={control} name="confirmWinner" label={t('ballot.confirmWinner')} />
    </Callout>
  );
}

// The winners' boxes are hidden while the figures are provisional.
const toInput = (values) =>
  values.stage === 'final'
    ? values
    : { ...values, results: values.results.map((line) => ({ ...line, isWinner: false })) };

function BallotForm({ contest }) {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const { id, name, published, results, version, otherVotes, stationsCounted } = contest;
  const form = useCallForm('saveBallot', {
    toInput,
    defaultValues: {
      results: results.length ? results : [BLANK_LINE],
      stage: contest.stage ?? 'final',
      stationsCounted: stationsCounted || '',
      ...{ otherVotes, version, confirmWinner: false, reason: '' },
    },
  });
  const stage = useWatch({ control: form.control, name: 'stage' });
  const figure = (field) => (
    <NumberField
      control={form.control}
      name={field}
      label={t('optional', { label: t(`imports:fields.${field}`) })}
    />
  );

  function mayProceed(input) {
    const names = input.results.filter(({ isWinner }) => isWinner).map((line) => line.name);
    if (!names.length || results.some(({ isWinner }) => isWinner)) return true;
    return confirm({
      title: t('results:ballot.declare'),
      text: t('results:ballot.declareText', { names: names.join(', ') }),
      action: t('results:ballot.declareAction'),
    });
  }

  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'results',
    keyName: 'key',
  });
  return (
    <FormScreen
      access={EDITOR_ROLES}
      title={t('ballot.title')}
      subtitle={name}
      wide
      form={form}
      call="saveBallot"
      mayProceed={mayProceed}
      params={{ constituencyId: id }}
    >
      <Text tone="muted">{t('ballot.intro')}</Text>
      <ChoiceField
        control={form.control}
        name="stage"
        label={t('results:ballot.stage')}
        hint={t(`imports:stage.${stage}-hint`)}
        options={STAGES.map((value) => ({ value, label: t(`results:stage.${value}`) }))}
      />
      {stage === 'provisional' && figure('stationsCounted')}
      {fields.map(({ key }, index) => (
        <BallotLine
          key={key}
          control={form.control}
          index={index}
          canWin={stage === 'final'}
          onRemove={() => remove(index)}
        />
      ))}
      <Button variant="secondary" icon="plus" label={t('ballot.add')} onPress={() => append(BLANK_LINE)} />
      {figure('otherVotes')}
      {stage === 'final' && <TrailingWinner control={form.control} />}
      {published && <ReasonField control={form.control} />}
    </FormScreen>
  );
}

export function BallotScreen() {
  const { t } = useTranslation('admin');
  const { constituencyId } = useLocalSearchParams();
  return (
    <Loaded
      access={EDITOR_ROLES}
      title={t('ballot.title')}
      query={useFreshCall('getContest', { constituencyId })}
    >
      {(contest) => <BallotForm contest={contest} />}
    </Loaded>
  );
}

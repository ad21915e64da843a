import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '@/components';
import { useCallForm } from '@/lib/form';
import { FormScreen, Loaded, useFreshCall } from './frames';
import { ReasonField } from './reason-field';
import { ScheduleField } from './schedule-field';

const FIGURES = { seats: '', registeredVoters: '', ballotsCast: '', spoiltBallots: '' };

function ConstituencyFields({ control }) {
  const { t } = useTranslation('admin');
  return (
    <>
      <TextField control={control} name="name" label={t('imports:fields.name')} />
      {Object.keys(FIGURES).map((name) => (
        <NumberField
          key={name}
          control={control}
          name={name}
          label={t('optional', { label: t(`imports:fields.${name}`) })}
          hint={name === 'seats' ? t('constituency.seatsHint') : null}
        />
      ))}
      <ScheduleField control={control} />
    </>
  );
}

export function NewConstituencyScreen() {
  const { t } = useTranslation('admin');
  const { electionId } = useLocalSearchParams();
  const form = useCallForm('addConstituency', {
    defaultValues: { code: '', name: '', schedule: 'scheduled', ...FIGURES },
  });
  return (
    <FormScreen
      title={t('constituency.new')}
      action={t('constituency.save')}
      form={form}
      call="addConstituency"
      params={{ electionId }}
      onSaved={({ id }) => router.replace(`/admin/constituencies/${id}`)}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('imports:fields.code')}
        hint={t('constituency.codeHint')}
        autoCorrect={false}
      />
      <ConstituencyFields control={form.control} />
    </FormScreen>
  );
}

function EditConstituencyForm({ contest }) {
  const { t } = useTranslation('admin');
  const form = useCallForm('updateConstituency', {
    defaultValues: { ...contest, seats: contest.statedSeats, reason: '' },
  });
  return (
    <FormScreen
      title={t('constituency.edit')}
      subtitle={contest.name}
      form={form}
      call="updateConstituency"
      params={{ constituencyId: contest.id }}
    >
      <ConstituencyFields control={form.control} />
      {contest.published && <ReasonField control={form.control} />}
    </FormScreen>
  );
}

export function EditConstituencyScreen() {
  const { t } = useTranslation('admin');
  const { constituencyId } = useLocalSearchParams();
  return (
    <Loaded title={t('constituency.edit')} query={useFreshCall('getContest', { constituencyId })}>
      {(contest) => <EditConstituencyForm contest={contest} />}
    </Loaded>
  );
}

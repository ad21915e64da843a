import { placeNameOf } from '@election-platform/contract/ballot-rules';
import { EDITOR_ROLES } from '@election-platform/contract/official-data';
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
      <TextField
        control={control}
        name="office"
        label={t('optional', { label: t('imports:fields.office') })}
        hint={t('results:races.officeHint')}
      />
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
  const { electionId, code = '', name = '', registeredVoters = '' } = useLocalSearchParams();
  const form = useCallForm('addConstituency', {
    defaultValues: { ...FIGURES, code, name, registeredVoters, office: '', schedule: 'scheduled' },
  });
  return (
    <FormScreen
      access={EDITOR_ROLES}
      title={t(code ? 'results:races.add' : 'constituency.new')}
      action={t(code ? 'results:races.save' : 'constituency.save')}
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
    defaultValues: { ...contest, name: placeNameOf(contest), seats: contest.statedSeats, reason: '' },
  });
  return (
    <FormScreen
      access={EDITOR_ROLES}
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
    <Loaded
      access={EDITOR_ROLES}
      title={t('constituency.edit')}
      query={useFreshCall('getContest', { constituencyId })}
    >
      {(contest) => <EditConstituencyForm contest={contest} />}
    </Loaded>
  );
}

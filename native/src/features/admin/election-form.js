import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { LEVELS } from '@election-platform/contract/election-records';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, Section, TextField, useField } from '@/components';
import { useCallForm } from '@/lib/form';
import { ElectionPicker } from './election-picker';
import { FormScreen, Loaded, useFreshCall } from './frames';
import { ReasonField } from './reason-field';
import { ScheduleField } from './schedule-field';
import { TimeZoneField } from './time-zone-field';

function ElectionFields({ control, children }) {
  const { t } = useTranslation('admin');
  const levels = LEVELS.map((value) => ({ value, label: t(`elections:level.${value}`) }));
  return (
    <>
      <TextField control={control} name="title" label={t('election.title')} hint={t('election.titleHint')} />
      <ChoiceField control={control} name="level" label={t('election.level')} options={levels} />
      <DateField control={control} name="date" label={t('election.date')} />
      <TimeZoneField control={control} />
      {children}
      <Section title={t('election.source')}>
        <TextField
          control={control}
          name="sourceName"
          label={t('election.sourceName')}
          hint={t('election.sourceHint')}
        />
        <TextField control={control} name="sourceUrl" kind="url" label={t('election.sourceUrl')} />
      </Section>
    </>
  );
}

export function NewElectionScreen() {
  const { t } = useTranslation('admin', { keyPrefix: 'election' });
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const form = useCallForm('createElection', {
    defaultValues: {
      title: '',
      level: 'national',
      date: null,
      timeZone,
      sameAreasAs: null,
      sourceName: '',
      sourceUrl: '',
    },
  });
  const { value, onChange, error } = useField({ control: form.control, name: 'sameAreasAs' });
  return (
    <FormScreen
      title={t('new')}
      action={t('create')}
      form={form}
      call="createElection"
      onSaved={({ id }) => router.replace(`/admin/elections/${id}`)}
    >
      <ElectionFields control={form.control}>
        <ElectionPicker
          label={t('sameAreas')}
          hint={t('sameAreasHint')}
          noneLabel={t('ownAreas')}
          value={value}
          onChange={onChange}
          error={error}
        />
      </ElectionFields>
    </FormScreen>
  );
}

function EditElectionForm({ election }) {
  const { t } = useTranslation('admin');
  const form = useCallForm('updateElection', { defaultValues: { ...election, reason: '' } });
  const annuls =
    useWatch({ control: form.control, name: 'schedule' }) === 'cancelled' && election.counts.declared > 0;
  return (
    <FormScreen
      title={t('election.edit')}
      access={EDITOR_ROLES}
      form={form}
      call="updateElection"
      params={{ electionId: election.id }}
    >
      <ElectionFields control={form.control}>
        <ScheduleField control={form.control} />
        {annuls && <ReasonField control={form.control} />}
      </ElectionFields>
    </FormScreen>
  );
}

export function EditElectionScreen() {
  const { t } = useTranslation('admin');
  const { electionId } = useLocalSearchParams();
  return (
    <Loaded
      access={EDITOR_ROLES}
      title={t('election.edit')}
      query={useFreshCall('getElectionSetup', { electionId })}
    >
      {(election) => <EditElectionForm election={election} />}
    </Loaded>
  );
}

import { REPORT_LENGTH, REPORT_TYPES } from '@election-platform/contract/reports';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  ChoiceField,
  LocationField,
  PhotosField,
  Screen,
  SubmitButton,
  TextField,
} from '@/components';
import { StationField } from '@/features/station-picker/station-field';
import { useMyTasks } from '@/features/teams/use-my-tasks';
import { useOnline } from '@/lib/connection';
import { useCallForm } from '@/lib/form';
import { currentPosition } from '@/lib/location';
import { sendOrQueue } from '@/lib/outbox';
import { CallLead } from './call-lead';
import { TaskField } from './task-field';

/** Fills in an emergency's position if it is already allowed, and takes it out again if the report stops being one. */
function usePositionIfAllowed({ getValues, setValue }, wanted) {
  useEffect(() => {
    if (!wanted) return undefined;
    const place = (position) => ['lat', 'lng'].forEach((name) => setValue(name, position?.[name] ?? null));
    const fill = { isWanted: true, isDone: false };
    currentPosition({ ask: false }).then((position) => {
      fill.isDone = fill.isWanted && Boolean(position) && getValues('lat') === null;
      if (fill.isDone) place(position);
    });
    return () => {
      fill.isWanted = false;
      if (fill.isDone) place(null);
    };
  }, [getValues, setValue, wanted]);
}

export function ReportForm({ teams, start, drafts, emergencyOnly }) {
  const { t } = useTranslation('reports');
  const online = useOnline();
  const tasks = useMyTasks({ enabled: false }).items;
  const form = useCallForm('createReport', {
    defaultValues: start,
    // A task that was ticked before another team was chosen is no longer on the screen.
    toInput: (values) =>
      tasks.some(({ id, teamId }) => id === values.taskId && teamId !== values.teamId)
        ? { ...values, taskId: null }
        : values,
  });
  const { control, subscribe } = form;
  const { save } = drafts;
  const [type, teamId] = useWatch({ control, name: ['type', 'teamId'] });
  const urgent = type === 'emergency';
  const team = teams.find((each) => each.id === teamId);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && save({ ...values, savedAt: Date.now() }),
      }),
    [subscribe, save],
  );
  // After the subscription, so that leaving the screen saves no draft of a report that has gone.
  usePositionIfAllowed(form, urgent);

  async function send(input, { photos }) {
    const { id } = await sendOrQueue(
      'createReport',
      { ...input, writtenAt: new Date().toISOString() },
      { photos, urgent, draft: drafts },
    );
    router.replace(`/reports/${id}`);
  }

  const types = REPORT_TYPES.filter((value) => team || value !== 'emergency');
  const footer = (
    <SubmitButton
      form={form}
      label={t(urgent ? 'compose.sendEmergency' : 'compose.send')}
      variant={urgent ? 'danger' : 'primary'}
      icon={urgent ? 'alert-triangle' : 'send'}
      onPress={form.submit(send)}
    />
  );
  const recipient = team
    ? t(urgent ? 'compose.toChain' : 'compose.toLead', { name: team.lead.name })
    : t('compose.toPoster');
  return (
    <Screen
      title={t(urgent ? 'types.emergency.name' : 'compose.title')}
      subtitle={recipient}
      access="user"
      footer={footer}
    >
      {!emergencyOnly && (
        <ChoiceField
          control={control}
          name="type"
          label={t('compose.type')}
          hint={t(`types.${type}.hint`)}
          options={types.map((value) => ({ value, label: t(`types.${value}.name`) }))}
        />
      )}
      <TextField
        control={control}
        name="text"
        label={t(urgent ? 'compose.emergencyText' : 'compose.text')}
        multiline
        maxLength={REPORT_LENGTH}
        autoFocus={emergencyOnly}
      />
      {teams.length > 1 && (
        <ChoiceField
          control={control}
          name="teamId"
          label={t('team')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {urgent && (
        <Callout tone="hazard" title={t('compose.notAService')} text={t('compose.notAServiceText')} />
      )}
      {urgent && !online && (
        <Callout tone="danger" title={t('compose.offline')} text={t('compose.offlineText')}>
          <CallLead teamId={teamId} />
        </Callout>
      )}
      <LocationField control={control} />
      <PhotosField
        control={control}
        name="photos"
        label={t('compose.photos')}
        hint={t('compose.photosHint')}
      />
      {team && <StationField control={control} teamId={teamId} />}
      {team && !urgent && <TaskField control={control} teamId={teamId} startedFrom={start.taskId} />}
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { goBack, QueryState, Screen, SubmitButton, useConfirmExit } from '@/components';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { deviceTimeZone, TaskFields } from './task-fields';
import { useTask } from './use-tasks';

function EditForm({ task: { id, teamId, title, instructions, area, stationId, stationName, due } }) {
  const { t } = useTranslation('tasks');
  const update = useAction('updateTask');
  const form = useCallForm('updateTask', {
    defaultValues: { title, instructions, area, stationId, due: due ?? '' },
    toInput: (values) => ({ ...values, taskId: id, timeZone: deviceTimeZone() }),
  });
  const allowLeaving = useConfirmExit(form.formState.isDirty);
  const submit = form.submit(async (input) => {
    await update.mutateAsync(input);
    allowLeaving();
    goBack();
  });
  const footer = <SubmitButton form={form} label={t('edit.action')} onPress={submit} />;
  return (
    <Screen title={t('edit.title')} footer={footer}>
      <TaskFields control={form.control} teamId={teamId} station={{ id: stationId, name: stationName }} />
    </Screen>
  );
}

export function EditTaskScreen() {
  const { t } = useTranslation('tasks');
  const query = useTask(useLocalSearchParams().taskId);
  if (query.data) return <EditForm task={query.data} />;
  return (
    <Screen access="user" title={t('edit.title')}>
      <QueryState query={query} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components';
import { useMyTasks } from '@/features/teams/use-my-tasks';

const MOST_OFFERED = 5;

/** Offers the sender's most pressing tasks in a team, and the one that the report was started from. */
export function TaskField({ control, teamId, startedFrom }) {
  const { t } = useTranslation('reports');
  const tasks = useMyTasks().items.filter((task) => task.teamId === teamId);
  const options = tasks
    .filter((task, index) => task.id === startedFrom || (task.status !== 'done' && index < MOST_OFFERED))
    .map((task) => ({ value: task.id, label: task.title }));
  if (!options.length) return null;
  return (
    <ChoiceField
      control={control}
      name="taskId"
      label={t('compose.task')}
      layout="list"
      options={options}
      clearable
    />
  );
}

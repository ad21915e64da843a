import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '@/lib/format';
import { TaskBadges } from './task-row';

const badges = (task) => (
  <View className="flex-row flex-wrap gap-1">
    <TaskBadges task={task} />
  </View>
);

/** What makes a `PagedList` of tasks a table. `about` is the column that tells this list's tasks apart. */
export function useTaskTable(about) {
  const { t } = useTranslation('tasks');
  const columns = [
    { key: 'title', title: t('fields.title'), flex: 3 },
    { flex: 2, ...about },
    { key: 'area', title: t('columns.area'), flex: 2, minor: true },
    {
      key: 'due',
      title: t('columns.due'),
      flex: 1.5,
      minor: true,
      render: ({ due }) => due && formatDay(due),
    },
    { key: 'status', title: t('board.status'), flex: 2, render: badges },
  ];
  return { columns, targetOf: ({ id }) => ({ href: `/tasks/${id}` }) };
}

import { isOverdue } from '@election-platform/contract/tasks';
import { useTranslation } from 'react-i18next';
import { FeedRow, StatusBadge } from '@/components';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { formatDay } from '@/lib/format';
import { localDay } from '@/lib/local-time';

export const STATUS_LOOKS = {
  todo: { icon: 'circle', tone: 'neutral' },
  doing: { icon: 'play', tone: 'attention' },
  blocked: { icon: 'slash', tone: 'danger' },
  done: { icon: 'check', tone: 'positive' },
};

export function TaskBadges({ task }) {
  const { t } = useTranslation('tasks');
  return (
    <>
      <StatusBadge tone={STATUS_LOOKS[task.status]?.tone} label={t(`status.${task.status}`)} />
      {isOverdue(task, new Date()) && <StatusBadge tone="danger" icon="clock" label={t('overdue')} />}
      <PendingBadge item={task.unsent} />
    </>
  );
}

/** `about` is what tells this list's tasks apart, such as the assignee. */
export function TaskRow({ task, about }) {
  const { t } = useTranslation('tasks');
  const isToday = task.due === localDay(new Date());
  const due =
    task.due && task.status !== 'done' && t(isToday ? 'dueToday' : 'dueOn', { day: formatDay(task.due) });
  return (
    <FeedRow
      href={`/tasks/${task.id}`}
      {...STATUS_LOOKS[task.status]}
      title={task.title}
      detail={[about, due, task.area].filter(Boolean).join(' · ')}
    >
      <TaskBadges task={task} />
    </FeedRow>
  );
}

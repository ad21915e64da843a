import { useTranslation } from 'react-i18next';
import { LatestFew } from '@/features/teams/latest-few';
import { TaskRow } from './task-row';

export function MemberTasks({ teamId, memberId }) {
  const { t } = useTranslation('tasks');
  return (
    <LatestFew
      call="listTeamTasks"
      input={{ teamId, assigneeId: memberId }}
      title={t('member.title')}
      none={t('member.empty')}
      href={`/teams/${teamId}/tasks?assigneeId=${memberId}`}
      renderItem={(task) => <TaskRow key={task.id} task={task} />}
    />
  );
}

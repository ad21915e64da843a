import { useTranslation } from 'react-i18next';
import { Empty, QueryState, Section } from '@/components';
import { useCall } from '@/lib/query';
import { TaskRow } from './task-row';

export function MemberTasks({ teamId, memberId }) {
  const { t } = useTranslation('tasks');
  const query = useCall('listTeamTasks', { teamId, assigneeId: memberId, limit: 3 });
  const all = { label: t('member.all'), href: `/teams/${teamId}/tasks?assigneeId=${memberId}` };
  return (
    <Section title={t('member.title')} action={query.data?.nextCursor ? all : undefined}>
      <QueryState query={query}>
        {({ items }) =>
          items.length ? (
            items.map((task) => <TaskRow key={task.id} task={task} />)
          ) : (
            <Empty compact title={t('member.empty')} />
          )
        }
      </QueryState>
    </Section>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, PagedList, Row, Screen, Segmented, SplitView } from '@/components';
import { useMyTasks } from '@/features/teams/use-my-tasks';
import { useMyTeams } from '@/features/teams/use-my-teams';
import { TaskRow } from './task-row';
import { TaskScreen } from './task-screen';
import { useTaskTable } from './task-table';
import { useQueuedMoves } from './use-tasks';

function MyTasks() {
  const { t } = useTranslation('tasks');
  const [show, setShow] = useState('open');
  const query = useMyTasks();
  const teams = useMyTeams().data?.items ?? [];
  const withMoves = useQueuedMoves();
  // A task finished offline stays in sight until the server has heard.
  const tasks = query.items.filter((task) => (task.status === 'done') === (show === 'done')).map(withMoves);
  const led = teams.filter(({ role }) => role !== 'member');
  const boards = (
    <MenuGroup>
      {led.map(({ id, name }) => (
        <Row key={id} icon="trello" label={t('mine.board', { name })} href={`/teams/${id}/tasks`} />
      ))}
    </MenuGroup>
  );
  const table = useTaskTable(
    teams.length > 1
      ? { key: 'teamName', title: t('teams:team.title') }
      : { key: 'assignerName', title: t('detail.assigner') },
  );
  const options = ['open', 'done'].map((value) => ({ value, label: t(`mine.${value}`) }));
  return (
    <Screen
      access="user"
      title={t('mine.title')}
      wide
      scroll={false}
      pinned={<Segmented label={t('board.status')} options={options} value={show} onChange={setShow} />}
    >
      <PagedList
        {...table}
        label={t('mine.title')}
        query={query}
        items={tasks}
        header={led.length > 0 && boards}
        renderItem={({ item }) => <TaskRow task={item} about={teams.length > 1 && item.teamName} />}
        empty={
          show === 'open'
            ? {
                icon: 'check-square',
                title: t('mine.empty'),
                text: t(led.length ? 'mine.leadHint' : 'mine.emptyHint'),
              }
            : { icon: 'check-square', title: t('mine.noneDone') }
        }
      />
    </Screen>
  );
}

export const MyTasksScreen = () => (
  <SplitView route="/tasks/:taskId" detail={<TaskScreen />}>
    <MyTasks />
  </SplitView>
);

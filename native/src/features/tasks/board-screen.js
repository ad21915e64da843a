import { TASK_STATUSES } from '@election-platform/contract/tasks';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Chip, ChipGroup, IconButton, PagedList, Screen, SplitView } from '@/components';
import { showFailure } from '@/components/show-failure';
import { AreaSheet } from '@/features/teams/area-sheet';
import { MemberSheet } from '@/features/teams/member-picker';
import { useMyTeam } from '@/features/teams/use-my-teams';
import { downloadCall } from '@/lib/files';
import { useCall, usePagedCall } from '@/lib/query';
import { TaskRow } from './task-row';
import { TaskScreen } from './task-screen';
import { useTaskTable } from './task-table';

const NO_FILTERS = { status: undefined, area: undefined, assigneeId: undefined, overdue: undefined };

function Filters({ teamId, status, area, assigneeId, overdue }) {
  const { t } = useTranslation('tasks');
  const [sheet, setSheet] = useState(null);
  const assignee = useCall(
    'getMember',
    { teamId, memberId: assigneeId },
    { enabled: Boolean(assigneeId) },
  ).data;
  const sheetOf = (name) => ({ teamId, open: sheet === name, onClose: () => setSheet(null) });
  const statuses = [
    { value: undefined, label: t('board.all') },
    ...TASK_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  const [areaName, assigneeName] = [area ?? t('board.anyArea'), assignee?.name ?? t('board.anyone')];
  return (
    <View>
      <ChipGroup
        scroll
        label={t('board.status')}
        options={statuses}
        value={status}
        onChange={(value) => router.setParams({ status: value })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 grow-0"
        contentContainerClassName="gap-x-2 px-4"
      >
        <Chip
          role="checkbox"
          icon="clock"
          label={t('overdue')}
          selected={Boolean(overdue)}
          onPress={() => router.setParams({ overdue: overdue ? undefined : 'true' })}
        />
        <Chip
          icon="map-pin"
          label={areaName}
          aria-label={t('board.areaFilter', { name: areaName })}
          selected={Boolean(area)}
          onPress={() => setSheet('area')}
        />
        <Chip
          icon="user"
          label={assigneeName}
          aria-label={t('board.assigneeFilter', { name: assigneeName })}
          selected={Boolean(assigneeId)}
          onPress={() => setSheet('assignee')}
        />
      </ScrollView>
      <AreaSheet
        {...sheetOf('area')}
        of="tasks"
        selected={area}
        noneLabel={t('board.anyArea')}
        onPick={(name) => router.setParams({ area: name ?? undefined })}
      />
      <MemberSheet
        {...sheetOf('assignee')}
        title={t('board.assignee')}
        selected={assigneeId}
        noneLabel={t('board.anyone')}
        onPick={(member) => router.setParams({ assigneeId: member?.id })}
      />
    </View>
  );
}

function Board() {
  const { t } = useTranslation('tasks');
  const { teamId, status, area, assigneeId, overdue } = useLocalSearchParams();
  const filters = { teamId, status, area, assigneeId, overdue };
  const team = useMyTeam(teamId);
  const query = usePagedCall('listTeamTasks', { ...filters, limit: 50 });
  const empty =
    status || area || assigneeId || overdue
      ? {
          icon: 'filter',
          title: t('board.noMatch'),
          action: {
            label: t('board.clear'),
            variant: 'secondary',
            onPress: () => router.setParams(NO_FILTERS),
          },
        }
      : { icon: 'check-square', title: t('board.empty'), text: t('board.emptyHint') };
  const assigneeOf = (task) => task.assigneeName ?? t('formerMember');
  const table = useTaskTable({ key: 'assignee', title: t('board.assignee'), render: assigneeOf });
  return (
    <Screen
      access="user"
      title={t('board.title')}
      subtitle={team?.name}
      wide
      scroll={false}
      actions={
        <IconButton
          icon="download"
          label={t('board.export')}
          onPress={() => downloadCall('exportTasks', filters, 'tasks.csv').catch(showFailure)}
        />
      }
      pinned={<Filters {...filters} />}
      footer={<Button icon="plus" label={t('assign.title')} href={`/teams/${teamId}/assign`} />}
    >
      <PagedList
        query={query}
        empty={empty}
        renderItem={({ item }) => <TaskRow task={item} about={assigneeOf(item)} />}
        label={t('board.title')}
        {...table}
      />
    </Screen>
  );
}

export const BoardScreen = () => (
  <SplitView route="/tasks/:taskId" detail={<TaskScreen />}>
    <Board />
  </SplitView>
);

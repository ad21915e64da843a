import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, Card, MenuGroup, QueryState, Row, Screen, Text } from '@/components';
import { MemberReports } from '@/features/reports/member-reports';
import { memberHref } from '@/features/teams/links';
import { useOnline } from '@/lib/connection';
import { formatDay } from '@/lib/format';
import { useOutbox } from '@/lib/outbox';
import { useAction, useShell } from '@/lib/query';
import { TaskHistory } from './task-history';
import { TaskManagement } from './task-management';
import { TaskMoves } from './task-moves';
import { TaskBadges } from './task-row';
import { useTask } from './use-tasks';

function RefusedMove({ taskId }) {
  const { t } = useTranslation('tasks');
  if (!useOutbox({ call: 'moveTask', taskId, state: 'refused' }).length) return null;
  return (
    <Callout tone="danger" title={t('detail.refused')}>
      <Button
        small
        variant="secondary"
        className="self-start"
        label={t('detail.refusedAction')}
        href="/outbox"
      />
    </Callout>
  );
}

function Facts({ task }) {
  const { t } = useTranslation('tasks');
  const { id, teamId, assigneeId, assigneeName, isMine, complaintId } = task;
  const assignee = isMine ? t('detail.you') : (assigneeName ?? t('formerMember'));
  const page = !isMine && assigneeId && assigneeName && { href: memberHref(teamId, assigneeId) };
  return (
    <MenuGroup>
      {task.due && <Row icon="calendar" label={t('detail.due')} value={formatDay(task.due)} />}
      {task.area ? <Row icon="map-pin" label={t('detail.area')} value={task.area} /> : null}
      {task.stationName && <Row icon="archive" label={t('teams:station')} value={task.stationName} />}
      <Row icon="user" label={t('detail.assignee')} value={assignee} {...page} />
      <Row icon="user-check" label={t('detail.assigner')} value={task.assignerName ?? t('formerUser')} />
      {complaintId && (
        <Row
          icon="flag"
          label={t('detail.complaint')}
          hint={isMine && t('detail.complaintHint')}
          href={`/complaints/${complaintId}`}
        />
      )}
      {isMine && assigneeId && (
        <Row icon="radio" label={t('detail.report')} href={`/reports/new?teamId=${teamId}&taskId=${id}`} />
      )}
    </MenuGroup>
  );
}

function TaskDetail({ task }) {
  const { t } = useTranslation('tasks');
  const online = useOnline();
  return (
    <>
      <Card>
        <View className="flex-row flex-wrap gap-2">
          <TaskBadges task={task} />
        </View>
        <Text variant="title" level={2} selectable>
          {task.title}
        </Text>
        {task.instructions ? <Text selectable>{task.instructions}</Text> : null}
      </Card>
      {task.blockedReason && <Callout tone="danger" title={t('detail.blocked')} text={task.blockedReason} />}
      {task.complaintClosed && task.status !== 'done' && (
        <Callout tone="attention" text={t('detail.complaintClosed')} />
      )}
      <Facts task={task} />
      {task.canManage && <TaskManagement task={task} />}
      <TaskHistory taskId={task.id} />
      {online && <MemberReports teamId={task.teamId} taskId={task.id} />}
    </>
  );
}

/** Reading a task reads its alerts, however it was reached, and those that come while it is open. */
function useReadAlerts(taskId) {
  const { mutate } = useAction('markNotificationsRead');
  const unreadCount = useShell('unreadCount').data;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (taskId && isFocused && unreadCount) mutate({ subjectIds: [taskId] });
  }, [mutate, taskId, isFocused, unreadCount]);
}

export function TaskScreen() {
  const { t } = useTranslation('tasks');
  const { taskId } = useLocalSearchParams();
  const query = useTask(taskId);
  const task = query.data;
  useReadAlerts(task?.id);
  const footer = task?.isMine && task.status !== 'done' && <TaskMoves task={task} />;
  return (
    <Screen
      access="user"
      title={t('title')}
      subtitle={task?.teamName}
      onRefresh={query.refetch}
      footer={footer}
    >
      <RefusedMove taskId={taskId} />
      <QueryState query={query}>{() => <TaskDetail task={task} />}</QueryState>
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Icon,
  IconButton,
  MenuGroup,
  QueryState,
  Row,
  Screen,
  SearchField,
  Section,
  Stat,
  StatRow,
  Tappable,
  Text,
} from '@/components';
import { PushOffer } from '@/features/notifications/push-offer';
import { ComposeButtons } from '@/features/reports/compose-buttons';
import { useCall } from '@/lib/query';
import { Chain } from './chain';
import { TeamTree } from './team-tree';

function Shortcuts({ teamId }) {
  const { t } = useTranslation('teams');
  const shortcuts = [
    ['tasks', 'check-square', `/teams/${teamId}/tasks`],
    ['reports', 'radio', `/reports?teamId=${teamId}`],
    ['overview', 'bar-chart-2', `/teams/${teamId}/overview`],
    ['alert', 'volume-2', `/alerts/new?teamId=${teamId}`],
  ];
  return (
    <Card padded={false} className="flex-row flex-wrap">
      {shortcuts.map(([key, icon, href]) => (
        <Tappable key={key} href={href} className="min-w-[70px] grow items-center gap-1 px-1 py-3">
          <Icon name={icon} size={21} tone="positive" />
          <Text variant="label">{t(`team.${key}`)}</Text>
        </Tappable>
      ))}
    </Card>
  );
}

function LeadHeader({ team }) {
  const { t } = useTranslation('teams');
  const { id, memberCount, pendingCount, openTasks, overdueTasks } = team;
  return (
    <>
      {memberCount > 0 && (
        <StatRow>
          <Stat
            value={t('outOf', { part: memberCount - pendingCount, whole: memberCount })}
            label={t('team.joined')}
          />
          <Stat
            value={overdueTasks ? t('outOf', { part: overdueTasks, whole: openTasks }) : openTasks}
            label={t(overdueTasks ? 'team.overdue' : 'team.openTasks')}
            tone={overdueTasks ? 'danger' : 'ink'}
            href={`/teams/${id}/tasks${overdueTasks ? '?overdue=true' : ''}`}
          />
        </StatRow>
      )}
      <Shortcuts teamId={id} />
      <MenuGroup>
        <Row
          icon="map-pin"
          label={t('team.electionDay')}
          hint={t('team.electionDayHint')}
          href={`/polling/${id}`}
        />
      </MenuGroup>
      <PushOffer />
      <Section
        title={t(team.role === 'lead' ? 'team.branch' : 'team.everyone')}
        action={memberCount ? { label: t('team.import'), href: `/teams/${id}/import` } : undefined}
      />
    </>
  );
}

function FieldWorkerView({ team }) {
  const { t } = useTranslation('teams');
  return (
    <>
      <MenuGroup>
        <Row
          icon="check-square"
          label={t('tasks:mine.title')}
          hint={t('openTasks', { count: team.openTasks })}
          href="/tasks"
        />
        <Row icon="map-pin" label={t('team.myStation')} href={`/polling/${team.id}/duty`} />
        <Row icon="radio" label={t('team.myReports')} href={`/reports?teamId=${team.id}`} />
        <Row icon="user-plus" label={t('team.addUnderMe')} href={`/teams/${team.id}/add`} />
      </MenuGroup>
      <PushOffer />
      <Chain teamId={team.id} chain={team.chain} title={t('chain.yours')} />
    </>
  );
}

export function TeamScreen() {
  const { t } = useTranslation('teams');
  const { teamId } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const query = useCall('getTeam', { teamId });
  const team = query.data;
  const leads = Boolean(team) && team.role !== 'member';
  const footer = leads ? (
    <Button icon="user-plus" label={t('add.title')} href={`/teams/${teamId}/add`} />
  ) : (
    <ComposeButtons teamId={teamId} />
  );
  return (
    <Screen
      access="user"
      title={team?.name ?? t('team.title')}
      subtitle={team && [t(`roles.${team.role}`), team.areaName].filter(Boolean).join(' · ')}
      actions={
        team && <IconButton icon="settings" label={t('settings.title')} href={`/teams/${teamId}/settings`} />
      }
      pinned={leads && team.memberCount > 0 && <SearchField label={t('search')} onSearch={setQ} />}
      footer={team && footer}
      scroll={!leads}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() =>
          leads ? (
            <TeamTree team={team} q={q} header={<LeadHeader team={team} />} />
          ) : (
            <FieldWorkerView team={team} />
          )
        }
      </QueryState>
    </Screen>
  );
}

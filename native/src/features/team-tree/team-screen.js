import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  IconButton,
  MenuGroup,
  QueryState,
  Row,
  Screen,
  SearchField,
  SplitView,
} from '@/components';
import { PushOffer } from '@/features/notifications/push-offer';
import { ComposeButtons } from '@/features/reports/compose-buttons';
import { memberHref } from '@/features/teams/links';
import { useCall } from '@/lib/query';
import { Chain } from './chain';
import { LeadHeader } from './lead-header';
import { MemberScreen } from './member-screen';
import { TeamTree } from './team-tree';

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

function Team({ teamId }) {
  const { t } = useTranslation('teams');
  const [status, setStatus] = useState();
  const [q, setQ] = useState('');
  const query = useCall('getTeam', { teamId });
  const team = query.data;
  const leads = Boolean(team) && team.role !== 'member';
  const add = { icon: 'user-plus', label: t('add.title'), href: `/teams/${teamId}/add` };
  // Whoever has a lead may need them in an emergency, however many they lead themselves.
  const footer = team?.lead ? <ComposeButtons teamId={teamId} /> : <Button {...add} />;
  const actions = (
    <>
      {leads && team.lead && <IconButton {...add} />}
      <IconButton icon="settings" label={t('settings.title')} href={`/teams/${teamId}/settings`} />
    </>
  );
  const finder = leads && team.memberCount > 0 && (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View className="shrink grow basis-72">
        <SearchField label={t('search')} onSearch={setQ} />
      </View>
      {(team.pendingCount > 0 || status) && (
        <Chip
          role="checkbox"
          icon="mail"
          label={t('notJoined')}
          selected={Boolean(status)}
          onPress={() => setStatus(status ? undefined : 'pending')}
        />
      )}
    </View>
  );
  return (
    <Screen
      access="user"
      title={team?.name ?? t('team.title')}
      subtitle={team && [t(`roles.${team.role}`), team.areaName].filter(Boolean).join(' · ')}
      actions={team && actions}
      pinned={finder}
      footer={team && footer}
      wide={leads}
      scroll={!leads}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() =>
          leads ? (
            <TeamTree team={team} filters={{ q, status }} header={<LeadHeader team={team} />} />
          ) : (
            <FieldWorkerView team={team} />
          )
        }
      </QueryState>
    </Screen>
  );
}

export function TeamScreen() {
  const { teamId } = useLocalSearchParams();
  return (
    <SplitView route={memberHref(teamId, ':memberId')} detail={<MemberScreen />}>
      <Team teamId={teamId} />
    </SplitView>
  );
}

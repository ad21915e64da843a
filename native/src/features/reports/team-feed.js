import { REPORT_TYPES } from '@election-platform/contract/reports';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipGroup, IconButton, Screen, SearchField } from '@/components';
import { showFailure } from '@/components/show-failure';
import { PushOffer } from '@/features/notifications/push-offer';
import { useAction, useCall, usePagedCall } from '@/lib/query';
import { ComposeButtons } from './compose-buttons';
import { FeedMap } from './feed-map';
import { ReportList } from './report-list';
import { useUnsentReports } from './use-unsent-reports';

const MAPPED = 100;

function filterOf(choice) {
  if (choice === 'all') return {};
  return REPORT_TYPES.includes(choice) ? { type: choice } : { only: choice };
}

function ClearUnread({ teamId, reports }) {
  const { t } = useTranslation('reports');
  const clear = useAction('clearUnreadReports', { onError: showFailure });
  if (!reports.length) return null;
  const press = () => clear.mutate({ teamId, upTo: reports[0].createdAt });
  return (
    <Button
      small
      variant="secondary"
      icon="check"
      label={t('feed.clearUnread')}
      busy={clear.isPending}
      onPress={press}
    />
  );
}

/** `subject` narrows the feed to a `memberId` or a `taskId`. */
export function TeamFeed({ team, teams, subject }) {
  const { t } = useTranslation('reports');
  const teamId = team.id;
  const [choice, setChoice] = useState('all');
  const [q, setSearch] = useState('');
  const [located, setLocated] = useState(false);
  const [spot, setSpot] = useState(null);
  const narrowing = {
    ...filterOf(choice),
    ...subject,
    ...(q && { q }),
    ...(located && { located, limit: MAPPED }),
  };
  const feed = usePagedCall('listTeamReports', { teamId, ...narrowing });
  const isWhole = Object.keys(narrowing).length === 0;
  const emergencies = useCall('listEmergencies', { teamId }, { enabled: isWhole }).data;
  const unsent = useUnsentReports({ teamId });

  const leads = team.role !== 'member';
  const choices = [
    'all',
    ...(leads ? ['unread'] : []),
    ...[...REPORT_TYPES].reverse(),
    ...(leads ? ['escalated'] : []),
    ...(leads && team.lead ? ['sent'] : []),
  ];
  const change = (setter) => (value) => {
    setSpot(null);
    setter(value);
  };
  const emptyWords = isWhole ? `feed.empty.${leads ? 'lead' : 'member'}` : 'feed.empty.filtered';

  const actions = (
    <>
      <IconButton
        icon={located ? 'list' : 'map'}
        label={t(located ? 'feed.showList' : 'feed.showMap')}
        onPress={() => change(setLocated)(!located)}
      />
      {leads && (
        <IconButton icon="bar-chart-2" label={t('overview.title')} href={`/teams/${teamId}/overview`} />
      )}
    </>
  );
  const pinned = (
    <>
      <SearchField label={t('feed.search')} onSearch={change(setSearch)} />
      <ChipGroup
        scroll
        label={t('feed.filter')}
        value={choice}
        onChange={change(setChoice)}
        options={choices.map((value) => ({ value, label: t(`feed.filters.${value}`) }))}
      />
    </>
  );
  const header = (
    <>
      {teams.length > 1 && (
        <ChipGroup
          scroll
          label={t('team')}
          value={teamId}
          onChange={(id) => router.setParams({ teamId: id, memberId: '', taskId: '' })}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {subject && (
        <Chip
          selected
          icon="x"
          label={t(subject.memberId ? 'feed.oneMember' : 'feed.oneTask')}
          onPress={() => router.setParams({ memberId: '', taskId: '' })}
        />
      )}
      {leads && <PushOffer />}
      {choice === 'unread' && Object.keys(narrowing).length === 1 && (
        <ClearUnread teamId={teamId} reports={feed.items} />
      )}
      {located && <FeedMap reports={feed.items} spot={spot} onSpot={setSpot} />}
    </>
  );
  return (
    <Screen
      title={t('title')}
      subtitle={team.name}
      wide
      scroll={false}
      {...{ actions, pinned }}
      footer={team.lead && <ComposeButtons teamId={teamId} />}
    >
      <ReportList
        query={
          spot
            ? { ...feed, items: feed.items.filter(({ id }) => spot.includes(id)), loadMore: undefined }
            : feed
        }
        unsent={isWhole || choice === 'sent' ? unsent : []}
        emergencies={isWhole ? emergencies : undefined}
        header={header}
        empty={{ title: t(`${emptyWords}.title`), text: t(`${emptyWords}.text`) }}
      />
    </Screen>
  );
}

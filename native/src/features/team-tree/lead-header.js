import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, MenuGroup, Row, Section, Stat, StatRow, Tappable, Text } from '@/components';
import { ListPane } from '@/components/panes';
import { PushOffer } from '@/features/notifications/push-offer';
import { useIsWide } from '@/lib/theme';

function Shortcuts({ teamId, more = [] }) {
  const { t } = useTranslation('teams');
  const shortcuts = [
    ['tasks', 'check-square', `/teams/${teamId}/tasks`],
    ['reports', 'radio', `/reports?teamId=${teamId}`],
    ['overview', 'bar-chart-2', `/teams/${teamId}/overview`],
    ['alert', 'volume-2', `/alerts/new?teamId=${teamId}`],
    ...more,
  ];
  return (
    <Card padded={false} className="grow flex-row flex-wrap content-center">
      {shortcuts.map(([key, icon, href]) => (
        <Tappable key={key} href={href} className="min-w-[70px] grow items-center gap-1 px-1 py-3">
          <Icon name={icon} size={21} tone="positive" />
          <Text variant="label">{t(`team.${key}`)}</Text>
        </Tappable>
      ))}
    </Card>
  );
}

function Figures({ team: { id, memberCount, pendingCount, openTasks, overdueTasks } }) {
  const { t } = useTranslation('teams');
  return (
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
  );
}

export function LeadHeader({ team }) {
  const { t } = useTranslation('teams');
  const hasMemberOpen = Boolean(use(ListPane)?.openId);
  const isWide = useIsWide();
  const { id, memberCount } = team;
  const [electionDay, importing] = [`/polling/${id}`, `/teams/${id}/import`];

  // Above a table the header does not scroll away, so it keeps to one row.
  if (isWide) {
    return (
      <>
        <View className="flex-row flex-wrap gap-2">
          {memberCount > 0 && !hasMemberOpen && (
            <View className="grow basis-80">
              <Figures team={team} />
            </View>
          )}
          <View className="shrink grow basis-[560px]">
            <Shortcuts
              teamId={id}
              more={[
                ['electionDay', 'map-pin', electionDay],
                ['import', 'upload', importing],
              ]}
            />
          </View>
        </View>
        <PushOffer />
      </>
    );
  }
  return (
    <>
      {memberCount > 0 && <Figures team={team} />}
      <Shortcuts teamId={id} />
      <MenuGroup>
        <Row
          icon="map-pin"
          label={t('team.electionDay')}
          hint={t('team.electionDayHint')}
          href={electionDay}
        />
      </MenuGroup>
      <PushOffer />
      <Section
        title={t(team.role === 'lead' ? 'team.branch' : 'team.everyone')}
        action={memberCount ? { label: t('team.import'), href: importing } : undefined}
      />
    </>
  );
}

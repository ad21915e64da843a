import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Callout,
  Card,
  IconButton,
  PagedList,
  QueryState,
  Row,
  Screen,
  Section,
  Stat,
  StatRow,
} from '@/components';
import { DownloadButton } from '@/components/download';
import { useMyTeam } from '@/features/teams/use-my-teams';
import { formatAge } from '@/lib/format';
import { useCall, usePagedCall } from '@/lib/query';
import { dial } from '@/lib/share';
import { TaskProgress } from './task-progress';
import { UntakenEmergencies } from './untaken-emergencies';

const startOfToday = () => new Date(new Date().setHours(0, 0, 0, 0)).toISOString();

function QuietMember({ teamId, member: { id, name, areaName, phone, lastReportAt } }) {
  const { t } = useTranslation('reports');
  const last = lastReportAt
    ? t('overview.lastReport', { age: formatAge(lastReportAt) })
    : t('overview.neverReported');
  return (
    <Card padded={false} className="flex-row items-center">
      <View className="flex-1">
        <Row
          label={name}
          hint={[areaName, last].filter(Boolean).join(' · ')}
          href={`/teams/${teamId}/members/${id}`}
          right={false}
        />
      </View>
      {phone && (
        <IconButton
          icon="phone"
          tone="positive"
          className="me-2"
          label={t('call', { name })}
          onPress={() => dial(phone)}
        />
      )}
    </Card>
  );
}

function Summary({ teamId, overview }) {
  const { t } = useTranslation('reports');
  const { emergencies, memberCount, quietCount, overdueCount } = overview;
  return (
    <>
      {emergencies.count ? (
        <UntakenEmergencies emergencies={emergencies} />
      ) : (
        <Callout tone="positive" title={t('overview.noEmergency')} />
      )}
      <StatRow>
        <Stat
          value={overdueCount}
          label={t('overview.overdue')}
          tone={overdueCount ? 'danger' : 'ink'}
          href={`/teams/${teamId}/tasks?overdue=true`}
        />
        <Stat
          value={t('teams:outOf', { part: memberCount - quietCount, whole: memberCount })}
          label={t('overview.reported')}
          href={`/reports?teamId=${teamId}`}
        />
      </StatRow>
      <TaskProgress teamId={teamId} overview={overview} />
      <View className="flex-row flex-wrap gap-2">
        <DownloadButton
          call="exportTasks"
          input={{ teamId }}
          fileName="tasks.csv"
          label={t('overview.export.tasks')}
        />
        <DownloadButton
          call="exportReports"
          input={{ teamId }}
          fileName="reports.csv"
          label={t('overview.export.reports')}
        />
      </View>
      <Section title={t('overview.quiet', { count: quietCount })} />
    </>
  );
}

export function OverviewScreen() {
  'use no memo'; // The day can turn while the screen is open.
  const { t } = useTranslation('reports');
  const { teamId } = useLocalSearchParams();
  const team = useMyTeam(teamId);
  const input = { teamId, since: startOfToday() };
  const overview = useCall('getTeamOverview', input);
  const quiet = usePagedCall('listQuietMembers', input);
  const refetch = () => Promise.all([overview.refetch(), quiet.refetch()]);

  return (
    <Screen title={t('overview.title')} subtitle={team?.name} access="user" scroll={!overview.data}>
      <QueryState query={overview}>
        {(data) => (
          <PagedList
            query={{ ...quiet, refetch }}
            header={<Summary teamId={teamId} overview={data} />}
            renderItem={({ item }) => <QuietMember teamId={teamId} member={item} />}
            empty={{ compact: true, title: t(data.memberCount ? 'overview.nobodyQuiet' : 'overview.nobody') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

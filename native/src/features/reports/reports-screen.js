import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Empty, QueryState, Screen, SplitView } from '@/components';
import { useMyTeams } from '@/features/teams/use-my-teams';
import { usePagedCall } from '@/lib/query';
import { ReportList } from './report-list';
import { ReportScreen } from './report-screen';
import { TeamFeed } from './team-feed';
import { useUnsentReports } from './use-unsent-reports';

function GigFeed({ gigId }) {
  const { t } = useTranslation('reports');
  const feed = usePagedCall('listGigReports', { gigId });
  const unsent = useUnsentReports({ gigId });
  return (
    <Screen title={t('feed.gigTitle')} access="user" wide scroll={false}>
      <ReportList
        query={feed}
        unsent={unsent}
        empty={{ title: t('feed.empty.gig.title'), text: t('feed.empty.gig.text') }}
      />
    </Screen>
  );
}

function Feed() {
  const { t } = useTranslation('reports');
  const { teamId, gigId, memberId, taskId } = useLocalSearchParams();
  const myTeams = useMyTeams();
  const teams = myTeams.data?.items ?? [];
  const team = teams.find(({ id }) => id === teamId) ?? teams[0];
  const subject = (memberId && { memberId }) || (taskId && { taskId }) || null;

  if (gigId) return <GigFeed gigId={gigId} />;
  if (team) return <TeamFeed key={team.id} team={team} teams={teams} subject={subject} />;
  return (
    <Screen title={t('title')} access="user">
      <QueryState query={myTeams}>
        {() => (
          <Empty
            icon="users"
            title={t('feed.noTeam')}
            text={t('feed.noTeamText')}
            action={{ label: t('feed.toTeams'), href: '/teams' }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

export const ReportsScreen = () => (
  <SplitView route="/reports/:reportId" detail={<ReportScreen />}>
    <Feed />
  </SplitView>
);

import { daysUntil } from '@election-platform/contract/election-rules';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row } from '@/components';
import { DAYS_OF_COUNTING, daysLeft } from '@/features/duty/use-post';
import { countdownText, useNow } from '@/features/elections/countdown';
import { useMyTasks } from '@/features/teams/use-my-tasks';
import { useMyTeams } from '@/features/teams/use-my-teams';
import { useCall } from '@/lib/query';

const DAYS_TO_PREPARE = 7;

/** A team's board, from the eve of its election until the counting is over. */
function Board({ team }) {
  const { t } = useTranslation('polling');
  const deployments = useCall('listDeployments', { teamId: team.id }).data?.items ?? [];
  if (!deployments.some((each) => daysLeft(each) <= 1 && daysLeft(each) >= -DAYS_OF_COUNTING)) return null;
  return (
    <MenuGroup>
      <Row icon="map-pin" label={t('title')} hint={team.name} href={`/polling/${team.id}`} />
    </MenuGroup>
  );
}

/** What waits for this person now. `home` is missing until it has loaded. */
export function Today({ home }) {
  const { t } = useTranslation('home');
  const ledTeams = useMyTeams().data?.items.filter(({ role }) => role !== 'member') ?? [];
  const tasks = useMyTasks().items.filter(({ status }) => status !== 'done');
  const now = useNow();
  const imminent = home?.elections.find((election) => {
    const days = daysUntil(election, now);
    return election.schedule === 'scheduled' && days >= 0 && days <= DAYS_TO_PREPARE;
  });
  const waiting = [
    {
      key: 'teams:noticeKinds.team.offered.default',
      count: Number(home?.isInvited),
      icon: 'mail',
      href: '/teams',
    },
    { key: 'petitionsWaiting', count: home?.waitingPetitions, icon: 'inbox', href: '/inbox' },
    { key: 'teams:openTasks', count: tasks.length, icon: 'check-square', href: '/tasks' },
    { key: 'roleRequests', count: home?.waitingRoleRequests, icon: 'key', href: '/admin/role-requests' },
  ].filter(({ count }) => count > 0);
  return (
    <>
      {ledTeams.map((team) => (
        <Board key={team.id} team={team} />
      ))}
      <MenuGroup>
        {waiting.map(({ key, count, ...row }) => (
          <Row key={key} label={t(key, { count })} {...row} />
        ))}
        {imminent && (
          <Row
            icon="sun"
            label={t('modules.day')}
            value={countdownText(imminent, now)}
            href={`/vote/day?electionId=${imminent.id}`}
          />
        )}
        {home?.counting?.map(({ id, title }) => (
          <Row key={id} icon="radio" label={t('liveResults:title')} hint={title} href={`/live/${id}`} />
        ))}
      </MenuGroup>
    </>
  );
}
